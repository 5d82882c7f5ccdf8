import type { DocumentRow } from '@sales/domain/entities/entity'
import type { Row } from '@sales/domain/entities/registry'
import { DOCUMENT_TYPES, DOCUMENTS, type DocumentType } from '@sales/domain/protocol/documents'
import type { Day, Instant } from '@sales/domain/rules/calendar'
import { isAccepted, type Status } from '@sales/domain/rules/lifecycle'
import type { Money } from '@sales/domain/rules/money'
import { searchWords } from '@sales/domain/rules/search'
import { sql, type RawBuilder } from 'kysely'

import { findDocument } from '../documents'
import type { Workspace } from '../workspace'
import { matchesSearch } from './matching'

// prettier-ignore
const SHARED_COLUMNS = [
  'id', 'status', 'authorId', 'authorName', 'customerId', 'postedDay', 'backOfficeNumber', 'error',
  'errorCode', 'flags',
] as const

/** One row of any list of documents. */
export interface DocumentSummary extends Pick<DocumentRow, (typeof SHARED_COLUMNS)[number]> {
  type: DocumentType
  /** Tells a pre-sale from an order; null for other types. */
  orderType: Row<'orders'>['type'] | null
  customerName: string
  /** Null for a type that has none. */
  amount: Money | null
  /** Only a visit that brought no order has one. */
  noOrderReason: string | null
  /** When it was posted, or else begun. */
  at: Instant
  /** Why the last try to send it failed, while it is still in the outbox. */
  sendError: string | null
}

export interface DocumentFilter {
  types?: readonly DocumentType[]
  customerId?: string
  authorId?: string
  /** The day of posting. */
  day?: Day
  statuses?: readonly Status[]
  search?: string
  limit?: number
}

const AMOUNTS: Partial<Record<DocumentType, RawBuilder<unknown>>> = {
  order: sql`coalesce(confirmedTotal, total) - shortfall`,
  payment: sql`amount`,
  return: sql`total`,
}

const inEitherCase = (letter: string) =>
  letter !== letter.toUpperCase() || '*?['.includes(letter)
    ? `[${letter}${letter.toUpperCase()}]`
    : letter

/** A condition. Documents keep no folded text, and SQLite folds only Latin letters. */
function holdsWord(column: string, word: string) {
  if (/^[\da-z-]+$/.test(word)) return sql`${sql.ref(column)} like ${`%${word}%`}`
  const [first = '', ...rest] = word
  // A pattern that begins with a plain letter is several times quicker than one with a choice.
  const starts =
    first === first.toUpperCase() ? [inEitherCase(first)] : [first, first.toUpperCase()]
  const tail = rest.map(inEitherCase).join('')
  return sql.join(
    starts.map((start) => sql`${sql.ref(column)} glob ${`*${start}${tail}*`}`),
    sql` or `,
  )
}

/** A table of the customers who hold the word, made once for all types of document. */
const customersWith = (word: string, index: number) =>
  sql`${sql.id(`holders${index}`)} as materialized
    (select id from ${sql.table('customers')} where ${matchesSearch(word)})`

const mentions = (word: string, index: number) => sql`(
  customerId in ${sql.id(`holders${index}`)}
  or ${holdsWord('customerName', word)} or ${holdsWord('authorName', word)}
  or ${holdsWord('backOfficeNumber', word)}
)`

const NEWEST_FIRST = sql`order by postedDay desc nulls first, at desc`

/** Documents of every type in one list: those never posted, then the newest first. */
export async function listDocuments(
  { db }: Workspace,
  filter: DocumentFilter = {},
): Promise<DocumentSummary[]> {
  const { types = DOCUMENT_TYPES, customerId, authorId, day, statuses, limit = 50 } = filter
  const equal = Object.entries({ customerId, authorId, postedDay: day })
  const words = searchWords(filter.search ?? '')
  const conditions = [
    sql`deletedAt is null`,
    ...equal.flatMap(([column, value]) => (value ? [sql`${sql.ref(column)} = ${value}`] : [])),
    // Most documents are accepted, so a plus keeps SQLite from fetching them all by status.
    ...(statuses
      ? [sql`${sql.raw(statuses.some(isAccepted) ? '+' : '')}status in (${sql.join(statuses)})`]
      : []),
    ...words.map(mentions),
  ]
  // SQLite merges these as each streams from its index, and so stops once it has enough in all.
  const ofEachType = types.map(
    (type) => sql`
      select ${sql.join(SHARED_COLUMNS.map((column) => sql.ref(column)))},
        ${type} as type,
        ${type === 'order' ? sql`type` : sql`null`} as orderType,
        ${type === 'customer' ? sql`name` : sql`customerName`} as customerName,
        ${AMOUNTS[type] ?? sql`null`} as amount,
        ${type === 'visit' ? sql`noOrderReason` : sql`null`} as noOrderReason,
        coalesce(postedAt, createdAt) as at
      from ${sql.table(DOCUMENTS[type].entity)}
      where ${sql.join(conditions, sql` and `)}`,
  )
  const { rows } = await sql<DocumentSummary>`
    ${words.length > 0 ? sql`with ${sql.join(words.map(customersWith))}` : sql``}
    select page.*,
      (select lastError from ${sql.table('outbox')} where refId = page.id and kind = 'document') as sendError
    from (${sql.join(ofEachType, sql` union all `)} ${NEWEST_FIRST} limit ${limit}) page
    ${NEWEST_FIRST}
  `.execute(db)
  return rows
}

export async function countOwnRejected({ db, me }: Workspace): Promise<number> {
  const counts = DOCUMENT_TYPES.map(
    (type) => sql`(select count(*) from ${sql.table(DOCUMENTS[type].entity)}
      where status = 'rejected' and authorId = ${me.id} and deletedAt is null)`,
  )
  const query = sql<{ count: number }>`select ${sql.join(counts, sql` + `)} as count`
  return (await query.execute(db)).rows[0]?.count ?? 0
}

/** The user's own documents that were rejected, or that fail to go although there is a signal. */
export async function countNeedingAttention(workspace: Workspace): Promise<number> {
  const failing = await workspace.db
    .selectFrom('outbox')
    .select('refId')
    .where('kind', '=', 'document')
    .where('failures', '>', 0)
    .execute()
  return failing.length + (await countOwnRejected(workspace))
}

/** A document with the failure, its own or that of something it waits for, that keeps it unsent. */
export async function findDocumentWithOutbox(workspace: Workspace, type: DocumentType, id: string) {
  const document = await findDocument(workspace, type, id)
  if (!document || document.deletedAt) return null
  const outbox = workspace.db
    .selectFrom('outbox')
    .select(['refId', 'after', 'lastError', 'retryAt'])
  const entry = await outbox.where('refId', '=', id).executeTakeFirst()
  const failure = entry
    ? await outbox
        .where('refId', 'in', [id, ...entry.after])
        .where('failures', '>', 0)
        .orderBy('position')
        .executeTakeFirst()
    : undefined
  return { document, failure: failure ?? null }
}
