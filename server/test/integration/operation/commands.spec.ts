import { readdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { readSheet } from 'read-excel-file/node'
import { expect, test } from 'vitest'
import { ok, PASSWORD, startCompany } from '../../setup/company'
import { newStorage } from '../../setup/installation'
import { runCommand } from '../../setup/processes'

const TIMEOUT_MS = 120_000

/** The sample company, serving, with the operator's command line beside it. */
async function startOperating() {
  const company = await startCompany()
  const { env } = company.installation
  async function run(...args) {
    const { status, stdout, stderr } = await runCommand(args, env)
    expect({ status, stderr }, stdout).toEqual({ status: 0, stderr: '' })
    return stdout
  }
  return { ...company, env, run, pathOf: (name) => join(env.DATA_DIR, name) }
}

async function expectFailure(args, env, cause) {
  const { status, stderr } = await runCommand(args, env)
  expect(status).toBe(1)
  expect(stderr).toMatch(/^error: .*\n$/)
  expect(stderr).toMatch(cause)
}

test('a command that fails says why in one line', { timeout: TIMEOUT_MS }, async () => {
  const { DATA_DIR } = await newStorage()
  for (const [args, env, cause] of [
    [['bakup'], {}, 'Did you mean backup?'],
    [['backup', 'file'], { DATABASE_URL: 'postgres://localhost/unused' }, 'pg_dump'],
    [['serve'], { PORT: 'eighty' }, 'Bad setting PORT'],
    [['import', 'products', 'file', '--org', 'a', '--map', 'sku'], {}, 'HEADER=FIELD'],
  ]) {
    await expectFailure(args, { DATA_DIR, ...env }, cause)
  }
})

test('a command that is pointed at no installation fails', { timeout: TIMEOUT_MS }, async () => {
  const env = await newStorage()
  await expectFailure(['resync'], env, /There is no \w+ in DATA/)
  expect(readdirSync(env.DATA_DIR)).toEqual([])
})

test('a subscription is listed and switched while serving', { timeout: TIMEOUT_MS }, async () => {
  const { run, agent, orgId } = await startOperating()
  const pull = () => agent.get(`/sync/products?orgId=${orgId}`)
  await run('subscription', orgId, 'off')
  expect(await run('organisations')).toContain(`${orgId}\toff\t`)
  expect((await pull()).code).toBe('subscription_inactive')
  await run('subscription', orgId, 'on')
  expect((await pull()).status).toBe(200)
})

test(
  'recover lets a user in on a new device, and the old one out',
  { timeout: TIMEOUT_MS },
  async () => {
    const { run, agent, orgId, installation } = await startOperating()
    const [code] = /\d{6}/.exec(await run('recover', 'AGENT'))
    const login = { login: 'agent', password: PASSWORD }
    const { pendingToken } = ok(await installation.request('POST', '/auth/login', login))
    ok(await installation.request('POST', '/auth/code', { pendingToken, code, deviceId: 'new' }))
    expect((await agent.get(`/sync/products?orgId=${orgId}`)).status).toBe(401)
  },
)

test('files go in and out while serving', { timeout: TIMEOUT_MS }, async () => {
  const { run, env, pathOf, agent, orgId } = await startOperating()
  const [template, goods, exported] = ['template.xlsx', 'goods.csv', 'all.xlsx'].map(pathOf)
  await run('template', 'products', template, '--language', 'ru')
  expect((await readSheet(template))[0]).toContain('Артикул')
  await expectFailure(['template', 'products', template], env, 'already exists')

  writeFileSync(goods, 'Ours;What\nT-1;Tea')
  await expectFailure(['import', 'products', goods, '--org', orgId], env, 'needs a column')
  await run('import', '--map', 'Ours=sku', '--map', 'What=name', 'products', goods, '--org', orgId)
  expect(await agent.rows('products')).toContainEqual(
    expect.objectContaining({ sku: 'T-1', name: 'Tea' }),
  )

  ok(await agent.upload('order', agent.order()))
  await run('export', exported, '--org', orgId, '--from', '2020-01-01', '--to', '2099-01-01')
  expect((await readSheet(exported, 'Documents'))[1]).toContain(285)
  const backwards = ['--org', orgId, '--from', '2027-02-01', '--to', '2027-01-01']
  await expectFailure(['export', exported, ...backwards], env, 'before the start')
})
