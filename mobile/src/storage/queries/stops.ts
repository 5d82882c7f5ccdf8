import { addDays, type Day } from '@sales/domain/rules/calendar'
import { standingOfStop } from '@sales/domain/rules/stops'

import { todayIn, type Workspace } from '../workspace'
import { loadLinkedDocuments } from './linkedDocuments'
import { listed } from './matching'

async function stopsOf(workspace: Workspace, orderIds: readonly string[], today: Day) {
  const { db } = workspace
  const orders = await db
    .selectFrom('orders')
    .selectAll()
    .where('id', 'in', listed(orderIds))
    .execute()
  const customers = await db
    .selectFrom('customers')
    .select(['id', 'name', 'address', 'geo', 'contacts'])
    .where('id', 'in', listed(orders.map(({ customerId }) => customerId)))
    .execute()
  const linkedTo = await loadLinkedDocuments(workspace, orders)

  const customerById = new Map(customers.map((customer) => [customer.id, customer]))
  return orders.map((order) => {
    const linked = linkedTo(order.id)
    return {
      order,
      customer: customerById.get(order.customerId),
      ...linked,
      ...standingOfStop(order, linked, today),
    }
  })
}
export type Stop = Awaited<ReturnType<typeof stopsOf>>[number]

export async function findStop(workspace: Workspace, orderId: string): Promise<Stop | null> {
  return (await stopsOf(workspace, [orderId], todayIn(workspace)))[0] ?? null
}

const rankOf = ({ state, due }: Stop) => (state === 'waiting' ? 0 : due > 0 ? 1 : 2)

/** All that is undelivered, and what was done since yesterday. Work to do comes first. */
export async function listStops(workspace: Workspace, today: Day): Promise<Stop[]> {
  const { db, me } = workspace
  const yesterday = addDays(today, -1)
  const ids = await db
    .selectFrom('orders')
    .select('id')
    .where('status', 'in', ['accepted', 'rejected'])
    .where('forwarderId', '=', me.id)
    .where((eb) => eb('status', '=', 'accepted').or('deliveryDate', '>=', yesterday))
    // A plain union would read every delivery ever made, to have them in order of id.
    .unionAll(
      db.selectFrom('deliveries').select('orderId as id').where('postedDay', '>=', yesterday),
    )
    .execute()
  const stops = await stopsOf(
    workspace,
    ids.map(({ id }) => id),
    today,
  )
  return stops.sort(
    (a, b) =>
      rankOf(a) - rankOf(b) ||
      a.order.deliveryDate.localeCompare(b.order.deliveryDate) ||
      a.order.customerName.localeCompare(b.order.customerName),
  )
}

export async function countStopsLeft(workspace: Workspace): Promise<number> {
  const today = todayIn(workspace)
  const stops = await listStops(workspace, today)
  return stops.filter(({ state, day }) => state === 'waiting' && day === today).length
}
