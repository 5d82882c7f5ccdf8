import { ENTITY_NAMES, entityOf } from '@sales/domain/entities/registry'
import { holdersOf, isPersonallyScoped, ROLES, viewersOf } from '@sales/domain/rules/access'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { EVERYONE } from '../../src/storage/feed/holdings'
import { ok, PASSWORD, startCompany } from '../setup/company'

const SCOPED = ENTITY_NAMES.filter((name) => isPersonallyScoped(entityOf(name).visibility))

/** Who sees what by the rules alone, worked out from every row with none of the feed's shortcuts. */
async function holdingsByRule(db, orgId) {
  const rowsOf = (entity) => db.selectFrom(entity).selectAll().where('orgId', '=', orgId).execute()
  const staff = new Map((await rowsOf('users')).map((user) => [user.id, user]))
  const orders = await rowsOf('orders')
  const holders = new Map()
  for (const { id, agentIds } of await rowsOf('customers')) {
    const own = orders.filter(({ customerId }) => customerId === id)
    const forwarderIds = own.map(({ forwarderId }) => forwarderId)
    holders.set(id, holdersOf({ agentIds, forwarderIds }, staff))
  }
  const holdings = []
  for (const entity of SCOPED) {
    const { visibility, people = [], customer } = entityOf(entity)
    for (const row of await rowsOf(entity)) {
      const named = people.flatMap((column) => row[column] ?? [])
      const subject = { people: named, holders: holders.get(row[customer]) ?? [] }
      for (const audience of viewersOf(visibility, subject, staff)) {
        holdings.push({ entity, id: row.id, audience })
      }
    }
  }
  return holdings
}

const listed = (holdings) =>
  holdings.map(({ entity, id, audience }) => `${entity} ${id} ${audience}`).sort()

test.each([1, 2])('after every change the feed is what the rules give (seed %i)', async (seed) => {
  const { installation, orgId, admin, backOffice, agent, forwarder, supervisor } =
    await startCompany()
  const { db } = installation.context
  const settings = { name: 'Elsewhere', timeZone: 'UTC', currency: 'USD' }
  const elsewhere = ok(await admin.post('/admin/organisations', settings)).id
  await backOffice.send({ contracts: [{ id: 'shop-contract', creditLimit: null }] })
  const userIds = [agent.id, forwarder.id, supervisor.id]
  const orderIds = []

  const actions = {
    async hire({ role, otherId: supervisorId, orgIds }) {
      const login = `user${userIds.length}`
      const user = { login, name: login, password: PASSWORD, role, supervisorId, orgIds }
      const reply = await admin.post('/admin/users', user)
      if (reply.status === 200) userIds.push(reply.body.id)
      return reply
    },
    changeRole: ({ userId, role }) => admin.patch(`/admin/users/${userId}`, { role }),
    changeTeam: ({ userId, otherId: supervisorId }) =>
      admin.patch(`/admin/users/${userId}`, { supervisorId }),
    move: ({ userId, orgIds }) => admin.patch(`/admin/users/${userId}`, { orgIds }),
    assignCustomer: ({ userId }) =>
      admin.post('/customers/assign', { orgId, customerIds: ['shop'], agentIds: [userId] }),
    assignOrder: ({ userId: forwarderId }) =>
      admin.post('/orders/assign', { orgId, orderIds: orderIds.slice(-1), forwarderId }),
    async takeOrder() {
      const order = agent.order()
      const reply = await agent.upload('order', order)
      if (reply.status === 200) orderIds.push(order.id)
      await backOffice.accept(order)
      return reply
    },
  }
  const steps = fc.record({
    action: fc.constantFrom(...Object.keys(actions)),
    role: fc.constantFrom('agent', ...ROLES),
    orgIds: fc.constantFrom([orgId], [elsewhere], [orgId, elsewhere]),
    people: fc.tuple(fc.nat(), fc.nat()),
  })

  ok(await actions.takeOrder())
  let done = 0
  for (const { action, people, ...fields } of fc.sample(steps, {
    seed,
    numRuns: 120,
    unbiased: true,
  })) {
    const [userId, otherId] = people.map((choice) => userIds[choice % userIds.length])
    const { status } = await actions[action]({ ...fields, userId, otherId })
    expect(status).toBeLessThan(500)
    if (status !== 200) continue
    done++
    const feed = await db
      .selectFrom('feed')
      .selectAll()
      .where('orgId', '=', orgId)
      .where('gone', '=', false)
      .where('audience', '!=', EVERYONE)
      .execute()
    expect(listed(feed), action).toEqual(listed(await holdingsByRule(db, orgId)))
  }
  expect(done).toBeGreaterThan(20)
})
