import { expect, test } from 'vitest'
import { addMonths, daysOfMonth, spanOfDay } from '../../../src/rules/periods'
import { expectedPercent, lineValue, progressOf, targetOfDay } from '../../../src/rules/plan'
import { splitByShift, thinTrack } from '../../../src/rules/tracking'

const order = (status, amount) => ({ kind: 'order' as const, status, amount })
const refund = (status, amount) => ({ kind: 'return' as const, status, amount })

test('accepted orders of 2,500 against 10,000 are 25%', () => {
  expect(progressOf(1_000_000, [order('accepted', 250_000)]).percent).toBe(25)
})

test('only accepted work counts, and unanswered orders show apart', () => {
  const statuses = ['draft', 'queued', 'sent', 'accepted', 'delivered', 'rejected']
  const sales = [
    ...statuses.map((status, index) => order(status, 10 ** index)),
    refund('accepted', 300),
    refund('sent', 50),
    refund('rejected', 7),
  ]
  expect(progressOf(null, sales)).toEqual({
    target: null,
    actual: 10_700,
    pending: 110,
    percent: null,
  })
})

test.each([
  [10_000, 9_999, 99],
  [10_000, 2_900, 29],
  [10_000, 15_000, 150],
  [10_000, -500, 0],
  [0, 500, null],
  [999_999_999_999_999, 999_999_999_999_998, 99],
])('a target of %i with %i sold is %s%%', (target, sold, percent) => {
  expect(progressOf(target, [order('accepted', sold)]).percent).toBe(percent)
})

test('a line counts as delivered, else as confirmed, else as ordered', () => {
  const line = { price: 100, qty: 10 }
  expect(lineValue(line)).toBe(1000)
  expect(lineValue({ ...line, confirmedQty: 9 })).toBe(900)
  expect(lineValue({ ...line, confirmedQty: 9, deliveredQty: 0 })).toBe(0)
})

test('the expected share grows through the month and stays within it', () => {
  const days = ['2026-03-31', '2026-04-01', '2026-04-16', '2026-05-02']
  expect(days.map((day) => expectedPercent('2026-04', day))).toEqual([0, 0, 50, 100])
})

test.each([
  ['Asia/Tashkent', '2026-02-01', '2026-01-31T19:00', '2026-02-01T19:00'],
  ['Asia/Kathmandu', '2026-02-01', '2026-01-31T18:15', '2026-02-01T18:15'],
  ['Europe/Berlin', '2026-03-29', '2026-03-28T23:00', '2026-03-29T22:00'],
  ['America/Santiago', '2024-09-08', '2024-09-08T04:00', '2024-09-09T03:00'],
  ['Pacific/Kiritimati', '2026-02-01', '2026-01-31T10:00', '2026-02-01T10:00'],
])('in %s, %s runs from %s to %s UTC', (zone, day, from, until) => {
  expect(spanOfDay(zone, day)).toEqual({ from: `${from}:00.000Z`, until: `${until}:00.000Z` })
})

test('months step over a year and know their last day', () => {
  expect([addMonths('2026-12', 1), addMonths('2026-01', -1)]).toEqual(['2027-01', '2025-12'])
  expect(daysOfMonth('2028-02')).toEqual({ first: '2028-02-01', last: '2028-02-29' })
})

test('a thinned track keeps its ends and its limit at every length', () => {
  for (let length = 1; length < 200; length++) {
    const thinned = thinTrack([...Array(length).keys()], 10)
    expect([thinned[0], thinned.at(-1)]).toEqual([0, length - 1])
    expect(thinned.length).toBeLessThanOrEqual(10)
  }
})

test('two shifts of a day are two lines', () => {
  const legs = splitByShift([...'aabbb'].map((shiftId) => ({ shiftId })))
  expect(legs.map((leg) => leg.length)).toEqual([2, 3])
})

test('today’s target shares what was left this morning among the days left', () => {
  const plan = (target, actual, pending = 0) => ({ target, actual, pending, percent: null })
  expect(targetOfDay(plan(1_000_000, 250_000), 0, '2026-04-16')).toBe(50_000)
  expect(targetOfDay(plan(1_000_000, 260_000, 20_000), 30_000, '2026-04-16')).toBe(50_000)
  expect(targetOfDay(plan(1_000_000, 250_000), 0, '2026-04-30')).toBe(750_000)
  expect(targetOfDay(plan(1_000_000, 1_200_000), 0, '2026-04-16')).toBe(0)
  expect(targetOfDay(plan(null, -500), 0, '2026-04-16')).toBe(0)
})
