import { DAY_MS, MINUTE_MS } from '@sales/domain/rules/calendar'
import { expect, test } from 'vitest'
import { forgetOldSyncLog } from '../../../src/features/admin/syncLog'
import { startCompany } from '../../setup/company'
import { foundCompany, ok } from '../../setup/people'

const healthOf = async ({ admin, orgId }) => ok(await admin.get(`/admin/health?orgId=${orgId}`))
const logOf = async ({ admin, orgId }, filter = '') =>
  ok(await admin.get(`/admin/sync-log?orgId=${orgId}${filter}`)).items

test("health shows the back office's backlog, and a stall once it has been silent for half an hour", async () => {
  const company = await startCompany()
  const { installation, agent, backOffice } = company
  ok(await agent.upload('order', agent.order()))
  expect((await healthOf(company)).backOffice).toMatchObject({
    waiting: 1,
    stalled: false,
    hasKey: true,
  })
  installation.advanceClock(31 * MINUTE_MS)
  expect((await healthOf(company)).backOffice.stalled).toBe(true)
  const [order] = await backOffice.waiting()
  expect((await healthOf(company)).backOffice.stalled).toBe(false)
  await backOffice.accept(order)
  expect((await healthOf(company)).backOffice).toMatchObject({ waiting: 0, oldestWaitingAt: null })
})

test('health shows what a phone reports as unsent, and since when', async () => {
  const company = await startCompany()
  const { installation, agent, orgId } = company
  async function report(unsent) {
    ok(await agent.post('/sync', { orgId, unsent }))
    return (await healthOf(company)).devices.find(({ id }) => id === agent.id)
  }
  const { unsentSince, lastContactAt } = await report(2)
  expect(unsentSince).toBe(lastContactAt)
  installation.advanceClock(5 * MINUTE_MS)
  expect(await report(3)).toMatchObject({ deviceId: 'phone-agent', unsent: 3, unsentSince })
  expect(await report(0)).toMatchObject({ unsent: 0, unsentSince: null })
})

test('the sync log holds changes and refusals, counts repeats, skips polls and keeps 30 days', async () => {
  const company = await startCompany()
  const { installation, agent, backOffice } = company
  installation.setClock(new Date(Date.now() + DAY_MS).toISOString().replace(/:.*/, ':00:00Z'))
  await backOffice.waiting()
  const overLimit = agent.order({ lines: [{ productId: 'milk', qty: 20, price: '95.00' }] })
  await agent.upload('order', overLimit)
  await agent.upload('order', overLimit)
  await backOffice.exchange('POST', 'changes', { products: [{ id: 'x' }] })
  expect(await logOf(company)).toMatchObject([
    { source: 'backOffice', action: 'changes', errorCode: 'invalid' },
    { source: 'phone', action: 'order', userName: 'agent', errorCode: 'credit_limit', times: 2 },
    { source: 'backOffice', action: 'changes', error: null, syncCounts: { created: 12 } },
  ])
  expect(await logOf(company, '&errorsOnly=true&source=backOffice')).toHaveLength(1)
  installation.advanceClock(29.5 * DAY_MS)
  await forgetOldSyncLog(installation.context)
  expect(await logOf(company)).toHaveLength(2)
})

test("an outsider's refused upload stays out of the log", async () => {
  const company = await startCompany()
  const outsider = await (
    await foundCompany(company.installation, 'other')
  ).hire('outsider', 'agent')
  expect((await outsider.upload('order', outsider.order({ orgId: company.orgId }))).status).toBe(
    404,
  )
  expect(await logOf(company, '&errorsOnly=true')).toEqual([])
})
