import type { Day } from '@sales/domain/rules/calendar'
import { MINUTE_MS } from '@sales/domain/rules/calendar'

import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { usePolling } from '../../../hooks/usePolling'
import { useServerQuery } from '../../../hooks/useServerQuery'
import { fetchTracks } from '../../../services/api/team'
import { Unreachable } from '../../../services/api/unreachable'
import { useSyncStatus } from '../../../state/session'
import { listTeam } from '../../../storage/queries/team'
import { shiftsOn } from '../../../storage/queries/teamDay'
import { positionsOf, TRACK_HUES, type DrawnTrack } from './mapShapes'
import type { TrackedMember } from './TrackCard'

/** People and shifts come from this phone, and so show offline too; tracks come from the server. */
export function useTeamTracks(day: Day, userId: string | null) {
  const online = useSyncStatus((status) => status.online)
  const { data: people } = useLiveQuery(listTeam, 'workShifts')
  const { data: shifts = [] } = useLiveQuery(shiftsOn, day)
  const { data: reply, error, reload } = useServerQuery(fetchTracks, day, userId)
  usePolling(reload, MINUTE_MS)
  // The last reply stays while the next loads, and must not pass for another day's.
  const tracks = reply?.day === day && reply.userId === userId ? reply.tracks : undefined

  const members = people
    ?.map(({ id, name, active }, index): TrackedMember & { active: boolean } => ({
      ...{ id, name, active },
      hue: TRACK_HUES[index % TRACK_HUES.length] ?? 'brand',
      shifts: shifts.filter((shift) => shift.userId === id),
      track: tracks?.find((track) => track.userId === id),
    }))
    .filter(({ id, active, shifts: own }) => (userId ? id === userId : active || own.length > 0))
    .sort((a, b) => Number(b.shifts.length > 0) - Number(a.shifts.length > 0))
  const drawn = members?.flatMap(({ name, hue, track }): DrawnTrack[] =>
    track && positionsOf(track).length > 0 ? [{ ...track, name, hue }] : [],
  )
  const isOffline = error instanceof Unreachable || (!online && !tracks)
  return { members, drawn: tracks && drawn, isOffline, error: isOffline ? null : error, reload }
}
