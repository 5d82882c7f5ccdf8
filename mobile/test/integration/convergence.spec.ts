import { RESTORE_WAIT_MS } from '@sales/domain/rules/lifecycle'
import { voidAllCursors } from '@sales/server/storage/feed/counters'
import { ok, startCompany } from '@sales/server/test/company'
import fc from 'fast-check'
import { expect, test } from 'vitest'

import { findDocument } from '../../src/storage/documents'
import { draftOrder, queueOrder } from '../setup/orders'
import { startPhone } from '../setup/phone'
import { Scopes } from '../setup/scopes'

const PEOPLE = ['ann', 'bob', 'fred', 'sue']
const CUSTOMERS = ['c1', 'c2', 'c3', 'c4']
const PRODUCTS = ['p1', 'p2', 'p3']
const PRICE_TYPES = ['t1', 't2', 't3']

const person = fc.constantFrom(...PEOPLE)
const customer = fc.constantFrom(...CUSTOMERS)
const product = fc.constantFrom(...PRODUCTS)
const priceType = fc.constantFrom(...PRICE_TYPES)
const step = (weight, name, fields = {}) => ({
  weight,
  arbitrary: fc.record({ step: fc.constant(name), ...fields }),
})

const steps = fc.oneof(
  step(4, 'setPrice', { product, priceType, price: fc.integer({ min: 1, max: 99 }) }),
  step(1, 'deleteProduct', { product }),
  step(5, 'assignCustomer', { customer, priceType, agents: fc.subarray(PEOPLE, { minLength: 1 }) }),
  step(1, 'deleteCustomer', { customer }),
  step(3, 'answerOrders', { accept: fc.boolean(), forwarder: person }),
  step(2, 'changeRole', { person, role: fc.constantFrom('agent', 'agent', 'forwarder', 'admin') }),
  step(2, 'changeTeam', { person, lead: fc.constantFrom('sue', 'supervisor', null) }),
  step(1, 'leaveOrRejoin', { person }),
  step(12, 'takeOrder', { person, choice: fc.nat(), post: fc.constantFrom(true, true, false) }),
  // Requests that get through before the signal goes, and whether the last one's reply is lost.
  step(10, 'sync', { person, lasts: fc.integer({ min: 0, max: 8 }), losesReply: fc.boolean() }),
  step(1, 'killApp', { person }),
  step(1, 'resetCursors'),
  step(1, 'restartServer'),
)

