import { PROTOCOL_HEADER } from '@sales/domain/protocol/version'
import { startCompany } from '@sales/server/test/company'
import { describe, expect, test } from 'vitest'

import { drainOutbox } from '../../src/services/sync/drainOutbox'
import { documentUploads } from '../../src/services/sync/documentUploads'
import {
  deleteDocument,
  findDocument,
  postDocument,
  updateDraft,
} from '../../src/storage/documents'
import { draftOrder, queueOrder } from '../setup/orders'
import { startPhone } from '../setup/phone'

async function agentsPhone() {
  const company = await startCompany()
  const phone = await (await startPhone(company.installation)).signIn('agent')
  const order = (id) => findDocument(phone.workspace, 'order', id)
  const waitingIds = async () => (await company.backOffice.waiting()).map(({ id }) => id)
  return { ...company, phone, order, waitingIds }
}

const serverError = (status, code) => ({
  status,
  headers: { [PROTOCOL_HEADER]: '1', 'content-type': 'application/json' },
  body: JSON.stringify({ error: { code, message: `It said ${code}` } }),
})

test('a lost reply and then two syncs together make one order', async () => {
  const { phone, order, waitingIds } = await agentsPhone()
  const id = await queueOrder(phone)
  phone.network.fateOf = () => 'lose_reply'
  await phone.engine.upload()
  expect((await order(id)).status).toBe('queued')

  phone.network.fateOf = () => 'pass'
  await Promise.all([phone.sync(), phone.sync()])
  expect(await waitingIds()).toEqual([id])
  expect((await order(id)).status).toBe('sent')
  expect(await phone.rows('outbox')).toEqual([])
})

test('a document that keeps failing shows its error, waits longer each time and holds up no other', async () => {
  const { phone, order, waitingIds, installation } = await agentsPhone()
  const [a, b, c] = [await queueOrder(phone), await queueOrder(phone), await queueOrder(phone)]
  let tries = 0
  phone.network.fateOf = ({ body }) =>
    body.includes(a) && ++tries ? serverError(500, 'internal') : 'pass'
  const drain = () => drainOutbox(phone.workspace, documentUploads.outbox, false)

  for (const [index, seconds] of [30, 120, 600, 600].entries()) {
    const { nextRetryAt } = await drain()
    expect((Date.parse(nextRetryAt) - installation.now().getTime()) / 10_000).toBeCloseTo(
      seconds / 10,
      0,
    )
    await drain()
    expect(tries).toBe(index + 1)
    installation.advanceClock(seconds * 1000)
  }
  expect(await waitingIds()).toEqual([b, c])
  expect((await order(a)).status).toBe('queued')
  expect(await phone.rows('outbox')).toMatchObject([{ refId: a, lastError: 'It said internal' }])
})

describe('is no rejection, and keeps the queue in order:', () => {
  test.each([
    ["a captive portal's page", { status: 200, body: '<html>Welcome to the Wi-Fi</html>' }],
    [
      "a portal's JSON",
      {
        status: 200,
        body: '{"status":"accepted"}',
        headers: { 'content-type': 'application/json' },
      },
    ],
    ["a proxy's 403", { status: 403, body: '{"error":{"code":"forbidden","message":"No"}}' }],
    ['a timeout', { status: 408, body: '' }],
    ['a rate limit', serverError(429, 'rate_limited')],
    ['an app that is too old', serverError(426, 'app_too_old')],
  ])('%s', async (_name, fate) => {
    const { phone, order, waitingIds } = await agentsPhone()
    const first = await queueOrder(phone)
    phone.network.fateOf = () => fate
    await phone.sync()
    expect((await order(first)).status).toBe('queued')
    expect(await phone.ids('products')).toEqual(['curd', 'milk'])

    phone.network.fateOf = () => 'pass'
    const second = await queueOrder(phone)
    await phone.sync()
    expect(await waitingIds()).toEqual([first, second])
  })
})

test("a rule's refusal rejects the order with its reason, and an edit posts it again", async () => {
  const { phone, order, backOffice } = await agentsPhone()
  const id = await queueOrder(phone, { qty: 11 })
  await phone.sync()
  expect(await order(id)).toMatchObject({ status: 'rejected', errorCode: 'credit_limit' })

  const [line] = (await order(id)).lines
  await updateDraft(phone.workspace, 'order', id, { lines: [{ ...line, qty: 1 }], total: 9500 })
  await postDocument(phone.workspace, 'order', id)
  await phone.sync()
  expect(await backOffice.waiting()).toMatchObject([{ id, revision: 2, total: '95.00' }])
  expect(await order(id)).toMatchObject({ status: 'sent', error: null })
})

test('a pull never undoes the edit of a rejected order, and a deleted one stays hidden', async () => {
  const { phone, order, backOffice, agent } = await agentsPhone()
  const id = await queueOrder(phone)
  await phone.sync()
  await backOffice.reject({ id, revision: 1 }, 'Out of stock')
  await phone.sync()
  await updateDraft(phone.workspace, 'order', id, { comment: 'Next week then' })

  await phone.session.signOut()
  await phone.signIn('agent')
  expect(await order(id)).toMatchObject({ status: 'draft', revision: 2, comment: 'Next week then' })

  await deleteDocument(phone.workspace, 'order', id)
  await phone.sync()
  expect((await agent.row('orders', id)).deletedAt).not.toBeNull()
  expect((await order(id)).deletedAt).not.toBeNull()
})

test('a posted order can be neither edited nor deleted, and an empty one cannot be posted', async () => {
  const { phone, order } = await agentsPhone()
  const id = await queueOrder(phone)
  const refusal = { code: 'not_editable' }
  await expect(updateDraft(phone.workspace, 'order', id, { total: 1 })).rejects.toMatchObject(
    refusal,
  )
  await expect(deleteDocument(phone.workspace, 'order', id)).rejects.toMatchObject(refusal)

  const empty = await draftOrder(phone, { lines: [] })
  await expect(postDocument(phone.workspace, 'order', empty)).rejects.toMatchObject({
    details: { field: 'lines' },
  })
  expect((await order(empty)).status).toBe('draft')
})
