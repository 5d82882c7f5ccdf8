/* global self, caches, build -- writeServiceWorker.mjs puts `build` in front of this file */

const SHELL_PREFIX = 'shell-'
const SHELL = SHELL_PREFIX + build.id
const PICTURES = 'pictures'
const MAX_PICTURES = 2000
const PICTURES_PER_TRIM = 50
const NEVER_CACHED = /^\/(demo|socket\.io)(\/|$)/
const PATIENCE_MS = 3000

const shellFiles = new Set(build.files)

async function saveShell() {
  const cache = await caches.open(SHELL)
  // The page must match this build's files, so it bypasses the HTTP cache.
  await cache.addAll([new Request('/', { cache: 'reload' }), ...shellFiles])
  await self.skipWaiting()
}

// Other caches stay: one of them holds photos that have not been sent yet.
async function dropOlderShells() {
  const names = await caches.keys()
  const older = names.filter((name) => name.startsWith(SHELL_PREFIX) && name !== SHELL)
  await Promise.all(older.map((name) => caches.delete(name)))
  await self.clients.claim()
}

function saved(cacheName, request) {
  return caches.match(request, { cacheName, ignoreVary: true })
}

/** The server's page comes first, so that a new build shows at once. */
async function openPage(request, path) {
  const savedPage = await saved(SHELL, '/')
  if (!savedPage) return fetch(request)
  const fresh = fetch(request).then(
    (response) => (response.status >= 500 ? savedPage : response),
    () => savedPage,
  )
  // A weak signal must not hold up the app, but other addresses may be slow downloads.
  if (path !== '/') return fresh
  return Promise.race([
    fresh,
    new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, savedPage)),
  ])
}

async function shellFile(request, path) {
  return (await saved(SHELL, path)) ?? fetch(request)
}

let picturesKept = 0

/** Keeping one again moves it to the end of the keys, so those longest unseen go first. */
async function keepPicture(request, response) {
  if (response.status !== 200 || response.headers.get('cache-control')?.includes('no-store')) return
  const cache = await caches.open(PICTURES)
  await cache.put(request, response)
  if (picturesKept++ % PICTURES_PER_TRIM !== 0) return
  const surplus = (await cache.keys()).slice(0, -MAX_PICTURES)
  await Promise.all(surplus.map((key) => cache.delete(key)))
}

/** Shows the kept copy at once, and renews it for next time. */
async function picture(event) {
  const { request } = event
  const fresh = fetch(request)
  event.waitUntil(
    Promise.allSettled([fresh.then((response) => keepPicture(request, response.clone()))]),
  )
  return (await saved(PICTURES, request)) ?? fresh
}

self.addEventListener('install', (event) => event.waitUntil(saveShell()))
self.addEventListener('activate', (event) => event.waitUntil(dropOlderShells()))

self.addEventListener('fetch', (event) => {
  const { request } = event
  const { origin, pathname } = new URL(request.url)
  if (request.method !== 'GET' || origin !== self.location.origin || NEVER_CACHED.test(pathname))
    return

  if (request.mode === 'navigate') event.respondWith(openPage(request, pathname))
  else if (shellFiles.has(pathname)) event.respondWith(shellFile(request, pathname))
  else if (request.destination === 'image') event.respondWith(picture(event))
})
