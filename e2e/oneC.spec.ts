import { startSampleBase } from '../server/test/setup/oneCBase'
import { expect, openSection, test } from './fixtures/test'

test('an admin connects 1C, and its customers reach the agent', async ({ company, openApp }) => {
  const base = await startSampleBase()
  try {
    const page = await openApp('admin')
    const press = (name: string) => page.getByRole('button', { name, exact: true }).click()
    const password = page.getByLabel('1C password', { exact: true })
    await openSection(page, '1C connection')
    await page.getByLabel('Address of the base').fill(base.url)
    await page.getByLabel('1C user').fill(base.access.user)
    await password.fill('wrong')
    await press('Test connection')
    await expect(page.getByText('1C refused this user')).toBeVisible()

    await password.fill(base.access.password)
    const cashDesks = base.schema.get('Catalog_Кассы')
    base.schema.delete('Catalog_Кассы')
    await press('Test connection')
    await expect(page.getByText('Catalog_Кассы')).toBeInViewport()

    base.schema.set('Catalog_Кассы', cashDesks)
    await press('Test connection')
    await press('Save')
    await expect(page.getByText('Choose one')).toBeInViewport()
    await expect(page.getByText('Check the marked fields')).toBeVisible()
    await page.getByLabel('Warehouse').selectOption({ label: 'Главный склад' })
    await press('Save')
    await expect(page.getByText('Last loaded')).toBeVisible({ timeout: 30_000 })
    await expect(password).toHaveValue('')
    expect(await company.agent.ids('customers')).toContain(base.keys.shop)
  } finally {
    base.stop()
  }
})
