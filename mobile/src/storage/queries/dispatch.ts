import { MAX_ASSIGNED } from '@sales/domain/protocol/team'
import { can } from '@sales/domain/rules/access'
import { orderValue } from '@sales/domain/rules/credit'
import { matcherOf } from '@sales/domain/rules/search'
import { sql } from 'kysely'

import { todayIn, type Workspace } from '../workspace'
import { listTeam, supervisedIds } from './team'

/** Accepted orders that one of the team took or carries. */
function undelivered(workspace: Workspace) {
  const team = supervisedIds(workspace)
  return workspace.db
    .selectFrom('orders')
    .where('status', '=', 'accepted')
    .$if(!can(workspace.me.role, 'administer'), (query) =>
      query.where((eb) => eb('authorId', 'in', team).or('forwarderId', 'in', team)),
    )
}

export async function countUnassignedOrders(workspace: Workspace): Promise<number> {
  const row = await undelivered(workspace)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('forwarderId', 'is', null)
    .executeTakeFirstOrThrow()
  return row.count
}

/** By forwarder: all that they have yet to deliver, and how much of it is due by today. */
export async function forwarderLoads(workspace: Workspace) {
  const rows = await undelivered(workspace)
    .select((eb) => ['forwarderId', eb.fn.countAll<number>().as('count')])
    .select(sql<number>`sum(deliveryDate <= ${todayIn(workspace)})`.as('due'))
    .groupBy('forwarderId')
    .execute()
  return new Map(rows.map(({ forwarderId, ...load }) => [forwarderId, load]))
}

export async function listForwarders(workspace: Workspace) {
  const loads = await forwarderLoads(workspace)
  return (await listTeam(workspace, 'deliver'))
    .filter(({ active }) => active)
    .map(({ id, name }) => ({ id, name, load: loads.get(id)?.count ?? 0 }))
}

/** By delivery day, then by address, so that neighbours are ticked together. */
export async function listDispatchOrders(workspace: Workspace, assigned: boolean, typed: string) {
  const rows = await undelivered(workspace)
    .leftJoin('customers', 'customers.id', 'orders.customerId')
    .leftJoin('users', 'users.id', 'orders.forwarderId')
    .select(['orders.id', 'customerName', 'customers.address', 'backOfficeNumber', 'deliveryDate'])
    .select(['total', 'confirmedTotal', 'shortfall', 'forwarderId', 'users.name as forwarderName'])
    .where('forwarderId', assigned ? 'is not' : 'is', null)
    .orderBy('deliveryDate')
    .orderBy('forwarderName')
    .orderBy('customers.address')
    .execute()
  const matches = matcherOf(typed)
  return rows
    .filter(({ customerName, address, backOfficeNumber, forwarderName }) =>
      matches([customerName, address, backOfficeNumber, forwarderName].join(' ')),
    )
    .slice(0, MAX_ASSIGNED)
    .map((order) => ({ ...order, value: orderValue(order) }))
}
export type DispatchOrder = Awaited<ReturnType<typeof listDispatchOrders>>[number]
