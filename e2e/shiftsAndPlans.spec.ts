import { dayIn, monthOf } from '@sales/domain/rules/calendar'

import { expect, goOffline, ok, openSection, test } from './fixtures/test'

const today = () => dayIn('Asia/Tashkent', new Date())
const northBy = (metres) => ({ latitude: 41.3 + metres / 111_195, longitude: 69.2, accuracy: 10 })
const button = (page, name) => page.getByRole('button', { name, exact: true })

test("acceptance 9: a shift's 300 m walk is on the supervisor's map", async ({
  company,
  openApp,
}) => {
  const phone = await openApp('agent', { permissions: ['geolocation'], geolocation: northBy(0) })
  const track = `/tracks?orgId=${company.orgId}&userId=${company.agent.id}&date=${today()}`
  await openSection(phone, 'Shift')
  await button(phone, 'Start shift').click()
  await expect.poll(async () => ok(await company.supervisor.get(track)).points.length).toBe(1)

  await goOffline(phone)
  await phone.context().setGeolocation(northBy(101))
  await expect(phone.getByText('1 point waits to be sent')).toBeVisible()
  await phone.reload()
  await openSection(phone, 'Shift')
  for (const [metres, waiting] of [
    [202, 2],
    [303, 3],
  ]) {
    await phone.context().setGeolocation(northBy(metres))
    await expect(phone.getByText(`${waiting} points wait to be sent`)).toBeVisible()
  }
  await button(phone, 'End shift').click()
  await button(
    phone.getByRole('dialog').or(phone.getByRole('alertdialog')).last(),
    'End shift',
  ).click()
  await expect(button(phone, 'Start shift')).toBeVisible()
  await phone.context().setGeolocation(northBy(900))
  await phone.context().setOffline(false)
  await expect(phone.getByText(/to be sent/)).toBeHidden()

  const desk = await openApp('supervisor')
  await openSection(desk, 'Team map')
  await expect(desk.getByTestId('track').first()).toContainText('303 m · 5 points')
  const drawn = await desk.getByTestId('track-line').getAttribute('points')
  expect(new Set(drawn.split(' ')).size).toBe(4)

  await goOffline(desk)
  await button(desk, 'Refresh').click()
  await expect(desk.getByText('The map needs connection')).toBeVisible()
  await expect(desk.getByTestId('track').first()).toContainText(/agent\d\d:\d\d–\d\d:\d\d/)
})

test('with location denied, a shift does not start', async ({ company, openApp }) => {
  const phone = await openApp('agent', { permissions: [] })
  await openSection(phone, 'Shift')
  await button(phone, 'Start shift').click()
  await expect(phone.getByText('A shift needs your location')).toBeVisible()
  await button(phone, 'Close').last().click()
  await expect(button(phone, 'Start shift')).toBeVisible()
  expect(await company.agent.rows('shifts')).toEqual([])
})

test('acceptance 10: 2,500 accepted of a target of 10,000 is 25%', async ({ company, openApp }) => {
  const { agent, backOffice } = company
  await backOffice.send({ contracts: [{ id: 'shop-contract', creditLimit: null }] })
  const order = agent.order({ lines: [{ productId: 'milk', qty: 25, price: '100.00' }] })
  ok(await agent.upload('order', order))
  await backOffice.accept(order)
  ok(await agent.upload('order', agent.order()))

  const desk = await openApp('admin')
  await openSection(desk, 'Plan')
  await desk.getByLabel('Whose plan').selectOption({ label: 'agent' })
  await button(desk, 'Set target').click()
  await button(desk, 'Save').click()
  await expect(desk.getByText('Enter an amount above 0')).toBeVisible()
  await desk.getByLabel('Target', { exact: true }).fill('10 000,00')
  await button(desk, 'Save').click()
  await expect(desk.getByTestId('plan-total')).toContainText('25%')
  await button(desk, 'Add a target').click()
  await desk.getByRole('dialog').getByText('Milk', { exact: true }).click()
  await desk.getByLabel('Target', { exact: true }).fill('5000')
  await button(desk, 'Save').click()
  await expect(desk.getByTestId('plan-line')).toContainText('50%')
  const month = monthOf(today())
  expect(await agent.rows('planTargets')).toMatchObject([{ month }, { month }])

  const phone = await openApp('agent')
  await goOffline(phone)
  await openSection(phone, 'Plan')
  await expect(phone.getByTestId('plan-total')).toContainText(
    /25%Target10,000.00\sUZSActual2,500.00\sUZSAwaiting an answer285.00/,
  )
  await expect(phone.getByTestId('plan-line')).toContainText('Milk50%')
  await expect(button(phone, 'Set target')).toBeHidden()
})
