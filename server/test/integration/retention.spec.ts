import { DAY_MS } from '@sales/domain/rules/calendar'
import { expect, test } from 'vitest'
import { retireOldWork } from '../../src/features/documents/retire'
import { ok, startCompany } from '../setup/company'

test('phones hold 90 days of documents and all that is still open', async () => {
  const { installation, agent, admin, forwarder, backOffice, orgId } = await startCompany()
  const lines = [{ productId: 'milk', qty: 1, price: '95.00' }]
  const [delivered, waiting, rejected, unshipped] = [1, 2, 3, 4].map(() => agent.order({ lines }))
  for (const order of [delivered, waiting, rejected, unshipped])
    ok(await agent.upload('order', order))
  await backOffice.accept(delivered, { forwarderLogin: 'forwarder' })
  await backOffice.reject(rejected)
  await backOffice.accept(unshipped, { invoiced: false })
  const delivery = forwarder.document({ orderId: delivered.id, outcome: 'delivered', lines })
  ok(await forwarder.upload('delivery', delivery))
  await backOffice.accept(delivery)
  const { nextCursor } = ok(await admin.get(`/sync/orders?orgId=${orgId}`))

  async function pass(days) {
    installation.advanceClock(days * DAY_MS)
    await retireOldWork(installation.context)
    for (const user of [agent, admin, forwarder]) await user.ids('users')
  }
  await pass(45)
  await pass(44)
  expect(await agent.ids('orders')).toHaveLength(4)

  await pass(2)
  const open = [waiting.id, rejected.id, unshipped.id].sort()
  expect(await agent.ids('orders')).toEqual(open)
  expect(await admin.ids('orders')).toEqual(open)
  expect(ok(await admin.get(`/sync/orders?orgId=${orgId}&cursor=${nextCursor}`)).deleted).toEqual([
    delivered.id,
  ])
  expect(await forwarder.ids('customers')).toEqual([])
  expect(ok(await agent.upload('order', delivered)).status).toBe('delivered')
})
