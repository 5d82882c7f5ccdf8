import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { Picture } from '../../../components/ui/Picture'
import { Touchable } from '../../../components/ui/Touchable'
import { useFormat } from '../../../hooks/useFormat'
import { quoteAt, type Offer } from '../../../storage/queries/catalogue'
import { PriceReason } from './PriceReason'
import { useProductPictures } from './useProductPictures'

type Props = {
  offer: Offer
  onPress: () => void
  /** What is ordered so far, which may move the price. */
  qty?: number
  /** Goes beside the price. */
  control?: React.ReactNode
  children?: React.ReactNode
}

export function OfferRow({ offer, onPress, qty = 0, control, children }: Props) {
  const { t } = useTranslation('catalogue')
  const format = useFormat()
  const { thumbnail } = useProductPictures()
  const quote = qty > 0 ? quoteAt(offer, qty) : offer.quote
  const price = offer.terms ? (quote?.price ?? null) : offer.basePrice
  const inStock = offer.stockQty > 0

  const priceText = price !== null && (
    <AppText variant="subheading" tone="brand" className="shrink">
      {format.money(price)}
    </AppText>
  )

  return (
    <Card padded={false} stripe={qty > 0 ? 'brand' : undefined} testID="offer">
      {' '}
      <View className={`gap-2 py-3 pl-4 pr-3 ${qty > 0 ? '-ml-5' : ''}`}>
        <Touchable onPress={onPress} className="flex-row items-center gap-3">
          <Picture source={thumbnail(offer.photoUrls)} size={control ? 48 : 64} />
          <View className="flex-1 gap-0.5">
            <AppText variant="strong" numberOfLines={4}>
              {offer.name}
            </AppText>
            <AppText variant="label">
              {!!offer.sku && `${offer.sku} · `}
              <AppText variant="label" tone={inStock ? 'muted' : 'error'}>
                {inStock
                  ? t('inStock', { quantity: format.quantity(offer.stockQty, offer.unit) })
                  : t('outOfStock')}
              </AppText>
            </AppText>
            {!control && priceText}
            {offer.terms && <PriceReason offer={offer} quote={quote} />}
          </View>
        </Touchable>
        {!!control && (
          <View className="flex-row flex-wrap items-center justify-end gap-2">
            <View className="grow">{priceText}</View>
            {control}
          </View>
        )}
        {children}
      </View>
    </Card>
  )
}
