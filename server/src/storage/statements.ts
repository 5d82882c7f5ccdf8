import { toStored } from '@sales/domain/tables/storedValues'
import { CompiledQuery, sql, type Compilable } from 'kysely'
import { isPostgres } from './database'
import type { Database } from './schema'
import { inSlices } from './slices'

// On the busiest paths, building a query costs more than running it, so these are built once.

type Argument = string | number | boolean | readonly string[]
const MARKER = '\0argument'

async function rowsOf<Row>(
  db: Database,
  like: CompiledQuery<Row>,
  text: string,
  parameters: unknown[],
) {
  const { query, queryId } = like
  return (await db.executeQuery<Row>({ query, queryId, sql: text, parameters })).rows
}

/** A query whose text is the same for any arguments. `build` may only pass them on as values. */
export function precompiled<Arguments extends Argument[], Row>(
  build: (db: Database, ...values: Arguments) => Compilable<Row>,
) {
  const markers = Array.from({ length: build.length - 1 }, (_, index) => `${MARKER}${index}`)
  const byDialect = new Map<boolean, { query: CompiledQuery<Row>; places: number[] }>()

  function compile(db: Database) {
    const query = build(db, ...(markers as Arguments)).compile()
    const compiled = { query, places: query.parameters.map((p) => markers.indexOf(p as string)) }
    byDialect.set(isPostgres(db), compiled)
    return compiled
  }

  return (db: Database, ...values: Arguments): Promise<Row[]> => {
    const { query, places } = byDialect.get(isPostgres(db)) ?? compile(db)
    const parameters = places.map((place, index) =>
      place < 0 ? query.parameters[index] : toStored(values[place]),
    )
    return rowsOf(db, query, query.sql, parameters)
  }
}

/** As `in`, with the list as one parameter, so that the text is the same for any length. */
export function isAmong(db: Database, column: string, values: readonly string[]) {
  const elements = sql.raw(isPostgres(db) ? 'json_array_elements_text' : 'json_each')
  return sql<boolean>`${sql.ref(column)} in (select value from ${elements}(${values}))`
}

// Names come only from the tables' declarations.
const quoted = (names: readonly string[]) => names.map((name) => `"${name}"`).join(', ')

const RAW = CompiledQuery.raw('')
const run = (db: Database, text: string, parameters: unknown[]) => rowsOf(db, RAW, text, parameters)

/** Finds an organisation's rows by any number of distinct values of one column. */
export function finderOf(table: string, columns: readonly string[], column: string) {
  const select = `select ${columns.map((name) => `"row"."${name}"`).join(', ')} from`
  const postgres = `${select} "${table}" "row" where "orgId" = $1 and "${column}" = any($2)`
  const sqliteOne = `${select} "${table}" "row" where "orgId" = ? and "${column}" = ?`
  const sqliteMany = `${select} json_each(?) given cross join "${table}" "row"
    where "row"."orgId" = ? and "row"."${column}" = given.value`

  return async (db: Database, orgId: string, values: readonly string[]): Promise<unknown[]> => {
    if (values.length === 0) return []
    if (isPostgres(db)) return run(db, postgres, [orgId, values])
    if (values.length === 1) return run(db, sqliteOne, [orgId, values[0]])
    return run(db, sqliteMany, [JSON.stringify(values), orgId])
  }
}

/**
 * Each row holds a value for each of `columns`; the organisation is given once for all. With a
 * `key`, a row that is there already changes only in `updated`.
 */
export function insertOf(shape: {
  table: string
  columns: readonly string[]
  key?: readonly string[]
  updated?: readonly string[]
}) {
  const { table, columns, key, updated = [] } = shape
  const changes = updated.map((column) => `"${column}" = excluded."${column}"`).join(', ')
  const start = `insert into "${table}" ("orgId", ${quoted(columns)})`
  const end = key
    ? `on conflict ("orgId", ${quoted(key)}) do ${changes ? `update set ${changes}` : 'nothing'}`
    : ''

  const row = `(?${', ?'.repeat(columns.length - 1)})`
  const sqliteOne = `${start} values (?, ${row.slice(1)} ${end}`
  const sqlite = (count: number) =>
    count === 1
      ? sqliteOne
      : `${start} select ?, * from (values ${row}${`, ${row}`.repeat(count - 1)}) where true ${end}`
  function postgres(count: number) {
    let last = 1
    const rows = Array.from(
      { length: count },
      () => `($1, ${columns.map(() => `$${++last}`).join()})`,
    )
    return `${start} values ${rows.join()} ${end}`
  }

  return async (db: Database, orgId: string, rows: readonly unknown[][]) => {
    await inSlices(rows, (slice) => {
      const parameters: unknown[] = [orgId]
      for (const values of slice) for (const value of values) parameters.push(toStored(value))
      return run(db, (isPostgres(db) ? postgres : sqlite)(slice.length), parameters)
    })
  }
}
