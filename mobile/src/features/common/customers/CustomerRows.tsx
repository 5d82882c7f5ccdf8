import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { EmptyView } from '../../../components/ui/EmptyView'
import { FailureView } from '../../../components/ui/FailureView'
import { LoadingView } from '../../../components/ui/LoadingView'
import { CustomerRow } from './CustomerRow'
import { useCustomerList } from './useCustomerList'

type Props = { agentId?: string }

/** For a page that scrolls by itself. */
export function CustomerRows({ agentId }: Props) {
  const { t } = useTranslation(['customers', 'common'])
  const { items, error, hasMore, showMore } = useCustomerList({ agentId })
  if (!items) return error ? <FailureView /> : <LoadingView />
  if (items.length === 0) {
    return <EmptyView icon="people-outline" title={t('empty.title')} text={t('empty.assign')} />
  }
  return (
    <View className="gap-3">
      {items.map((customer) => (
        <CustomerRow key={customer.id} customer={customer} />
      ))}
      {hasMore && <AppButton kind="link" label={t('common:showMore')} onPress={showMore} />}
    </View>
  )
}
