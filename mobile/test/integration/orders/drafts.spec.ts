import { PROTOCOL_HEADER } from '@sales/domain/protocol/version'
import { addDays, DAY_MS } from '@sales/domain/rules/calendar'
import { expect, test } from 'vitest'

import {
  changeBuyer,
  dropEmptyDrafts,
  fillOrder,
  inOpenDraft,
  resumeOrder,
} from '../../../src/storage/commands/orderDrafts'
import {
  addScannedUnit,
  removeMarkCode,
  setQuantity,
} from '../../../src/storage/commands/orderLines'
import { postOrder } from '../../../src/storage/commands/postOrder'
import { repriceAllDrafts } from '../../../src/storage/commands/repricing'
import { listOffers } from '../../../src/storage/queries/catalogue'
import {
  countNeedingAttention,
  findDocumentWithOutbox,
  listDocuments,
} from '../../../src/storage/queries/documents'
import { todayIn } from '../../../src/storage/workspace'
import { startSelling } from '../../setup/drafting'

const wholesale = (productId, price) => ({ productId, priceTypeId: 'wholesale', price })
const special = (fields) => ({ id: 's', customerId: 'shop', productId: 'milk', ...fields })

test('a draft that moves from a customer at 30.00 to one at 25.00 shows the change', async () => {
  const { phone, draft, order } = await startSelling({
    customers: [{ id: 'kiosk', agentLogins: ['agent'] }],
    specialPrices: [
      special({ price: '30.00' }),
      special({ id: 'k', customerId: 'kiosk', price: '25.00' }),
    ],
  })
  const id = await draft({ milk: 2 })
  await changeBuyer(phone.workspace, id, 'kiosk')
  expect(await order(id)).toMatchObject({
    customerName: 'Kiosk',
    contractId: 'kiosk-contract',
    total: 5000,
    lines: [{ price: 2500, moved: { from: 3000, by: 'terms' } }],
  })
})

test('a sync reprices drafts and leaves posted prices alone', async () => {
  const { phone, draft, post, order, backOffice } = await startSelling()
  const [drafted, posted] = [await draft({ milk: 1 }), await post({ milk: 1 })]
  await backOffice.send({ prices: [wholesale('milk', '120.00')] })
  await phone.engine.pull()
  await phone.sync()
  expect(await order(drafted)).toMatchObject({ total: 11400, lines: [{ moved: { from: 9500 } }] })
  expect(await order(posted)).toMatchObject({ total: 9500, status: 'sent', flags: [] })
})

test('a half-finished sync reprices nothing', async () => {
  const { phone, draft, order, backOffice } = await startSelling({}, { pageSize: 1 })
  const id = await draft({ milk: 1 })
  await backOffice.send({
    contracts: [{ id: 'shop-contract', discountPct: 50 }],
    prices: [wholesale('milk', '200.00')],
  })
  let pulls = 0
  phone.network.fateOf = ({ path }) => (path === '/sync' && ++pulls > 1 ? 'drop' : 'pass')
  await phone.engine.pull()
  await repriceAllDrafts(phone.workspace)
  expect(await phone.rows('contracts')).toMatchObject([{ discountPct: 50 }])
  expect((await order(id)).total).toBe(9500)

  phone.network.fateOf = () => 'pass'
  await phone.sync()
  expect((await order(id)).lines).toMatchObject([{ price: 10000, moved: { from: 9500 } }])
})

test('a special price that ended overnight is shown before the order can go', async () => {
  const { phone, draft, order, change, installation } = await startSelling()
  await change({ specialPrices: [special({ price: '80.00', validTo: todayIn(phone.workspace) })] })
  const id = await draft({ milk: 1 })
  installation.advanceClock(DAY_MS)
  await expect(postOrder(phone.workspace, id)).rejects.toMatchObject({ code: 'prices_moved' })
  expect(await order(id)).toMatchObject({ status: 'draft', total: 9500 })
  await postOrder(phone.workspace, id)
  expect((await order(id)).status).toBe('queued')
})

