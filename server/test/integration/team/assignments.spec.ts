import { expect, test } from 'vitest'
import { foundCompany, ok, startCompany } from '../../setup/company'

async function startTwoTeams(options = {}) {
  const company = await startCompany(options)
  const { hire, supervisor, orgId, installation } = company
  const colleague = await hire('colleague', 'agent', { supervisorId: supervisor.id })
  const rival = await hire('rival', 'supervisor')
  const stranger = await hire('stranger', 'agent', { supervisorId: rival.id })
  return {
    ...{ ...company, colleague, rival, stranger },
    assign: (by, customerIds, agentIds, more = {}) =>
      by.post('/customers/assign', { orgId, customerIds, agentIds, ...more }),
    dispatch: (by, orderIds, forwarderId) =>
      by.post('/orders/assign', { orgId, orderIds, forwarderId }),
    decide: (by, { id }, decision, more = {}) =>
      by.post(`/documents/${id}/decision`, { orgId, decision, ...more }),
    agentsOf: async (id) => (await company.admin.row('customers', id)).agentIds,
    audited: (action) =>
      installation.context.db
        .selectFrom('auditLog')
        .selectAll()
        .where('action', '=', action)
        .execute(),
  }
}

test('a reassigned customer moves between phones, and is audited once', async () => {
  const { supervisor, agent, colleague, assign, audited } = await startTwoTeams()
  expect(ok(await assign(supervisor, ['shop', 'shop'], [colleague.id]))).toEqual({ changed: 1 })
  expect(ok(await assign(supervisor, ['shop'], [colleague.id]))).toEqual({ changed: 0 })
  expect(await agent.ids('customers')).toEqual([])
  expect(await colleague.ids('contracts')).toEqual(['shop-contract'])
  expect(await audited('customer.assign')).toMatchObject([
    {
      actorId: supervisor.id,
      before: { agentIds: [agent.id] },
      after: { agentIds: [colleague.id] },
    },
  ])
})

test("a supervisor leaves another team's agent on a shared customer; an admin replaces all", async () => {
  const { admin, supervisor, agent, colleague, stranger, assign, agentsOf } = await startTwoTeams()
  ok(await assign(admin, ['shop'], [agent.id, stranger.id]))
  ok(await assign(supervisor, ['shop'], [colleague.id]))
  expect(await agentsOf('shop')).toEqual([stranger.id, colleague.id])
  ok(await assign(admin, ['shop'], [agent.id], { insteadOf: colleague.id }))
  expect(await agentsOf('shop')).toEqual([stranger.id, agent.id])
  ok(await assign(admin, ['shop'], []))
  expect(await agentsOf('shop')).toEqual([])
})

test('what lies outside the team is refused like what does not exist, and nothing moves', async () => {
  const team = await startTwoTeams()
  const { supervisor, rival, agent, colleague, stranger, forwarder, assign } = team
  const unknownCustomer = await assign(supervisor, ['nowhere'], [colleague.id])
  expect(unknownCustomer.status).toBe(404)
  expect((await assign(supervisor, ['shop', 'kiosk'], [colleague.id])).body).toEqual(
    unknownCustomer.body,
  )
  expect((await assign(rival, ['shop'], [stranger.id])).body).toEqual(unknownCustomer.body)
  const unknownAgent = await assign(supervisor, ['shop'], ['nobody'])
  expect(unknownAgent.status).toBe(404)
  expect((await assign(supervisor, ['shop'], [stranger.id])).body).toEqual(unknownAgent.body)
  expect((await assign(supervisor, ['shop'], [forwarder.id])).status).toBe(422)
  expect((await assign(agent, ['shop'], [colleague.id])).status).toBe(403)
  const other = await foundCompany(team.installation, 'other')
  expect((await assign(other.admin, ['shop'], [])).status).toBe(404)
  ok(await team.admin.patch(`/admin/users/${colleague.id}`, { active: false }))
  expect((await assign(supervisor, ['shop'], [colleague.id])).status).toBe(422)
  expect(await team.agentsOf('shop')).toEqual([agent.id])
})

