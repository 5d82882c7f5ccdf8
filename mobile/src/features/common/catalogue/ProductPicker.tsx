import { useTranslation } from 'react-i18next'

import { Sheet } from '../../../components/ui/Sheet'
import type { Offer } from '../../../storage/queries/catalogue'
import { OfferList } from './OfferList'
import { OfferRow } from './OfferRow'

type Props = {
  visible: boolean
  /** Shows that contract's prices. */
  contractId?: string | null
  /** The sheet stays open until its owner closes it. */
  onPick: (product: Offer) => void
  onClose: () => void
}

export function ProductPicker({ visible, contractId, onPick, onClose }: Props) {
  const { t } = useTranslation('catalogue')
  return (
    <Sheet visible={visible} title={t('pick')} onClose={onClose} scroll={false}>
      <OfferList
        contractId={contractId}
        renderOffer={(offer) => <OfferRow offer={offer} onPress={() => onPick(offer)} />}
      />
    </Sheet>
  )
}
