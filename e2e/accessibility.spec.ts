import { AxeBuilder } from '@axe-core/playwright'
import type { Locator, Page } from '@playwright/test'

import { test } from './fixtures/demo'
import { button } from './fixtures/ordering'
import { DESK, expect, openSection } from './fixtures/test'

const SMALLEST_TARGET = 44
const ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link']
const TARGETS = [
  'a[href], button, input, select, textarea',
  ...ROLES.map((role) => `[role=${role}]`),
]

/** Runs in the page. Icons are letters of a private alphabet, so they alone are no label. */
function faultyTargets(elements, smallest) {
  return elements.flatMap((element) => {
    const { width, height } = element.getBoundingClientRect()
    if (width === 0 || element.closest('[aria-hidden=true]')) return []
    const label = element.ariaLabel || element.labels?.[0]?.innerText || element.innerText
    if (!/[\p{L}\p{N}]/u.test(label)) return [`no label: ${element.outerHTML.slice(0, 200)}`]
    // A chart's bars are as narrow as their number makes them, which WCAG counts as essential.
    const side = element.closest('[data-testid=bars]') ? height : Math.min(width, height)
    return Math.round(side) < smallest ? [`"${label}" is ${width} by ${height}`] : []
  })
}

async function faultsOn(page: Page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0)
  await page.waitForFunction(() =>
    document.getAnimations().every(({ playState }) => playState !== 'running'),
  )
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze()
  return [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
    ...(await page.locator(TARGETS.join()).evaluateAll(faultyTargets, SMALLEST_TARGET)),
  ]
}

const check = async (page: Page, screen: string) =>
  expect.soft(await faultsOn(page), screen).toEqual([])

/** Leaves whatever was opened over the tabs. A desk's side menu is always at hand. */
async function open(page: Page, label: string) {
  const back = button(page, 'Back')
  while (page.viewportSize().width < DESK.viewport.width && (await back.count())) await back.click()
  await openSection(page, label)
}

const labelsOf = (rows: Locator) =>
  rows.evaluateAll((all) => all.map((row) => row.ariaLabel.replace(/ \(\d+\)$/, '')))

/** Every tab, and every row of the menu down to the profile. */
async function checkMenu(page: Page) {
  const tabs = await labelsOf(page.getByRole('tab'))
  const profile = button(page, 'Profile')
  if (tabs.length > 0) await button(page, 'Menu').click()
  await profile.waitFor()
  const rows = await labelsOf(page.getByRole('navigation').getByRole('button'))
  await profile.click()
  await check(page, 'Profile')
  const others = [...tabs, ...rows.slice(0, rows.indexOf('Profile'))]
  expect(others).toContain('Home')
  for (const label of others) {
    await open(page, label)
    await check(page, label)
  }
}

async function checkFirst(page: Page, section: string, row: RegExp) {
  await open(page, section)
  await button(page, row).first().click()
  await check(page, `${section}: ${row}`)
}

test.describe.configure({ timeout: 300_000 })

test('the check itself finds a nameless button, a small one and faint text', async ({ page }) => {
  await page.setContent(`<html lang="en"><title>Faults</title><main>
    <button style="width: 50px; height: 50px">&#xf101;</button>
    <button style="width: 50px; height: 30px">Low</button>
    <p style="color: #ccc">Faint</p></main></html>`)
  expect(await faultsOn(page)).toEqual([
    expect.stringContaining('color-contrast'),
    expect.stringContaining('no label'),
    '"Low" is 50 by 30',
  ])
})

test('the agent’s screens are accessible', async ({ openDemo }) => {
  const page = await openDemo('agent')
  await checkMenu(page)
  await checkFirst(page, 'Catalogue', /Adjika/)
  await checkFirst(page, 'Documents', /van is full/)
  await checkFirst(page, 'Customers', /Didube Grocery/)
  for (const name of ['Terms', 'Debt', 'History']) {
    await page.getByRole('tab', { name }).click()
    await check(page, name)
  }
  for (const name of ['Payment', 'Return', 'Usual order']) {
    await button(page, new RegExp(`^\\W*${name}$`)).click()
    await check(page, name)
    await button(page, 'Back').click()
  }
})

test('the forwarder’s screens are accessible', async ({ openDemo }) => {
  const page = await openDemo('forwarder')
  await checkMenu(page)
  await checkFirst(page, 'Deliveries', /to deliver/i)
  await button(page, /part/i).click()
  await check(page, 'A part delivery')
})

test('the supervisor’s screens are accessible', async ({ openDemo }) => {
  const page = await openDemo('supervisor')
  await checkMenu(page)
  await checkFirst(page, 'Team', /Giorgi/)
  await checkFirst(page, 'Chat', /Giorgi/)
})

test('the administrator’s screens are accessible at a desk', async ({ openDemo }) => {
  const page = await openDemo('admin', DESK)
  await checkMenu(page)
  await checkFirst(page, 'Users', /Ana Lomidze/)
  await checkFirst(page, 'Organisations', /Kartli Foods/)
})
