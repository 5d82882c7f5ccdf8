import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AddButton } from '../../../components/ui/AddButton'
import { ListRow } from '../../../components/ui/ListRow'
import { Page } from '../../../components/ui/Page'
import { RecordList } from '../../../components/ui/RecordList'
import { Tag } from '../../../components/ui/Tag'
import { useServerQuery } from '../../../hooks/useServerQuery'
import { describeError } from '../../../i18n/describeError'
import { goTo } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { fetchOrganisations } from '../../../services/api/admin'
import { ListedCard } from '../../common/ListedCard'

export function OrganisationsScreen() {
  const { t } = useTranslation(['admin', 'shell'])
  const { data, error, reload } = useServerQuery(fetchOrganisations)
  return (
    <Page
      scroll={false}
      bar={<ScreenBar title={t('shell:screen.Organisations')} />}
      floating={
        <AddButton label={t('organisation.add')} onPress={() => goTo('OrganisationEditor')} />
      }
    >
      <RecordList
        items={data}
        error={error && describeError(error)}
        onRefresh={reload}
        keyOf={({ id }) => id}
        empty={{ icon: 'business-outline', title: t('organisation.add') }}
        renderItem={({ id, name, currency, activeUsers, subscriptionActive, backOffice }) => (
          <ListedCard
            id={id}
            className="gap-3"
            stripe={subscriptionActive ? 'brand' : 'idle'}
            onPress={() => goTo('OrganisationEditor', { id })}
          >
            <ListRow
              icon="business-outline"
              title={name}
              subtitle={`${t('organisation.users', { count: activeUsers })} · ${currency}`}
              chevron
            />
            <View className="flex-row flex-wrap gap-2">
              <Tag
                tone={subscriptionActive ? 'success' : 'error'}
                label={t(subscriptionActive ? 'organisation.subscribed' : 'organisation.lapsed')}
              />
              <Tag label={t(`organisation.backOffice.${backOffice}`)} />
            </View>
          </ListedCard>
        )}
      />
    </Page>
  )
}
