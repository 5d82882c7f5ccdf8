import { ROLES } from '@sales/domain/rules/access'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { FilterChips } from '../../../components/ui/FilterChips'
import { ListRow } from '../../../components/ui/ListRow'
import { Page } from '../../../components/ui/Page'
import { RecordList } from '../../../components/ui/RecordList'
import { SearchBand } from '../../../components/ui/SearchBand'
import { StatusPill } from '../../../components/ui/StatusPill'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useRefresh } from '../../../hooks/useRefresh'
import { goTo } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { listUsers, type UserGroup } from '../../../storage/queries/users'
import { ListedCard } from '../../common/ListedCard'

const ROLE_HUES = {
  agent: 'brand',
  forwarder: 'cyan',
  supervisor: 'indigo',
  admin: 'violet',
} as const

export function UsersScreen() {
  const { t } = useTranslation(['admin', 'common', 'shell'])
  const [search, setSearch] = React.useState('')
  const [group, setGroup] = React.useState<UserGroup>('all')
  const { data, error } = useLiveQuery(listUsers, React.useDeferredValue(search), group)
  const add = { label: t('users.add'), onPress: () => goTo('UserEditor') }

  return (
    <Page
      scroll={false}
      bar={<ScreenBar title={t('shell:screen.Users')} />}
      band={
        <SearchBand
          value={search}
          onChangeText={setSearch}
          placeholder={t('users.search')}
          action={{ ...add, icon: 'add' }}
        >
          <FilterChips<UserGroup>
            value={group}
            onChange={setGroup}
            options={[
              { value: 'all', label: t('common:all') },
              ...ROLES.map((role) => ({ value: role, label: t(`common:role.${role}`) })),
              { value: 'inactive', label: t('users.inactive') },
            ]}
          />
        </SearchBand>
      }
    >
      <RecordList
        {...useRefresh()}
        items={data}
        error={error}
        gap={8}
        keyOf={({ id }) => id}
        searching={search !== ''}
        empty={{ icon: 'people-outline', title: t('users.none'), action: add }}
        renderItem={({ id, name, login, role, active, managerName }) => (
          <ListedCard id={id} onPress={() => goTo('User', { id })}>
            <ListRow
              avatar={name}
              hue={active ? ROLE_HUES[role] : 'neutral'}
              title={name}
              subtitle={
                [t(`common:role.${role}`), login].join(' · ') +
                (managerName ? `\n${t('users.reportsTo', { name: managerName })}` : '')
              }
              trailing={!active && <StatusPill label={t('users.inactive')} tone="neutral" />}
              chevron
            />
          </ListedCard>
        )}
      />
    </Page>
  )
}
