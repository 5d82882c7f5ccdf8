import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

export type FormBinding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
}

/** A form's field with its error worded: a message that is a key of `errors` is translated. */
export function useFormField<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output>,
) {
  const { t } = useTranslation('errors')
  const { field, fieldState } = useController(binding)
  const message = fieldState.error?.message
  const error = message && t(message, { defaultValue: message, nsSeparator: false })
  return { ...field, error }
}
