import { ROLES } from '@sales/domain/rules/access'
import { expect, test } from 'vitest'
import { Random } from '../../src/demo/random'
import { Audiences } from '../../src/storage/feed/audiences'
import { ok, startCompany } from '../setup/company'
import { signIn } from '../setup/people'

/** Follows one entity by its cursor, as any client of the plain API would. */
function follow(user, entity, limit = 1000) {
  const rows = new Map()
  let cursor = ''
  async function catchUp() {
    const deleted = []
    for (let hasMore = true; hasMore;) {
      const page = ok(
        await user.get(`/sync/${entity}?orgId=${user.orgId}&limit=${limit}&cursor=${cursor}`),
      )
      if (page.reset) rows.clear()
      for (const item of page.items) rows.set(item.id, item)
      for (const id of page.deleted) rows.delete(id)
      deleted.push(...page.deleted)
      cursor = page.nextCursor
      hasMore = page.hasMore
    }
    return { ids: [...rows.keys()].sort(), deleted }
  }
  return catchUp
}

test('a reader that follows many parallel writers misses no row', async () => {
  const { agent, backOffice } = await startCompany()
  const catchUp = follow(agent, 'products', 7)
  let writing = true
  const writers = Promise.all(
    Array.from({ length: 8 }, async (_, writer) => {
      for (let n = 0; n < 15; n++)
        await backOffice.send({ products: [{ id: `${writer}-${n}`, name: 'x' }] })
    }),
  ).finally(() => (writing = false))
  while (writing) await catchUp()
  await writers
  expect((await catchUp()).ids).toHaveLength(122)
})

test("a customer's rows leave one agent and reach the next along with it", async () => {
  const { agent, hire, backOffice, supervisor } = await startCompany()
  const outsider = await hire('outsider', 'agent')
  const order = agent.order()
  ok(await agent.upload('order', order))
  const followers = {
    contracts: follow(agent, 'contracts', 1),
    prices: follow(agent, 'prices'),
    orders: follow(agent, 'orders'),
    teamCustomers: follow(supervisor, 'customers'),
    newContracts: follow(outsider, 'contracts'),
    newPrices: follow(outsider, 'prices', 1),
    newOrders: follow(outsider, 'orders'),
  }
  for (const catchUp of Object.values(followers)) await catchUp()
  await backOffice.send({ customers: [{ id: 'shop', agentLogins: ['Outsider'] }] })

  expect(await followers.contracts()).toEqual({ ids: [], deleted: ['shop-contract'] })
  expect((await followers.prices()).ids).toEqual([])
  expect((await followers.orders()).ids).toEqual([order.id])
  expect(await followers.teamCustomers()).toEqual({ ids: [], deleted: ['shop'] })
  expect((await followers.newContracts()).ids).toEqual(['shop-contract'])
  expect((await followers.newPrices()).ids).toEqual(['curd:wholesale', 'milk:wholesale'])
  expect((await followers.newOrders()).ids).toEqual([order.id])
})

test('a forwarder gets no price of any kind, and people see only whom they should', async () => {
  const { agent, forwarder, supervisor, admin, backOffice } = await startCompany()
  await backOffice.send({
    specialPrices: [{ id: 's', customerId: 'shop', productId: 'milk', price: 95 }],
  })
  const order = agent.order()
  ok(await agent.upload('order', order))
  await backOffice.accept(order, { forwarderLogin: 'forwarder' })

  expect(await forwarder.ids('contracts')).toEqual(['shop-contract'])
  for (const entity of ['prices', 'priceTypes', 'specialPrices'])
    expect(await forwarder.rows(entity)).toEqual([])
  expect((await forwarder.row('products', 'milk')).basePrice).toBeNull()
  expect(await agent.ids('users')).toEqual([agent.id, supervisor.id].sort())
  expect(await supervisor.ids('users')).toEqual(
    [agent.id, forwarder.id, supervisor.id, admin.id].sort(),
  )
})

test("a made-up cursor is refused, and another user's starts afresh", async () => {
  const { agent, admin, orgId } = await startCompany()
  expect((await agent.get(`/sync/customers?orgId=${orgId}&cursor=nonsense`)).code).toBe('invalid')
  const { nextCursor } = ok(await admin.get(`/sync/customers?orgId=${orgId}`))
  expect(ok(await agent.get(`/sync/customers?orgId=${orgId}&cursor=${nextCursor}`))).toMatchObject({
    reset: true,
    items: [{ id: 'shop' }],
  })
})

test('through any hiring, moving, leaving and rejoining, the feed is what the rules give afresh', async () => {
  const company = await startCompany()
  const { installation, orgId, admin, agent, forwarder, supervisor, backOffice } = company
  const order = agent.order()
  ok(await agent.upload('order', order))
  await backOffice.accept(order, { forwarderLogin: 'forwarder' })
  const elsewhere = { name: 'Elsewhere', timeZone: 'UTC', currency: 'USD' }
  const otherOrgId = ok(await admin.post('/admin/organisations', elsewhere)).id

  const expectFeedToFollowRules = () =>
    installation.context.store.write(orgId, async (org) => {
      for (const entity of ['users', 'customers', 'contracts', 'orders', 'threads']) {
        const rows = await org.db
          .selectFrom(entity)
          .selectAll()
          .where('orgId', '=', orgId)
          .execute()
        const viewers = await new Audiences(org).of(entity, rows)
        const held = await org.db
          .selectFrom('feed')
          .selectAll()
          .where(({ and }) => and({ orgId, entity, gone: 0 }))
          .execute()
        expect(held.map(({ id, audience }) => `${entity} ${id} ${audience}`).sort()).toEqual(
          [...viewers]
            .flatMap(([id, all]) => [...all].map((one) => `${entity} ${id} ${one}`))
            .sort(),
        )
      }
    })

  const random = new Random('staff')
  const ids = [agent.id, forwarder.id, supervisor.id]
  let taken = 0
  for (let step = 0; step < 90; step++) {
    if (step % 30 === 10) ids.push(await company.addUser(`new${step}`, random.pick(ROLES)))
    const change = random.pick([
      { role: random.pick(ROLES) },
      { role: 'agent' },
      { supervisorId: random.pick([null, admin.id, ...ids]) },
      { orgIds: [otherOrgId] },
      { orgIds: [orgId] },
      { orgIds: [orgId, otherOrgId] },
    ])
    const { status } = await admin.patch(`/admin/users/${random.pick(ids)}`, change)
    if (status === 200) taken++
    await expectFeedToFollowRules()
  }
  expect(taken).toBeGreaterThan(45)
})

test("a supervisor who joins an organisation after their team gets that team's rows", async () => {
  const { admin, agent, addUser, orgId, installation } = await startCompany()
  const order = agent.order()
  ok(await agent.upload('order', order))
  const elsewhere = { name: 'Elsewhere', timeZone: 'UTC', currency: 'USD' }
  const otherOrgId = ok(await admin.post('/admin/organisations', elsewhere)).id
  const orgIds = [orgId, otherOrgId]
  const supervisorId = await addUser('latecomer', 'supervisor', { orgIds: [otherOrgId] })
  ok(await admin.patch(`/admin/users/${agent.id}`, { orgIds, supervisorId }))

  ok(await admin.patch(`/admin/users/${supervisorId}`, { orgIds }))

  const latecomer = await signIn(installation, 'latecomer', orgId)
  expect(await latecomer.ids('customers')).toEqual(['shop'])
  expect(await latecomer.ids('orders')).toEqual([order.id])
})
