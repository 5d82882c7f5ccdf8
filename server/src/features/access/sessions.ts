import { randomUUID } from 'node:crypto'
import { SERVER_RESTORED, type Profile, type TokenPair } from '@sales/domain/protocol/session'
import { addMs, DAY_MS } from '@sales/domain/rules/calendar'
import type { ServerContext } from '../../context'
import { readHeads } from '../../storage/feed/counters'
import type { Database } from '../../storage/schema'
import { organisationsOf, subscriptionInactive, unauthorized } from './callers'

const SESSION_LIFE_MS = 60 * DAY_MS

/** Refuses a user none of whose organisations has a subscription. */
export async function loadProfile(db: Database, userId: string): Promise<Profile> {
  const user = await db
    .selectFrom('accounts')
    .select(['id', 'login', 'name', 'role', 'supervisorId'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow()
  const organisations = await organisationsOf(db, userId)
  if (!organisations.some(({ subscriptionActive }) => subscriptionActive)) {
    throw subscriptionInactive()
  }
  return { user: { ...user, orgIds: organisations.map(({ id }) => id) }, organisations }
}

export async function openSession(db: Database, userId: string, now: Date) {
  const [organisation] = await organisationsOf(db, userId)
  const { epoch } = await readHeads(db, organisation?.id ?? '')
  const session = { id: `${epoch}:${randomUUID()}`, generation: 1 }
  const expiresAt = addMs(now, SESSION_LIFE_MS)
  await db
    .insertInto('sessions')
    .values({ ...session, userId, expiresAt })
    .execute()
  return session
}

/** A session's id starts with the epoch that it began in, and only a restore ends an epoch. */
async function beganBeforeRestore(db: Database, sessionId: string): Promise<boolean> {
  const [epoch = ''] = sessionId.split(':')
  return !(await db
    .selectFrom('counters')
    .select('orgId')
    .where('epoch', '=', epoch)
    .executeTakeFirst())
}

/** A token stays good until its successor has been used, since the reply may have been lost. */
export async function refreshSession(server: ServerContext, token: string): Promise<TokenPair> {
  const { db, tokens, now } = server
  const presented = tokens.readRefreshToken(token)
  if (!presented) throw unauthorized()
  const generation = presented.generation + 1
  const session = await db
    .updateTable('sessions')
    .set({ generation, expiresAt: addMs(now(), SESSION_LIFE_MS) })
    .where('id', '=', presented.id)
    .where('generation', '<=', generation)
    .where('expiresAt', '>', now().toISOString())
    .returning(['id', 'generation', 'userId'])
    .executeTakeFirst()
  if (!session) {
    const isRestored = await beganBeforeRestore(db, presented.id)
    throw unauthorized(isRestored ? { reason: SERVER_RESTORED } : undefined)
  }
  const { user } = await loadProfile(db, session.userId)
  return tokens.issue(user, session)
}

/** Also voids the codes under way, so that none can open a session afterwards. */
export async function endSessions(db: Database, userId: string) {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute()
  await db.deleteFrom('pendingSignIns').where('userId', '=', userId).execute()
}

export async function forgetExpired({ db, now }: ServerContext) {
  for (const table of ['sessions', 'pendingSignIns', 'oneTimeCodes', 'invites'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now().toISOString()).execute()
  }
}
