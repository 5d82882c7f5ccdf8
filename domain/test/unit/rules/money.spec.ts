import { expect, test } from 'vitest'
import {
  lessDiscount,
  lineAmount,
  MAX_MONEY,
  moneyToWire,
  parseMoney,
  parseTypedMoney,
  parseTypedNumber,
  sumQuantities,
  totalOf,
} from '../../../src/rules/money'

test('10.10 less 5% is 9.60, where floats give 9.59', () => {
  expect(lessDiscount(1010, 5)).toBe(960)
})

test('the unit price is rounded before the line: 3 at 49.95 less 10% are 134.88', () => {
  const price = lessDiscount(4995, 10)
  expect(price).toBe(4496)
  expect(totalOf([{ qty: 3, price }])).toBe(13488)
})

test('2.25 × 64.22 is 144.50, and nothing at a discount of 100%', () => {
  expect(lineAmount({ qty: 2.25, price: 6422 })).toBe(14450)
  expect(lineAmount({ qty: 2.25, price: lessDiscount(6422, 100) })).toBe(0)
})

test('the largest amount keeps every digit', () => {
  expect(parseMoney('9999999999999.99')).toBe(MAX_MONEY)
  expect(moneyToWire(lessDiscount(MAX_MONEY, 50))).toBe('5000000000000.00')
  expect(moneyToWire(lineAmount({ qty: 0.999, price: MAX_MONEY }))).toBe('9989999999999.99')
})

test.each([
  ['13,75', 1375],
  ['13.75', 1375],
  ['1 200,5', 120050],
  [',5', 50],
  ['1,375', null],
  ['1,200.50', null],
  ['1e3', null],
  ['', null],
])('a price typed as "%s" is %s hundredths', (typed, hundredths) =>
  expect(parseTypedMoney(typed)).toBe(hundredths),
)

test('quantities take a comma, refuse a fourth decimal, and add without drift', () => {
  expect(['2,25', '0.0005', '-1'].map(parseTypedNumber)).toEqual([2.25, null, null])
  expect(sumQuantities([0.1, 0.2])).toBe(0.3)
})
