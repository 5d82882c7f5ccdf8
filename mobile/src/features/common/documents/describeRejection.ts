import type { DocumentRow } from '@sales/domain/entities/entity'

import { describeCode } from '../../../i18n/describeError'
import { i18n } from '../../../i18n/i18n'

/** Our own rules' refusals in the reader's language; a back office's in its own words. */
export function describeRejection({ error, errorCode }: Pick<DocumentRow, 'error' | 'errorCode'>) {
  const ours = errorCode && errorCode !== 'invalid' ? describeCode(errorCode) : null
  // A text with blanks needs details that the document does not keep.
  const usable = ours?.includes('{{') ? null : ours
  return usable ?? (error || i18n.t('documents:noReason'))
}
