import { expect, test } from 'vitest'
import { exposureOf, isApproved } from '../../../src/rules/credit'
import { findCreditBlock } from '../../../src/rules/ordering'

const order = (status, fields = {}) => ({
  status,
  total: 100,
  confirmedTotal: null,
  shortfall: 0,
  invoiced: false,
  ...fields,
})
const exposure = (fields) =>
  exposureOf({ debt: 0, orders: [], payments: [], cashFreesCredit: false, ...fields })

test('reaching the limit passes, no limit never blocks, and a limit of 0 needs prepayment', () => {
  expect(findCreditBlock(100000, 90000, 10000)).toBeNull()
  expect(findCreditBlock(100000, 90000, 10001).excess).toBe(1)
  expect(findCreditBlock(null, 90000, 10001)).toBeNull()
  expect(findCreditBlock(0, 0, 1).excess).toBe(1)
  expect(findCreditBlock(0, -500, 500)).toBeNull()
})

test('an order counts while it is pending or not invoiced, at what it is worth now', () => {
  const counted = (...shape) => exposure({ orders: [order(...shape)] })
  expect(
    ['draft', 'queued', 'sent', 'accepted', 'rejected'].map((status) => counted(status)),
  ).toEqual([0, 100, 100, 100, 0])
  expect(counted('accepted', { invoiced: true })).toBe(0)
  expect(counted('delivered', { confirmedTotal: 80, shortfall: 30 })).toBe(50)
})

test('only pending cash frees credit, and only where the organisation allows it', () => {
  const payments = [
    { status: 'queued', method: 'cashRegister', amount: 50 },
    { status: 'sent', method: 'bankTransfer', amount: 7 },
    { status: 'accepted', method: 'cashRegister', amount: 9 },
  ]
  expect(
    [false, true].map((cashFreesCredit) => exposure({ debt: 900, payments, cashFreesCredit })),
  ).toEqual([900, 850])
})

test('an approval covers one order, up to its total, for three days', () => {
  const asked = { id: 'o', authorId: 'a', customerId: 'c', contractId: 'k', total: 200 }
  const requests = [
    {
      ...asked,
      orderId: 'o',
      agentId: 'a',
      status: 'approved',
      decidedAt: '2026-03-01T10:00:00.000Z',
    },
  ]
  const covers = (fields, at = '2026-03-04T10:00:00.000Z') =>
    isApproved({ ...asked, ...fields }, requests, at)
  expect(
    [{}, { total: 201 }, { id: 'other' }, { contractId: 'other' }].map((fields) => covers(fields)),
  ).toEqual([true, false, false, false])
  expect(covers({}, '2026-03-04T10:00:00.001Z')).toBe(false)
})
