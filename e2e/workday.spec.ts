import sharp from 'sharp'

import { dispatchOrder, paymentOf, posted } from '../server/test/setup/workday'
import { expect, goOffline, goOnline, openSection, test, waitForData } from './fixtures/test'
import { IN_THE_FIELD, onTodaysRoute, shown, tap, today } from './fixtures/workday'

test('an agent visits and takes a payment offline, and all of it arrives', async ({
  company,
  openApp,
}) => {
  const { agent, backOffice } = company
  await backOffice.send({
    customers: [{ id: 'shop', debt: '120.00', ...onTodaysRoute }],
    debts: [
      {
        id: 'i',
        customerId: 'shop',
        number: '1',
        date: '2020-01-01',
        dueDate: '2020-01-10',
        amount: '120.00',
      },
    ],
  })
  const page = await openApp('agent', IN_THE_FIELD)
  await expect(page.getByText('1 customer is late paying')).toBeVisible()
  await expect(shown(page, 'next-visit')).toContainText('Next · 1 of 1')
  await goOffline(page)
  await tap(page, 'Start shift')
  await expect(page.getByText(/^On shift since/)).toBeVisible()
  await tap(page, 'Start visit')

  await tap(page, 'Payment')
  const amount = page.getByLabel('Amount', { exact: true })
  await amount.fill('13,755')
  await tap(page, 'Post')
  await expect(page.getByText('Enter an amount above 0, with at most 2 decimals')).toBeVisible()
  await amount.fill('1375')
  await tap(page, 'Post')
  await expect(page.getByText('Only 120.00 UZS is owed.')).toBeVisible()
  await tap(page, 'Cancel')
  await amount.fill('13,75')
  await tap(page, 'Post')
  await expect(shown(page, 'payment-amount')).toHaveText('13.75 UZS')

  await page.reload()
  await tap(page, 'Continue visit')
  await tap(page, 'End visit')
  await tap(page, 'End without an order')
  await expect(page.getByText('Choose or type a reason')).toBeVisible()
  await tap(page, 'Enough stock')
  await tap(page, 'End without an order')
  await expect(page.getByText('Visit recorded')).toBeVisible()
  await page.getByRole('tab', { name: 'History' }).click()
  await expect(page.getByText('No order: Enough stock')).toBeVisible()
  await page.reload()
  await expect(shown(page, 'route')).toContainText('1 of 1 visited')
  await expect(shown(page, 'unsent')).toContainText('2 queued')
  await expect(shown(page, 'cash-on-hand')).toContainText('13.75')

  await goOnline(page)
  await tap(page, 'Sync now')
  await expect(shown(page, 'unsent')).toContainText('Nothing')
  expect(await agent.rows('visits')).toMatchObject([
    { noOrderReason: 'Enough stock', geo: { lat: 41.31, lon: 69.28 } },
  ])
  expect(await backOffice.waiting()).toMatchObject([{ amount: '13.75', method: 'cashRegister' }])
})

test('a rejected payment is edited downwards, and the manager writes off the rest', async ({
  company,
  openApp,
}) => {
  const { agent, backOffice } = company
  await backOffice.reject(await posted(agent, 'payment', paymentOf(agent, '500.00')), 'Too much')
  const phone = await openApp('agent')
  await phone.getByText('1 document was rejected').click()
  await phone.getByRole('button', { name: /^Edit/ }).click()
  await phone.getByLabel('Amount', { exact: true }).fill('50')
  await tap(phone, 'Post')
  await expect(shown(phone, 'payment-amount')).toHaveText('50.00 UZS')
  await expect.poll(backOffice.waiting).toMatchObject([{ revision: 2, amount: '50.00' }])
  await phone.reload()
  await waitForData(phone)
  await shown(phone, 'cash-on-hand').click()
  await expect(shown(phone, 'on-hand')).toHaveText('500.00 UZS')
  await expect(phone.getByRole('button', { name: 'Write off' })).toHaveCount(0)

  const manager = await openApp('supervisor')
  await shown(manager, 'member').filter({ hasText: 'agent' }).click()
  await shown(manager, 'member-cash').click()
  await tap(manager, 'Write off')
  await tap(manager, 'Entered by mistake')
  await tap(manager, 'Confirm write-off')
  await expect(shown(phone, 'on-hand')).toHaveText('50.00 UZS')
  await expect(shown(phone, 'settlement')).toContainText('450.00')
})

