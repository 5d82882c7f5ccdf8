import type { DocumentRow } from '@sales/domain/entities/entity'
import { DOCUMENT_TYPES, DOCUMENTS, type DocumentType } from '@sales/domain/protocol/documents'
import { can } from '@sales/domain/rules/access'
import { addDays } from '@sales/domain/rules/calendar'
import type { Money } from '@sales/domain/rules/money'
import { sql } from 'kysely'

import { anyDocument } from '../schema'
import { todayIn, type Workspace } from '../workspace'
import { supervisedIds } from './team'

/** A flag on a document that needs no decision is shown for this long, or until it is seen. */
const FLAG_DAYS = 7

const POSTED_AMOUNTS: Partial<Record<DocumentType, unknown>> = {
  order: sql`total`,
  return: sql`total`,
  delivery: sql`total`,
  payment: sql`amount`,
}

export type Call = 'decide' | 'look'

export interface CalledDocument extends Pick<
  DocumentRow,
  'id' | 'revision' | 'authorId' | 'authorName' | 'customerName' | 'postedAt' | 'flags'
> {
  type: DocumentType
  call: Call
  amount: Money | null
}

/** The team's documents of one type that wait for this manager, or are flagged to them. */
function calling(workspace: Workspace, type: DocumentType, withFlagged = true) {
  const { db, me } = workspace
  const team = supervisedIds(workspace)
  const since = addDays(todayIn(workspace), -FLAG_DAYS)
  const isWaiting = sql<boolean>`status = 'sent' and waitsFor = 'person'`
  const isFlagged = sql<boolean>`postedDay >= ${since} and flags != '[]' and status != 'rejected'
    and (id, revision) not in ${db.selectFrom('seenFlags').select(['id', 'revision'])}`
  return anyDocument(db)
    .selectFrom(DOCUMENTS[type].entity)
    .select(['id', 'revision', 'authorId', 'authorName', 'postedAt', 'flags'])
    .select(
      sql<string>`${sql.ref(type === 'customer' ? 'name' : 'customerName')}`.as('customerName'),
    )
    .select(sql<Money | null>`${POSTED_AMOUNTS[type] ?? null}`.as('amount'))
    .select(sql<Call>`iif(${isWaiting}, 'decide', 'look')`.as('call'))
    .where(withFlagged ? sql<boolean>`((${isWaiting}) or (${isFlagged}))` : isWaiting)
    .$if(!can(me.role, 'administer'), (query) => query.where('authorId', 'in', team))
}

/** What the document asks of this user, if anything. */
export async function callOf(workspace: Workspace, type: DocumentType, id: string) {
  if (!can(workspace.me.role, 'manageTeam')) return null
  return (await calling(workspace, type).where('id', '=', id).executeTakeFirst())?.call ?? null
}

/** Oldest first. */
async function listCalledDocuments(workspace: Workspace, withFlagged: boolean) {
  const byType = DOCUMENT_TYPES.map(async (type): Promise<CalledDocument[]> => {
    const rows = await calling(workspace, type, withFlagged).execute()
    return rows.map((row) => ({ ...row, type }))
  })
  const found = (await Promise.all(byType)).flat()
  return found.sort((a, b) => Date.parse(a.postedAt ?? '') - Date.parse(b.postedAt ?? ''))
}

/** Flags are found by reading a week of documents, so leave them out where they are not shown. */
export async function listDecisions(workspace: Workspace, { withFlagged = true } = {}) {
  const documents = await listCalledDocuments(workspace, withFlagged)
  const creditRequests = await workspace.db
    .selectFrom('creditRequests')
    .selectAll()
    .where('status', '=', 'pending')
    .where('agentId', '!=', workspace.me.id)
    .execute()
  return {
    creditRequests,
    waiting: documents.filter(({ call }) => call === 'decide'),
    flagged: documents.filter(({ call }) => call === 'look'),
  }
}

export async function countDecisions(workspace: Workspace): Promise<number> {
  const { creditRequests, waiting, flagged } = await listDecisions(workspace)
  return creditRequests.length + waiting.length + flagged.length
}
