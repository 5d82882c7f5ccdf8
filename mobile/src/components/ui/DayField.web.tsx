import * as React from 'react'

import type { DayFieldProps } from './DayFieldProps'
import { DayFrame } from './DayFrame'
import { fieldText } from './FieldFrame'

export function DayField({ onChange, ...field }: DayFieldProps) {
  const { label, value, min, max, onClear } = field
  // A half-typed date reads as empty; it stays on screen without reaching the form.
  const [incomplete, setIncomplete] = React.useState(false)

  function handleChange({ target }: React.ChangeEvent<HTMLInputElement>) {
    setIncomplete(!target.value)
    if (target.value) onChange(target.value)
    else onClear?.()
  }

  return (
    <DayFrame {...field}>
      <input
        type="date"
        aria-label={label}
        value={incomplete ? '' : (value ?? '')}
        min={min}
        max={max ?? '9999-12-31'}
        onChange={handleChange}
        onBlur={() => setIncomplete(false)}
        style={{
          ...fieldText,
          flex: 1,
          minWidth: 0,
          height: 50,
          background: 'none',
          outline: 'none',
        }}
      />
    </DayFrame>
  )
}
