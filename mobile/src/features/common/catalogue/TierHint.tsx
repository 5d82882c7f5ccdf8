import { sumQuantities } from '@sales/domain/rules/money'
import { nextTier } from '@sales/domain/rules/pricing'
import { useTranslation } from 'react-i18next'

import { Tag } from '../../../components/ui/Tag'
import { Touchable } from '../../../components/ui/Touchable'
import { useFormat } from '../../../hooks/useFormat'
import type { Offer } from '../../../storage/queries/catalogue'

type Props = {
  offer: Offer
  /** What is ordered so far; 0 where nothing is. */
  qty: number
  /** Makes the hint a button that orders the tier's quantity. */
  onReach?: (qty: number) => void
}

export function TierHint({ offer, qty, onReach }: Props) {
  const { t } = useTranslation('catalogue')
  const format = useFormat()
  const tier = offer.terms && nextTier(offer, qty || 1, offer.terms)
  if (!tier) return null
  const label = t(qty > 0 ? 'tier.more' : 'tier.from', {
    quantity: format.quantity(sumQuantities([tier.minQty, -qty]), offer.unit),
    price: format.amount(tier.quote.price),
  })
  return (
    <Touchable
      onPress={onReach && (() => onReach(tier.minQty))}
      className={onReach ? '-my-2 min-h-11 justify-center' : ''}
    >
      <Tag icon="trending-down" label={label} />
    </Touchable>
  )
}
