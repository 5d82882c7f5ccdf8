import { exceedsStock } from '@sales/domain/rules/ordering'
import { useTranslation } from 'react-i18next'

import { Tag } from '../../../components/ui/Tag'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { setQuantity } from '../../../storage/commands/orderLines'
import type { Offer } from '../../../storage/queries/catalogue'
import { TierHint } from '../catalogue/TierHint'
import type { OrderTarget } from './orderTarget'

type Props = { target: OrderTarget; offer: Offer; qty: number }

/** What is worth knowing at this quantity: short stock, and a better price within reach. */
export function LineNotes({ target, offer, qty }: Props) {
  const { t } = useTranslation(['orders', 'catalogue'])
  const format = useFormat()
  const reach = useAction((tierQty: number) =>
    target.change((workspace, id) => setQuantity(workspace, id, offer.id, tierQty)),
  )
  const shortage =
    offer.stockQty > 0
      ? t('shortStock', { quantity: format.quantity(offer.stockQty, offer.unit) })
      : t('catalogue:outOfStock')
  return (
    <>
      {qty > 0 && exceedsStock(target.type, qty, offer.stockQty) && (
        <Tag tone="waiting" icon="warning-outline" label={shortage} />
      )}
      <TierHint offer={offer} qty={qty} onReach={offer.isMarked ? undefined : reach.run} />
    </>
  )
}
