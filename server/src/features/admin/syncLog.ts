import { randomUUID } from 'node:crypto'
import { SYNC_LOG_DAYS, type SyncLogEntry, type SyncSource } from '@sales/domain/protocol/admin'
import { addMs, DAY_MS, MINUTE_MS } from '@sales/domain/rules/calendar'
import type { ServerContext } from '../../context'
import type { Database } from '../../storage/schema'
import { sha256 } from '../../storage/secrets'

const MAX_ERROR_LENGTH = 500
const MAX_ENTRIES = 50_000

export interface SyncEvent {
  source: SyncSource
  action: string
  userId?: string
  /** Such as `created`, `updated` and `deleted`. */
  counts?: Record<string, number>
  error?: { code: string; message: string }
}

/**
 * The one way into the sync log. Call it outside any transaction, so that a failure stays logged.
 * An error that repeats within the hour is counted, so that a retrying client cannot flood the log.
 */
export async function logSync(server: ServerContext, orgId: string, event: SyncEvent) {
  const { source, action, userId, counts, error } = event
  const at = server.now().toISOString()
  const message = error?.message.slice(0, MAX_ERROR_LENGTH).replaceAll('\0', '')
  const hour = at.slice(0, 13)
  const id = error ? sha256(JSON.stringify([hour, source, action, userId, message])) : randomUUID()
  await server.db
    .insertInto('syncLog')
    .values({
      orgId,
      id,
      at,
      source,
      action,
      userId,
      syncCounts: counts,
      errorCode: error?.code,
      error: message,
    })
    .onConflict((conflict) =>
      conflict
        .columns(['orgId', 'id'])
        .doUpdateSet((eb) => ({ at, times: eb('syncLog.times', '+', 1) })),
    )
    .execute()
  if (source === 'oneC' && !error) await noteBackOfficeContact(server, orgId)
}

/** A back office polls every few seconds, and each write costs a flush: once a minute will do. */
export async function noteBackOfficeContact({ db, now }: ServerContext, orgId: string) {
  const lastContactAt = now().toISOString()
  const last = await db
    .selectFrom('backOfficeContacts')
    .select('lastContactAt')
    .where('orgId', '=', orgId)
    .executeTakeFirst()
  if ((last?.lastContactAt ?? '') > addMs(lastContactAt, -MINUTE_MS)) return
  await db
    .insertInto('backOfficeContacts')
    .values({ orgId, lastContactAt })
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet({ lastContactAt }))
    .execute()
}

export interface SyncLogFilter {
  source?: SyncSource
  userId?: string
  errorsOnly?: boolean
  before?: string
  limit: number
}

export function readSyncLog(
  db: Database,
  orgId: string,
  filter: SyncLogFilter,
): Promise<SyncLogEntry[]> {
  let query = db
    .selectFrom('syncLog')
    .leftJoin('accounts', 'accounts.id', 'syncLog.userId')
    .select(['syncLog.id', 'at', 'source', 'action', 'syncCounts', 'errorCode', 'error', 'times'])
    .select('accounts.name as userName')
    .where('orgId', '=', orgId)
  if (filter.source) query = query.where('source', '=', filter.source)
  if (filter.userId) query = query.where('userId', '=', filter.userId)
  if (filter.errorsOnly) query = query.where('errorCode', 'is not', null)
  if (filter.before) query = query.where('at', '<', filter.before)
  return query.orderBy('at', 'desc').limit(filter.limit).execute()
}

export async function forgetOldSyncLog({ db, now }: ServerContext) {
  const expired = addMs(now(), -SYNC_LOG_DAYS * DAY_MS)
  for (const { id } of await db.selectFrom('organisations').select('id').execute()) {
    const surplus = await db
      .selectFrom('syncLog')
      .select('at')
      .where('orgId', '=', id)
      .orderBy('at', 'desc')
      .limit(1)
      .offset(MAX_ENTRIES)
      .executeTakeFirst()
    const upTo = surplus && surplus.at > expired ? surplus.at : expired
    await db.deleteFrom('syncLog').where('orgId', '=', id).where('at', '<=', upTo).execute()
  }
}
