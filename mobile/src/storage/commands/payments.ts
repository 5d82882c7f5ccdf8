import type { Row } from '@sales/domain/entities/registry'
import { cashIn } from '@sales/domain/rules/cash'
import { sql } from 'kysely'

import { findDocument, postDocument, saveDraft } from '../documents'
import { inTransaction, type Workspace } from '../workspace'

export type PaymentFields = Pick<
  Row<'payments'>,
  'id' | 'customerId' | 'orderId' | 'method' | 'amount'
>

export function savePayment(workspace: Workspace, fields: PaymentFields): Promise<void> {
  return saveDraft(workspace, 'payment', fields.id, fields)
}

/** Cash is noted apart from the payment, so that it stays counted whatever becomes of that. */
export function postPayment(workspace: Workspace, fields: PaymentFields): Promise<void> {
  return inTransaction(workspace, async (inner) => {
    const { id } = fields
    await savePayment(inner, fields)
    await postDocument(inner, 'payment', id)
    const amount = cashIn(fields)
    if (amount === 0) return
    const customerName = (await findDocument(inner, 'payment', id))?.customerName ?? ''
    await inner.db
      .insertInto('postedCash')
      .values({ id, customerName, amount })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet({ amount: sql`max(amount, ${amount})` }),
      )
      .execute()
  })
}
