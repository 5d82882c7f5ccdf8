import { createHash, randomBytes } from 'node:crypto'
import type { Database } from './schema'

export const randomToken = (bytes = 32) => randomBytes(bytes).toString('base64url')

export const sha256 = (text: string) => createHash('sha256').update(text).digest('base64url')

/** A key made on first use and shared by every process on this database. */
export async function loadSecret(db: Database, name: string): Promise<Buffer> {
  const { secret } = await db
    .insertInto('secrets')
    .values({ name, secret: randomToken() })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('secret')
    .executeTakeFirstOrThrow()
  return Buffer.from(secret, 'base64url')
}
