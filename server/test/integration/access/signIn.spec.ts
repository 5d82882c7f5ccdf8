import { addMs, DAY_MS, MINUTE_MS } from '@sales/domain/rules/calendar'
import { describe, expect, test, vi } from 'vitest'
import { changeOrganisation } from '../../../src/features/admin/organisations'
import { startCompany } from '../../setup/company'
import { attemptSignIn, ok, PASSWORD } from '../../setup/people'
import { askForCode, beginSignIn, openSocket, startSecondServer } from '../../setup/signingIn'

const refresh = ({ request }, refreshToken) => request('POST', '/auth/refresh', { refreshToken })

describe('the code', () => {
  test('works once, for five minutes, for its own pending token', async () => {
    const { installation } = await startCompany()
    const first = await beginSignIn(installation, 'AGENT')
    expect(installation.messenger.sent.at(-1).text.match(/\d{6}/g)).toEqual([first.code])
    const second = await beginSignIn(installation, 'agent')
    if (first.code !== second.code) expect((await second.enter(first.code)).code).toBe('wrong_code')
    expect((await second.enter(second.code)).status).toBe(200)
    expect((await second.enter(second.code)).code).toBe('wrong_code')
    installation.advanceClock(5 * MINUTE_MS)
    expect((await first.enter(first.code)).code).toBe('wrong_code')
  })

  test('is not sent for a wrong password or an unknown login, which look alike', async () => {
    const { installation } = await startCompany()
    const sent = installation.messenger.sent.length
    const wrong = await askForCode(installation, 'agent', 'not the password')
    expect([wrong.status, wrong.code]).toEqual([401, 'invalid_credentials'])
    expect((await askForCode(installation, 'nobody')).body).toEqual(wrong.body)
    expect(installation.messenger.sent).toHaveLength(sent)
  })
})

test.each([
  { attempts: 'wrong passwords', password: 'not the password', allowed: 120, status: 401 },
  { attempts: 'codes', password: PASSWORD, allowed: 10, status: 200 },
])(
  'an account gets $allowed $attempts a minute, and holds up no other',
  async (limit) => {
    const { installation } = await startCompany()
    // The clock is held, so that the minute cannot run out however slow the hashing is.
    const moment = addMs(installation.now(), MINUTE_MS)
    const ask = (login, password) => {
      installation.setClock(moment)
      return askForCode(installation, login, password)
    }
    for (let count = 0; count < limit.allowed; count++) {
      expect((await ask('agent', limit.password)).status).toBe(limit.status)
    }
    expect((await ask('agent', PASSWORD)).code).toBe('rate_limited')
    ok(await ask('forwarder', PASSWORD))
    installation.advanceClock(2 * MINUTE_MS)
    ok(await askForCode(installation, 'agent'))
  },
  90_000,
)

describe('the lock', () => {
  test('counts across pending tokens, a restart and a second server, and lasts five minutes', async () => {
    const { installation } = await startCompany()
    const first = await beginSignIn(installation, 'agent')
    expect((await first.enter(first.wrong)).body.error.details).toEqual({ triesLeft: 2 })
    await installation.restart()
    const second = await beginSignIn(installation, 'agent')
    const other = await startSecondServer(installation)
    const onOther = await second.enter(second.wrong, other)
    await other.stop()
    expect(onOther.code).toBe('wrong_code')
    const third = await second.enter(second.wrong)
    expect([third.status, third.code, third.body.error.details.secondsLeft]).toEqual([
      429,
      'locked',
      300,
    ])
    expect((await second.enter(second.code)).code).toBe('locked')
    installation.advanceClock(4 * MINUTE_MS)
    expect((await askForCode(installation, 'agent')).code).toBe('locked')
    expect((await attemptSignIn(installation, 'forwarder')).status).toBe(200)
    installation.advanceClock(MINUTE_MS)
    expect((await attemptSignIn(installation, 'agent')).status).toBe(200)
  })

  test('gives parallel guesses no more tries', async () => {
    const { installation } = await startCompany()
    const { enter, wrong } = await beginSignIn(installation, 'agent')
    const replies = await Promise.all(Array.from({ length: 12 }, () => enter(wrong)))
    expect(replies.map(({ code }) => code).sort()).toEqual([
      ...Array(10).fill('locked'),
      'wrong_code',
      'wrong_code',
    ])
  })
})

describe('the device', () => {
  test('is the only one until an admin resets it', async () => {
    const { installation, admin, agent } = await startCompany()
    const refused = await attemptSignIn(installation, 'agent', 'tablet')
    expect([refused.status, refused.code, refused.body.accessToken]).toEqual([
      403,
      'device_not_registered',
      undefined,
    ])
    expect((await agent.get('/auth/me')).status).toBe(200)
    ok(await admin.post(`/admin/users/${agent.id}/reset-device`))
    expect((await attemptSignIn(installation, 'agent', 'tablet')).status).toBe(200)
    expect((await attemptSignIn(installation, 'agent')).code).toBe('device_not_registered')
  })

  test('is one of two that sign in at the same moment', async () => {
    const { installation, addUser } = await startCompany()
    await addUser('new', 'agent')
    const steps = [await beginSignIn(installation, 'new'), await beginSignIn(installation, 'new')]
    const replies = await Promise.all(
      steps.map(({ enter, code }, index) => enter(code, installation, `phone-${index}`)),
    )
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 403])
  })
})

