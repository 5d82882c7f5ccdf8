import { DEMO_PASSWORD } from '../server/src/demo/blueprints'
import { test } from './fixtures/demo'
import { enterCode, enterPassword, expect, waitForData } from './fixtures/test'

test('the demo page signs a role in with a code from its own messenger', async ({
  demo,
  openBrowser,
}) => {
  await demo.request('POST', '/demo/reset-device', { login: 'forwarder' })
  const page = await openBrowser(`${demo.url}/demo`, { viewport: { width: 1440, height: 900 } })
  await page.waitForURL(/demo\.localhost/)
  const phone = page.frameLocator('iframe[title=forwarder]')
  await enterPassword(phone, 'forwarder', DEMO_PASSWORD)
  await enterCode(phone, () => page.locator('[data-code-for=forwarder]').first().innerText())
  await waitForData(phone)
  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible()

  await page.getByRole('button', { name: 'Reset forwarder' }).click()
  await expect(phone.getByLabel('Password', { exact: true })).toBeVisible()
})

test('each of the fixed logins meets its refusal', async ({ demo }) => {
  async function attempt(login) {
    const first = await demo.request('POST', '/auth/login', { login, password: DEMO_PASSWORD })
    if (first.code) return first.code
    const panel = String((await demo.request('GET', '/demo/panel')).body)
    const code = /data-code-for="[^"]+">(\d{6})/.exec(panel)[1]
    return (await demo.request('POST', '/auth/code', { ...first.body, code, deviceId: 'new' })).code
  }
  expect(await attempt('other.phone')).toBe('device_not_registered')
  expect(await attempt('lapsed')).toBe('subscription_inactive')
  expect(await attempt('locked')).toBe('locked')
  expect(await attempt('unlinked')).toBe('messenger_not_linked')
})
