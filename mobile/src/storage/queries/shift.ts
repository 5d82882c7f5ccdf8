import type { Row } from '@sales/domain/entities/registry'
import { can } from '@sales/domain/rules/access'

import type { Workspace } from '../workspace'

export type Shift = Omit<Row<'shifts'>, 'userId'>

const COLUMNS = ['id', 'startedAt', 'endedAt'] as const

/** The user's own shifts, newest first. This phone's word on one outranks the server's. */
export function recentShifts({ db, me }: Workspace, limit: number): Promise<Shift[]> {
  return db
    .selectFrom('shifts')
    .select(COLUMNS)
    .where('userId', '=', me.id)
    .where('id', 'not in', db.selectFrom('ownShifts').select('id'))
    .unionAll(db.selectFrom('ownShifts').select(COLUMNS))
    .orderBy('startedAt', 'desc')
    .limit(limit)
    .execute()
}

export async function openShift(workspace: Workspace): Promise<Shift | null> {
  const { db, me } = workspace
  if (!can(me.role, 'workShifts')) return null
  const own = await db
    .selectFrom('ownShifts')
    .select(COLUMNS)
    .where('endedAt', 'is', null)
    .executeTakeFirst()
  // One begun on an earlier phone is still open, and can be ended here.
  const latest = own ?? (await recentShifts(workspace, 1))[0]
  return latest && !latest.endedAt ? latest : null
}

export async function countWaitingPoints({ db }: Workspace): Promise<number> {
  const row = await db
    .selectFrom('trackPoints')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow()
  return row.count
}
