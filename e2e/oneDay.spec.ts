import { typeQuantity } from './fixtures/ordering'
import {
  DESK,
  enterCode,
  enterPassword,
  expect,
  goOffline,
  goOnline,
  ok,
  openSection,
  PASSWORD,
  test,
  waitForData,
} from './fixtures/test'
import { IN_THE_FIELD, onTodaysRoute, shown, tap, today } from './fixtures/workday'

const CHAT_ID = 4242

/** A reload is the shortest way home from any depth. */
const goHome = (page) => page.reload()

test('one day across four browsers, from an invite to the cash hand-in', async ({
  company,
  installation,
  openApp,
  openBrowser,
}) => {
  test.setTimeout(300_000)
  const { backOffice, orgId } = company
  const { messenger } = installation
  const admin = await openApp('admin', DESK)
  const supervisor = await openApp('supervisor')
  const forwarder = await openApp('forwarder', IN_THE_FIELD)

  const agent = await test.step('the admin invites an agent', async () => {
    await openSection(admin, 'Users')
    await tap(admin, 'New user')
    await admin.getByLabel('Full name').fill('Dilnoza Karimova')
    await admin.getByLabel('Login', { exact: true }).fill('dilnoza')
    await admin.getByLabel('Password', { exact: true }).fill(PASSWORD)
    await admin.getByLabel('Manager').selectOption({ label: 'supervisor' })
    await tap(admin, 'Save')
    await admin.getByRole('button', { name: /^Invite/ }).click()
    const [link, token] = /http\S+\/invite\/([\w-]+)/.exec(
      await admin.getByTestId('invite-link').innerText(),
    )
    await tap(admin, 'Close')

    const { id: agentId } = (await company.admin.rows('users')).find(
      ({ login }) => login === 'dilnoza',
    )
    const targets = [
      { agentId, month: today().slice(0, 7), kind: 'total', targetAmount: '3800.00' },
    ]
    ok(await company.admin.post('/admin/plan-targets', { orgId, targets }))
    await backOffice.send({
      customers: [{ id: 'shop', debt: '40.00', agentLogins: ['dilnoza'], ...onTodaysRoute }],
    })

    const page = await openBrowser(link, IN_THE_FIELD)
    messenger.receive(CHAT_ID, `/start ${token}`)
    await expect
      .poll(() => messenger.sent.some(({ chatId }) => chatId === String(CHAT_ID)))
      .toBe(true)
    await page.getByRole('link', { name: /this browser/ }).click()
    await enterPassword(page, 'dilnoza')
    await enterCode(page, () => messenger.lastCode(String(CHAT_ID)))
    await waitForData(page)
    return page
  })

  await test.step('the agent visits, collects an old debt of 40 and orders 10 at 95', async () => {
    await tap(agent, 'Start shift')
    await expect(agent.getByText(/^On shift since/)).toBeVisible()
    await tap(agent, 'Start visit')
    await tap(agent, 'Payment')
    await agent.getByRole('button', { name: /^The whole debt/ }).click()
    await tap(agent, 'Post')
    await expect(shown(agent, 'payment-amount')).toHaveText('40.00 UZS')
    await tap(agent, 'Back')
    await tap(agent, 'New order')
    await agent.getByLabel('Delivery date').fill(today())
    await tap(agent, 'Add products')
    await typeQuantity(agent, 'Milk', 10)
    await expect(shown(agent, 'total')).toHaveText('950.00 UZS')
    await tap(agent, 'Post')
    await expect.poll(backOffice.waiting).toMatchObject([{ amount: '40.00' }, { total: '950.00' }])
    await tap(agent, 'Back')
    await tap(agent, 'End visit')
    await expect(agent.getByText('Visit recorded')).toBeVisible()
    for (const document of await backOffice.waiting()) await backOffice.accept(document)
    await goHome(agent)
    await expect(shown(agent, 'plan-progress')).toContainText('25%')
  })

  await test.step('the supervisor assigns the order', async () => {
    await openSection(supervisor, 'Assign deliveries')
    await supervisor.getByRole('checkbox', { name: /Corner Shop/ }).click()
    await tap(supervisor, 'Assign')
    await supervisor.getByRole('radio', { name: /forwarder/ }).click()
    await tap(supervisor, 'Assign')
    await expect(shown(forwarder, 'stops-left')).toContainText(/Stops left\s*1/)
    await expect(shown(forwarder, 'to-collect')).toContainText('950.00')
  })

  await test.step('the forwarder delivers 8 of 10 offline and collects', async () => {
    await goOffline(forwarder)
    await tap(forwarder, 'Start shift')
    await expect(forwarder.getByText(/^On shift since/)).toBeVisible()
    await forwarder
      .getByRole('button', { name: /Corner Shop/ })
      .first()
      .click()
    await tap(forwarder, 'Deliver in part')
    await typeQuantity(forwarder, 'Milk', 8)
    await tap(forwarder, 'Damaged')
    await tap(forwarder, 'Confirm delivery')
    await tap(forwarder, 'Take payment')
    await expect(forwarder.getByLabel('Amount', { exact: true })).toHaveValue('760.00')
    await tap(forwarder, 'Post')
    await expect(shown(forwarder, 'payment-amount')).toHaveText('760.00 UZS')
    await goHome(forwarder)
    await expect(shown(forwarder, 'unsent')).toContainText('2 queued')
    await expect(shown(forwarder, 'cash-on-hand')).toContainText('760.00')
    expect(await backOffice.waiting()).toEqual([])

    await goOnline(forwarder)
    await expect
      .poll(backOffice.waiting, { timeout: 60_000 })
      .toMatchObject([{ lines: [{ qty: 8 }], reason: 'Damaged' }, { amount: '760.00' }])
    await goHome(admin)
    await expect(shown(admin, 'waiting-for-back-office')).toContainText(/\D2\D/)
    await expect(shown(admin, 'active-users')).toContainText(/\D5\D/)
    for (const document of await backOffice.waiting()) await backOffice.accept(document)
  })

  await test.step('700 of the 760 is handed in', async () => {
    await goHome(supervisor)
    await expect(shown(supervisor, 'team-cash')).toContainText('800.00')
    await shown(supervisor, 'member').filter({ hasText: 'forwarder' }).click()
    await shown(supervisor, 'member-cash').click()
    await expect(shown(supervisor, 'day-summary')).toContainText(
      /Cash register\s*1 payment\s*760\.00/,
    )
    await tap(supervisor, 'Take in cash')
    await supervisor.getByLabel('Received').fill('700')
    await tap(supervisor, 'Confirm hand-in')
    await expect(shown(supervisor, 'settlement')).toContainText(/700\.00.*60\.00.UZS short/)
    await goHome(supervisor)
  })

  await test.step('every home shows the day', async () => {
    await expect(shown(agent, 'plan-progress')).toContainText(/20%.*760\.00 of 3,800\.00/)
    await expect(shown(agent, 'orders-today')).toContainText(/760\.00.*1 order today/)
    await expect(shown(agent, 'cash-on-hand')).toContainText('40.00')
    await expect(shown(agent, 'route')).toContainText(/1 of 1 visited.*Order taken/)

    await expect(shown(forwarder, 'stops-left')).toContainText('Delivered 1 of 1')
    await expect(shown(forwarder, 'cash-on-hand')).toContainText(/\D60\.00/)

    await expect(shown(supervisor, 'team-on-shift')).toContainText('2 of 3')
    await expect(shown(supervisor, 'team-sales')).toContainText('760.00')
    await expect(shown(supervisor, 'team-cash')).toContainText('100.00')
    await expect(shown(supervisor, 'team-plan')).toContainText('20%')
    await expect(shown(supervisor, 'member').filter({ hasText: 'Dilnoza' })).toContainText('1 of 1')

    expect((await company.admin.row('customers', 'shop')).debt).toBe('0.00')
  })
})
