import { addDays } from '@sales/domain/rules/calendar'
import { USUAL_ORDER_DEPTH, usualLines } from '@sales/domain/rules/drafting'
import { isEditable } from '@sales/domain/rules/lifecycle'

import { createDraft, updateDraft } from '../documents'
import { offersById } from '../queries/catalogue'
import { findBuyer, findOpenDraft, listRecentOrders } from '../queries/orders'
import { inTransaction, todayIn, type Workspace } from '../workspace'
import { newLine, saveLines, withOrder } from './orderLines'
import { linesAtPresentPrices, repriceDraft } from './repricing'

const tomorrow = (workspace: Workspace) => addDays(todayIn(workspace), 1)

export async function startOrder(workspace: Workspace, customerId: string): Promise<string> {
  const contractId = (await findBuyer(workspace, customerId))?.usualContract?.id ?? null
  const deliveryDate = tomorrow(workspace)
  return createDraft(workspace, 'order', { customerId, contractId, deliveryDate })
}

/** Changes the customer's latest draft, beginning one if need be and dropping one left empty. */
export function inOpenDraft<Result>(
  workspace: Workspace,
  customerId: string,
  change: (workspace: Workspace, id: string) => Promise<Result>,
): Promise<Result> {
  return inTransaction(workspace, async (inner) => {
    const id = (await findOpenDraft(inner, customerId))?.id ?? (await startOrder(inner, customerId))
    const result = await change(inner, id)
    await dropEmptyDrafts(inner, id)
    return result
  })
}

/** Readies a draft or a rejected order for the editor: today's prices, and no trace of an answer. */
export function resumeOrder(workspace: Workspace, id: string): Promise<void> {
  return withOrder(workspace, id, async (inner, order) => {
    if (order.authorId !== inner.me.id || !isEditable(order.status) || order.deletedAt) return
    const lines = order.lines.map(({ expectedPrice, confirmedQty, deliveredQty, ...line }) => line)
    const draft = {
      lines,
      contractId:
        order.contractId ?? (await findBuyer(inner, order.customerId))?.usualContract?.id ?? null,
      deliveryDate: order.deliveryDate < todayIn(inner) ? tomorrow(inner) : order.deliveryDate,
    }
    const unanswered = { confirmedTotal: null, shortfall: 0, invoiced: false, forwarderId: null }
    const isReady =
      order.postedAt === null &&
      draft.contractId === order.contractId &&
      draft.deliveryDate === order.deliveryDate
    if (!isReady) await updateDraft(inner, 'order', id, { ...draft, ...unanswered })
    await repriceDraft(inner, { id, ...draft })
  })
}

/** Moves a draft to another contract, or to another customer's usual one, and reprices it. */
export function changeBuyer(
  workspace: Workspace,
  id: string,
  customerId: string,
  chosenId?: string,
) {
  return withOrder(workspace, id, async (inner, order) => {
    const contractId = chosenId ?? (await findBuyer(inner, customerId))?.usualContract?.id ?? null
    await updateDraft(inner, 'order', id, { customerId, contractId })
    await saveLines(inner, id, await linesAtPresentPrices(inner, { ...order, contractId }))
  })
}

export type OrderPattern = 'usual' | 'last'

/** The names of what could not be added. */
export interface LeftOut {
  notOnSale: string[]
  toScan: string[]
}

/** Adds what the customer ordered before, at today's prices. Null if they have ordered nothing. */
export function fillOrder(workspace: Workspace, id: string, pattern: OrderPattern) {
  return withOrder(workspace, id, async (inner, order): Promise<LeftOut | null> => {
    const depth = pattern === 'usual' ? USUAL_ORDER_DEPTH : 1
    const wanted = usualLines(await listRecentOrders(inner, order.customerId, depth))
    if (wanted.length === 0) return null
    const offers = await offersById(
      inner,
      wanted.map(({ productId }) => productId),
      order.contractId,
    )
    const present = new Set(order.lines.map(({ productId }) => productId))
    const lines = [...order.lines]
    const leftOut: LeftOut = { notOnSale: [], toScan: [] }
    for (const { productId, qty, name } of wanted.filter((each) => !present.has(each.productId))) {
      const offer = offers.get(productId)
      const line = offer && newLine(offer, qty)
      if (!line) leftOut.notOnSale.push(name)
      else if (offer.isMarked) leftOut.toScan.push(name)
      else lines.push(line)
    }
    await saveLines(inner, id, lines)
    return leftOut
  })
}

/** Removes one draft, or every draft, in which nothing was entered. */
export async function dropEmptyDrafts({ db }: Workspace, id?: string) {
  await db
    .deleteFrom('orders')
    .where('status', '=', 'draft')
    .where('postedAt', 'is', null)
    .where('comment', 'is', null)
    .where((eb) => eb(eb.fn('json_array_length', ['lines']), '=', 0))
    .$if(id !== undefined, (query) => query.where('id', '=', id ?? ''))
    .execute()
}
