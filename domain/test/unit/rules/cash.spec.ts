import fc from 'fast-check'
import { expect, test } from 'vitest'
import { NO_TAKING, settleHandIn, summariseByMethod, withPayment } from '../../../src/rules/cash'

test('whatever becomes of a payment, the largest cash amount that it named is held, once', () => {
  const revision = fc.record({
    status: fc.constantFrom('sent', 'accepted', 'rejected'),
    method: fc.constantFrom('cashRegister', 'nonCash'),
    amount: fc.integer({ min: 1, max: 1000 }),
  })
  fc.assert(
    fc.property(fc.array(revision), (history) => {
      const cash = history
        .filter(({ method }) => method === 'cashRegister')
        .map(({ amount }) => amount)
      const { held, backed } = history.reduce(withPayment, NO_TAKING)
      expect(held).toBe(Math.max(0, ...cash))
      expect(backed).toBeLessThanOrEqual(held)
    }),
    { seed: 7 },
  )
})

test('written-off cash returns only if it is posted again', () => {
  const writtenOff = { taken: 5000, held: 0, backed: 0 }
  const payment = { method: 'cashRegister', amount: 5000 }
  expect(withPayment(writtenOff, { ...payment, status: 'rejected' }).held).toBe(0)
  expect(withPayment(writtenOff, { ...payment, status: 'sent' }).held).toBe(5000)
})

test('a shortage or a surplus stays unless it is written off', () => {
  expect(settleHandIn(100, 90, false)).toEqual({ difference: -10, writtenOff: 0, onHand: 10 })
  expect(settleHandIn(100, 150, false)).toEqual({ difference: 50, writtenOff: 0, onHand: -50 })
  expect(settleHandIn(100, 150, true)).toEqual({ difference: 50, writtenOff: -50, onHand: 0 })
})

test('the summary counts queued payments, and no drafts or rejected ones', () => {
  const payments = ['draft', 'queued', 'accepted', 'rejected'].map((status) => ({
    status,
    method: 'nonCash',
    amount: 5,
  }))
  expect(summariseByMethod(payments).map(({ count, total }) => [count, total])).toEqual([
    [0, 0],
    [2, 10],
    [0, 0],
  ])
})
