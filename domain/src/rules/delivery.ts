import type { OrderLine } from '../entities/orders'
import type { Row } from '../entities/registry'
import type { DeliveredLine } from '../entities/workday'
import { stands } from './cash'
import { isAccepted } from './lifecycle'
import { sumQuantities, totalOf, type Money } from './money'
import { spreadOverLines } from './ordering'

export const DELIVERY_FLAGS = ['order_cancelled', 'already_delivered', 'order_changed'] as const
export type DeliveryFlag = (typeof DELIVERY_FLAGS)[number]
/** On a payment taken with a flagged delivery. */
export const DELIVERY_FLAGGED = 'delivery_flagged'

type Order = Pick<Row<'orders'>, 'status' | 'lines'>
type Quantity = Pick<DeliveredLine, 'productId' | 'qty'>
export type EarlierDelivery = Pick<Row<'deliveries'>, 'status' | 'outcome' | 'flags' | 'authorId'>

export const dueQtyOf = (line: OrderLine) => line.confirmedQty ?? line.qty

const dueLinesOf = (lines: readonly OrderLine[]) =>
  lines.map((line) => ({ ...line, qty: dueQtyOf(line) }))

export const dueTotalOf = (lines: readonly OrderLine[]): Money => totalOf(dueLinesOf(lines))

/** One entry per product, in order of first mention. */
function sumByProduct<Line extends Quantity>(lines: readonly Line[]): Line[] {
  const sums = new Map<string, Line>()
  for (const line of lines) {
    const qty = sumQuantities([sums.get(line.productId)?.qty ?? 0, line.qty])
    sums.set(line.productId, { ...line, qty })
  }
  return [...sums.values()]
}

/** What is to be handed over on these lines, which may be of many orders, as a load sheet's are. */
export function goodsDue(lines: readonly OrderLine[]): DeliveredLine[] {
  return sumByProduct(dueLinesOf(lines))
    .filter(({ qty }) => qty > 0)
    .map(({ productId, name, unit, qty }) => ({ productId, name, unit, qty, dueQty: qty }))
}

/** Sets what was handed over against an order. More than is due is never charged for. */
export function weighDelivery(orderLines: readonly OrderLine[], handedOver: readonly Quantity[]) {
  const given = new Map(sumByProduct(handedOver).map(({ productId, qty }) => [productId, qty]))
  const lines = goodsDue(orderLines).map((due) => ({ ...due, qty: given.get(due.productId) ?? 0 }))
  const due = new Map(lines.map(({ productId, dueQty }) => [productId, dueQty]))
  for (const [productId, qty] of given) {
    if (qty === 0 || due.has(productId)) continue
    const ordered = orderLines.find((line) => line.productId === productId)
    lines.push({ productId, qty, dueQty: 0, name: ordered?.name ?? productId, unit: null })
  }
  const charged = lines.map((line) => ({ ...line, qty: Math.min(line.qty, line.dueQty) }))
  const perLine = spreadOverLines(dueLinesOf(orderLines), charged) ?? []
  const total = totalOf(orderLines.map(({ price }, index) => ({ price, qty: perLine[index] ?? 0 })))
  return {
    lines,
    /** One figure for each of the order's lines. */
    perLine,
    total,
    shortfall: dueTotalOf(orderLines) - total,
    isShort: lines.some(({ qty, dueQty }) => qty < dueQty),
    isOver: lines.some(({ qty, dueQty }) => qty > dueQty),
  }
}

/** Whether it is a delivery of the order as that stands, rather than of one cancelled before. */
const handsOver = (delivery: Omit<EarlierDelivery, 'authorId'>) =>
  stands(delivery) &&
  delivery.outcome === 'delivered' &&
  !delivery.flags.includes('order_cancelled')

/** Of two forwarders' deliveries, the one that arrived first counts, unless it is rejected. */
export function countedDelivery<Delivery extends EarlierDelivery>(deliveries: readonly Delivery[]) {
  const candidates = deliveries.filter(handsOver)
  return candidates.find(({ flags }) => !flags.includes('already_delivered')) ?? candidates[0]
}

/** The one among a forwarder's own deliveries after which they cannot deliver the order again. */
export function ownDelivery<Delivery extends EarlierDelivery>(
  order: Pick<Order, 'status'>,
  own: readonly Delivery[],
) {
  return own.find((delivery) =>
    isAccepted(order.status)
      ? handsOver(delivery)
      : stands(delivery) && delivery.outcome === 'delivered',
  )
}

export interface Attempt {
  authorId: string
  outcome: Row<'deliveries'>['outcome']
  lines?: readonly Quantity[] | null
  reason?: string | null
  dueTotal?: Money | null
}

export type DeliveryProblem =
  'not_deliverable' | 'nothing_delivered' | 'above_confirmed' | 'reason_required'

/** What the forwarder could not know, having no signal, is flagged and never refused. */
export function judgeDelivery(
  attempt: Attempt,
  order: Order,
  earlier: readonly EarlierDelivery[],
): { problem: DeliveryProblem } | { flags: DeliveryFlag[]; lines: DeliveredLine[]; total: Money } {
  const isLive = isAccepted(order.status)
  const own = earlier.filter(({ authorId }) => authorId === attempt.authorId)
  if (ownDelivery(order, own)) return { problem: 'not_deliverable' }

  const flags: DeliveryFlag[] = []
  if (!isLive) flags.push('order_cancelled')
  if (order.status === 'delivered') flags.push('already_delivered')
  if (attempt.outcome === 'failed') return { flags, lines: [], total: 0 }

  const { lines, total, isShort, isOver } = weighDelivery(order.lines, attempt.lines ?? [])
  if (lines.every(({ qty }) => qty === 0)) return { problem: 'nothing_delivered' }
  const isUnexplained = isShort && !attempt.reason?.trim()
  if (isOver || isUnexplained) {
    const due = dueTotalOf(order.lines)
    const hasChanged = (attempt.dueTotal ?? due) !== due
    if (hasChanged) flags.push('order_changed')
    else if (isLive) return { problem: isOver ? 'above_confirmed' : 'reason_required' }
  }
  return { flags, lines, total }
}
