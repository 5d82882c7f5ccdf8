import type { Row } from '@sales/domain/entities/registry'
import { deliveryRefusal } from '@sales/domain/protocol/deliveryRefusal'
import { Refusal } from '@sales/domain/protocol/refusal'
import { orderValue } from '@sales/domain/rules/credit'
import { countedDelivery, judgeDelivery, weighDelivery } from '@sales/domain/rules/delivery'
import { isAccepted } from '@sales/domain/rules/lifecycle'
import type { OrgWriter } from '../../storage/orgWriter'
import { setDebtEffect } from '../documents/debt'
import { requireEverHeld, type DocumentKind } from '../documents/kind'

async function otherDeliveries(org: OrgWriter, { id, orderId }: { id: string; orderId: string }) {
  const deliveries = await org.findBy('deliveries', 'orderId', [orderId])
  return deliveries.filter((delivery) => delivery.id !== id)
}

/**
 * Brings an order in line with its deliveries. A shortfall lowers the order's own share of the
 * debt, so it counts once, whether the order is invoiced before or after.
 */
async function updateOrder(org: OrgWriter, changed: Row<'deliveries'>) {
  const order = await org.find('orders', changed.orderId)
  if (!order || !isAccepted(order.status)) return
  const delivery = countedDelivery([...(await otherDeliveries(org, changed)), changed])
  const weighed = delivery && weighDelivery(order.lines, delivery.lines)
  const updated: Row<'orders'> = {
    ...order,
    status: delivery ? 'delivered' : 'accepted',
    lines: order.lines.map(({ deliveredQty, ...line }, index) =>
      weighed ? { ...line, deliveredQty: weighed.perLine[index] } : line,
    ),
    shortfall: weighed && delivery.status === 'accepted' ? weighed.shortfall : 0,
  }
  await org.patch('orders', [updated])
  if (order.invoiced && updated.shortfall !== order.shortfall) {
    await setDebtEffect(org, order, orderValue(updated))
  }
}

export const deliveryKind: DocumentKind<'delivery'> = {
  async examine(org, { author, body }) {
    await requireEverHeld(org, author, 'orders', body.orderId)
    const order = await org.find('orders', body.orderId)
    if (!order) throw new Refusal('not_deliverable', 'That order no longer exists')
    const earlier = await otherDeliveries(org, body)
    const verdict = judgeDelivery({ ...body, authorId: author.id }, order, earlier)
    if ('problem' in verdict) throw deliveryRefusal(verdict.problem)
    const { customerId, customerName } = order
    return { fields: { ...verdict, customerId, customerName }, forBackOffice: { customerId } }
  },

  onStored: updateOrder,
  onAnswer: updateOrder,
}
