import { randomUUID } from 'node:crypto'
import { DAY_MS } from '@sales/domain/rules/calendar'
import { expect, test } from 'vitest'
import { retireOldWork } from '../../../src/features/documents/retire'
import { ok, signIn, startCompany } from '../../setup/company'
import { debtOf, dispatchOrder, paymentOf, posted } from '../../setup/workday'

const visitOf = (agent, fields = {}) =>
  agent.document({
    customerId: 'shop',
    startedAt: '2026-03-02T09:00:00Z',
    endedAt: '2026-03-02T09:20:00Z',
    ...fields,
  })

test('a payment lowers the debt once accepted; a cancellation undoes that until a figure comes', async () => {
  const company = await startCompany()
  const { agent, backOffice } = company
  await backOffice.send({ customers: [{ id: 'shop', debt: '900.00', blocked: true }] })
  const first = await posted(agent, 'payment', paymentOf(agent, '50.00'))
  expect(await debtOf(company)).toBe('900.00')
  await backOffice.accept(first)
  expect(await debtOf(company)).toBe('850.00')
  await backOffice.reject(first)
  expect(await debtOf(company)).toBe('900.00')

  const second = await posted(agent, 'payment', paymentOf(agent, '70.00'))
  await backOffice.accept(second, {}, { customers: [{ id: 'shop', debt: '800.00' }] })
  await backOffice.reject(second)
  expect(await debtOf(company)).toBe('800.00')
})

test('bad amounts, a foreign order and a visit that ends before it starts store nothing', async () => {
  const company = await startCompany()
  const { agent, backOffice } = company
  const order = await dispatchOrder(company)
  await backOffice.send({ customers: [{ id: 'cafe', name: 'Cafe', agentLogins: ['agent'] }] })
  for (const amount of ['0', '-5.00', '1.005', 'ten']) {
    expect((await agent.upload('payment', paymentOf(agent, amount))).code).toBe('invalid')
  }
  const foreign = paymentOf(agent, '5.00', { customerId: 'cafe', orderId: order.id })
  expect((await agent.upload('payment', foreign)).code).toBe('invalid')
  expect(
    (await agent.upload('visit', visitOf(agent, { endedAt: '2026-03-02T08:00:00Z' }))).code,
  ).toBe('invalid')
  expect([...(await agent.rows('payments')), ...(await agent.rows('visits'))]).toEqual([])
})

test('work about a customer once held, or deleted, is taken; one never held is forbidden', async () => {
  const { agent, backOffice } = await startCompany()
  await backOffice.send({ customers: [{ id: 'shop', agentLogins: [] }] })
  expect(ok(await agent.upload('visit', visitOf(agent))).status).toBe('accepted')

  await backOffice.send({ deleted: { customers: ['shop'] } })
  await posted(agent, 'visit', visitOf(agent))
  await backOffice.accept(await posted(agent, 'payment', paymentOf(agent, '50.00')))
  expect(await agent.rows('payments')).toMatchObject([
    { status: 'accepted', customerName: 'Corner Shop' },
  ])
  expect(await agent.rows('customers')).toEqual([])

  const elsewhere = { customerId: 'kiosk' }
  expect((await agent.upload('payment', paymentOf(agent, '5.00', elsewhere))).status).toBe(403)
  expect((await agent.upload('visit', visitOf(agent, elsewhere))).status).toBe(403)
})

test("a forwarder learns of the agent's prepayment, even one that came before its order", async () => {
  const { agent, forwarder, backOffice } = await startCompany()
  const id = randomUUID()
  const payment = await posted(agent, 'payment', paymentOf(agent, '85.00', { orderId: id }))
  await backOffice.accept(await posted(agent, 'order', agent.order({ id })), {
    forwarderLogin: 'forwarder',
  })
  expect(await forwarder.rows('payments')).toEqual([])
  expect((await forwarder.row('orders', id)).paidBy).toEqual([{ id: payment.id, amount: '85.00' }])
  await backOffice.reject(payment)
  expect((await forwarder.row('orders', id)).paidBy).toEqual([])
})

test('either the order or its customer is enough to take a payment on it', async () => {
  const company = await startCompany()
  const { installation, admin, forwarder, backOffice, orgId } = company
  const old = await dispatchOrder(company, { forwarderLogin: null })
  await company.addUser('successor', 'agent')
  installation.advanceClock(100 * DAY_MS)
  await retireOldWork(installation.context)
  const successor = await signIn(installation, 'successor', orgId)
  await backOffice.send({ customers: [{ id: 'shop', debt: '0', agentLogins: ['successor'] }] })
  expect(await successor.rows('orders')).toEqual([])
  await posted(successor, 'payment', paymentOf(successor, '5.00', { orderId: old.id }))

  const order = await dispatchOrder({ agent: successor, backOffice }, { forwarderLogin: null })
  await backOffice.send({ deleted: { customers: ['shop'] } })
  const manager = await signIn(installation, admin.login, orgId)
  const carrier = await signIn(installation, forwarder.login, orgId)
  const payment = paymentOf(carrier, '5.00', { orderId: order.id })
  expect((await carrier.upload('payment', payment)).status).toBe(403)
  ok(await manager.post('/orders/assign', { orgId, orderIds: [order.id], forwarderId: carrier.id }))
  await posted(carrier, 'payment', payment)
  expect(await carrier.rows('payments')).toMatchObject([{ customerName: 'Corner Shop' }])
})
