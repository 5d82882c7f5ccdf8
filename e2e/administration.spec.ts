import {
  DESK,
  enterCode,
  enterPassword,
  expect,
  ok,
  openSection,
  PASSWORD,
  test,
  waitForData,
} from './fixtures/test'

const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).last()
const field = (page, label) => page.getByLabel(label, { exact: true })
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first()

for (const [layout, options] of Object.entries({ phone: {}, desk: DESK })) {
  test(`an admin adds and invites an agent, who signs in (${layout})`, async ({
    company,
    installation,
    openApp,
    openBrowser,
  }) => {
    const page = await openApp(company.admin.login, options)
    await expect(page.getByTestId('active-users')).toContainText('4')
    await openSection(page, 'Users')
    await button(page, 'New user').click()
    await field(page, 'Full name').fill('Dilnoza Karimova')
    await field(page, 'Login').fill('Agent')
    await field(page, 'Password').fill(PASSWORD)
    await field(page, 'Manager').selectOption({ label: 'supervisor' })
    await button(page, 'Save').click()
    await expect(page.getByText('The login agent is taken')).toBeVisible()
    await field(page, 'Login').fill('dilnoza')
    await button(page, 'Save').click()
    await expect(shown(page, 'No codes can reach them')).toBeVisible()
    await button(page, /Links Telegram/).click()
    await expect(page.getByRole('img', { name: 'QR code of the invite' })).toBeVisible()

    const phone = await openBrowser(await page.getByTestId('invite-link').textContent())
    const telegram = await phone.getByRole('link', { name: 'Link Telegram' }).getAttribute('href')
    installation.messenger.receive(77, `/start ${new URL(telegram).searchParams.get('start')}`)
    await expect.poll(() => installation.messenger.sent.at(-1).text).toContain('Linked')
    await phone.getByRole('link', { name: 'Use this browser' }).click()
    await enterPassword(phone, 'dilnoza')
    await enterCode(phone, () => installation.messenger.lastCode('77'))
    await waitForData(phone)

    await button(page, 'Close').click()
    await expect(shown(page, 'Telegram is linked')).toBeVisible()
    await button(page, 'Reset device').click()
    await button(page, 'Reset').click()
    await expect(phone.getByText('Your session has ended')).toBeVisible()
    await button(page, /History of changes/).click()
    await expect(shown(page, 'Device reset: Dilnoza Karimova')).toBeVisible()
  })

  test(`an admin watches the exchange and replaces its key (${layout})`, async ({
    company: { agent, backOffice, orgId },
    openApp,
  }) => {
    ok(await agent.upload('order', agent.order()))
    await agent.upload('order', agent.order({ total: '1.00' }))
    ok(await agent.post('/sync', { orgId, unsent: 3 }))
    const page = await openApp('admin', options)
    await expect(page.getByTestId('waiting-for-back-office')).toContainText('1')
    await expect(page.getByTestId('unsent-on-phones')).toContainText('3')
    await openSection(page, 'Sync health')
    await expect(shown(page, 'Unsent: 3, since')).toBeVisible()
    await button(page, /^Sync log/).click()
    await expect(shown(page, 'Phone · Order')).toBeVisible()

    await page.reload()
    await openSection(page, 'Organisations')
    await button(page, /4 users/).click()
    await button(page, 'Replace the key').click()
    await button(page, 'Replace').click()
    await expect(page.getByTestId('exchange-key')).toHaveText(/^[\w-]{43}$/)
    expect((await backOffice.exchange('GET', 'documents')).status).toBe(401)
    await field(page, 'Time zone').fill('Tashkent')
    await button(page, 'Save').click()
    await expect(page.getByText('Enter a zone such as')).toBeVisible()
    await field(page, 'Time zone').fill('Asia/Almaty')
    await button(page, 'Save').click()
    await expect
      .poll(async () => ok(await agent.get('/auth/me')).organisations[0].timeZone)
      .toBe('Asia/Almaty')
  })
}
