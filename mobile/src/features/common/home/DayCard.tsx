import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Divider } from '../../../components/ui/Divider'
import { HeroCard } from '../../../components/ui/HeroCard'
import { IconButton } from '../../../components/ui/IconButton'
import { LabelValue } from '../../../components/ui/LabelValue'
import { Touchable } from '../../../components/ui/Touchable'
import { useNow, useToday } from '../../../hooks/useClock'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useRefresh } from '../../../hooks/useRefresh'
import { goTo } from '../../../navigation/navigator'
import { useCan } from '../../../state/session'
import { countOwnUnsent } from '../../../storage/queries/day'
import { openShift } from '../../../storage/queries/shift'
import { lastSyncTime } from '../../../storage/queries/syncState'
import { ShiftButton } from '../shift/ShiftButton'

type Props = {
  kind?: 'pale' | 'red'
  /** The role's own progress: a plan, or a round of deliveries. */
  children?: React.ReactNode
}

export function DayCard({ kind, children }: Props) {
  const { t } = useTranslation('day')
  const format = useFormat()
  const [now, today] = [useNow(), useToday()]
  const worksShifts = useCan('workShifts')
  const sync = useRefresh()
  const { data: shift } = useLiveQuery(openShift)
  const { data: syncedAt } = useLiveQuery(lastSyncTime)
  const { drafts, queued } = useLiveQuery(countOwnUnsent).data ?? { drafts: 0, queued: 0 }

  const syncButton = (
    <IconButton
      kind="soft"
      hue="deep"
      icon="sync-outline"
      label={t('syncNow')}
      disabled={sync.refreshing}
      onPress={sync.onRefresh}
    />
  )
  const syncedAgo = syncedAt ? format.ago(syncedAt, now.getTime()) : t('neverSynced')
  const lastSync = sync.refreshing ? t('syncing') : syncedAgo
  const title = format.longDay(today)
  if (!worksShifts)
    return (
      <HeroCard title={title} subtitle={`${t('lastSync')}: ${lastSync}`} trailing={syncButton} />
    )

  const shiftText = shift ? t('onShift', { time: format.time(shift.startedAt) }) : t('offShift')
  const unsent = [
    drafts > 0 && t('drafts', { count: drafts }),
    queued > 0 && t('queued', { count: queued }),
  ].filter(Boolean)

  return (
    <HeroCard kind={kind} title={title} subtitle={shiftText}>
      {children}
      <Divider />
      <View className="-my-1 flex-row items-center gap-3">
        <Touchable
          onPress={() => goTo('Documents')}
          testID="unsent"
          className="min-h-11 flex-1 justify-center"
        >
          <LabelValue
            label={t('unsent')}
            value={unsent.join(', ') || t('allSent')}
            tone={unsent.length > 0 ? 'waiting' : 'success'}
          />
        </Touchable>
        <LabelValue label={t('lastSync')} value={lastSync} className="flex-1" />
        {syncButton}
      </View>
      <ShiftButton small />
    </HeroCard>
  )
}
