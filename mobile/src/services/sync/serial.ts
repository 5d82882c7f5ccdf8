/**
 * Makes `work` run one at a time. Calls that come during a run share one further run, so that each
 * caller waits for a run that began after their call.
 */
export function serial(work: () => Promise<void>) {
  let last = Promise.resolve()
  let next: Promise<void> | null = null
  return {
    run(): Promise<void> {
      next ??= last.then(() => {
        next = null
        return work()
      })
      last = next.catch(() => {})
      return next
    },
    settled: () => last,
  }
}
