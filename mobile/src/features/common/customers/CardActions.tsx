import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { ShortcutTile } from '../../../components/ui/ShortcutTile'
import { TileGrid } from '../../../components/ui/TileGrid'
import { goTo } from '../../../navigation/navigator'
import { useCan } from '../../../state/session'
import type { CustomerCard } from '../../../storage/queries/customerCard'

type Props = { card: CustomerCard }

const mayOrder = ({ customer, credit }: CustomerCard) =>
  !customer.blocked && credit.state !== 'noContract'

export function OrderButtons({ card }: Props) {
  const { t } = useTranslation('customers')
  const customerId = card.customer.id
  const disabled = !mayOrder(card)
  return (
    <View className="flex-row gap-2">
      {card.hasOrders && (
        <AppButton
          kind="secondary"
          className="flex-1"
          label={t('action.usual')}
          disabled={disabled}
          onPress={() => goTo('OrderEditor', { customerId, fill: 'usual' })}
        />
      )}
      <AppButton
        className="flex-1"
        label={t('action.order')}
        disabled={disabled}
        onPress={() => goTo('OrderEditor', { customerId })}
      />
    </View>
  )
}

export function ActionTiles({ card }: Props) {
  const { t } = useTranslation(['customers', 'common'])
  const customerId = card.customer.id
  const tiles = [
    useCan('takePayments') && (
      <ShortcutTile
        key="payment"
        icon="cash-outline"
        hue="emerald"
        label={t('common:documentType.payment')}
        onPress={() => goTo('PaymentEditor', { customerId })}
      />
    ),
    useCan('takeReturns') && (
      <ShortcutTile
        key="return"
        icon="return-down-back-outline"
        hue="amber"
        label={t('common:documentType.return')}
        onPress={() => goTo('ReturnEditor', { customerId })}
      />
    ),
    useCan('fileReports') && (
      <ShortcutTile
        key="report"
        icon="clipboard-outline"
        hue="violet"
        label={t('action.report')}
        onPress={() => goTo('ReportEditor', { customerId })}
      />
    ),
    useCan('takeOrders') && card.hasOrders && mayOrder(card) && (
      <ShortcutTile
        key="repeat"
        icon="repeat-outline"
        hue="blue"
        label={t('action.repeat')}
        onPress={() => goTo('OrderEditor', { customerId, fill: 'last' })}
      />
    ),
  ].filter(Boolean)
  return tiles.length > 0 && <TileGrid columns={tiles.length}>{tiles}</TileGrid>
}
