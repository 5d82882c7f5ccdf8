import { randomInt } from 'node:crypto'
import type { OneTimeCode } from '@sales/domain/protocol/admin'
import { addMs, MINUTE_MS } from '@sales/domain/rules/calendar'
import type { ServerContext } from '../../context'
import type { Database } from '../../storage/schema'
import { sha256 } from '../../storage/secrets'
import { grantEntry } from '../admin/grants'
import type { Caller } from './callers'

export const ONE_TIME_CODE_MINUTES = 30

export const randomCode = () => String(randomInt(1_000_000)).padStart(6, '0')

/** It replaces the user's last one, and is of no use without their password. */
export async function issueOneTimeCode(
  server: ServerContext,
  admin: Caller | null,
  userId: string,
): Promise<OneTimeCode> {
  const code = randomCode()
  const expiresAt = addMs(server.now(), ONE_TIME_CODE_MINUTES * MINUTE_MS)
  const stored = { codeHash: sha256(userId + code), expiresAt }
  await grantEntry(server, admin, userId, 'code_issued', (db) =>
    db
      .insertInto('oneTimeCodes')
      .values({ ...stored, userId })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(stored))
      .execute(),
  )
  return { code, expiresAt }
}

export async function hasOneTimeCode(db: Database, userId: string, now: Date): Promise<boolean> {
  const found = await db
    .selectFrom('oneTimeCodes')
    .select('userId')
    .where('userId', '=', userId)
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirst()
  return found !== undefined
}

export async function spendOneTimeCode(db: Database, userId: string, code: string, now: Date) {
  const { numDeletedRows } = await db
    .deleteFrom('oneTimeCodes')
    .where('userId', '=', userId)
    .where('codeHash', '=', sha256(userId + code))
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirstOrThrow()
  return numDeletedRows > 0
}
