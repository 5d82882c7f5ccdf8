import { Refusal } from '@sales/domain/protocol/refusal'
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form'

import { toast } from '../../components/ui/toast'
import { describeError } from '../../i18n/describeError'
import { i18n } from '../../i18n/i18n'

/** Puts a refusal beside the field that it names; any other failure is thrown on. */
export function showAtField<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
) {
  const field = error instanceof Refusal ? String(error.details?.field) : ''
  if (!(field in form.getValues())) throw error
  form.setError(
    field as Path<Values>,
    { type: 'refusal', message: describeError(error) },
    { shouldFocus: true },
  )
}

/** The schema's own messages are the server's English, so a form words each field's rule itself. */
export function problemOf(error: { type?: unknown; message?: string } | undefined, rule: string) {
  return error && (error.type === 'refusal' ? error.message : rule)
}

/** In a long form the marked field may be out of sight, and Save would seem to do nothing. */
export const pointToMarkedFields = () => toast(i18n.t('errors:checkFields'), { tone: 'error' })
