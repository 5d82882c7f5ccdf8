import {
  sql,
  type ColumnDataType,
  type ColumnDefinitionBuilder,
  type CreateTableBuilder,
  type SchemaModule,
} from 'kysely'
import type { ColumnKind, Field } from './fields'
import { toStored } from './storedValues'
import type { Table, Tables } from './table'

export interface StorageDialect {
  types: Record<ColumnKind, ColumnDataType>
  tableOptions(table: Table): string
}

export const SQLITE: StorageDialect = {
  types: {
    text: 'text',
    json: 'text',
    integer: 'integer',
    money: 'integer',
    boolean: 'integer',
    real: 'real',
  },
  tableOptions: ({ narrow }) => (narrow ? 'strict, without rowid' : 'strict'),
}

export const indexName = (table: string, columns: readonly string[]) =>
  [table, ...columns].join('_')

const constrain = (field: Field) => (column: ColumnDefinitionBuilder) => {
  if (field.fallback === null) return column
  return field.required
    ? column.notNull()
    : column.notNull().defaultTo(sql.lit(toStored(field.fallback)))
}

/**
 * The statements that bring a database up to its declarations. They only ever add tables, columns
 * and indexes, so stored data stays whole; a column added later needs a fallback.
 */
export function planMigration(
  { schema }: { schema: SchemaModule },
  tables: Tables,
  existingColumns: ReadonlyMap<string, readonly string[]>,
  dialect: StorageDialect,
) {
  const statements: { execute(): Promise<void> }[] = []
  const reshaped = new Set<string>()

  for (const [table, declared] of Object.entries(tables)) {
    const { fields, key, indexes = [], unique = [] } = declared
    const existing = existingColumns.get(table)
    const missing = Object.entries(fields).filter(([column]) => !existing?.includes(column))
    if (missing.length > 0) reshaped.add(table)
    if (existing) {
      for (const [column, field] of missing) {
        const type = dialect.types[field.kind]
        statements.push(schema.alterTable(table).addColumn(column, type, constrain(field)))
      }
    } else {
      let creation: CreateTableBuilder<string, string> = schema.createTable(table)
      for (const [column, field] of missing) {
        creation = creation.addColumn(column, dialect.types[field.kind], constrain(field))
      }
      statements.push(
        creation
          .addPrimaryKeyConstraint(`${table}_key`, [...key])
          .modifyEnd(sql.raw(dialect.tableOptions(declared))),
      )
    }
    for (const columns of [...indexes, ...unique]) {
      const index = schema
        .createIndex(indexName(table, columns))
        .ifNotExists()
        .on(table)
        .columns([...columns])
      statements.push(unique.includes(columns) ? index.unique() : index)
    }
  }
  return { statements, reshaped }
}
