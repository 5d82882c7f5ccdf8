import type { MemberTrack } from '@sales/domain/protocol/tracks'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { ListRow } from '../../../components/ui/ListRow'
import { useFormat } from '../../../hooks/useFormat'
import { goTo } from '../../../navigation/navigator'
import type { Shift } from '../../../storage/queries/shift'
import type { Hue } from '../../../theme/palette'
import { useDistanceText } from './useDistanceText'

export interface TrackedMember {
  id: string
  name: string
  hue: Hue
  shifts: Shift[]
  /** Undefined without a connection. */
  track: MemberTrack | undefined
}

type Props = { member: TrackedMember; showsVisits: boolean; onPress?: () => void }

export function TrackCard({ member, showsVisits, onPress }: Props) {
  const { t } = useTranslation('tracking')
  const { time } = useFormat()
  const distanceText = useDistanceText()
  const { name, hue, shifts, track } = member
  const last = track?.points.at(-1)
  const span = (from: string, to: string | null) =>
    to ? `${time(from)}–${time(to)}` : t('map.since', { time: time(from) })
  const hours = shifts.map(({ startedAt, endedAt }) => span(startedAt, endedAt)).join(', ')
  const facts = track && [
    last && distanceText(track.metres),
    last && t('map.points', { count: track.pointCount }),
    track.visits.length > 0 && t('map.visits', { count: track.visits.length }),
  ]
  return (
    <Card stripe={last ? hue : 'idle'} onPress={onPress} className="gap-2" testID="track">
      <ListRow title={name} subtitle={hours || t('map.noShift')} chevron={Boolean(onPress)} />
      {facts?.some(Boolean) && <AppText>{facts.filter(Boolean).join(' · ')}</AppText>}
      {last && <AppText variant="label">{t('map.lastSeen', { time: time(last.ts) })}</AppText>}
      {showsVisits &&
        track?.visits.map(({ id, customerName, startedAt, endedAt, geo }, index) => (
          <ListRow
            key={id}
            title={`${index + 1}. ${customerName}`}
            subtitle={span(startedAt, endedAt) + (geo ? '' : ` · ${t('map.noPosition')}`)}
            onPress={() => goTo('Document', { type: 'visit', id })}
          />
        ))}
    </Card>
  )
}
