import { randomUUID } from 'node:crypto'
import { addDays, DAY_MS, dayIn, MINUTE_MS } from '@sales/domain/rules/calendar'
import { expect, test } from 'vitest'
import { makeDatedNotifications } from '../../src/features/notifications/dated'
import { notifyAdmins, partOfBulkChange } from '../../src/features/notifications/notify'
import { sendNudges } from '../../src/features/notifications/nudges'
import { chatIdOf, ok, startCompany } from '../setup/company'
import { connectSocket, threadOf } from '../setup/sockets'

/** `news(user)` gives what they have been told since it was last asked. */
async function startTold() {
  const company = await startCompany()
  const seen = new Set()
  const news = async (user) =>
    (await user.rows('notifications')).filter(({ id }) => !seen.has(id) && seen.add(id))
  const kinds = async (user) => (await news(user)).map(({ kind }) => kind).sort()
  expect(await kinds(company.agent)).toEqual(['customers_assigned'])
  const write = (work) => company.installation.context.store.write(company.orgId, work)
  return { ...company, news, kinds, write }
}

test("each step in an order's life tells the right person once", async () => {
  const { agent, forwarder, supervisor, backOffice, installation, kinds, news } = await startTold()
  const live = await connectSocket(installation, agent)
  const [plain, changed] = [agent.order(), agent.order()]
  const cheap = agent.order({ lines: [{ productId: 'milk', qty: 1, price: '50.00' }] })
  for (const order of [plain, changed, cheap]) ok(await agent.upload('order', order))
  expect(await kinds(supervisor)).toEqual(['price_below_rule'])

  await backOffice.accept(plain, { forwarderLogin: 'forwarder' })
  await backOffice.accept(plain, { forwarderLogin: 'forwarder' })
  const accepted = [
    {
      kind: 'document_accepted',
      body: 'Order N-1 · Corner Shop',
      link: `document/order/${plain.id}`,
    },
  ]
  expect(await news(agent)).toMatchObject(accepted)
  await expect.poll(() => live.heard('notification:new')).toMatchObject(accepted)
  expect(await kinds(forwarder)).toEqual(['deliveries_assigned'])
  await backOffice.accept(changed, {
    forwarderLogin: 'forwarder',
    lines: [{ productId: 'milk', qty: 2 }],
  })
  await backOffice.reject(cheap)
  expect(await kinds(agent)).toEqual(['document_rejected', 'order_changed'])

  const deliver = async (orderId, fields) =>
    ok(await forwarder.upload('delivery', forwarder.document({ orderId, ...fields })))
  await deliver(plain.id, { outcome: 'failed', lines: [], reason: 'Closed' })
  await deliver(plain.id, { outcome: 'delivered', lines: [{ productId: 'milk', qty: 3 }] })
  expect(await kinds(agent)).toEqual(['delivery_failed', 'order_delivered'])
  await backOffice.reject(changed)
  await deliver(changed.id, { outcome: 'delivered', lines: [{ productId: 'milk', qty: 2 }] })
  expect(await kinds(supervisor)).toEqual(['delivery_failed', 'document_flagged'])
})

test('reports, plans and admin warnings are told, in the language of the reader; a visit is not', async () => {
  const { agent, supervisor, admin, orgId, installation, kinds, news, write } = await startTold()
  const now = installation.now().toISOString()
  ok(
    await agent.upload(
      'visit',
      agent.document({ customerId: 'shop', startedAt: now, endedAt: now }),
    ),
  )
  const report = {
    id: 'r',
    authorId: agent.id,
    customerId: 'shop',
    templateId: 't',
    status: 'sent',
    createdAt: now,
  }
  await write((org) => org.put('outletReports', [report]))
  await write((org) => org.patch('outletReports', [{ id: 'r', reviewedAt: now }]))
  const target = { agentId: agent.id, month: '2030-01', kind: 'total', targetAmount: 1 }
  await write((org) =>
    org.put(
      'planTargets',
      ['a', 'b'].map((id) => ({ ...target, id })),
    ),
  )
  expect(await kinds(supervisor)).toEqual(['report_submitted'])
  expect(await kinds(agent)).toEqual(['plan_published', 'report_reviewed'])

  ok(await admin.post('/notifications/settings', { orgId, language: 'ru' }))
  await write((org) => notifyAdmins(org, { kind: 'sign_in_locked', params: { user: 'Ann' } }))
  const [warning] = await news(admin)
  expect(warning).toMatchObject({ title: 'Вход заблокирован', link: 'list/Users' })
  for (const [user, isRead] of [
    [agent, false],
    [admin, true],
  ]) {
    ok(await user.post('/notifications/read', { orgId, ids: [warning.id] }))
    expect(!!(await admin.row('notifications', warning.id)).readAt).toBe(isRead)
  }
})

