import { setImmediate as nextTurn } from 'node:timers/promises'
import { CompiledQuery } from 'kysely'
import type { Database } from './schema'

const MAX_BATCH = 50
/** After this long a batch commits, so that slow writes don't keep quick ones waiting for it. */
const MAX_BATCH_MS = 50

const SAVE = CompiledQuery.raw('savepoint write')
const UNDO = CompiledQuery.raw('rollback to savepoint write')
const RELEASE = CompiledQuery.raw('release savepoint write')

interface Waiting {
  /** Does the work, and returns how to report its success. */
  run(db: Database): Promise<() => void>
  reject(error: unknown): void
}

/**
 * Writes that would queue for the same lock anyway share one commit, and so one flush to disk. Each
 * has a savepoint, so a refusal undoes only its own; none is reported before all are durable.
 */
export class Batcher {
  private readonly queues = new Map<string, Waiting[]>()

  constructor(private readonly db: Database) {}

  run<Result>(lock: string, work: (db: Database) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const queue = this.queues.get(lock) ?? []
      queue.push({ reject, run: (db) => work(db).then((result) => () => resolve(result)) })
      if (this.queues.has(lock)) return
      this.queues.set(lock, queue)
      void this.drain(lock, queue)
    })
  }

  private async drain(lock: string, queue: Waiting[]) {
    while (queue.length > 0) {
      // Lets the requests that have already arrived join in, and readers get their turn.
      await nextTurn()
      const taken = queue.splice(0, 1)
      try {
        const reports = await this.db.transaction().execute((db) => runBatch(db, taken, queue))
        for (const report of reports) report()
      } catch (error) {
        for (const { reject } of taken) reject(error)
      }
    }
    this.queues.delete(lock)
  }
}

/** Moves writes from `queue` to `taken` as it gets to them. */
async function runBatch(db: Database, taken: Waiting[], queue: Waiting[]) {
  const deadline = performance.now() + MAX_BATCH_MS
  const reports: (() => void)[] = []
  for (const { run, reject } of taken) {
    if (taken.length === 1 && queue.length === 0) return [await run(db)]
    await db.executeQuery(SAVE)
    try {
      reports.push(await run(db))
    } catch (error) {
      await db.executeQuery(UNDO)
      reports.push(() => reject(error))
    }
    await db.executeQuery(RELEASE)
    if (taken.length < MAX_BATCH && performance.now() < deadline) taken.push(...queue.splice(0, 1))
  }
  return reports
}
