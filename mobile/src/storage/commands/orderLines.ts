import { MAX_LINES, type OrderLine } from '@sales/domain/entities/orders'
import type { Row } from '@sales/domain/entities/registry'
import { Refusal } from '@sales/domain/protocol/refusal'
import { draftTotal, repriceLine } from '@sales/domain/rules/drafting'
import { checkMarkCodes, parseMarkCode } from '@sales/domain/rules/marking'
import { MAX_MONEY, sumQuantities } from '@sales/domain/rules/money'

import { findDocument, updateDraft } from '../documents'
import { findOffer, quoteAt, type Offer } from '../queries/catalogue'
import { inTransaction, type Workspace } from '../workspace'

/** Runs a change in one transaction with the reading of the order that it is based on. */
export function withOrder<Result>(
  workspace: Workspace,
  id: string,
  change: (workspace: Workspace, order: Row<'orders'>) => Promise<Result>,
): Promise<Result> {
  return inTransaction(workspace, async (inner) => {
    const order = await findDocument(inner, 'order', id)
    if (!order) throw new Refusal('not_found', 'No such order')
    return change(inner, order)
  })
}

export function saveLines(workspace: Workspace, id: string, lines: OrderLine[]) {
  const total = draftTotal(lines)
  if (lines.length > MAX_LINES || total > MAX_MONEY) {
    throw new Refusal('order_too_large', 'The order has too many lines or too large a total')
  }
  return updateDraft(workspace, 'order', id, { lines, total })
}

/** Null where the customer has no price for that quantity. */
export function newLine(offer: Offer, qty: number): OrderLine | null {
  const quote = quoteAt(offer, qty)
  return (
    quote && { productId: offer.id, name: offer.name, unit: offer.unit, qty, price: quote.price }
  )
}

type Amount = Pick<OrderLine, 'qty' | 'markCodes'>

/** Adds, changes or removes one product's line. Only that line is priced, however long the order. */
function changeLine(
  workspace: Workspace,
  id: string,
  productId: string,
  amountOf: (line: OrderLine | undefined, offer: Offer | null) => Amount,
) {
  return withOrder(workspace, id, async (inner, { lines, contractId }) => {
    const offer = await findOffer(inner, productId, contractId)
    const line = lines.find((each) => each.productId === productId)
    const amount = amountOf(line, offer)
    if (amount.qty === 0) {
      await saveLines(
        inner,
        id,
        lines.filter((each) => each !== line),
      )
      return null
    }
    const priced = line
      ? repriceLine(line, quoteAt(offer, amount.qty)?.price ?? null, 'quantity')
      : offer && newLine(offer, amount.qty)
    if (!priced) throw new Refusal('no_price', 'The product has no price for this customer')
    const changed = { ...priced, ...amount }
    await saveLines(
      inner,
      id,
      line ? lines.map((each) => (each === line ? changed : each)) : [...lines, changed],
    )
    return changed
  })
}

const markRefusal = (reason: string) =>
  new Refusal('mark_codes', 'Each unit needs its own mark code', { reason: `mark_${reason}` })

/** Zero removes the line. Marked goods are counted by their codes instead. */
export function setQuantity(workspace: Workspace, id: string, productId: string, qty: number) {
  return changeLine(workspace, id, productId, (_, offer) => {
    if (offer?.isMarked && qty > 0) throw markRefusal('not_a_mark')
    return { qty, markCodes: null }
  })
}

/** One more unit of the product, which for marked goods is the very unit that was scanned. */
export function addScannedUnit(workspace: Workspace, id: string, productId: string, scan: string) {
  return changeLine(workspace, id, productId, (line, product) => {
    if (!product?.isMarked) return { qty: sumQuantities([line?.qty ?? 0, 1]), markCodes: null }
    const mark = parseMarkCode(scan)
    const markCodes = [...(line?.markCodes ?? []), mark.ok ? mark.code : scan]
    const amount = { qty: markCodes.length, markCodes }
    const problem = checkMarkCodes([{ product, ...amount }])
    if (problem) throw markRefusal(problem.reason)
    return amount
  })
}

export function removeMarkCode(workspace: Workspace, id: string, productId: string, code: string) {
  return changeLine(workspace, id, productId, (line) => {
    const markCodes = (line?.markCodes ?? []).filter((each) => each !== code)
    return { qty: markCodes.length, markCodes }
  })
}
