import { randomUUID } from 'node:crypto'
import { addDays, DAY_MS, dayIn } from '@sales/domain/rules/calendar'
import { expect, test } from 'vitest'
import { ok, startCompany } from '../setup/company'

async function propose(agent, fields = {}) {
  const document = agent.document({ name: 'New Bakery', ...fields })
  expect(ok(await agent.upload('customer', document)).status).toBe('sent')
  return document
}

const contractsOf = async (user, id) =>
  (await user.rows('contracts')).filter(({ customerId }) => customerId === id)

test('an accepted customer belongs to its author, on the default terms, and can order', async () => {
  const { admin, agent, backOffice, orgId } = await startCompany()
  const terms = {
    priceTypeId: 'retail',
    discountPct: 10,
    creditLimit: '500.00',
    paymentTermDays: 7,
  }
  ok(await admin.patch(`/admin/organisations/${orgId}/default-terms`, terms))
  expect(ok(await admin.get(`/admin/organisations/${orgId}/default-terms`))).toEqual(terms)
  const proposal = await propose(agent, { taxId: '301' })
  expect(await agent.ids('customers')).toEqual(['shop'])

  await backOffice.accept(proposal)
  await backOffice.accept(proposal)
  expect(await agent.row('customers', proposal.id)).toMatchObject({
    name: 'New Bakery',
    taxId: '301',
    agentIds: [agent.id],
  })
  const contracts = await contractsOf(agent, proposal.id)
  expect(contracts).toMatchObject([terms])
  const lines = [{ productId: 'milk', qty: 1, price: '99.00' }]
  const order = agent.order({ customerId: proposal.id, contractId: contracts[0].id, lines })
  ok(await agent.upload('order', order))
  expect(await agent.row('orders', order.id)).toMatchObject({ status: 'sent', flags: [] })
})

test("a contract that comes with the result is the customer's only one", async () => {
  const { agent, backOffice } = await startCompany()
  const contracts = [{ id: 'k-9', customerId: 'c-9', number: 'D-9' }]
  await backOffice.accept(await propose(agent), { customerId: 'c-9' }, { contracts })
  expect(await agent.ids('customers')).toEqual(['c-9', 'shop'])
  expect(await agent.ids('contracts')).toEqual(['k-9', 'shop-contract'])
})

test("the default contract ends when the back office's own takes over", async () => {
  const { agent, backOffice, installation } = await startCompany()
  const today = dayIn('Asia/Tashkent', installation.now())
  await backOffice.accept(await propose(agent), { customerId: 'c-9' })
  const [stopgap] = await contractsOf(agent, 'c-9')
  async function lastDayAfter(id, period) {
    await backOffice.send({ contracts: [{ id, customerId: 'c-9', number: id, ...period }] })
    return (await agent.row('contracts', stopgap.id)).validTo
  }

  expect(await lastDayAfter('expired', { validTo: addDays(today, -1) })).toBe(null)
  expect(await lastDayAfter('coming', { validFrom: addDays(today, 9) })).toBe(addDays(today, 8))
  expect(await lastDayAfter('present', { creditLimit: '0.00' })).toBe(today)
  installation.advanceClock(DAY_MS)
  const order = agent.order({ customerId: 'c-9', contractId: stopgap.id })
  expect((await agent.upload('order', order)).code).toBe('contract_not_valid')
})

test('a rejected proposal creates nothing', async () => {
  const { admin, agent, backOffice } = await startCompany()
  await backOffice.reject(await propose(agent))
  expect(await admin.ids('customers')).toEqual(['kiosk', 'shop'])
  expect(await admin.ids('contracts')).toHaveLength(2)
})

test("a duplicate of someone else's customer is pointed out, and can be merged into it", async () => {
  const { agent, backOffice } = await startCompany()
  const contacts = [{ name: 'Aziz', phone: '+998 (90) 123-45-67' }]
  await backOffice.send({ customers: [{ id: 'kiosk', contacts, debt: '40.00' }] })
  const proposal = await propose(agent, { contacts: [{ name: '', phone: '901234567' }] })
  expect(await backOffice.waiting()).toMatchObject([
    { flags: ['likely_duplicate'], likelyDuplicates: [{ id: 'kiosk', sameAs: 'phone' }] },
  ])
  expect(JSON.stringify(await agent.rows('customerProposals'))).not.toMatch(/kiosk/i)

  await backOffice.accept(proposal, { customerId: 'kiosk' })
  expect(await agent.row('customers', 'kiosk')).toMatchObject({
    name: 'Kiosk',
    debt: '40.00',
    contacts,
  })
  expect(await contractsOf(agent, 'kiosk')).toMatchObject([{ id: 'kiosk-contract' }])
})

