import { addMs, dayIn } from '@sales/domain/rules/calendar'
import { ok, startCompany } from '@sales/server/test/company'
import { expect, test } from 'vitest'

import { endShift, recordFixes, startShift } from '../../src/storage/commands/shift'
import { openShift } from '../../src/storage/queries/shift'
import { startPhone } from '../setup/phone'

const METRES_PER_DEGREE = 111_195

async function startAgent() {
  const company = await startCompany()
  const { installation, supervisor, agent, orgId } = company
  const phone = await (await startPhone(installation)).signIn('agent')
  const fix = (metres, accuracyM = 10) => ({
    ts: installation.now().toISOString(),
    lat: 41.3 + metres / METRES_PER_DEGREE,
    lon: 69.2,
    accuracyM,
  })
  return {
    ...{ ...company, phone, fix },
    /** One sample every ten seconds. */
    async walk(...positions) {
      for (const metres of positions) {
        installation.advanceClock(10_000)
        await recordFixes(phone.workspace, [fix(metres)])
      }
    },
    async metresOnServer() {
      const days = new Set(
        [-86_400_000, 0].map((ms) => dayIn('Asia/Tashkent', addMs(installation.now(), ms))),
      )
      const points = []
      for (const date of days) {
        points.push(
          ...ok(await supervisor.get(`/tracks?orgId=${orgId}&userId=${agent.id}&date=${date}`))
            .points,
        )
      }
      return points.map(({ lat }) => Math.round((lat - 41.3) * METRES_PER_DEGREE))
    },
  }
}

test('a shift worked offline survives a killed app, and its points go once and are deleted', async () => {
  const { phone, supervisor, walk, fix, metresOnServer } = await startAgent()
  phone.network.setOffline(true)
  expect(await recordFixes(phone.workspace, [fix(-500)])).toBe(false)
  await startShift(phone.workspace)
  await startShift(phone.workspace)
  await walk(0, 50, 101)
  await phone.relaunch()
  await recordFixes(phone.workspace, [fix(900, 500)])
  await walk(150, 202, 202, 202, 202, 202, 202, 203)
  await endShift(phone.workspace)
  await walk(600)
  expect(await openShift(phone.workspace)).toBeNull()

  phone.network.setOffline(false)
  phone.network.fateOf = ({ path }) => (path === '/tracks' ? 'lose_reply' : 'pass')
  await phone.sync()
  expect(await phone.rows('trackPoints')).toHaveLength(4)
  phone.network.fateOf = () => 'pass'
  await phone.sync()
  expect(await metresOnServer()).toEqual([0, 101, 202, 203])
  expect(await supervisor.rows('shifts')).toMatchObject([{ endedAt: expect.any(String) }])
  for (const table of ['trackPoints', 'outbox', 'ownShifts'])
    expect(await phone.rows(table)).toEqual([])
})

test('a pulled row that is older than the end does not reopen the shift', async () => {
  const { phone } = await startAgent()
  await startShift(phone.workspace)
  await phone.engine.upload()
  await endShift(phone.workspace)
  await phone.engine.pull()
  expect(await phone.rows('shifts')).toMatchObject([{ endedAt: null }])
  expect(await openShift(phone.workspace)).toBeNull()
})

test('points gather for three minutes, and the filter remembers an uploaded point', async () => {
  const { phone, walk, metresOnServer } = await startAgent()
  await startShift(phone.workspace)
  await walk(0)
  await phone.engine.upload()
  await walk(20, 120)
  await phone.engine.upload()
  expect(await metresOnServer()).toEqual([0])
  await walk(...Array(18).fill(120))
  await phone.engine.upload()
  expect(await metresOnServer()).toEqual([0, 120, 120, 120, 120])
})

test('a long day offline goes up in batches behind one outbox entry', async () => {
  const { phone, installation, fix, metresOnServer } = await startAgent()
  await startShift(phone.workspace)
  for (let step = 0; step < 1100; step++) {
    installation.advanceClock(1000)
    await recordFixes(phone.workspace, [fix(step * 101)])
  }
  expect(await phone.rows('outbox')).toHaveLength(1)
  const sizes = []
  phone.network.fateOf = ({ path, body }) => {
    if (path === '/tracks') sizes.push(JSON.parse(body).points.length)
    return 'pass'
  }
  await phone.sync()
  expect(sizes.slice(-3)).toEqual([500, 500, 100])
  expect(await metresOnServer()).toHaveLength(1100)
})

test("a shift waits for its owner through a sign-out, and is nobody else's", async () => {
  const { phone, walk, fix, metresOnServer } = await startAgent()
  await startShift(phone.workspace)
  await walk(0)
  await phone.session.signOut()
  await phone.signIn('forwarder')
  expect(await recordFixes(phone.workspace, [fix(300)])).toBe(false)
  await phone.sync()
  expect(await metresOnServer()).toEqual([])
  await phone.session.signOut()
  await phone.signIn('agent')
  await phone.sync()
  expect(await openShift(phone.workspace)).not.toBeNull()
  expect(await metresOnServer()).toEqual([0])
})

test('a shift begun on a lost phone can be ended on the next', async () => {
  const { phone, installation, supervisor } = await startAgent()
  await startShift(phone.workspace)
  await phone.sync()
  const next = await (await startPhone(installation)).signIn('agent')
  await endShift(next.workspace)
  await next.sync()
  expect(await supervisor.rows('shifts')).toMatchObject([{ endedAt: expect.any(String) }])
})
