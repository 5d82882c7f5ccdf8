import { once } from 'node:events'
import { setImmediate } from 'node:timers/promises'
import { createAdapter } from '@socket.io/postgres-adapter'
import { sql } from 'kysely'
import pg from 'pg'
import type { ServerContext } from '../context'

const TABLE_LOCK = 7_460_002

function openPool(connectionString: string) {
  // One connection listens; all events go out through the other, and so keep their order.
  const pool = new pg.Pool({ connectionString, max: 2, connectionTimeoutMillis: 5_000 })
  const lent = new Set<pg.PoolClient>()
  pool.on('acquire', (client) => lent.add(client))
  pool.on('release', (_error, client) => lent.delete(client))
  pool.on('error', () => {})
  pool.on('connect', (client) => {
    client.on('error', () => {})
    // The adapter takes a new listener without giving back a lost one, which would fill the pool.
    client.on('end', () => void setImmediate().then(() => lent.has(client) && client.release(true)))
  })
  return pool
}

/** Passes socket events between the servers that share a PostgreSQL. Returns how to stop. */
export async function joinOtherServers({ settings, db, realtime, log }: ServerContext) {
  if (!settings.DATABASE_URL) return async () => {}
  await db.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(${TABLE_LOCK})`.execute(transaction)
    // Where the adapter keeps an event too long for NOTIFY, for a minute at most.
    await sql`create unlogged table if not exists socket_io_attachments (
      id bigserial primary key, created_at timestamptz default now(), payload bytea
    )`.execute(transaction)
  })

  const pool = openPool(settings.DATABASE_URL)
  const errorHandler = (error: Error) => log.warn({ err: error }, 'an event missed other servers')
  realtime.shareThrough(createAdapter(pool, { errorHandler }))
  const { adapter } = realtime.io.sockets

  // The others answer a greeting at once, so it must wait until this server listens.
  const [listener] = (await once(pool, 'acquire')) as [pg.PoolClient]
  await setImmediate()
  await listener.query('select 1')
  await adapter.init()

  return async () => {
    await adapter.close()
    await pool.end()
  }
}
