import type { OrderLine } from '../entities/orders'
import type { Row } from '../entities/registry'
import { isValidOn, type Day } from './calendar'
import { sumQuantities, totalOf, type Money } from './money'

/** A line that has lost its price adds nothing until it has one again. */
export const draftTotal = (lines: readonly OrderLine[]): Money =>
  totalOf(lines.filter(({ unpriced }) => !unpriced))

type Cause = NonNullable<OrderLine['moved']>['by']

/** Gives back the very same line if nothing moved. A price that moves back is no longer news. */
export function repriceLine(line: OrderLine, price: Money | null, by: Cause): OrderLine {
  if (price === null) return line.unpriced ? line : { ...line, unpriced: true }
  if (price === line.price) return line.unpriced ? { ...line, unpriced: null } : line
  const from = line.moved?.by === by ? line.moved.from : line.price
  return { ...line, price, unpriced: null, moved: from === price ? null : { from, by } }
}

/** The contract to start with: the one last ordered under while it is valid, else any valid one. */
export function defaultContract<Contract extends Row<'contracts'>>(
  contracts: readonly Contract[],
  lastUsedId: string | null | undefined,
  day: Day,
): Contract | null {
  const valid = contracts.filter((contract) => isValidOn(contract, day))
  return valid.find(({ id }) => id === lastUsedId) ?? valid[0] ?? null
}

export const USUAL_ORDER_DEPTH = 6

export type WantedLine = Pick<OrderLine, 'productId' | 'qty' | 'name'>

/**
 * What at least half of the orders have, each at its median quantity. Orders come newest first;
 * where they have too little in common, the newest stands for them all.
 */
export function usualLines(orders: readonly { lines: readonly WantedLine[] }[]): WantedLine[] {
  const bought = new Map<string, { name: string; byOrder: Map<number, number> }>()
  for (const [order, { lines }] of orders.entries()) {
    for (const { productId, qty, name } of lines) {
      const product = bought.get(productId) ?? { name, byOrder: new Map<number, number>() }
      product.byOrder.set(order, sumQuantities([product.byOrder.get(order) ?? 0, qty]))
      bought.set(productId, product)
    }
  }
  const usual = [...bought].flatMap(([productId, { name, byOrder }]) => {
    const quantities = [...byOrder.values()].sort((a, b) => a - b)
    // The lower median is always a quantity that was really ordered, so whole goods stay whole.
    const qty = quantities[Math.floor((quantities.length - 1) / 2)] ?? 0
    return quantities.length * 2 >= orders.length ? [{ productId, qty, name }] : []
  })
  return usual.length > 0 || orders.length < 2 ? usual : usualLines(orders.slice(0, 1))
}
