import fc from 'fast-check'
import { expect, test } from 'vitest'
import { ageingOf } from '../../../src/rules/ageing'
import { addDays } from '../../../src/rules/calendar'
import { sumMoney } from '../../../src/rules/money'

const TODAY = '2026-03-31'
const NONE = { notDue: 0, upTo30: 0, upTo60: 0, upTo90: 0, over90: 0 }
const invoice = (amount, dueDate) => ({ id: dueDate, date: addDays(dueDate, -14), dueDate, amount })
const INVOICES = [
  invoice(10000, '2026-04-10'),
  invoice(30000, '2026-03-01'),
  invoice(40000, '2026-02-28'),
]

test('on 31 March, 1 March is 30 days overdue and 28 February is 31', () => {
  expect(ageingOf(80000, INVOICES, TODAY)).toMatchObject({
    bands: { ...NONE, notDue: 10000, upTo30: 30000, upTo60: 40000 },
    overdue: 70000,
  })
})

test.each([
  [0, 'notDue'],
  [1, 'upTo30'],
  [60, 'upTo60'],
  [61, 'upTo90'],
  [90, 'upTo90'],
  [91, 'over90'],
])('%i days past its date is %s', (days, band) => {
  const { bands } = ageingOf(500, [invoice(500, addDays(TODAY, -days))], TODAY)
  expect(bands).toEqual({ ...NONE, [band]: 500 })
})

test('debt beyond the invoices is not yet due', () => {
  expect(ageingOf(85000, INVOICES, TODAY)).toMatchObject({
    bands: { notDue: 15000 },
    beyondInvoices: 5000,
  })
})

test('a shortfall settles the oldest invoices first', () => {
  const { bands, open } = ageingOf(35000, INVOICES, TODAY)
  expect(bands).toEqual({ ...NONE, notDue: 10000, upTo30: 25000 })
  expect(open).toMatchObject([
    { dueDate: '2026-03-01', unpaid: 25000, daysOverdue: 30 },
    { dueDate: '2026-04-10', unpaid: 10000 },
  ])
})

test('a negative debt is prepaid, whatever invoices are still listed', () => {
  expect(ageingOf(-700, INVOICES, TODAY)).toMatchObject({ bands: NONE, prepaid: 700, open: [] })
})

test('ageing adds up to the debt for any invoices, in any order', () => {
  const amount = fc.integer({ min: -100_000, max: 1_000_000 })
  const day = fc.integer({ min: -200, max: 60 }).map((days) => addDays(TODAY, days))
  const invoices = fc.uniqueArray(fc.record({ id: fc.uuid(), date: day, dueDate: day, amount }), {
    selector: ({ id }) => id,
  })
  fc.assert(
    fc.property(fc.integer({ min: -1_000_000, max: 5_000_000 }), invoices, (debt, given) => {
      const ageing = ageingOf(debt, given, TODAY)
      const bands = Object.values(ageing.bands)
      expect(sumMoney(bands) - ageing.prepaid).toBe(debt)
      expect(Math.min(...bands)).toBeGreaterThanOrEqual(0)
      expect(ageing.open.every(({ unpaid, amount }) => unpaid > 0 && unpaid <= amount)).toBe(true)
      expect(ageingOf(debt, [...given].reverse(), TODAY)).toEqual(ageing)
    }),
    { seed: 4, numRuns: 500 },
  )
})
