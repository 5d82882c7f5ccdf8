import { randomUUID } from 'node:crypto'

import { addDays, DAY_MS, weekdayOf } from '@sales/domain/rules/calendar'
import { ok, startCompany } from '@sales/server/test/company'
import { expect, test, vi } from 'vitest'

import { dispatchOrder, handInOf, onHand, writeOffOf } from '../../../server/test/setup/workday'
import { recordDelivery, savePartialDelivery } from '../../src/storage/commands/deliveries'
import { postPayment, savePayment } from '../../src/storage/commands/payments'
import { startShift } from '../../src/storage/commands/shift'
import { endVisit, startVisit } from '../../src/storage/commands/visits'
import { deleteDocument } from '../../src/storage/documents'
import { cashAccount, cashOnHand } from '../../src/storage/queries/cash'
import { countOwnUnsent, expiringContracts, overdueCustomers } from '../../src/storage/queries/day'
import { routeOfDay, visitCountsByUser } from '../../src/storage/queries/route'
import { findStop } from '../../src/storage/queries/stops'
import { todayIn } from '../../src/storage/workspace'
import { queueOrder } from '../setup/orders'
import { startPhone } from '../setup/phone'

async function startDay(login) {
  const company = await startCompany()
  return { ...company, phone: await (await startPhone(company.installation)).signIn(login) }
}

async function pay(phone, amount, fields = {}) {
  const payment = {
    id: randomUUID(),
    customerId: 'shop',
    orderId: null,
    method: 'cashRegister',
    amount,
    ...fields,
  }
  await postPayment(phone.workspace, payment)
  return payment
}

const milk = (qty, reason?) => ({
  outcome: 'delivered',
  lines: [{ productId: 'milk', qty }],
  reason,
})

test('a customer is reassigned while a payment of 50 is queued', async () => {
  const { phone, backOffice } = await startDay('agent')
  const { id } = await pay(phone, 5000)
  await backOffice.send({ customers: [{ id: 'shop', agentLogins: [] }] })
  await phone.engine.pull()
  expect(await phone.ids('customers')).toEqual([])
  expect(await cashOnHand(phone.workspace)).toBe(5000)

  await phone.sync()
  expect(await backOffice.waiting()).toMatchObject([{ id, amount: '50.00', customerId: 'shop' }])
  expect(await cashOnHand(phone.workspace)).toBe(5000)
  expect(await phone.rows('postedCash')).toEqual([])
})

test('a payment follows its queued order, and goes even if the order is refused', async () => {
  const { phone, backOffice } = await startDay('agent')
  const orderId = await queueOrder(phone)
  const { id } = await pay(phone, 28500, { orderId })
  phone.network.fateOf = ({ path }) => (path === '/documents/order' ? 'drop' : 'pass')
  await phone.sync()
  expect(await backOffice.waiting()).toEqual([])

  phone.network.fateOf = () => 'pass'
  const second = await pay(phone, 100, { orderId: await queueOrder(phone, { qty: 50 }) })
  await phone.sync()
  expect(await backOffice.waiting()).toMatchObject([
    { id: orderId },
    { id, orderId },
    { id: second.id },
  ])
})

test('cash counts once through a lost reply, and stays right with old documents gone', async () => {
  const { phone, agent, supervisor, installation } = await startDay('agent')
  await pay(phone, 5000)
  phone.network.fateOf = ({ path }) => (path === '/documents/payment' ? 'lose_reply' : 'pass')
  await phone.sync()
  expect(await cashOnHand(phone.workspace)).toBe(5000)
  phone.network.fateOf = () => 'pass'
  await phone.sync()
  ok(await supervisor.post('/cash/hand-ins', handInOf(agent, '50.00', '20.00')))
  await phone.sync()

  installation.advanceClock(100 * DAY_MS)
  for (const table of ['payments', 'cashTakings', 'cashSettlements'])
    await phone.workspace.db.deleteFrom(table).execute()
  await pay(phone, 700)
  expect(await cashAccount(phone.workspace, agent.id)).toMatchObject({ onHand: 3700, unsent: 700 })
})

test('the cash of a payment refused outright reaches the manager, edited or deleted', async () => {
  const { phone, agent, supervisor, orgId } = await startDay('agent')
  const edited = await pay(phone, 5000, { customerId: 'kiosk' })
  const deleted = await pay(phone, 800, { customerId: 'kiosk' })
  await phone.engine.upload()
  expect(await phone.rows('payments')).toMatchObject([
    { errorCode: 'forbidden' },
    { errorCode: 'forbidden' },
  ])
  await pay(phone, 3000, { id: edited.id })
  await savePayment(phone.workspace, { ...deleted, amount: 99900 })
  await deleteDocument(phone.workspace, 'payment', deleted.id)
  expect(await cashOnHand(phone.workspace)).toBe(5800)

  await phone.sync()
  expect(await onHand(agent)).toBe('58.00')
  for (const { id } of [edited, deleted])
    ok(await supervisor.post('/cash/write-offs', writeOffOf({ id, orgId })))
  await phone.sync()
  await phone.sync()
  expect(await cashAccount(phone.workspace, agent.id)).toMatchObject({ onHand: 3000, unbacked: [] })
})

