import { stands } from '@sales/domain/rules/cash'
import type { OrgWriter } from '../../storage/orgWriter'

/** A forwarder sees no colleague's payment, so without this a prepaid order would be collected twice. */
export async function listPaymentsOn(org: OrgWriter, orderIds: (string | null | undefined)[]) {
  const ids = orderIds.flatMap((id) => id ?? [])
  const orders = await org.pickBy('orders', 'id', ids, ['id', 'customerId', 'paidBy'])
  const payments = await org.findBy('payments', 'orderId', ids)
  const standing = payments.filter(stands).sort((a, b) => (a.id < b.id ? -1 : 1))
  const patches = orders.flatMap(({ id, customerId, paidBy: listed }) => {
    const paidBy = standing
      .filter((payment) => payment.orderId === id && payment.customerId === customerId)
      .map(({ id, amount }) => ({ id, amount }))
    return listed.length + paidBy.length > 0 ? { id, paidBy } : []
  })
  await org.patch('orders', patches)
}
