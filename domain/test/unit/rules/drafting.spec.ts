import { expect, test } from 'vitest'
import { draftTotal, repriceLine, usualLines } from '../../../src/rules/drafting'

const line = { productId: 'milk', name: 'Milk', unit: null, qty: 2, price: 3000 }
const order = (quantities) => ({
  lines: Object.entries(quantities).map(([productId, qty]) => ({
    productId,
    qty,
    name: productId,
  })),
})
const usual = (...orders) =>
  Object.fromEntries(usualLines(orders.map(order)).map(({ productId, qty }) => [productId, qty]))

test('a line remembers the price last seen through several moves, until it moves back', () => {
  const moved = repriceLine(repriceLine(line, 2500, 'terms'), 2800, 'terms')
  expect(moved).toMatchObject({ price: 2800, moved: { from: 3000 } })
  expect(repriceLine(moved, 3000, 'terms').moved).toBeNull()
})

test('a line without a price is out of the total until it has one again', () => {
  const lost = repriceLine(line, null, 'terms')
  expect([draftTotal([lost]), draftTotal([repriceLine(lost, 3000, 'terms')])]).toEqual([0, 6000])
})

test('the usual order leaves out one-offs and is not swayed by one large quantity', () => {
  expect(
    usual({ milk: 100, cake: 1 }, { milk: 10, tea: 2 }, { milk: 12, tea: 3 }, { milk: 10 }),
  ).toEqual({ milk: 10, tea: 2 })
})

test('orders with nothing in common give the newest, and no orders give nothing', () => {
  expect(usual({ milk: 1 }, { tea: 1 }, { cake: 1 })).toEqual({ milk: 1 })
  expect(usual()).toEqual({})
})
