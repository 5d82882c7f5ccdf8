import { DAY_MS } from '@sales/domain/rules/calendar'
import { ok, PASSWORD, startCompany } from '@sales/server/test/company'
import { startServeProcess } from '@sales/server/test/processes'
import { sql } from 'kysely'
import pg from 'pg'
import { expect, onTestFinished, test } from 'vitest'

import { queueOrder } from '../setup/orders'
import { startPhone } from '../setup/phone'

const PRICE = 9500
const onPostgres = Boolean(process.env.TEST_DATABASE_URL)

const manyProducts = Array.from({ length: 2000 }, (_, index) => ({
  id: `p${index}`,
  name: `Product ${index}`,
}))

async function startWork(options = {}) {
  const company = await startCompany()
  const { installation, backOffice } = company
  await backOffice.send({ contracts: [{ id: 'shop-contract', creditLimit: null }] })
  const phone = await (await startPhone(installation, options)).signIn('agent')

  async function queue(count, fields = {}) {
    const ids = []
    while (ids.length < count) ids.push(await queueOrder(phone, { qty: 1, ...fields }))
    return ids
  }

  /** Each order reaches the back office once, moves the debt once, and the phone learns it. */
  async function expectEachOnce(ids) {
    await phone.sync()
    expect((await backOffice.waiting()).map(({ id }) => id).sort()).toEqual([...ids].sort())
    const results = ids.map((id) => ({ id, revision: 1, status: 'accepted' }))
    ok(await backOffice.exchange('POST', 'results', { results }))
    await phone.sync()
    expect((await phone.rows('orders')).map(({ status }) => status)).toEqual(
      ids.map(() => 'accepted'),
    )
    expect(await phone.rows('customers')).toMatchObject([{ debt: PRICE * ids.length }])
    expect(await phone.rows('outbox')).toEqual([])
  }
  return { ...company, phone, queue, expectEachOnce }
}

test('kill -9 of the server among writes loses nothing that it acknowledged', async () => {
  const { installation, agent, phone, queue, expectEachOnce } = await startWork()
  const queued = await queue(10)
  const others = Array.from({ length: 40 }, () =>
    agent.order({ lines: [{ productId: 'milk', qty: 1, price: '95.00' }] }),
  )
  const acknowledged = []
  await installation.restart(async () => {
    const serve = await startServeProcess({
      ...installation.env,
      LOG_LEVEL: 'info',
      PORT: new URL(installation.url).port,
    })
    const unsent = [...others]
    async function upload() {
      for (let order; (order = unsent.pop());) {
        ok(await agent.upload('order', order))
        if (acknowledged.push(order.id) === 8) await serve.end('SIGKILL')
      }
    }
    await Promise.allSettled([phone.sync(), upload(), upload(), upload(), upload()])
  })
  expect(acknowledged.length).toBeGreaterThanOrEqual(8)
  expect(acknowledged.length).toBeLessThan(others.length)
  expect(await agent.ids('orders')).toEqual(expect.arrayContaining(acknowledged))
  for (const order of others) ok(await agent.upload('order', order))
  await expectEachOnce([...queued, ...others.map(({ id }) => id)])
}, 90_000)

test.each(['/documents/order', '/sync'])(
  'the app killed while %s is under way carries on',
  async (route) => {
    const { backOffice, phone, queue, expectEachOnce } = await startWork({ pageSize: 200 })
    await backOffice.send({ products: manyProducts })
    const ids = await queue(5)
    let seen = 0
    phone.network.fateOf = ({ path }) => {
      // The server does the work, and its answer finds the database closed.
      if (path === route && ++seen === 3) phone.sqlite.close()
      return 'pass'
    }
    await phone.sync()
    expect(phone.sqlite.open).toBe(false)
    await phone.relaunch()
    await expectEachOnce(ids)
    expect(await phone.ids('products')).toHaveLength(manyProducts.length + 2)
  },
)

