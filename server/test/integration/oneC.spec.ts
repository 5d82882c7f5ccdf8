import { randomUUID } from 'node:crypto'
import { rmSync } from 'node:fs'
import { join } from 'node:path'
import sharp from 'sharp'
import { describe, expect, onTestFinished, test } from 'vitest'
import { restoreBackup, writeBackup } from '../../src/features/maintenance/backup'
import { runRound } from '../../src/features/oneC/rounds'
import { ok, startCompany } from '../setup/company'
import { ONE_C_USER } from '../setup/fakeOneC'
import { ORDERS, PRICES, startSampleBase } from '../setup/oneCBase'
import { posted } from '../setup/workday'

const CASH = 'Document_ПриходныйКассовыйОрдер'
const REQUESTS = 'Document_ЗаявкаНаВозвратТоваровОтКлиента'

async function start({ connected = true } = {}) {
  const base = await startSampleBase()
  onTestFinished(base.stop)
  const company = await startCompany()
  const { admin, agent, orgId, installation } = company
  const path = `/admin/organisations/${orgId}/1c`
  const setup = {
    ...base.access,
    ...base.defaults,
    timeZone: 'Asia/Tashkent',
    discountFromAgreement: true,
  }
  const { shop: customerId, milk } = base.keys
  async function exchange() {
    // The server's own round, if one is under way, ends first.
    await runRound(installation.context, orgId)
    ok(await admin.post(`${path}/exchange`))
    await runRound(installation.context, orgId)
  }
  if (connected) {
    ok(await admin.post(path, setup))
    await exchange()
  }
  const linesOf = (qty, price = '95.00') => [{ productId: milk, qty, price }]
  return {
    ...company,
    ...{ base, path, setup, exchange, linesOf },
    order: (qty = 10, price?) =>
      posted(
        agent,
        'order',
        agent.order({ customerId, contractId: base.contractId, lines: linesOf(qty, price) }),
      ),
    pay: (amount, fields = {}) =>
      posted(
        agent,
        'payment',
        agent.document({ customerId, method: 'cashRegister', amount, ...fields }),
      ),
    debt: async () => (await admin.row('customers', customerId)).debt,
    approve: ({ id }) =>
      company.supervisor.post(`/documents/${id}/decision`, { orgId, decision: 'approved' }),
    problem: async () => ok(await admin.get(path)).problem,
  }
}

