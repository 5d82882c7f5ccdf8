import type { Row } from '@sales/domain/entities/registry'
import { Refusal } from '@sales/domain/protocol/refusal'
import { totalOf } from '@sales/domain/rules/money'
import { findOrderProblem } from '@sales/domain/rules/ordering'

import { postDocument, updateDraft } from '../documents'
import { offersById } from '../queries/catalogue'
import { findBuyer, findCreditStanding } from '../queries/orders'
import { todayIn, type Workspace } from '../workspace'
import { withOrder } from './orderLines'
import { repriceDraft } from './repricing'

async function findRefusal(workspace: Workspace, order: Row<'orders'>): Promise<Refusal | null> {
  const { lines, contractId } = order
  const day = todayIn(workspace)
  if (lines.length === 0) return new Refusal('order_empty', 'The order has no lines')
  if (order.deliveryDate < day)
    return new Refusal('delivery_date_past', 'The delivery date has passed')

  const customer = (await findBuyer(workspace, order.customerId)) ?? undefined
  const products = await offersById(
    workspace,
    lines.map(({ productId }) => productId),
    contractId,
  )
  const specialPrices = new Set(
    [...products.values()].flatMap(({ terms }) => terms?.specialPrices ?? []),
  )
  const problem = findOrderProblem(
    { lines, total: totalOf(lines) },
    {
      customer,
      contract: customer?.contracts.find(({ id }) => id === contractId),
      products,
      specialPrices: [...specialPrices],
      ...(await findCreditStanding(workspace, order)),
      day,
    },
  )
  if (problem) {
    const name = 'line' in problem ? lines[problem.line]?.name : undefined
    const reason = name === undefined ? undefined : `${problem.code}_in_line`
    return new Refusal(problem.code, 'The order cannot be posted', { ...problem, name, reason })
  }
  return lines.some(({ unpriced }) => unpriced)
    ? new Refusal('prices_loading', 'Prices are still being loaded')
    : null
}

/**
 * Checks and queues in one transaction, so that two orders cannot both take the last of a limit.
 * No price goes out unseen: if one has just moved, the draft is repriced and the post refused.
 */
export async function postOrder(workspace: Workspace, id: string): Promise<void> {
  const refusal = await withOrder(workspace, id, async (inner, order) => {
    await updateDraft(inner, 'order', id, {})
    if (await repriceDraft(inner, order)) return new Refusal('prices_moved', 'Prices have changed')
    const found = await findRefusal(inner, order)
    if (found) return found
    const lines = order.lines.map(({ moved, unpriced, ...line }) => line)
    await updateDraft(inner, 'order', id, { lines })
    await postDocument(inner, 'order', id)
    return null
  })
  if (refusal) throw refusal
}
