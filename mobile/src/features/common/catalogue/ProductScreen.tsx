import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { Divider } from '../../../components/ui/Divider'
import { LabelValue } from '../../../components/ui/LabelValue'
import { Page } from '../../../components/ui/Page'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { Tag } from '../../../components/ui/Tag'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { ScreenBar } from '../../../navigation/ScreenBar'
import type { ScreenProps } from '../../../navigation/types'
import { findOffer, type Offer } from '../../../storage/queries/catalogue'
import { useAskManagerAction } from '../chat/useAskManagerAction'
import { PendingPage } from '../PendingPage'
import { PriceReason } from './PriceReason'
import { ProductGallery } from './ProductGallery'
import { volumeTiers } from './volumeTiers'

function CustomerPrices({ offer }: { offer: Offer }) {
  const { t } = useTranslation('catalogue')
  const format = useFormat()
  if (!offer.terms) return null
  const tiers = volumeTiers(offer)
  return (
    <Card className="gap-3">
      <SectionTitle icon="pricetag-outline" title={t('customerPrice')} />
      <View>
        {offer.quote && (
          <AppText variant="figure" tone="brand">
            {format.money(offer.quote.price)}
          </AppText>
        )}
        <PriceReason offer={offer} quote={offer.quote} />
      </View>
      {tiers.map(({ minQty, quote }) => (
        <View key={minQty}>
          <Divider className="mb-3" />
          <AppText variant="subheading">{format.money(quote.price)}</AppText>
          <PriceReason offer={offer} quote={quote} />
        </View>
      ))}
    </Card>
  )
}

function ProductFacts({ offer }: { offer: Offer }) {
  const { t } = useTranslation('catalogue')
  const format = useFormat()
  const { sku, stockQty, basePrice, barcodes } = offer
  return (
    <Card className="gap-3">
      {!!sku && <LabelValue inline label={t('sku')} value={sku} />}
      <LabelValue
        inline
        label={t('stock')}
        tone={stockQty > 0 ? undefined : 'error'}
        value={stockQty > 0 ? format.quantity(stockQty, offer.unit) : t('outOfStock')}
      />
      {basePrice !== null && !offer.terms && (
        <LabelValue inline label={t('basePrice')} value={format.money(basePrice)} />
      )}
      {barcodes.length > 0 && (
        <LabelValue inline label={t('barcodes')} value={barcodes.join('\n')} />
      )}
    </Card>
  )
}

export function ProductScreen({ id, contractId }: ScreenProps<'Product'>) {
  const { t } = useTranslation('catalogue')
  const ask = useAskManagerAction({ kind: 'product', id })
  const { data: offer, error } = useLiveQuery(findOffer, id, contractId)
  if (!offer) {
    const gone = { icon: 'cube-outline', title: t('gone.title'), text: t('gone.text') } as const
    return <PendingPage title={t('product')} data={offer} error={error} gone={gone} />
  }
  return (
    <Page bar={<ScreenBar title={t('product')} actions={ask ? [ask] : []} />}>
      <Card className="gap-3">
        <ProductGallery name={offer.name} photoUrls={offer.photoUrls} />
        <AppText variant="heading">{offer.name}</AppText>
        {offer.isMarked && <Tag icon="qr-code-outline" label={t('marked')} />}
      </Card>
      <CustomerPrices offer={offer} />
      <ProductFacts offer={offer} />
    </Page>
  )
}
