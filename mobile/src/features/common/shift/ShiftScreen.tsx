import { MINUTE_MS } from '@sales/domain/rules/calendar'
import { TRACK_RETENTION_DAYS } from '@sales/domain/rules/tracking'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { HeroCard } from '../../../components/ui/HeroCard'
import { ListRow } from '../../../components/ui/ListRow'
import { Notice } from '../../../components/ui/Notice'
import { Page } from '../../../components/ui/Page'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useRefresh } from '../../../hooks/useRefresh'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { useWorkspace } from '../../../state/session'
import { countWaitingPoints, openShift, recentShifts } from '../../../storage/queries/shift'
import { todayIn } from '../../../storage/workspace'
import { ShiftButton } from './ShiftButton'

const SHIFTS_SHOWN = 14

export function ShiftScreen() {
  const { t } = useTranslation(['tracking', 'shell'])
  const format = useFormat()
  const today = todayIn(useWorkspace())
  const { data: open } = useLiveQuery(openShift)
  const { data: waiting = 0 } = useLiveQuery(countWaitingPoints)
  const { data: recent = [] } = useLiveQuery(recentShifts, SHIFTS_SHOWN)
  const ended = recent.flatMap(({ endedAt, ...shift }) => (endedAt ? { ...shift, endedAt } : []))

  function duration(from: string, to: string) {
    const minutes = Math.round((Date.parse(to) - Date.parse(from)) / MINUTE_MS)
    return t('duration', { hours: Math.floor(minutes / 60), minutes: minutes % 60 })
  }

  return (
    <Page bar={<ScreenBar title={t('shell:screen.Shift')} />} {...useRefresh()}>
      <HeroCard
        kind={open ? 'red' : 'pale'}
        icon="time-outline"
        title={open ? t('openSince', { time: format.time(open.startedAt) }) : t('offShift')}
        subtitle={open ? format.date(open.startedAt) : format.day(today)}
      />
      <ShiftButton />
      {waiting > 0 && <AppText variant="label">{t('waitingPoints', { count: waiting })}</AppText>}
      <Notice
        tone="neutral"
        icon="shield-checkmark-outline"
        title={t('privacyTitle')}
        text={t('privacy', { days: TRACK_RETENTION_DAYS })}
      />
      {ended.length > 0 && (
        <>
          <SectionTitle title={t('recent')} />
          <Card className="gap-3">
            {ended.map(({ id, startedAt, endedAt }) => (
              <ListRow
                key={id}
                title={format.date(startedAt)}
                subtitle={`${format.time(startedAt)}–${format.time(endedAt)}`}
                trailing={duration(startedAt, endedAt)}
              />
            ))}
          </Card>
        </>
      )}
    </Page>
  )
}
