import { button, draftOrder, shown, totalOn, typeQuantity } from './fixtures/ordering'
import { expect, openSection, test } from './fixtures/test'

test('a screen that throws shows a way back, and its draft is still there', async ({
  company: _,
  openApp,
}) => {
  const page = await openApp('agent')
  await draftOrder(page, { Milk: 3 })
  await page.getByLabel('Comment', { exact: true }).fill('Back door')
  await expect(totalOn(page)).toContainText('285.00')

  // Only the editor draws this draft's next total, 380.00, and doing so now throws.
  await page.evaluate(() => {
    const real = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format')
    Object.assign(window, { isBroken: true })
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        return (value) => {
          if (Object(window).isBroken && value === 380) throw new Error('A broken screen')
          return real.get.call(this)(value)
        }
      },
    })
  })
  await page.getByRole('textbox', { name: 'Milk', exact: true }).fill('4')
  await button(page, 'Back to the app').click()
  await expect(page.getByTestId('customer-card')).toBeVisible()

  await page.evaluate(() => Object.assign(window, { isBroken: false }))
  await button(page, 'Back').click()
  await openSection(page, 'Documents')
  await page.getByTestId('document').click()
  await expect(totalOn(page)).toContainText('380.00')
  await expect(page.getByLabel('Comment', { exact: true })).toHaveValue('Back door')

  await button(page, 'Save draft').click()
  await expect(shown(page, 'The draft is saved in Documents')).toBeVisible()
  await expect(page.getByTestId('document')).toContainText('Draft')
})

test('the page stays put when something beyond its edge is scrolled to', async ({
  company: _,
  openApp,
}) => {
  const page = await openApp('agent')
  const shift = await button(page, 'Menu').evaluate(async (menu: HTMLElement) => {
    menu.click()
    let row: Element | null = null
    while (!(row = document.querySelector('nav button, [role=navigation] [role=button]')))
      await new Promise(requestAnimationFrame)
    // The drawer is still sliding in, as when a quick Tab reaches its first row.
    row.scrollIntoView({ inline: 'end' })
    return document.getElementById('root').getBoundingClientRect().left
  })
  expect(shift).toBe(0)
  expect(await page.evaluate(() => document.body.scrollWidth - innerWidth)).toBe(0)
})

test('a zero that is still being typed counts when Post is tapped', async ({
  company,
  openApp,
}) => {
  const page = await openApp('agent')
  await draftOrder(page, { Milk: 3, Творог: 2 })
  await expect(totalOn(page)).toContainText('304.20')
  await typeQuantity(page, 'Творог', 0)
  // As on a phone, the tap does not take the focus from the field.
  await button(page, 'Post').dispatchEvent('click')
  await expect
    .poll(company.backOffice.waiting)
    .toMatchObject([{ total: '285.00', lines: [{ productId: 'milk' }] }])
})
