import { randomUUID } from 'node:crypto'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { ok, startCompany } from '../setup/company'
import { startSecondServer } from '../setup/signingIn'
import { debtOf, deliveryOf, dispatchOrder, onHand, paymentOf, posted } from '../setup/workday'

async function returnOf(user, fields = {}) {
  const id = randomUUID()
  const create = { width: 8, height: 8, channels: 3, background: 'white' } as const
  const form = new FormData()
  form.append('id', id)
  form.append('orgId', user.orgId)
  form.append('file', new Blob([await sharp({ create }).png().toBuffer()]), 'photo.png')
  ok(await user.post('/photos', form))
  const lines = [{ productId: 'milk', qty: 1, price: 95 }]
  return user.document({ customerId: 'shop', lines, reason: 'Sour', photoIds: [id], ...fields })
}

const milk = (qty) => [{ productId: 'milk', qty }]

/** Read from the figures of an order that is far too large. */
async function exposureOf({ agent }) {
  const lines = [{ productId: 'milk', qty: 1000, price: '95.00' }]
  const { error } = (await agent.upload('order', agent.order({ lines }))).body
  return /and (-?[\d.]+) of it is used/.exec(error.message)[1]
}

test('debt and exposure follow one order through every answer that it can get', async () => {
  const company = await startCompany()
  const { forwarder, backOffice } = company
  const account = async () => [await debtOf(company), await exposureOf(company)]
  const order = await dispatchOrder(company, { invoiced: false })
  expect(await account()).toEqual(['0.00', '950.00'])

  await backOffice.accept(order, { invoiced: false, lines: milk(8) })
  await backOffice.send({ customers: [{ id: 'shop', debt: 10 }] })
  expect(await account()).toEqual(['10.00', '770.00'])

  const delivery = deliveryOf(forwarder, order, 6, { reason: 'Broken' })
  await posted(forwarder, 'delivery', delivery)
  await backOffice.reject(order)
  await backOffice.accept(order)
  expect(await account()).toEqual(['770.00', '770.00'])
  await backOffice.accept(delivery)
  expect(await account()).toEqual(['580.00', '580.00'])

  const refund = await posted(forwarder, 'return', await returnOf(forwarder))
  const payment = await posted(forwarder, 'payment', paymentOf(forwarder, 400))
  for (const document of [refund, payment, refund, payment]) await backOffice.accept(document)
  expect(await account()).toEqual(['85.00', '85.00'])
  await backOffice.reject(refund)
  await backOffice.accept(refund)
  expect(await account()).toEqual(['180.00', '180.00'])

  await backOffice.send({ customers: [{ id: 'shop', debt: '-20.5' }] })
  await backOffice.reject(payment)
  expect(await account()).toEqual(['-20.50', '-20.50'])
  expect(await onHand(forwarder)).toBe('400.00')
})

test('a return is taken on an order whose customer is gone, and never on a foreign one', async () => {
  const company = await startCompany()
  const { admin, agent, forwarder, backOffice, orgId } = company
  const { id: orderId } = await dispatchOrder(company, { forwarderLogin: null })
  await backOffice.send({ customers: [{ id: 'cafe', name: 'Cafe', agentLogins: ['agent'] }] })
  const foreign = await returnOf(agent, { customerId: 'cafe', orderId })
  expect((await agent.upload('return', foreign)).code).toBe('invalid')

  await backOffice.send({ deleted: { customers: ['shop'] } })
  ok(await admin.post('/orders/assign', { orgId, orderIds: [orderId], forwarderId: forwarder.id }))
  await posted(forwarder, 'return', await returnOf(forwarder, { orderId }))
  expect(await forwarder.rows('returns')).toMatchObject([
    { customerName: 'Corner Shop', flags: [] },
  ])
})

test('with no back office, only a flagged order waits: a flagged delivery and its cash do not', async () => {
  const company = await startCompany({ settings: { backOffice: 'none' } })
  const { admin, agent, forwarder, supervisor, orgId } = company
  const colleague = await company.hire('colleague', 'forwarder', { supervisorId: supervisor.id })
  const order = agent.order({ lines: [{ productId: 'milk', qty: 3, price: '90.00' }] })
  expect(ok(await agent.upload('order', order)).status).toBe('sent')
  ok(await supervisor.post(`/documents/${order.id}/decision`, { orgId, decision: 'approved' }))
  for (const { id: forwarderId } of [colleague, forwarder]) {
    ok(await admin.post('/orders/assign', { orgId, orderIds: [order.id], forwarderId }))
  }

  await posted(forwarder, 'delivery', deliveryOf(forwarder, order, 3))
  const late = deliveryOf(colleague, order, 1, { reason: 'Short' })
  const cash = paymentOf(colleague, '90.00', { orderId: order.id })
  expect(ok(await colleague.upload('delivery', late)).status).toBe('accepted')
  expect(ok(await colleague.upload('payment', cash)).status).toBe('accepted')
  expect(await debtOf(company)).toBe('180.00')
  const told = (await supervisor.rows('notifications')).map(({ kind }) => kind).sort()
  expect(told).toEqual(['document_flagged', 'document_flagged', 'price_below_rule'])
})

