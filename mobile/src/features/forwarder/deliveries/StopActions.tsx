import { goodsDue } from '@sales/domain/rules/delivery'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { Notice } from '../../../components/ui/Notice'
import { useAction } from '../../../hooks/useAction'
import { goTo } from '../../../navigation/navigator'
import { useWorkspace } from '../../../state/session'
import { recordDelivery, type Outcome } from '../../../storage/commands/deliveries'
import type { Stop } from '../../../storage/queries/stops'
import { ReasonSheet } from '../../common/visits/ReasonSheet'
import { PartialDeliverySheet } from './PartialDeliverySheet'

const FAILURE_REASONS = ['closed', 'refused', 'noMoney', 'noTime'] as const

/** The next step at a stop: hand the goods over, and then take the money or goods back. */
export function StopActions({ stop }: { stop: Stop }) {
  const { order, isOpen, due, unfinished } = stop
  const { t } = useTranslation('deliveries')
  const workspace = useWorkspace()
  const [sheet, setSheet] = React.useState<'partial' | 'failed'>()
  const record = (outcome: Outcome) => recordDelivery(workspace, order.id, outcome)
  const inFull = useAction(() => record({ outcome: 'delivered', lines: goodsDue(order.lines) }))
  const close = () => setSheet(undefined)

  if (!isOpen) {
    const subject = { customerId: order.customerId, orderId: order.id }
    return (
      <>
        <AppButton
          kind={due > 0 ? 'main' : 'secondary'}
          small={due === 0}
          icon="cash-outline"
          label={t('takePayment')}
          onPress={() => goTo('PaymentEditor', { ...subject, amount: due })}
        />
        <AppButton
          small
          kind="secondary"
          icon="return-down-back-outline"
          label={t('takeReturn')}
          onPress={() => goTo('ReturnEditor', subject)}
        />
      </>
    )
  }
  return (
    <>
      {unfinished?.status === 'draft' && (
        <Notice
          tone="waiting"
          icon="create-outline"
          title={t('unfinished')}
          onPress={() => setSheet('partial')}
        />
      )}
      <AppButton
        icon="checkmark-circle-outline"
        label={t('deliverInFull')}
        busy={inFull.busy}
        onPress={inFull.run}
      />
      <View className="flex-row gap-2">
        <AppButton
          small
          kind="secondary"
          label={t('deliverInPart')}
          onPress={() => setSheet('partial')}
          className="flex-1"
        />
        <AppButton
          small
          kind="destructive"
          label={t('notDelivered')}
          onPress={() => setSheet('failed')}
          className="flex-1"
        />
      </View>
      {sheet === 'partial' && <PartialDeliverySheet stop={stop} onClose={close} />}
      <ReasonSheet
        visible={sheet === 'failed'}
        title={t('whyFailed')}
        usual={FAILURE_REASONS.map((key) => t(`failure.${key}`))}
        confirmLabel={t('recordAttempt')}
        onConfirm={(reason) => record({ outcome: 'failed', reason })}
        onClose={close}
      />
    </>
  )
}
