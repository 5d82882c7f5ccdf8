import { closeSync, mkdirSync, openSync } from 'node:fs'
import { join } from 'node:path'
import { decodeStoredValues, toStored } from '@sales/domain/tables/storedValues'
import Sqlite from 'better-sqlite3'
import {
  Kysely,
  PostgresAdapter,
  PostgresDialect,
  PostgresQueryCompiler,
  SqliteDialect,
  SqliteQueryCompiler,
  type Dialect,
  type SqliteStatement,
} from 'kysely'
import pg from 'pg'
import type { Settings } from '../config/settings'
import { TABLES, type Database, type Schema } from './schema'

export const embeddedDatabaseFile = (dataDir: string) => join(dataDir, 'sales.db')

export const isPostgres = (db: Database) => db.getExecutor().adapter instanceof PostgresAdapter

const PAGE_CACHE_KIB = 128 * 1024
/** Only a new file takes it. Smaller pages slow bulk changes, and larger ones slow chat. */
const PAGE_BYTES = 8 * 1024
const CHECKPOINT_PAGES = (32 * 1024 * 1024) / PAGE_BYTES
const PREPARED_STATEMENTS_KEPT = 500

/** Rows that are built here from arrays are quicker to make and to read than the driver's own. */
function withQuickRows(statement: Sqlite.Statement): SqliteStatement {
  const { reader } = statement
  const names = reader ? statement.columns().map(({ name }) => name) : []
  if (reader) statement.raw()
  function toRow(values: unknown) {
    const row: Record<string, unknown> = {}
    names.forEach((name, index) => (row[name] = (values as unknown[])[index]))
    return row
  }
  return {
    reader,
    // The driver reads arguments quicker than it reads an array.
    run: (parameters) => statement.run(...parameters),
    all: (parameters) => statement.all(parameters).map(toRow),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values)
    },
  }
}

function embeddedDialect(dataDir: string): Dialect {
  const file = embeddedDatabaseFile(dataDir)
  // It holds password hashes and signing keys, so only the owner may read it.
  mkdirSync(dataDir, { recursive: true, mode: 0o700 })
  closeSync(openSync(file, 'a', 0o600))
  const sqlite = new Sqlite(file, { timeout: 15_000 })
  sqlite.pragma(`page_size = ${PAGE_BYTES}`)
  sqlite.pragma('journal_mode = WAL')
  sqlite.pragma('synchronous = FULL')
  sqlite.pragma(`cache_size = -${PAGE_CACHE_KIB}`)
  sqlite.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`)
  // Savepoints would otherwise keep their undo pages in a temporary file.
  sqlite.pragma('temp_store = MEMORY')

  const prepared = new Map<string, SqliteStatement>()
  function prepare(query: string) {
    const kept = prepared.get(query)
    if (kept) return kept
    if (prepared.size > PREPARED_STATEMENTS_KEPT) prepared.clear()
    const statement = withQuickRows(sqlite.prepare(query))
    prepared.set(query, statement)
    return statement
  }

  class Compiler extends SqliteQueryCompiler {
    protected override addParameter(parameter: unknown) {
      super.addParameter(toStored(parameter))
    }
  }
  const dialect = new SqliteDialect({ database: { prepare, close: () => sqlite.close() } })
  return Object.assign(dialect, { createQueryCompiler: () => new Compiler() })
}

function postgresDialect(connectionString: string): Dialect {
  // Money and counts stay below 2^53, so they need not come back as strings.
  const types = new pg.TypeOverrides()
  types.setTypeParser(pg.types.builtins.INT8, Number)
  types.setTypeParser(pg.types.builtins.NUMERIC, Number)
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 30_000 })
  // A lost connection fails the query that uses it; unheard, the event would end the process.
  pool.on('error', () => {})
  pool.on('connect', (client) => client.on('error', () => {}))

  class Compiler extends PostgresQueryCompiler {
    protected override addParameter(parameter: unknown) {
      super.addParameter(toStored(parameter))
    }
  }
  return Object.assign(new PostgresDialect({ pool }), { createQueryCompiler: () => new Compiler() })
}

export function openDatabase(settings: Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>): Database {
  return new Kysely<Schema>({
    dialect: settings.DATABASE_URL
      ? postgresDialect(settings.DATABASE_URL)
      : embeddedDialect(settings.DATA_DIR),
    plugins: [decodeStoredValues(TABLES)],
  })
}
