import type { DocumentType } from '@sales/domain/protocol/documents'

import type { IconName } from '../../../components/ui/Icon'
import type { Hue } from '../../../theme/palette'

export const DOCUMENT_LOOKS: Record<DocumentType, { icon: IconName; hue: Hue }> = {
  order: { icon: 'cart-outline', hue: 'brand' },
  payment: { icon: 'cash-outline', hue: 'emerald' },
  return: { icon: 'return-down-back-outline', hue: 'amber' },
  'outlet-report': { icon: 'clipboard-outline', hue: 'violet' },
  delivery: { icon: 'car-outline', hue: 'blue' },
  visit: { icon: 'walk-outline', hue: 'cyan' },
  customer: { icon: 'person-add-outline', hue: 'indigo' },
}