test('accepted orders go to a forwarder all together or not at all', async () => {
  const team = await startTwoTeams()
  const { supervisor, rival, agent, forwarder, backOffice, dispatch } = team
  const orders = [agent.order(), agent.order()]
  const ids = orders.map(({ id }) => id).sort()
  for (const order of orders) ok(await agent.upload('order', order))
  await backOffice.accept(orders[0])
  expect((await dispatch(supervisor, ids, forwarder.id)).code).toBe('not_deliverable')
  expect(await forwarder.ids('orders')).toEqual([])

  await backOffice.accept(orders[1])
  const outsider = await team.addUser('outsider', 'forwarder', { supervisorId: rival.id })
  expect((await dispatch(rival, ids, outsider)).status).toBe(404)
  expect((await dispatch(supervisor, ids, outsider)).status).toBe(404)
  expect((await dispatch(supervisor, ids, agent.id)).status).toBe(422)
  ok(await dispatch(supervisor, ids, forwarder.id))
  expect(await forwarder.ids('orders')).toEqual(ids)
  expect(await forwarder.ids('customers')).toEqual(['shop'])
  expect(await team.audited('order.assign')).toHaveLength(2)

  ok(await dispatch(supervisor, ids, null))
  expect(await forwarder.ids('customers')).toEqual([])
})

const transfer = (agent) =>
  agent.document({ customerId: 'shop', method: 'bankTransfer', amount: '40.00' })

test('of two decisions at once, one stands and the other is a conflict', async () => {
  const team = await startTwoTeams({ settings: { backOffice: 'none' } })
  const { admin, supervisor, agent, decide } = team
  const payment = transfer(agent)
  ok(await agent.upload('payment', payment))
  const replies = await Promise.all([
    decide(supervisor, payment, 'approved'),
    decide(admin, payment, 'rejected'),
  ])
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409])
  const { status } = replies.find((reply) => reply.status === 200).body
  expect((await agent.row('payments', payment.id)).status).toBe(status)
  expect(await team.audited('document.decide')).toHaveLength(1)
})

test('a declined document is corrected, approved, numbered once and moves the debt', async () => {
  const team = await startTwoTeams({ settings: { backOffice: 'none' } })
  const { supervisor, rival, agent, decide } = team
  const payment = transfer(agent)
  ok(await agent.upload('payment', payment))
  expect((await decide(agent, payment, 'approved')).status).toBe(403)
  const unknown = await decide(rival, { id: 'nothing' }, 'approved')
  expect(unknown.status).toBe(404)
  expect((await decide(rival, payment, 'approved')).body).toEqual(unknown.body)

  ok(await decide(supervisor, payment, 'declined', { note: 'Not in the statement' }))
  expect(await agent.row('payments', payment.id)).toMatchObject({
    status: 'rejected',
    error: 'Not in the statement',
  })
  ok(await agent.upload('payment', { ...payment, revision: 2, amount: '30.00' }))
  expect((await decide(supervisor, payment, 'approved', { revision: 1 })).status).toBe(409)
  for (const decision of ['accepted', 'approved']) {
    expect(ok(await decide(supervisor, payment, decision))).toMatchObject({
      status: 'accepted',
      backOfficeNumber: 'P-000001',
    })
  }
  expect((await decide(supervisor, payment, 'declined')).status).toBe(409)
  expect((await agent.row('customers', 'shop')).debt).toBe('-30.00')
})

test("a manager cannot answer in the back office's place", async () => {
  const { supervisor, agent, backOffice, decide } = await startTwoTeams()
  const order = agent.order()
  ok(await agent.upload('order', order))
  expect((await decide(supervisor, order, 'approved')).status).toBe(409)
  expect(await backOffice.waiting()).toHaveLength(1)
})

test('an admin sets, replaces and removes targets, which only the agent and managers get', async () => {
  const { admin, supervisor, agent, stranger, forwarder, orgId, audited } = await startTwoTeams()
  const total = { agentId: agent.id, month: '2030-01', kind: 'total', targetAmount: '100.00' }
  const milk = { ...total, kind: 'product', refId: 'milk' }
  const set = (targets, by = admin) => by.post('/admin/plan-targets', { orgId, targets })
  expect((await set([total], supervisor)).status).toBe(403)
  for (const [bad, field] of [
    [{ ...milk, refId: 'shop' }, 'refId'],
    [{ ...total, refId: 'milk' }, 'refId'],
    [{ ...total, agentId: forwarder.id }, 'agentId'],
    [{ ...total, month: '2030-13' }, 'month'],
  ]) {
    expect((await set([total, bad])).body.error.details.field).toBe(`targets[1].${field}`)
  }
  expect(ok(await set([total, milk]))).toMatchObject({ created: 2 })
  const changes = [
    { ...total, targetAmount: 250 },
    { ...milk, targetAmount: null },
  ]
  expect(ok(await set(changes))).toEqual({ created: 0, updated: 1, unchanged: 0, removed: 1 })
  expect(await supervisor.rows('planTargets')).toMatchObject([{ ...total, targetAmount: '250.00' }])
  expect(await stranger.rows('planTargets')).toEqual([])
  expect(await audited('plan.set')).toHaveLength(4)
})
