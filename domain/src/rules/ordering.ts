import type { OrderLine } from '../entities/orders'
import type { Row } from '../entities/registry'
import { isValidOn, type Day } from './calendar'
import { availableCredit } from './credit'
import { checkMarkCodes } from './marking'
import { sumQuantities, totalOf, type Money } from './money'
import { quotePrice, type PricedProduct } from './pricing'

export type OrderedProduct = PricedProduct &
  Pick<Row<'products'>, 'name' | 'unit' | 'isMarked' | 'barcodes'>

/** All that decides whether an order may be posted. Phone and server each load their own. */
export interface OrderFacts {
  customer: Pick<Row<'customers'>, 'id' | 'blocked' | 'blockReason'> | undefined
  contract: Row<'contracts'> | undefined
  products: ReadonlyMap<string, OrderedProduct>
  specialPrices: readonly Row<'specialPrices'>[]
  /** The customer's exposure without this order. */
  exposure: Money
  /** Whether a manager has let this order past the limit. */
  approved: boolean
  day: Day
}

export type OrderProblem =
  | { code: 'total_mismatch'; expected: Money }
  | { code: 'customer_blocked'; reason: string | null }
  | { code: 'contract_not_valid' }
  | { code: 'no_price'; line: number }
  | { code: 'mark_codes'; line: number; reason: string }
  | { code: 'credit_limit'; limit: Money; exposure: Money; total: Money; excess: Money }

interface PostedOrder {
  total: Money
  lines: readonly { productId: string; qty: number; price: Money; markCodes?: string[] | null }[]
}

export type CreditBlock = Extract<OrderProblem, { code: 'credit_limit' }>

/** Reaching the limit exactly passes. A manager's approval is the caller's to weigh. */
export function findCreditBlock(
  limit: Money | null,
  exposure: Money,
  total: Money,
): CreditBlock | null {
  const excess = total - (availableCredit(limit, exposure) ?? total)
  if (limit === null || excess <= 0) return null
  return { code: 'credit_limit', limit, exposure, total, excess }
}

export function findOrderProblem(order: PostedOrder, facts: OrderFacts): OrderProblem | null {
  const { customer, contract, exposure } = facts
  const expected = totalOf(order.lines)
  if (order.total !== expected) return { code: 'total_mismatch', expected }
  if (customer?.blocked) return { code: 'customer_blocked', reason: customer.blockReason }
  if (!contract || contract.customerId !== customer?.id || !isValidOn(contract, facts.day)) {
    return { code: 'contract_not_valid' }
  }

  const terms = { ...facts, contract }
  const lines = []
  for (const [line, { productId, qty, markCodes }] of order.lines.entries()) {
    const product = facts.products.get(productId)
    if (!product || !quotePrice(product, qty, terms)) {
      return { code: 'no_price', line }
    }
    lines.push({ product, qty, markCodes: markCodes ?? undefined })
  }
  const marking = checkMarkCodes(lines)
  if (marking) return { code: 'mark_codes', ...marking }

  return facts.approved ? null : findCreditBlock(contract.creditLimit, exposure, order.total)
}

export type CountedQuantities = Pick<OrderLine, 'qty' | 'confirmedQty' | 'deliveredQty'>

/** A line counts at what was handed over, or else confirmed, or else ordered. */
export const soldQtyOf = (line: CountedQuantities): number =>
  line.deliveredQty ?? line.confirmedQty ?? line.qty

/** Only a warning, and only for orders: a pre-sale is not limited by stock. */
export function exceedsStock(type: Row<'orders'>['type'], qty: number, stockQty: number): boolean {
  return type === 'order' && qty > stockQty
}

interface Quantity {
  productId: string
  qty: number
}

/**
 * Spreads quantities given by product over an order's lines, one figure per line. A product left
 * out gets 0. Null if some quantity is more than the lines hold.
 */
export function spreadOverLines(
  lines: readonly Quantity[],
  given: readonly Quantity[],
): number[] | null {
  const left = new Map<string, number>()
  for (const { productId, qty } of given) {
    left.set(productId, sumQuantities([left.get(productId) ?? 0, qty]))
  }
  const spread = lines.map(({ productId, qty }) => {
    const available = left.get(productId) ?? 0
    const taken = Math.min(available, qty)
    left.set(productId, sumQuantities([available, -taken]))
    return taken
  })
  return [...left.values()].some((qty) => qty > 0) ? null : spread
}
