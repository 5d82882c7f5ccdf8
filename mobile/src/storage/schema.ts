import {
  ENTITY_NAMES,
  entityOf,
  indexesOf,
  type AnyRow,
  type EntityName,
  type FieldsOf,
} from '@sales/domain/entities/registry'
import type { DocumentRow } from '@sales/domain/entities/entity'
import { DOCUMENTS, type DocumentEntity } from '@sales/domain/protocol/documents'
import { isPersonallyScoped } from '@sales/domain/rules/access'
import * as f from '@sales/domain/tables/fields'
import type { ColumnsOf, SchemaOf, Table, Tables } from '@sales/domain/tables/table'
import type { Kysely } from 'kysely'

import { chatTables } from './tables/chat'
import { coreTables } from './tables/core'
import { fieldworkTables } from './tables/fieldwork'
import { trackingTables } from './tables/tracking'
import { workdayTables } from './tables/workday'

const ownTables = {
  ...coreTables,
  ...workdayTables,
  ...trackingTables,
  ...chatTables,
  ...fieldworkTables,
}

const addedColumns = {
  /** Only in products: the number by which their prices name them. */
  ordinal: f.orElse(f.integer, 0),
  /** Only in entities that name `searched` columns. */
  search: f.orElse(f.text(), ''),
  /**
   * Only in personally scoped entities. `phone` marks a row that the server does not have yet, which
   * no sync or sign-out removes; `unconfirmed`, an own document not seen since the server's reset.
   */
  origin: f.orElse(f.oneOf(['server', 'phone', 'unconfirmed']), 'server'),
}

export type LocalSchema = SchemaOf<typeof ownTables> & {
  [Name in Exclude<EntityName, 'prices'>]: ColumnsOf<FieldsOf<Name>> &
    ColumnsOf<typeof addedColumns>
}
export type LocalDatabase = Kysely<LocalSchema>

type Added = f.RowOf<typeof addedColumns>

/** The same database for code that picks its entity at run time. */
export const anyEntity = (db: LocalDatabase) =>
  db as unknown as Kysely<Record<EntityName, AnyRow & Partial<Added>>>

/** The same database for code that needs only what all documents share. */
export const anyDocument = (db: LocalDatabase) =>
  db as unknown as Kysely<Record<DocumentEntity, DocumentRow & Pick<Added, 'origin'>>>

export const hasOrigin = (name: EntityName) => isPersonallyScoped(entityOf(name).visibility)

/** A list of documents is filtered and searched in this index alone, without reading their lines. */
// prettier-ignore
const DOCUMENT_LIST_INDEX = [
  'postedDay', 'status', 'authorId', 'customerId', 'customerName', 'authorName', 'backOfficeNumber',
]

/** Indexes that only screens need. One that begins with a shared index takes its place. */
const SCREEN_INDEXES: Partial<Record<EntityName, string[][]>> = {
  ...Object.fromEntries(
    Object.values(DOCUMENTS).map(({ entity }) => [entity, [DOCUMENT_LIST_INDEX]]),
  ),
  orders: [DOCUMENT_LIST_INDEX, ['customerId', 'status', 'invoiced', 'postedDay']],
  products: [['ordinal'], ['search', 'ordinal']],
  customers: [['search']],
  users: [['search']],
  messages: [['sentAt', 'search']],
}

function entityTable(name: EntityName): Table {
  const { fields, searched } = entityOf(name)
  const own = SCREEN_INDEXES[name] ?? []
  const shared = indexesOf(name).filter(
    (columns) => !own.some((wider) => columns.every((column, at) => wider[at] === column)),
  )
  return {
    fields: {
      ...fields,
      ...(name === 'products' ? { ordinal: addedColumns.ordinal } : {}),
      ...(searched ? { search: addedColumns.search } : {}),
      ...(hasOrigin(name) ? { origin: addedColumns.origin } : {}),
    },
    key: ['id'],
    indexes: [...shared, ...own],
  }
}

/** The tables that each user has for each organisation. */
export const WORKSPACE_TABLES: Tables = {
  ...Object.fromEntries(ENTITY_NAMES.map((name) => [name, entityTable(name)])),
  ...ownTables,
}
