import type { Row } from '@sales/domain/entities/registry'
import { isAccepted } from '@sales/domain/rules/lifecycle'
import { sumQuantities } from '@sales/domain/rules/money'
import { soldQtyOf } from '@sales/domain/rules/ordering'
import type { Change, OrgWriter } from '../../../storage/orgWriter'

type Move = { productId: string; qty: number }

/** A pre-sale is for goods that are not there yet, so it takes them only when delivered. */
export function orderMoves({ type, status, lines }: Row<'orders'>): Move[] {
  if (type === 'presale' ? status !== 'delivered' : !isAccepted(status)) return []
  return lines.map((line) => ({
    productId: line.productId,
    qty: -soldQtyOf(line),
  }))
}

export const returnMoves = ({ status, lines }: Row<'returns'>): Move[] =>
  isAccepted(status) ? lines : []

/** Moves stock by the difference that each change makes, so a cancellation undoes itself. */
export async function moveStock<R>(
  org: OrgWriter,
  changes: Change<R>[],
  movesOf: (row: R) => Move[],
) {
  const steps = new Map<string, number>()
  function count(row: R | null, sign: number) {
    for (const { productId, qty } of row ? movesOf(row) : []) {
      steps.set(productId, sumQuantities([steps.get(productId) ?? 0, sign * qty]))
    }
  }
  for (const { before, after } of changes) {
    count(before, -1)
    count(after, 1)
  }
  const products = await org.findMany(
    'products',
    [...steps.keys()].filter((id) => steps.get(id)),
  )
  const moved = [...products.values()].map(({ id, stockQty }) => ({
    id,
    stockQty: sumQuantities([stockQty, steps.get(id) ?? 0]),
  }))
  await org.patch('products', moved, products)
}
