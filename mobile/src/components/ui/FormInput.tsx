import type { FieldValues } from 'react-hook-form'

import { Input, type InputProps } from './Input'
import { NumberInput } from './NumberInput'
import { useFormField, type FormBinding } from './useFormField'

type Props<Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'> & { number?: boolean }

export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  number = false,
  ...rest
}: Props<Values, Output>) {
  const { ref, value, onChange, onBlur, error } = useFormField({ control, name })
  const Field = number ? NumberInput : Input
  return (
    <Field
      {...rest}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={rest.error ?? error}
    />
  )
}
