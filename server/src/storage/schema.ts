import {
  ENTITY_NAMES,
  entityOf,
  indexesOf,
  type AnyRow,
  type EntityName,
  type FieldsOf,
} from '@sales/domain/entities/registry'
import { ROLES, reaches } from '@sales/domain/rules/access'
import * as f from '@sales/domain/tables/fields'
import type { ColumnsOf, SchemaOf, Table, Tables } from '@sales/domain/tables/table'
import type { Kysely } from 'kysely'
import { featureTables } from '../features/tables'
import { coreTables } from './tables'

const ownTables = { ...coreTables, ...featureTables }

const entityColumns = {
  orgId: f.id,
  /** The change number of the row's last change. */
  version: f.integer,
  /** The change number of its first: a short, lasting name for it, by which prices travel. */
  ordinal: f.orElse(f.integer, 0),
  /** Kept here, but no longer on phones. Any change brings the row back to them. */
  retired: f.flag,
}

export type Schema = SchemaOf<typeof ownTables> & {
  [Name in EntityName]: ColumnsOf<FieldsOf<Name>> & ColumnsOf<typeof entityColumns>
}
export type Database = Kysely<Schema>

/** The same database for code that picks its entity at run time. */
export function anyEntity(db: Database) {
  type Generic = Record<EntityName, AnyRow & { orgId: string; version: number }>
  return db as unknown as Kysely<Generic & Pick<Schema, 'feed'>>
}

function entityTable(name: EntityName): Table {
  const { fields, visibility, priceType } = entityOf(name)
  const readWhole = ROLES.some((role) => reaches(role, visibility, 'all'))
  const indexes = [
    ...indexesOf(name),
    ...(readWhole ? [priceType && priceType !== 'id' ? [priceType, 'version'] : ['version']] : []),
  ]
  return {
    fields: { ...entityColumns, ...fields },
    key: ['orgId', 'id'],
    indexes: indexes.map((columns) => ['orgId', ...columns]),
  }
}

export const TABLES: Tables = {
  ...ownTables,
  ...Object.fromEntries(ENTITY_NAMES.map((name) => [name, entityTable(name)])),
}
