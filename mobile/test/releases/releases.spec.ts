import { readdirSync, readFileSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'

import { ENTITY_NAMES } from '@sales/domain/entities/registry'
import { addMs, DAY_MS, dayIn } from '@sales/domain/rules/calendar'
import { moveToPostgres } from '@sales/server/features/maintenance/moveToPostgres'
import { openDatabase } from '@sales/server/storage/database'
import { migrate } from '@sales/server/storage/migrate'
import { ok, signIn } from '@sales/server/test/company'
import { ONE_C_USER, startFakeOneC } from '@sales/server/test/fakeOneC'
import { newStorage, startInstallation } from '@sales/server/test/installation'
import Sqlite from 'better-sqlite3'
import { describe, expect, onTestFinished, test } from 'vitest'

import { postDocument } from '../../src/storage/documents'
import { startPhone } from '../setup/phone'
import { uploadsOf } from '../setup/returns'
import { KEPT, unpackFolder } from './keptFiles'

/** What a migration is meant to change: it may have an entity pulled afresh. */
const BOOKKEEPING = /^(sqlite_|preferences$)|:(cursors|lastSync)$/

function rowsIn(sqlite: Sqlite.Database) {
  const tables = sqlite.prepare("select name from sqlite_schema where type = 'table'").pluck().all()
  return Object.fromEntries(
    tables
      .filter((name) => !BOOKKEEPING.test(name))
      .map((name) => [name, sqlite.prepare(`select * from "${name}"`).all()]),
  )
}

function inFile(file: string | Buffer, work) {
  const sqlite = new Sqlite(file)
  try {
    return work(sqlite)
  } finally {
    sqlite.close()
  }
}

describe.each(readdirSync(KEPT))('the databases of %s', (version) => {
  const read = (name) => readFileSync(join(KEPT, version, name))
  const facts = JSON.parse(read('facts.json').toString())
  const photo = read('photo.jpg')
  const databaseBytes = gunzipSync(read('phone.db.gz'))
  const unpackServer = (dataDir) => unpackFolder(join(KEPT, version, 'server'), dataDir)

  /** A day after they were made, whatever the date is now. */
  async function start() {
    const oneC = await startFakeOneC()
    onTestFinished(oneC.stop)
    const installation = await startInstallation({
      startsAt: addMs(facts.madeAt, DAY_MS),
      async prepare({ DATA_DIR, DATABASE_URL }) {
        unpackServer(DATA_DIR)
        const file = join(DATA_DIR, 'sales.db')
        // The kept address is a port that is no longer ours.
        const redirect =
          "update oneCConnections set oneCSettings = json_set(oneCSettings, '$.address', ?)"
        inFile(file, (sqlite) => sqlite.prepare(redirect).run(oneC.url))
        if (!DATABASE_URL) return
        await moveToPostgres(DATA_DIR, DATABASE_URL)
        rmSync(file)
      },
    })
    const phone = await startPhone(installation, {
      databaseBytes,
      deviceId: facts.deviceId,
      secrets: new Map(Object.entries(facts.vault)),
      features: [uploadsOf(photo)],
    })
    const admin = await signIn(installation, 'admin', facts.orgId)
    return { installation, oneC, phone, admin }
  }

  test('keep every stored value through their migrations', async () => {
    const environment = await newStorage()
    const { DATA_DIR } = environment
    unpackServer(DATA_DIR)
    const before = inFile(join(DATA_DIR, 'sales.db'), rowsIn)
    const db = openDatabase({ DATA_DIR })
    await migrate(db).finally(() => db.destroy())
    expect(inFile(join(DATA_DIR, 'sales.db'), rowsIn)).toMatchObject(before)

    const { phone } = await start()
    expect(rowsIn(phone.sqlite)).toMatchObject(inFile(databaseBytes, rowsIn))
  })

  test('the server signs people in, and serves all that it held', async () => {
    const { installation, oneC, admin } = await start()
    const { orgId, oneCOrgId, waiting } = facts
    const supervisor = await signIn(installation, 'supervisor', orgId)
    expect(await admin.row('customers', 'shop')).toMatchObject({ debt: '1950.00' })
    expect(await admin.rows('products')).toContainEqual(
      expect.objectContaining({ name: 'Чай', basePrice: '12.50' }),
    )
    expect(ok(await admin.get(`/admin/imports?orgId=${orgId}`)).items).toMatchObject([
      { state: 'done' },
    ])
    expect((await supervisor.rows('messages')).map(({ text }) => text)).toEqual(
      expect.arrayContaining(['Sent', 'Доброе утро']),
    )
    expect((await supervisor.get(`/photos/${facts.sentPhoto}`)).body).toEqual(photo)
    for (const entity of ENTITY_NAMES) await admin.rows(entity)

    // A repeat of an upload from before the upgrade is still known for one.
    const { db } = installation.context
    await db.updateTable('accounts').set({ deviceId: null }).where('login', '=', 'agent').execute()
    const agent = await signIn(installation, 'agent', orgId)
    expect(ok(await agent.upload('order', waiting))).toMatchObject({ status: 'sent' })

    const accountant = await signIn(installation, 'accountant', oneCOrgId)
    const path = `/admin/organisations/${oneCOrgId}/1c`
    expect(ok(await accountant.get(path)).settings).toMatchObject({ user: ONE_C_USER.user })
    const withStoredPassword = { address: oneC.url, user: ONE_C_USER.user }
    expect(ok(await accountant.post(`${path}/test`, withStoredPassword)).missing).toEqual([])
  })

  test('the phone opens signed in, sends its queue once, and ends as a new one would', async () => {
    const { installation, phone, admin } = await start()
    const { orgId, queued, draft } = facts
    const exchange = async () =>
      ok(
        await installation.request('GET', '/exchange/documents', undefined, facts.exchangeKey),
      ).items.map(({ id }) => id)
    const before = await exchange()
    expect(before).toContain(facts.waiting.id)
    expect(await phone.rows('customers')).toMatchObject([{ name: 'Corner Shop', debt: 195000 }])
    expect(await phone.rows('messageDrafts')).toMatchObject([{ text: 'Half typed' }])

    await postDocument(phone.workspace, 'order', draft)
    await phone.sync()
    expect(phone.engine.status.getState().failure).toBeNull()
    expect(await phone.rows('outbox')).toEqual([])
    expect(await exchange()).toEqual([
      ...before,
      queued.return,
      queued.order,
      queued.payment,
      draft,
    ])
    expect((await admin.get(`/photos/${queued.photo}`)).body).toEqual(photo)
    expect((await admin.rows('customerNotes')).map(({ text }) => text).sort()).toEqual([
      'Queued',
      'Sent',
    ])
    expect((await phone.rows('messages')).map(({ text }) => text)).toContain('Queued')
    const day = dayIn('Asia/Tashkent', facts.madeAt)
    const track = `/tracks?orgId=${orgId}&userId=${phone.workspace.me.id}&date=${day}`
    expect(ok(await admin.get(track)).points).toHaveLength(4)

    const fresh = await (
      await startPhone(installation, { deviceId: facts.deviceId })
    ).signIn('agent')
    await phone.sync()
    for (const entity of ENTITY_NAMES.filter((name) => name !== 'prices')) {
      const rowsOn = ({ workspace }) =>
        workspace.db.selectFrom(entity).selectAll().orderBy('id').execute()
      expect(await rowsOn(phone), entity).toEqual(await rowsOn(fresh))
    }
    expect(await phone.prices()).toEqual(await fresh.prices())

    await phone.session.signOut()
    await phone.signIn('forwarder')
    await phone.sync()
    expect(await admin.row('deliveries', queued.delivery)).toMatchObject({ status: 'sent' })
  })
})
