import type { Selectable } from 'kysely'

import type { LocalSchema } from './schema'
import type { Workspace } from './workspace'

export type OutboxEntry = Selectable<LocalSchema['outbox']>

export interface NewOutboxEntry extends Pick<OutboxEntry, 'kind' | 'refId' | 'payload'> {
  after?: string[]
  /** By default, entries that carry the same thing share a lane. */
  lane?: string
}

/** Call it in the transaction that writes the work itself, so that both are kept or neither. */
export async function enqueue({ db, now }: Workspace, entry: NewOutboxEntry) {
  await db
    .insertInto('outbox')
    .values({
      ...entry,
      lane: entry.lane ?? entry.refId,
      createdAt: now().toISOString(),
      position: db
        .selectFrom('outbox')
        .select((eb) => eb(eb.fn.coalesce(eb.fn.max('position'), eb.lit(0)), '+', 1).as('next')),
    })
    .execute()
}

export interface QueuedRequest {
  path: string
  body: object
}

/** A POST that is safe to repeat and whose refusal nobody needs to see. It gains the `orgId`. */
export function enqueueRequest(workspace: Workspace, refId: string, request: QueuedRequest) {
  return enqueue(workspace, { kind: 'request', refId, payload: request })
}

export async function countUnsent({ db }: Workspace): Promise<number> {
  const row = await db
    .selectFrom('outbox')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow()
  return row.count
}
