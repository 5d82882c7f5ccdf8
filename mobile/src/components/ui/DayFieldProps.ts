import type { FieldProps } from './FieldFrame'

/** Days are 'YYYY-MM-DD'. */
export type DayFieldProps = Omit<FieldProps, 'icon'> & {
  value: string | null
  onChange: (day: string) => void
  /** Makes the field optional: it gets a clear button. */
  onClear?: () => void
  min?: string
  max?: string
}
