import type { OrderLine } from '@sales/domain/entities/orders'
import { lineAmount } from '@sales/domain/rules/money'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { IconButton } from '../../../components/ui/IconButton'
import { Picture } from '../../../components/ui/Picture'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { setQuantity } from '../../../storage/commands/orderLines'
import { findOffer, quoteAt } from '../../../storage/queries/catalogue'
import { PriceReason } from '../../common/catalogue/PriceReason'
import { useProductPictures } from '../../common/catalogue/useProductPictures'
import { LineNotes } from '../../common/orders/LineNotes'
import { LineQuantity } from '../../common/orders/LineQuantity'
import type { OrderTarget } from '../../common/orders/orderTarget'
import { MarkCodes } from './MarkCodes'

type Props = {
  line: OrderLine
  contractId: string | null
  target: OrderTarget
  onScan: (productId: string) => void
}

/** Reads its own product, so that only the lines on screen cost anything. */
export function DraftLine({ line, contractId, target, onScan }: Props) {
  const { t } = useTranslation(['orders', 'catalogue'])
  const format = useFormat()
  const { thumbnail } = useProductPictures()
  const { productId, name, qty, price, moved, unpriced } = line
  const { data } = useLiveQuery(findOffer, productId, contractId)
  const offer = data?.id === productId ? data : null
  const quote = quoteAt(offer, qty)
  const remove = useAction(() =>
    target.change((workspace, id) => setQuantity(workspace, id, productId, 0)),
  )

  return (
    <Card padded={false} tone={unpriced ? 'error' : undefined} className="gap-2 p-3" testID="line">
      <View className="flex-row items-start gap-3">
        <Picture source={thumbnail(offer?.photoUrls)} size={48} />
        <View className="flex-1 gap-0.5">
          <AppText variant="strong">{name}</AppText>
          {unpriced ? (
            <AppText variant="label" tone="error">
              {t(data === null ? 'catalogue:gone.title' : 'catalogue:noPrice')}
            </AppText>
          ) : (
            <AppText variant="strong" tone="brand">
              {format.money(price)}
              {!!line.unit && <AppText variant="label">{` / ${line.unit}`}</AppText>}
              {moved && (
                <AppText variant="label" tone="waiting">
                  {`  ${t('was', { price: format.amount(moved.from) })}`}
                </AppText>
              )}
            </AppText>
          )}
          {offer && !unpriced && quote?.price === price && (
            <PriceReason offer={offer} quote={quote} />
          )}
        </View>
        <IconButton icon="trash-outline" label={t('removeLine', { name })} onPress={remove.run} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {(offer?.isMarked ?? Boolean(line.markCodes?.length)) ? (
          <MarkCodes key={productId} line={line} target={target} onScan={() => onScan(productId)} />
        ) : (
          <LineQuantity
            key={productId}
            target={target}
            productId={productId}
            name={name}
            qty={qty}
          />
        )}
        {!unpriced && (
          <AppText variant="subheading" className="ml-auto">
            {format.money(lineAmount(line))}
          </AppText>
        )}
      </View>
      {offer && <LineNotes target={target} offer={offer} qty={qty} />}
    </Card>
  )
}
