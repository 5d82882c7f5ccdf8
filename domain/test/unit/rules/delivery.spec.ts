import { expect, test } from 'vitest'
import { goodsDue, weighDelivery } from '../../../src/rules/delivery'
import { standingOfStop } from '../../../src/rules/stops'

const linked = (some = {}) => ({ deliveries: [], payments: [], returns: [], ...some })

const line = (productId, qty, price, fields = {}) => ({
  productId,
  qty,
  price,
  name: productId,
  unit: null,
  ...fields,
})

test('a load sheet sums confirmed quantities by product, with no drift', () => {
  const lines = [
    line('curd', 0.1, 1),
    line('milk', 5, 1, { confirmedQty: 0 }),
    line('curd', 9, 1, { confirmedQty: 0.2 }),
  ]
  expect(goodsDue(lines)).toMatchObject([{ productId: 'curd', qty: 0.3 }])
})

test('a product on two lines fills the first line first, and each amount is rounded', () => {
  const lines = [line('curd', 2, 1000), line('curd', 3, 6422), line('milk', 1, 500)]
  expect(weighDelivery(lines, [{ productId: 'curd', qty: 4.25 }])).toMatchObject({
    perLine: [2, 2.25, 0],
    total: 16450,
    shortfall: 5316,
    isShort: true,
    isOver: false,
  })
})

const order = {
  status: 'accepted',
  deliveryDate: '2026-03-02',
  lines: [line('milk', 10, 9500)],
  paidBy: [],
}

test('a failed attempt closes the stop for that day, and it is back on the next', () => {
  const failed = [{ status: 'queued', outcome: 'failed', flags: [], postedDay: '2026-03-02' }]
  expect(standingOfStop(order, linked({ deliveries: failed }), '2026-03-02')).toMatchObject({
    state: 'failed',
    isLate: false,
  })
  expect(standingOfStop(order, linked({ deliveries: failed }), '2026-03-03')).toMatchObject({
    state: 'waiting',
    day: '2026-03-03',
    isLate: true,
  })
})

test('the amount due counts each payment once, and nothing is due on a cancelled order', () => {
  const paid = {
    ...order,
    paidBy: [
      { id: 'agents', amount: 5000 },
      { id: 'own', amount: 10000 },
    ],
  }
  const own = [
    { id: 'own', status: 'sent', amount: 10000 },
    { id: 'new', status: 'queued', amount: 20000 },
  ]
  expect(standingOfStop(paid, linked({ payments: own }), '2026-03-02').due).toBe(60000)
  expect(standingOfStop({ ...order, status: 'rejected' }, linked(), '2026-03-02')).toMatchObject({
    state: 'cancelled',
    due: 0,
  })
})

test.each([
  ['draft', 0],
  ['queued', 9500],
  ['sent', 9500],
  ['accepted', 9500],
  ['rejected', 0],
])('a %s return of 95.00 takes %i off what is collected', (status, returned) => {
  const whole = standingOfStop(order, linked(), '2026-03-02').due
  const returns = [{ status, total: 9500 }]
  expect(standingOfStop(order, linked({ returns }), '2026-03-02')).toMatchObject({
    returned,
    due: whole - returned,
  })
})

test('a return worth more than is unpaid leaves nothing to collect', () => {
  const returns = [{ status: 'queued', total: 99_000_000 }]
  expect(standingOfStop(order, linked({ returns }), '2026-03-02').due).toBe(0)
})
