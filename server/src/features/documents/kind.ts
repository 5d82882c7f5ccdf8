import type { Row } from '@sales/domain/entities/registry'
import {
  NOT_BACK_YET,
  type DocumentBody,
  type DocumentEntity,
  type DocumentType,
} from '@sales/domain/protocol/documents'
import type { DocumentResult } from '@sales/domain/protocol/exchange'
import { invalidAt, Refusal } from '@sales/domain/protocol/refusal'
import { addMs, type Day, type Instant } from '@sales/domain/rules/calendar'
import { RESTORE_WAIT_MS } from '@sales/domain/rules/lifecycle'
import type { Money } from '@sales/domain/rules/money'
import type { ServerContext } from '../../context'
import { hasEverHeld } from '../../storage/feed/holdings'
import type { OrgWriter } from '../../storage/orgWriter'
import type { Member } from '../access/callers'

type StoredRow<Type extends DocumentType> = Row<DocumentEntity<Type>>

export interface Upload<Type extends DocumentType> {
  author: Member
  body: DocumentBody<Type>
  /** When, and on which day, its validity dates are judged. */
  judgedAt: Instant
  day: Day
}

export interface Examined<Type extends DocumentType> {
  /** What the stored row has beyond, or in place of, the body's own fields. */
  fields: Partial<StoredRow<Type>> & { customerId: string }
  /** What the back office is given beyond, or in place of, the body. */
  forBackOffice?: Record<string, unknown>
}

/** What is particular to one type of document. Revisions, answers and debt are common to all. */
export interface DocumentKind<Type extends DocumentType = DocumentType> {
  /** Applies the type's rules to a new revision. A refusal leaves nothing stored. */
  examine(org: OrgWriter, upload: Upload<Type>): Promise<Examined<Type>>
  /** Runs once the row is stored, before any answer. */
  onStored?(org: OrgWriter, row: StoredRow<Type>): Promise<void>
  /** Runs when it is accepted or rejected, and returns further changes to its row. */
  onAnswer?(
    org: OrgWriter,
    row: StoredRow<Type>,
    result: DocumentResult,
  ): Promise<Partial<StoredRow<Type>> | void>
  /** What the document adds to the customer's debt while it stands accepted. */
  debtEffect?(row: StoredRow<Type>): Money
  /** Whether a rejection after acceptance cancels it. */
  cancellable?: boolean
  /** Whether an acceptance may come again with new values. */
  amendable?: boolean
}

export type DocumentKinds = { [Type in DocumentType]?: DocumentKind<Type> }

export function kindOf(server: ServerContext, type: DocumentType): DocumentKind | undefined {
  const kinds = server.features.map(({ documents }) => documents?.[type])
  return kinds.find(Boolean) as DocumentKind | undefined
}

async function wasLatelyRestored({ db, orgId, now }: OrgWriter): Promise<boolean> {
  const counter = await db
    .selectFrom('counters')
    .select('lane')
    .where('orgId', '=', orgId)
    .where('restoredAt', '>', addMs(now, -RESTORE_WAIT_MS))
    .executeTakeFirst()
  return counter !== undefined
}

/** Work already done is never refused because its subject has since moved to someone else. */
export async function requireEverHeld(
  org: OrgWriter,
  author: Member,
  entity: 'customers' | 'orders',
  id: string,
) {
  if (await hasEverHeld(org.db, author, entity, id)) return
  const subject = entity === 'customers' ? 'customer' : 'order'
  const details = (await wasLatelyRestored(org)) ? { reason: NOT_BACK_YET } : undefined
  throw new Refusal('forbidden', `That ${subject} was never assigned to you`, details)
}

/**
 * For a document that may name one of its customer's orders: holding either is enough. The order
 * may be unknown, having been refused on its way here, while the money or the goods were taken.
 */
export async function requireCustomerOrOrder(
  org: OrgWriter,
  author: Member,
  { customerId, orderId }: { customerId: string; orderId?: string | null },
) {
  const order = orderId ? await org.find('orders', orderId) : undefined
  if (order && order.customerId !== customerId) {
    await requireEverHeld(org, author, 'orders', order.id)
    throw invalidAt(['orderId'], 'That order belongs to another customer')
  }
  if (order && (await hasEverHeld(org.db, author, 'orders', order.id))) return
  await requireEverHeld(org, author, 'customers', customerId)
}
