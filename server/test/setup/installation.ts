import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import pg from 'pg'
import { onTestFinished } from 'vitest'
import { readSettings } from '../../src/config/settings'
import { StandInMessenger } from '../../src/demo/standInMessenger'
import { createOrganisation } from '../../src/features/admin/organisations'
import { startServer } from '../../src/server'
import { requestsTo } from './requests'

async function onPostgres(statement: string) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

/** A data folder and, where TEST_DATABASE_URL is set, a PostgreSQL database of its own. */
async function createStorage() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'sales-test-'))
  const name = `test_${randomUUID().replaceAll('-', '')}`
  const base = process.env.TEST_DATABASE_URL
  if (base) await onPostgres(`create database ${name}`)
  return {
    environment: { DATA_DIR, DATABASE_URL: base && new URL(`/${name}`, base).href },
    async remove() {
      if (base) await onPostgres(`drop database ${name} with (force)`)
      rmSync(DATA_DIR, { recursive: true, force: true })
    },
  }
}

/** The settings of a storage that is removed when the test ends. */
export async function newStorage() {
  const { environment, remove } = await createStorage()
  onTestFinished(remove)
  return environment
}

/**
 * The real server on a loopback port, with a stand-in messenger and a clock that tests can move.
 * It stops with the test; pass `shared` to stop it yourself, as from `afterAll`.
 */
export async function startInstallation({
  shared = false,
  environment = {},
  startsAt = undefined,
  prepare = async (_env) => {},
} = {}) {
  const storage = await createStorage()
  const messenger = new StandInMessenger()
  const env = {
    ...storage.environment,
    ...(await messenger.start()),
    PORT: '0',
    LOG_LEVEL: 'error',
    ...environment,
  }
  await prepare(env)
  let clockOffset = startsAt ? Date.parse(startsAt) - Date.now() : 0
  const now = () => new Date(Date.now() + clockOffset)
  let server = await startServer(readSettings(env), { now })
  const { url } = server

  const installation = {
    url,
    env,
    messenger,
    now,
    get server() {
      return server
    },
    get context() {
      return server.context
    },
    advanceClock: (ms: number) => void (clockOffset += ms),
    setClock: (moment: string) => void (clockOffset = Date.parse(moment) - Date.now()),

    /** Stops the server, runs `meanwhile`, and starts it again on the same port and data. */
    async restart(meanwhile = async () => {}) {
      await server.stop()
      await meanwhile()
      server = await startServer(readSettings({ ...env, PORT: new URL(url).port }), { now })
    },

    request: requestsTo(url),

    /** What the `init` command does. Returns the organisation's id. */
    init: async (settings, admin) => (await createOrganisation(server.context, settings, admin)).id,

    async stop() {
      await server.stop()
      messenger.stop()
      await storage.remove()
    },
  }
  if (!shared) onTestFinished(installation.stop)
  return installation
}

export type Installation = Awaited<ReturnType<typeof startInstallation>>
