import { orderValue } from '@sales/domain/rules/credit'
import { ownDelivery } from '@sales/domain/rules/delivery'
import { paidOn } from '@sales/domain/rules/stops'

import { findDocument } from '../documents'
import type { Workspace } from '../workspace'

const ORDERS_OFFERED = 20

export const findPayment = async (workspace: Workspace, id: string) =>
  (await findDocument(workspace, 'payment', id)) ?? null

export const findLinkedOrder = async (workspace: Workspace, id: string | null) =>
  (id && (await findDocument(workspace, 'order', id))) || null

/** A customer with its latest orders, and always the one that a payment already names. */
export async function findPayer({ db }: Workspace, customerId: string, orderId: string | null) {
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
  const ids = orders.map(({ id }) => id)
  const payments = await db.selectFrom('payments').selectAll().where('orderId', 'in', ids).execute()
  const deliveries = await db
    .selectFrom('deliveries')
    .selectAll()
    .where('orderId', 'in', ids)
    .execute()
  return {
    customer,
    orders: orders
      .sort((a, b) => (b.postedAt ?? '').localeCompare(a.postedAt ?? ''))
      .map((order) => {
        const onOrder = (document: { orderId: string | null }) => document.orderId === order.id
        const value = ownDelivery(order, deliveries.filter(onOrder))?.total ?? orderValue(order)
        return {
          ...order,
          value,
          unpaid: Math.max(0, value - paidOn(order, payments.filter(onOrder))),
        }
      }),
  }
}
