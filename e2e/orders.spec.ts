import { button, draftOrder, openCard, shown, totalOn, typeQuantity } from './fixtures/ordering'
import { expect, goOffline, goOnline, ok, openSection, test } from './fixtures/test'

const documents = (page) => page.getByTestId('document').filter({ visible: true })
const status = (page, name) =>
  page.getByText(new RegExp(`^${name}$`, 'i')).filter({ visible: true })

test('a fresh install fills from the first sync and has no documents', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.agent.login)
  await openSection(page, 'Catalogue')
  await expect(page.getByTestId('offer')).toHaveText([/Milk.*M-1.*50/, /Творог/])
  await openCard(page)
  await button(page, 'New order').click()
  await expect(shown(page, 'Nothing ordered yet')).toBeVisible()
  await page.reload()
  await openSection(page, 'Documents')
  await expect(shown(page, 'No documents yet')).toBeVisible()
})

test('3 at 100.00 under a contract with 5% are 95.00 each and 285.00 in all', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.agent.login)
  await draftOrder(page, { Milk: 3 })
  await expect(page.getByTestId('line')).toContainText(
    /95\.00.*Wholesale 100\.00 − 5% \(contract D-17\)/,
  )
  await expect(totalOn(page)).toContainText('285.00')
  await expect(shown(page, /Credit left after this order: 715\.00/)).toBeVisible()
})

test('work done offline survives a reload, goes up by itself and is accepted', async ({
  company,
  openApp,
}) => {
  const page = await openApp('agent')
  await goOffline(page)
  await draftOrder(page, { Milk: 3, Творог: '6,5' })
  await expect(shown(page, /Only 5.kg in stock/)).toBeVisible()
  await page.getByLabel('Comment').fill('Back door')
  await button(page, 'Increase: Milk').click()
  await expect(totalOn(page)).toContainText('442.40')

  await page.reload()
  await openSection(page, 'Documents')
  await documents(page).click()
  await expect(page.getByLabel('Comment')).toHaveValue('Back door')
  await button(page, 'Post').click()
  await expect(shown(page, 'Saved on this device')).toBeVisible()

  await page.reload()
  await openSection(page, 'Documents')
  await expect(documents(page)).toContainText(/Queued.*442\.40/i)
  expect(await company.backOffice.waiting()).toEqual([])

  await goOnline(page)
  await expect(documents(page)).toContainText(/Sent/i, { timeout: 60_000 })
  const waiting = await company.backOffice.waiting()
  expect(waiting).toMatchObject([{ total: '442.40', comment: 'Back door' }])
  await company.backOffice.accept(waiting[0], { backOfficeNumber: 'ZK-7' })
  await expect(documents(page)).toContainText(/ZK-7.*Accepted/i)
})

test('with a debt of 900 and a limit of 1,000, an order of 200 is blocked', async ({
  company,
  openApp,
}) => {
  await company.backOffice.send({
    customers: [{ id: 'shop', debt: '900.00' }],
    contracts: [{ id: 'shop-contract', discountPct: 0 }],
  })
  const page = await openApp('agent')
  await draftOrder(page, { Milk: 2 })
  await expect(shown(page, /Over the credit limit by 100\.00/)).toBeVisible()
  await button(page, 'Post').click()
  await expect(page.getByTestId('credit-block')).toContainText(
    /1,000\.00.*900\.00.*200\.00.*Over by100\.00/,
  )
  expect(await company.backOffice.waiting()).toEqual([])
})

test('a rejected order shows its error, and is edited and posted again', async ({
  company: { backOffice },
  openApp,
}) => {
  const page = await openApp('agent')
  await draftOrder(page, { Milk: 3 })
  await button(page, 'Post').click()
  await expect(shown(page, 'Waiting for the back office')).toBeVisible()
  await backOffice.reject((await backOffice.waiting())[0], 'Only 2 are left')
  await expect(status(page, 'Rejected')).toBeVisible()

  await page.reload()
  await expect(page.getByRole('tab', { name: 'Documents (1)' })).toBeVisible()
  await openSection(page, 'Documents')
  await page.getByRole('radio', { name: 'Rejected' }).click()
  await documents(page).filter({ hasText: 'Only 2 are left' }).click()
  await button(page, 'Edit and post again').click()
  await typeQuantity(page, 'Milk', 2)
  await button(page, 'Post').click()
  await expect.poll(backOffice.waiting).toMatchObject([{ revision: 2, total: '190.00' }])
})

