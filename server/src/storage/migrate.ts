import { planMigration, SQLITE, type StorageDialect } from '@sales/domain/tables/migration'
import { sql } from 'kysely'
import { isPostgres } from './database'
import { guideQueryPlanner } from './plannerStats'
import { TABLES, type Database } from './schema'

const POSTGRES: StorageDialect = {
  types: { ...SQLITE.types, integer: 'bigint', money: 'bigint', real: 'double precision' },
  tableOptions: () => '',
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
        postgres ? POSTGRES : SQLITE,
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
