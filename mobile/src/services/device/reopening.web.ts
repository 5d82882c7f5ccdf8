const FAILED_STARTS = 'failedStarts'
const RELOADS = 3
const PAUSE_MS = 700

/**
 * After a reload, the last page's worker can hold the database a moment longer, and a new worker
 * that has failed once stays failed. Returns whether the page is about to try again by itself.
 */
export function retryStartByReloading(): boolean {
  const failures = Number(sessionStorage.getItem(FAILED_STARTS)) + 1
  if (failures > RELOADS) return false
  sessionStorage.setItem(FAILED_STARTS, String(failures))
  setTimeout(() => window.location.reload(), PAUSE_MS * failures)
  return true
}

export function noteGoodStart() {
  sessionStorage.removeItem(FAILED_STARTS)
}
