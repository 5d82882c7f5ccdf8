import { describe, expect, test } from 'vitest'
import { foundCompany, ok, SAMPLE_DATA, startCompany } from '../setup/company'

describe('changes', () => {
  test('a field left out keeps its value, and an unchanged row makes no delta', async () => {
    const { agent, backOffice, orgId } = await startCompany()
    const { nextCursor } = ok(await agent.get(`/sync/products?orgId=${orgId}`))
    expect(await backOffice.send(SAMPLE_DATA)).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 12,
    })
    await backOffice.send({
      products: [{ id: 'milk', stockQty: 7, sku: null }],
      deleted: { products: ['curd'] },
    })

    expect(ok(await agent.get(`/sync/products?orgId=${orgId}&cursor=${nextCursor}`))).toMatchObject(
      {
        items: [{ id: 'milk', name: 'Milk', stockQty: 7, sku: null, basePrice: '120.00' }],
        deleted: ['curd'],
        hasMore: false,
      },
    )
    expect(await agent.ids('prices')).toEqual(['milk:wholesale'])
  })

  test('a bad row is named by list, row and field, and nothing is stored', async () => {
    const { admin, backOffice } = await startCompany()
    const special = { id: 's', customerId: 'shop', productId: 'milk', price: 1 }
    const price = { productId: 'milk', priceTypeId: 'retail' }
    const cases = {
      'customers[0].name': { customers: [{ id: 'new' }] },
      'customers[0].agentLogins': { customers: [{ id: 'shop', agentLogins: ['nobody'] }] },
      'customers[0].address': { customers: [{ id: 'shop', address: 'a\0b' }] },
      'prices[0].price': { prices: [{ ...price, price: '1.005' }] },
      'prices[1].price': {
        prices: [
          { ...price, price: 1 },
          { ...price, price: '-1' },
        ],
      },
      'prices[0].productId': { prices: [{ ...price, productId: 'ghost', price: 1 }] },
      'contracts[0].discountPct': { contracts: [{ id: 'shop-contract', discountPct: 101 }] },
      'contracts[0].validTo': {
        contracts: [{ id: 'shop-contract', validFrom: '2027-02-01', validTo: '2027-01-31' }],
      },
      'specialPrices[0].contractId': {
        specialPrices: [{ ...special, contractId: 'kiosk-contract' }],
      },
      'specialPrices[0].price': { specialPrices: [{ ...special, discountPct: 5 }] },
      'debts[0].date': {
        debts: [
          {
            id: 'd',
            customerId: 'shop',
            number: '1',
            date: '2027-02-30',
            dueDate: '2027-03-01',
            amount: 1,
          },
        ],
      },
    }
    for (const [field, changes] of Object.entries(cases)) {
      const reply = await backOffice.exchange('POST', 'changes', {
        productGroups: [{ id: 'tea', name: 'Tea' }],
        ...changes,
      })
      expect([reply.status, reply.body.error.details.field]).toEqual([422, field])
    }
    expect(await admin.ids('productGroups')).toEqual(['dairy'])
  })

  test('more than 20,000 rows are refused as too large', async () => {
    const { backOffice } = await startCompany()
    const products = Array.from({ length: 20_001 }, (_, n) => ({ id: `p${n}`, name: 'x' }))
    expect((await backOffice.exchange('POST', 'changes', { products })).code).toBe('too_large')
  })

  test('ids belong to one organisation, and a key opens nothing but its own exchange', async () => {
    const { installation, admin, backOffice, orgId } = await startCompany()
    const other = await foundCompany(installation, 'rival')
    await other.backOffice.send({ products: [{ id: 'milk', name: 'Oat milk' }] })
    expect((await admin.row('products', 'milk')).name).toBe('Milk')
    expect(
      (
        await installation.request(
          'GET',
          `/sync/products?orgId=${orgId}`,
          undefined,
          backOffice.key,
        )
      ).status,
    ).toBe(401)
    expect((await admin.get('/exchange/documents')).status).toBe(401)
  })
})

