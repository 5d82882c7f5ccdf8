// Takes an installed `sales-agent` through an operator's first steps, outside the checkout.
import assert from 'node:assert/strict'
import { execFileSync, spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { fail } from './lib/commands.js'
import { findFreePort } from './lib/freePort'

const RUN_LIMIT_MS = 180_000

const bin = resolve(process.argv[2] ?? fail('Usage: smokeTest.ts PATH_TO_SALES_AGENT'))
const cwd = mkdtempSync(join(tmpdir(), 'sales-agent-smoke-'))
// None of the caller's settings get through, so the defaults are what is tested.
const env = { PATH: process.env.PATH }

const run = (...args: string[]) =>
  execFileSync(bin, args, {
    cwd,
    env: { ...env, ADMIN_PASSWORD: randomUUID() },
    encoding: 'utf8',
    timeout: RUN_LIMIT_MS,
  })

async function readText(url: URL): Promise<string> {
  const response = await fetch(url)
  assert.equal(response.status, 200, `${url} answered ${response.status}`)
  return response.text()
}

async function withServer(command: string, check: (origin: URL) => Promise<void>) {
  const port = await findFreePort()
  const origin = new URL(`http://127.0.0.1:${port}`)
  const server = spawn(bin, [command], {
    cwd,
    env: { ...env, PORT: String(port) },
    stdio: 'inherit',
    timeout: RUN_LIMIT_MS,
    killSignal: 'SIGKILL',
  })
  const exit = once(server, 'exit')
  try {
    while (
      !(await readText(new URL('/health', origin)).then(
        () => true,
        () => false,
      ))
    ) {
      assert.equal(server.exitCode ?? server.signalCode, null, `${command} never became ready`)
      await sleep(200)
    }
    await check(origin)
  } finally {
    server.kill('SIGTERM')
    await exit
  }
  assert.equal(server.exitCode, 0, `${command} did not exit cleanly on SIGTERM`)
  console.log(`${command} works`)
}

async function checkAppAndApi(origin: URL) {
  const script = /<script[^>]* src="([^"]*_expo\/[^"]+)"/.exec(await readText(origin))?.[1]
  assert.ok(script, 'the page at / is not the app')
  assert.doesNotMatch(
    await readText(new URL(script, origin)),
    /^\s*(<|$)/,
    `${script} is no script`,
  )

  const api = JSON.parse(await readText(new URL('/openapi.json', origin)))
  assert.ok(api.paths['/auth/login'], '/openapi.json does not describe the sign-in')
}

try {
  const created = run('init', '--org', 'Smoke test', '--login', 'admin', '--chat-id', '1001')
  const orgId = /[\da-f-]{36}/.exec(created)?.[0] ?? fail(`init named no id: ${created}`)
  // The parser is a file of its own in the package.
  writeFileSync(join(cwd, 'products.csv'), 'Name,Price\nTea,13.75')
  assert.match(run('import', 'products', 'products.csv', '--org', orgId), /Imported: 1 new/)
  // The workbook writer finds its library only at run time.
  writeFileSync(join(cwd, 'customers.csv'), 'Name\nBakery')
  run('import', 'customers', 'customers.csv', '--org', orgId)
  run('export', 'all.xlsx', '--org', orgId, '--from', '2027-01-01', '--to', '2027-01-31')
  assert.match(run('import', 'customers', 'all.xlsx', '--org', orgId), /0 changed, 1 unchanged/)
  await withServer('serve', checkAppAndApi)
  await withServer('demo', async (origin) => assert.match(await readText(origin), /<html/i))
} finally {
  rmSync(cwd, { recursive: true, force: true })
}