test('a product with no price cannot be added, and a line that lost its price stops the post', async () => {
  const { phone, draft, order, change } = await startSelling({
    products: [{ id: 'tea', name: 'Tea', basePrice: '5.00' }],
  })
  const id = await draft({ milk: 1, curd: 1 })
  await expect(setQuantity(phone.workspace, id, 'tea', 1)).rejects.toMatchObject({
    code: 'no_price',
  })
  await change({ deleted: { prices: ['curd:wholesale'] } })
  expect((await order(id)).total).toBe(9500)
  await expect(postOrder(phone.workspace, id)).rejects.toMatchObject({
    code: 'no_price',
    details: { name: 'Творог' },
  })
  await setQuantity(phone.workspace, id, 'curd', 0)
  await postOrder(phone.workspace, id)
  expect(await order(id)).toMatchObject({ status: 'queued', total: 9500 })
})

test('an expired contract is never the default, and cannot be posted under', async () => {
  const { phone, draft, order, change } = await startSelling()
  const id = await draft({ milk: 1 })
  await change({
    contracts: [{ id: 'shop-contract', validTo: addDays(todayIn(phone.workspace), -1) }],
  })
  await expect(postOrder(phone.workspace, id)).rejects.toMatchObject({ code: 'contract_not_valid' })
  expect((await order(await draft({}))).contractId).toBeNull()
})

test('the usual order takes today’s prices and names what is no longer on sale', async () => {
  const { phone, draft, post, order, change } = await startSelling()
  for (const milk of [2, 1, 2]) await post({ milk, curd: 1.5 })
  await phone.sync()
  await change({ prices: [wholesale('milk', '120.00')], deleted: { products: ['curd'] } })
  const id = await draft({})
  expect(await fillOrder(phone.workspace, id, 'usual')).toEqual({
    notOnSale: ['Творог'],
    toScan: [],
  })
  expect((await order(id)).lines).toMatchObject([{ productId: 'milk', qty: 2, price: 11400 }])
})

test('marked goods take one code per unit, and refuse a repeat, a barcode and a stranger’s code', async () => {
  const { phone, draft, order } = await startSelling({
    products: [{ id: 'milk', isMarked: true, barcodes: ['4006381333931'] }],
  })
  const id = await draft({})
  const mark = (serial, gtin = '04006381333931') => `01${gtin}21${serial}\u001d93abcd`
  const scan = (code) => addScannedUnit(phone.workspace, id, 'milk', code)
  const refusalOf = (attempt) =>
    attempt.then(
      () => 'taken',
      ({ details }) => details.reason,
    )

  for (const serial of ['AAAAAA', 'BBBBBB']) await scan(mark(serial))
  expect(await refusalOf(scan(mark('AAAAAA')))).toBe('mark_duplicate')
  expect(await refusalOf(scan(mark('CCCCCC', '05901234123457')))).toBe('mark_other_product')
  expect(await refusalOf(scan('4006381333931'))).toBe('mark_not_a_mark')
  expect(await refusalOf(setQuantity(phone.workspace, id, 'milk', 5))).toBe('mark_not_a_mark')
  await removeMarkCode(phone.workspace, id, 'milk', mark('BBBBBB'))
  await postOrder(phone.workspace, id)
  await phone.sync()
  expect(await order(id)).toMatchObject({
    status: 'sent',
    lines: [{ qty: 1, markCodes: [mark('AAAAAA')] }],
  })
})

test('no empty draft stays behind, and quick changes from the catalogue share one', async () => {
  const { phone, draft } = await startSelling()
  const set = (productId, qty) =>
    inOpenDraft(phone.workspace, 'shop', (inner, id) => setQuantity(inner, id, productId, qty))
  await Promise.all([set('milk', 1), set('curd', 2)])
  await dropEmptyDrafts(phone.workspace)
  expect(await phone.rows('orders')).toMatchObject([{ total: 11420 }])
  await Promise.all([set('milk', 0), set('curd', 0)])
  await dropEmptyDrafts(phone.workspace, await draft({}))
  expect(await phone.rows('orders')).toEqual([])
})