test('a tax id is recognised however it is written, and not by its digits alone', async () => {
  const { agent, backOffice } = await startCompany()
  const taxIds = { spaced: 'аб 30-1.5', plain: 'АБ3015', other: 'ВГ3015', letters: 'a-b' }
  const customers = Object.entries(taxIds).map(([id, taxId]) => ({ id, name: id, taxId }))
  await backOffice.send({ customers })
  for (const taxId of ['Аб/301 5', 'AB', '%']) await propose(agent, { taxId })
  const waiting = await backOffice.waiting()
  expect(waiting.map(({ likelyDuplicates }) => likelyDuplicates.map(({ id }) => id))).toEqual([
    ['plain', 'spaced'],
    ['letters'],
    [],
  ])
})

test("a proposal cannot take a known customer's id, or be nameless", async () => {
  const { agent, backOffice } = await startCompany()
  const id = randomUUID()
  await backOffice.send({ customers: [{ id, name: 'Theirs' }] })
  expect((await agent.upload('customer', agent.document({ id, name: 'Mine' }))).code).toBe(
    'conflict',
  )
  expect((await agent.upload('customer', agent.document({ name: ' ' }))).code).toBe('invalid')
  expect(await backOffice.waiting()).toEqual([])
})

test('a correction changes what its author changed, and undoes no later edit', async () => {
  const { admin, agent, backOffice } = await startCompany()
  const detailsBefore = { name: 'Corner Shop' }
  await backOffice.send({ customers: [{ id: 'shop', name: 'Corner Shop Ltd' }] })
  const changes = { address: 'Mill Lane 2', category: 'Café' }
  const correction = await propose(agent, {
    correctionOf: 'shop',
    detailsBefore,
    ...detailsBefore,
    ...changes,
  })
  expect(await backOffice.waiting()).toMatchObject([
    { customerId: 'shop', name: 'Corner Shop Ltd', corrected: ['address', 'category'] },
  ])

  await backOffice.send({ customers: [{ id: 'shop', category: 'Grocery', taxId: '77' }] })
  await backOffice.accept(correction, { customerId: 'another' })
  expect(await admin.ids('customers')).toEqual(['kiosk', 'shop'])
  expect(await admin.ids('contracts')).toHaveLength(2)
  expect(await admin.row('customers', 'shop')).toMatchObject({
    ...{ name: 'Corner Shop Ltd', address: 'Mill Lane 2', category: 'Grocery', taxId: '77' },
    source: 'backOffice',
  })
})

test('a correction revives no deleted customer, and touches none that was never held', async () => {
  const { admin, agent, backOffice } = await startCompany()
  const foreign = agent.document({ correctionOf: 'kiosk', name: 'Mine' })
  expect((await agent.upload('customer', foreign)).code).toBe('forbidden')
  const correction = await propose(agent, { correctionOf: 'shop' })
  await backOffice.send({ deleted: { customers: ['shop'] } })
  await backOffice.accept(correction)
  expect(await admin.ids('customers')).toEqual(['kiosk'])
})

test('with no back office the manager accepts it, and an admin can then edit it', async () => {
  const { admin, supervisor, agent, orgId } = await startCompany()
  ok(await admin.patch(`/admin/organisations/${orgId}`, { backOffice: 'none' }))
  const { id } = await propose(agent)
  ok(await supervisor.post(`/documents/${id}/decision`, { orgId, decision: 'approved' }))
  expect(await contractsOf(agent, id)).toMatchObject([{ creditLimit: null, source: 'app' }])
  ok(await admin.post('/admin/customers', { orgId, id, name: 'Bakery No. 1' }))
  expect(await agent.row('customers', id)).toMatchObject({ name: 'Bakery No. 1' })
})
