import { crc32 } from 'node:zlib'
import iconv from 'iconv-lite'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { ImportPlan } from '../../../src/features/imports/plan'
import { resumeRuns, stageRun } from '../../../src/features/imports/staging'
import { startImporting } from '../../setup/imports'
import { ok } from '../../setup/people'

/** An archive of uncompressed files. */
function zipOf(files, nameEncoding = 'utf8') {
  const words = (...values) => Buffer.from(Uint32Array.from(values).buffer)
  const [bodies, directory] = [[], []]
  for (const [path, content] of Object.entries(files)) {
    const [name, bytes] = [iconv.encode(path, nameEncoding), Buffer.from(content)]
    const facts = words(crc32(bytes), bytes.length, bytes.length, name.length)
    const offset = Buffer.concat(bodies).length
    directory.push(words(0x02014b50, 0, 0, 0), facts, Buffer.alloc(10), words(offset), name)
    bodies.push(words(0x04034b50), Buffer.alloc(10), facts, name, bytes)
  }
  const [body, listing] = [Buffer.concat(bodies), Buffer.concat(directory)]
  const count = Object.keys(files).length
  const end = words(0x06054b50, 0, count * 0x10001, listing.length, body.length)
  return Buffer.concat([body, listing, end, Buffer.alloc(2)])
}

const picture = (background) =>
  sharp({ create: { width: 600, height: 300, channels: 3, background } })
    .png()
    .toBuffer()

const commerceMl = (body, head = '') =>
  `${head}<КоммерческаяИнформация>${body}</КоммерческаяИнформация>`
const tea = (more = '') =>
  `<Товары><Товар><Ид>tea</Ид><Наименование>Чай</Наименование>${more}</Товар></Товары>`

test('pictures are matched by CommerceML path or SKU, and served with thumbnails', async () => {
  const { send, admin, installation } = await startImporting()
  ok(await send('commerceml', commerceMl(tea('<Картинка>import_files/a/b.png</Картинка>'))))
  const [red, blue] = [await picture('red'), await picture('blue')]
  const zip = zipOf({
    'import_files/a/b.png': red,
    'M-1_2.png': red,
    'm-1.png': blue,
    'other.png': red,
  })
  expect(ok(await send('pictures', zip))).toMatchObject({
    updated: 2,
    warnings: [{ column: 'other.png' }],
  })
  expect(ok(await send('pictures', zip))).toMatchObject({ updated: 0, unchanged: 2 })
  const [first, second] = (await admin.row('products', 'milk')).photoUrls
  expect((await admin.row('products', 'tea')).photoUrls).toEqual([second])
  const thumbnail = ok(await installation.request('GET', `${first}?size=thumb`))
  expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 192 })
  expect((await send('pictures', zipOf({ 'T-1.png': 'text' }))).body.errors).toMatchObject([
    { code: 'not_a_picture' },
  ])
})

test('an archive from macOS or Windows gives the same pictures', async () => {
  const { send, admin, backOffice } = await startImporting()
  await backOffice.send({ products: [{ id: 'tea', name: 'Tea', sku: 'ЧАЙ-1' }] })
  const red = await picture('red')
  const decomposed = 'Чай-1.PNG'.normalize('NFD')
  const fromMac = zipOf({
    'Фото/': '',
    'Фото/.DS_Store': 'index',
    [`Фото/${decomposed}`]: red,
    [`__MACOSX/Фото/._${decomposed}`]: 'attributes',
  })
  expect(ok(await send('pictures', fromMac))).toMatchObject({ updated: 1, warnings: [] })
  expect((await admin.row('products', 'tea')).photoUrls).toHaveLength(1)

  const fromWindows = zipOf({ 'Фото\\Чай-1.png': red, 'Фото\\Thumbs.db': 'index' }, 'cp866')
  expect((await send('pictures', fromWindows)).body.error.message).toContain('ibm866')
  expect(ok(await send('pictures', fromWindows, '&encoding=ibm866'))).toMatchObject({
    unchanged: 1,
    warnings: [],
  })
  const latinNames = zipOf({ 'Фото\\M-1.Png': red }, 'cp866')
  expect(ok(await send('pictures', latinNames))).toMatchObject({ updated: 1, warnings: [] })
})

