import { invalidAt } from '@sales/domain/protocol/refusal'
import { stands } from '@sales/domain/rules/cash'
import { DELIVERY_FLAGGED } from '@sales/domain/rules/delivery'
import { requireEverHeld, type DocumentKind } from '../documents/kind'
import { lastKnownName } from './customerName'

export const paymentKind: DocumentKind<'payment'> = {
  cancellable: true,

  async examine(org, { author, body: { customerId, orderId } }) {
    await requireEverHeld(org, author, 'customers', customerId)
    // The order may be unknown, having been refused on its way here. The money was still taken.
    const order = orderId ? await org.find('orders', orderId) : undefined
    if (order) await requireEverHeld(org, author, 'orders', order.id)
    if (order && order.customerId !== customerId) {
      throw invalidAt(['orderId'], 'That order belongs to another customer')
    }
    const deliveries = order ? await org.findBy('deliveries', 'orderId', [order.id]) : []
    const isFlagged = deliveries.some(
      (delivery) =>
        delivery.authorId === author.id && stands(delivery) && delivery.flags.length > 0,
    )
    const customerName = await lastKnownName(org, customerId)
    return { fields: { customerId, customerName, flags: isFlagged ? [DELIVERY_FLAGGED] : [] } }
  },

  debtEffect: ({ amount }) => -amount,
}
