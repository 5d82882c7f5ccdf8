import { entityOf, type EntityName } from '@sales/domain/entities/registry'
import { finderOf, insertOf } from './statements'

function prepare(table: EntityName) {
  const columns = Object.keys(entityOf(table).fields)
  const finders = new Map<string, ReturnType<typeof finderOf>>()
  return {
    columns,
    /** Takes a row's version, whether it is retired, its ordinal, and then its `columns`. */
    upsert: insertOf({
      table,
      columns: ['version', 'retired', 'ordinal', ...columns],
      key: ['id'],
      updated: ['version', 'retired', ...columns.filter((column) => column !== 'id')],
    }),
    finderBy(column: string, selected?: readonly string[]) {
      const key = selected ? `${column} ${selected.join()}` : column
      const finder = finders.get(key) ?? finderOf(table, selected ?? columns, column)
      finders.set(key, finder)
      return finder
    },
  }
}

const prepared = new Map<EntityName, ReturnType<typeof prepare>>()

export function statementsOf(entity: EntityName) {
  const statements = prepared.get(entity) ?? prepare(entity)
  prepared.set(entity, statements)
  return statements
}
