import Sqlite from 'better-sqlite3'
import type { Kysely } from 'kysely'
import { openDatabase } from '../../storage/database'
import { migrate } from '../../storage/migrate'
import { TABLES, type Database } from '../../storage/schema'
import { requireEmbeddedDatabase } from './backup'

type StoredRow = Record<string, unknown>

const ROWS_PER_INSERT = 500

/** Keeps every other process out, since what one wrote during the copy would be left behind. */
function openAlone(file: string): Sqlite.Database {
  const source = new Sqlite(file, { timeout: 0 })
  try {
    source.pragma('locking_mode = EXCLUSIVE')
    return source.exec('begin exclusive')
  } catch (error) {
    source.close()
    const isBusy = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY')
    throw isBusy ? new Error('The embedded database is in use. Stop the server first') : error
  }
}

/** Both databases store values alike, so rows go across as they are. */
async function copyTables(source: Sqlite.Database, db: Database): Promise<number> {
  const target = db as unknown as Kysely<Record<string, StoredRow>>
  let count = 0
  for (const [table, { fields }] of Object.entries(TABLES)) {
    // A server that was started on the empty database has made keys of its own there.
    await target.deleteFrom(table).execute()
    const columns = Object.keys(fields).map((column) => `"${column}"`)
    const rows = source.prepare<[], StoredRow>(`select ${columns.join()} from "${table}"`)
    const batch: StoredRow[] = []
    const flush = () => target.insertInto(table).values(batch.splice(0)).execute()
    for (const row of rows.iterate()) {
      count++
      if (batch.push(row) === ROWS_PER_INSERT) await flush()
    }
    if (batch.length > 0) await flush()
  }
  return count
}

/** Copies all or nothing, cursors and keys included, so phones notice nothing. Returns the rows. */
export async function moveToPostgres(DATA_DIR: string, DATABASE_URL: string): Promise<number> {
  const file = requireEmbeddedDatabase(DATA_DIR)
  const embedded = openDatabase({ DATA_DIR })
  await migrate(embedded).finally(() => embedded.destroy())
  const source = openAlone(file)
  const postgres = openDatabase({ DATA_DIR, DATABASE_URL })
  try {
    await migrate(postgres)
    return await postgres.transaction().execute(async (db) => {
      if (await db.selectFrom('organisations').select('id').executeTakeFirst()) {
        throw new Error('The PostgreSQL database already holds an installation')
      }
      return copyTables(source, db)
    })
  } finally {
    source.close()
    await postgres.destroy()
  }
}