test.skipIf(onPostgres)("while the server's disk is full, orders stay queued", async () => {
  const { installation, phone, queue, expectEachOnce } = await startWork()
  const ids = await queue(12, { comment: 'я'.repeat(1000) })
  const limitPages = (pages) =>
    sql.raw(`pragma max_page_count = ${pages}`).execute(installation.context.db)
  installation.context.log.level = 'silent'
  // SQLite takes a limit below the file's size as that size.
  await limitPages(1)
  await phone.sync()
  const statuses = (await phone.rows('orders')).map(({ status }) => status)
  expect(statuses).toContain('queued')
  expect(statuses).not.toContain('rejected')
  await limitPages(1_000_000)
  await expectEachOnce(ids)
})

test("while the phone's disk is full, saving and syncing fail aloud and spoil nothing", async () => {
  const { backOffice, phone, queue, expectEachOnce } = await startWork()
  const ids = await queue(3)
  await backOffice.send({ products: manyProducts })
  phone.sqlite.exec('vacuum; pragma max_page_count = 1')
  await expect(queue(1, { comment: 'я'.repeat(20_000) })).rejects.toThrow('disk is full')
  await phone.sync()
  expect(String(phone.engine.status.getState().failure)).toContain('disk is full')
  phone.sqlite.pragma('max_page_count = 1000000')
  await expectEachOnce(ids)
  expect(await phone.ids('products')).toHaveLength(manyProducts.length + 2)
})

test.runIf(onPostgres)(
  'PostgreSQL going down mid-write and coming back loses nothing',
  async () => {
    const { installation, phone, queue, expectEachOnce } = await startWork()
    const ids = await queue(5)
    installation.context.log.level = 'silent'
    const operator = new pg.Client(installation.env.DATABASE_URL)
    await operator.connect()
    onTestFinished(() => operator.end())
    // The lock stops an upload in the middle of its transaction.
    await operator.query('begin; lock table orders in share mode')
    const syncing = phone.sync()
    const waiting = "select 1 from pg_locks where not granted and relation = 'orders'::regclass"
    await expect
      .poll(async () => (await operator.query(waiting)).rowCount, { timeout: 10_000 })
      .toBeGreaterThan(0)
    const cluster = new pg.Client(process.env.TEST_DATABASE_URL)
    await cluster.connect()
    onTestFinished(() => cluster.end())
    const allowConnections = (allowed) =>
      cluster.query(`alter database ${operator.database} allow_connections ${allowed}`)
    await allowConnections(false)
    await operator.query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid(); commit`)
    await syncing
    await phone.sync()
    expect((await phone.rows('orders')).map(({ status }) => status)).toEqual(
      ids.map(() => 'queued'),
    )
    await allowConnections(true)
    await expectEachOnce(ids)
  },
)

test('with Telegram down, orders, answers and their notifications go on', async () => {
  const { installation, admin, agent, phone, queue, expectEachOnce } = await startWork()
  installation.messenger.stop()
  installation.context.log.level = 'silent'
  const login = { login: admin.login, password: PASSWORD }
  expect((await installation.request('POST', '/auth/login', login)).code).toBe(
    'messenger_unavailable',
  )
  installation.advanceClock(DAY_MS)
  const ids = await queue(3)
  await expectEachOnce(ids)
  expect(await phone.ids('notifications')).toEqual(await agent.ids('notifications'))
  expect((await phone.rows('notifications')).map(({ kind }) => kind)).toContain('document_accepted')
})

test.each([-DAY_MS, DAY_MS])('a phone whose clock is out by %i ms works on', async (errorMs) => {
  const { installation, phone, queue, expectEachOnce } = await startWork()
  phone.clockErrorMs = errorMs
  const ids = await queue(2)
  await phone.sync()
  installation.advanceClock(DAY_MS / 24)
  await expectEachOnce([...ids, ...(await queue(2))])
})

test('a week offline with 500 queued orders ends with each sent once, in order', async () => {
  const { installation, backOffice, phone, queue, expectEachOnce } = await startWork()
  phone.network.setOffline(true)
  const ids = []
  for (const count of [80, 80, 80, 80, 80, 80, 20]) {
    ids.push(...(await queue(count)))
    await phone.sync()
    installation.advanceClock(DAY_MS)
  }
  await phone.relaunch()
  phone.network.setOffline(false)
  await phone.sync()
  expect((await backOffice.waiting()).map(({ id }) => id)).toEqual(ids)
  await expectEachOnce(ids)
}, 120_000)
