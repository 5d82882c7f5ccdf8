import { enqueueRequest } from '../outbox'
import { inTransaction, type Workspace } from '../workspace'

/** Call it only once the printer has taken the last byte. It goes up after the payment itself. */
export function markReceiptPrinted(
  workspace: Workspace,
  { id, revision }: { id: string; revision: number },
) {
  return inTransaction(workspace, async (inner) => {
    await inner.db.replaceInto('printedReceipts').values({ id, revision }).execute()
    await inner.db
      .updateTable('payments')
      .set({ receiptPrinted: true })
      .where('id', '=', id)
      .where('revision', '=', revision)
      .execute()
    await enqueueRequest(inner, id, { path: `/payments/${id}/printed`, body: { revision } })
  })
}

/** Puts back the marks that a pull has overwritten: the server has yet to hear, or has lost them. */
export async function restorePrintedMarks(workspace: Workspace) {
  const overwritten = await workspace.db
    .selectFrom('printedReceipts as printed')
    .innerJoin('payments as payment', 'payment.id', 'printed.id')
    .select(['printed.id', 'printed.revision'])
    .whereRef('payment.revision', '=', 'printed.revision')
    .where('payment.receiptPrinted', '=', false)
    .execute()
  for (const payment of overwritten) await markReceiptPrinted(workspace, payment)
}
