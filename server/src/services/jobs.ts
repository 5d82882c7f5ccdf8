import { addMs } from '@sales/domain/rules/calendar'
import type { ServerContext } from '../context'
import type { Job } from '../features/feature'

const TICK_MS = 5_000

/** Whoever moves a job's due time forward is the one to run it. */
async function claim({ db, now }: ServerContext, { name, everyMs }: Job): Promise<boolean> {
  const dueAt = addMs(now(), everyMs)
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
  if (await claim(server, job)) await job.run(server)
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
