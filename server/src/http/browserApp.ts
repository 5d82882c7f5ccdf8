import { existsSync } from 'node:fs'
import { join, resolve, sep } from 'node:path'
import { fileURLToPath } from 'node:url'
import fastifyStatic from '@fastify/static'
import type { Settings } from '../config/settings'
import type { Api } from './api'

export async function serveBrowserApp(app: Api, { WEB_DIR }: Settings) {
  const root = resolve(WEB_DIR ?? fileURLToPath(new URL('../web', import.meta.url)))
  if (!existsSync(join(root, 'index.html'))) return
  await app.register(fastifyStatic, {
    root,
    cacheControl: false,
    setHeaders(reply, path) {
      const isNamedByContent = /[.-][0-9a-f]{32}[.@]/.test(path.split(sep).at(-1) ?? '')
      reply.header('cache-control', isNamedByContent ? 'max-age=31536000, immutable' : 'no-cache')
    },
  })
}
