import { addMs } from '@sales/domain/rules/calendar'
import type { ServerContext } from '../context'
import type { Job } from '../features/feature'

const TICK_MS = 5_000
/** How long a job stays a server's own after that server was last seen running it. */
const HOLD_MS = 3 * TICK_MS

/** Whoever moves a job's due time forward is the one to run it. */
async function claim({ db, now }: ServerContext, { name, everyMs }: Job): Promise<boolean> {
  const dueAt = addMs(now(), Math.max(everyMs, HOLD_MS))
  const claimed = await db
    .insertInto('jobRuns')
    .values({ name, dueAt })
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet({ dueAt })
        .where('jobRuns.dueAt', '<=', now().toISOString()),
    )
    .returning('name')
    .executeTakeFirst()
  return claimed !== undefined
}

const jobsOf = (server: ServerContext) => server.features.flatMap((feature) => feature.jobs ?? [])

async function runIfDue(server: ServerContext, job: Job) {
  if (!(await claim(server, job))) return
  const { db, now, log } = server
  const dueAt = addMs(now(), job.everyMs)
  const row = db.updateTable('jobRuns').where('name', '=', job.name)
  const hold = setInterval(() => {
    const heldUntil = addMs(now(), HOLD_MS)
    row
      .set({ dueAt: heldUntil })
      .where('dueAt', '<', heldUntil)
      .execute()
      .catch((error: unknown) => log.error({ err: error, job: job.name }, 'job not held'))
  }, TICK_MS)
  try {
    await job.run(server)
  } finally {
    clearInterval(hold)
    await row.set({ dueAt }).execute()
  }
}

export async function runDueJobs(server: ServerContext) {
  for (const job of jobsOf(server)) await runIfDue(server, job)
}

/** Jobs run side by side, so that a slow one holds up no other, but never beside themselves. */
export function startJobs(server: ServerContext): () => Promise<void> {
  const running = new Map<Job, Promise<void>>()
  const timer = setInterval(() => {
    for (const job of jobsOf(server).filter((candidate) => !running.has(candidate))) {
      const run = runIfDue(server, job)
        .catch((error: unknown) => server.log.error({ err: error, job: job.name }, 'job failed'))
        .finally(() => running.delete(job))
      running.set(job, run)
    }
  }, TICK_MS)
  return async () => {
    clearInterval(timer)
    await Promise.all(running.values())
  }
}
