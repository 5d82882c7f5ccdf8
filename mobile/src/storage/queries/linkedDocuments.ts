import type { Row } from '@sales/domain/entities/registry'
import { groupBy } from '@sales/domain/rules/grouping'

import type { Workspace } from '../workspace'
import { listed } from './matching'

/** Returns a look-up of the payments, returns and own deliveries (newest first) of each order. */
export async function loadLinkedDocuments(
  { db, me }: Workspace,
  orders: readonly Pick<Row<'orders'>, 'id' | 'customerId'>[],
) {
  const ids = listed(orders.map(({ id }) => id))
  const deliveries = await db
    .selectFrom('deliveries')
    .selectAll()
    .where('orderId', 'in', ids)
    .where('authorId', '=', me.id)
    .where('deletedAt', 'is', null)
    .orderBy('postedAt', 'desc')
    .execute()
  const payments = await db.selectFrom('payments').selectAll().where('orderId', 'in', ids).execute()
  const returns = await db
    .selectFrom('returns')
    .select(['id', 'orderId', 'status', 'total', 'postedAt', 'deletedAt'])
    // Returns are indexed by customer, and not by order.
    .where('customerId', 'in', listed(orders.map(({ customerId }) => customerId)))
    .where('orderId', 'in', ids)
    .execute()

  const deliveriesOf = groupBy(deliveries, ({ orderId }) => orderId)
  const paymentsOf = groupBy(payments, ({ orderId }) => orderId)
  const returnsOf = groupBy(returns, ({ orderId }) => orderId)
  return (orderId: string) => ({
    deliveries: deliveriesOf.get(orderId) ?? [],
    payments: paymentsOf.get(orderId) ?? [],
    returns: returnsOf.get(orderId) ?? [],
  })
}
