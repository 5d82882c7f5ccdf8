import { once } from 'node:events'
import { createServer } from 'node:http'

import { expect, openSection, test } from './fixtures/test'

const WAYS_OUT = {
  'a fetch': (url) => fetch(url).catch(() => {}),
  'a socket': (url) => new Promise((resolve) => (new WebSocket(url).onerror = () => resolve(null))),
  'a link': (url) => void location.assign(url),
}

for (const [way, leave] of Object.entries(WAYS_OUT)) {
  test(`${way} to another server fails a test`, async ({ installation, openBrowser }) => {
    const other = createServer((_request, response) => response.end())
    await once(other.listen(0, '127.0.0.1'), 'listening')
    const page = await openBrowser(installation.url)
    await page.evaluate(leave, `http://127.0.0.1:${other.address().port}/`)
    await page.waitForTimeout(1000)
    other.close().closeAllConnections()
    // Set last, so that only the fixture's own check can be what fails.
    test.fail()
  })
}

test('the browser keeps a bounded number of pictures, and none after a sign-out', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.agent.login)
  await page.waitForFunction(() => navigator.serviceWorker.controller)
  const kept = () =>
    page.evaluate(async () => {
      const keys = await (await caches.open('pictures')).keys()
      return keys.map(({ url }) => url.split('/').pop())
    })
  await page.evaluate(async () => {
    const cache = await caches.open('pictures')
    for (let index = 0; index < 2100; index++) await cache.put(`/old-${index}`, new Response(''))
    for (let index = 0; index < 50; index++) {
      // The worker keeps whatever is asked for as a picture, whether or not it is one.
      await Object.assign(new Image(), { src: `/service-worker.js?${index}` })
        .decode()
        .catch(() => {})
    }
  })
  await expect.poll(async () => (await kept()).length).toBeLessThanOrEqual(2050)
  expect(await kept()).not.toContain('old-0')

  await openSection(page, 'Profile')
  await page.getByRole('button', { name: 'Sign out' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
  await page.getByLabel('Login', { exact: true }).waitFor()
  await expect.poll(async () => (await kept()).filter((name) => name.startsWith('old'))).toEqual([])
})
