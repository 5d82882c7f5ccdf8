import type { OrderLine } from '@sales/domain/entities/orders'
import { goodsDue, weighDelivery } from '@sales/domain/rules/delivery'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { Divider } from '../../../components/ui/Divider'
import { LabelValue } from '../../../components/ui/LabelValue'
import { QuantityStepper } from '../../../components/ui/QuantityStepper'
import { RowText } from '../../../components/ui/RowText'
import { useFormat } from '../../../hooks/useFormat'
import type { Outcome } from '../../../storage/commands/deliveries'
import { ReasonSheet } from '../../common/visits/ReasonSheet'

const SHORTFALL_REASONS = ['damaged', 'notLoaded', 'refused', 'expiry'] as const

type Props = {
  visible: boolean
  orderLines: readonly OrderLine[]
  onConfirm: (outcome: Outcome) => Promise<unknown>
  onClose: () => void
}

export function PartialDeliverySheet({ orderLines, onConfirm, ...sheet }: Props) {
  const { t } = useTranslation('deliveries')
  const format = useFormat()
  const [lowered, setLowered] = React.useState<ReadonlyMap<string, number>>(new Map())
  const lines = goodsDue(orderLines).map((line) => ({
    ...line,
    qty: Math.min(line.dueQty, lowered.get(line.productId) ?? line.dueQty),
  }))
  const { total, isShort } = weighDelivery(orderLines, lines)
  const isMarked = (productId: string) =>
    orderLines.some((line) => line.productId === productId && line.markCodes?.length)

  return (
    <ReasonSheet
      {...sheet}
      title={t('deliverInPart')}
      usual={SHORTFALL_REASONS.map((key) => t(`shortfall.${key}`))}
      confirmLabel={t('confirmPartial')}
      disabled={!isShort}
      onConfirm={(reason) => onConfirm({ outcome: 'delivered', lines, reason })}
    >
      <AppText tone="muted">{t('lowerQuantities')}</AppText>
      {lines.map(({ productId, name, unit, qty, dueQty }) => (
        <View key={productId} className="flex-row items-center gap-3">
          <RowText title={name} note={t('outOf', { whole: format.quantity(dueQty, unit) })} />
          <QuantityStepper
            label={name}
            value={qty}
            max={dueQty}
            whole={isMarked(productId)}
            onChange={(value) => setLowered((earlier) => new Map(earlier).set(productId, value))}
          />
        </View>
      ))}
      <Divider />
      <LabelValue inline large label={t('deliveredValue')} value={format.money(total)} />
    </ReasonSheet>
  )
}
