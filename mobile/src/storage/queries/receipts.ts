import type { Row } from '@sales/domain/entities/registry'
import { soldQtyOf } from '@sales/domain/rules/ordering'

import type { Workspace } from '../workspace'

/** The goods of the linked order, in the quantities that the customer gets. */
async function listPaidLines({ db }: Workspace, orderId: string) {
  const order = await db
    .selectFrom('orders')
    .select('lines')
    .where('id', '=', orderId)
    .executeTakeFirst()
  return (order?.lines ?? [])
    .map((line) => ({ ...line, qty: soldQtyOf(line) }))
    .filter(({ qty }) => qty > 0)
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
  return { isCopy, lines: payment.orderId ? await listPaidLines(workspace, payment.orderId) : [] }
}
