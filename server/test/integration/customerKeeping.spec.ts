import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { foundCompany, ok, startCompany } from '../setup/company'

const SPECIAL = { id: 'sp', customerId: 'shop', productId: 'milk', price: '90.00' }
const CONTRACT = { id: 'extra', customerId: 'shop', number: 'A-1' }

const note = ({ orgId }, fields = {}) => ({
  ...{ id: randomUUID(), orgId, customerId: 'shop', text: 'Back door only' },
  createdAt: new Date().toISOString(),
  ...fields,
})

test("an admin's special price lives beside the back office's rows, which are read-only", async () => {
  const { admin, agent, backOffice, orgId } = await startCompany()
  ok(await admin.post('/admin/special-prices', { orgId, ...SPECIAL }))
  ok(await admin.post('/admin/contracts', { orgId, ...CONTRACT }))
  await backOffice.send({ specialPrices: [{ ...SPECIAL, id: 'theirs', contractId: 'extra' }] })
  expect(await agent.ids('specialPrices')).toEqual(['sp', 'theirs'])

  const refused = [
    await admin.post('/admin/customers', { orgId, id: 'shop', name: 'Renamed' }),
    await admin.post('/admin/contracts', { orgId, ...CONTRACT, id: 'shop-contract' }),
    await admin.post('/admin/special-prices', { orgId, ...SPECIAL, id: 'theirs' }),
    await admin.call('DELETE', `/admin/special-prices/theirs?orgId=${orgId}`),
    await admin.call('DELETE', `/admin/contracts/extra?orgId=${orgId}`),
  ]
  expect(refused.map(({ code }) => code)).toEqual(Array(5).fill('read_only'))
  ok(await admin.call('DELETE', `/admin/special-prices/sp?orgId=${orgId}`))
  expect(await agent.ids('specialPrices')).toEqual(['theirs'])
})

test('bad terms are refused by field, and nothing is stored', async () => {
  const { admin, orgId } = await startCompany()
  const cases = [
    ['contracts', { ...CONTRACT, discountPct: 100.5 }, 'discountPct'],
    ['contracts', { ...CONTRACT, discountPct: -1 }, 'discountPct'],
    ['contracts', { ...CONTRACT, creditLimit: '-1.00' }, 'creditLimit'],
    ['contracts', { ...CONTRACT, validFrom: '2030-02-01', validTo: '2030-01-31' }, 'validTo'],
    ['contracts', { ...CONTRACT, customerId: 'nobody' }, 'customerId'],
    ['special-prices', { ...SPECIAL, price: '-5' }, 'price'],
    ['special-prices', { ...SPECIAL, contractId: 'kiosk-contract' }, 'contractId'],
    ['special-prices', { ...SPECIAL, groupId: 'dairy' }, 'productId'],
    ['customers', { id: 'c', name: ' ' }, 'name'],
  ]
  for (const [path, row, field] of cases) {
    const { body } = await admin.post(`/admin/${path}`, { orgId, ...row })
    expect(body.error).toMatchObject({ code: 'invalid', details: { field } })
  }
  const terms = await admin.patch(`/admin/organisations/${orgId}/default-terms`, {
    priceTypeId: 'x',
  })
  expect(terms.body.error.details.field).toBe('priceTypeId')
  expect(await admin.ids('contracts')).toHaveLength(2)
  expect(await admin.ids('specialPrices')).toEqual([])

  ok(await admin.post('/admin/contracts', { orgId, ...CONTRACT }))
  const moved = await admin.post('/admin/contracts', { orgId, ...CONTRACT, customerId: 'kiosk' })
  expect(moved.body.error.details.field).toBe('customerId')
})

test('an edit cannot set a debt, and a customer with orders cannot be deleted', async () => {
  const { admin, agent, orgId } = await startCompany()
  for (const id of ['used', 'unused'])
    ok(await admin.post('/admin/customers', { orgId, id, name: id, debt: '9' }))
  expect((await admin.row('customers', 'used')).debt).toBe('0.00')
  ok(await admin.post('/admin/contracts', { orgId, ...CONTRACT, customerId: 'used' }))
  ok(await admin.post('/customers/assign', { orgId, customerIds: ['used'], agentIds: [agent.id] }))
  ok(await agent.upload('order', agent.order({ customerId: 'used', contractId: 'extra' })))
  expect((await admin.call('DELETE', `/admin/customers/used?orgId=${orgId}`)).code).toBe(
    'customer_in_use',
  )
  ok(await admin.call('DELETE', `/admin/customers/unused?orgId=${orgId}`))
  expect(await admin.ids('customers')).toEqual(['kiosk', 'shop', 'used'])
})

