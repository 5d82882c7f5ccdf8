import { stands } from '@sales/domain/rules/cash'
import { DELIVERY_FLAGGED } from '@sales/domain/rules/delivery'
import { requireCustomerOrOrder, type DocumentKind } from '../documents/kind'

export const paymentKind: DocumentKind<'payment'> = {
  cancellable: true,

  async examine(org, { author, body: { customerId, orderId } }) {
    await requireCustomerOrOrder(org, author, { customerId, orderId })
    const deliveries = await org.findBy('deliveries', 'orderId', orderId ? [orderId] : [])
    const isFlagged = deliveries.some(
      (delivery) =>
        delivery.authorId === author.id && stands(delivery) && delivery.flags.length > 0,
    )
    return { fields: { customerId, flags: isFlagged ? [DELIVERY_FLAGGED] : [] } }
  },

  debtEffect: ({ amount }) => -amount,
}