test('a bulk change makes one summary, even across transactions', async () => {
  const { agent, backOffice, kinds, news, write } = await startTold()
  await backOffice.send({ prices: [{ productId: 'milk', priceTypeId: 'retail', price: '1.00' }] })
  expect(await kinds(agent)).toEqual([])
  await backOffice.send({
    prices: ['milk', 'curd'].map((productId) => ({
      productId,
      priceTypeId: 'wholesale',
      price: '1.00',
    })),
    specialPrices: [{ id: 's', customerId: 'shop', productId: 'milk', price: '0.50' }],
  })
  expect(await kinds(agent)).toEqual(['prices_changed'])
  for (const id of ['a', 'b', 'c']) {
    await write((org) => {
      partOfBulkChange(org, 'import')
      return org.put('customers', [{ id, name: id, agentIds: [agent.id] }])
    })
  }
  expect(await news(agent)).toMatchObject([
    { title: 'New customers for you: 3', link: 'list/Customers' },
  ])
})

test('dated notifications come once however often the job runs, and old ones are removed', async () => {
  const { agent, backOffice, installation, kinds } = await startTold()
  const start = addDays(dayIn('Asia/Tashkent', installation.now()), 2)
  await backOffice.send({
    customers: [{ id: 'shop', debt: '100.00' }],
    contracts: [{ id: 'shop-contract', validTo: addDays(start, 15) }],
    debts: [
      {
        id: 'd',
        customerId: 'shop',
        number: '1',
        date: start,
        dueDate: addDays(start, 2),
        amount: '100.00',
      },
    ],
  })
  const told = []
  for (let day = 0; day <= 16; day++) {
    installation.setClock(`${addDays(start, day)}T09:00:00+05:00`)
    await Promise.all([1, 2].map(() => makeDatedNotifications(installation.context)))
    told.push(...(await kinds(agent)).map((kind) => `${day} ${kind}`))
  }
  expect(told).toEqual(['1 contract_expiring', '3 debt_overdue', '12 contract_expiring'])
  installation.advanceClock(50 * DAY_MS)
  await makeDatedNotifications(installation.context)
  expect(await agent.rows('notifications')).toMatchObject([{ kind: 'contract_expiring' }])
})

test('a nudge holds no business data, keeps its distance, and heeds 429, 403 and quiet hours', async () => {
  const { agent, supervisor, orgId, installation } = await startTold()
  const { messenger } = installation
  const threadId = await threadOf(agent)
  const say = async () =>
    ok(await agent.post('/chat/messages', { orgId, threadId, id: randomUUID(), text: 'Secret' }))
  let [tries, failure] = [0, null]
  messenger.failWith = (chatId) => (chatId === chatIdOf('supervisor') && ++tries ? failure : null)
  async function triesAfter(minutes) {
    tries = 0
    installation.advanceClock(minutes * MINUTE_MS)
    await sendNudges(installation.context)
    return tries
  }
  await say()
  expect([await triesAfter(4), await triesAfter(2)]).toEqual([0, 1])
  expect(messenger.sent.map(({ text }) => text).join()).not.toMatch(/Secret|Corner/)
  await say()
  failure = { error_code: 429, description: 'Too Many Requests', parameters: { retry_after: 120 } }
  expect([await triesAfter(10), await triesAfter(6), await triesAfter(1)]).toEqual([0, 1, 0])
  failure = { error_code: 403, description: 'Forbidden: bot was blocked by the user' }
  expect([await triesAfter(2), await triesAfter(30)]).toEqual([1, 0])

  failure = null
  installation.setClock(`${addDays(dayIn('Asia/Tashkent', installation.now()), 1)}T23:00:00+05:00`)
  ok(
    await supervisor.post('/notifications/settings', {
      orgId,
      quietFrom: '21:00',
      quietTo: '08:00',
    }),
  )
  await say()
  expect([await triesAfter(120), await triesAfter(480)]).toEqual([0, 1])
})

test('someone who is no longer an agent is told nothing of their former customers', async () => {
  const { agent, admin, backOffice, kinds } = await startTold()
  ok(await admin.patch(`/admin/users/${agent.id}`, { role: 'forwarder' }))
  await backOffice.send({ contracts: [{ id: 'shop-contract', discountPct: 7 }] })
  expect(await kinds(agent)).toEqual([])
})
