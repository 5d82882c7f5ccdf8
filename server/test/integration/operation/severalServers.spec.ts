import pg from 'pg'
import { describe, expect, onTestFinished, test } from 'vitest'
import { REQUESTS_PER_MINUTE, sharedRequestCounts } from '../../../src/http/requestLimit'
import { runDueJobs } from '../../../src/services/jobs'
import { ok, startCompany } from '../../setup/company'
import { startInstallation } from '../../setup/installation'
import { openSocket, startSecondServer } from '../../setup/signingIn'

const next = (socket, event) => new Promise((resolve) => socket.once(event, resolve))

async function startTwoServers() {
  const company = await startCompany()
  const second = await startSecondServer(company.installation)
  onTestFinished(second.stop)
  const [{ id: threadId }] = await company.agent.rows('threads')
  const agentSocket = await openSocket(company.installation.url, company.agent)
  const supervisorSocket = await openSocket(second.url, company.supervisor)
  const send = (text) =>
    agentSocket.emitWithAck('message:send', { id: crypto.randomUUID(), threadId, text })
  return { ...company, second, agentSocket, supervisorSocket, send }
}

describe.runIf(process.env.TEST_DATABASE_URL)('two servers on one PostgreSQL', () => {
  test('pass on messages, presence, changes, notifications and the end of a session', async () => {
    const { second, agent, admin, backOffice, supervisor, supervisorSocket, agentSocket, send } =
      await startTwoServers()
    // The longer one does not fit in a NOTIFY.
    for (const text of ['Hello', 'я'.repeat(4000)]) {
      const heard = next(supervisorSocket, 'message:new')
      await send(text)
      expect(await heard).toMatchObject({ text })
    }
    expect(await agentSocket.emitWithAck('presence:list', {})).toMatchObject({
      online: [supervisor.id],
    })

    const changed = []
    supervisorSocket.on('sync:changed', ({ entities }) => changed.push(...entities))
    const order = agent.order()
    ok(await agent.upload('order', order))
    await expect.poll(() => changed, { timeout: 10_000 }).toContain('orders')
    await backOffice.send({ products: [{ id: 'milk', stockQty: 1 }] })
    await expect.poll(() => changed, { timeout: 10_000 }).toContain('products')

    const elsewhere = await openSocket(second.url, agent)
    const notified = next(elsewhere, 'notification:new')
    await backOffice.reject(order)
    expect(await notified).toMatchObject({ kind: 'document_rejected' })

    const dropped = next(elsewhere, 'disconnect')
    ok(await admin.post(`/admin/users/${agent.id}/reset-device`))
    await dropped
    expect((await second.request('GET', '/auth/me', undefined, agent.accessToken)).status).toBe(401)
  })

  test('find each other again each time that their connections are cut', async () => {
    const { installation, supervisorSocket, send } = await startTwoServers()
    const heard = new Set()
    supervisorSocket.on('message:new', ({ text }) => heard.add(text))
    const operator = new pg.Client(installation.env.DATABASE_URL)
    await operator.connect()
    onTestFinished(() => operator.end())
    for (const round of ['first', 'second']) {
      await operator.query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid()`)
      await expect
        .poll(() => send(round).then(() => heard.has(round)), { timeout: 12_000, interval: 300 })
        .toBe(true)
    }
  })
})

test("servers add up one caller's requests", async () => {
  const installation = await startInstallation()
  const context = { ...installation.context, now: () => new Date('2030-01-01T10:00:30Z') }
  const stores = [1, 2].map(() => new (sharedRequestCounts(context))({}))
  const count = (store, key) =>
    new Promise((resolve) => store.incr(key, (_error, { current }) => resolve(current)))
  let allowed = 0
  for (let sent = 0; sent < REQUESTS_PER_MINUTE * 1.5; sent++) {
    if ((await count(stores[sent % 2], 'busy')) <= REQUESTS_PER_MINUTE) allowed++
  }
  expect(allowed).toBeGreaterThanOrEqual(REQUESTS_PER_MINUTE)
  expect(allowed).toBeLessThanOrEqual(REQUESTS_PER_MINUTE + 200)
  expect(await count(stores[0], 'another')).toBe(1)
})

test('a job runs once a period, and never beside itself on another server', async () => {
  const installation = await startInstallation()
  let runs = 0
  let finish
  const finished = new Promise((resolve) => (finish = resolve))
  const job = { name: 'slow', everyMs: 2000, run: () => (runs++, finished) }
  const tick = () => runDueJobs({ ...installation.context, features: [{ jobs: [job] }] })
  const first = tick()
  await expect.poll(() => runs).toBe(1)
  installation.advanceClock(3000)
  await tick()
  expect(runs).toBe(1)
  finish()
  await first
  await Promise.all([tick(), tick()])
  expect(runs).toBe(2)
})