test('a forwarder loads, fails once, delivers in full and is asked only for what is unpaid', async ({
  company,
  openApp,
}) => {
  const { agent, backOffice } = company
  await backOffice.send({
    customers: [
      { id: 'shop', address: 'Navoi 5', contacts: [{ name: 'Ali', phone: '+998 00 1' }] },
    ],
  })
  const order = await dispatchOrder(
    company,
    { lines: [{ productId: 'milk', qty: 6 }] },
    { deliveryDate: today() },
  )
  await posted(agent, 'payment', paymentOf(agent, '70.00', { orderId: order.id }))
  const page = await openApp('forwarder')
  await expect(shown(page, 'to-collect')).toContainText('500.00')
  await openSection(page, 'Deliveries')
  await tap(page, 'Load sheet')
  await expect(page.getByRole('dialog')).toContainText(/Milk\s*6\spcs/)
  await tap(page, 'Close')
  await expect(page.getByRole('button', { name: 'Call Corner Shop' }).last()).toBeVisible()

  await page
    .getByRole('button', { name: /Navoi 5/ })
    .last()
    .click()
  await tap(page, 'Not delivered')
  await tap(page, 'Closed')
  await tap(page, 'Record the attempt')
  await expect(page.getByText(/^Failed attempt/)).toBeVisible()
  await tap(page, 'Deliver in full')
  await tap(page, 'Take payment')
  await expect(page.getByLabel('Amount', { exact: true })).toHaveValue('500.00')
  await expect
    .poll(backOffice.waiting)
    .toMatchObject([
      { amount: '70.00' },
      { outcome: 'failed', reason: 'Closed' },
      { outcome: 'delivered', lines: [{ qty: 6 }] },
    ])
})

test('a delivery offers a return, and its payment a receipt', async ({ company, openApp }) => {
  await dispatchOrder(company, {}, { deliveryDate: today() })
  const page = await openApp('forwarder')
  await page
    .getByRole('button', { name: /Corner Shop/ })
    .first()
    .click()
  await tap(page, 'Deliver in full')
  await tap(page, 'Take payment')
  await tap(page, 'Post')
  await expect(page.getByRole('button', { name: /^Print/ })).toBeVisible()
  await tap(page, 'Back')
  await tap(page, 'Take a return')
  await expect(page.getByRole('heading', { name: 'Return', exact: true })).toBeVisible()
})

test('a partial delivery outlives the app, and a return at the door is not asked for', async ({
  company,
  openApp,
}) => {
  await dispatchOrder(company, {}, { deliveryDate: today() })
  const page = await openApp('forwarder')
  const openStop = () =>
    page
      .getByRole('button', { name: /Corner Shop/ })
      .first()
      .click()
  const milk = page.getByRole('textbox', { name: 'Milk', exact: true })
  await goOffline(page)
  await openStop()
  await tap(page, 'Deliver in part')
  await tap(page, 'Not loaded')
  await milk.fill('8')
  await expect(page.getByText('A partial delivery is not confirmed yet')).toBeAttached()

  await page.reload()
  await openStop()
  await page.getByText('A partial delivery is not confirmed yet').click()
  await expect(milk).toHaveValue('8')
  await expect(page.getByLabel('Reason', { exact: true })).toHaveValue('Not loaded')
  await tap(page, 'Confirm delivery')
  await expect(shown(page, 'stop')).toContainText('760.00')

  await tap(page, 'Take a return')
  await expect(shown(page, 'for-customer')).toContainText('Corner Shop')
  await tap(page, 'Add product')
  await page.getByRole('dialog').getByText('Milk', { exact: true }).click()
  await page.getByLabel('Reason', { exact: true }).selectOption('Expired')
  const create = { width: 64, height: 48, channels: 3, background: 'teal' } as const
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Gallery')])
  await chooser.setFiles({
    name: 'milk.png',
    mimeType: 'image/png',
    buffer: await sharp({ create }).png().toBuffer(),
  })
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor()
  await tap(page, 'Post')
  await expect(page.getByText('Saved on this device')).toBeVisible()
  await tap(page, 'Back')
  await expect(shown(page, 'stop')).toContainText('665.00')
  await tap(page, 'Take payment')
  await expect(page.getByLabel('Amount', { exact: true })).toHaveValue('665.00')
})
