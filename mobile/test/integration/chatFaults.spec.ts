import { startCompany } from '@sales/server/test/company'
import fc from 'fast-check'
import { expect, test } from 'vitest'

import { markThreadRead, queueMessage } from '../../src/storage/commands/messages'
import { countUnsent } from '../../src/storage/outbox'
import { listMessages } from '../../src/storage/queries/messages'
import { findManagerThreadId } from '../../src/storage/queries/threads'
import { countUnreadMessages } from '../../src/storage/queries/unread'
import { startPhone } from '../setup/phone'

const [MANAGERS, TEAM, MESSAGES, BURST] = [4, 4, 2000, 20]

function recover({ network, session }) {
  if (network.deafSocket) network.dropSockets()
  network.deafSocket = false
  network.setOffline(false)
  session.wake()
}

const FAULTS = {
  dropSocket: (phone) => phone.network.dropSockets(),
  goOffline: (phone) => phone.network.setOffline(true),
  loseAcknowledgements: (phone) => (phone.network.deafSocket = true),
  killApp: (phone) => phone.relaunch(),
}

test('20 users and 2,000 messages through faults: none lost, none twice, one order, exact counts', async () => {
  const { installation, addUser } = await startCompany()
  async function join(login, role, fields = {}) {
    const id = await addUser(login, role, fields)
    const phone = await (await startPhone(installation, { live: true })).signIn(login)
    phone.network.fateOf = ({ path }) =>
      phone.network.deafSocket && path.startsWith('/chat') ? 'lose_reply' : 'pass'
    return { id, phone }
  }
  const users = []
  const sides = []
  for (let m = 0; m < MANAGERS; m++) {
    const manager = await join(`manager${m}`, 'supervisor')
    users.push(manager)
    for (let a = 0; a < TEAM; a++) {
      const agent = await join(`agent${m}${a}`, 'agent', { supervisorId: manager.id })
      const threadId = await findManagerThreadId(agent.phone.workspace)
      users.push(agent)
      sides.push(
        ...[agent, manager].map((user) => ({ ...user, threadId, written: [], readUpTo: 0 })),
      )
    }
  }
  users.forEach(({ phone }, index) => (phone.clockErrorMs = (index - 10) * 60_000))
  const messagesOf = ({ phone, threadId }) =>
    listMessages(phone.workspace, threadId, { limit: MESSAGES })

  const step = fc.record({
    side: fc.constantFrom(...sides.keys()),
    fault: fc.constantFrom(...Object.keys(FAULTS)),
    reads: fc.boolean(),
  })
  const steps = fc.sample(fc.noBias(step), { seed: 5, numRuns: MESSAGES / BURST })
  let interrupted = 0
  for (const [index, { side: chosen, fault, reads }] of steps.entries()) {
    const side = sides[chosen]
    const { phone, threadId } = side
    const upToSeq = reads && (await messagesOf(side)).find(({ isMine }) => !isMine)?.seq
    if (upToSeq) {
      await markThreadRead(phone.workspace, { threadId, upToSeq })
      side.readUpTo = upToSeq
    }
    for (let count = 0; count < BURST; count++) {
      side.written.push(
        await queueMessage(phone.workspace, { threadId, text: `${index}.${count}` }),
      )
    }
    // A phone stays in its fault until its next turn; the next one strikes in mid-burst.
    recover(phone)
    const isHalfSent = async () => (await countUnsent(phone.workspace)) <= BURST / 2
    await expect.poll(isHalfSent, { interval: 5, timeout: 60_000 }).toBe(true)
    if ((await countUnsent(phone.workspace)) > 0) interrupted++
    await FAULTS[fault](phone)
    if (index % 30 === 29) await installation.restart()
  }

  expect(interrupted).toBeGreaterThan(steps.length / 2)

  for (const { phone } of users) recover(phone)
  for (const { phone } of users) {
    await expect
      .poll(() => phone.engine.upload().then(() => countUnsent(phone.workspace)), {
        timeout: 120_000,
      })
      .toBe(0)
  }
  await Promise.all(users.map(({ phone }) => phone.engine.pull()))

  const stored = await installation.context.db
    .selectFrom('messages')
    .selectAll()
    .orderBy('seq')
    .execute()
  expect(stored).toHaveLength(MESSAGES)
  const unread = new Map(users.map(({ id }) => [id, 0]))
  for (const side of sides) {
    const thread = stored.filter(({ threadId }) => threadId === side.threadId)
    expect(thread.map(({ seq }) => seq)).toEqual(thread.map((_, index) => index + 1))
    expect(thread.filter(({ senderId }) => senderId === side.id).map(({ id }) => id)).toEqual(
      side.written,
    )
    expect((await messagesOf(side)).map(({ id }) => id).reverse()).toEqual(
      thread.map(({ id }) => id),
    )
    const unseen = thread.filter(({ senderId, seq }) => senderId !== side.id && seq > side.readUpTo)
    unread.set(side.id, unread.get(side.id) + unseen.length)
  }
  for (const { id, phone } of users)
    expect(await countUnreadMessages(phone.workspace)).toBe(unread.get(id))
}, 300_000)
