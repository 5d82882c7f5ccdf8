import type { Day, Instant } from '@sales/domain/rules/calendar'
import { spanOfDay } from '@sales/domain/rules/periods'

import type { Workspace } from '../workspace'
import { listDocuments, type DocumentSummary } from './documents'
import { shiftsOn } from './teamDay'

const MOST_DOCUMENTS = 300

export type DayEvent = { key: string; at: Instant } & (
  | { kind: 'shiftStarted' | 'shiftEnded' }
  | {
      kind: 'document'
      document: DocumentSummary
      /** A visit's end. */
      until?: Instant | null
      /** Why a visit brought no order, or a delivery failed or fell short. */
      reason?: string | null
      failed?: boolean
    }
)

/** What someone did on a day, in order. A visit stands at its start, before what came of it. */
export async function memberEvents(workspace: Workspace, userId: string, day: Day) {
  const { db, organisation } = workspace
  const { from, until } = spanOfDay(organisation.timeZone, day)
  const ofDay = { authorId: userId, postedDay: day }
  const documents = await listDocuments(workspace, { authorId: userId, day, limit: MOST_DOCUMENTS })
  const visits = await db
    .selectFrom('visits')
    .select(['id', 'startedAt as at', 'endedAt as until', 'noOrderReason as reason'])
    .where((eb) => eb.and(ofDay))
    .execute()
  const deliveries = await db
    .selectFrom('deliveries')
    .select(['id', 'outcome', 'reason'])
    .where((eb) => eb.and(ofDay))
    .execute()
  const details = new Map<string, object>([
    ...visits.map(({ id, ...visit }) => [id, visit] as const),
    ...deliveries.map(
      ({ id, outcome, reason }) => [id, { reason, failed: outcome === 'failed' }] as const,
    ),
  ])

  const events: DayEvent[] = documents.map((document) => ({
    ...{ kind: 'document' as const, key: document.id, at: document.at, document },
    ...details.get(document.id),
  }))
  for (const shift of await shiftsOn(workspace, day)) {
    const ends = [
      ['shiftStarted', shift.startedAt],
      ['shiftEnded', shift.endedAt],
    ] as const
    for (const [kind, at] of shift.userId === userId ? ends : []) {
      if (at && at >= from && at < until) events.push({ kind, at, key: `${kind} ${shift.id}` })
    }
  }
  return events.sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
}

/** The manager's open conversation with someone, if they are that person's manager. */
export async function findThreadWith({ db, me }: Workspace, userId: string) {
  const thread = await db
    .selectFrom('threads')
    .select('id')
    .where((eb) => eb.and({ userId, managerId: me.id, closed: false }))
    .executeTakeFirst()
  return thread?.id ?? null
}
