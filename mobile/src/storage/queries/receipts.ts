import type { Row } from '@sales/domain/entities/registry'
import { ownDelivery, weighDelivery } from '@sales/domain/rules/delivery'
import { soldQtyOf } from '@sales/domain/rules/ordering'
import { returnedValue } from '@sales/domain/rules/stops'

import type { Workspace } from '../workspace'
import { loadLinkedDocuments } from './linkedDocuments'
import { findLinkedOrder } from './payments'

/** The goods of the linked order as the customer gets them, and what went back before the payment. */
async function findPaidGoods(workspace: Workspace, { orderId, postedAt }: Row<'payments'>) {
  const order = await findLinkedOrder(workspace, orderId)
  if (!order) return { lines: [], returned: 0 }
  const { deliveries, returns } = (await loadLinkedDocuments(workspace, [order]))(order.id)
  // The order's own lines learn of a delivery only from the server.
  const delivery = ownDelivery(order, deliveries)
  const handedOver = delivery && weighDelivery(order.lines, delivery.lines).perLine
  return {
    lines: order.lines
      .map((line, index) => ({ ...line, qty: handedOver?.[index] ?? soldQtyOf(line) }))
      .filter(({ qty }) => qty > 0),
    returned: returnedValue(returns.filter((each) => (each.postedAt ?? '') <= (postedAt ?? ''))),
  }
}

/** What a receipt holds beyond the payment's own row. */
export async function loadReceiptFacts(workspace: Workspace, payment: Row<'payments'>) {
  const printed = await workspace.db
    .selectFrom('printedReceipts')
    .select('revision')
    .where('id', '=', payment.id)
    .executeTakeFirst()
  // A corrected payment keeps the old row's mark until it is pulled, but is a new receipt.
  const isCopy =
    printed?.revision === payment.revision ||
    (payment.receiptPrinted && (!printed || payment.status !== 'queued'))
  return { isCopy, ...(await findPaidGoods(workspace, payment)) }
}
