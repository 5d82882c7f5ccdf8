/** Lets the page open without a connection after one visit. Only an exported build has the worker. */
export function keepShellOffline() {
  if (__DEV__ || !('serviceWorker' in navigator)) return
  // Short of space, a browser may otherwise evict the database, with its unsent work.
  navigator.storage.persist().catch(() => {})
  navigator.serviceWorker.register('/service-worker.js').catch((error: unknown) => {
    console.warn('This browser will need a connection to open the app.', error)
  })
}
