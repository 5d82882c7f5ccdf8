import { goodsDue, weighDelivery } from '@sales/domain/rules/delivery'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { Divider } from '../../../components/ui/Divider'
import { LabelValue } from '../../../components/ui/LabelValue'
import { QuantityStepper } from '../../../components/ui/QuantityStepper'
import { useFormat } from '../../../hooks/useFormat'
import { useSavedDraft } from '../../../hooks/useSavedDraft'
import { useWorkspace } from '../../../state/session'
import { recordDelivery, savePartialDelivery } from '../../../storage/commands/deliveries'
import type { Stop } from '../../../storage/queries/stops'
import { ReasonSheet } from '../../common/visits/ReasonSheet'

const SHORTFALL_REASONS = ['damaged', 'notLoaded', 'refused', 'expiry'] as const

type Props = { stop: Stop; onClose: () => void }

/** Opens with whatever was typed before, even if the app has been closed since. */
export function PartialDeliverySheet({ stop: { order, unfinished }, onClose }: Props) {
  const { t } = useTranslation('deliveries')
  const format = useFormat()
  const workspace = useWorkspace()
  const begun = unfinished?.outcome === 'delivered' ? unfinished : null
  const { draft, change } = useSavedDraft(
    () => ({
      lowered: new Map(
        begun?.lines
          .filter(({ qty, dueQty }) => qty < dueQty)
          .map(({ productId, qty }) => [productId, qty]),
      ),
      reason: begun?.reason ?? '',
    }),
    (inner, { lowered, reason }) =>
      savePartialDelivery(inner, order.id, { lines: linesWith(lowered), reason }),
  )
  const linesWith = (lowered: ReadonlyMap<string, number>) =>
    goodsDue(order.lines).map((line) => ({
      ...line,
      qty: Math.min(line.dueQty, lowered.get(line.productId) ?? line.dueQty),
    }))
  const lines = linesWith(draft.lowered)
  const { total, isShort } = weighDelivery(order.lines, lines)
  const isMarked = (productId: string) =>
    order.lines.some((line) => line.productId === productId && line.markCodes?.length)

  return (
    <ReasonSheet
      visible
      onClose={onClose}
      title={t('partialTitle')}
      usual={SHORTFALL_REASONS.map((key) => t(`shortfall.${key}`))}
      confirmLabel={t('confirmPartial')}
      disabled={!isShort}
      initialReason={draft.reason}
      onReasonChange={(reason) => change(() => ({ reason }))}
      onConfirm={(reason) =>
        recordDelivery(workspace, order.id, { outcome: 'delivered', lines, reason })
      }
    >
      <AppText tone="muted">{t('lowerQuantities')}</AppText>
      {lines.map(({ productId, name, unit, qty, dueQty }) => (
        <View key={productId} className="gap-1">
          <AppText variant="strong">{name}</AppText>
          <View className="flex-row items-center gap-3">
            <QuantityStepper
              label={name}
              value={qty}
              max={dueQty}
              keepsZero
              whole={isMarked(productId)}
              onChange={(value) =>
                change(({ lowered }) => ({ lowered: new Map(lowered).set(productId, value) }))
              }
            />
            <AppText tone={qty < dueQty ? 'waiting' : 'muted'} className="shrink">
              {t('outOf', { whole: format.quantity(dueQty, unit) })}
            </AppText>
          </View>
        </View>
      ))}
      <Divider />
      <LabelValue inline large label={t('deliveredValue')} value={format.money(total)} />
    </ReasonSheet>
  )
}
