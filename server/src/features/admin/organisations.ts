import { randomUUID } from 'node:crypto'
import type { NewUser, Organisation } from '@sales/domain/protocol/session'
import { hash } from '@node-rs/argon2'
import type { ServerContext } from '../../context'
import { rooms } from '../../realtime/realtime'
import { createCounters } from '../../storage/feed/counters'
import type { Database } from '../../storage/schema'
import { organisationsOf } from '../access/callers'
import { invoiceOpenOrders } from '../exchange/standalone/openOrders'
import { rerouteWaitingDocuments } from '../exchange/standalone/reroute'
import { audit } from './audit'
import { mirrorMember } from './membership'
import { insertAccount } from './users'

type NewOrganisation = Pick<Organisation, 'name' | 'timeZone' | 'currency'> &
  Partial<Pick<Organisation, 'backOffice' | 'cashFreesCredit'>>

type FirstAdmin = Pick<NewUser, 'login' | 'name' | 'password' | 'messengerChatId'>

/** The founder, an admin who exists or a new one, becomes its first member. */
export async function createOrganisation(
  { store, realtime }: ServerContext,
  settings: NewOrganisation,
  founder: { id: string } | FirstAdmin,
): Promise<{ id: string; adminId: string }> {
  const id = randomUUID()
  const first =
    'id' in founder ? founder : { ...founder, passwordHash: await hash(founder.password) }
  return store.transact(
    async (open, db) => {
      await db
        .insertInto('organisations')
        .values({ ...settings, id })
        .execute()
      await createCounters(db, id)
      const org = await open(id)
      const adminId =
        'id' in first ? first.id : await insertAccount(db, { ...first, role: 'admin' })
      await mirrorMember(org, adminId, true)
      await audit(org, { action: 'organisation_created', subjectId: id, after: settings })
      org.afterCommit(() => realtime.disconnect(rooms.account(adminId)))
      return { id, adminId }
    },
    'id' in founder ? founder.id : undefined,
  )
}

export async function changeOrganisation(
  server: ServerContext,
  orgId: string,
  changes: Partial<Omit<Organisation, 'id'>>,
  actorId?: string,
): Promise<Organisation> {
  const { store, realtime } = server
  let isSwitched = false
  const changed = await store.write(
    orgId,
    async (org) => {
      const before = org.organisation
      const after = { ...before, ...changes }
      await org.db.updateTable('organisations').set(after).where('id', '=', orgId).execute()
      await audit(org, { action: 'organisation_changed', subjectId: orgId, before, after })
      org.afterCommit(() => realtime.disconnect(rooms.organisation(orgId)))
      isSwitched = before.backOffice !== after.backOffice
      return after
    },
    actorId,
  )
  if (isSwitched) await rerouteWaitingDocuments(server, orgId)
  if (isSwitched && changed.backOffice === 'none') await invoiceOpenOrders(server, orgId)
  return changed
}

export async function listOrganisations(db: Database, adminId: string) {
  const organisations = await organisationsOf(db, adminId)
  const ids = organisations.map(({ id }) => id)
  const keys = await db
    .selectFrom('exchangeKeys')
    .select(['orgId', 'createdAt'])
    .where('orgId', 'in', ids)
    .execute()
  const staff = await db
    .selectFrom('users')
    .select((eb) => ['orgId', eb.fn.countAll<number>().as('count')])
    .where('orgId', 'in', ids)
    .where('active', '=', true)
    .groupBy('orgId')
    .execute()
  return organisations.map((organisation) => ({
    ...organisation,
    activeUsers: staff.find(({ orgId }) => orgId === organisation.id)?.count ?? 0,
    keyCreatedAt: keys.find(({ orgId }) => orgId === organisation.id)?.createdAt ?? null,
  }))
}
