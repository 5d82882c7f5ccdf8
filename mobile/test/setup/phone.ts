import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { chatIdOf, PASSWORD } from '@sales/server/test/company'
import type { Installation } from '@sales/server/test/installation'
import Sqlite from 'better-sqlite3'
import { onTestFinished } from 'vitest'

import { PHONE_FEATURES } from '../../src/services/session/features'
import { Session } from '../../src/services/session/session'
import { LocalFile } from '../../src/storage/localFile'
import { Preferences } from '../../src/storage/preferences'
import { connectSqlite } from './nodeSqlite'
import { startNetwork } from './network'

/**
 * The app's real session, engine and database, with a file of its own and a network that a test
 * can spoil. Unless `live`, it has no timers or socket, and syncs only when told to.
 */
export async function startPhone(
  installation: Installation,
  {
    live = false,
    pageSize = undefined,
    features = [],
    deviceId = randomUUID(),
    databaseBytes = '',
    secrets = new Map<string, string>(),
  } = {},
) {
  const folder = mkdtempSync(join(tmpdir(), 'sales-phone-'))
  const network = await startNetwork(installation.url)
  writeFileSync(join(folder, 'sales.db'), databaseBytes)
  let sqlite: Sqlite.Database
  let session: Session

  async function launch() {
    sqlite = new Sqlite(join(folder, 'sales.db'))
    sqlite.pragma('journal_mode = WAL')
    sqlite.pragma('synchronous = OFF')
    const file = new LocalFile(connectSqlite(sqlite))
    const device = {
      file,
      preferences: await Preferences.open(file),
      vault: {
        read: async (key) => secrets.get(key) ?? null,
        write: async (key, value) => void secrets.set(key, value),
        remove: async (key) => void secrets.delete(key),
      },
      identity: async () => ({ deviceId, deviceName: 'Test phone' }),
      now: () => new Date(installation.now().getTime() + phone.clockErrorMs),
      newId: randomUUID,
    }
    session = await Session.open(device, {
      presetServerUrl: network.url,
      features: [...PHONE_FEATURES, ...features],
      manual: !live,
      pageSize,
    })
  }

  const phone = {
    network,
    clockErrorMs: 0,
    get session() {
      return session
    },
    get sqlite() {
      return sqlite
    },
    get engine() {
      return session.state.getState().engine
    },
    /** What queries and commands take. */
    get workspace() {
      return phone.engine.connected
    },
    rows: (table) => phone.workspace.db.selectFrom(table).selectAll().execute(),
    ids: async (table) => (await phone.rows(table)).map(({ id }) => id).sort(),
    /** By the id that a price has on the server. */
    async prices() {
      const rows = await phone.workspace.db
        .selectFrom('prices')
        .innerJoin('products', 'products.ordinal', 'prices.ordinal')
        .select(['id', 'priceTypeId', 'price'])
        .execute()
      return Object.fromEntries(
        rows.map(({ id, priceTypeId, price }) => [`${id}:${priceTypeId}`, price]),
      )
    },
    sync: () => phone.engine.syncNow(),

    /** Signs in and pulls. A user who is bound to another device has it unbound first. */
    async signIn(login: string) {
      const { db } = installation.context
      await db.updateTable('accounts').set({ deviceId: null }).where('login', '=', login).execute()
      const pendingToken = await session.requestCode(login, PASSWORD)
      await session.confirmCode(pendingToken, installation.messenger.lastCode(chatIdOf(login)))
      await phone.engine?.pull()
      return phone
    },

    /** Kills the app wherever it is, and opens it again on the same file. */
    async relaunch() {
      sqlite.close()
      await session.close()
      await launch()
    },
  }

  await launch()
  onTestFinished(async () => {
    await session.close()
    await network.stop()
    sqlite.close()
    rmSync(folder, { recursive: true, force: true })
  })
  return phone
}
