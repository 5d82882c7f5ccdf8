import * as React from 'react'
import { Pressable } from 'react-native'

import { RowText } from './RowText'

export type ToggleProps = {
  label: string
  note?: string
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
}

type Props = ToggleProps & {
  role: 'switch' | 'checkbox'
  leading?: React.ReactNode
  trailing?: React.ReactNode
}

/** The whole row is the control, so that a thumb cannot miss it. */
export function ToggleRow({
  role,
  label,
  note,
  value,
  onChange,
  disabled = false,
  leading,
  trailing,
}: Props) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`min-h-12 flex-row items-center gap-3 py-1.5 active:opacity-70 ${disabled ? 'opacity-50' : ''}`}
    >
      {leading}
      <RowText title={label} note={note} />
      {trailing}
    </Pressable>
  )
}
