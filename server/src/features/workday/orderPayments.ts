import { stands } from '@sales/domain/rules/cash'
import type { OrgWriter } from '../../storage/orgWriter'

/** A forwarder sees no colleague's payment, so without this a prepaid order would be collected twice. */
export async function listPaymentsOn(org: OrgWriter, orderIds: (string | null | undefined)[]) {
  const orders = await org.findMany(
    'orders',
    orderIds.flatMap((id) => id ?? []),
  )
  if (orders.size === 0) return
  const payments = await org.findBy('payments', 'orderId', orders.keys())
  const standing = payments.filter(stands).sort((a, b) => (a.id < b.id ? -1 : 1))
  const patches = [...orders.values()].map(({ id, customerId }) => ({
    id,
    paidBy: standing
      .filter((payment) => payment.orderId === id && payment.customerId === customerId)
      .map(({ id, amount }) => ({ id, amount })),
  }))
  await org.patch('orders', patches, orders)
}
