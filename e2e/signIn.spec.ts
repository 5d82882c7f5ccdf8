import { button, draftOrder } from './fixtures/ordering'
import {
  chatIdOf,
  enterCode,
  enterPassword,
  expect,
  ok,
  openSection,
  PASSWORD,
  test,
  waitForData,
} from './fixtures/test'

test('a second device is refused with its id, and loads nothing', async ({
  company,
  installation,
  openBrowser,
}) => {
  const page = await openBrowser(installation.url, { deviceId: 'device-b' })
  const synced = []
  page.on('request', (request) => request.url().includes('/sync') && synced.push(request.url()))
  await enterPassword(page, company.agent.login)
  await expect(page.getByText('This browser will count as your one device')).toBeVisible()
  await enterCode(page, () => installation.messenger.lastCode(chatIdOf('agent')))
  await expect(page.getByText('Device not registered')).toBeVisible()
  await expect(page.getByTestId('device-id')).toHaveText('device-b')
  expect(synced).toEqual([])
})

test('three wrong codes block sign-in for five minutes', async ({
  company,
  installation,
  openBrowser,
}) => {
  const page = await openBrowser(installation.url)
  const wrong = () =>
    installation.messenger.lastCode(chatIdOf('agent')) === '000000' ? '000001' : '000000'
  await enterPassword(page, company.agent.login)
  for (const reply of [/2 tries left/, /1 try left/, /Try again in [45]:\d\d/]) {
    await enterCode(page, wrong)
    await expect(page.getByText(reply)).toBeVisible()
  }
  const refused = page.waitForResponse('**/auth/login')
  await enterPassword(page, 'agent')
  expect((await refused).status()).toBe(429)
  await expect(page.getByText('Sign-in is blocked for 5 minutes')).toBeVisible()
})

test('a lapsed subscription signs out an open phone and refuses the next sign-in', async ({
  company,
  installation,
  openApp,
}) => {
  const page = await openApp('agent')
  await installation.run(['subscription', company.orgId, 'off'])
  await expect(page.getByText('Subscription inactive')).toBeVisible({ timeout: 20_000 })
  await enterPassword(page, 'agent')
  await enterCode(page, () => installation.messenger.lastCode(chatIdOf('agent')))
  await expect(page.getByText('Subscription inactive')).toBeVisible()
})

test('a new role reaches an open phone, and a deactivation signs it out', async ({
  company: { admin, agent },
  openApp,
}) => {
  const page = await openApp('agent')
  await expect(page.getByRole('tab', { name: 'Catalogue' })).toBeVisible()
  ok(await admin.patch(`/admin/users/${agent.id}`, { role: 'forwarder' }))
  await expect(page.getByRole('tab', { name: 'Deliveries' })).toBeVisible()
  await expect(page.getByRole('tab', { name: 'Catalogue' })).toHaveCount(0)
  ok(await admin.patch(`/admin/users/${agent.id}`, { active: false }))
  await expect(page.getByText('Your session has ended')).toBeVisible()
})

test('each organisation keeps its own drafts, which sign-out mentions', async ({
  company: { admin, agent, orgId },
  openApp,
}) => {
  const second = ok(
    await admin.post('/admin/organisations', { name: 'Second', timeZone: 'UTC', currency: 'USD' }),
  )
  ok(await admin.patch(`/admin/users/${agent.id}`, { orgIds: [orgId, second.id] }))
  const page = await openApp('agent', { organisation: 'Company of admin' })
  const draft = page.getByRole('button', { name: /Corner Shop.*Draft|Draft.*Corner Shop/is })
  async function showDocumentsOf(organisation) {
    await openSection(page, 'Switch organisation')
    await button(page, organisation).click()
    await waitForData(page)
    await openSection(page, 'Documents')
  }
  await draftOrder(page, { Milk: 3 })
  await page.reload()
  await showDocumentsOf('Second')
  await expect(draft).toHaveCount(0)
  await showDocumentsOf('Company of admin')
  await expect(draft).toHaveCount(1)
  await openSection(page, 'Profile')
  await button(page, 'Sign out').click()
  await expect(page.getByText(/Your 1 draft stays/)).toBeVisible()
})

test('a user changes their own password', async ({ company, installation, openApp }) => {
  const page = await openApp(company.forwarder.login)
  await openSection(page, 'Profile')
  await page.getByRole('button', { name: /Change password/ }).click()
  await page.getByLabel('Current password').fill('a wrong one')
  await page.getByLabel('New password', { exact: true }).fill('battery staple')
  await page.getByLabel('New password again').fill('battery staple')
  await button(page, 'Save').click()
  await expect(page.getByText('That is not your current password')).toBeVisible()
  await page.getByLabel('Current password').fill(PASSWORD)
  await button(page, 'Save').click()
  await enterPassword(page, 'forwarder', 'battery staple')
  await enterCode(page, () => installation.messenger.lastCode(chatIdOf('forwarder')))
  await waitForData(page)
})

test('init prints an invite that links the admin, and recover lets them in on a new device', async ({
  installation,
}) => {
  const { run, messenger, request } = installation
  const init = (login, env = {}) =>
    run(['init', '--org', 'Acme', '--login', login], { ADMIN_PASSWORD: PASSWORD, ...env })
  async function signIn(login, readCode, deviceId) {
    const { pendingToken } = ok(await request('POST', '/auth/login', { login, password: PASSWORD }))
    return request('POST', '/auth/code', { pendingToken, code: readCode(), deviceId })
  }
  const recover = async (login) => /\d{6}/.exec(await run(['recover', login]))[0]

  messenger.receive(42, `/start ${/start=(\S+)/.exec(await init('boss'))[1]}`)
  await expect.poll(() => messenger.sent.at(-1)?.text).toContain('Linked')
  const first = ok(await signIn('boss', () => messenger.lastCode('42'), 'lost-phone'))
  const code = await recover('BOSS')
  expect((await request('GET', '/auth/me', undefined, first.accessToken)).status).toBe(401)
  ok(await signIn('boss', () => code, 'new-phone'))

  expect(await init('solo', { TELEGRAM_BOT_TOKEN: '' })).toContain('sales-agent recover solo')
  const soloCode = await recover('solo')
  ok(await signIn('solo', () => soloCode, 'desk'))
  await expect(run(['recover', 'nobody'])).rejects.toMatchObject({
    code: 1,
    stderr: 'error: No user has the login nobody\n',
  })
})

test('a tab that finds the database still held opens once it is let go', async ({
  company,
  openApp,
}) => {
  const first = await openApp(company.agent.login)
  const second = await first.context().newPage()
  const hasFailed = second.waitForEvent('console', (message) => message.type() === 'error')
  await second.goto(company.installation.url)
  await hasFailed
  await first.close()
  await expect(second.getByRole('tab', { name: 'Customers' })).toBeVisible()
})
