import { indexName } from '@sales/domain/tables/migration'
import { sql } from 'kysely'
import { TABLES, type Database } from './schema'

const ASSUMED_ROWS = 1_000_000

/** Into how many parts a column splits the rows. Any other is taken to be nearly unique. */
const DISTINCT_VALUES: Record<string, number> = {
  orgId: 1,
  lane: 2,
  waitsFor: 3,
  status: 4,
  kind: 5,
  priceTypeId: 5,
  entity: 10,
  audience: 100,
  userId: 100,
  postedDay: 100,
}

function statOf(columns: readonly string[]): string {
  let rows = ASSUMED_ROWS
  const narrowed = columns.map(
    (column) => (rows = Math.ceil(rows / (DISTINCT_VALUES[column] ?? 100_000))),
  )
  return [ASSUMED_ROWS, ...narrowed].join(' ')
}

/**
 * With no statistics SQLite believes that `orgId`, which leads every key, picks out ten rows, and
 * scans a whole organisation rather than use an index. Fixed ones give the same plans at any size.
 */
export async function guideQueryPlanner(db: Database) {
  const stats = Object.entries(TABLES).flatMap(
    ([table, { key, narrow, indexes = [], unique = [] }]) => [
      sql`(${table}, ${narrow ? table : `sqlite_autoindex_${table}_1`}, ${statOf(key).replace(/\d+$/, '1')})`,
      ...[...indexes, ...unique].map(
        (columns) => sql`(${table}, ${indexName(table, columns)}, ${statOf(columns)})`,
      ),
    ],
  )
  // Analysing the schema table only creates the statistics table, and later reloads it.
  await sql`analyze sqlite_schema`.execute(db)
  await sql`delete from sqlite_stat1`.execute(db)
  await sql`insert into sqlite_stat1 values ${sql.join(stats)}`.execute(db)
  await sql`analyze sqlite_schema`.execute(db)
}
