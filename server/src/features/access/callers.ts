import { Refusal } from '@sales/domain/protocol/refusal'
import type { Organisation, SessionUser } from '@sales/domain/protocol/session'
import type { Person } from '@sales/domain/rules/access'
import type { ServerContext } from '../../context'
import type { Database } from '../../storage/schema'
import { inSlices } from '../../storage/slices'
import { precompiled } from '../../storage/statements'

export interface Caller extends SessionUser {
  sessionId: string
  tokenExpiresAt: number
}

/** A caller within one of their organisations. */
export interface Member extends Caller, Person {
  orgId: string
  organisation: Organisation
}

export const unauthorized = (details?: { reason: string }) =>
  new Refusal('unauthorized', 'Sign in again', details)
export const subscriptionInactive = () =>
  new Refusal('subscription_inactive', "The organisation's subscription is inactive")

const holderOfSession = precompiled((db, sessionId: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.userId')
    .select(['accounts.id', 'login', 'name', 'role'])
    .where('sessions.id', '=', sessionId)
    .where('active', '=', true),
)

const membershipOf = precompiled((db, userId: string, orgId: string) =>
  db
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .selectAll('organisations')
    .select(['users.supervisorId', 'users.managerId'])
    .where('users.orgId', '=', orgId)
    .where('users.id', '=', userId),
)

export async function findCaller({ db, tokens }: ServerContext, token: string): Promise<Caller> {
  const claims = await tokens.readAccessToken(token)
  if (!claims) throw unauthorized()
  const [account] = await holderOfSession(db, claims.sessionId)
  if (!account) throw unauthorized()
  return Object.assign(account, { sessionId: claims.sessionId, tokenExpiresAt: claims.expiresAt })
}

export async function findMember(db: Database, caller: Caller, orgId: string): Promise<Member> {
  const [found] = await membershipOf(db, caller.id, orgId)
  if (!found) throw new Refusal('not_found', 'No such organisation', { subject: 'organisation' })
  const { supervisorId, managerId, ...organisation } = found
  if (!organisation.subscriptionActive) throw subscriptionInactive()
  return { supervisorId, managerId, orgId, organisation, ...caller }
}

export function organisationsOf(db: Database, userId: string): Promise<Organisation[]> {
  return db
    .selectFrom('organisations')
    .innerJoin('users', (join) =>
      join.onRef('users.orgId', '=', 'organisations.id').on('users.id', '=', userId),
    )
    .selectAll('organisations')
    .orderBy('users.joinedAt')
    .orderBy('organisations.name')
    .execute()
}

/** Refuses a user who has none. */
export async function subscribedOrganisationsOf(db: Database, userId: string) {
  const subscribed = (await organisationsOf(db, userId)).filter((org) => org.subscriptionActive)
  if (subscribed.length === 0) throw subscriptionInactive()
  return subscribed
}

/** Checks many connected members at once: is the session still open, and the subscription on? */
export async function openSessionsAmong(db: Database, members: readonly Member[]) {
  const sessions = await inSlices(new Set(members.map(({ sessionId }) => sessionId)), (ids) =>
    db.selectFrom('sessions').select('id').where('id', 'in', ids).execute(),
  )
  const organisations = await inSlices(new Set(members.map(({ orgId }) => orgId)), (ids) =>
    db
      .selectFrom('organisations')
      .select('id')
      .where('id', 'in', ids)
      .where('subscriptionActive', '=', true)
      .execute(),
  )
  const open = new Set([...sessions, ...organisations].map(({ id }) => id))
  return ({ sessionId, orgId }: Member) => open.has(sessionId) && open.has(orgId)
}
