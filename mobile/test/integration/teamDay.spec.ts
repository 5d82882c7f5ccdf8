import { randomUUID } from 'node:crypto'

import { attemptSignIn, ok, startCompany } from '@sales/server/test/company'
import { expect, test } from 'vitest'

import { markFlagsSeen } from '../../src/storage/commands/flags'
import { callOf, listDecisions } from '../../src/storage/queries/decisions'
import { countUnassignedOrders, listDispatchOrders } from '../../src/storage/queries/dispatch'
import { memberEvents } from '../../src/storage/queries/memberDay'
import { findTarget, monthPlan, readPlanPage } from '../../src/storage/queries/plan'
import { listAssignableAgents, readHandOverPage } from '../../src/storage/queries/team'
import { teamDay, teamSalesByDay } from '../../src/storage/queries/teamDay'
import { queueOrder } from '../setup/orders'
import { startPhone } from '../setup/phone'

const MONTH = '2031-04'
const TODAY = '2031-04-02'
const milk = (qty, price = '95.00') => ({ lines: [{ productId: 'milk', qty, price }] })

/** Noon on Wednesday 2 April in Tashkent, with a target of 1,000.00 for the agent. */
async function startMonth() {
  const company = await startCompany()
  const { installation, admin, agent, backOffice, orgId } = company
  // Sessions lapse after 60 idle days, so everyone signs in again.
  installation.setClock('2031-03-31T18:59:00Z')
  for (const user of [admin, agent, company.supervisor, company.forwarder]) {
    Object.assign(user, ok(await attemptSignIn(installation, user.login)))
  }
  await backOffice.send({
    customers: [
      { id: 'shop', visitDays: [3] },
      { id: 'kiosk', visitDays: [3], agentLogins: ['agent'] },
    ],
    contracts: [{ id: 'shop-contract', creditLimit: null }],
  })
  const target = { agentId: agent.id, month: MONTH }
  const targets = [
    { ...target, kind: 'total', targetAmount: 1000 },
    { ...target, kind: 'product', refId: 'milk', targetAmount: 2000 },
    { ...target, kind: 'customer', refId: 'kiosk', targetAmount: 300 },
  ]
  ok(await admin.post('/admin/plan-targets', { orgId, targets }))

  async function sell(fields, result = {}) {
    const order = agent.order({ deliveryDate: TODAY, ...fields })
    ok(await agent.upload('order', order))
    if (result) await backOffice.accept(order, result)
    return order
  }
  await sell({ ...milk(7), deliveryDate: '2031-04-09' })
  installation.setClock('2031-04-02T07:00:00Z')
  return { ...company, sell, open: async (login) => (await startPhone(installation)).signIn(login) }
}

test('the plan counts confirmed and delivered quantities of this month, alike in every view', async () => {
  const { agent, forwarder, backOffice, sell, open } = await startMonth()
  await sell(milk(5), { lines: [{ productId: 'milk', qty: 2 }] })
  await sell(milk(1))
  const { id: orderId } = await sell(milk(10), { forwarderLogin: 'forwarder' })
  const short = {
    orderId,
    outcome: 'delivered',
    lines: [{ productId: 'milk', qty: 4 }],
    reason: 'Broken',
  }
  const delivery = forwarder.document(short)
  ok(await forwarder.upload('delivery', delivery))
  await backOffice.reject(await sell(milk(20)))
  await sell(milk(2), null)
  const phone = await open('agent')
  const lines = async (kind) =>
    (await readPlanPage(phone.workspace, { agentId: agent.id, month: MONTH, kind })).lines
  expect((await lines('product'))[0].actual).toBe((await monthPlan(phone.workspace)).actual)
  await backOffice.accept(delivery)
  await phone.sync()
  await queueOrder(phone, { qty: 1 })

  const sold = { actual: 7 * 9500, pending: 3 * 9500 }
  expect(await monthPlan(phone.workspace)).toEqual({ ...sold, target: 100_000, percent: 66 })
  expect(await lines('product')).toMatchObject([{ ...sold, name: 'Milk', percent: 33 }])
  expect(await lines('customer')).toMatchObject([
    { name: 'Kiosk', actual: 0, percent: 0 },
    { ...sold, name: 'Corner Shop', target: null },
  ])
  expect((await monthPlan(phone.workspace, agent.id, '2031-03')).actual).toBe(7 * 9500)
  expect(
    await findTarget(phone.workspace, { agentId: agent.id, month: MONTH, kind: 'total' }),
  ).toEqual({
    name: 'agent',
    targetAmount: 100_000,
  })
})