test('a forwarder delivers 8 of 10 and collects offline, once, and it survives a killed app', async () => {
  const { phone, ...company } = await startDay('forwarder')
  const { id: orderId } = await dispatchOrder(company)
  await phone.sync()
  phone.network.setOffline(true)
  await expect(recordDelivery(phone.workspace, orderId, milk(8))).rejects.toMatchObject({
    details: { field: 'reason' },
  })
  await recordDelivery(phone.workspace, orderId, milk(8, 'Damaged'))
  await expect(recordDelivery(phone.workspace, orderId, milk(10))).rejects.toMatchObject({
    code: 'not_deliverable',
  })
  expect(await findStop(phone.workspace, orderId)).toMatchObject({ state: 'partial', due: 76000 })
  await pay(phone, 70000, { orderId })
  await phone.relaunch()
  expect(await countOwnUnsent(phone.workspace)).toEqual({ drafts: 0, queued: 2 })

  phone.network.setOffline(false)
  await phone.sync()
  const [delivery, payment] = await company.backOffice.waiting()
  expect([delivery.lines, payment.amount]).toEqual([[{ productId: 'milk', qty: 8 }], '700.00'])
  expect(await findStop(phone.workspace, orderId)).toMatchObject({ state: 'partial', due: 6000 })

  await company.backOffice.reject(delivery)
  await phone.sync()
  expect(await findStop(phone.workspace, orderId)).toMatchObject({ state: 'waiting' })
  await recordDelivery(phone.workspace, orderId, milk(10))
  await phone.sync()
  expect(await phone.rows('deliveries')).toMatchObject([
    { id: delivery.id, revision: 2, status: 'sent' },
  ])
})

test('a partial delivery is a draft until it is confirmed, and then the same document', async () => {
  const { phone, ...company } = await startDay('forwarder')
  const { id: orderId } = await dispatchOrder(company)
  await phone.sync()
  await savePartialDelivery(phone.workspace, orderId, milk(9))
  await savePartialDelivery(phone.workspace, orderId, milk(10))
  expect(await phone.rows('deliveries')).toEqual([])

  await savePartialDelivery(phone.workspace, orderId, milk(7, 'Dam'))
  await phone.relaunch()
  await phone.sync()
  const { unfinished, ...stop } = await findStop(phone.workspace, orderId)
  expect(unfinished).toMatchObject({ status: 'draft', reason: 'Dam', lines: [{ qty: 7 }] })
  expect(stop).toMatchObject({ state: 'waiting', due: 95000 })
  expect(await company.backOffice.waiting()).toEqual([])

  await recordDelivery(phone.workspace, orderId, milk(10))
  await savePartialDelivery(phone.workspace, orderId, milk(7))
  await phone.sync()
  expect(await phone.rows('deliveries')).toMatchObject([
    { id: unfinished.id, revision: 1, status: 'sent', reason: null, lines: [{ qty: 10 }] },
  ])
})

test('a delivery made offline while the quantities were lowered is flagged, not refused', async () => {
  const { phone, ...company } = await startDay('forwarder')
  const order = await dispatchOrder(company)
  await phone.sync()
  await company.backOffice.accept(order, { lines: [{ productId: 'milk', qty: 6 }] })
  await recordDelivery(phone.workspace, order.id, milk(10))
  await phone.sync()
  expect(await phone.rows('deliveries')).toMatchObject([
    { status: 'sent', flags: ['order_changed'], total: 57000, lines: [{ qty: 10, dueQty: 6 }] },
  ])
})

test('a visit takes a position only during a shift, and asks why there was no order', async () => {
  const { phone, agent, backOffice, installation } = await startDay('agent')
  const today = todayIn(phone.workspace)
  await backOffice.send({ customers: [{ id: 'shop', visitDays: [weekdayOf(today)] }] })
  await phone.sync()
  const locate = vi.fn(async () => ({ lat: 41.3, lon: 69.2 }))
  const route = () => routeOfDay(phone.workspace, today)
  expect(await route()).toMatchObject([{ id: 'shop', state: 'next' }])

  await (
    await startVisit(phone.workspace, 'shop', locate)
  ).located
  expect(locate).not.toHaveBeenCalled()
  expect(await route()).toMatchObject([{ state: 'current' }])
  await expect(startVisit(phone.workspace, 'shop', locate)).rejects.toMatchObject({
    code: 'visit_open',
  })
  await expect(endVisit(phone.workspace, ' ')).rejects.toMatchObject({ code: 'no_order_reason' })
  phone.clockErrorMs = -2000
  await endVisit(phone.workspace, 'Closed')

  phone.clockErrorMs = 0
  installation.advanceClock(1000)
  await startShift(phone.workspace)
  await (
    await startVisit(phone.workspace, 'shop', locate)
  ).located
  await queueOrder(phone)
  await endVisit(phone.workspace)
  await phone.sync()
  expect(await agent.rows('visits')).toMatchObject([
    { status: 'accepted', geo: null, noOrderReason: 'Closed' },
    { status: 'accepted', geo: { lat: 41.3, lon: 69.2 }, noOrderReason: null },
  ])
  expect((await visitCountsByUser(phone.workspace)).get(agent.id)).toEqual({
    planned: 1,
    done: 1,
    extra: 0,
  })
})

test('the home names what is really overdue, and contracts that end within 14 days', async () => {
  const { phone, backOffice } = await startDay('agent')
  const today = todayIn(phone.workspace)
  const dueDate = addDays(today, -3)
  await backOffice.send({
    customers: [{ id: 'shop', debt: '40.00' }],
    debts: [{ id: 'i', customerId: 'shop', number: '1', date: dueDate, dueDate, amount: '100.00' }],
    contracts: [-1, 14, 15].map((days) => ({
      id: `c${days}`,
      customerId: 'shop',
      number: 'K',
      validTo: addDays(today, days),
    })),
  })
  await phone.sync()
  expect(await overdueCustomers(phone.workspace, today)).toMatchObject([{ overdue: 4000, days: 3 }])
  expect(await expiringContracts(phone.workspace, today)).toMatchObject([{ id: 'c14' }])
})
