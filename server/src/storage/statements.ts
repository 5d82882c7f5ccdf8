import { toStored } from '@sales/domain/tables/storedValues'
import { CompiledQuery } from 'kysely'
import { isPostgres } from './database'
import type { Database } from './schema'
import { inSlices } from './slices'

// The two statements behind nearly every write, as plain text: for a wide table or many rows, the
// query builder costs more than the database does. Names come only from the tables' declarations.

const quoted = (names: readonly string[]) => names.map((name) => `"${name}"`).join(', ')

async function run(db: Database, text: string, parameters: unknown[]) {
  let count = 0
  const query = isPostgres(db) ? text.replace(/\?/g, () => `$${++count}`) : text
  return (await db.executeQuery(CompiledQuery.raw(query, parameters))).rows
}

const placeholders = (count: number) => `(?${', ?'.repeat(count - 1)})`

export function selectWhereIn(
  db: Database,
  query: { table: string; columns: readonly string[]; orgId: string; column: string },
  values: Iterable<string>,
): Promise<unknown[]> {
  const { table, columns, orgId, column } = query
  const start = `select ${quoted(columns)} from "${table}" where "orgId" = ? and "${column}" in`
  return inSlices(values, (slice) =>
    run(db, `${start} ${placeholders(slice.length)}`, [orgId, ...slice]),
  )
}

/** Each row holds a value for each of `columns`. A row whose key exists changes only `updated`. */
export async function upsertRows(
  db: Database,
  shape: {
    table: string
    columns: readonly string[]
    key: readonly string[]
    updated: readonly string[]
  },
  rows: readonly unknown[][],
) {
  const { table, columns, key, updated } = shape
  const row = placeholders(columns.length)
  const changes = updated.map((column) => `"${column}" = excluded."${column}"`).join(', ')
  await inSlices(rows, (slice) => {
    const parameters = []
    for (const values of slice) for (const value of values) parameters.push(toStored(value))
    return run(
      db,
      `insert into "${table}" (${quoted(columns)}) values ${row}${`, ${row}`.repeat(slice.length - 1)}
       on conflict (${quoted(key)}) do ${changes ? `update set ${changes}` : 'nothing'}`,
      parameters,
    )
  })
}
