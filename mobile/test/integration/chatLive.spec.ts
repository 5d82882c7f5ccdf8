import { cpSync, rmSync } from 'node:fs'

import { MINUTE_MS } from '@sales/domain/rules/calendar'
import { voidAllCursors } from '@sales/server/storage/feed/counters'
import { ok, startCompany } from '@sales/server/test/company'
import { describe, expect, onTestFinished, test, vi } from 'vitest'

import { anyReply } from '../../src/services/api/serverClient'
import { markThreadRead, queueMessage } from '../../src/storage/commands/messages'
import { countUnsent } from '../../src/storage/outbox'
import { listMessages } from '../../src/storage/queries/messages'
import { findManagerThreadId } from '../../src/storage/queries/threads'
import { countUnreadMessages } from '../../src/storage/queries/unread'
import { startPhone } from '../setup/phone'

const soon = { timeout: 30_000, interval: 20 }

async function startPair({ live = true } = {}) {
  const company = await startCompany()
  const phone = await (await startPhone(company.installation, { live })).signIn('agent')
  const manager = await (await startPhone(company.installation, { live })).signIn('supervisor')
  const threadId = await findManagerThreadId(phone.workspace)
  const paths = []
  for (const each of [phone, manager]) {
    if (live) await expect.poll(() => each.workspace.socket.connected, soon).toBe(true)
    await each.sync()
    each.network.fateOf = ({ path }) => (paths.push(path), 'pass')
  }
  return {
    ...company,
    ...{ phone, manager, threadId, paths },
    say: (who, text) => queueMessage(who.workspace, { threadId, text }),
    shownOn: async (who) =>
      (await listMessages(who.workspace, threadId, { limit: 99 }))
        .map(({ text, state }) => `${text} ${state}`)
        .reverse(),
  }
}

test('a conversation over working sockets causes no pull', async () => {
  const { phone, manager, threadId, paths, say, shownOn } = await startPair()
  await say(phone, 'Question')
  await expect.poll(() => countUnreadMessages(manager.workspace), soon).toBe(1)
  await markThreadRead(manager.workspace, { threadId, upToSeq: 1 })
  await say(manager, 'Answer')
  for (const each of [phone, manager]) {
    await expect.poll(() => shownOn(each), soon).toEqual(['Question read', 'Answer sent'])
    await each.engine.upload()
    await each.engine.pull()
  }
  expect(paths.filter((path) => !path.startsWith('/team'))).toEqual(['/sync', '/sync'])
})

test('a message that the socket missed is pulled when the next one shows the gap', async () => {
  const { installation, phone, manager, say, shownOn } = await startPair()
  const emit = vi.spyOn(installation.context.realtime, 'emit').mockImplementation(() => {})
  await say(phone, 'Missed')
  await phone.engine.upload()
  emit.mockRestore()
  expect(await shownOn(manager)).toEqual([])

  await say(phone, 'Heard')
  await expect.poll(() => shownOn(manager), soon).toEqual(['Missed sent', 'Heard sent'])
})

test('a socket whose token has expired is closed, and comes back with a new one', async () => {
  const { installation, phone, manager, paths, say, shownOn } = await startPair()
  installation.advanceClock(16 * MINUTE_MS)
  await expect.poll(() => paths.filter((path) => path === '/auth/refresh'), soon).toHaveLength(2)
  for (const each of [phone, manager]) {
    await expect.poll(() => each.workspace.socket.connected, soon).toBe(true)
  }
  await say(phone, 'Still here')
  await expect.poll(() => shownOn(manager), soon).toEqual(['Still here sent'])
  expect(paths).not.toContain('/chat/messages')
})

test('a message sent just as the token expires is not refused', async () => {
  const { installation, phone, say, shownOn } = await startPair()
  installation.advanceClock(16 * MINUTE_MS)
  await say(phone, 'Just in time')
  await expect.poll(() => shownOn(phone), soon).toEqual(['Just in time sent'])
})

test('past the rate limit messages wait in order, and go once the minute is over', async () => {
  const { installation, phone, paths, say, shownOn } = await startPair()
  const flood = () => phone.workspace.socket.signal('message:typing', {})
  const ask = () => phone.workspace.socket.request('presence:list', {}, anyReply).catch(() => {})
  for (let batch = 0; batch < 6; batch++) {
    Array.from({ length: 500 }, flood)
    await ask()
  }
  await say(phone, 'First')
  await say(phone, 'Second')
  await phone.engine.upload()
  expect(phone.engine.status.getState().failure).toMatchObject({ code: 'rate_limited' })
  expect(await shownOn(phone)).toEqual(['First queued', 'Second queued'])
  expect(paths).toEqual([])

  installation.advanceClock(MINUTE_MS)
  await phone.engine.upload()
  expect(await shownOn(phone)).toEqual(['First sent', 'Second sent'])
})

test('a phone that has gone silent does not hold up the server’s stop', async () => {
  const { installation, phone } = await startPair()
  phone.network.deafSocket = true
  // The WebSocket library gives up on a silent peer by a timer, which must not be what ends the wait.
  vi.useFakeTimers({ toFake: ['setTimeout'] })
  onTestFinished(() => void vi.useRealTimers())
  await installation.restart(async () => void vi.useRealTimers())
  expect((await installation.request('GET', '/health')).status).toBe(200)
})

test('a new role pulls the conversation afresh and sends none of it again', async () => {
  const { admin, agent, phone, say, shownOn } = await startPair({ live: false })
  await say(phone, 'Once')
  await phone.sync()
  ok(await admin.patch(`/admin/users/${agent.id}`, { role: 'forwarder' }))
  await phone.engine.pull()
  await phone.session.refreshProfile()
  expect(await countUnsent(phone.workspace)).toBe(0)
  expect(await shownOn(phone)).toEqual(['Once sent'])
})

describe.skipIf(process.env.TEST_DATABASE_URL)('after the server is restored', () => {
  test.each([
    ['keeps its session', false],
    ['signed in after the backup', true],
  ])('a phone that %s sends its later messages again', async (_, losesSession) => {
    const pair = await startPair({ live: false })
    const { installation, phone, manager, threadId, say, shownOn } = pair
    const data = installation.env.DATA_DIR
    const copy = `${data}-copy`
    onTestFinished(() => rmSync(copy, { recursive: true, force: true }))
    await say(phone, 'Kept')
    await phone.sync()
    if (losesSession) await phone.session.signOut()
    await installation.restart(async () => cpSync(data, copy, { recursive: true }))
    if (losesSession) await phone.signIn('agent')
    await say(phone, 'Lost first')
    await say(phone, 'Lost second')
    await phone.sync()
    await manager.sync()
    await markThreadRead(manager.workspace, { threadId, upToSeq: 3 })
    await manager.engine.upload()

    await installation.restart(async () => {
      rmSync(data, { recursive: true })
      cpSync(copy, data, { recursive: true })
    })
    await voidAllCursors(installation.context.db)
    await phone.engine.pull()
    if (losesSession) {
      await expect.poll(() => phone.engine, soon).toBe(null)
      await phone.signIn('agent')
    }
    await phone.sync()
    await manager.sync()
    for (const each of [phone, manager]) {
      expect(await shownOn(each)).toEqual(['Kept sent', 'Lost first sent', 'Lost second sent'])
    }
    expect(await countUnreadMessages(manager.workspace)).toBe(3)
  })
})
