import { z } from 'zod'
import { splitByShift, trackLengthMetres } from '../rules/tracking'
import { clientIdValue, dayValue, geoValue, idValue, instantValue } from './values'

const MAX_TRACK_POINTS = 5000

const trackPoint = geoValue.extend({ ts: instantValue, accuracyM: z.number().min(0).max(1e7) })

export const trackUpload = z.object({
  orgId: idValue,
  shift: z
    .object({ id: clientIdValue, startedAt: instantValue, endedAt: instantValue.nullish() })
    .refine(({ startedAt, endedAt }) => !endedAt || endedAt >= startedAt, {
      path: ['endedAt'],
      message: 'A shift cannot end before it starts',
    }),
  points: z.array(trackPoint).max(MAX_TRACK_POINTS).default([]),
})
export type TrackUpload = z.output<typeof trackUpload>

export const trackDayQuery = z.object({
  orgId: idValue,
  date: dayValue.regex(/^(19|[2-8]\d)/, 'The year is out of range'),
})

export const trackReply = z.object({
  points: z.array(geoValue.extend({ ts: z.string(), accuracyM: z.number(), shiftId: z.string() })),
  visits: z.array(
    z.object({
      id: z.string(),
      customerId: z.string(),
      customerName: z.string(),
      startedAt: z.string(),
      endedAt: z.string().nullable(),
      geo: geoValue.nullable(),
      noOrderReason: z.string().nullable(),
    }),
  ),
})
export type Track = z.output<typeof trackReply>

/** `points` is thinned for an overview; the count and the length are of the whole track. */
const memberTrack = trackReply.extend({
  userId: z.string(),
  pointCount: z.number(),
  metres: z.number(),
})
export type MemberTrack = z.output<typeof memberTrack>

export function measureTrack(userId: string, track: Track): MemberTrack {
  const metres = splitByShift(track.points).reduce((sum, leg) => sum + trackLengthMetres(leg), 0)
  return { ...track, userId, pointCount: track.points.length, metres: Math.round(metres) }
}

export const teamTracksReply = z.object({ items: z.array(memberTrack) })
