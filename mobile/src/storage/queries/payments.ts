import { orderValue } from '@sales/domain/rules/credit'
import { ownDelivery } from '@sales/domain/rules/delivery'
import { balanceOfOrder } from '@sales/domain/rules/stops'

import { findDocument } from '../documents'
import type { Workspace } from '../workspace'
import { loadLinkedDocuments } from './linkedDocuments'

const ORDERS_OFFERED = 20

export const findLinkedOrder = async (workspace: Workspace, id: string | null) =>
  (id && (await findDocument(workspace, 'order', id))) || null

/** A customer with its latest orders, and always the one that a payment already names. */
export async function findPayer(workspace: Workspace, customerId: string, orderId: string | null) {
  const { db } = workspace
  const customer = await db
    .selectFrom('customers')
    .select(['name', 'debt'])
    .where('id', '=', customerId)
    .executeTakeFirst()
  const orders = await db
    .selectFrom('orders')
    .selectAll()
    .where('customerId', '=', customerId)
    .where((eb) => eb('status', 'not in', ['draft', 'rejected']).or('id', '=', orderId ?? ''))
    .orderBy((eb) => eb('id', '=', orderId ?? ''), 'desc')
    .orderBy('postedAt', 'desc')
    .limit(ORDERS_OFFERED)
    .execute()
  const linkedTo = await loadLinkedDocuments(workspace, orders)
  return {
    customer,
    orders: orders
      .sort((a, b) => (b.postedAt ?? '').localeCompare(a.postedAt ?? ''))
      .map((order) => {
        const linked = linkedTo(order.id)
        const value = ownDelivery(order, linked.deliveries)?.total ?? orderValue(order)
        return { ...order, value, unpaid: balanceOfOrder(order, value, linked).unpaid }
      }),
  }
}
