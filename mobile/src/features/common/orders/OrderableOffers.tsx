import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { goTo } from '../../../navigation/navigator'
import type { Offer } from '../../../storage/queries/catalogue'
import { OfferList } from '../catalogue/OfferList'
import { OfferRow } from '../catalogue/OfferRow'
import { TierHint } from '../catalogue/TierHint'
import { LineNotes } from './LineNotes'
import { LineQuantity } from './LineQuantity'
import type { OrderTarget } from './orderTarget'

type Props = {
  contractId: string | null
  /** Null where the list is only looked at. */
  target: OrderTarget | null
  /** With a product, only that product's codes are wanted. */
  onScan: (productId?: string) => void
  header?: React.ReactNode
}

/** The catalogue with quantities typed straight into its rows. */
export function OrderableOffers({ contractId, target, onScan, header }: Props) {
  const { t } = useTranslation(['catalogue', 'orders'])
  const quantities = new Map(target?.lines.map(({ productId, qty }) => [productId, qty]))

  function renderOffer(offer: Offer) {
    const { id, name } = offer
    const open = () => goTo('Product', { id, contractId: contractId ?? undefined })
    if (!target) {
      return (
        <OfferRow offer={offer} onPress={open}>
          <TierHint offer={offer} qty={0} />
        </OfferRow>
      )
    }
    const qty = quantities.get(id) ?? 0
    const control = offer.isMarked ? (
      <AppButton
        small
        kind="secondary"
        icon="qr-code-outline"
        label={qty > 0 ? t('orders:codes', { count: qty }) : t('scan')}
        accessibilityLabel={t('orders:scanFor', { name })}
        onPress={() => onScan(id)}
      />
    ) : (
      <LineQuantity key={id} target={target} productId={id} name={name} qty={qty} />
    )
    return (
      <OfferRow
        offer={offer}
        qty={qty}
        onPress={open}
        control={(offer.quote || qty > 0) && control}
      >
        <LineNotes target={target} offer={offer} qty={qty} />
      </OfferRow>
    )
  }

  return (
    <OfferList
      contractId={contractId}
      renderOffer={renderOffer}
      header={header}
      action={{ icon: 'barcode-outline', label: t('scan'), onPress: () => onScan() }}
    />
  )
}
