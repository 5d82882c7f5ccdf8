import { readSheet } from 'read-excel-file/node'
import writeXlsxFile from 'write-excel-file/node'
import { expect, test } from 'vitest'
import { startImporting } from '../../setup/imports'
import { ok } from '../../setup/people'

test('every kind of sheet is previewed, imported, and changes nothing the second time', async () => {
  const { send, admin } = await startImporting()
  const files = {
    users:
      'login,name,role,password,Manager\nanna,Anna,agent,long enough,oleg\noleg,Oleg,супервайзер,long enough,',
    products:
      '\ufeffПрайс\r\n\r\n АРТИКУЛ ;Наименование;Группа;Цена\r\n007;Чай;Напитки;1 013,75\r\n',
    prices: 'SKU\tWholesale\tDealer\n007\t13,75\t12',
    customers: 'Name,Tax id,Agent,Visit days\nBakery,0123,anna,пн-ср',
    contracts: 'ИНН;Номер;Тип цены;Скидка;Действует до\n0123;Д-1;dealer;7,5%;03.04.2030',
    'special-prices': 'Customer,SKU,Price,minQty\nBakery,007,9.5,10',
    debts: 'Customer,Number,Date,Due date,Amount\nBakery,I-1,2026-01-01,46054,500',
    plans: 'Agent,Month,Target\nanna,04.2030,10 000',
  }
  for (const [kind, content] of Object.entries(files)) {
    const created = ['users', 'prices'].includes(kind) ? 2 : 1
    expect(ok(await send(kind, content, '&dryRun=true')), kind).toMatchObject({ created })
    expect(ok(await send(kind, content)), kind).toMatchObject({ created })
    expect(ok(await send(kind, content)), kind).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: created,
    })
  }
  const has = async (entity, row) =>
    expect(await admin.rows(entity)).toContainEqual(expect.objectContaining(row))
  await has('products', { sku: '007', basePrice: '1013.75' })
  await has('prices', { priceTypeId: 'wholesale', price: '13.75' })
  await has('customers', { taxId: '0123', visitDays: [1, 2, 3], debt: '500.00' })
  await has('contracts', { discountPct: 7.5, validTo: '2030-04-03' })
  await has('debts', { dueDate: '2026-02-01' })
  await has('planTargets', { month: '2030-04', targetAmount: '10000.00' })
})

test("a workbook's percentages, dates and padded codes mean what their cells show", async () => {
  const { send, admin } = await startImporting()
  const date = { value: new Date('2030-04-03'), format: 'dd/mm/yyyy' }
  const rows = [
    ['Customer', 'Number', 'Discount', 'Valid to'],
    ['Kiosk', { value: 12, format: '00000' }, { value: 0.075, format: '0.0%' }, date],
  ]
  ok(await send('contracts', await writeXlsxFile(rows).toBuffer()))
  expect(await admin.rows('contracts')).toContainEqual(
    expect.objectContaining({ number: '00012', discountPct: 7.5, validTo: '2030-04-03' }),
  )
})

test('a cell merged down a workbook counts for each of its rows, unless it is a sum', async () => {
  const { send, admin } = await startImporting()
  const twoRows = (value) => ({ value, rowSpan: 2 })
  const rows = [
    ['Name', 'Agents', 'Blocked', 'Debt'].map(twoRows),
    [null, null, null, null],
    ['North', twoRows('agent'), twoRows('yes'), twoRows(500)],
    ['South', null, null, null],
    ['West', null, null, null],
  ]
  ok(await send('customers', await writeXlsxFile(rows).toBuffer()))
  const stored = Object.fromEntries((await admin.rows('customers')).map((row) => [row.name, row]))
  expect(stored).toMatchObject({
    North: { blocked: true, agentIds: [expect.any(String)], debt: '500.00' },
    South: { blocked: true, agentIds: stored.North.agentIds, debt: '0.00' },
    West: { blocked: false, agentIds: [] },
  })
})

test('a title merged across a workbook is no row, and a wide column is no title', async () => {
  const { send, admin } = await startImporting()
  const across = (value, columnSpan) => [{ value, columnSpan }, ...Array(columnSpan - 1).fill(null)]
  const rows = [
    across('Price list', 3),
    [...across('Name', 2), 'Price'],
    across('Drinks', 3),
    [...across('Tea', 2), 5],
    [...across('Coffee', 2), null],
  ]
  const report = ok(await send('products', await writeXlsxFile(rows).toBuffer()))
  expect(report).toMatchObject({ created: 2 })
  expect((await admin.rows('products')).map(({ name }) => name)).not.toContain('Drinks')
})

test('a header is mapped only to a field that its kind has', async () => {
  const { send } = await startImporting()
  const sendMapped = (Ours) =>
    send('products', 'Name,Ours\nTea,5', `&dryRun=true&mapping=${JSON.stringify({ Ours })}`)
  expect((await sendMapped('prise')).body.errors).toMatchObject([
    { column: 'Ours', code: 'not_an_option', message: expect.stringContaining('basePrice') },
  ])
  for (const meaning of ['basePrice', 'skip']) {
    expect(ok(await sendMapped(meaning))).toMatchObject({ created: 1, warnings: [] })
  }
})

