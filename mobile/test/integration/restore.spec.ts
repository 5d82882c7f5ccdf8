import { randomUUID } from 'node:crypto'
import { cpSync, rmSync } from 'node:fs'

import { DAY_MS, dayIn } from '@sales/domain/rules/calendar'
import { voidAllCursors } from '@sales/server/storage/feed/counters'
import { ok, startCompany } from '@sales/server/test/company'
import { runCommand } from '@sales/server/test/processes'
import { describe, expect, onTestFinished, test, vi } from 'vitest'

import { onHand } from '../../../server/test/setup/workday'
import { recordDelivery } from '../../src/storage/commands/deliveries'
import { postPayment } from '../../src/storage/commands/payments'
import { postDocument } from '../../src/storage/documents'
import { queueOrder } from '../setup/orders'
import { startPhone } from '../setup/phone'
import { JPEG, queueReturn, uploadsOf } from '../setup/returns'

async function start(options = {}) {
  const company = await startCompany()
  const { installation } = company
  const phone = await (await startPhone(installation, options)).signIn('agent')
  const data = installation.env.DATA_DIR
  const copy = `${data}-copy`
  onTestFinished(() => rmSync(copy, { recursive: true, force: true }))
  return {
    ...company,
    phone,
    backUp: () => installation.restart(async () => cpSync(data, copy, { recursive: true })),
    async restore() {
      await installation.restart(async () => {
        rmSync(data, { recursive: true })
        cpSync(copy, data, { recursive: true })
      })
      await voidAllCursors(installation.context.db, installation.now())
      await phone.engine.pull()
      await phone.engine?.syncNow()
    },
  }
}

