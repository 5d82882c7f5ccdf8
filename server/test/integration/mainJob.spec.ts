import { expect, test } from 'vitest'
import { ok, startCompany } from '../setup/company'

test('an order travels from the agent to the back office, and its answer comes back', async () => {
  const { agent, forwarder, backOffice, installation } = await startCompany()
  expect(await agent.ids('customers')).toEqual(['shop'])
  expect(await agent.ids('prices')).toEqual(['curd:wholesale', 'milk:wholesale'])

  const order = agent.order()
  expect(ok(await agent.upload('order', order)).status).toBe('sent')
  expect(await backOffice.waiting()).toMatchObject([
    { ...order, documentType: 'order', authorLogin: 'agent', lines: [{ expectedPrice: '95.00' }] },
  ])

  await backOffice.accept(order, { backOfficeNumber: 'ZK-7', forwarderLogin: 'forwarder' })
  expect(await agent.row('orders', order.id)).toMatchObject({
    status: 'accepted',
    backOfficeNumber: 'ZK-7',
    agentId: agent.id,
    total: '285.00',
  })
  expect(await forwarder.rows('customers')).toMatchObject([{ id: 'shop', debt: '285.00' }])
  expect(await backOffice.waiting()).toEqual([])

  const description = ok(await installation.request('GET', '/openapi.json'))
  expect(Object.keys(description.paths)).toContain('/documents/order')
})
