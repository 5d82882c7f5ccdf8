import { startCompany } from '@sales/server/test/company'
import { expect, test } from 'vitest'

import { decideCredit } from '../../src/services/api/chat'
import { askForCredit } from '../../src/storage/commands/creditRequests'
import {
  changeAlertSettings,
  markNotificationsRead,
  takeAlerts,
} from '../../src/storage/commands/inbox'
import {
  markThreadRead,
  queueAnnouncement,
  queueMessage,
} from '../../src/storage/commands/messages'
import { postOrder } from '../../src/storage/commands/postOrder'
import { findOrderCredit } from '../../src/storage/queries/creditRequests'
import { listMessages, searchMessages } from '../../src/storage/queries/messages'
import {
  findManagerThreadId,
  listAnnouncements,
  listThreads,
} from '../../src/storage/queries/threads'
import { countAllUnread } from '../../src/storage/queries/unread'
import { draftOrder } from '../setup/orders'
import { startPhone } from '../setup/phone'

async function startPair() {
  const company = await startCompany()
  const phone = await (await startPhone(company.installation)).signIn('agent')
  const manager = await (await startPhone(company.installation)).signIn('supervisor')
  return { ...company, phone, manager, threadId: await findManagerThreadId(phone.workspace) }
}

test('an announcement goes without a socket, alerts once, and shows who has read it', async () => {
  const { phone, manager, threadId } = await startPair()
  const team = (await listThreads(manager.workspace)).filter(({ isWithManager }) => !isWithManager)
  await queueAnnouncement(
    manager.workspace,
    'Берёзка закрыта',
    team.map(({ id }) => id),
  )
  await manager.sync()
  await changeAlertSettings(phone.workspace, { mutedKinds: ['customers_assigned'] })
  await phone.sync()
  expect(await takeAlerts(phone.workspace)).toMatchObject({
    notifications: [],
    messages: [{ threadId }],
  })
  expect((await takeAlerts(phone.workspace)).messages).toEqual([])
  expect(await searchMessages(phone.workspace, 'берез', null, 10)).toHaveLength(1)
  expect(await countAllUnread(phone.workspace)).toBe(2)

  await markThreadRead(phone.workspace, { threadId, upToSeq: 1 })
  await markNotificationsRead(phone.workspace)
  expect(await countAllUnread(phone.workspace)).toBe(0)
  expect((await takeAlerts(phone.workspace)).spentIds).toHaveLength(2)
  await phone.sync()
  await manager.sync()
  expect(await phone.rows('readMarks')).toEqual([])
  const [{ readers }] = await listAnnouncements(manager.workspace)
  expect(readers.map(({ name, readAt }) => `${name} ${!!readAt}`).sort()).toEqual([
    'agent true',
    'forwarder false',
  ])
})

test('a refused message stays with its reason and holds up no other', async () => {
  const { phone, threadId } = await startPair()
  await queueAnnouncement(phone.workspace, 'Not mine to make', [threadId])
  await queueMessage(phone.workspace, { threadId, text: 'Next' })
  await phone.sync()
  expect(await listMessages(phone.workspace, threadId, { limit: 9 })).toMatchObject([
    { state: 'refused', errorCode: 'forbidden' },
    { state: 'sent', text: 'Next' },
  ])
})

test('a credit request queues offline, and the block stands until it is approved', async () => {
  const { phone, manager, threadId } = await startPair()
  const orderId = await draftOrder(phone, { qty: 12 })
  const id = await askForCredit(phone.workspace, orderId, 'Pays on Friday')
  await phone.relaunch()
  expect(await findOrderCredit(phone.workspace, orderId)).toEqual({ requestId: id, mayAsk: false })
  await phone.sync()
  expect(await listMessages(phone.workspace, threadId, { limit: 9 })).toMatchObject([
    { seq: 1, text: 'Pays on Friday' },
  ])
  await expect(postOrder(phone.workspace, orderId)).rejects.toMatchObject({ code: 'credit_limit' })

  await decideCredit(manager.workspace, id, { decision: 'approved' })
  await phone.sync()
  await postOrder(phone.workspace, orderId)
  await phone.sync()
  expect(await phone.rows('orders')).toMatchObject([{ status: 'sent' }])
})