test('the editor hints at a tier, and says why the price fell once it is reached', async ({
  company,
  openApp,
}) => {
  await company.backOffice.send({
    specialPrices: [
      { id: 'ten', customerId: 'shop', productId: 'milk', price: '90.00', minQty: 10 },
    ],
  })
  const page = await openApp('agent')
  await draftOrder(page, { Milk: 9 })
  await expect(totalOn(page)).toContainText('855.00')
  await button(page, /Add 1.pcs to pay 90\.00/).click()
  await expect(page.getByTestId('line')).toContainText(
    /90\.00.*was 95\.00.*Special price from 10.pcs/,
  )
  await expect(totalOn(page)).toContainText('900.00')
})

test('an open draft is repriced by a sync, and shows what moved', async ({ company, openApp }) => {
  const page = await openApp('agent')
  await draftOrder(page, { Milk: 2, Творог: 1 })
  await company.backOffice.send({
    prices: [{ productId: 'milk', priceTypeId: 'wholesale', price: '120.00' }],
    deleted: { prices: ['curd:wholesale'] },
  })
  await expect(shown(page, 'Milk: 95.00 → 114.00')).toBeVisible()
  await expect(shown(page, /No price any more/)).toBeVisible()
  await expect(totalOn(page)).toContainText('228.00')
  await button(page, 'Remove: Творог').click()
  await button(page, 'Post').click()
  await expect.poll(company.backOffice.waiting).toMatchObject([{ total: '228.00', flags: [] }])
})

test('the usual order is posted in two taps from the card', async ({
  company: { agent, backOffice },
  openApp,
}) => {
  const lines = [
    { productId: 'milk', qty: 2, price: '95.00' },
    { productId: 'curd', qty: 1, price: '9.60' },
  ]
  for (const order of [agent.order({ lines }), agent.order({ lines })]) {
    ok(await agent.upload('order', order))
    await backOffice.accept(order)
  }
  await backOffice.send({
    prices: [{ productId: 'milk', priceTypeId: 'wholesale', price: '120.00' }],
    deleted: { products: ['curd'] },
  })
  const page = await openApp('agent')
  await openCard(page)
  await button(page, 'Usual order').click()
  await expect(shown(page, /No longer on sale/).locator('..')).toContainText('Творог')
  await button(page, 'Post').click()
  await expect
    .poll(backOffice.waiting)
    .toMatchObject([{ lines: [{ productId: 'milk', qty: 2, price: '114.00' }] }])
})

test('quantities typed into the catalogue make the chosen customer’s order', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.agent.login)
  await openSection(page, 'Catalogue')
  await button(page, /Choose a customer/).click()
  await page.getByRole('dialog').getByText('Corner Shop').click()
  await button(page, 'Increase: Milk').click({ clickCount: 4 })
  await expect(totalOn(page)).toContainText('380.00')
  await button(page, 'Open order').click()
  await button(page, 'Delete draft').click()
  await button(page, 'Delete').click()
  await expect(page.getByRole('textbox', { name: 'Milk', exact: true })).toHaveValue('0')
})

test('the same mark code twice is refused, and the quantity stays 1', async ({
  company,
  openApp,
}) => {
  await company.backOffice.send({
    products: [{ id: 'milk', isMarked: true, barcodes: ['4006381333931'] }],
  })
  const page = await openApp('agent')
  await openCard(page)
  await button(page, 'New order').click()
  await button(page, 'Scan').click()
  const field = page.getByRole('dialog').getByRole('textbox')
  for (const message of [/Milk: 1.pcs/, /already in the order/]) {
    await field.fill('010400638133393121AAAAAA93abcd')
    await field.press('Enter')
    await expect(page.getByTestId('scan-message')).toContainText(message)
  }
  await button(page, 'Done').click()
  await expect(button(page, '1 code')).toBeVisible()
  await expect(totalOn(page)).toContainText('95.00')
})
