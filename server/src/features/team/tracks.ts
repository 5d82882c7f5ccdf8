import type { Row } from '@sales/domain/entities/registry'
import { Refusal } from '@sales/domain/protocol/refusal'
import { measureTrack, type MemberTrack, type TrackUpload } from '@sales/domain/protocol/tracks'
import { addDays, addMs, DAY_MS, type Day } from '@sales/domain/rules/calendar'
import { spanOfDay } from '@sales/domain/rules/periods'
import {
  isWithinShift,
  splitByShift,
  thinTrack,
  TRACK_RETENTION_DAYS,
} from '@sales/domain/rules/tracking'
import type { ServerContext } from '../../context'
import type { OrgWriter } from '../../storage/orgWriter'
import type { Database } from '../../storage/schema'
import { inSlices } from '../../storage/slices'
import type { Member } from '../access/callers'

const OVERVIEW_POINTS = 120

type Shift = Row<'shifts'>

/** The start never moves and the end only comes earlier, so a late repeat reopens nothing. */
function merge(known: Shift | undefined, userId: string, sent: TrackUpload['shift']): Shift {
  if (known && known.userId !== userId) throw new Refusal('conflict', 'Another shift has this id')
  const startedAt = known?.startedAt ?? sent.startedAt
  const [endedAt = null] = [known?.endedAt, sent.endedAt]
    .flatMap((end) => (end && end >= startedAt ? end : []))
    .sort()
  return { id: sent.id, userId, startedAt, endedAt }
}

async function storeShift(org: OrgWriter, userId: string, sent: TrackUpload['shift']) {
  const shift = merge(await org.find('shifts', sent.id), userId, sent)
  // As when a phone was lost in the middle of a shift.
  const leftOpen = await org.db
    .selectFrom('shifts')
    .select('id')
    .where('orgId', '=', org.orgId)
    .where('userId', '=', userId)
    .where('startedAt', '<', shift.startedAt)
    .where('endedAt', 'is', null)
    .execute()
  await org.patch('shifts', [
    shift,
    ...leftOpen.map(({ id }) => ({ id, endedAt: shift.startedAt })),
  ])
  if (shift.endedAt) {
    await org.db
      .deleteFrom('trackPoints')
      .where('orgId', '=', org.orgId)
      .where('userId', '=', userId)
      .where('ts', '>', shift.endedAt)
      .where('shiftId', '=', shift.id)
      .execute()
  }
  return shift
}

/** Only a shift's start and end take the organisation's change counter; its points never do. */
export async function receiveTrack(
  { db, store }: ServerContext,
  { orgId, id: userId }: Pick<Member, 'orgId' | 'id'>,
  upload: Omit<TrackUpload, 'orgId'>,
) {
  const known = await db
    .selectFrom('shifts')
    .select(['id', 'userId', 'startedAt', 'endedAt'])
    .where('orgId', '=', orgId)
    .where('id', '=', upload.shift.id)
    .executeTakeFirst()
  const shift =
    merge(known, userId, upload.shift).endedAt === known?.endedAt
      ? known
      : await store.write(orgId, (org) => storeShift(org, userId, upload.shift), userId)

  const points = upload.points.filter(({ ts }) => isWithinShift(ts, shift))
  const stored = await inSlices(points, (slice) =>
    db
      .insertInto('trackPoints')
      .values(slice.map((point) => ({ ...point, orgId, userId, shiftId: shift.id })))
      .onConflict((conflict) => conflict.doNothing())
      .returning('ts')
      .execute(),
  )
  return { stored: stored.length, dropped: upload.points.length - points.length }
}

export async function readTrack(db: Database, reader: Member, userId: string, day: Day) {
  const { from, until } = spanOfDay(reader.organisation.timeZone, day)
  const points = await db
    .selectFrom('trackPoints')
    .select(['ts', 'lat', 'lon', 'accuracyM', 'shiftId'])
    .where('orgId', '=', reader.orgId)
    .where('userId', '=', userId)
    .where('ts', '>=', from)
    .where('ts', '<', until)
    .orderBy('ts')
    .execute()
  const visits = await db
    .selectFrom('visits')
    .select(['id', 'customerId', 'customerName', 'startedAt', 'endedAt', 'geo', 'noOrderReason'])
    .where('orgId', '=', reader.orgId)
    .where('authorId', '=', userId)
    // Only for the index: a visit is posted once it is over.
    .where('postedDay', '>=', addDays(day, -1))
    .where('startedAt', '>=', from)
    .where('startedAt', '<', until)
    .orderBy('startedAt')
    .execute()
  return { points, visits }
}

/** One member at a time, so that a large team's points are never all in memory. */
export async function readOverview(db: Database, reader: Member, userIds: string[], day: Day) {
  const items: MemberTrack[] = []
  for (const userId of userIds) {
    const track = measureTrack(userId, await readTrack(db, reader, userId, day))
    const points = splitByShift(track.points).flatMap((leg) => thinTrack(leg, OVERVIEW_POINTS))
    items.push({ ...track, points })
  }
  return items
}

export async function forgetOldPoints({ db, now }: ServerContext) {
  const oldest = addMs(now(), -TRACK_RETENTION_DAYS * DAY_MS)
  await db.deleteFrom('trackPoints').where('ts', '<', oldest).execute()
}
