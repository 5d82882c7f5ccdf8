import { expect, test } from 'vitest'
import { foundCompany, ok, startCompany } from '../../setup/company'
import { handInOf, onHand, paymentOf, posted, writeOffOf } from '../../setup/workday'

const cashAudit = ({ installation }) =>
  installation.context.db
    .selectFrom('auditLog')
    .selectAll()
    .where('action', 'like', 'cash%')
    .orderBy('position')
    .execute()

test('cash outlives rejections, edits and deletion, counts once, and goes only by a write-off', async () => {
  const company = await startCompany()
  const { agent, supervisor, backOffice, orgId } = company
  await posted(agent, 'payment', paymentOf(agent, '7.00', { method: 'nonCash' }))
  let payment = await posted(agent, 'payment', paymentOf(agent, '50.00'))
  await posted(agent, 'payment', payment)
  expect(await supervisor.post('/cash/write-offs', writeOffOf(payment))).toMatchObject({
    status: 409,
  })

  for (const [changes, expected] of [
    [{}, '50.00'],
    [{ amount: '30.00' }, '50.00'],
    [{ amount: '60.00' }, '60.00'],
    [{ method: 'bankTransfer' }, '60.00'],
  ]) {
    await backOffice.reject(payment)
    payment = await posted(agent, 'payment', {
      ...payment,
      ...changes,
      revision: payment.revision + 1,
    })
    expect(await onHand(agent)).toBe(expected)
  }
  await backOffice.reject(payment)
  ok(await agent.post(`/documents/${payment.id}/discard`, { orgId }))
  expect(await onHand(agent)).toBe('60.00')
  const kept = company.installation.context.db
    .selectFrom('revisions')
    .select('item')
    .where('id', '=', payment.id)
    .orderBy('revision')
  expect((await kept.execute()).map(({ item }) => item.amount)).toEqual([
    '50.00',
    '50.00',
    '30.00',
    '60.00',
    '60.00',
  ])

  const writeOff = writeOffOf(payment)
  ok(await supervisor.post('/cash/write-offs', writeOff))
  ok(await supervisor.post('/cash/write-offs', writeOff))
  expect((await supervisor.post('/cash/write-offs', writeOffOf(payment))).status).toBe(409)
  expect(await onHand(agent)).toBe('0.00')
  expect(await cashAudit(company)).toMatchObject([
    {
      action: 'cash_written_off',
      actorId: supervisor.id,
      after: { writtenOff: '60.00', note: 'Mistake' },
    },
  ])
})

test('of a payment edited downwards, only the difference is written off', async () => {
  const { agent, supervisor, backOffice } = await startCompany()
  const typo = await posted(agent, 'payment', paymentOf(agent, '500.00'))
  await backOffice.reject(typo)
  const mended = await posted(agent, 'payment', { ...typo, amount: '50.00', revision: 2 })
  expect(ok(await supervisor.post('/cash/write-offs', writeOffOf(typo))).writtenOff).toBe('450.00')
  await backOffice.accept(mended)
  expect(await onHand(agent)).toBe('50.00')
})

test('a hand-in records its difference, which stays on hand until it is written off', async () => {
  const company = await startCompany()
  const { agent, supervisor, admin } = company
  await posted(agent, 'payment', paymentOf(agent, '100.00'))
  const handIn = handInOf(agent, '100.00', '90.00', { note: 'Rest tomorrow' })
  const replies = await Promise.all([1, 2].map(() => supervisor.post('/cash/hand-ins', handIn)))
  expect(replies.map(({ status }) => status)).toEqual([200, 200])
  expect(await onHand(agent)).toBe('10.00')
  expect(await agent.rows('cashSettlements')).toMatchObject([
    { expected: '100.00', received: '90.00', managerName: 'supervisor' },
  ])

  for (const clashing of [handInOf(agent, '100.00', '90.00'), { ...handIn, received: '80.00' }]) {
    expect((await admin.post('/cash/hand-ins', clashing)).status).toBe(409)
  }
  ok(
    await admin.post('/cash/hand-ins', handInOf(agent, '10.00', '0', { writeOffDifference: true })),
  )
  expect(await onHand(agent)).toBe('0.00')
  expect(await cashAudit(company)).toMatchObject([
    {
      subjectId: agent.id,
      before: { onHand: '100.00' },
      after: { difference: '-10.00', onHand: '10.00' },
    },
    { actorId: admin.id, after: { writtenOff: '10.00', onHand: '0.00' } },
  ])
})

