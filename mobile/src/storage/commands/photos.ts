import { addMs, DAY_MS, MINUTE_MS } from '@sales/domain/rules/calendar'
import { sql } from 'kysely'

import { enqueue } from '../outbox'
import type { Workspace } from '../workspace'

/** Time enough for a new photo to get into a draft or a message. */
const UNUSED_LIFE_MS = 60 * MINUTE_MS
/** A server that is restored from a backup may need it again. */
const SENT_LIFE_MS = 30 * DAY_MS

export async function notePhotoKept({ db, now }: Workspace, id: string) {
  await db
    .replaceInto('keptPhotos')
    .values({ id, takenAt: now().toISOString(), keepUntil: addMs(now(), UNUSED_LIFE_MS) })
    .execute()
}

/**
 * Call it just before queueing what carries the photos, in the same transaction. A document then
 * waits for them by itself; any other entry names them in `after`.
 */
export async function queuePhotos(workspace: Workspace, photoIds: readonly string[]) {
  const { db, now } = workspace
  await db
    .updateTable('keptPhotos')
    .set({ keepUntil: addMs(now(), SENT_LIFE_MS) })
    .where('id', 'in', photoIds)
    .execute()
  for (const refId of photoIds) await enqueue(workspace, { kind: 'photo', refId, payload: {} })
}

/** Returns whether this is the first time that the photo is offered to the server. */
export async function notePhotoOffered({ db }: Workspace, id: string): Promise<boolean> {
  const changed = await db
    .updateTable('keptPhotos')
    .set({ offered: true })
    .where('id', '=', id)
    .where('offered', '=', false)
    .returning('id')
    .execute()
  return changed.length > 0
}

/** Past their time, and named by no draft, unsent or rejected document or queued upload. */
export async function listSpentPhotos({ db, now }: Workspace): Promise<string[]> {
  const namedIn = (entity: 'returns' | 'outletReports') =>
    db
      .selectFrom([entity, sql<{ value: string }>`json_each(photoIds)`.as('photo')])
      .select('photo.value')
      .where('status', 'in', ['draft', 'queued', 'rejected'])
      .where('deletedAt', 'is', null)
  const spent = await db
    .selectFrom('keptPhotos')
    .select('id')
    .where('keepUntil', '<', now().toISOString())
    .where('id', 'not in', db.selectFrom('outbox').select('refId'))
    .where('id', 'not in', namedIn('returns'))
    .where('id', 'not in', namedIn('outletReports'))
    .execute()
  return spent.map(({ id }) => id)
}

export async function forgetPhoto({ db }: Workspace, id: string) {
  await db.deleteFrom('keptPhotos').where('id', '=', id).execute()
}
