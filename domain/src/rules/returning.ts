import { MAX_PHOTOS } from '../entities/fieldwork'
import type { OrderLine } from '../entities/orders'
import type { Row } from '../entities/registry'
import { isValidOn, type Day } from './calendar'
import { isAccepted } from './lifecycle'
import type { Money } from './money'
import { quotePrice, type PricedProduct } from './pricing'

/** How far back among a customer's orders the last price is looked for. */
export const ORDERS_SEARCHED = 500

type Sale = Pick<Row<'orders'>, 'id' | 'status' | 'postedAt' | 'lines'>

/**
 * By product, the line on which the customer last bought it. The order that a return was made from
 * comes before any later one.
 */
export function lastSoldLines(orders: readonly Sale[], orderId?: string | null) {
  const oldestFirst = orders
    .filter(({ status }) => isAccepted(status))
    .sort(
      (a, b) =>
        Number(a.id === orderId) - Number(b.id === orderId) ||
        (`${a.postedAt}${a.id}` < `${b.postedAt}${b.id}` ? -1 : 1),
    )
  return new Map<string, OrderLine>(
    oldestFirst
      .flatMap(({ lines }) => lines)
      .filter(({ deliveredQty, confirmedQty, qty }) => (deliveredQty ?? confirmedQty ?? qty) > 0)
      .map((line) => [line.productId, line]),
  )
}

export interface PresentTerms {
  contracts: readonly Row<'contracts'>[]
  /** The product's prices in those contracts' price types. */
  prices: readonly Omit<Row<'prices'>, 'id'>[]
  specialPrices: readonly Row<'specialPrices'>[]
  day: Day
}

/** For goods never sold to this customer. A return names no contract, so the lowest one counts. */
export function presentPrice(
  product: Omit<PricedProduct, 'typePrice'>,
  qty: number,
  terms: PresentTerms,
): Money | null {
  const prices = terms.contracts
    .filter((contract) => isValidOn(contract, terms.day))
    .flatMap((contract) => {
      const typePrice = terms.prices.find(
        ({ productId, priceTypeId }) =>
          productId === product.id && priceTypeId === contract.priceTypeId,
      )
      const priced = { ...product, typePrice: typePrice?.price ?? null }
      return quotePrice(priced, qty, { ...terms, contract })?.price ?? []
    })
  return prices.length > 0 ? Math.min(...prices) : null
}

/** Where there is no price to expect, any refund is above it. */
export const refundsTooMuch = (line: { price: Money; expectedPrice?: Money | null }) =>
  line.price > (line.expectedPrice ?? 0)

export type ReturnGap = 'lines' | 'reason' | 'photos'

/** What keeps a return from being posted. */
export function findReturnGaps(draft: {
  lines: readonly unknown[]
  reason: string | null
  photoIds: readonly string[]
}): ReturnGap[] {
  const photos = new Set(draft.photoIds).size
  const gaps: ReturnGap[] = []
  if (draft.lines.length === 0) gaps.push('lines')
  if (!draft.reason?.trim()) gaps.push('reason')
  if (photos === 0 || draft.photoIds.length > MAX_PHOTOS) gaps.push('photos')
  return gaps
}
