import { readFileSync } from 'node:fs'

import { button, openCard, shown, typeQuantity } from './fixtures/ordering'
import { DESK, expect, goOffline, goOnline, ok, openSection, test } from './fixtures/test'

const daysFromNow = (days) =>
  new Date(Date.now() + days * 86_400_000).toLocaleDateString('en-CA', {
    timeZone: 'Asia/Tashkent',
  })
const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true })
const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click()

const TERMS = {
  customers: [{ id: 'shop', debt: '500.00', taxId: '305112233' }],
  contracts: [
    { id: 'shop-contract', validTo: daysFromNow(5) },
    { id: 'old', customerId: 'shop', number: 'D-2', validTo: daysFromNow(-40) },
  ],
  specialPrices: [
    { id: 'tier', customerId: 'shop', productId: 'milk', price: '90.00', minQty: 10 },
  ],
  debts: [
    {
      id: 'i',
      customerId: 'shop',
      number: 'INV-7',
      date: daysFromNow(-59),
      dueDate: daysFromNow(-45),
      amount: '300.00',
    },
  ],
}

test('with no signal, the card says what is paid and why, owed, and left to order', async ({
  company,
  openApp,
}) => {
  await company.backOffice.send(TERMS)
  ok(await company.agent.upload('order', company.agent.order()))
  const page = await openApp('agent')
  await goOffline(page)
  await openSection(page, 'Customers')
  await page.getByPlaceholder('Name, phone').fill('d-17 CORNER')
  await expect(page.getByTestId('customer')).toContainText(/500\.00.*Overdue300\.00.*credit215\.00/)
  await page.getByTestId('customer').click()

  const card = page.getByTestId('customer-card')
  await expect(card).toContainText(/credit215\.00.*285\.00.*Wholesale −\s5%.*1 special price/)
  await expect(card).toContainText('Contract D-17 ends on')
  await field(page, 'New note').fill('Back door only')
  await openTab(page, 'Terms')
  await expect(page.getByTestId('contract')).toHaveText([/D-17.*Used785\.00/, /D-2Expired/])
  await expect(page.getByTestId('contract').first()).toBeInViewport({ ratio: 1 })
  await openTab(page, 'History')
  await expect(card).toContainText(/Top products.*Milk/)
  await openTab(page, 'Details')
  await button(page, 'Add note').click()
  await expect(page.getByTestId('note')).toContainText(/Back door only.*Queued/)

  await button(page, 'Price list: Wholesale − 5%, D-17').click()
  await expect(page.getByTestId('offer').first()).toContainText(/95\.00.*from 10.pcs90\.00/)
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share the price list').click(),
  ])
  expect(readFileSync(await download.path(), 'utf8')).toContain('M-1,Milk,pcs,10,90.00')
  await button(page, 'Back').click()

  await openTab(page, 'Debt')
  await expect(page.getByTestId('ageing')).toContainText(
    /Not yet due200\.00.*31–60 days late300\.00/,
  )
  await button(page, 'Collect: INV-7').click()
  await expect(field(page, 'Amount')).toHaveValue(/^300(\.00)?$/)

  await goOnline(page)
  await expect
    .poll(() => company.supervisor.rows('customerNotes'), { timeout: 60_000 })
    .toMatchObject([{ text: 'Back door only' }])
})

test("a forwarder's card has the debt, and no prices or order buttons", async ({
  company,
  openApp,
}) => {
  await company.backOffice.send(TERMS)
  const order = company.agent.order()
  ok(await company.agent.upload('order', order))
  await company.backOffice.accept(order, { forwarderLogin: 'forwarder' })
  const page = await openApp('forwarder')
  await openCard(page)
  await openTab(page, 'Terms')
  const card = page.getByTestId('customer-card')
  await expect(card).toContainText(/Debt785\.00.*Payment.*Contract D-17/)
  await expect(card).not.toContainText(/Wholesale|5%|special price|New order/i)
})