describe.skipIf(process.env.TEST_DATABASE_URL)('after the server is restored', () => {
  test('an order goes up again under the contract that was valid when it was posted', async () => {
    const { phone, backOffice, installation, backUp, restore } = await start()
    const validTo = dayIn('Asia/Tashkent', installation.now())
    await backOffice.send({ contracts: [{ id: 'shop-contract', validTo }] })
    await backUp()
    const id = await queueOrder(phone)
    await phone.sync()
    installation.advanceClock(2 * DAY_MS)

    await restore()
    expect(await phone.rows('orders')).toMatchObject([{ id, status: 'sent' }])
    expect(await backOffice.waiting()).toMatchObject([{ id, revision: 1 }])
  })

  test('a second revision waits for the first to be rejected again, and is never doubled', async () => {
    const { phone, backOffice, backUp, restore } = await start()
    const id = await queueOrder(phone)
    await phone.sync()
    await backUp()
    await backOffice.reject({ id, revision: 1 })
    await phone.sync()
    await postDocument(phone.workspace, 'order', id)
    await phone.sync()
    await backOffice.accept({ id, revision: 2 })
    await phone.sync()

    await restore()
    expect(await phone.rows('orders')).toMatchObject([{ revision: 2, status: 'queued' }])
    await backOffice.reject({ id, revision: 1 })
    await phone.sync()
    expect(await backOffice.waiting()).toMatchObject([{ id, revision: 2 }])
  })

  test('a phone that signed in after the backup keeps what the server lost', async () => {
    const { phone, admin, agent, backOffice, installation, backUp, restore } = await start()
    const validTo = dayIn('Asia/Tashkent', installation.now())
    await backOffice.send({ contracts: [{ id: 'shop-contract', validTo }] })
    await phone.session.signOut()
    await backUp()
    await phone.signIn('agent')
    const id = await queueOrder(phone)
    await phone.sync()
    installation.advanceClock(2 * DAY_MS)

    await restore()
    await vi.waitFor(() => expect(phone.engine).toBe(null))
    await phone.signIn('agent')
    await phone.sync()
    expect(await backOffice.waiting()).toMatchObject([{ id, revision: 1 }])

    const { db } = phone.workspace
    ok(await admin.post(`/admin/users/${agent.id}/reset-device`))
    await phone.sync()
    await vi.waitFor(async () =>
      expect(await db.selectFrom('orders').select('id').execute()).toEqual([]),
    )
  })

  test('the cash of a rejected payment is counted again', async () => {
    const { phone, agent, backOffice, backUp, restore } = await start()
    await backUp()
    const id = randomUUID()
    const cash = { customerId: 'shop', orderId: null, method: 'cashRegister' } as const
    await postPayment(phone.workspace, { ...cash, id, amount: 5000 })
    await phone.sync()
    await backOffice.reject({ id, revision: 1 })
    await phone.sync()

    await restore()
    expect(await onHand(agent)).toBe('50.00')
    expect(await backOffice.waiting()).toEqual([])
  })

  test.each(['before', 'after'])(
    'a delivery and its cash, first sent %s it, wait until their order is back',
    async (when) => {
      const { installation, phone, admin, backOffice, backUp, restore } = await start()
      const van = await (await startPhone(installation)).signIn('forwarder')
      await backUp()
      const order = { id: await queueOrder(phone), revision: 1 }
      await phone.sync()
      await backOffice.accept(order, { forwarderLogin: 'forwarder' })
      await Promise.all([phone.sync(), van.sync()])
      const lines = [{ productId: 'milk', qty: 3 }]
      await recordDelivery(van.workspace, order.id, { outcome: 'delivered', lines })
      const cash = { customerId: 'shop', orderId: order.id, method: 'cashRegister' } as const
      await postPayment(van.workspace, { ...cash, id: randomUUID(), amount: 28500 })
      if (when === 'before') await van.sync()
      async function statusesAfterSync() {
        await van.sync()
        await van.sync()
        const rows = [...(await van.rows('deliveries')), ...(await van.rows('payments'))]
        return rows.map(({ status }) => status)
      }

      phone.network.setOffline(true)
      await restore()
      expect(await statusesAfterSync()).toEqual(['queued', 'queued'])
      phone.network.setOffline(false)
      await phone.engine.pull()
      await phone.sync()
      expect(await statusesAfterSync()).toEqual(['queued', 'queued'])
      await backOffice.accept(order, { forwarderLogin: 'forwarder' })
      expect(await statusesAfterSync()).toEqual(['sent', 'sent'])
      expect(await backOffice.waiting()).toMatchObject([
        { documentType: 'delivery', flags: [] },
        { documentType: 'payment', flags: [] },
      ])
      expect(await admin.row('orders', order.id)).toMatchObject({ status: 'delivered' })
    },
  )

  test('a delivery whose order never comes back is rejected after a week', async () => {
    const { installation, phone, backOffice, backUp, restore } = await start()
    const van = await (await startPhone(installation)).signIn('forwarder')
    await backUp()
    const order = { id: await queueOrder(phone), revision: 1 }
    await phone.sync()
    await backOffice.accept(order, { forwarderLogin: 'forwarder' })
    await van.sync()
    await recordDelivery(van.workspace, order.id, { outcome: 'failed', reason: 'Closed' })

    phone.network.setOffline(true)
    await restore()
    installation.advanceClock(6 * DAY_MS)
    await van.sync()
    expect(await van.rows('deliveries')).toMatchObject([{ status: 'queued' }])
    installation.advanceClock(2 * DAY_MS)
    await van.sync()
    expect(await van.rows('deliveries')).toMatchObject([
      { status: 'rejected', errorCode: 'forbidden' },
    ])
  })

  test('a return goes up again with its photo', async () => {
    const { phone, supervisor, backOffice, backUp, restore } = await start({
      features: [uploadsOf()],
    })
    await backUp()
    const { id, photoId } = await queueReturn(phone)
    await phone.sync()

    phone.network.setOffline(true)
    await restore()
    expect((await supervisor.get(`/photos/${photoId}`)).status).toBe(404)
    phone.network.setOffline(false)
    await phone.engine.pull()
    await phone.sync()
    expect(await backOffice.waiting()).toMatchObject([{ id, photoIds: [photoId] }])
    expect((await supervisor.get(`/photos/${photoId}`)).body).toEqual(JPEG)
  })
})

test('after the resync command a phone pulls afresh and resends only what is missing', async () => {
  const { installation, backOffice } = await startCompany()
  const phone = await (await startPhone(installation)).signIn('agent')
  const [kept, lost] = [await queueOrder(phone, { qty: 1 }), await queueOrder(phone, { qty: 1 })]
  await phone.sync()
  // As a database restored by its own tools would be: without the order, and with no word of it.
  for (const table of ['orders', 'revisions', 'feed']) {
    await installation.context.db.deleteFrom(table).where('id', '=', lost).execute()
  }
  const uploads = []
  phone.network.fateOf = ({ path, body }) => {
    if (path === '/documents/order') uploads.push(JSON.parse(body).id)
    return 'pass'
  }
  await phone.engine.pull()
  await phone.sync()
  expect(uploads).toEqual([])

  expect(await runCommand(['resync'], installation.env)).toMatchObject({ status: 0 })
  await phone.engine.pull()
  await phone.sync()
  expect(uploads).toEqual([lost])
  expect((await backOffice.waiting()).map(({ id }) => id)).toEqual([kept, lost])
}, 90_000)
