import { expect, test } from 'vitest'
import { nextTier, quotePrice, tiersOf } from '../../../src/rules/pricing'

const milk = { id: 'milk', groupId: 'dairy', basePrice: 12000, typePrice: 10000 }
const contract = { id: 'k', customerId: 'shop', priceTypeId: 'wholesale', discountPct: 5 }
const blank = {
  contractId: null,
  groupId: null,
  price: null,
  discountPct: null,
  minQty: null,
  validFrom: null,
  validTo: null,
}
const special = (fields) => ({
  ...blank,
  id: 's',
  customerId: 'shop',
  productId: 'milk',
  ...fields,
})
const terms = (specials = [], fields = {}) => ({
  contract,
  specialPrices: specials.map(special),
  day: '2026-10-15',
  ...fields,
})
const priceOf = (qty, ...specials) => quotePrice(milk, qty, terms(specials))?.price
const ofGroup = { productId: null, groupId: 'dairy' }

test('a special price from 10 holds at 10 and not at 9', () => {
  const tier = { price: 9000, minQty: 10 }
  expect([priceOf(9, tier), priceOf(10, tier)]).toEqual([9500, 9000])
})

test('a special discount holds through its last day and no longer', () => {
  const sold = (day) =>
    quotePrice(
      { ...milk, typePrice: 90000 },
      1,
      terms([{ discountPct: 5, validTo: '2026-10-13' }], {
        day,
        contract: { ...contract, discountPct: 0 },
      }),
    ).price
  expect([sold('2026-10-13'), sold('2026-10-15')]).toEqual([85500, 90000])
})

test('a special discount replaces the contract’s, even with a smaller one', () => {
  expect([priceOf(1, { discountPct: 10 }), priceOf(1, { discountPct: 0 })]).toEqual([9000, 10000])
})

test.each([
  ['product before group', { id: 'z' }, { ...ofGroup, contractId: 'k', minQty: 5 }],
  ['contract before customer', { id: 'z', contractId: 'k' }, { minQty: 5 }],
  ['the highest quantity', { id: 'z', minQty: 5 }, { minQty: 2, validFrom: '2026-10-01' }],
  ['the latest start', { id: 'z', validFrom: '2026-10-01' }, { validFrom: '2026-09-01' }],
  ['the lowest id', { id: 'a' }, {}],
])('among special prices, %s wins', (_, winner, loser) => {
  const specials = [
    { ...winner, discountPct: 10 },
    { ...loser, discountPct: 20 },
  ]
  expect([priceOf(5, ...specials), priceOf(5, ...specials.toReversed())]).toEqual([9000, 9000])
})

test('special prices of another customer, contract or group do not apply', () => {
  const others = [{ customerId: 'kiosk' }, { contractId: 'other' }, { ...ofGroup, groupId: 'tea' }]
  expect(priceOf(1, ...others.map((fields) => ({ ...fields, discountPct: 50 })))).toBe(9500)
})

test('a missing list price never falls back to the base price, but a fixed price needs none', () => {
  const unlisted = { ...milk, typePrice: null }
  expect(quotePrice(unlisted, 1, terms([{ discountPct: 10 }]))).toBeNull()
  expect(quotePrice(unlisted, 1, terms([{ price: 7000 }])).price).toBe(7000)
  expect(
    quotePrice(unlisted, 1, terms([], { contract: { ...contract, priceTypeId: null } })).price,
  ).toBe(11400)
})

test('the next tier is the nearest that really lowers the price', () => {
  const tiered = terms([
    { id: 'dearer', price: 9900, minQty: 5 },
    { id: 'ten', price: 9000, minQty: 10 },
    { id: 'outranked', ...ofGroup, discountPct: 50, minQty: 20 },
    { id: 'ended', price: 100, minQty: 30, validTo: '2026-10-14' },
    { id: 'fifty', price: 8500, minQty: 50 },
  ])
  expect(tiersOf(milk, tiered).map(({ minQty }) => minQty)).toEqual([5, 10, 50])
  expect([1, 10, 50].map((qty) => nextTier(milk, qty, tiered)?.minQty)).toEqual([10, 50, undefined])
})