test('errors name their row and column, and nothing is stored', async () => {
  const { send, admin } = await startImporting()
  const reply = await send('products', 'Name,Barcode,Price\nTea,,1\n\nRice,4.6E+12,1\nSalt,,13,75')
  expect(reply.status).toBe(422)
  expect(reply.body.errors).toMatchObject([
    { row: 4, column: 'Barcode', code: 'mangled_code' },
    { row: 5, code: 'extra_cells' },
  ])
  expect(await admin.ids('products')).toEqual(['curd', 'milk'])
})

test('an offer never revives a deleted product, stored or not', async () => {
  const { send, admin } = await startImporting()
  const xml = (list, item, ids, attributes = '') =>
    `<КоммерческаяИнформация><${list}>${ids.map((id) => `<${item} ${attributes}><Ид>${id}</Ид><Наименование>N</Наименование></${item}>`).join('')}</${list}></КоммерческаяИнформация>`
  ok(await send('commerceml', xml('Товары', 'Товар', ['curd', 'gone'], 'Статус="Удален"')))
  ok(
    await send(
      'commerceml',
      xml('Предложения', 'Предложение', ['curd', 'gone', 'gone#1', 'milk#1']),
    ),
  )
  expect(await admin.ids('products')).toEqual(['milk', 'milk#1'])
  expect(await admin.row('products', 'milk#1')).toMatchObject({ groupId: 'dairy', unit: 'pcs' })
})

test('with no back office an order takes stock and opens an invoice that cash settles', async () => {
  const { admin, agent } = await startImporting({ backOffice: 'none' })
  ok(await agent.upload('order', agent.order()))
  expect(await admin.row('products', 'milk')).toMatchObject({ stockQty: 47 })
  for (const [amount, open] of [
    ['85.00', [{ amount: '200.00', number: 'O-000001' }]],
    ['200.00', []],
  ]) {
    ok(
      await agent.upload(
        'payment',
        agent.document({ customerId: 'shop', method: 'cashRegister', amount }),
      ),
    )
    expect(await admin.rows('debts')).toMatchObject(open)
  }
})

test('switching the back office hands waiting documents to whoever answers now', async () => {
  const { admin, agent, backOffice, orgId } = await startImporting()
  const switchTo = async (value) =>
    ok(await admin.patch(`/admin/organisations/${orgId}`, { backOffice: value }))
  const order = agent.order()
  const transfer = agent.document({ customerId: 'shop', method: 'bankTransfer', amount: '5.00' })
  ok(await agent.upload('order', order))
  ok(await agent.upload('payment', transfer))
  await switchTo('none')
  expect(await agent.row('orders', order.id)).toMatchObject({ status: 'accepted' })
  expect(await agent.row('payments', transfer.id)).toMatchObject({ waitsFor: 'person' })
  await switchTo('external')
  expect(await backOffice.waiting()).toMatchObject([{ id: transfer.id }])

  await switchTo('none')
  await backOffice.reject(order)
  expect(await admin.row('products', 'milk')).toMatchObject({ stockQty: 50 })
  expect(await admin.rows('debts')).toEqual([])
})

test("the export holds an order's lines, with users' text as text", async () => {
  const { admin, agent, backOffice, orgId } = await startImporting()
  await backOffice.send({ products: [{ id: 'milk', name: '=1+1' }] })
  ok(await agent.upload('order', agent.order()))
  const file = ok(await admin.get(`/admin/export?orgId=${orgId}&from=2020-01-01&to=2099-01-01`))
  expect((await readSheet(file, 'Lines'))[1].slice(1, 6)).toEqual(['=1+1', 3, 'pcs', 95, 285])
  const inRussian = ok(
    await admin.get(`/admin/export?orgId=${orgId}&from=2020-01-01&to=2099-01-01&language=ru`),
  )
  for (const sheet of ['Документы', 'Строки']) {
    expect((await readSheet(inRussian, sheet))[1]).toEqual(
      expect.arrayContaining(['заказ', 'отправлен', 'Corner Shop']),
    )
  }
  const template = ok(await admin.get('/admin/imports/debts/template?language=ru'))
  expect((await readSheet(template))[0]).toContain('Срок оплаты')
})

test('prices whose ids would be one are refused before anything is stored', async () => {
  const { send, admin, backOffice } = await startImporting()
  const named = (ids) => ids.map((id) => ({ id, name: `Name ${id}` }))
  await backOffice.send({ products: named(['a', 'a:b']), priceTypes: named(['c', 'b:c']) })
  const header = 'productId,priceTypeId,price'
  const before = await admin.ids('prices')

  const both = await send('prices', `${header}\na:b,c,1\na,b:c,2`)
  expect(both.body.errors).toMatchObject([{ row: 3, code: 'bad_value' }])
  expect(await admin.ids('prices')).toEqual(before)

  ok(await send('prices', `${header}\na,b:c,2`))
  const second = await send('prices', `${header}\na:b,c,1`, '&dryRun=true')
  expect(second.body.errors).toMatchObject([{ row: 2, code: 'bad_value' }])
})