test('text is read in the chosen or declared encoding, and no other', async () => {
  const { send, admin } = await startImporting()
  const csv = iconv.encode('Наименование\nКофе', 'windows-1251')
  expect((await send('products', csv)).body.error.message).toContain('UTF-8')
  ok(await send('products', csv, '&encoding=windows-1251'))
  const xml = commerceMl(tea(), '<?xml version="1.0" encoding="windows-1251"?>')
  ok(await send('commerceml', iconv.encode(xml, 'windows-1251')))
  expect((await admin.rows('products')).map(({ name }) => name)).toEqual(
    expect.arrayContaining(['Кофе', 'Чай']),
  )
})

test('a bad file is refused with its cause', async () => {
  const { send, admin } = await startImporting()
  for (const [kind, content, code] of [
    [
      'commerceml',
      commerceMl(tea('<Артикул>&e;</Артикул>'), '<!DOCTYPE a [<!ENTITY e "x">]>'),
      'broken_xml',
    ],
    ['commerceml', commerceMl(tea()).slice(0, -30), 'broken_xml'],
    ['commerceml', '<a>'.repeat(100), 'nested_too_deep'],
    ['commerceml', commerceMl('<Документ/>'), 'orders_file'],
    ['commerceml', '<a/>', 'not_commerceml'],
    ['pictures', 'text', 'broken_zip'],
    ['products', zipOf({ a: 'b' }), 'not_a_sheet'],
    ['products', commerceMl(tea()).replaceAll('><', '>\n<'), 'not_a_sheet'],
    ['products', '', 'no_rows'],
    ['products', 'name\n"Tea\nRice', 'open_quote'],
    ['products', 'name;price\n"Tea;5\nRice;2\nSalt "Extra";3', 'open_quote'],
    ['products', 'name,price,stock\nTea,5,1\nSalt,13,75,', 'extra_cells'],
    ['products', 'name,sku\nTea,1\nRice,1', 'repeated_row'],
    ['products', 'sku,stock\nNEW,1', 'column_for_new_row'],
    ['products', 'sku,name,stock\nNEW,,1', 'required'],
    ['products', `name\n${'x'.repeat(400)}`, 'bad_value'],
    ['products', 'name,price\nTea,"1,250"', 'ambiguous_number'],
    ['prices', 'sku,wholesale\nNONE,1', 'not_found'],
    ['contracts', 'customer,number,from,to\nKiosk,1,2027-02-01,2027-01-01', 'dates_reversed'],
    ['users', 'login,role\nadmin,agent', 'admin_steps_down'],
    ['users', 'login,manager\nsupervisor,supervisor', 'manager_loop'],
    ['users', 'login,role,manager\nsupervisor,agent,\nforwarder,,supervisor', 'not_a_manager'],
    ['plans', 'agent,month,target\nforwarder,2027-01,5', 'not_an_agent'],
  ]) {
    const reply = await send(kind, content)
    expect([reply.status, reply.body.errors?.[0].code]).toEqual([422, code])
  }
  expect(await admin.ids('products')).toEqual(['curd', 'milk'])
})

test('closing commas, quoted line breaks and a whole number with a point are no faults', async () => {
  const { send, admin } = await startImporting()
  ok(await send('products', 'name,price,stock\n"""Extra"",\nsalt",13,75,\n"Best" tea,5,1,'))
  ok(await send('contracts', 'customer,number,payment term\nKiosk,K-9,14.0'))
  expect([...(await admin.rows('products')), ...(await admin.rows('contracts'))]).toEqual(
    expect.arrayContaining(
      [
        { name: '"Extra",\nsalt', basePrice: '13.00', stockQty: 75 },
        { name: '"Best" tea', basePrice: '5.00' },
        { number: 'K-9', paymentTermDays: 14 },
      ].map((row) => expect.objectContaining(row)),
    ),
  )
})

test('a fault far down a long file is the only one named, and nothing is stored', async () => {
  const { send, admin } = await startImporting()
  const teas = Array.from({ length: 30_000 }, (_, index) => `Tea ${index},${index % 9 ? 1 : 'x'}`)
  const long = Buffer.from(`name,price\n${teas.join('\n')}\n`)
  for (const [ending, error] of [
    [Buffer.from('"Rice,1'), { code: 'open_quote', row: 30_002 }],
    [Buffer.from([0xcf, 0x2c, 0x31]), { code: 'wrong_encoding' }],
    [Buffer.from('a,'.repeat(1001)), { code: 'too_many_columns' }],
    [Buffer.alloc(5_000_000, ','), { code: 'too_many_columns' }],
  ]) {
    const reply = await send('products', Buffer.concat([long, ending]))
    expect(reply.body.errors).toMatchObject([error])
  }
  expect(await admin.ids('products')).toEqual(['curd', 'milk'])
})

