import {
  planMigration,
  SQLITE_COLUMN_TYPES,
  type ColumnTypes,
} from '@sales/domain/tables/migration'
import { sql } from 'kysely'
import { isPostgres } from './database'
import { guideQueryPlanner } from './plannerStats'
import { TABLES, type Database } from './schema'

const POSTGRES_COLUMN_TYPES: ColumnTypes = {
  ...SQLITE_COLUMN_TYPES,
  integer: 'bigint',
  money: 'bigint',
  real: 'double precision',
}

const MIGRATION_LOCK = 7_460_001

/** Safe to run from several processes at once: each waits for the lock, then finds nothing to do. */
export async function migrate(db: Database): Promise<void> {
  const postgres = isPostgres(db)
  await db.connection().execute(async (connection) => {
    await (postgres ? sql`begin` : sql`begin immediate`).execute(connection)
    try {
      if (postgres) await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(connection)
      const tables = await connection.introspection.getTables()
      const existing = new Map(
        tables.map(({ name, columns }) => [name, columns.map((c) => c.name)]),
      )
      const { statements } = planMigration(
        connection,
        TABLES,
        existing,
        postgres
          ? { types: POSTGRES_COLUMN_TYPES }
          : { types: SQLITE_COLUMN_TYPES, tableOptions: 'strict, without rowid' },
      )
      for (const statement of statements) await statement.execute()
      if (!postgres) await guideQueryPlanner(connection)
      await sql`commit`.execute(connection)
    } catch (error) {
      await sql`rollback`.execute(connection)
      throw error
    }
  })
}
