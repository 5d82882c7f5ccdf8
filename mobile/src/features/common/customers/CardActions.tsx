import { can } from '@sales/domain/rules/access'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { ShortcutTile } from '../../../components/ui/ShortcutTile'
import { TileGrid } from '../../../components/ui/TileGrid'
import { goTo } from '../../../navigation/navigator'
import { useWorkspace } from '../../../state/session'
import type { CustomerCard } from '../../../storage/queries/customerCard'
import { DOCUMENT_LOOKS } from '../documents/documentLooks'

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

const DOCUMENT_TILES = [
  { ability: 'takePayments', type: 'payment', route: 'PaymentEditor' },
  { ability: 'takeReturns', type: 'return', route: 'ReturnEditor' },
  { ability: 'fileReports', type: 'outlet-report', route: 'ReportEditor' },
] as const

export function ActionTiles({ card }: Props) {
  const { t } = useTranslation(['customers', 'common'])
  const { role } = useWorkspace().me
  const customerId = card.customer.id
  const tiles = DOCUMENT_TILES.filter(({ ability }) => can(role, ability))
  const repeats = can(role, 'takeOrders') && card.hasOrders && mayOrder(card)
  if (tiles.length === 0) return null
  return (
    <TileGrid columns={tiles.length + Number(repeats)}>
      {tiles.map(({ type, route }) => (
        <ShortcutTile
          key={type}
          {...DOCUMENT_LOOKS[type]}
          label={t(`common:documentType.${type}`)}
          onPress={() => goTo(route, { customerId })}
        />
      ))}
      {repeats && (
        <ShortcutTile
          icon="repeat-outline"
          hue="blue"
          label={t('action.repeat')}
          onPress={() => goTo('OrderEditor', { customerId, fill: 'last' })}
        />
      )}
    </TileGrid>
  )
}
