import { deliveryRefusal } from '@sales/domain/protocol/deliveryRefusal'
import { Refusal } from '@sales/domain/protocol/refusal'
import { dueTotalOf, judgeDelivery, type Attempt } from '@sales/domain/rules/delivery'
import { isEditable } from '@sales/domain/rules/lifecycle'

import { createDraft, postDocument, updateDraft } from '../documents'
import { findStop } from '../queries/stops'
import { inTransaction, type Workspace } from '../workspace'

export type Outcome = Pick<Attempt, 'outcome' | 'lines' | 'reason'>

/** After a rejection it is the same document's next revision, so that no rejected one lingers. */
export function recordDelivery(
  workspace: Workspace,
  orderId: string,
  attempt: Outcome,
): Promise<string> {
  return inTransaction(workspace, async (inner) => {
    const stop = await findStop(inner, orderId)
    if (!stop) throw new Refusal('not_found', 'No such order')
    const { order, deliveries } = stop
    const verdict = judgeDelivery({ ...attempt, authorId: inner.me.id }, order, deliveries)
    if ('problem' in verdict) throw deliveryRefusal(verdict.problem)

    const fields = {
      orderId,
      customerId: order.customerId,
      customerName: order.customerName,
      outcome: attempt.outcome,
      reason: attempt.reason?.trim() || null,
      lines: verdict.lines,
      total: verdict.total,
      dueTotal: dueTotalOf(order.lines),
    }
    const rejected = deliveries.find(({ status }) => isEditable(status))
    if (rejected) await updateDraft(inner, 'delivery', rejected.id, fields)
    const id = rejected?.id ?? (await createDraft(inner, 'delivery', fields))
    await postDocument(inner, 'delivery', id)
    return id
  })
}
