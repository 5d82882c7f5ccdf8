import type { Day } from '@sales/domain/rules/calendar'
import { sumMoney } from '@sales/domain/rules/money'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { Card } from '../../../components/ui/Card'
import { CheckRow } from '../../../components/ui/CheckRow'
import { LabelValue } from '../../../components/ui/LabelValue'
import { Page } from '../../../components/ui/Page'
import { RecordList } from '../../../components/ui/RecordList'
import { SearchBand } from '../../../components/ui/SearchBand'
import { SegmentedTabs } from '../../../components/ui/SegmentedTabs'
import { Tag } from '../../../components/ui/Tag'
import { TotalBar } from '../../../components/ui/TotalBar'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useRefresh } from '../../../hooks/useRefresh'
import { useSelection } from '../../../hooks/useSelection'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { useWorkspace } from '../../../state/session'
import { listDispatchOrders, type DispatchOrder } from '../../../storage/queries/dispatch'
import { todayIn } from '../../../storage/workspace'
import { ForwarderSheet } from './ForwarderSheet'

const TABS = ['unassigned', 'assigned'] as const

type DayHead = { id: Day; orderIds: string[] }

function underDays(orders: readonly DispatchOrder[]) {
  const entries: (DayHead | DispatchOrder)[] = []
  let head: DayHead | undefined
  for (const order of orders) {
    if (head?.id !== order.deliveryDate) {
      head = { id: order.deliveryDate, orderIds: [] }
      entries.push(head)
    }
    head.orderIds.push(order.id)
    entries.push(order)
  }
  return entries
}

export function DispatchScreen() {
  const { t } = useTranslation(['team', 'shell'])
  const format = useFormat()
  const today = todayIn(useWorkspace())
  const [tab, setTab] = React.useState<(typeof TABS)[number]>('unassigned')
  const [search, setSearch] = React.useState('')
  const [choosing, setChoosing] = React.useState(false)
  const assigned = tab === 'assigned'
  const typed = React.useDeferredValue(search)
  const { data: all = [] } = useLiveQuery(listDispatchOrders, assigned, '')
  const { data: shown, error } = useLiveQuery(listDispatchOrders, assigned, typed)
  const selection = useSelection(all.map(({ id }) => id))
  const value = sumMoney(
    all.flatMap((order) => (selection.ticked.has(order.id) ? order.value : [])),
  )

  function renderEntry(entry: DayHead | DispatchOrder) {
    if ('orderIds' in entry) {
      const day = format.longDay(entry.id)
      return (
        <View className="px-4">
          <CheckRow
            label={entry.id < today ? t('dispatch.overdue', { day }) : day}
            note={t('dispatch.load', { count: entry.orderIds.length })}
            value={selection.hasAll(entry.orderIds)}
            onChange={(isOn) => selection.set(entry.orderIds, isOn)}
          />
        </View>
      )
    }
    return (
      <Card padded={false} className="px-4 py-1.5" testID="dispatch-order">
        <CheckRow
          label={entry.customerName}
          note={entry.address ?? undefined}
          value={selection.ticked.has(entry.id)}
          onChange={(isOn) => selection.set([entry.id], isOn)}
        />
        <View className="gap-1.5 pb-1.5 pl-9">
          <LabelValue
            inline
            label={entry.backOfficeNumber ?? ''}
            value={format.money(entry.value)}
          />
          {entry.forwarderId && (
            <Tag icon="car-outline" label={entry.forwarderName ?? t('dispatch.otherTeam')} />
          )}
        </View>
      </Card>
    )
  }

  return (
    <Page
      scroll={false}
      bar={<ScreenBar title={t('shell:screen.Dispatch')} />}
      band={
        <SearchBand value={search} onChangeText={setSearch} placeholder={t('dispatch.search')}>
          <SegmentedTabs
            value={tab}
            onChange={setTab}
            options={TABS.map((name) => ({ value: name, label: t(`dispatch.tab.${name}`) }))}
          />
        </SearchBand>
      }
      footer={
        all.length > 0 && (
          <TotalBar
            label={t('assign.selected', { number: selection.ids.length })}
            total={format.money(value)}
          >
            <AppButton
              label={t('assign.action')}
              disabled={selection.ids.length === 0}
              onPress={() => setChoosing(true)}
            />
          </TotalBar>
        )
      }
    >
      <RecordList
        {...useRefresh()}
        items={shown && underDays(shown)}
        error={error}
        gap={8}
        extraData={selection.ticked}
        keyOf={({ id }) => id}
        getItemType={(entry) => ('orderIds' in entry ? 'day' : 'order')}
        renderItem={renderEntry}
        searching={typed !== ''}
        empty={{
          icon: 'navigate-outline',
          title: t(assigned ? 'dispatch.noneAssigned' : 'dispatch.noneWaiting'),
          text: t('dispatch.noneText'),
        }}
      />
      {choosing && (
        <ForwarderSheet
          orderIds={selection.ids}
          offersNobody={assigned}
          onAssigned={selection.clear}
          onClose={() => setChoosing(false)}
        />
      )}
    </Page>
  )
}
