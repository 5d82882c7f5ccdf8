import { randomUUID } from 'node:crypto'
import { ok } from './people'

/** An accepted order for 10 of milk at 95.00, in the forwarder's hands. */
export async function dispatchOrder({ agent, backOffice }, result = {}, fields = {}) {
  const order = agent.order({ lines: [{ productId: 'milk', qty: 10, price: '95.00' }], ...fields })
  ok(await agent.upload('order', order))
  await backOffice.accept(order, { forwarderLogin: 'forwarder', ...result })
  return order
}

export const deliveryOf = (user, order, qty, fields = {}) =>
  user.document({
    orderId: order.id,
    outcome: 'delivered',
    lines: [{ productId: 'milk', qty }],
    ...fields,
  })

export const paymentOf = (user, amount, fields = {}) =>
  user.document({ customerId: 'shop', method: 'cashRegister', amount, ...fields })

/** Uploads a document that must be taken, and returns its body. */
export async function posted(user, type, body) {
  ok(await user.upload(type, body))
  return body
}

export const debtOf = async ({ admin }) => (await admin.row('customers', 'shop')).debt

export const onHand = async (user) => (await user.row('cashBalances', user.id))?.onHand ?? '0.00'

export const handInOf = (user, expected, received, fields = {}) => ({
  id: randomUUID(),
  orgId: user.orgId,
  userId: user.id,
  expected,
  received,
  ...fields,
})

export const writeOffOf = ({ id, orgId }) => ({
  id: randomUUID(),
  orgId,
  paymentId: id,
  note: 'Mistake',
})
