import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFormat } from '../../hooks/useFormat'
import { AppText } from './AppText'
import type { DayFieldProps } from './DayFieldProps'
import { DayFrame } from './DayFrame'
import { fieldText } from './FieldFrame'

/**
 * A browser writes dates in its own order, where 01/07 may be January or July. So the day is spelt
 * out in the app's language, and the browser's field shows only while it has the focus.
 */
export function DayField({ onChange, ...field }: DayFieldProps) {
  const { label, value, min, max, onClear } = field
  const { t } = useTranslation()
  const format = useFormat()
  const [isFocused, setFocused] = React.useState(false)
  // A half-typed date reads as empty; it stays on screen without reaching the form.
  const [incomplete, setIncomplete] = React.useState(false)

  function handleChange({ target }: React.ChangeEvent<HTMLInputElement>) {
    setIncomplete(!target.value)
    if (target.value) onChange(target.value)
    else onClear?.()
  }

  function handleBlur() {
    setFocused(false)
    setIncomplete(false)
  }

  return (
    <DayFrame {...field}>
      <View className="h-[50px] flex-1 justify-center">
        {!isFocused && (
          <AppText aria-hidden variant="large" tone={value ? 'main' : 'muted'} numberOfLines={1}>
            {value ? format.day(value) : t('choose')}
          </AppText>
        )}
        <input
          type="date"
          aria-label={label}
          value={incomplete ? '' : (value ?? '')}
          min={min}
          max={max ?? '9999-12-31'}
          onChange={handleChange}
          // A browser refuses to open its picker inside another site's frame.
          onClick={({ currentTarget }) => window === window.top && currentTarget.showPicker()}
          onFocus={() => setFocused(true)}
          onBlur={handleBlur}
          style={{
            ...fieldText,
            position: 'absolute',
            width: '100%',
            height: '100%',
            opacity: isFocused ? 1 : 0,
            background: 'none',
            outline: 'none',
          }}
        />
      </View>
    </DayFrame>
  )
}
