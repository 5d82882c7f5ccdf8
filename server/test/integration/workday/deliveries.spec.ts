import { expect, test } from 'vitest'
import { ok, startCompany } from '../../setup/company'
import { debtOf, deliveryOf, dispatchOrder, onHand, paymentOf, posted } from '../../setup/workday'

const short = { reason: 'Damaged' }

test('the order turns delivered on upload, and a shortfall leaves the debt on acceptance', async () => {
  const company = await startCompany()
  const { agent, forwarder, backOffice } = company
  const order = await dispatchOrder(company)
  const delivery = await posted(forwarder, 'delivery', deliveryOf(forwarder, order, 8, short))
  expect(await agent.row('orders', order.id)).toMatchObject({
    status: 'delivered',
    shortfall: '0.00',
    lines: [{ deliveredQty: 8 }],
  })
  expect(await debtOf(company)).toBe('950.00')
  expect(await backOffice.waiting()).toMatchObject([{ ...delivery, customerId: 'shop' }])

  await backOffice.accept(delivery)
  await backOffice.accept(delivery, { backOfficeNumber: 'N-2' })
  expect(ok(await forwarder.upload('delivery', delivery)).status).toBe('accepted')
  expect(await debtOf(company)).toBe('760.00')
  expect(await forwarder.row('deliveries', delivery.id)).toMatchObject({
    total: '760.00',
    lines: [{ name: 'Milk', qty: 8, dueQty: 10 }],
  })

  await backOffice.reject(order)
  expect(await agent.row('orders', order.id)).toMatchObject({
    status: 'delivered',
    shortfall: '190.00',
  })
})

test.each([
  ['before the delivery is accepted', ['invoice', 'accept'], ['950.00', '760.00']],
  ['after the delivery is accepted', ['accept', 'invoice'], ['0.00', '760.00']],
])('a shortfall counts once when the order is invoiced %s', async (_when, steps, debts) => {
  const company = await startCompany()
  const { forwarder, backOffice } = company
  const order = await dispatchOrder(company, { invoiced: false })
  const delivery = await posted(forwarder, 'delivery', deliveryOf(forwarder, order, 8, short))
  for (const [index, step] of steps.entries()) {
    await (step === 'invoice'
      ? backOffice.accept(order, { invoiced: true })
      : backOffice.accept(delivery))
    expect(await debtOf(company)).toBe(debts[index])
  }
})

test('a debt figure that comes with the acceptance already covers the shortfall', async () => {
  const company = await startCompany()
  const { forwarder, backOffice } = company
  const order = await dispatchOrder(company)
  const delivery = await posted(forwarder, 'delivery', deliveryOf(forwarder, order, 8, short))
  await backOffice.accept(delivery, {}, { customers: [{ id: 'shop', debt: '760.00' }] })
  expect(await debtOf(company)).toBe('760.00')
})

test('a delivery is of at most what was confirmed, with a reason for any shortfall', async () => {
  const company = await startCompany()
  const { forwarder, backOffice } = company
  const order = await dispatchOrder(company, { lines: [{ productId: 'milk', qty: 6 }] })
  const stranger = [
    { productId: 'milk', qty: 6 },
    { productId: 'curd', qty: 1 },
  ]
  for (const [body, field] of [
    [deliveryOf(forwarder, order, 7), 'lines'],
    [deliveryOf(forwarder, order, 7, { dueTotal: '570.00' }), 'lines'],
    [deliveryOf(forwarder, order, 6, { lines: stranger }), 'lines'],
    [deliveryOf(forwarder, order, 0, short), 'lines'],
    [deliveryOf(forwarder, order, 5, { reason: ' ' }), 'reason'],
  ]) {
    expect(await forwarder.upload('delivery', body)).toMatchObject({
      status: 422,
      body: { error: { details: { field } } },
    })
  }
  expect(await forwarder.rows('deliveries')).toEqual([])

  await backOffice.accept(await posted(forwarder, 'delivery', deliveryOf(forwarder, order, 6)))
  expect(await debtOf(company)).toBe('570.00')
})

