import type { DocumentRow } from '@sales/domain/entities/entity'
import type { DocumentType } from '@sales/domain/protocol/documents'

import type { IconName } from '../../../components/ui/Icon'
import { describeCode } from '../../../i18n/describeError'
import { i18n } from '../../../i18n/i18n'
import type { Hue } from '../../../theme/palette'

export const DOCUMENT_LOOKS: Record<DocumentType, { icon: IconName; hue: Hue }> = {
  order: { icon: 'cart-outline', hue: 'brand' },
  payment: { icon: 'cash-outline', hue: 'emerald' },
  return: { icon: 'arrow-undo-outline', hue: 'amber' },
  'outlet-report': { icon: 'clipboard-outline', hue: 'violet' },
  delivery: { icon: 'car-outline', hue: 'blue' },
  visit: { icon: 'walk-outline', hue: 'cyan' },
  customer: { icon: 'person-add-outline', hue: 'indigo' },
}

/** Our own rules' refusals in the reader's language; a back office's in its own words. */
export function describeRejection({ error, errorCode }: Pick<DocumentRow, 'error' | 'errorCode'>) {
  const ours = errorCode && errorCode !== 'invalid' ? describeCode(errorCode) : null
  // A text with blanks needs details that the document does not keep.
  const usable = ours?.includes('{{') ? null : ours
  return usable ?? (error || i18n.t('documents:noReason'))
}
