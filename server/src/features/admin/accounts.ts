import type { Account } from '@sales/domain/protocol/admin'
import { Refusal } from '@sales/domain/protocol/refusal'
import { groupBy } from '@sales/domain/rules/grouping'
import type { ServerContext } from '../../context'
import { subscribedOrganisationsOf, type Caller, type Member } from '../access/callers'
import { orgIdsOf } from './users'

/** A phone reports to each organisation apart, so its figures are summed over `orgIds`. */
async function loadAccounts(
  { db, now }: ServerContext,
  admin: Caller,
  orgIds: readonly string[],
  userId?: string,
): Promise<Account[]> {
  const everyone = db.selectFrom('users').select('id').where('orgId', 'in', orgIds)
  const wanted = userId ? everyone.where('id', '=', userId) : everyone
  const administered = await orgIdsOf(db, admin.id)
  const accounts = await db
    .selectFrom('accounts')
    .select(['id', 'login', 'name', 'role', 'active', 'supervisorId'])
    .select(['messengerChatId', 'lockedUntil', 'deviceId', 'deviceName'])
    .where('id', 'in', wanted)
    .orderBy('name')
    .execute()
  const memberships = await db
    .selectFrom('users')
    .leftJoin('phoneContacts as contact', (join) =>
      join.onRef('contact.orgId', '=', 'users.orgId').onRef('contact.userId', '=', 'users.id'),
    )
    .select(['users.id', 'users.orgId', 'lastContactAt', 'unsent', 'unsentSince'])
    .where('users.id', 'in', wanted)
    .execute()
  const byUser = groupBy(memberships, ({ id }) => id)

  return accounts.map(({ messengerChatId, lockedUntil, ...account }) => {
    const own = byUser.get(account.id) ?? []
    const reports = own.filter(
      ({ orgId, lastContactAt }) => lastContactAt && orgIds.includes(orgId),
    )
    const moments = (key: 'lastContactAt' | 'unsentSince') =>
      reports.flatMap((report) => report[key] ?? []).sort()
    const common = own.map(({ orgId }) => orgId).filter((id) => administered.includes(id))
    return {
      ...account,
      orgIds: common,
      shared: common.length < own.length,
      messengerLinked: Boolean(messengerChatId),
      lockedUntil: lockedUntil && lockedUntil > now().toISOString() ? lockedUntil : null,
      lastContactAt: moments('lastContactAt').at(-1) ?? null,
      unsent:
        reports.length > 0 ? reports.reduce((sum, { unsent }) => sum + (unsent ?? 0), 0) : null,
      unsentSince: moments('unsentSince')[0] ?? null,
    }
  })
}

export const listAccounts = (server: ServerContext, admin: Member) =>
  loadAccounts(server, admin, [admin.orgId])

export async function findAccount(server: ServerContext, admin: Caller, userId: string) {
  const open = await subscribedOrganisationsOf(server.db, admin.id)
  const [account] = await loadAccounts(
    server,
    admin,
    open.map(({ id }) => id),
    userId,
  )
  if (!account) throw new Refusal('not_found', 'No such user')
  return account
}