test('a customer proposed offline is accepted, and so is its first order', async ({
  company,
  openApp,
}) => {
  const { backOffice } = company
  await backOffice.send(TERMS)
  const page = await openApp('agent')
  await goOffline(page)
  await openSection(page, 'Customers')
  await button(page, 'New customer').click()
  await button(page, 'Send for approval').click()
  await expect(shown(page, 'Fill this in')).toBeVisible()
  await field(page, 'Name').fill('Sunrise Bakery')
  await field(page, 'Tax id').fill('305 112 233')
  await expect(shown(page, 'Is it Corner Shop?')).toBeVisible()
  await field(page, 'Tax id').fill('400500600')
  await button(page, 'Add a contact').click()
  await field(page, 'Phone').fill('+998 90 000 11 22')
  await page.getByRole('checkbox', { name: 'Tue' }).click()
  await button(page, 'Send for approval').click()
  await expect(shown(page, 'Saved on this device')).toBeVisible()
  await page.reload()

  await goOnline(page)
  await expect.poll(backOffice.waiting, { timeout: 60_000 }).toMatchObject([
    {
      documentType: 'customer',
      name: 'Sunrise Bakery',
      taxId: '400500600',
      visitDays: [2],
      contacts: [{ phone: '+998 90 000 11 22' }],
    },
  ])
  await backOffice.accept((await backOffice.waiting())[0])

  await openSection(page, 'Customers')
  await page.getByTestId('customer').filter({ hasText: 'Sunrise Bakery' }).click()
  await button(page, 'New order').click()
  await button(page, 'Add products').click()
  await typeQuantity(page, 'Milk', 2)
  await button(page, 'Post').click()
  await expect.poll(backOffice.waiting).toMatchObject([{ documentType: 'order', total: '240.00' }])
  await backOffice.accept((await backOffice.waiting())[0], { backOfficeNumber: 'ZK-1' })
  await expect(shown(page, /ZK-1/).first()).toBeVisible()
})

test('an admin adds a customer, a contract and a special price, and sees who did', async ({
  company,
  openApp,
}) => {
  const page = await openApp('admin', DESK)
  await openCard(page)
  await expect(shown(page, 'From the back office: read-only')).toBeVisible()
  await expect(button(page, 'Edit customer')).toHaveCount(0)

  await button(page, 'New customer').click()
  await field(page, 'Name').fill('Harbour Café')
  await button(page, 'Save').click()
  await expect(button(page, 'Edit customer')).toBeVisible()
  await openTab(page, 'Terms')
  await button(page, 'New contract').click()
  await expect(page.getByTestId('for-customer')).toContainText('Harbour Café')
  await field(page, 'Contract number').fill('H-1')
  await field(page, 'Discount').fill('120')
  await button(page, 'Save').click()
  await expect(shown(page, 'Enter a number from 0 to 100')).toBeVisible()
  await button(page, 'Back').click()
  await button(page, 'Cancel').click()
  await field(page, 'Discount').fill('2,5')
  await field(page, 'Credit limit').fill('1 500,50')
  await button(page, 'Save').click()
  await expect(page.getByTestId('contract')).toContainText(/H-1.*2\.5%.*1,500\.50/)

  await button(page, 'New special price').click()
  await shown(page, 'Choose a product').click()
  await shown(page, 'Milk').click()
  await field(page, 'Price').fill('13,75')
  await button(page, 'Save').click()
  await expect(page.getByTestId('special-price')).toContainText(/Milk.*13\.75/)
  expect(await company.admin.rows('specialPrices')).toMatchObject([
    { price: '13.75', source: 'app' },
  ])

  await openTab(page, 'Details')
  await button(page, 'Who changed what').click()
  await expect(page.getByTestId('change')).toHaveText([
    /Special price: Milkadmin.*13\.75/,
    /Contract: H-1admin/,
    /Customer: Harbour Caféadmin/,
  ])
})
