import { addMs, MINUTE_MS } from '@sales/domain/rules/calendar'
import {
  isUsableFix,
  isWithinShift,
  selectTrackPoints,
  type Fix,
} from '@sales/domain/rules/tracking'

import { enqueue } from '../outbox'
import { openShift, type Shift } from '../queries/shift'
import { inTransaction, type Workspace } from '../workspace'

/** Points gather this long before they are sent, which spares the radio and the battery. */
const BATCH_MS = 3 * MINUTE_MS

/** The entry carries nothing: whatever of the shift waits when its turn comes is sent. */
const queueShift = (workspace: Workspace, shiftId: string) =>
  enqueue(workspace, { kind: 'track', refId: shiftId, payload: {}, lane: 'track' })

/** Queues each shift that has a point from `upTo` or before, unless it is queued already. */
export function queueWaitingPoints(workspace: Workspace, upTo: string) {
  return inTransaction(workspace, async (inner) => {
    const due = await inner.db
      .selectFrom('trackPoints')
      .select('shiftId')
      .distinct()
      .where('ts', '<=', upTo)
      .where('shiftId', 'not in', inner.db.selectFrom('outbox').select('refId'))
      .execute()
    for (const { shiftId } of due) await queueShift(inner, shiftId)
  })
}

async function keep({ db }: Workspace, shift: Shift, points: readonly Fix[]) {
  const row = { ...shift, lastFix: points.at(-1) }
  await db
    .insertInto('ownShifts')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute()
  if (points.length === 0) return
  await db
    .replaceInto('trackPoints')
    .values(points.map((point) => ({ ...point, shiftId: shift.id })))
    .execute()
}

/** Asking for location is the caller's part. A shift that is open already goes on. */
export function startShift(workspace: Workspace): Promise<void> {
  return inTransaction(workspace, async (inner) => {
    if (await openShift(inner)) return
    const shift = { id: inner.newId(), startedAt: inner.now().toISOString(), endedAt: null }
    await keep(inner, shift, [])
    await queueShift(inner, shift.id)
  })
}

export function endShift(workspace: Workspace, lastFix: Fix | null = null): Promise<void> {
  return inTransaction(workspace, async (inner) => {
    const open = await openShift(inner)
    if (!open) return
    const now = inner.now().toISOString()
    // The clock may have been set back meanwhile.
    const shift = { ...open, endedAt: now > open.startedAt ? now : open.startedAt }
    const counts = lastFix && isUsableFix(lastFix) && isWithinShift(lastFix.ts, shift)
    await keep(inner, shift, counts ? [lastFix] : [])
    await queueShift(inner, shift.id)
  })
}

/** Keeps the samples that are due. False where no shift is open, so that sampling should stop. */
export function recordFixes(workspace: Workspace, fixes: readonly Fix[]): Promise<boolean> {
  return inTransaction(workspace, async (inner) => {
    const shift = await openShift(inner)
    if (!shift) return false
    const own = await inner.db
      .selectFrom('ownShifts')
      .select('lastFix')
      .where('id', '=', shift.id)
      .executeTakeFirst()
    const points = selectTrackPoints(fixes, shift, own?.lastFix)
    if (points.length > 0) await keep(inner, shift, points)
    // A shift's first point goes at once, to put its owner on the map.
    await queueWaitingPoints(inner, addMs(inner.now(), own?.lastFix ? -BATCH_MS : MINUTE_MS))
    return true
  })
}
