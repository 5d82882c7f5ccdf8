import { ENTITY_NAMES } from '@sales/domain/entities/registry'
import { planMigration, SQLITE } from '@sales/domain/tables/migration'
import { decodeStoredValues } from '@sales/domain/tables/storedValues'
import { Kysely, sql } from 'kysely'
import { z } from 'zod'

import type { LocalFile } from './localFile'
import type { Preferences } from './preferences'
import { anyEntity, hasOrigin, WORKSPACE_TABLES, type LocalDatabase } from './schema'

export interface Owner {
  userId: string
  orgId: string
}

const plugins = [decodeStoredValues(WORKSPACE_TABLES)]

const LAYOUT = Object.entries(WORKSPACE_TABLES)
  .map(
    ([name, { fields, indexes }]) => `${name}(${Object.keys(fields)})${indexes?.join(';') ?? ''}`,
  )
  .join()

/**
 * One user's tables for one organisation. Their names carry the owner's, so that no query can
 * reach another's rows; a file for each would do the same, but a browser allows only five.
 */
export class Shelf {
  readonly db: LocalDatabase
  private readonly prefix: string

  private constructor(
    private readonly file: LocalFile,
    { userId, orgId }: Owner,
  ) {
    this.prefix = `${userId}:${orgId}:`
    this.db = this.connect()
  }

  static async open(file: LocalFile, preferences: Preferences, owner: Owner): Promise<Shelf> {
    const shelf = new Shelf(file, owner)
    const key = `layout ${shelf.prefix}`
    if ((await preferences.read(key, z.string())) !== LAYOUT) {
      await shelf.migrate()
      await preferences.write(key, LAYOUT)
    }
    return shelf
  }

  static async ownersIn(file: LocalFile): Promise<Owner[]> {
    const { rows } = await sql<{ name: string }>`
      select name from sqlite_schema where type = 'table' and name like '%:cursors'
    `.execute(new Kysely({ dialect: file.dialect() }))
    return rows.map(({ name }) => {
      const [userId = '', orgId = ''] = name.split(':')
      return { userId, orgId }
    })
  }

  /**
   * Runs a query now and again whenever a table that it has read changes. Returns how to stop.
   * Changes that come during a run are folded into one more run, and each run awaits `pause` first.
   */
  watch<Result>(
    query: (db: LocalDatabase) => Promise<Result>,
    onResult: (result: Result) => void,
    onError: (error: unknown) => void,
    pause?: () => Promise<void>,
  ): () => void {
    const read = new Set<string>()
    const db = this.connect((table) => read.add(table))
    let state: 'idle' | 'running' | 'outdated' | 'stopped' = 'idle'
    const is = (candidate: typeof state) => state === candidate

    async function run() {
      do {
        state = 'outdated'
        await pause?.()
        if (is('stopped')) return
        state = 'running'
        await query(db).then(
          (result) => is('stopped') || onResult(result),
          (error: unknown) => is('stopped') || onError(error),
        )
      } while (is('outdated'))
      if (is('running')) state = 'idle'
    }

    const unsubscribe = this.file.onChange((changed) => {
      if (![...changed].some((table) => read.has(table))) return
      if (is('idle')) void run()
      else if (is('running')) state = 'outdated'
    })
    void run()
    return () => {
      state = 'stopped'
      unsubscribe()
    }
  }

  /** Leaves what only this phone has: drafts, queued work and the features' own tables. */
  async wipeSyncedData() {
    await this.db.transaction().execute(async (db) => {
      for (const entity of ENTITY_NAMES) {
        await anyEntity(db)
          .deleteFrom(entity)
          .$if(hasOrigin(entity), (query) => query.where('origin', '=', 'server'))
          .execute()
      }
      for (const table of ['cursors', 'lastSync', 'teamContacts'] as const) {
        await db.deleteFrom(table).execute()
      }
    })
  }

  private connect(onTable?: (storedName: string) => void): LocalDatabase {
    const dialect = this.file.dialect((table) => {
      if (!(table in WORKSPACE_TABLES)) return table
      onTable?.(this.prefix + table)
      return this.prefix + table
    })
    return new Kysely({ dialect, plugins })
  }

  private async migrate() {
    await this.db.transaction().execute(async (db) => {
      const { rows } = await sql<{ storedName: string; columnNames: string }>`
        select t.name as storedName, group_concat(c.name) as columnNames
        from sqlite_schema t, pragma_table_info(t.name) c
        where t.type = 'table' and instr(t.name, ${this.prefix}) = 1 group by t.name
      `.execute(db)
      const existing = new Map(rows.map((row) => [row.storedName, row.columnNames.split(',')]))
      const tables = Object.entries(WORKSPACE_TABLES).map(([name, table]) => [
        this.prefix + name,
        table,
      ])
      const { statements, reshaped } = planMigration(
        db,
        Object.fromEntries(tables),
        existing,
        SQLITE,
      )
      for (const statement of statements) await statement.execute()

      // Rows pulled by an older app lack the new columns, so their entities are pulled afresh.
      for (const entity of ENTITY_NAMES.filter((name) => reshaped.has(this.prefix + name))) {
        await db
          .deleteFrom('cursors')
          .where((eb) => eb('stream', '=', entity).or('stream', 'like', `${entity}/%`))
          .execute()
      }
      await db.updateTable('lastSync').set({ head: null }).execute()
    })
  }
}
