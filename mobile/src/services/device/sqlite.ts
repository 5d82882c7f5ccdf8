import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite'

import type { SqliteConnection } from '../../storage/connection'

export async function openSqlite(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync('sales.db')
  // A posted order must outlive a dead battery. A browser has no WAL and keeps its own journal.
  await database.execAsync('pragma journal_mode = WAL; pragma synchronous = FULL')
  return {
    all: (query, parameters) => database.getAllAsync(query, parameters as SQLiteBindValue[]),
    run: async (query, parameters) =>
      (await database.runAsync(query, parameters as SQLiteBindValue[])).changes,
  }
}
