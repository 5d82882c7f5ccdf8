import { readSheet } from 'read-excel-file/node'

import { button, draftOrder, shown } from './fixtures/ordering'
import {
  chatIdOf,
  DESK,
  enterCode,
  enterPassword,
  expect,
  openSection,
  PASSWORD,
  test,
  waitForData,
} from './fixtures/test'

async function chooseFile(page, kind: string, content: string) {
  await page.getByTestId(`import-${kind}`).click()
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Choose a file').click()
  await (
    await chooser
  ).setFiles({ name: `${kind}.csv`, mimeType: 'text/csv', buffer: Buffer.from(content) })
}

async function confirmImport(page) {
  await expect(page.getByTestId('import-counts').filter({ visible: true })).toContainText('New1')
  await button(page, 'Import').click()
  await expect(shown(page, 'Imported')).toBeVisible()
}

test('an empty installation goes through spreadsheets and an invite to an exported order', async ({
  installation,
  openApp,
  openBrowser,
}) => {
  await installation.init(
    { name: 'Dairy Trade', timeZone: 'Asia/Tashkent', currency: 'UZS' },
    { login: 'admin', password: PASSWORD, messengerChatId: chatIdOf('admin') },
  )
  const desk = await openApp('admin', DESK)
  await openSection(desk, 'Organisations')
  await button(desk, /Dairy Trade/).click()
  await desk.getByRole('radio', { name: /No back office/ }).click()
  // New settings restart the app's connection, which would cut off an upload begun meanwhile.
  const restarted = desk.waitForEvent('websocket')
  await button(desk, 'Save').click()
  await restarted

  await openSection(desk, 'Import and export')
  await chooseFile(desk, 'users', `Login,Name,Role,Password\nanna,Anna Lee,agent,${PASSWORD}`)
  await confirmImport(desk)
  await chooseFile(desk, 'products', 'Price list\n\nАртикул;Goods;Остаток\n007;Milk;50')
  await expect(shown(desk, 'This row is new, so the file needs this column')).toBeVisible()
  await expect(desk.getByRole('alert')).toHaveText(/cannot be imported yet.*products\.csv/)
  await desk.getByLabel('Goods').selectOption({ label: 'Name' })
  await confirmImport(desk)
  for (const [kind, content] of Object.entries({
    prices: 'SKU;Wholesale\n007;100,00',
    customers: 'Name;Tax id;Agent\nCorner Shop;0123;anna',
    contracts: 'Tax id;Number;Price type;Discount\n0123;D-17;Wholesale;5%',
  })) {
    await chooseFile(desk, kind, content)
    await confirmImport(desk)
  }

  await openSection(desk, 'Users')
  await button(desk, /Anna Lee/).click()
  await button(desk, /Links Telegram/).click()
  const phone = await openBrowser(await desk.getByTestId('invite-link').textContent())
  const telegram = await phone.getByRole('link', { name: 'Link Telegram' }).getAttribute('href')
  installation.messenger.receive(77, `/start ${new URL(telegram).searchParams.get('start')}`)
  await expect.poll(() => installation.messenger.sent.at(-1).text).toContain('Linked')
  await button(desk, 'Close').click()
  await phone.getByRole('link', { name: 'Use this browser' }).click()
  await enterPassword(phone, 'anna')
  await enterCode(phone, () => installation.messenger.lastCode('77'))
  await waitForData(phone)
  await draftOrder(phone, { Milk: 3 })
  await button(phone, 'Post').click()
  await expect(
    phone
      .getByText(/O-000001/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible()

  await openSection(desk, 'Import and export')
  const download = desk.waitForEvent('download')
  await button(desk, 'Download').click()
  const file = await (await download).path()
  expect((await readSheet(file, 'Documents'))[1]).toContain('accepted')
  expect((await readSheet(file, 'Lines'))[1].slice(0, 6)).toEqual([
    'O-000001',
    'Milk',
    3,
    null,
    95,
    285,
  ])
  expect((await readSheet(file, 'Debts'))[1]).toContain(285)
})