test('cash that was handed in before its payment was rejected cannot be written off as well', async () => {
  const { agent, supervisor, backOffice } = await startCompany()
  const payment = await posted(agent, 'payment', paymentOf(agent, '50.00'))
  ok(await supervisor.post('/cash/hand-ins', handInOf(agent, '50.00', '50.00')))
  await backOffice.reject(payment)
  expect((await supervisor.post('/cash/write-offs', writeOffOf(payment))).status).toBe(409)
  await posted(agent, 'payment', { ...payment, revision: 2 })
  expect(await onHand(agent)).toBe('0.00')
})

test('no more is written off than is still on hand', async () => {
  const { agent, supervisor, backOffice } = await startCompany()
  const payment = await posted(agent, 'payment', paymentOf(agent, '50.00'))
  await backOffice.reject(payment)
  ok(await supervisor.post('/cash/hand-ins', handInOf(agent, '50.00', '40.00')))
  expect(ok(await supervisor.post('/cash/write-offs', writeOffOf(payment))).writtenOff).toBe(
    '10.00',
  )
  await posted(agent, 'payment', paymentOf(agent, '70.00'))
  expect((await supervisor.post('/cash/write-offs', writeOffOf(payment))).status).toBe(409)
  expect(await onHand(agent)).toBe('70.00')
})

test("only one's own manager or an admin settles or sees one's cash", async () => {
  const company = await startCompany()
  const { agent, forwarder, backOffice, orgId } = company
  const outsider = await company.hire('outsider', 'supervisor')
  const { admin: foreigner } = await foundCompany(company.installation, 'foreigner')
  const payment = await posted(agent, 'payment', paymentOf(agent, '50.00'))
  await backOffice.reject(payment)
  for (const [user, statuses] of [
    [agent, [403]],
    [forwarder, [403]],
    [outsider, [404]],
    [foreigner, [403, 404]],
  ]) {
    expect(statuses).toContain(
      (await user.post('/cash/hand-ins', handInOf(agent, '50.00', '50.00'))).status,
    )
    expect(statuses).toContain((await user.post('/cash/write-offs', writeOffOf(payment))).status)
  }
  const refused = { orgId, paymentId: payment.id, customerName: 'Shop', amount: '99.00' }
  expect((await forwarder.post('/cash/refused', refused)).status).toBe(409)
  expect(await onHand(agent)).toBe('50.00')
  for (const user of [forwarder, outsider]) {
    expect([...(await user.rows('cashBalances')), ...(await user.rows('cashTakings'))]).toEqual([])
  }
})

test('cash stays in view when its taker is promoted or leaves, and an admin settles it', async () => {
  const { admin, agent, supervisor, orgId } = await startCompany()
  await posted(agent, 'payment', paymentOf(agent, '50.00'))
  ok(await admin.patch(`/admin/users/${agent.id}`, { role: 'supervisor' }))
  const late = paymentOf(agent, '8.00')
  expect((await agent.upload('payment', late)).status).toBe(403)
  const refused = { orgId, paymentId: late.id, customerName: 'Shop', amount: late.amount }
  ok(await agent.post('/cash/refused', refused))

  const branch = { name: 'Branch', timeZone: 'UTC', currency: 'UZS' }
  const orgIds = [ok(await admin.post('/admin/organisations', branch)).id]
  ok(await admin.patch(`/admin/users/${agent.id}`, { orgIds, supervisorId: null }))
  const handIn = handInOf(agent, '58.00', '58.00')
  expect((await supervisor.post('/cash/hand-ins', handIn)).status).toBe(404)
  expect((await admin.post('/cash/hand-ins', { ...handIn, userId: 'nobody' })).status).toBe(404)
  ok(await admin.post('/cash/hand-ins', handIn))
  expect((await admin.row('cashBalances', agent.id)).onHand).toBe('0.00')
})