test('a cancelled order starts again without the quantities that were once confirmed', async () => {
  const { phone, post, order, backOffice } = await startSelling()
  const id = await post({ milk: 3 })
  await phone.sync()
  await backOffice.accept({ id, revision: 1 }, { lines: [{ productId: 'milk', qty: 1 }] })
  await backOffice.reject({ id, revision: 1 })
  await phone.sync()
  expect(await countNeedingAttention(phone.workspace)).toBe(1)
  await resumeOrder(phone.workspace, id)
  await postOrder(phone.workspace, id)
  expect(await order(id)).toMatchObject({ revision: 2, confirmedTotal: null, invoiced: false })
  expect(await countNeedingAttention(phone.workspace)).toBe(0)
})

test('documents list drafts first, and are found by status, customer and number', async () => {
  const { phone, draft, post, backOffice } = await startSelling({
    customers: [{ id: 'shop', name: 'Берёзка' }],
  })
  const drafted = await draft({ milk: 1 })
  const posted = await post({ milk: 2 })
  await phone.sync()
  await backOffice.accept({ id: posted, revision: 1 }, { backOfficeNumber: 'ЗК-7' })
  await phone.sync()
  const found = async (filter) => (await listDocuments(phone.workspace, filter)).map(({ id }) => id)
  expect(await found({})).toEqual([drafted, posted])
  expect(await found({ limit: 1, search: 'берез' })).toEqual([drafted])
  expect(await found({ search: 'зк-7 БЕРЕЗ' })).toEqual([posted])
  expect(await found({ statuses: ['accepted'] })).toEqual([posted])
  for (const search of ['*', '%', '_']) expect(await found({ search })).toEqual([])

  await backOffice.send({ customers: [{ id: 'shop', name: 'Under new owners' }] })
  await phone.sync()
  for (const search of ['бер', 'ЗКА', 'AGENT', 'owners'])
    expect(await found({ search, statuses: ['accepted'] }), search).toEqual([posted])
})

test.each([
  ['творог', 'Творог'],
  ['берез', 'Берёзка'],
  ['50%', 'Cream 50%'],
  ["o'z", 'Oʻzbek'],
])('the catalogue finds "%s"', async (search, name) => {
  const products = ['Берёзка', 'Cream 50%', 'Cream 500', 'Oʻzbek'].map((each) => ({
    id: each,
    name: each,
  }))
  const { phone } = await startSelling({ products })
  expect(await listOffers(phone.workspace, { search })).toMatchObject([{ name }])
})

test('a document that keeps failing shows its error and next try, and holds up no other', async () => {
  const { phone, post } = await startSelling()
  const [failing, next] = [await post({ milk: 1 }), await post({ milk: 2 })]
  const broken = {
    status: 500,
    body: JSON.stringify({ error: { code: 'internal', message: 'Disk full' } }),
    headers: { 'content-type': 'application/json', [PROTOCOL_HEADER]: '1' },
  }
  phone.network.fateOf = ({ body }) => (body.includes(failing) ? broken : 'pass')
  await phone.sync()

  const { failure } = await findDocumentWithOutbox(phone.workspace, 'order', failing)
  expect(failure).toMatchObject({ lastError: 'Disk full', retryAt: expect.any(String) })
  expect(await listDocuments(phone.workspace, { statuses: ['queued'] })).toMatchObject([
    { id: failing, sendError: 'Disk full' },
  ])
  expect(await listDocuments(phone.workspace, { statuses: ['sent'] })).toMatchObject([{ id: next }])
  expect(await countNeedingAttention(phone.workspace)).toBe(1)
})
