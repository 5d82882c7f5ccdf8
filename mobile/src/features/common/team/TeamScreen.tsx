import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { FilterChips } from '../../../components/ui/FilterChips'
import { Page } from '../../../components/ui/Page'
import { RecordList } from '../../../components/ui/RecordList'
import { SearchBand } from '../../../components/ui/SearchBand'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useRefresh } from '../../../hooks/useRefresh'
import { goTo } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { teamDay, type MemberDay } from '../../../storage/queries/teamDay'
import { MemberCard } from './MemberCard'
import { useEmptyTeam } from './useEmptyTeam'
import { useFreshContacts } from './useFreshContacts'

const FILTERS = ['all', 'attention', 'agent', 'forwarder'] as const
type Filter = (typeof FILTERS)[number]

const passes = (filter: Filter) => (member: MemberDay) =>
  filter === 'attention' ? member.concerns.length > 0 : filter === 'all' || member.role === filter

export function TeamScreen() {
  const { t } = useTranslation(['team', 'shell'])
  const [search, setSearch] = React.useState('')
  const [filter, setFilter] = React.useState<Filter>('all')
  const { data, error } = useLiveQuery(teamDay, React.useDeferredValue(search))
  const empty = useEmptyTeam()
  useFreshContacts()
  const reassign = {
    icon: 'swap-horizontal',
    label: t('member.reassign'),
    onPress: () => goTo('Reassign', {}),
  } as const

  return (
    <Page
      scroll={false}
      bar={<ScreenBar title={t('shell:screen.Team')} />}
      band={
        <SearchBand
          value={search}
          onChangeText={setSearch}
          placeholder={t('searchPeople')}
          action={reassign}
        >
          <FilterChips
            value={filter}
            onChange={setFilter}
            options={FILTERS.map((value) => ({
              value,
              label: t(`filter.${value}`),
              count: data?.members.filter(passes(value)).length,
            }))}
          />
        </SearchBand>
      }
    >
      <RecordList
        {...useRefresh()}
        items={data?.members.filter(passes(filter))}
        error={error}
        keyOf={({ id }) => id}
        renderItem={(member) => <MemberCard member={member} />}
        searching={search !== ''}
        empty={filter === 'all' ? empty : { icon: empty.icon, title: t('nobodyHere') }}
      />
    </Page>
  )
}
