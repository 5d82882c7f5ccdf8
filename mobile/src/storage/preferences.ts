import { Kysely, sql } from 'kysely'
import type { z } from 'zod'

import type { LocalFile } from './localFile'

/** Small settings of this device, whoever is signed in. Secrets go in the vault instead. */
export class Preferences {
  private constructor(
    private readonly db: Kysely<{ preferences: { key: string; value: string } }>,
  ) {}

  static async open(file: LocalFile): Promise<Preferences> {
    const preferences = new Preferences(new Kysely({ dialect: file.dialect() }))
    await sql`create table if not exists preferences (key text primary key, value text not null)`.execute(
      preferences.db,
    )
    return preferences
  }

  /** Null where nothing is stored, or nothing of that shape. */
  async read<Value>(key: string, shape: z.ZodType<Value>): Promise<Value | null> {
    const row = await this.db
      .selectFrom('preferences')
      .select('value')
      .where('key', '=', key)
      .executeTakeFirst()
    return (row && shape.safeParse(JSON.parse(row.value)).data) ?? null
  }

  async write(key: string, value: unknown) {
    await this.db
      .replaceInto('preferences')
      .values({ key, value: JSON.stringify(value) })
      .execute()
  }
}
