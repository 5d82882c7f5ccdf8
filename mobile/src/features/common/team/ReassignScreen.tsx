import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { CheckRow } from '../../../components/ui/CheckRow'
import { Page } from '../../../components/ui/Page'
import { RecordList } from '../../../components/ui/RecordList'
import { SearchBand } from '../../../components/ui/SearchBand'
import { SelectField } from '../../../components/ui/SelectField'
import { SwitchRow } from '../../../components/ui/SwitchRow'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { usePagedLimit } from '../../../hooks/usePagedLimit'
import { useSelection } from '../../../hooks/useSelection'
import { ScreenBar } from '../../../navigation/ScreenBar'
import type { ScreenProps } from '../../../navigation/types'
import { useCan } from '../../../state/session'
import { listIdsToHandOver, listTeam, readHandOverPage } from '../../../storage/queries/team'
import { AssignAgentsSheet } from './AssignAgentsSheet'

const EVERYONE = 'everyone'
const NOBODY = 'nobody'

export function ReassignScreen({ agentId: firstAgentId }: ScreenProps<'Reassign'>) {
  const { t } = useTranslation('team')
  const seesUnassigned = useCan('administer')
  const [whose, setWhose] = React.useState(firstAgentId ?? EVERYONE)
  const [search, setSearch] = React.useState('')
  const [onlyToday, setOnlyToday] = React.useState(false)
  const [choosing, setChoosing] = React.useState(false)
  const agentId = whose === EVERYONE ? undefined : whose === NOBODY ? null : whose
  const typed = React.useDeferredValue(search)
  const { data: agents = [] } = useLiveQuery(listTeam, 'takeOrders')
  const { data: allIds = [] } = useLiveQuery(listIdsToHandOver, { agentId })
  const filter = { agentId, search: typed, onlyToday }
  const { limit, pageKey, showMore } = usePagedLimit(filter)
  const { data: found, error } = useLiveQuery(readHandOverPage, filter, limit)
  const foundIds = found?.ids ?? []
  // Ticks outlast a search, so that customers can be gathered one search at a time.
  const selection = useSelection([...new Set([...allIds, ...foundIds])])
  const names = new Map(agents.map(({ id, name }) => [id, name]))

  function noteOf({ address, agentIds }: { address: string | null; agentIds: string[] }) {
    const others = agentIds.filter((id) => id !== agentId).map((id) => names.get(id))
    return [address, ...others].filter(Boolean).join(' · ')
  }

  return (
    <Page
      scroll={false}
      bar={<ScreenBar title={t('member.reassign')} />}
      band={<SearchBand value={search} onChangeText={setSearch} placeholder={t('assign.search')} />}
      footer={
        <AppButton
          label={
            selection.ids.length > 0
              ? t('assign.title', { count: selection.ids.length })
              : t('assign.action')
          }
          disabled={selection.ids.length === 0}
          onPress={() => setChoosing(true)}
        />
      }
    >
      <RecordList
        items={found?.rows}
        pageKey={pageKey}
        onEndReached={() => showMore(found?.rows)}
        error={error}
        gap={0}
        extraData={selection.ticked}
        keyOf={({ id }) => id}
        searching={typed !== ''}
        empty={{ icon: 'people-outline', hue: 'idle', title: t('assign.none') }}
        header={
          <>
            <SelectField
              label={t('assign.whose')}
              value={whose}
              onChange={setWhose}
              options={[
                { value: EVERYONE, label: t('assign.everyone') },
                ...(seesUnassigned ? [{ value: NOBODY, label: t('assign.nobody') }] : []),
                ...agents.map(({ id, name }) => ({ value: id, label: name })),
              ]}
            />
            <View className="border-b border-line">
              <SwitchRow label={t('assign.today')} value={onlyToday} onChange={setOnlyToday} />
              <CheckRow
                label={t('selectAll')}
                note={t('customerCount', { count: foundIds.length })}
                disabled={foundIds.length === 0}
                value={selection.hasAll(foundIds)}
                onChange={(isOn) => selection.set(foundIds, isOn)}
              />
            </View>
          </>
        }
        renderItem={(customer) => (
          <CheckRow
            label={customer.name}
            note={noteOf(customer)}
            value={selection.ticked.has(customer.id)}
            onChange={(isOn) => selection.set([customer.id], isOn)}
          />
        )}
      />
      <AssignAgentsSheet
        visible={choosing}
        customerIds={selection.ids}
        insteadOf={agentId ?? undefined}
        onAssigned={selection.clear}
        onClose={() => setChoosing(false)}
      />
    </Page>
  )
}
