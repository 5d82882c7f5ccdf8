import { randomUUID } from 'node:crypto'
import { cpSync, rmSync } from 'node:fs'

import { DAY_MS, dayIn } from '@sales/domain/rules/calendar'
import { voidAllCursors } from '@sales/server/storage/feed/counters'
import { ok, startCompany } from '@sales/server/test/company'
import { describe, expect, onTestFinished, test, vi } from 'vitest'

import { onHand } from '../../../server/test/setup/workday'
import { postPayment } from '../../src/storage/commands/payments'
import { postDocument } from '../../src/storage/documents'
import { queueOrder } from '../setup/orders'
import { startPhone } from '../setup/phone'

async function start() {
  const company = await startCompany()
  const { installation } = company
  const phone = await (await startPhone(installation)).signIn('agent')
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
      await voidAllCursors(installation.context.db)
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
})
