import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Divider } from '../../../components/ui/Divider'
import { ListRow } from '../../../components/ui/ListRow'
import { Tag } from '../../../components/ui/Tag'
import { useFormat } from '../../../hooks/useFormat'
import { goTo } from '../../../navigation/navigator'
import type { CustomerSummary } from '../../../storage/queries/customers'
import { ListedCard } from '../ListedCard'
import { BalanceFigures } from './BalanceFigures'

type Props = { customer: CustomerSummary; showsLastOrder?: boolean; onPress?: () => void }

export function CustomerRow({ customer, showsLastOrder = false, onPress }: Props) {
  const { t } = useTranslation('customers')
  const format = useFormat()
  const { id, name, address, category, blocked, isExpiring, lastOrderDay } = customer
  const lastOrder = lastOrderDay
    ? t('lastOrder', { day: format.shortDay(lastOrderDay) })
    : t('noOrders')
  return (
    <ListedCard
      id={id}
      stripe={blocked ? 'idle' : 'brand'}
      onPress={onPress ?? (() => goTo('Customer', { id }))}
      className="gap-2.5"
      testID="customer"
    >
      <ListRow
        icon={blocked ? 'lock-closed-outline' : 'storefront-outline'}
        hue={blocked ? 'neutral' : 'brand'}
        title={name}
        subtitle={[address, category].filter(Boolean).join(' · ')}
        chevron
      />
      {(isExpiring || showsLastOrder) && (
        <View className="flex-row flex-wrap gap-1.5">
          {showsLastOrder && <Tag tone="neutral" icon="cart-outline" label={lastOrder} />}
          {isExpiring && <Tag tone="waiting" icon="time-outline" label={t('filter.expiring')} />}
        </View>
      )}
      <Divider />
      <BalanceFigures {...customer} />
    </ListedCard>
  )
}