test('a failed attempt and a rejected delivery leave the order accepted; a second is refused', async () => {
  const company = await startCompany()
  const { forwarder, backOffice } = company
  const order = await dispatchOrder(company)
  const stored = () => forwarder.row('orders', order.id)
  const failed = () =>
    forwarder.document({ orderId: order.id, outcome: 'failed', reason: 'Closed' })
  await backOffice.accept(await posted(forwarder, 'delivery', failed()))
  expect(await stored()).toMatchObject({ status: 'accepted' })

  const delivery = await posted(forwarder, 'delivery', deliveryOf(forwarder, order, 8, short))
  for (const second of [deliveryOf(forwarder, order, 10), failed()]) {
    expect(await forwarder.upload('delivery', second)).toMatchObject({
      status: 422,
      code: 'not_deliverable',
    })
  }

  await backOffice.reject(delivery)
  expect(await stored()).toMatchObject({ status: 'accepted', shortfall: '0.00' })
  expect((await stored()).lines[0]).not.toHaveProperty('deliveredQty')
  expect(await debtOf(company)).toBe('950.00')

  const mended = deliveryOf(forwarder, order, 9, { ...short, id: delivery.id, revision: 2 })
  await backOffice.accept(await posted(forwarder, 'delivery', mended))
  expect(await debtOf(company)).toBe('855.00')
})

test('a delivery made after a cancellation is stored and flagged, with its payment', async () => {
  const company = await startCompany()
  const { forwarder, supervisor, backOffice } = company
  const order = await dispatchOrder(company)
  await backOffice.reject(order, 'Cancelled')
  const delivery = await posted(forwarder, 'delivery', deliveryOf(forwarder, order, 8, short))
  await posted(forwarder, 'payment', paymentOf(forwarder, '760.00', { orderId: order.id }))
  expect(await supervisor.rows('deliveries')).toMatchObject([{ flags: ['order_cancelled'] }])
  expect(await supervisor.rows('payments')).toMatchObject([{ flags: ['delivery_flagged'] }])
  expect(await onHand(forwarder)).toBe('760.00')

  await backOffice.accept(delivery)
  expect(await supervisor.row('orders', order.id)).toMatchObject({ status: 'rejected' })
  expect(await debtOf(company)).toBe('0.00')
})

test("a delivery after a colleague's is flagged, and counts only if theirs is rejected", async () => {
  const company = await startCompany()
  const { forwarder, admin, backOffice } = company
  const colleague = await company.hire('colleague', 'forwarder')
  const order = await dispatchOrder(company)
  await backOffice.accept(order, { forwarderLogin: 'colleague' })
  const first = await posted(colleague, 'delivery', deliveryOf(colleague, order, 10))
  const second = await posted(forwarder, 'delivery', deliveryOf(forwarder, order, 8, short))
  await posted(forwarder, 'payment', paymentOf(forwarder, '760.00', { orderId: order.id }))
  expect(await admin.row('deliveries', second.id)).toMatchObject({ flags: ['already_delivered'] })

  await backOffice.accept(second)
  expect(await debtOf(company)).toBe('950.00')
  await backOffice.reject(first)
  expect(await admin.row('orders', order.id)).toMatchObject({ status: 'delivered' })
  expect(await debtOf(company)).toBe('760.00')
})

test('an order that was never assigned to the forwarder is forbidden', async () => {
  const company = await startCompany()
  const { forwarder } = company
  const order = await dispatchOrder(company, { forwarderLogin: null })
  for (const subject of [order, { id: 'unknown' }]) {
    expect((await forwarder.upload('delivery', deliveryOf(forwarder, subject, 10))).status).toBe(
      403,
    )
  }
})

test('with no back office, a delivery and its cash are accepted on upload', async () => {
  const company = await startCompany({ settings: { backOffice: 'none' } })
  const { agent, forwarder, supervisor, orgId } = company
  const order = await posted(agent, 'order', agent.order())
  ok(
    await supervisor.post('/orders/assign', {
      orgId,
      orderIds: [order.id],
      forwarderId: forwarder.id,
    }),
  )
  await posted(forwarder, 'delivery', deliveryOf(forwarder, order, 2, short))
  expect(await debtOf(company)).toBe('190.00')
  await posted(forwarder, 'payment', paymentOf(forwarder, '100.00'))
  await posted(forwarder, 'payment', paymentOf(forwarder, '90.00', { method: 'bankTransfer' }))
  expect(await debtOf(company)).toBe('90.00')
})
