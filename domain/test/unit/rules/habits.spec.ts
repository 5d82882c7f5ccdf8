import { expect, test } from 'vitest'
import { buyingHabitsOf } from '../../../src/rules/habits'

const line = (productId, qty, more = {}) => ({
  productId,
  name: productId,
  unit: null,
  qty,
  price: 100,
  ...more,
})
const order = (postedDay, total, lines, shortfall = 0) => ({
  postedDay,
  total,
  lines,
  shortfall,
  confirmedTotal: null,
})

test('sales and products count what was handed over, across a new year', () => {
  const { months, top, lapsed } = buyingHabitsOf(
    [
      order('2025-10-20', 500, [line('tea', 4), line('milk', 1)]),
      order(
        '2026-01-05',
        1200,
        [line('milk', 10, { deliveredQty: 7 }), line('jam', 2, { deliveredQty: 0 })],
        500,
      ),
    ],
    '2026-01-31',
  )
  expect(months).toEqual([
    { month: '2025-10', amount: 500 },
    { month: '2025-11', amount: 0 },
    { month: '2025-12', amount: 0 },
    { month: '2026-01', amount: 700 },
  ])
  expect(top).toMatchObject([
    { productId: 'milk', qty: 8, amount: 800 },
    { productId: 'tea', qty: 4 },
  ])
  expect(lapsed).toMatchObject([{ productId: 'tea', lastDay: '2025-10-20' }])
})
