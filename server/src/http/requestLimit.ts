import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit'
import { MINUTE_MS } from '@sales/domain/rules/calendar'
import type { ServerContext } from '../context'

export const REQUESTS_PER_MINUTE = 12_000
const REPORTED_AT_ONCE = 100

/**
 * Counts each caller's requests in the clock's present minute across all servers. A server adds
 * its own to the shared figure a hundred at a time, so an ordinary request costs no write.
 */
export function sharedRequestCounts({ db, now }: ServerContext): FastifyRateLimitStoreCtor {
  let minute = { endsAt: 0, callers: new Map<string, { total: number; unreported: number }>() }

  async function count(key: string) {
    const at = now().getTime()
    const endsAt = at - (at % MINUTE_MS) + MINUTE_MS
    if (endsAt !== minute.endsAt) minute = { endsAt, callers: new Map() }
    const seen = minute.callers.get(key) ?? { total: 0, unreported: 0 }
    minute.callers.set(key, seen)
    if (++seen.total <= REQUESTS_PER_MINUTE && ++seen.unreported === REPORTED_AT_ONCE) {
      seen.unreported = 0
      const expiresAt = new Date(endsAt).toISOString()
      const shared = await db
        .insertInto('attempts')
        .values({ subject: `requests ${key} ${endsAt}`, count: REPORTED_AT_ONCE, expiresAt })
        .onConflict((conflict) =>
          conflict
            .column('subject')
            .doUpdateSet((eb) => ({ count: eb('attempts.count', '+', REPORTED_AT_ONCE) })),
        )
        .returning('count')
        .executeTakeFirstOrThrow()
      seen.total = Math.max(seen.total, shared.count)
    }
    return { current: seen.total, ttl: endsAt - at }
  }

  return class implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore['incr'] = (key, done) =>
      void count(key).then((result) => done(null, result), done)
    child = () => this
  }
}
