import type { Ability, Visibility } from '../rules/access'
import { STATUSES } from '../rules/lifecycle'
import * as f from '../tables/fields'

/** A kind of row that syncs to phones. Its tables on both sides and its scope follow from this. */
export interface Entity<F extends f.Fields = f.Fields, Column extends string = string> {
  fields: F
  visibility: Visibility
  /** The columns that name the users whose own row this is. */
  people?: readonly Column[]
  /** The column that names the customer whom the row is about. */
  customer?: Column
  /** The column that names the row's price type. */
  priceType?: Column
  /** Columns that are null for whoever lacks the ability. */
  restricted?: Partial<Record<Column, Ability>>
  /** Columns whose folded text the phone keeps in a `search` column. */
  searched?: readonly Column[]
  /** Further names under which the plain API repeats a column. */
  aliases?: Record<string, Column>
  indexes?: readonly (readonly Column[])[]
  /** Chat has a change counter of its own, so that it never waits behind an import. */
  lane?: 'chat'
}

export function defineEntity<F extends f.Fields & { id: f.Field<string, true> }>(
  entity: Entity<F, NoInfer<keyof F & string>>,
): Entity<F> {
  return entity as Entity<F>
}

/** What every document has. Names are copied in, as a document outlives its reader's scope. */
const documentFields = {
  id: f.id,
  revision: f.orElse(f.integer, 1),
  status: f.orElse(f.oneOf(STATUSES), 'draft'),
  authorId: f.id,
  authorName: f.orElse(f.text(), ''),
  customerId: f.id,
  customerName: f.orElse(f.text(), ''),
  createdAt: f.instant,
  postedAt: f.optional(f.instant),
  /** The day of `postedAt` in the organisation's zone. */
  postedDay: f.optional(f.day),
  /** Who owes an answer while the status is `sent`. */
  waitsFor: f.optional(f.oneOf(['backOffice', 'person'])),
  /** Why a person should look at it, such as `price_below_rule`. */
  flags: f.list(f.text().schema),
  backOfficeNumber: f.optional(f.text(100)),
  error: f.optional(f.text(2000)),
  /** Set where one of our own rules refused it, so that the app can word the reason. */
  errorCode: f.optional(f.text(100)),
  /** A rejected document that its author deleted is hidden, not erased: cash must stay counted. */
  deletedAt: f.optional(f.instant),
}
export type DocumentRow = f.RowOf<typeof documentFields>

export function defineDocument<F extends f.Fields>(
  document: Entity<F, NoInfer<(keyof F | keyof DocumentRow) & string>>,
): Entity<typeof documentFields & F> {
  return {
    people: ['authorId'],
    customer: 'customerId',
    ...document,
    fields: { ...documentFields, ...document.fields },
    indexes: [['postedDay'], ['status'], ...(document.indexes ?? [])],
  }
}