describe('a session', () => {
  test('survives a lost refresh reply, and lasts 60 days from its last use', async () => {
    const { installation, agent } = await startCompany()
    ok(await refresh(installation, agent.refreshToken))
    const repeated = ok(await refresh(installation, agent.refreshToken))
    installation.advanceClock(59 * DAY_MS)
    const next = ok(await refresh(installation, repeated.refreshToken))
    expect((await refresh(installation, agent.refreshToken)).status).toBe(401)
    installation.advanceClock(59 * DAY_MS)
    const last = ok(await refresh(installation, next.refreshToken))
    installation.advanceClock(60 * DAY_MS)
    expect((await refresh(installation, last.refreshToken)).status).toBe(401)
  })

  test.each([
    [
      'deactivation',
      ({ admin, agent }) => admin.patch(`/admin/users/${agent.id}`, { active: false }),
    ],
    ['a device reset', ({ admin, agent }) => admin.post(`/admin/users/${agent.id}/reset-device`)],
    [
      'a new password',
      ({ admin, agent }) => admin.patch(`/admin/users/${agent.id}`, { password: 'another one' }),
    ],
    [
      "the user's own new password",
      ({ agent }) =>
        agent.post('/auth/password', { currentPassword: PASSWORD, password: 'another one' }),
    ],
  ])('ends at once, with its socket and any code under way, on %s', async (_name, act) => {
    const company = await startCompany()
    const { installation, agent } = company
    const socket = await openSocket(installation.url, agent)
    const pending = await beginSignIn(installation, 'agent')
    ok(await act(company))
    await vi.waitFor(() => expect(socket.connected).toBe(false))
    expect((await agent.get('/auth/me')).status).toBe(401)
    expect((await pending.enter(pending.code)).status).toBe(401)
    await expect(openSocket(installation.url, agent)).rejects.toThrow('unauthorized')
  })

  test('is not enough to change the password', async () => {
    const { agent } = await startCompany()
    const reply = await agent.post('/auth/password', {
      currentPassword: 'a guess',
      password: 'another one',
    })
    expect([reply.status, reply.code]).toEqual([422, 'wrong_password'])
    expect((await agent.get('/auth/me')).status).toBe(200)
  })
})

test('a lapsed organisation locks only itself, and with none left sign-in is refused', async () => {
  const { installation, admin, agent, orgId } = await startCompany()
  const second = ok(
    await admin.post('/admin/organisations', { name: 'Second', timeZone: 'UTC', currency: 'USD' }),
  )
  await changeOrganisation(installation.context, orgId, { subscriptionActive: false })
  expect((await admin.get(`/sync/products?orgId=${orgId}`)).code).toBe('subscription_inactive')
  expect(
    (await admin.patch(`/admin/organisations/${orgId}`, { subscriptionActive: true })).status,
  ).toBe(403)
  expect((await admin.get(`/sync/products?orgId=${second.id}`)).status).toBe(200)
  expect((await refresh(installation, agent.refreshToken)).code).toBe('subscription_inactive')
  expect((await attemptSignIn(installation, 'agent')).code).toBe('subscription_inactive')

  await changeOrganisation(installation.context, second.id, { subscriptionActive: false })
  const another = { name: 'Another', timeZone: 'UTC', currency: 'UZS' }
  expect((await admin.post('/admin/organisations', another)).code).toBe('subscription_inactive')
})

test("an admin's one-time code stands in for a messenger that is down, once and for 30 minutes", async () => {
  const { installation, admin, agent, orgId } = await startCompany()
  installation.messenger.failWith = () => ({ error_code: 502, description: 'Bad Gateway' })
  expect((await askForCode(installation, 'agent')).code).toBe('messenger_unavailable')
  const issue = async () => ok(await admin.post(`/admin/users/${agent.id}/one-time-code`)).code
  const code = await issue()
  const [first, second] = [
    await beginSignIn(installation, 'agent'),
    await beginSignIn(installation, 'agent'),
  ]
  expect((await first.enter(code)).status).toBe(200)
  expect((await second.enter(code)).code).toBe('wrong_code')
  const [entry] = ok(await admin.get(`/admin/audit?orgId=${orgId}`)).items
  expect(entry).toMatchObject({
    action: 'code_issued',
    actorName: 'admin',
    subjectId: agent.id,
    after: null,
  })
  await issue()
  installation.advanceClock(30 * MINUTE_MS)
  expect((await askForCode(installation, 'agent')).code).toBe('messenger_unavailable')
})
