import { ok } from '@sales/server/test/company'
import { expect, test } from 'vitest'

import { setQuantity } from '../../../src/storage/commands/orderLines'
import { postOrder } from '../../../src/storage/commands/postOrder'
import { createDraft, postDocument } from '../../../src/storage/documents'
import { findAccount } from '../../../src/storage/queries/exposure'
import { startSelling } from '../../setup/drafting'

/** Milk costs 1.00, so that a quantity is also a total. */
const AT_ONE = {
  specialPrices: [{ id: 's', customerId: 'shop', productId: 'milk', price: '1.00' }],
}
const excessOf = (posting) =>
  posting.then(
    () => 0,
    ({ details }) => details.excess,
  )

test('offline, the third order of 400 is 200 over a limit of 1,000, even when posted at once', async () => {
  const { phone, draft } = await startSelling(AT_ONE)
  phone.network.setOffline(true)
  const ids = [await draft({ milk: 400 }), await draft({ milk: 400 }), await draft({ milk: 400 })]
  expect(await Promise.all(ids.map((id) => excessOf(postOrder(phone.workspace, id))))).toEqual([
    0, 0, 20000,
  ])
  expect(await phone.rows('outbox')).toHaveLength(2)
})

test('queued cash of 50 frees credit only with cashFreesCredit', async () => {
  const { phone, draft } = await startSelling({
    ...AT_ONE,
    customers: [{ id: 'shop', debt: '900.00' }],
  })
  const { workspace } = phone
  await postDocument(
    workspace,
    'payment',
    await createDraft(workspace, 'payment', { customerId: 'shop', amount: 5000 }),
  )
  const id = await draft({ milk: 200 })
  const lenient = {
    ...workspace,
    organisation: { ...workspace.organisation, cashFreesCredit: true },
  }
  expect(await excessOf(postOrder(workspace, id))).toBe(10000)
  expect(await excessOf(postOrder(lenient, id))).toBe(5000)
})

test('an order of 60 is an exposure of 60 from queued to delivered', async () => {
  const { phone, post, order, backOffice, forwarder } = await startSelling(AT_ONE)
  const id = await post({ milk: 60 })
  const standing = async () => [
    (await order(id)).status,
    (await findAccount(phone.workspace, 'shop')).exposure,
  ]
  expect(await standing()).toEqual(['queued', 6000])
  await phone.sync()
  expect(await standing()).toEqual(['sent', 6000])
  await backOffice.accept({ id, revision: 1 }, { forwarderLogin: 'forwarder' })
  await phone.sync()
  expect(await standing()).toEqual(['accepted', 6000])
  const lines = [{ productId: 'milk', qty: 60 }]
  ok(
    await forwarder.upload(
      'delivery',
      forwarder.document({ orderId: id, outcome: 'delivered', lines }),
    ),
  )
  await phone.sync()
  expect(await standing()).toEqual(['delivered', 6000])
})

test('an approval lets that order past the limit on both sides, up to the total asked for', async () => {
  const { phone, draft, order, installation, orgId, agent } = await startSelling(AT_ONE)
  const id = await draft({ milk: 1201 })
  const request = {
    id: 'r',
    agentId: agent.id,
    orderId: id,
    customerId: 'shop',
    contractId: 'shop-contract',
    total: 120000,
  }
  await installation.context.store.write(orgId, (org) =>
    org.put('creditRequests', [
      { ...request, status: 'approved', createdAt: org.now, decidedAt: org.now },
    ]),
  )
  await phone.sync()
  expect(await excessOf(postOrder(phone.workspace, id))).toBe(20100)
  await setQuantity(phone.workspace, id, 'milk', 1200)
  await postOrder(phone.workspace, id)
  await phone.sync()
  expect((await order(id)).status).toBe('sent')
})
