import { PROTOCOL_HEADER } from '@sales/domain/protocol/version'
import { startCompany } from '@sales/server/test/company'
import { expect, test } from 'vitest'

import { lastSyncTime } from '../../src/storage/queries/syncState'
import { startPhone } from '../setup/phone'

const manyProducts = Array.from({ length: 30 }, (_, n) => ({ id: `p${n}`, name: `Product ${n}` }))

test('a price that changes in the middle of a paged pull ends as the new price', async () => {
  const { installation, backOffice } = await startCompany()
  const prices = manyProducts.map(({ id }) => ({
    productId: id,
    priceTypeId: 'wholesale',
    price: 1,
  }))
  await backOffice.send({ products: manyProducts, prices })
  const phone = await startPhone(installation, { pageSize: 5 })
  let changed = false
  phone.network.fateOf = async ({ body }) => {
    if (!changed && body.includes('prices/wholesale')) {
      changed = true
      await backOffice.send({
        prices: [{ productId: 'milk', priceTypeId: 'wholesale', price: '7.77' }],
      })
    }
    return 'pass'
  }
  await phone.signIn('agent')
  expect(changed).toBe(true)
  expect((await phone.prices())['milk:wholesale']).toBe(777)
  expect(await phone.rows('prices')).toHaveLength(32)
})

test('a first sync that is cut off carries on where it stopped', async () => {
  const { installation, backOffice } = await startCompany()
  await backOffice.send({ products: manyProducts })
  const phone = await startPhone(installation, { pageSize: 5 })
  const pulls = []
  phone.network.fateOf = ({ path, body }) =>
    path === '/sync' && pulls.push(body) === 6 ? 'drop' : 'pass'
  await phone.signIn('agent')
  expect(await lastSyncTime(phone.workspace)).toBeNull()

  await phone.relaunch()
  await phone.sync()
  expect(JSON.parse(pulls[6]).cursors).toEqual(JSON.parse(pulls[5]).cursors)
  expect(await phone.rows('products')).toHaveLength(32)
  expect(await lastSyncTime(phone.workspace)).not.toBeNull()
})

test('a long first sync keeps every reply that came before a cut', async () => {
  const { installation, backOffice } = await startCompany()
  const named = (count) => Array.from({ length: count }, (_, n) => ({ id: `n${n}`, name: `N${n}` }))
  const [products, priceTypes] = [named(2000), named(30)]
  await backOffice.send({ products, priceTypes })
  for (const { id: priceTypeId } of priceTypes) {
    await backOffice.send({
      prices: products.map(({ id }) => ({ productId: id, priceTypeId, price: 1 })),
    })
  }
  const phone = await startPhone(installation, { pageSize: 500 })
  const pulls = []
  phone.network.fateOf = ({ path, body }) =>
    path === '/sync' && pulls.push(JSON.parse(body)) === 27 ? 'drop' : 'pass'
  await phone.signIn('admin')
  expect(await lastSyncTime(phone.workspace)).toBeNull()

  await phone.sync()
  expect(pulls[27].cursors).toEqual(pulls[26].cursors)
  expect(await phone.rows('prices')).toHaveLength(60_003)
})

test('a malformed reply changes nothing', async () => {
  const { installation } = await startCompany()
  const phone = await (await startPhone(installation)).signIn('agent')
  const [before, cursors] = [await phone.rows('products'), await phone.rows('cursors')]
  const page = { stream: 'products', entity: 'products', deleted: [], cursor: 'x', reset: true }
  const { me: user, organisation } = phone.workspace
  const reply = {
    ...{ dropped: [], head: 'h', remaining: 0, user, organisation },
    pages: [{ ...page, columns: { id: ['a'], name: ['A'], basePrice: ['free'] } }],
  }
  phone.network.fateOf = () => ({
    status: 200,
    headers: { [PROTOCOL_HEADER]: '1' },
    body: JSON.stringify(reply),
  })
  await phone.sync()
  expect(phone.engine.status.getState().failure).not.toBeNull()
  expect(await phone.rows('products')).toEqual(before)
  expect(await phone.rows('cursors')).toEqual(cursors)
})

test('a watched query runs again for the tables that it read, and only those', async () => {
  const { installation, backOffice } = await startCompany()
  const phone = await (await startPhone(installation)).signIn('agent')
  const seen = []
  const stop = phone.engine.shelf.watch(
    (db) => db.selectFrom('customers').select('name').execute(),
    ([{ name }]) => seen.push(name),
    (error) => seen.push(error),
  )
  await backOffice.send({ products: [{ id: 'milk', name: 'Whole milk' }] })
  await phone.sync()
  await backOffice.send({ customers: [{ id: 'shop', name: 'Big Shop' }] })
  await phone.sync()
  await expect.poll(() => seen).toEqual(['Corner Shop', 'Big Shop'])
  stop()
})