test('the same work arriving at two servers at once counts once', async () => {
  const company = await startCompany({ settings: { backOffice: 'none' } })
  const { installation, admin, agent, forwarder, supervisor, orgId } = company
  const second = process.env.TEST_DATABASE_URL && (await startSecondServer(installation))
  const servers = [installation, second || installation]
  const race = (calls) =>
    Promise.all(
      calls.map(([user, path, body], index) =>
        servers[index % 2].request('POST', path, body, user.accessToken),
      ),
    )
  const statuses = (replies) => replies.map(({ status }) => status).sort()
  try {
    const order = agent.order()
    const uploads = await race(Array(6).fill([agent, '/documents/order', order]))
    expect(new Set(uploads.map((reply) => ok(reply).backOfficeNumber)).size).toBe(1)

    ok(
      await admin.post('/orders/assign', {
        orgId,
        orderIds: [order.id],
        forwarderId: forwarder.id,
      }),
    )
    const short = () => deliveryOf(forwarder, order, 2, { reason: 'Broken' })
    const deliveries = [1, 2, 3].map(() => [forwarder, '/documents/delivery', short()])
    expect(statuses(await race(deliveries))).toEqual([200, 422, 422])

    const transfer = await posted(agent, 'payment', paymentOf(agent, 90, { method: 'nonCash' }))
    const path = `/documents/${transfer.id}/decision`
    const decisions = await race([
      [supervisor, path, { orgId, decision: 'approved' }],
      [admin, path, { orgId, decision: 'declined' }],
    ])
    expect(statuses(decisions)).toEqual([200, 409])
    expect(await debtOf(company)).toBe(decisions[0].status === 200 ? '100.00' : '190.00')
  } finally {
    if (second) await second.stop()
  }
})

test('synced items have the documented fields, from the least that may be sent', async () => {
  const company = await startCompany()
  const { admin, agent, forwarder, backOffice, orgId } = company
  await backOffice.send({
    products: [
      { id: 'tea', name: 'Tea', sku: null, barcodes: null, stockQty: null, isMarked: null },
    ],
    customers: [{ id: 'cafe', name: 'Cafe', debt: null, blocked: null, agentLogins: null }],
    contracts: [{ id: 'k', customerId: 'cafe', number: 'K', discountPct: null, validTo: null }],
    specialPrices: [{ id: 's', customerId: 'cafe', groupId: 'dairy', price: null, discountPct: 1 }],
    debts: [
      {
        id: 'd',
        customerId: 'cafe',
        number: 'D',
        date: '2026-01-01',
        dueDate: '2026-01-02',
        amount: 5,
      },
    ],
  })
  const lines = [{ productId: 'milk', qty: 1, price: '95', markCodes: null }]
  const order = await dispatchOrder(
    company,
    { lines: null, invoiced: null },
    { lines, comment: null },
  )
  await posted(forwarder, 'delivery', deliveryOf(forwarder, order, 1, { reason: null }))
  await posted(agent, 'payment', paymentOf(agent, 5.5, { orderId: null }))
  await posted(agent, 'return', await returnOf(agent))
  const { postedAt } = order
  const visit = { customerId: 'shop', startedAt: postedAt, endedAt: postedAt, geo: null }
  await posted(agent, 'visit', agent.document(visit))
  const shift = { id: randomUUID(), startedAt: postedAt, endedAt: null }
  ok(await agent.post('/tracks', { orgId, shift, points: [] }))
  const request = { id: randomUUID(), orgId, orderId: randomUUID(), total: 2000, note: null }
  ok(
    await agent.post('/credit-requests', {
      ...request,
      customerId: 'shop',
      contractId: 'shop-contract',
    }),
  )

  const expected = {
    products: { id: 'tea', orgId, barcodes: [], photoUrls: [], stockQty: 0, isMarked: false },
    prices: { id: 'curd:wholesale', productId: 'curd', priceTypeId: 'wholesale', price: '10.10' },
    customers: { id: 'cafe', debt: '0.00', agentIds: [], version: expect.any(Number) },
    contracts: { id: 'k', discountPct: 0, creditLimit: null },
    specialPrices: { groupId: 'dairy', discountPct: 1, price: null },
    debts: { amount: '5.00', dueDate: '2026-01-02' },
    orders: {
      ...{ agentId: agent.id, forwarderId: forwarder.id, status: 'delivered', total: '95.00' },
      lines: [expect.objectContaining({ qty: 1, price: '95.00', expectedPrice: '95.00' })],
    },
    payments: { amount: '5.50', method: 'cashRegister', receiptPrinted: false, status: 'sent' },
    returns: { reason: 'Sour', lines: [expect.objectContaining({ price: '95.00' })] },
    deliveries: { orderId: order.id, outcome: 'delivered' },
    visits: { ...visit, status: 'accepted' },
    shifts: { ...shift, userId: agent.id },
    creditRequests: { ...request, total: '2000.00', status: 'pending' },
    users: { login: 'agent', role: 'agent', active: true, supervisorId: company.supervisor.id },
    threads: { userId: company.supervisor.id, managerId: admin.id, closed: false },
  }
  for (const [entity, item] of Object.entries(expected)) {
    expect(await admin.rows(entity), entity).toContainEqual(expect.objectContaining(item))
  }
  expect(await backOffice.waiting()).toMatchObject([
    { documentType: 'delivery', authorLogin: 'forwarder', lines: milk(1), revision: 1 },
    { documentType: 'payment', authorLogin: 'agent', amount: '5.50' },
    { documentType: 'return', lines: [{ price: '95.00', expectedPrice: '95.00' }] },
  ])
})
