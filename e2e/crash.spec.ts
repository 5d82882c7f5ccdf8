import { button, draftOrder, totalOn } from './fixtures/ordering'
import { expect, openSection, test } from './fixtures/test'

test('a screen that throws shows a way back, and the draft is still there', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.agent.login)
  await draftOrder(page, { Milk: 3 })
  await page.getByLabel('Comment').fill('Back door')
  // The editor cannot show a quantity without this.
  await button(page, 'Increase: Milk').evaluate((increase) => {
    const { prototype } = Intl.NumberFormat
    const whole = Object.getOwnPropertyDescriptor(prototype, 'format')
    window.mend = () => Object.defineProperty(prototype, 'format', whole)
    Object.defineProperty(prototype, 'format', { value: undefined })
    increase.click()
  })
  const wayBack = button(page, 'Back to the app')
  await wayBack.waitFor()
  await page.evaluate(() => window.mend())
  await wayBack.click()

  // The customer's card underneath may have met the same fault.
  await button(page, 'Back').or(wayBack).click()
  await openSection(page, 'Documents')
  await page.getByTestId('document').filter({ visible: true }).click()
  await expect(page.getByLabel('Comment')).toHaveValue('Back door')
  await expect(totalOn(page)).toContainText('380.00')
})
