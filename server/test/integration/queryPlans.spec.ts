import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { TABLES } from '../../src/storage/schema'
import { startInstallation } from '../setup/installation'

test('SQLite finds rows by an index that fits, and never by scanning the organisation', async () => {
  const { db } = (await startInstallation({ environment: { DATABASE_URL: '' } })).context
  for (const [table, { indexes = [] }] of Object.entries(TABLES)) {
    for (const columns of indexes.filter((index) => index.length > 1)) {
      const conditions = sql.join(
        columns.map((column) => sql`${sql.id(column)} = 1`),
        sql` and `,
      )
      const query = sql`select * from ${sql.id(table)} where ${conditions}`
      const [{ detail }] = (await sql`explain query plan ${query}`.execute(db)).rows
      expect(detail).toContain(`${columns.at(-1)}=?`)
    }
  }
})