describe('setting up', () => {
  test('the test names what is missing, and such a base cannot be connected', async () => {
    const { admin, base, path, setup } = await start({ connected: false })
    const whole = ok(await admin.post(`${path}/test`, base.access))
    expect(whole.missing).toEqual([])
    expect(whole.choices.agreement.map(({ label }) => label)).toEqual(['Типовое'])

    base.schema.delete('Catalog_Кассы')
    base.schema.get(ORDERS).fields.delete('Договор_Key')
    base.schema.get(ORDERS).tables.Товары = base.schema
      .get(ORDERS)
      .tables.Товары.filter((column) => column !== 'СтавкаНДС_Key')
    expect(ok(await admin.post(`${path}/test`, base.access)).missing).toEqual([
      { set: 'Catalog_Кассы', fields: [] },
      { set: ORDERS, fields: ['Договор_Key', 'Товары.СтавкаНДС_Key'] },
    ])
    expect((await admin.post(path, setup)).body.error.code).toBe('one_c_incomplete')
    expect(ok(await admin.get(path)).settings).toBeNull()
  })

  test('the password is never shown, nor sent to another address or after a redirect', async () => {
    const { admin, base, path, orgId, installation } = await start()
    const shown = [
      await admin.get(path),
      await admin.get(`/admin/audit?orgId=${orgId}`),
      await admin.get(`/admin/sync-log?orgId=${orgId}`),
    ].map(ok)
    const stored = await installation.context.db.selectFrom('oneCConnections').selectAll().execute()
    expect(JSON.stringify([shown, stored])).not.toContain(ONE_C_USER.password)

    const other = await startSampleBase()
    onTestFinished(other.stop)
    const attempt = (fields) => admin.post(`${path}/test`, { ...base.access, ...fields })
    ok(await attempt({ password: '', address: `${base.url}/ru_RU/` }))
    expect((await attempt({ password: '', address: other.url })).body.error.details.field).toBe(
      'password',
    )
    expect((await attempt({ password: 'wrong' })).body.error.code).toBe('one_c_denied')
    base.interfere = () => [302, '', { location: `${other.url}/odata/standard.odata/$metadata` }]
    expect((await attempt({})).body.error.code).toBe('one_c_redirected')
    expect(other.requests).toEqual([])
    base.interfere = () => [200, '<html>Welcome</html>']
    expect((await attempt({})).body.error.code).toBe('one_c_unexpected')
  })

  test('the database alone does not open the password, which can then be entered again', async () => {
    const { admin, installation, path, setup, exchange, problem } = await start()
    rmSync(join(installation.env.DATA_DIR, 'keys'), { recursive: true })
    await exchange()
    expect(await problem()).toMatch(/Enter the password again/)
    const withStored = await admin.post(path, { ...setup, password: null })
    expect(withStored.body.error.details.field).toBe('password')
    ok(await admin.post(path, setup))
    await exchange()
    expect(await problem()).toBeNull()
  })

  test.skipIf(process.env.TEST_DATABASE_URL)('a backup carries the key', async () => {
    const { installation, exchange, problem } = await start()
    const { DATA_DIR } = installation.env
    const file = `${DATA_DIR}.backup`
    onTestFinished(() => rmSync(file))
    writeBackup(DATA_DIR, file)
    await installation.restart(async () => {
      rmSync(DATA_DIR, { recursive: true })
      await restoreBackup(file, DATA_DIR)
    })
    await exchange()
    expect(await problem()).toBeNull()
  })

  test('the audit log names the defaults as 1C does', async () => {
    const { admin, orgId } = await start()
    const { items } = ok(await admin.get(`/admin/audit?orgId=${orgId}`))
    expect(items.find(({ action }) => action === 'one_c_saved').after).toMatchObject({
      warehouse: 'Главный склад',
      cashDesk: 'Основная касса',
      bankAccount: null,
    })
  })
})

describe('data from 1C', () => {
  test('a pull that changes prices and terms tells the agent once', async () => {
    const { agent, base, exchange } = await start()
    const told = async () =>
      (await agent.rows('notifications')).filter(({ kind }) => kind === 'prices_changed').length
    const before = await told()
    base.rows(PRICES)[0].Цена = 101.15
    base.change('Catalog_СоглашенияСКлиентами', base.keys.terms, { ПроцентРучнойСкидки: 7 })
    await exchange()
    expect(await told()).toBe(before + 1)
  })

  test('a reply past the limit is a named fault, and changes nothing', async () => {
    const { agent, base, exchange, problem } = await start()
    const products = await agent.rows('products')
    base.interfere = () => [200, '{"value":[]}'.padEnd(64 * 2 ** 20 + 1)]
    await exchange()
    expect(await problem()).toBe("1C's reply is over 64 MB")
    expect(await agent.rows('products')).toEqual(products)
  })

  test('reaches the agent across pages, and afterwards only what changed is fetched', async () => {
    const { admin, agent, base, exchange, orgId } = await start()
    const { milk, curd, shop, wholesale, net, dairy } = base.keys
    const products = await agent.rows('products')
    expect(products.map(({ name }) => name).sort()).toEqual([
      'Milk',
      'Вода',
      'Молоко',
      'Творог',
      'Творог',
    ])
    expect(products.filter(({ isMarked }) => isMarked)).toMatchObject([{ name: 'Вода' }])
    expect(await agent.row('products', milk)).toMatchObject({
      sku: 'M-1',
      unit: 'шт',
      groupId: dairy,
      barcodes: ['4600000000015'],
      stockQty: 42,
    })
    expect((await admin.row('prices', `${milk}:${net}`)).price).toBe('112.00')
    expect(await agent.row('customers', shop)).toMatchObject({
      taxId: '301234567',
      address: 'Навои, 1',
      debt: '200.00',
    })
    expect(await agent.row('contracts', base.contractId)).toMatchObject({
      number: 'Д-17',
      priceTypeId: wholesale,
      discountPct: 5,
      creditLimit: '5000.00',
      validTo: null,
    })
    expect(await agent.rows('debts')).toMatchObject([
      { number: 'ТД-000001', dueDate: '2026-03-15', amount: '200.00' },
    ])

    const lastCounts = async () =>
      ok(await admin.get(`/admin/sync-log?orgId=${orgId}&source=oneC`)).items[0].syncCounts
    base.requests.length = 0
    await exchange()
    expect(await lastCounts()).toEqual({ created: 0, updated: 0, deleted: 0 })
    const ofCatalogues = base.requests.filter(({ path }) => path.startsWith('Catalog'))
    expect(new Set(ofCatalogues.map(({ select }) => select))).toEqual(
      new Set(['Ref_Key,DataVersion']),
    )

    ok(await admin.post('/customers/assign', { orgId, customerIds: [shop], agentIds: [] }))
    base.change('Catalog_Партнеры', shop, { Description: 'Новый магазин' })
    base.change('Catalog_Номенклатура', curd, { DeletionMark: true })
    base.rows(PRICES)[0].Цена = 101.15
    await exchange()
    expect(await admin.row('customers', shop)).toMatchObject({
      name: 'Новый магазин',
      agentIds: [],
    })
    expect(await admin.row('products', curd)).toBeUndefined()
    expect((await admin.row('prices', `${milk}:${wholesale}`)).price).toBe('101.15')
  })
})

