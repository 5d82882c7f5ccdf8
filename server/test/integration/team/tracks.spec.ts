import { randomUUID } from 'node:crypto'
import { addMs, DAY_MS, MINUTE_MS } from '@sales/domain/rules/calendar'
import { expect, test } from 'vitest'
import { runDueJobs } from '../../../src/services/jobs'
import { ok, startCompany } from '../../setup/company'

// 23:00 on 10 March in Tashkent.
const START = '2031-03-10T18:00:00.000Z'
const after = (minutes) => addMs(START, minutes * MINUTE_MS)
const point = (minutes) => ({
  ts: after(minutes),
  lat: 41.311081 + minutes / 1000,
  lon: 69.240562,
  accuracyM: 8,
})

async function startTracking() {
  const company = await startCompany()
  const { orgId, agent, supervisor } = company
  const shift = { id: randomUUID(), startedAt: START }
  return {
    ...{ ...company, shift },
    send: (points, fields = {}, by = agent) =>
      by.post('/tracks', { orgId, shift: { ...shift, ...fields }, points }),
    read: (date = '2031-03-10', by = supervisor, userId = agent.id) =>
      by.get(`/tracks?orgId=${orgId}&userId=${userId}&date=${date}`),
  }
}

test("points are kept once, within the shift, by the organisation's day", async () => {
  const { send, read } = await startTracking()
  const points = [-1, 59, 0, 0, 60, 91].map(point)
  expect(ok(await send(points, { endedAt: after(90) }))).toEqual({ stored: 3, dropped: 2 })
  expect(ok(await send(points, { endedAt: after(90) })).stored).toBe(0)
  expect(ok(await read()).points).toMatchObject([point(0), point(59)])
  expect(ok(await read('2031-03-11')).points).toMatchObject([point(60)])
})

test('an ended shift is never reopened or stretched, and a new one closes one left open', async () => {
  const { send, read, supervisor, shift } = await startTracking()
  ok(await send([point(1), point(20)]))
  ok(await send([], { endedAt: after(10) }))
  ok(await send([point(30)]))
  ok(await send([point(31)], { endedAt: after(50) }))
  expect((await supervisor.row('shifts', shift.id)).endedAt).toBe(after(10))
  expect(ok(await read()).points).toMatchObject([point(1)])

  const [lost, next] = [randomUUID(), randomUUID()]
  ok(await send([], { id: lost, startedAt: after(100) }))
  ok(await send([], { id: next, startedAt: after(200) }))
  expect((await supervisor.row('shifts', lost)).endedAt).toBe(after(200))
  expect((await supervisor.row('shifts', next)).endedAt).toBeNull()
})

test('points move no change counter', async () => {
  const { send, supervisor, orgId } = await startTracking()
  const head = async () => ok(await supervisor.post('/sync', { orgId })).head
  const beforeShift = await head()
  ok(await send([point(0)]))
  const duringShift = await head()
  ok(await send([point(1), point(2)]))
  expect(duringShift).not.toBe(beforeShift)
  expect(await head()).toBe(duringShift)
})

test('a track and a last contact are seen within the team only', async () => {
  const { send, read, hire, admin, supervisor, agent, forwarder, orgId } = await startTracking()
  const rival = await hire('rival', 'supervisor')
  ok(await send([point(0)]))
  for (const reader of [agent, admin])
    expect(ok(await read(undefined, reader)).points).toHaveLength(1)
  for (const reader of [rival, forwarder]) expect((await read(undefined, reader)).status).toBe(404)
  expect((await send([point(1)], {}, forwarder)).status).toBe(409)
  expect((await send([], { id: randomUUID() }, supervisor)).status).toBe(403)

  ok(await agent.post('/sync', { orgId, unsent: 2 }))
  const list = async (by, path) =>
    ok(await by.get(`/team/${path}?orgId=${orgId}&date=2031-03-10`)).items
  expect(await list(supervisor, 'contacts')).toMatchObject([{ userId: agent.id, unsent: 2 }])
  expect(await list(rival, 'contacts')).toEqual([])
  expect(await list(rival, 'tracks')).toEqual([])
})

test("the overview thins a long track but measures all of it, and has the day's visits", async () => {
  const { send, installation, supervisor, agent, orgId } = await startTracking()
  ok(await send(Array.from({ length: 1001 }, (_, index) => point(index / 20))))
  const visit = {
    customerId: 'shop',
    startedAt: after(5),
    endedAt: after(9),
    geo: { lat: 41.3, lon: 69.2 },
  }
  await installation.context.store.write(orgId, (org) =>
    org.put('visits', [
      { ...visit, id: 'v', authorId: agent.id, createdAt: after(9), postedDay: '2031-03-10' },
    ]),
  )
  const { items } = ok(await supervisor.get(`/team/tracks?orgId=${orgId}&date=2031-03-10`))
  const track = items.find(({ userId }) => userId === agent.id)
  expect(track).toMatchObject({ pointCount: 1001, metres: 5560, visits: [visit] })
  expect(track.points.length).toBeLessThanOrEqual(120)
})

test('bad tracks are refused and store nothing', async () => {
  const { send, read, agent } = await startTracking()
  const replies = [
    await send([point(0), { ...point(1), lat: 91 }]),
    await send([{ ...point(1), ts: 'noon' }]),
    await send([], { endedAt: after(-1) }),
    await send(Array(5001).fill(point(0))),
    await read('2031-02-30'),
    await read('9999-12-31'),
  ]
  expect(replies.map(({ status }) => status)).toEqual(Array(6).fill(422))
  expect(await agent.rows('shifts')).toEqual([])
})

test('points are deleted after 90 days', async () => {
  const { send, installation } = await startTracking()
  ok(await send([point(0), point(30)]))
  installation.setClock(addMs(after(15), 90 * DAY_MS))
  await runDueJobs(installation.context)
  const kept = await installation.context.db.selectFrom('trackPoints').select('ts').execute()
  expect(kept).toEqual([{ ts: after(30) }])
})
