import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { Icon } from '../../../components/ui/Icon'
import { ListRow } from '../../../components/ui/ListRow'
import { Notice } from '../../../components/ui/Notice'
import { ProgressBar } from '../../../components/ui/ProgressBar'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { useFormat } from '../../../hooks/useFormat'
import { goTo } from '../../../navigation/navigator'
import type { RouteEntry } from '../../../storage/queries/route'

const ROWS_AT_FIRST = 8

const MARKS = {
  done: { box: 'bg-success-fill', tone: 'success' },
  current: { box: 'bg-progress-solid', tone: 'white' },
  next: { box: 'bg-brand-deep', tone: 'white' },
  remaining: { box: 'bg-line-soft', tone: 'muted' },
} as const

function RouteRow({ stop, number }: { stop: RouteEntry; number: number }) {
  const { t } = useTranslation('day')
  const format = useFormat()
  const { state, visit } = stop
  const outcome =
    state === 'done' ? (visit?.noOrderReason ?? t('visit.ordered')) : t('visit.underWay')
  const notes = visit
    ? [format.time(visit.startedAt), outcome, !stop.isPlanned && t('offRoute')]
    : [stop.address]
  return (
    <ListRow
      testID={`route-${state}`}
      title={stop.name}
      subtitle={notes.filter(Boolean).join(' · ')}
      onPress={() => goTo('Customer', { id: stop.id })}
      leading={
        <View className={`h-8 w-8 items-center justify-center rounded-full ${MARKS[state].box}`}>
          {state === 'done' ? (
            <Icon name="checkmark" size={18} hue="success" />
          ) : (
            <AppText variant="strong" tone={MARKS[state].tone}>
              {number || '+'}
            </AppText>
          )}
        </View>
      }
    />
  )
}

export function RouteList({ route }: { route: readonly RouteEntry[] }) {
  const { t } = useTranslation('day')
  const [showsAll, setShowsAll] = React.useState(false)
  const planned = route.filter(({ isPlanned }) => isPlanned)
  const done = planned.filter(({ state }) => state === 'done').length
  // A long route shows the part around where the agent is.
  const behind = route.filter(({ state }) => state === 'done').length
  const first = Math.max(0, Math.min(behind - 2, route.length - ROWS_AT_FIRST))
  const shown = showsAll ? route : route.slice(first, first + ROWS_AT_FIRST)
  const progress = t('visited', { done, total: planned.length })

  return (
    <>
      <SectionTitle title={t('route')} />
      {route.length === 0 ? (
        <Notice
          icon="calendar-outline"
          title={t('noRoute')}
          text={t('noRouteText')}
          onPress={() => goTo('Customers')}
        />
      ) : (
        <Card className="gap-2.5" testID="route">
          {planned.length > 0 && (
            <View className="mb-1 gap-1.5">
              <AppText variant="label">{progress}</AppText>
              <ProgressBar label={progress} value={done / planned.length} hue="success" />
            </View>
          )}
          {shown.map((stop) => (
            <RouteRow key={stop.id} stop={stop} number={planned.indexOf(stop) + 1} />
          ))}
          {shown.length < route.length && (
            <AppButton
              small
              kind="link"
              label={t('wholeRoute', { total: route.length })}
              onPress={() => setShowsAll(true)}
            />
          )}
        </Card>
      )}
    </>
  )
}
