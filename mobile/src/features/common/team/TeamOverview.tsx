import { sumMoney } from '@sales/domain/rules/money'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { BarChart } from '../../../components/ui/BarChart'
import { Card } from '../../../components/ui/Card'
import { EmptyView } from '../../../components/ui/EmptyView'
import { FailureView } from '../../../components/ui/FailureView'
import { FigureTile } from '../../../components/ui/FigureTile'
import { LoadingView } from '../../../components/ui/LoadingView'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { TileGrid } from '../../../components/ui/TileGrid'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useWideLayout } from '../../../hooks/useWideLayout'
import { goTo } from '../../../navigation/navigator'
import { lastSyncTime } from '../../../storage/queries/syncState'
import { teamDay, teamSalesByDay, type TeamDay } from '../../../storage/queries/teamDay'
import { DecisionSummary } from '../decisions/DecisionSummary'
import { MemberCard } from './MemberCard'
import { isOnShift } from './memberWording'
import { useEmptyTeam } from './useEmptyTeam'
import { useFreshContacts } from './useFreshContacts'

const MEMBERS_AT_FIRST = 8

/** A manager's day, for a page that scrolls by itself. */
export function TeamOverview() {
  // Read before the first sync has ended, a full team would show as an empty one.
  return useLiveQuery(lastSyncTime).data ? <SyncedOverview /> : <LoadingView />
}

function SyncedOverview() {
  const { t } = useTranslation('team')
  const wide = useWideLayout()
  const { data: day, error } = useLiveQuery(teamDay)
  const [showsAll, setShowsAll] = React.useState(false)
  const empty = useEmptyTeam()
  useFreshContacts()
  if (!day) return error ? <FailureView /> : <LoadingView />
  if (day.members.length === 0) return <EmptyView {...empty} />

  const shown = showsAll ? day.members : day.members.slice(0, MEMBERS_AT_FIRST)
  const hidden = day.members.length - shown.length
  return (
    <>
      <TeamFigures day={day} columns={wide ? 4 : 2} />
      <DecisionSummary />
      <SectionTitle title={t('home.team')} onSeeAll={() => goTo('Team')} />
      <TileGrid columns={wide ? 2 : 1}>
        {shown.map((member) => (
          <MemberCard key={member.id} member={member} />
        ))}
      </TileGrid>
      {hidden > 0 && (
        <AppButton
          kind="link"
          label={t('home.more', { count: hidden })}
          onPress={() => setShowsAll(true)}
        />
      )}
      <SectionTitle title={t('home.chart')} />
      <SalesChart />
    </>
  )
}

function TeamFigures({ day: { members, plan }, columns }: { day: TeamDay; columns: number }) {
  const { t } = useTranslation('team')
  const format = useFormat()
  const working = members.filter(({ active }) => active)
  const onShift = { done: working.filter(isOnShift).length, planned: working.length }
  return (
    <TileGrid columns={columns}>
      <FigureTile
        icon="time-outline"
        hue="blue"
        label={t('figures.onShift')}
        value={t('figures.doneOf', onShift)}
        onPress={() => goTo('TeamMap')}
        testID="team-on-shift"
      />
      <FigureTile
        icon="cart-outline"
        label={t('figures.salesToday')}
        value={format.money(sumMoney(members.map(({ sales }) => sales)))}
        testID="team-sales"
      />
      <FigureTile
        icon="wallet-outline"
        hue="emerald"
        label={t('figures.cashOnHand')}
        value={format.money(sumMoney(members.map(({ cash }) => cash)))}
        testID="team-cash"
      />
      <FigureTile
        icon="trending-up-outline"
        hue="violet"
        label={t('figures.plan')}
        value={plan.percent === null ? '—' : format.percent(plan.percent)}
        onPress={() => goTo('Plan')}
        testID="team-plan"
      />
    </TileGrid>
  )
}

function SalesChart() {
  const format = useFormat()
  const { data: days = [] } = useLiveQuery(teamSalesByDay)
  const bars = days.map(({ day, amount }) => ({
    label: format.shortDay(day),
    value: amount,
    text: format.money(amount),
  }))
  return (
    <Card testID="sales-chart">
      <BarChart bars={bars} />
    </Card>
  )
}
