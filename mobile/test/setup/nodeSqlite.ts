import type Sqlite from 'better-sqlite3'

import type { SqliteConnection } from '../../src/storage/connection'

/** Like expo-sqlite, it prepares each statement anew. */
export function connectSqlite(sqlite: Sqlite.Database): SqliteConnection {
  return {
    all: async (query, parameters) => sqlite.prepare(query).all(parameters),
    run: async (query, parameters) => sqlite.prepare(query).run(parameters).changes,
  }
}