test("accepted returns lower the plan, a forwarder's from the agent's order too", async () => {
  const { installation, orgId, agent, forwarder, sell, open } = await startMonth()
  const order = await sell(milk(10))
  const refund = (authorId, qty, status, orderId = null) => ({
    ...{ id: randomUUID(), customerId: 'shop', authorId, status, orderId, total: qty * 9500 },
    ...{ createdAt: installation.now().toISOString(), postedDay: TODAY },
    lines: [{ productId: 'milk', name: 'Milk', unit: null, qty, price: 9500 }],
  })
  await installation.context.store.write(orgId, (org) =>
    org.put('returns', [
      refund(agent.id, 1, 'accepted'),
      refund(forwarder.id, 2, 'accepted', order.id),
      refund(agent.id, 4, 'sent'),
    ]),
  )
  for (const login of ['agent', 'supervisor']) {
    const { workspace } = await open(login)
    const page = await readPlanPage(workspace, { agentId: agent.id, month: MONTH, kind: 'product' })
    expect([page.total.actual, page.lines[0].actual]).toEqual([7 * 9500, 7 * 9500])
  }
})

test("the supervisor's day has each member's figures, the urgent first, and stays offline", async () => {
  const company = await startMonth()
  const { installation, orgId, agent, forwarder, supervisor, sell, open } = company
  await company.addUser('stranger', 'agent')
  await company.addUser('absent', 'agent', { supervisorId: supervisor.id })
  const startedAt = installation.now().toISOString()
  ok(await agent.post('/tracks', { orgId, shift: { id: randomUUID(), startedAt }, points: [] }))
  ok(await agent.post('/sync', { orgId, unsent: 0 }))
  installation.advanceClock(60_000)
  const visit = { customerId: 'shop', startedAt: installation.now().toISOString() }
  await sell(milk(3), { forwarderLogin: 'forwarder' })
  ok(
    await agent.upload(
      'payment',
      agent.document({ customerId: 'shop', method: 'cashRegister', amount: 50 }),
    ),
  )
  ok(
    await agent.upload(
      'visit',
      agent.document({ ...visit, endedAt: installation.now().toISOString() }),
    ),
  )
  installation.advanceClock(3_600_000)

  const phone = await open('supervisor')
  phone.network.setOffline(true)
  await phone.relaunch()
  await phone.sync()
  const { workspace } = phone
  expect((await teamDay(workspace)).members).toMatchObject([
    {
      ...{ id: agent.id, concerns: ['silent'], shift: { startedAt, endedAt: null } },
      ...{ calls: { done: 1, planned: 2 }, sales: 28_500, cash: 5000, planPercent: 28 },
    },
    { id: forwarder.id, concerns: ['notStarted'], calls: { done: 0, planned: 1 }, contact: null },
    { name: 'absent', concerns: [] },
  ])
  expect((await teamSalesByDay(workspace)).slice(-3).map(({ amount }) => amount)).toEqual([
    66_500, 0, 28_500,
  ])
  const events = await memberEvents(workspace, agent.id, TODAY)
  expect(events.map((event) => event.document?.type ?? event.kind)).toEqual([
    'shiftStarted',
    'visit',
    'order',
    'payment',
  ])
  expect(await countUnassignedOrders(workspace)).toBe(1)
  expect(await listDispatchOrders(workspace, true, 'CORNER')).toMatchObject([
    { value: 28_500, forwarderName: 'forwarder' },
  ])
  const dueToday = { agentId: agent.id, onlyToday: true }
  expect(await readHandOverPage(workspace, dueToday, 1)).toMatchObject({
    rows: [{ id: 'shop' }],
    ids: ['shop', 'kiosk'],
  })
  expect(await listAssignableAgents(workspace, ['shop'])).toMatchObject([
    { name: 'agent', customerCount: 2, hasAll: true },
    { name: 'absent', customerCount: 0, hasAll: false },
  ])
})

test('a flag is shown to the manager until it is seen, and asks nothing of its author', async () => {
  const { sell, open } = await startMonth()
  const order = await sell(milk(1, '80.00'), null)
  const { workspace } = await open('supervisor')
  expect(await listDecisions(workspace)).toMatchObject({
    waiting: [],
    flagged: [{ id: order.id, amount: 8000, flags: ['price_below_rule'] }],
  })
  await markFlagsSeen(workspace, order)
  expect(await callOf(workspace, 'order', order.id)).toBeNull()
  expect(await callOf((await open('agent')).workspace, 'order', order.id)).toBeNull()
})
