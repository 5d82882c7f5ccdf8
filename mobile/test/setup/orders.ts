import { totalOf } from '@sales/domain/rules/money'

import { createDraft, postDocument } from '../../src/storage/documents'

/** A draft under the sample contract, with milk at 95.00 unless told otherwise. */
export function draftOrder(phone, { qty = 3, price = 9500, productId = 'milk', ...fields } = {}) {
  const lines = [{ productId, qty, price, name: productId, unit: null }]
  return createDraft(phone.workspace, 'order', {
    customerId: 'shop',
    contractId: 'shop-contract',
    deliveryDate: '2030-01-01',
    lines,
    total: totalOf(lines),
    ...fields,
  })
}

/** Queues an order without the phone's own checks, so that the server's can be seen. */
export async function queueOrder(phone, fields = {}) {
  const id = await draftOrder(phone, fields)
  await postDocument(phone.workspace, 'order', id)
  return id
}
