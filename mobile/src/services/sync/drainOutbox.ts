import { Refusal } from '@sales/domain/protocol/refusal'
import { addMs, type Instant } from '@sales/domain/rules/calendar'
import { retryWaitMs } from '@sales/domain/rules/lifecycle'

import type { OutboxEntry } from '../../storage/outbox'
import { inTransaction } from '../../storage/workspace'
import { Unreachable } from '../api/unreachable'
import type { Connected, OutboxHandler } from './phoneFeature'

/** A failure that every other entry would meet too. */
async function isOutage({ api }: Connected, error: unknown): Promise<boolean> {
  if (error instanceof Refusal) return error.isTemporary && error.status < 500
  return error instanceof Unreachable && !(await api.isReachable())
}

/** Returns when to try the entry again, or null once it has left the outbox. */
async function tryEntry(
  connected: Connected,
  handler: OutboxHandler | undefined,
  entry: OutboxEntry,
) {
  const { db, now } = connected
  try {
    if (!handler) throw new Error(`Nothing sends ${entry.kind}`)
    await handler.send(connected, entry)
    await db.deleteFrom('outbox').where('position', '=', entry.position).execute()
    return null
  } catch (error) {
    if (error instanceof Refusal && !error.isTemporary) {
      await inTransaction(connected, async (inner) => {
        await handler?.refused?.(inner, entry, error)
        await inner.db.deleteFrom('outbox').where('position', '=', entry.position).execute()
      })
      return null
    }
    if (await isOutage(connected, error)) throw error
    const failures = entry.failures + 1
    const retryAt = addMs(now(), retryWaitMs(failures))
    await db
      .updateTable('outbox')
      .set({ failures, retryAt, lastError: error instanceof Error ? error.message : String(error) })
      .where('position', '=', entry.position)
      .execute()
    return retryAt
  }
}

/**
 * One pass over the outbox, oldest first. An entry that fails holds up only those that depend on
 * it; an outage ends the pass by throwing, and changes no entry's place.
 */
export async function drainOutbox(
  connected: Connected,
  handlers: Record<string, OutboxHandler>,
  ignoreWaits: boolean,
): Promise<{ gone: OutboxEntry[]; nextRetryAt: Instant | undefined }> {
  const entries = await connected.db.selectFrom('outbox').selectAll().orderBy('position').execute()
  const stuck = { refIds: new Set<string>(), lanes: new Set<string>() }
  const retries: Instant[] = []
  const gone: OutboxEntry[] = []
  for (const entry of entries) {
    if (!stuck.lanes.has(entry.lane) && !entry.after.some((refId) => stuck.refIds.has(refId))) {
      const isDue = ignoreWaits || !entry.retryAt || entry.retryAt <= connected.now().toISOString()
      const retryAt = isDue ? await tryEntry(connected, handlers[entry.kind], entry) : entry.retryAt
      if (!retryAt) {
        gone.push(entry)
        continue
      }
      retries.push(retryAt)
    }
    stuck.refIds.add(entry.refId)
    stuck.lanes.add(entry.lane)
  }
  return { gone, nextRetryAt: retries.sort()[0] }
}