test('the log says who changed what, newest first and in pages', async () => {
  const { admin, supervisor, backOffice, orgId } = await startCompany()
  ok(await admin.post('/admin/contracts', { orgId, ...CONTRACT, creditLimit: '100' }))
  ok(await admin.post('/admin/contracts', { orgId, ...CONTRACT, creditLimit: '250' }))
  await backOffice.send({ customers: [{ id: 'shop', debt: '5.00' }] })
  await backOffice.send({ customers: [{ id: 'shop', blocked: true }] })

  const path = `/customers/shop/changes?orgId=${orgId}&limit=2`
  const first = ok(await supervisor.get(path))
  expect(first.items).toMatchObject([
    { actorName: null, list: 'customers', fieldChanges: [{ field: 'blocked', after: true }] },
    {
      actorName: 'admin',
      subject: 'A-1',
      fieldChanges: [{ field: 'creditLimit', before: '100.00', after: '250.00' }],
    },
  ])
  expect(ok(await supervisor.get(`${path}&before=${first.next}`))).toMatchObject({
    items: [{ action: 'created' }],
    next: null,
  })
  expect((await supervisor.get(`/customers/kiosk/changes?orgId=${orgId}`)).status).toBe(404)
})

test("only the organisation's own admins keep the database", async () => {
  const { installation, supervisor, agent, forwarder, orgId } = await startCompany()
  const { admin: stranger } = await foundCompany(installation, 'stranger')
  for (const user of [supervisor, agent, forwarder, stranger]) {
    const replies = [
      await user.post('/admin/customers', { orgId, id: 'c', name: 'C' }),
      await user.post('/admin/contracts', { orgId, ...CONTRACT }),
      await user.post('/admin/special-prices', { orgId, ...SPECIAL }),
      await user.call('DELETE', `/admin/customers/shop?orgId=${orgId}`),
      await user.get(`/admin/organisations/${orgId}/default-terms`),
      await user.patch(`/admin/organisations/${orgId}/default-terms`, { discountPct: 50 }),
      ...(user === supervisor ? [] : [await user.get(`/customers/shop/changes?orgId=${orgId}`)]),
    ]
    for (const { status } of replies)
      expect(user === stranger ? [403, 404] : [403]).toContain(status)
  }
})

test('a note is stored once, follows its customer, and goes with it', async () => {
  const { admin, supervisor, agent, forwarder, hire, backOffice } = await startCompany()
  const colleague = await hire('colleague', 'agent')
  const body = note(agent)
  ok(await agent.post('/customer-notes', body))
  ok(await agent.post('/customer-notes', body))
  expect(await supervisor.rows('customerNotes')).toMatchObject([
    { text: body.text, authorName: 'agent' },
  ])
  expect(await colleague.ids('customerNotes')).toEqual([])
  expect((await forwarder.post('/customer-notes', note(forwarder))).code).toBe('forbidden')
  expect((await agent.post('/customer-notes', note(agent, { text: ' ' }))).code).toBe('invalid')
  expect((await admin.post('/customer-notes', body)).code).toBe('conflict')

  await backOffice.send({ customers: [{ id: 'shop', agentLogins: ['colleague'] }] })
  ok(await agent.post('/customer-notes', note(agent)))
  expect(await agent.ids('customerNotes')).toEqual([])
  expect(await colleague.ids('customerNotes')).toHaveLength(2)
  await backOffice.send({ deleted: { customers: ['shop'] } })
  expect(await admin.ids('customerNotes')).toEqual([])
})

test('a note is removed by its author or a manager who sees it', async () => {
  const { admin, supervisor, agent, forwarder, orgId } = await startCompany()
  const body = note(admin)
  ok(await admin.post('/customer-notes', body))
  const remove = (user) => user.post(`/customer-notes/${body.id}/remove`, { orgId })
  expect((await remove(forwarder)).status).toBe(404)
  expect((await remove(agent)).status).toBe(403)
  ok(await remove(supervisor))
  expect(await agent.ids('customerNotes')).toEqual([])
})
