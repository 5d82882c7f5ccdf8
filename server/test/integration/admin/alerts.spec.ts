import { MINUTE_MS } from '@sales/domain/rules/calendar'
import { expect, test } from 'vitest'
import { reportStalledExchanges } from '../../../src/features/admin/health'
import { startCompany } from '../../setup/company'
import { attemptSignIn, ok } from '../../setup/people'
import { beginSignIn } from '../../setup/signingIn'

const kindsOf = async (user) => (await user.rows('notifications')).map(({ kind }) => kind).sort()

test('admins alone hear of a refused device and of a lock, once each', async () => {
  const { installation, admin, supervisor } = await startCompany()
  await attemptSignIn(installation, 'agent', 'tablet')
  const { enter, wrong } = await beginSignIn(installation, 'agent')
  for (let tries = 0; tries < 4; tries++) await enter(wrong)
  expect(await kindsOf(admin)).toEqual(['device_refused', 'sign_in_locked'])
  expect(await kindsOf(supervisor)).toEqual([])
})

test('a stalled exchange is reported once, however long it lasts', async () => {
  const { installation, admin, agent } = await startCompany()
  ok(await agent.upload('order', agent.order()))
  for (const expected of [[], ['exchange_stalled'], ['exchange_stalled']]) {
    installation.advanceClock(20 * MINUTE_MS)
    await reportStalledExchanges(installation.context)
    expect(await kindsOf(admin)).toEqual(expected)
  }
})