describe('documents', () => {
  test('an order is posted once though replies are lost, and is invoiced when shipped', async () => {
    const { agent, base, exchange, order, pay, debt } = await start()
    base.interfere = (method) => (method === 'POST' ? 'drop' : undefined)
    const { id } = await order()
    for (let round = 0; round < 3; round++) await exchange()
    base.interfere = () => undefined
    expect(await agent.row('orders', id)).toMatchObject({
      status: 'accepted',
      backOfficeNumber: 'ТД-000001',
      invoiced: false,
    })
    const { shop, counterparty, contract, terms, manager, milk } = base.keys
    expect(base.rows(ORDERS)).toMatchObject([
      {
        ...{ Posted: true, СуммаДокумента: 950, Партнер_Key: shop, Контрагент_Key: counterparty },
        ...{ Договор_Key: contract, Соглашение_Key: terms, Менеджер_Key: manager },
        Товары: [
          { Номенклатура_Key: milk, Количество: 10, Цена: 95, Сумма: 950, СуммаНДС: 101.79 },
        ],
      },
    ])
    expect(base.requests.filter(({ method }) => method === 'POST')).toHaveLength(2)
    expect(await debt()).toBe('200.00')

    base.ship(base.rows(ORDERS)[0], 10)
    await pay('150.00', { orderId: id })
    await exchange()
    expect((await agent.row('orders', id)).invoiced).toBe(true)
    expect(base.rows(CASH)[0].РасшифровкаПлатежа).toMatchObject([
      { Сумма: 150, ОбъектРасчетов_Key: base.rows(ORDERS)[0].Ref_Key },
    ])
    expect(await debt()).toBe('1000.00')
  })

  test('a payment that 1C has posted unanswered stays out of the debt until it is answered', async () => {
    const { agent, base, exchange, pay, debt } = await start()
    base.interfere = (_method, path) =>
      path.startsWith(CASH) && base.rows(CASH)[0]?.Posted ? 'drop' : undefined
    const { id } = await pay('50.00')
    await exchange()
    expect([base.balance.СуммаBalance, await debt()]).toEqual([150, '200.00'])
    base.interfere = () => undefined
    await exchange()
    expect((await agent.row('payments', id)).status).toBe('accepted')
    expect([base.rows(CASH).length, await debt()]).toEqual([1, '150.00'])
  })

  test("a failed posting is a rejection in 1C's words, and a lock conflict is not", async () => {
    const { agent, base, exchange, order, problem } = await start()
    base.refusal = 'Конфликт блокировок при выполнении транзакции'
    const body = await order()
    await exchange()
    expect((await agent.row('orders', body.id)).status).toBe('sent')
    base.refusal = 'Не удалось провести: отгрузка запрещена'
    await exchange()
    expect(await agent.row('orders', body.id)).toMatchObject({
      status: 'rejected',
      error: base.refusal,
    })
    expect(await problem()).toBeNull()

    base.refusal = null
    await posted(agent, 'order', { ...body, revision: 2 })
    await exchange()
    expect((await agent.row('orders', body.id)).backOfficeNumber).toBe('ТД-000002')
    expect(base.rows(ORDERS)).toMatchObject([{ DeletionMark: true }, { Posted: true }])
  })

  test('an outage and a restart delay documents and lose none', async () => {
    const {
      admin,
      agent,
      base,
      exchange,
      order,
      pay,
      debt,
      problem,
      installation,
      orgId,
      linesOf,
    } = await start()
    base.interfere = () => [503, '<html>Service Unavailable</html>']
    const photoId = randomUUID()
    const form = new FormData()
    const create = { width: 8, height: 8, channels: 3, background: 'white' } as const
    form.append('id', photoId)
    form.append('orgId', orgId)
    form.append('file', new Blob([await sharp({ create }).jpeg().toBuffer()]), 'photo.jpg')
    ok(await agent.post('/photos', form))
    await order(1)
    await pay('10.00')
    await pay('20.00', { method: 'nonCash' })
    const goods = {
      customerId: base.keys.shop,
      lines: linesOf(1),
      reason: 'Sour',
      photoIds: [photoId],
    }
    await posted(agent, 'return', agent.document(goods))
    await exchange()
    const health = async () => ok(await admin.get(`/admin/health?orgId=${orgId}`)).backOffice
    expect(await health()).toMatchObject({ waiting: 4, errors: 2 })
    expect(await problem()).toBe('HTTP 503')

    await installation.restart()
    base.interfere = () => undefined
    await exchange()
    const rows = await Promise.all(['orders', 'payments', 'returns'].map(agent.rows))
    expect(rows.flat().map(({ status }) => status)).toEqual(Array(4).fill('accepted'))
    expect([(await health()).waiting, await problem(), await debt()]).toEqual([0, null, '75.00'])
  })

  test('one that 1C has no rights for, or cannot take, holds up no other', async () => {
    const { agent, base, exchange, order, pay, problem } = await start()
    const denial = { 'odata.error': { code: '20', message: { value: 'Нет прав' } } }
    base.interfere = (_method, path) => (path === CASH ? [500, denial] : undefined)
    const cash = await pay('10.00')
    const transfer = await pay('10.00', { method: 'bankTransfer' })
    const stranger = await pay('10.00', { method: 'nonCash', customerId: 'shop' })
    const { id } = await order()
    await exchange()
    expect([(await agent.row('payments', cash.id)).status, await problem()]).toEqual([
      'sent',
      'Нет прав',
    ])
    expect((await agent.row('payments', transfer.id)).error).toContain('No bank account')
    expect((await agent.row('payments', stranger.id)).error).toContain('not a customer in 1C')
    expect((await agent.row('orders', id)).status).toBe('accepted')
  })

  test('a field that an update of 1C has removed stops documents rather than being dropped', async () => {
    const { base, exchange, order, problem, installation } = await start()
    base.schema.get(ORDERS).fields.delete('Договор_Key')
    installation.advanceClock(25 * 3_600_000)
    await order()
    await exchange()
    expect(base.rows(ORDERS)).toEqual([])
    expect(await problem()).toContain('Договор_Key')
  })

  test('lines cancelled in 1C lower an order, and its deletion cancels it', async () => {
    const { agent, base, exchange, order } = await start()
    const { id } = await order()
    await exchange()
    const [inOneC] = base.rows(ORDERS)
    inOneC.Товары[0].Количество = 6
    await exchange()
    expect(await agent.row('orders', id)).toMatchObject({
      confirmedTotal: '570.00',
      invoiced: false,
    })
    Object.assign(inOneC, { DeletionMark: true, Posted: false })
    await exchange()
    expect((await agent.row('orders', id)).status).toBe('rejected')
  })

  test.each([
    ['before', 10, 1],
    ['after', 10, 1],
    ['after', 8, 0],
  ])(
    'a shortfall moves the debt once: shipped %s delivery, %i of 10',
    async (when, qty, requests) => {
      const { admin, forwarder, base, exchange, order, debt, orgId, linesOf } = await start()
      const { id: orderId } = await order()
      await exchange()
      if (when === 'before') base.ship(base.rows(ORDERS)[0], qty)
      await exchange()
      ok(
        await admin.post('/orders/assign', {
          orgId,
          orderIds: [orderId],
          forwarderId: forwarder.id,
        }),
      )
      const delivery = { orderId, outcome: 'delivered', lines: linesOf(8), reason: 'Broken' }
      expect(ok(await forwarder.upload('delivery', forwarder.document(delivery))).status).toBe(
        'accepted',
      )
      await exchange()
      if (when === 'after') base.ship(base.rows(ORDERS)[0], qty)
      await exchange()
      await exchange()
      const request = {
        Posted: true,
        ПричинаВозврата: 'Broken',
        СуммаДокумента: 190,
        ВозвращаемыеТовары: [{ Количество: 2 }],
      }
      expect(base.rows(REQUESTS)).toMatchObject(Array(requests).fill(request))
      expect(await debt()).toBe('960.00')

      for (const { Ref_Key } of base.rows(REQUESTS)) {
        base.add('Document_ВозвратТоваровОтКлиента', {
          Posted: true,
          ЗаявкаНаВозвратТоваровОтКлиента_Key: Ref_Key,
        })
        base.balance.СуммаBalance -= 190
      }
      await exchange()
      expect(await debt()).toBe('960.00')
    },
  )

  test('a flagged order waits for a person, then goes to 1C', async () => {
    const { agent, base, exchange, order, approve } = await start()
    const cheap = await order(1, '1.00')
    await exchange()
    expect(base.rows(ORDERS)).toEqual([])
    base.interfere = () => [503, '']
    expect([ok(await approve(cheap)).status, ok(await approve(cheap)).status]).toEqual([
      'sent',
      'sent',
    ])
    base.interfere = () => undefined
    await exchange()
    expect(await agent.row('orders', cheap.id)).toMatchObject({
      status: 'accepted',
      backOfficeNumber: 'ТД-000001',
    })
  })

  test('an approved new customer is created once, and a correction creates none', async () => {
    const { agent, base, exchange, approve } = await start()
    const partners = base.rows('Catalog_Партнеры')
    const proposal = await posted(
      agent,
      'customer',
      agent.document({ name: 'Ларёк', taxId: '777', address: 'Рынок' }),
    )
    await exchange()
    expect(partners).toHaveLength(2)
    base.interfere = (method) => (method === 'POST' ? 'drop' : undefined)
    ok(await approve(proposal))
    for (let round = 0; round < 4; round++) await exchange()
    const { Ref_Key: id } = partners[2]
    expect(partners).toHaveLength(3)
    expect(await agent.row('customers', id)).toMatchObject({
      name: 'Ларёк',
      taxId: '777',
      address: 'Рынок',
    })
    const contracts = (await agent.rows('contracts')).filter(({ customerId }) => customerId === id)
    expect(contracts).toMatchObject([{ priceTypeId: base.keys.net }])

    const { shop } = base.keys
    const correction = { correctionOf: shop, name: 'Универсам', taxId: '309', address: 'Навои, 2' }
    ok(await approve(await posted(agent, 'customer', agent.document(correction))))
    await exchange()
    expect(partners).toHaveLength(3)
    expect(partners[0]).toMatchObject({ Description: 'Универсам', Комментарий: 'Навои, 2' })
    expect(base.rows('Catalog_Контрагенты').map((row) => row.ИНН)).toEqual(['309', '777'])
    expect(await agent.row('customers', shop)).toMatchObject({
      name: 'Универсам',
      address: 'Навои, 2',
    })
  })

  test('the server exchanges by itself, and stops once disconnected', async () => {
    const { admin, agent, base, order, exchange, path } = await start()
    const { id } = await order(1)
    await expect
      .poll(async () => (await agent.row('orders', id)).status, { timeout: 20_000, interval: 500 })
      .toBe('accepted')
    ok(await admin.call('DELETE', path))
    await order(1)
    await exchange()
    expect(base.rows(ORDERS)).toHaveLength(1)
  })
})
