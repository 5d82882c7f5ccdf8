import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { Divider } from '../../../components/ui/Divider'
import { LabelValue } from '../../../components/ui/LabelValue'
import { Tag } from '../../../components/ui/Tag'
import { Touchable } from '../../../components/ui/Touchable'
import { useFormat } from '../../../hooks/useFormat'
import { goTo } from '../../../navigation/navigator'
import type { Stop } from '../../../storage/queries/stops'
import { useDocumentTitle } from '../../common/documents/useDocumentTitle'
import { ReachButtons } from '../../common/visits/ReachButtons'
import { STOP_TONES, StopPill } from './StopPill'

/** `isOpened` is for the stop's own screen, where a tap opens the customer. */
export function StopCard({ stop, isOpened = false }: { stop: Stop; isOpened?: boolean }) {
  const { t } = useTranslation('deliveries')
  const format = useFormat()
  const titleOf = useDocumentTitle()
  const { order, customer, state, due, paid } = stop
  const isPaid = due === 0 && paid > 0
  return (
    <Card stripe={STOP_TONES[state]} className="gap-3" testID="stop">
      <Touchable
        onPress={() =>
          isOpened
            ? goTo('Customer', { id: order.customerId })
            : goTo('Delivery', { orderId: order.id })
        }
        className="gap-1"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="label">{titleOf(order)}</AppText>
          <StopPill state={state} />
        </View>
        <AppText variant="subheading" numberOfLines={isOpened ? undefined : 3}>
          {customer?.name ?? order.customerName}
        </AppText>
        {!!customer?.address && <AppText tone="muted">{customer.address}</AppText>}
        {stop.isLate && (
          <Tag
            tone="error"
            icon="time-outline"
            label={t('late', { day: format.shortDay(order.deliveryDate) })}
          />
        )}
      </Touchable>
      <Divider />
      <View className="flex-row flex-wrap items-center gap-2">
        <LabelValue
          large
          label={t(isPaid ? 'paid' : 'due')}
          value={format.money(isPaid ? paid : due)}
          tone={isPaid ? 'success' : undefined}
          className="grow"
        />
        {customer && <ReachButtons customer={customer} />}
      </View>
    </Card>
  )
}
