import { randomUUID } from 'node:crypto'
import { hash } from '@node-rs/argon2'
import { Refusal } from '@sales/domain/protocol/refusal'
import type { NewUser, UserChanges } from '@sales/domain/protocol/session'
import { can } from '@sales/domain/rules/access'
import type { ServerContext } from '../../context'
import { rooms } from '../../realtime/realtime'
import type { OrgWriter } from '../../storage/orgWriter'
import type { Database } from '../../storage/schema'
import { findMember, organisationsOf, type Caller } from '../access/callers'
import { endSessions } from '../access/sessions'
import { audit } from './audit'
import { mirrorMember } from './membership'

type NewAccount = Omit<NewUser, 'orgIds' | 'password'> & { passwordHash: string }

export const orgIdsOf = async (db: Database, userId: string) =>
  (await organisationsOf(db, userId)).map(({ id }) => id)

const loginTaken = (login: string) =>
  new Refusal('conflict', `The login ${login} is taken`, {
    field: 'login',
    reason: 'login_taken',
    login,
  })

export async function insertAccount(db: Database, account: NewAccount): Promise<string> {
  const { login, name, role, supervisorId, messengerChatId, passwordHash } = account
  const inserted = await db
    .insertInto('accounts')
    .values({
      id: randomUUID(),
      active: true,
      ...{ login, name, role, supervisorId, passwordHash },
      messengerChatId: messengerChatId || null,
    })
    .onConflict((conflict) => conflict.column('login').doNothing())
    .returning('id')
    .executeTakeFirst()
  if (!inserted) throw loginTaken(login)
  return inserted.id
}

const dropSockets = (server: ServerContext, [org]: OrgWriter[], userId: string) =>
  org?.afterCommit(() => server.realtime.disconnect(rooms.account(userId)))

/** The account as the audit log may show it. */
async function describeUser(db: Database, userId: string) {
  const account = await db
    .selectFrom('accounts')
    .select([
      'id',
      'login',
      'name',
      'role',
      'supervisorId',
      'active',
      'messengerChatId',
      'deviceId',
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow()
  return { ...account, orgIds: await orgIdsOf(db, userId) }
}

async function checkSupervisor(db: Database, userId: string) {
  const { supervisorId, orgIds } = await describeUser(db, userId)
  if (!supervisorId) return
  const refuse = (reason: string, message: string) =>
    new Refusal('invalid', message, { field: 'supervisorId', reason })
  const memberships = await db
    .selectFrom('users')
    .select('role')
    .where('orgId', 'in', orgIds)
    .where('id', '=', supervisorId)
    .execute()
  if (memberships.length === 0) {
    throw refuse('foreign_manager', "The manager belongs to none of this user's organisations")
  }
  if (!memberships.every(({ role }) => can(role, 'manageTeam'))) {
    throw refuse('not_a_manager', 'A manager must be a supervisor or an admin')
  }
  const seen = new Set([userId])
  for (let id: string | null = supervisorId; id; id = (await describeUser(db, id)).supervisorId) {
    if (seen.has(id)) throw refuse('manager_loop', 'That would make a loop of managers')
    seen.add(id)
  }
}

/**
 * Opens every organisation that the user is in or is joining. An admin must administer them all;
 * the operator, who has no caller, may change anyone.
 */
export async function withUserOrganisations<Result>(
  server: ServerContext,
  admin: Caller | null,
  { userId, joining = [] }: { userId?: string; joining?: readonly string[] },
  work: (orgs: OrgWriter[], db: Database) => Promise<Result>,
): Promise<Result> {
  const current = userId ? await orgIdsOf(server.db, userId) : []
  const administered = admin ? await orgIdsOf(server.db, admin.id) : current
  const shared = current.filter((id) => administered.includes(id))
  if (userId && shared.length === 0) throw new Refusal('not_found', 'No such user')
  if (shared.length < current.length) {
    throw new Refusal('forbidden', 'This user also belongs to an organisation that is not yours', {
      reason: 'shared_user',
    })
  }
  if (admin) {
    // One lapsed organisation must not keep an admin from, say, deactivating someone.
    const named = joining.filter((id) => !current.includes(id))
    for (const orgId of named) await findMember(server.db, admin, orgId)
  }
  return server.store.transact(async (open, db) => {
    const orgs = []
    for (const orgId of [...new Set([...current, ...joining])].sort()) orgs.push(await open(orgId))
    if (userId && String(await orgIdsOf(db, userId)) !== String(current)) {
      throw new Refusal('conflict', 'Someone else has just changed this user. Try again', {
        reason: 'user_changed_meanwhile',
      })
    }
    return work(orgs, db)
  }, admin?.id)
}

export async function createUser(
  server: ServerContext,
  admin: Caller | null,
  user: NewUser | (NewAccount & Pick<NewUser, 'orgIds'>),
) {
  const passwordHash = 'passwordHash' in user ? user.passwordHash : await hash(user.password)
  return withUserOrganisations(server, admin, { joining: user.orgIds }, async (orgs, db) => {
    const id = await insertAccount(db, { ...user, passwordHash })
    for (const org of orgs) await mirrorMember(org, id, true)
    await checkSupervisor(db, id)
    const after = await describeUser(db, id)
    for (const org of orgs) await audit(org, { action: 'user_created', subjectId: id, after })
    return after
  })
}

export async function changeUser(
  server: ServerContext,
  admin: Caller | null,
  userId: string,
  { password, orgIds, ...fields }: UserChanges,
) {
  const passwordHash = password && (await hash(password))
  return withUserOrganisations(server, admin, { userId, joining: orgIds }, async (orgs, db) => {
    const before = await describeUser(db, userId)
    if (fields.login && fields.login !== before.login) {
      const holder = db.selectFrom('accounts').select('id').where('login', '=', fields.login)
      if (await holder.executeTakeFirst()) throw loginTaken(fields.login)
    }
    await db
      .updateTable('accounts')
      .set({
        ...fields,
        id: userId,
        passwordHash,
        ...(fields.messengerChatId === '' && { messengerChatId: null }),
      })
      .where('id', '=', userId)
      .execute()
    for (const org of orgs) await mirrorMember(org, userId, orgIds?.includes(org.orgId) ?? true)
    if (orgIds || fields.supervisorId) await checkSupervisor(db, userId)
    if (password || fields.active === false) {
      await endSessions(db, userId)
      await db.deleteFrom('oneTimeCodes').where('userId', '=', userId).execute()
    }
    if (fields.active === false)
      await db.deleteFrom('invites').where('userId', '=', userId).execute()
    dropSockets(server, orgs, userId)

    const after = await describeUser(db, userId)
    const action = password ? 'password_set' : 'user_changed'
    for (const org of orgs) await audit(org, { action, subjectId: userId, before, after })
    return after
  })
}

export function resetDevice(server: ServerContext, admin: Caller | null, userId: string) {
  return withUserOrganisations(server, admin, { userId }, async (orgs, db) => {
    const { deviceId } = await describeUser(db, userId)
    await db
      .updateTable('accounts')
      .set({ deviceId: null, deviceName: null })
      .where('id', '=', userId)
      .execute()
    await endSessions(db, userId)
    dropSockets(server, orgs, userId)
    for (const org of orgs) {
      await audit(org, { action: 'device_reset', subjectId: userId, before: { deviceId } })
    }
  })
}