test.each([11, 22, 33, 44])('phones converge on exactly their scope (seed %i)', async (seed) => {
  const { installation, orgId, admin, backOffice, addUser, supervisor } = await startCompany()
  const settings = { name: 'Elsewhere', timeZone: 'UTC', currency: 'USD' }
  const elsewhere = ok(await admin.post('/admin/organisations', settings)).id
  const model = new Scopes()
  await backOffice.send({
    priceTypes: PRICE_TYPES.map((id) => ({ id, name: id })),
    deleted: { customers: ['shop', 'kiosk'], products: ['milk', 'curd'] },
  })

  const ids = { supervisor: supervisor.id }
  const phones = {}
  for (const [login, role] of Object.entries({
    sue: 'supervisor',
    ann: 'agent',
    bob: 'agent',
    fred: 'forwarder',
  })) {
    const lead = login === 'ann' ? 'sue' : null
    ids[login] = await addUser(login, role, {
      orgIds: [orgId, elsewhere],
      supervisorId: ids[lead],
    })
    model.people.set(login, { role, lead, belongs: true })
    phones[login] = await (await startPhone(installation, { pageSize: 4 })).signIn(login)
    await phones[login].session.chooseOrganisation(orgId)
  }
  const drafts = new Map()
  const posted = new Map()
  const change = (login, fields) => admin.patch(`/admin/users/${ids[login]}`, fields)

  async function learnOfStoredOrders() {
    const waiting = await backOffice.waiting()
    for (const { id, authorLogin, customerId } of waiting) {
      model.orders.set(id, { author: authorLogin, customer: customerId })
    }
    return waiting
  }

  const actions = {
    async setPrice({ product: productId, priceType: priceTypeId, price }) {
      await backOffice.send({
        products: [{ id: productId, name: productId }],
        prices: [{ productId, priceTypeId, price }],
      })
      model.products.add(productId)
      model.prices.set(`${productId}:${priceTypeId}`, price * 100)
    },
    async deleteProduct({ product: id }) {
      await backOffice.send({ deleted: { products: [id] } })
      model.products.delete(id)
      for (const type of PRICE_TYPES) model.prices.delete(`${id}:${type}`)
    },
    async assignCustomer({ customer: id, priceType: priceTypeId, agents }) {
      const agentLogins = agents.filter((login) => model.people.get(login).belongs)
      await backOffice.send({
        products: [{ id: 'staple', name: 'Staple' }],
        customers: [{ id, name: id, agentLogins }],
        contracts: [{ id, customerId: id, number: id, priceTypeId }],
        specialPrices: [{ id, customerId: id, productId: 'staple', price: 95 }],
      })
      model.products.add('staple')
      model.customers.set(id, { agents: agentLogins, priceType: priceTypeId })
    },
    async deleteCustomer({ customer: id }) {
      await backOffice.send({ deleted: { customers: [id] } })
      model.customers.delete(id)
    },
    async answerOrders({ accept, forwarder }) {
      const { role, belongs } = model.people.get(forwarder)
      const forwarderLogin = accept && belongs && role === 'forwarder' ? forwarder : undefined
      for (const order of await learnOfStoredOrders()) {
        await (accept ? backOffice.accept(order, { forwarderLogin }) : backOffice.reject(order))
        model.orders.get(order.id).forwarder = forwarderLogin
      }
    },
    async changeRole({ person: login, role }) {
      const next = login === 'sue' && role !== 'admin' ? 'supervisor' : role
      ok(await change(login, { role: next }))
      model.people.get(login).role = next
    },
    async changeTeam({ person: login, lead }) {
      if ((await change(login, { supervisorId: ids[lead] ?? null })).status === 200) {
        model.people.get(login).lead = lead
      }
    },
    async leaveOrRejoin({ person: login }) {
      const belongs = !model.people.get(login).belongs
      const orgIds = belongs ? [orgId, elsewhere] : [elsewhere]
      if ((await change(login, { orgIds })).status === 200)
        model.people.get(login).belongs = belongs
    },
    async takeOrder({ person: login, choice, post }) {
      if (phones[login].engine?.connected.me.role !== 'agent') return
      const held = await phones[login].ids('customers')
      const customerId = held[choice % held.length] ?? 'c1'
      const fields = { customerId, contractId: customerId, productId: 'staple' }
      if (post) posted.set(await queueOrder(phones[login], fields), login)
      else drafts.set(await draftOrder(phones[login], fields), login)
    },
    async sync({ person: login, lasts, losesReply }) {
      const { network, session } = phones[login]
      let left = lasts
      network.fateOf = () =>
        left-- > 0 ? 'pass' : left === -1 && losesReply ? 'lose_reply' : 'drop'
      await session.syncOnce()
      network.fateOf = () => 'pass'
      await session.refreshProfile()
    },
    killApp: ({ person: login }) => phones[login].relaunch(),
    resetCursors: () => voidAllCursors(installation.context.db),
    restartServer: () => installation.restart(),
  }

  async function expectConvergence() {
    for (const { session } of Object.values(phones)) {
      await session.refreshProfile()
      await session.syncOnce()
    }
    await learnOfStoredOrders()
    for (const login of PEOPLE.filter((name) => model.people.get(name).belongs)) {
      const phone = phones[login]
      await phone.sync()
      const scope = model.of(login)
      const synced = (await phone.rows('orders')).filter(({ origin }) => origin === 'server')
      expect({
        customers: await phone.ids('customers'),
        contracts: await phone.ids('contracts'),
        specialPrices: await phone.ids('specialPrices'),
        products: await phone.ids('products'),
        prices: await phone.prices(),
        orders: synced.map(({ id }) => id).sort(),
      }).toEqual(scope)
    }
  }

  for (const id of CUSTOMERS)
    await actions.assignCustomer({ customer: id, priceType: 't1', agents: ['ann', 'bob'] })
  await expectConvergence()
  const script = fc.sample(steps, { seed, numRuns: 160, unbiased: true })
  for (const [index, { step: name, ...fields }] of script.entries()) {
    await actions[name](fields)
    if (index % 40 === 39) await expectConvergence()
  }
  for (const login of PEOPLE.filter((name) => !model.people.get(name).belongs)) {
    ok(await change(login, { orgIds: [orgId, elsewhere] }))
    model.people.get(login).belongs = true
  }
  // After a reset, an order for a customer that was never held waits that long to be refused.
  installation.advanceClock(RESTORE_WAIT_MS)
  await expectConvergence()

  const onPhone = (id, login) => findDocument(phones[login].workspace, 'order', id)
  for (const [id, login] of drafts) expect((await onPhone(id, login)).status).toBe('draft')
  const stored = await installation.context.db.selectFrom('revisions').select('id').execute()
  for (const [id, login] of posted) {
    // Either the server has it once, or it refused it and the phone says why.
    const { errorCode } = await onPhone(id, login)
    expect(stored.filter((revision) => revision.id === id)).toHaveLength(errorCode ? 0 : 1)
  }
  expect(drafts.size).toBeGreaterThan(0)
  expect(stored.length).toBeGreaterThan(0)
})