test("a new price type's column is found however its numbers are written", async () => {
  const { send, admin } = await startImporting()
  ok(await send('prices', 'sku;Dealer;Export;Staff\nT-1;1,25E+01;12,50 руб.;-\nM-1;;;12,5'))
  expect((await admin.rows('prices')).filter(({ price }) => price === '12.50')).toHaveLength(3)
})

test('a file of too many rows is refused, and empty ones count for half', async () => {
  const { send } = await startImporting()
  const tooMany = async (kind, content) =>
    expect((await send(kind, content)).body.errors).toMatchObject([{ code: 'too_many_rows' }])
  await tooMany('products', `name\n${'a\n'.repeat(1_000_100)}`)
  await tooMany('users', `login\n${'a\n'.repeat(2001)}`)
  const priceTypes = Array.from({ length: 500 }, (_, index) => `Type ${index}`)
  await tooMany('prices', `sku,${priceTypes}\nM-1${',1'.repeat(500)}${'\nT-1,1'.repeat(10_000)}`)
  await tooMany('products', `name${'\n'.repeat(2_100_000)}Tea`)
  const spaced = `name${'\n'.repeat(1_000_100)}Tea`
  expect(ok(await send('products', spaced))).toMatchObject({ created: 1 })
})

test('outlets that share a tax id stay apart, and a renamed customer stays one', async () => {
  const { send } = await startImporting()
  const file = 'Name;Tax id;Address\nChain;1;North\nChain;1;South\nCafe;2;East'
  expect(ok(await send('customers', file))).toMatchObject({ created: 3 })
  expect(ok(await send('customers', file.replace('Cafe', 'Bistro')))).toMatchObject({
    created: 0,
    updated: 1,
    unchanged: 2,
  })
})

test('a staged import is finished after a restart, less a row whose product has gone', async () => {
  const { installation, orgId, admin, backOffice } = await startImporting()
  const plan = new ImportPlan(null)
  const prices = ['curd', 'milk'].map((productId) => ({
    productId,
    priceTypeId: 'retail',
    price: 7,
  }))
  plan.slices.push({ changes: { prices } }, { changes: { products: [{ id: 'tea', name: 'Tea' }] } })
  await stageRun(
    installation.context,
    { orgId, id: 'run', actorId: null, kind: 'prices', fileName: 'a' },
    plan,
  )
  await backOffice.send({ deleted: { products: ['curd'] } })
  await installation.restart()
  installation.advanceClock(60_000)
  await resumeRuns(installation.context)
  expect(await admin.ids('products')).toEqual(['milk', 'tea'])
  expect(await admin.row('prices', 'milk:retail')).toMatchObject({ price: '0.07' })
  expect(ok(await admin.get(`/admin/imports?orgId=${orgId}`)).items).toMatchObject([
    { state: 'done', slicesApplied: 2 },
  ])
})

test('a cancelled payment reopens the imported invoice that it settled', async () => {
  const { send, admin, agent, backOffice } = await startImporting({ backOffice: 'none' })
  const file =
    'Customer,Number,Date,Due date,Amount\nCorner Shop,1,2026-01-01,2026-01-10,50\nCorner Shop,2,2026-02-01,2026-02-10,70'
  const open = async () =>
    (await admin.rows('debts')).map(({ number, amount }) => `${number}: ${amount}`).sort()
  ok(await send('debts', file))
  const cash = agent.document({ customerId: 'shop', method: 'cashRegister', amount: '60.00' })
  ok(await agent.upload('payment', cash))
  expect(ok(await send('debts', file))).toMatchObject({ unchanged: 2 })
  expect(await open()).toEqual(['2: 60.00'])
  await backOffice.reject(cash)
  expect(await open()).toEqual(['1: 50.00', '2: 70.00'])
})

test('an order left uninvoiced becomes debt when the back office is switched off', async () => {
  const { admin, agent, backOffice, orgId } = await startImporting()
  const order = agent.order()
  ok(await agent.upload('order', order))
  await backOffice.accept(order, { invoiced: false })
  ok(await admin.patch(`/admin/organisations/${orgId}`, { backOffice: 'none' }))
  expect(await admin.row('customers', 'shop')).toMatchObject({ debt: '285.00' })
  expect(await admin.rows('debts')).toMatchObject([{ number: 'N-1', amount: '285.00' }])
})
