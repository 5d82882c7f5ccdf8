import type { Track } from '@sales/domain/protocol/tracks'
import type { Position } from '@sales/domain/rules/tracking'

import type { Hue } from '../../../theme/palette'

export interface DrawnTrack extends Track {
  userId: string
  name: string
  hue: Hue
}

export type TrackMapProps = { tracks: readonly DrawnTrack[]; label: string }

export const TRACK_HUES = ['brand', 'indigo', 'emerald', 'amber', 'cyan', 'violet', 'ink'] as const

/** About 300 metres, so that one who stood still is not shown at the scale of a doorstep. */
const NARROWEST_DEGREES = 0.003
const MARGIN = 1.3

/** The visits that have a position, numbered as in the list. */
export const markersOf = ({ visits }: Track) =>
  visits.flatMap(({ geo, ...visit }, index) => (geo ? { ...visit, geo, number: index + 1 } : []))

export const positionsOf = (track: Track): Position[] => [
  ...track.points,
  ...markersOf(track).map(({ geo }) => geo),
]

/** The region that holds all the tracks, of which at least one has a position. */
export function regionOf(tracks: readonly Track[]) {
  const positions = tracks.flatMap(positionsOf)
  function extent(axis: keyof Position) {
    const least = positions.reduce((min, position) => Math.min(min, position[axis]), Infinity)
    const most = positions.reduce((max, position) => Math.max(max, position[axis]), -Infinity)
    return [(least + most) / 2, Math.max(NARROWEST_DEGREES, (most - least) * MARGIN)] as const
  }
  const [latitude, latitudeDelta] = extent('lat')
  const [longitude, longitudeDelta] = extent('lon')
  return { latitude, longitude, latitudeDelta, longitudeDelta }
}