describe('results', () => {
  const debtOf = async (user) => (await user.row('customers', 'shop')).debt

  test('documents are listed oldest first, in pages, until they are answered', async () => {
    const { agent, backOffice } = await startCompany()
    const orders = [agent.order(), agent.order(), agent.order()]
    for (const order of orders) ok(await agent.upload('order', order))
    const first = ok(await backOffice.exchange('GET', 'documents?limit=2'))
    const second = ok(await backOffice.exchange('GET', `documents?limit=2&after=${first.next}`))
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(
      orders.map(({ id }) => id),
    )
    expect(second.next).toBeUndefined()

    await backOffice.accept(orders[1])
    expect((await backOffice.waiting()).map(({ id }) => id)).toEqual([orders[0].id, orders[2].id])
  })

  test('a repeat moves no debt twice, and a cancellation undoes the move once', async () => {
    const { agent, backOffice } = await startCompany()
    const order = agent.order()
    ok(await agent.upload('order', order))
    await backOffice.accept(order)
    await backOffice.accept(order)
    expect(await debtOf(agent)).toBe('285.00')
    await backOffice.reject(order)
    await backOffice.reject(order, 'Again')
    await backOffice.accept(order)
    expect(await debtOf(agent)).toBe('0.00')
    expect(await agent.row('orders', order.id)).toMatchObject({
      status: 'rejected',
      error: 'Refused',
    })
  })

  test('a figure overwrites the debt, and a cancellation after it leaves it alone', async () => {
    const { agent, backOffice } = await startCompany()
    const order = agent.order()
    ok(await agent.upload('order', order))
    await backOffice.accept(order, {}, { customers: [{ id: 'shop', debt: '285.00' }] })
    await backOffice.reject(order)
    expect(await debtOf(agent)).toBe('285.00')
  })

  test('smaller confirmed quantities are what the customer owes', async () => {
    const { agent, backOffice } = await startCompany()
    const order = agent.order()
    ok(await agent.upload('order', order))
    const confirm = (qty) => ({
      results: [
        { id: order.id, revision: 1, status: 'accepted', lines: [{ productId: 'milk', qty }] },
      ],
    })
    expect(
      (await backOffice.exchange('POST', 'results', confirm(4))).body.error.details.field,
    ).toBe('results[0].lines')
    ok(await backOffice.exchange('POST', 'results', confirm(2)))
    expect(await debtOf(agent)).toBe('190.00')
    ok(await backOffice.exchange('POST', 'results', confirm(1)))
    expect(await debtOf(agent)).toBe('95.00')
  })
})

describe('revisions', () => {
  test('a repeat tells how the document stands, and another body is a conflict', async () => {
    const { agent, backOffice } = await startCompany()
    const order = agent.order()
    const replies = await Promise.all([1, 2, 3].map(() => agent.upload('order', order)))
    expect(replies.map(({ body }) => body.status)).toEqual(['sent', 'sent', 'sent'])
    expect(await backOffice.waiting()).toHaveLength(1)
    expect((await agent.upload('order', { ...order, comment: 'Other' })).code).toBe('conflict')
    expect((await agent.upload('order', { ...order, revision: 2 })).code).toBe('conflict')

    await backOffice.accept(order, { backOfficeNumber: 'ZK-1' })
    const respelt = { ...order, total: 285, comment: null }
    expect(ok(await agent.upload('order', respelt))).toMatchObject({
      status: 'accepted',
      backOfficeNumber: 'ZK-1',
    })
  })

  test('a rejected order comes again as a new revision, which an old result cannot touch', async () => {
    const { agent, backOffice } = await startCompany()
    const order = agent.order()
    ok(await agent.upload('order', order))
    await backOffice.reject(order, 'Wrong date')
    ok(await agent.upload('order', { ...order, revision: 2, deliveryDate: '2030-02-02' }))
    await backOffice.accept(order)

    expect(await agent.row('orders', order.id)).toMatchObject({
      status: 'sent',
      revision: 2,
      error: null,
    })
    expect(ok(await agent.upload('order', order))).toMatchObject({
      status: 'rejected',
      error: 'Wrong date',
    })
    expect(await backOffice.waiting()).toMatchObject([{ revision: 2, deliveryDate: '2030-02-02' }])
  })

  test('an order is taken for a customer once held, and never for one that was not', async () => {
    const { agent, backOffice } = await startCompany()
    await backOffice.send({ customers: [{ id: 'shop', agentLogins: [] }] })
    expect(ok(await agent.upload('order', agent.order())).status).toBe('sent')
    const foreign = agent.order({ customerId: 'kiosk', contractId: 'kiosk-contract' })
    expect((await agent.upload('order', foreign)).code).toBe('forbidden')
  })
})

test('an id cut in the middle of a character is refused, and a whole one is kept', async () => {
  const { agent, backOffice } = await startCompany()
  const order = agent.order()
  ok(await agent.upload('order', order))
  await backOffice.accept(order, { forwarderLogin: 'forwarder' })
  const customers = (id) => ({ customers: [{ id, name: 'Dairy', agentLogins: ['agent'] }] })

  expect((await backOffice.exchange('POST', 'changes', customers('a\ud83e'))).status).toBe(422)
  await backOffice.send(customers('a🥛'))
  expect(await agent.ids('customers')).toEqual(['a🥛', 'shop'])
})
