import { DAY_MS } from '@sales/domain/rules/calendar'
import { changeOrganisation } from '@sales/server/features/admin/organisations'
import { ok, startCompany } from '@sales/server/test/company'
import { expect, test } from 'vitest'

import { anyReply } from '../../src/services/api/serverClient'
import { draftOrder, queueOrder } from '../setup/orders'
import { startPhone } from '../setup/phone'

async function agentsPhone(options = {}) {
  const company = await startCompany()
  const phone = await (await startPhone(company.installation, options)).signIn('agent')
  return { ...company, phone, state: () => phone.session.state.getState() }
}

function rowsInFile({ sqlite }, table) {
  const names = sqlite.prepare(
    `select name from sqlite_schema where type = 'table' and name like ?`,
  )
  return names
    .all(`%:${table}`)
    .flatMap(({ name }) => sqlite.prepare(`select * from "${name}"`).all())
}

test('the next person neither sees nor sends a queued order; its author later does', async () => {
  const { phone, backOffice, addUser } = await agentsPhone()
  await addUser('colleague', 'agent')
  const [queued, draft] = [await queueOrder(phone), await draftOrder(phone)]
  await phone.session.signOut()
  expect(rowsInFile(phone, 'customers')).toEqual([])
  expect(rowsInFile(phone, 'prices')).toEqual([])

  await phone.signIn('colleague')
  await phone.sync()
  expect(await phone.ids('orders')).toEqual([])
  expect(await backOffice.waiting()).toEqual([])

  await phone.session.signOut()
  await phone.signIn('agent')
  await phone.sync()
  expect(await backOffice.waiting()).toMatchObject([{ id: queued, authorLogin: 'agent' }])
  expect(await phone.ids('orders')).toEqual([queued, draft].sort())
})

test('no signal never signs out, and a refresh whose reply was lost is repeated', async () => {
  const { phone, installation, state, backOffice } = await agentsPhone()
  installation.advanceClock(7 * DAY_MS)
  const id = await queueOrder(phone)
  phone.network.fateOf = ({ path }) => (path === '/auth/refresh' ? 'lose_reply' : 'pass')
  await phone.sync()
  await phone.relaunch()
  expect(state().profile.user.login).toBe('agent')

  phone.network.fateOf = () => 'pass'
  await phone.sync()
  expect(await backOffice.waiting()).toMatchObject([{ id }])
})

test('a refused refresh returns to sign-in, and the work stays', async () => {
  const { phone, admin, agent, state } = await agentsPhone()
  const [queued, draft] = [await queueOrder(phone), await draftOrder(phone)]
  ok(await admin.post(`/admin/users/${agent.id}/reset-device`))
  await phone.sync()
  await expect.poll(state).toMatchObject({ profile: null, endedBy: 'unauthorized' })

  await phone.signIn('agent')
  expect((await phone.rows('orders')).map(({ id, status }) => [id, status]).sort()).toEqual(
    [
      [queued, 'queued'],
      [draft, 'draft'],
    ].sort(),
  )
})

test('a lapsed subscription signs out and keeps the queue until it is renewed', async () => {
  const { phone, installation, orgId, state, backOffice } = await agentsPhone()
  const subscribe = (subscriptionActive) =>
    changeOrganisation(installation.context, orgId, { subscriptionActive })
  const id = await queueOrder(phone)
  await subscribe(false)
  await phone.sync()
  await expect.poll(state).toMatchObject({ profile: null, endedBy: 'subscription_inactive' })

  await subscribe(true)
  await phone.signIn('agent')
  await phone.sync()
  expect(await backOffice.waiting()).toMatchObject([{ id }])
})

test('an open phone takes on a new role and a new customer by itself', async () => {
  const { phone, admin, agent, state, backOffice } = await agentsPhone({ live: true })
  const soon = { timeout: 20_000 }
  await backOffice.send({ customers: [{ id: 'kiosk', agentLogins: ['agent'] }] })
  await expect.poll(() => phone.ids('customers'), soon).toEqual(['kiosk', 'shop'])

  ok(await admin.patch(`/admin/users/${agent.id}`, { role: 'forwarder' }))
  await expect.poll(() => state().engine.connected.me.role, soon).toBe('forwarder')
  await expect.poll(() => phone.ids('prices'), soon).toEqual([])
  await expect
    .poll(() => phone.rows('products'), soon)
    .toMatchObject([{ basePrice: null }, { basePrice: null }])
})

test('a request under way outlives a change of settings, but not signing out', async () => {
  const { phone, admin, orgId, state } = await agentsPhone()
  async function askSlowly() {
    let arrive, release
    const arrived = new Promise((resolve) => (arrive = resolve))
    phone.network.fateOf = ({ path }) =>
      path === '/health' ? new Promise((resolve) => arrive((release = resolve))) : 'pass'
    const answer = phone.workspace.api.isReachable()
    await arrived
    return () => (release('pass'), answer)
  }

  const first = await askSlowly()
  ok(await admin.patch(`/admin/organisations/${orgId}`, { name: 'Renamed' }))
  await phone.session.refreshProfile()
  expect(state().engine.connected.organisation.name).toBe('Renamed')
  expect(await first()).toBe(true)

  const second = await askSlowly()
  await phone.session.signOut()
  expect(await second()).toBe(false)
})

test('a screen and the engine share one renewal, which does not hold up a stop', async () => {
  const { phone, installation, orgId } = await agentsPhone()
  installation.advanceClock(DAY_MS)
  const renewals = []
  phone.network.fateOf = ({ path }) =>
    path === '/auth/refresh' ? new Promise((resolve) => renewals.push(resolve)) : 'pass'
  const asked = phone.workspace.api.get('/auth/me', {}, anyReply)
  const pulled = phone.engine.pull()
  await expect.poll(() => renewals.length).toBe(1)

  await phone.session.chooseOrganisation(orgId)
  await pulled
  renewals[0]('pass')
  expect(await asked).toMatchObject({ user: { login: 'agent' } })
  expect(renewals).toHaveLength(1)
})

test('what is queued in one organisation goes up while another is on screen', async () => {
  const { phone, admin, agent, orgId, backOffice } = await agentsPhone()
  const second = ok(
    await admin.post('/admin/organisations', { name: 'Second', timeZone: 'UTC', currency: 'USD' }),
  ).id
  ok(await admin.patch(`/admin/users/${agent.id}`, { orgIds: [orgId, second] }))
  await phone.session.refreshProfile()
  const id = await queueOrder(phone)

  await phone.session.chooseOrganisation(second)
  await phone.session.syncOnce()
  expect(await phone.ids('orders')).toEqual([])
  expect(await phone.ids('products')).toEqual([])
  expect(await backOffice.waiting()).toMatchObject([{ id }])
})
