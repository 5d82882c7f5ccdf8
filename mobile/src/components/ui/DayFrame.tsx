import * as React from 'react'
import { useTranslation } from 'react-i18next'

import type { DayFieldProps } from './DayFieldProps'
import { FieldFrame } from './FieldFrame'
import { IconButton } from './IconButton'

type Props = Omit<DayFieldProps, 'onChange'> & { children: React.ReactNode }

/** What the phone's and the browser's day fields share. */
export function DayFrame({ label, error, hint, value, onClear, children }: Props) {
  const { t } = useTranslation()
  const clearButton =
    onClear && value ? (
      <IconButton icon="close-circle" label={t('clearField', { label })} onPress={onClear} />
    ) : null
  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      icon="calendar-outline"
      trailing={clearButton}
    >
      {children}
    </FieldFrame>
  )
}
