// Runs the demo server and Expo's web server together. Both reload when a source file changes.
import { spawn } from 'node:child_process'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { EXPO_ENV, ROOT } from './lib/commands.js'

const { PORT = '3000', APP_PORT = '8081' } = process.env
const serverUrl = `http://localhost:${PORT}`
const appUrl = `http://localhost:${APP_PORT}`

const { resolve } = createRequire(join(ROOT, 'mobile/package.json'))

const server = spawn(
  process.execPath,
  [resolve('tsx/cli'), 'watch', '--clear-screen=false', 'server/src/cli/main.ts', 'demo'],
  { cwd: ROOT, env: { ...process.env, PORT, DEV_ORIGIN: appUrl }, stdio: 'inherit' },
)
const app = spawn(
  process.execPath,
  [resolve('expo/bin/cli'), 'start', '--web', '--localhost', '--port', APP_PORT],
  {
    cwd: join(ROOT, 'mobile'),
    env: {
      ...process.env,
      ...EXPO_ENV,
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      // Otherwise Expo downloads a desktop debugger, which a browser has no use for.
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  },
)

function stopBoth() {
  server.kill()
  app.kill()
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopBoth)
for (const child of [server, app]) {
  child.on('exit', (code) => {
    process.exitCode ??= code ?? 0
    stopBoth()
  })
}

console.log(`The app with hot reload: ${appUrl}\nThe demo server behind it: ${serverUrl}`)
