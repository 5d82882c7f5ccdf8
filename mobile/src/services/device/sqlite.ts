import { openDatabaseAsync, type SQLiteBindValue, type SQLiteStatement } from 'expo-sqlite'

import type { SqliteConnection } from '../../storage/connection'

const STATEMENTS_KEPT = 120
const PAGE_CACHE_KB = 16_000

export async function openSqlite(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync('sales.db')
  // A posted order must outlive a dead battery. A browser has no WAL and keeps its own journal.
  await database.execAsync(
    `pragma journal_mode = WAL; pragma synchronous = FULL; pragma cache_size = -${PAGE_CACHE_KB}`,
  )

  // Preparing and finalizing are each a trip to another thread. The least lately used is first.
  const idle = new Map<string, SQLiteStatement>()

  function keep(query: string, statement: SQLiteStatement) {
    if (idle.has(query)) return discard(statement)
    idle.set(query, statement)
    for (const [oldQuery, oldest] of idle) {
      if (idle.size <= STATEMENTS_KEPT) break
      idle.delete(oldQuery)
      discard(oldest)
    }
  }

  return {
    async all(query, parameters) {
      // A statement has one cursor, so nobody else may find it while it runs.
      const kept = idle.get(query)
      idle.delete(query)
      const statement = kept ?? (await database.prepareAsync(query))
      try {
        const result = await statement.executeAsync(parameters as SQLiteBindValue[])
        const rows = await result.getAllAsync()
        keep(query, statement)
        return rows
      } catch (error) {
        discard(statement)
        throw error
      }
    },
    run: async (query, parameters) =>
      (await database.runAsync(query, parameters as SQLiteBindValue[])).changes,
  }
}

/** Finalizing fails only to repeat the statement's last error, which its caller has had. */
const discard = (statement: SQLiteStatement) => void statement.finalizeAsync().catch(() => {})
