import { randomUUID } from 'node:crypto'

import { button } from './fixtures/ordering'
import { DESK, expect, goOffline, ok, openSection, test } from './fixtures/test'

const sheetOf = (page) => page.getByRole('dialog')

test("the home shows the team's day, and a sick agent's customers go to a colleague", async ({
  company,
  openApp,
}) => {
  const { orgId, agent, supervisor, backOffice } = company
  const colleague = await company.hire('colleague', 'agent', { supervisorId: supervisor.id })
  await company.addUser('stranger', 'agent')
  const visitDays = [1, 2, 3, 4, 5, 6, 7]
  await backOffice.send({
    customers: ['shop', 'kiosk'].map((id) => ({ id, visitDays, agentLogins: ['agent'] })),
  })
  const startedAt = new Date().toISOString()
  ok(await agent.post('/tracks', { orgId, shift: { id: randomUUID(), startedAt }, points: [] }))
  const call = { customerId: 'shop', startedAt, endedAt: startedAt }
  ok(await agent.upload('visit', agent.document(call)))
  ok(await agent.upload('order', agent.order()))
  const cash = { customerId: 'shop', method: 'cashRegister', amount: 50 }
  ok(await agent.upload('payment', agent.document(cash)))
  ok(await agent.post('/sync', { orgId, unsent: 0 }))

  const page = await openApp('supervisor')
  const row = page.getByTestId('member').filter({ hasText: 'On shift since' })
  await expect(page.getByTestId('member')).toHaveCount(3)
  await expect(row).toContainText(/Last contact .*Visits1 of 2Sales285.00Cash50.00/)
  await expect(page.getByTestId('sales-chart')).toContainText('285.00')
  await row.click()
  await expect(page.getByTestId('member-day')).toContainText('Payment · 50.00')
  await page.getByText('Customers', { exact: true }).last().click()
  await button(page, 'Reassign customers').click()
  await page.getByRole('checkbox', { name: 'Select all' }).click()
  await button(page, 'Assign 2 customers').click()
  await expect(sheetOf(page).getByRole('checkbox')).toHaveText([/agent/, /colleague/])
  await sheetOf(page).getByRole('checkbox', { name: 'colleague' }).click()
  await button(sheetOf(page), 'Assign').click()
  await expect(page.getByText('No customers here')).toBeVisible()
  expect(await colleague.ids('customers')).toEqual(['kiosk', 'shop'])
  expect(await agent.ids('customers')).toEqual([])

  await goOffline(page)
  await page.reload()
  await expect(row).toContainText(/Last contact .*Sales285.00/)
})

test('at a desk, documents are decided and a day of orders goes to a forwarder', async ({
  company,
  openApp,
}) => {
  const { orgId, admin, agent, forwarder } = company
  ok(await admin.patch(`/admin/organisations/${orgId}`, { backOffice: 'none' }))
  const undercut = agent.order({ lines: [{ productId: 'milk', qty: 1, price: '80.00' }] })
  const transfer = agent.document({ customerId: 'shop', method: 'bankTransfer', amount: 40 })
  ok(await agent.upload('order', agent.order()))
  ok(await agent.upload('order', undercut))
  ok(await agent.upload('payment', transfer))

  const page = await openApp('supervisor', DESK)
  await expect(page.getByTestId('member').first()).toContainText('Waits for you')
  await page.getByRole('button', { name: /Documents to approve/ }).click()
  const card = (text) => page.getByTestId('decision').filter({ hasText: text })
  await button(card('A price is better'), 'Approve').click()
  await button(card('Payment'), 'Decline').click()
  await button(sheetOf(page), 'Decline').click()
  await expect(page.getByText('Say what is wrong')).toBeVisible()
  await page.getByLabel('Reason').fill('Not in the statement')
  await button(sheetOf(page), 'Decline').click()
  await expect(page.getByTestId('decision')).toHaveCount(0)
  expect(await agent.row('payments', transfer.id)).toMatchObject({ error: 'Not in the statement' })

  await openSection(page, 'Assign deliveries')
  await page.getByRole('checkbox', { name: /1 January/ }).click()
  await expect(page.getByText('365.00')).toBeVisible()
  await button(page, 'Assign').click()
  await sheetOf(page)
    .getByRole('radio', { name: /forwarder/ })
    .click()
  await button(sheetOf(page), 'Assign').click()
  await expect(page.getByText('Every order has a forwarder')).toBeVisible()
  expect(await forwarder.rows('orders')).toHaveLength(2)
})

test('"Select all" takes the customers that the list has not read yet', async ({
  company,
  openApp,
}) => {
  const { agent, supervisor, backOffice } = company
  const colleague = await company.hire('colleague', 'agent', { supervisorId: supervisor.id })
  const ids = Array.from({ length: 100 }, (_, number) => `stall${number}`)
  await backOffice.send({ customers: ids.map((id) => ({ id, name: id, agentLogins: ['agent'] })) })

  const page = await openApp('supervisor')
  await openSection(page, 'Team')
  await button(page, 'Reassign customers').click()
  await page.getByPlaceholder('Search customers').fill('stall')
  const all = page.getByRole('checkbox', { name: 'Select all' })
  await expect(all).toContainText('100 customers')
  await all.click()
  await button(page, 'Assign 100 customers').click()
  for (const name of ['agent', 'colleague'])
    await sheetOf(page).getByRole('checkbox', { name }).click()
  await button(sheetOf(page), 'Assign').click()
  await expect.poll(() => colleague.ids('customers')).toEqual(ids.sort())
  expect(await agent.ids('customers')).toEqual(['shop'])
})

test('at a desk an admin syncs from home, reaches every filter and uploads plans', async ({
  company: _,
  openApp,
}) => {
  const page = await openApp('admin', DESK)
  await expect(button(page, 'Notifications')).toBeInViewport()
  await Promise.all([page.waitForResponse(/\/sync$/), button(page, 'Sync now').click()])

  await openSection(page, 'Users')
  await expect(page.getByRole('radio').last()).toBeInViewport({ ratio: 1 })

  await openSection(page, 'Plan')
  await button(page, 'Upload plans').click()
  await expect(page.getByRole('heading', { name: 'Sales plans' })).toBeVisible()
})
