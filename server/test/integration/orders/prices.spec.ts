import { DAY_MS, MINUTE_MS } from '@sales/domain/rules/calendar'
import { expect, test } from 'vitest'
import { runDueJobs } from '../../../src/services/jobs'
import { ok, SAMPLE_DATA, signIn, startCompany } from '../../setup/company'

const milkAt = (price) => ({ prices: [{ productId: 'milk', priceTypeId: 'wholesale', price }] })
const special = (fields) => ({
  specialPrices: [{ id: 's', customerId: 'shop', productId: 'milk', ...fields }],
})

async function start() {
  const company = await startCompany()
  const { agent, orgId, installation, backOffice } = company
  const later = () => installation.advanceClock(2 * MINUTE_MS)
  const order = (price, fields = {}) =>
    agent.order({ lines: [{ productId: 'milk', qty: 1, price }], ...fields })
  return {
    ...company,
    order,
    async change(changes) {
      later()
      await backOffice.send(changes)
      later()
    },
    async sync(unsent = 0) {
      ok(await agent.post('/sync', { orgId, cursors: {}, unsent }))
      later()
    },
    async isFlagged(body) {
      ok(await agent.upload('order', body))
      const stored = await installation.context.db
        .selectFrom('orders')
        .select('flags')
        .where('id', '=', body.id)
        .executeTakeFirstOrThrow()
      return stored.flags.includes('price_below_rule')
    },
  }
}

test.each([
  ['the list price rose', milkAt('120.00'), '114.00'],
  ['the discount was cut', { contracts: [{ id: 'shop-contract', discountPct: 0 }] }, '100.00'],
  [
    'the price type changed',
    { contracts: [{ id: 'shop-contract', priceTypeId: 'retail' }] },
    '104.50',
  ],
  ['a dearer special price came', special({ price: '99.00' }), '99.00'],
])(
  'a price that was right at the last sync stands, though %s',
  async (_, changes, expectedPrice) => {
    const { sync, change, order, isFlagged, backOffice } = await start()
    await sync()
    await change(changes)

    expect(await isFlagged(order('95.00'))).toBe(false)
    expect(await isFlagged(order('94.99'))).toBe(true)
    expect((await backOffice.waiting())[0].lines).toMatchObject([{ price: '95.00', expectedPrice }])
    await sync()
    expect(await isFlagged(order('95.00'))).toBe(true)
  },
)

test('a withdrawn special price and a replaced base price stand until the phone syncs', async () => {
  const { sync, change, order, isFlagged } = await start()
  await change(special({ price: '80.00' }))
  await sync()
  await change({ deleted: { specialPrices: ['s'] } })
  expect(await isFlagged(order('80.00'))).toBe(false)

  await change({ contracts: [{ id: 'shop-contract', priceTypeId: null }] })
  await sync()
  await change({ products: [{ id: 'milk', basePrice: '200.00' }] })
  expect(await isFlagged(order('114.00'))).toBe(false)
  expect(await isFlagged(order('80.00'))).toBe(true)
})

test('a pull between posting and uploading does not flag the order', async () => {
  const { sync, change, order, isFlagged } = await start()
  await sync()
  await change(milkAt('120.00'))
  const posted = order('95.00')
  await change(milkAt('130.00'))
  await sync(1)

  expect(await isFlagged(posted)).toBe(false)
  expect(await isFlagged(order('95.00'))).toBe(true)
})

test('backdating an order, or a price that the phone never had, excuses nothing', async () => {
  const { sync, change, order, isFlagged, installation } = await start()
  await sync()
  const postedAt = installation.now().toISOString()
  await change(milkAt('120.00'))
  await sync()
  await change(milkAt('50.00'))
  await change(milkAt('120.00'))

  expect(await isFlagged(order('95.00', { postedAt }))).toBe(true)
  expect(await isFlagged(order('47.50'))).toBe(true)
})

test('only replaced prices are kept, and only for 30 days', async () => {
  const { sync, change, order, isFlagged, installation } = await start()
  const kept = () => installation.context.db.selectFrom('replacedTerms').select('id').execute()
  await sync()
  await change({ ...SAMPLE_DATA, products: [{ id: 'milk', stockQty: 7 }] })
  expect(await kept()).toEqual([])
  await change(milkAt('120.00'))
  installation.advanceClock(29 * DAY_MS)
  await runDueJobs(installation.context)
  expect(await isFlagged(order('95.00'))).toBe(false)

  installation.advanceClock(2 * DAY_MS)
  expect(await isFlagged(order('95.00'))).toBe(true)
  await runDueJobs(installation.context)
  expect(await kept()).toEqual([])
})

test('a contract valid to 31 January in Tashkent is usable at 18:59 UTC and refused at 19:00', async () => {
  const { backOffice, installation, orgId } = await startCompany()
  const lastDay = `${new Date().getUTCFullYear() + 1}-01-31`
  await backOffice.send({ contracts: [{ id: 'shop-contract', validTo: lastDay }] })
  installation.setClock(`${lastDay}T19:30:00Z`)
  const agent = await signIn(installation, 'agent', orgId)
  const postAt = (time) =>
    agent.upload('order', agent.order({ postedAt: `${lastDay}T${time}:00Z` }))

  expect((await postAt('18:59')).body.status).toBe('sent')
  expect((await postAt('19:00')).code).toBe('contract_not_valid')
})
