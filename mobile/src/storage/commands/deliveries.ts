import type { Row } from '@sales/domain/entities/registry'
import { deliveryRefusal } from '@sales/domain/protocol/deliveryRefusal'
import { Refusal } from '@sales/domain/protocol/refusal'
import {
  dueTotalOf,
  judgeDelivery,
  weighDelivery,
  type Attempt,
} from '@sales/domain/rules/delivery'

import { createDraft, deleteDocument, postDocument, updateDraft } from '../documents'
import { findStop, type Stop } from '../queries/stops'
import { inTransaction, type Workspace } from '../workspace'

export type Outcome = Pick<Attempt, 'outcome' | 'lines' | 'reason'>

async function requireStop(workspace: Workspace, orderId: string): Promise<Stop> {
  const stop = await findStop(workspace, orderId)
  if (!stop) throw new Refusal('not_found', 'No such order')
  return stop
}

/** After a rejection it is the same document's next revision, so that no rejected one lingers. */
async function saveDelivery(
  workspace: Workspace,
  { order, unfinished }: Stop,
  {
    outcome,
    reason,
    lines,
    total,
  }: Pick<Outcome, 'outcome' | 'reason'> & Pick<Row<'deliveries'>, 'lines' | 'total'>,
): Promise<string> {
  const fields = {
    orderId: order.id,
    customerId: order.customerId,
    customerName: order.customerName,
    outcome,
    reason: reason?.trim() || null,
    lines,
    total,
    dueTotal: dueTotalOf(order.lines),
  }
  if (!unfinished) return createDraft(workspace, 'delivery', fields)
  await updateDraft(workspace, 'delivery', unfinished.id, fields)
  return unfinished.id
}

/** Keeps a partial delivery as it is typed. One that is back at the full order leaves no draft. */
export function savePartialDelivery(
  workspace: Workspace,
  orderId: string,
  typed: Pick<Outcome, 'lines' | 'reason'>,
): Promise<void> {
  return inTransaction(workspace, async (inner) => {
    const stop = await requireStop(inner, orderId)
    if (!stop.isOpen) return
    const { lines, total, isShort } = weighDelivery(stop.order.lines, typed.lines ?? [])
    const id = await saveDelivery(inner, stop, { ...typed, outcome: 'delivered', lines, total })
    if (!isShort && !stop.unfinished?.postedAt) await deleteDocument(inner, 'delivery', id)
  })
}

export function recordDelivery(
  workspace: Workspace,
  orderId: string,
  attempt: Outcome,
): Promise<string> {
  return inTransaction(workspace, async (inner) => {
    const stop = await requireStop(inner, orderId)
    const verdict = judgeDelivery(
      { ...attempt, authorId: inner.me.id },
      stop.order,
      stop.deliveries,
    )
    if ('problem' in verdict) throw deliveryRefusal(verdict.problem)

    const id = await saveDelivery(inner, stop, { ...attempt, ...verdict })
    await postDocument(inner, 'delivery', id)
    return id
  })
}
