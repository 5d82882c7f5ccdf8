import { randomUUID } from 'node:crypto'
import { DAY_MS } from '@sales/domain/rules/calendar'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { removeUnclaimedPhotos } from '../../src/features/fieldwork/photos'
import { startCompany } from '../setup/company'
import { ok } from '../setup/people'
import { dispatchOrder, posted } from '../setup/workday'

const picture = (side = 8) =>
  sharp({ create: { width: side, height: side, channels: 3, background: 'white' } })
const jpeg = await picture().jpeg().toBuffer()

function upload(user, bytes = jpeg, id = randomUUID()) {
  const form = new FormData()
  for (const [name, value] of Object.entries({
    id,
    orgId: user.orgId,
    file: new File([bytes], '../a.jpg'),
  }))
    form.append(name, value)
  return user.post('/photos', form)
}

async function returnOf(user, price, fields = {}) {
  const photoIds = [ok(await upload(user)).id]
  const lines = [{ productId: 'milk', qty: 1, price }]
  return user.document({ customerId: 'shop', lines, reason: 'Sour', photoIds, ...fields })
}

test('a photo is a whole JPEG or PNG within the limits, and is never replaced', async () => {
  const { agent, forwarder } = await startCompany()
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const
  const big = await sharp({ create: { width: 300, height: 300, channels: 3, noise } })
    .jpeg()
    .toBuffer()
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'
  for (const bad of [
    '',
    'text',
    svg,
    big.subarray(0, big.length / 2),
    await picture().webp().toBuffer(),
  ]) {
    expect((await upload(agent, bad)).code).toBe('invalid')
  }
  expect((await upload(agent, Buffer.alloc(11 * 2 ** 20))).code).toBe('too_large')
  expect((await upload(agent, await picture(7100).jpeg().toBuffer())).code).toBe('too_large')
  expect((await upload(agent, jpeg, '../../up')).code).toBe('invalid')
  expect((await agent.post('/photos', {})).code).toBe('invalid')

  const { id } = ok(await upload(agent))
  expect((await upload(agent, jpeg, id)).status).toBe(200)
  expect((await upload(agent, await picture().png().toBuffer(), id)).code).toBe('conflict')
  expect((await upload(forwarder, jpeg, id)).code).toBe('conflict')
  expect((await agent.get(`/photos/${id}`)).body).toEqual(jpeg)
})

test("an unclaimed photo is its uploader's alone, and goes after 30 days", async () => {
  const { agent, admin, backOffice, installation } = await startCompany()
  const { id } = ok(await upload(agent))
  expect((await admin.get(`/photos/${id}`)).status).toBe(404)
  expect((await backOffice.exchange('GET', `photos/${id}`)).status).toBe(404)
  const { photoIds } = await posted(agent, 'return', await returnOf(agent, '95.00'))
  installation.advanceClock(31 * DAY_MS)
  await removeUnclaimedPhotos(installation.context)
  expect((await agent.get(`/photos/${id}`)).status).toBe(404)
  expect((await admin.get(`/photos/${photoIds[0]}`)).status).toBe(200)
})

test("a return needs 1 to 10 of its author's own photos, and known goods", async () => {
  const { agent, forwarder, backOffice } = await startCompany()
  const eleven = await Promise.all(
    Array.from({ length: 11 }, async () => ok(await upload(agent)).id),
  )
  const refusalOf = async (fields) =>
    (await agent.upload('return', await returnOf(agent, '1.00', fields))).code
  for (const photoIds of [[], eleven, [randomUUID()], [ok(await upload(forwarder)).id]]) {
    expect(await refusalOf({ photoIds })).toBe('photos_required')
  }
  expect(await refusalOf({ lines: [{ productId: 'never', qty: 1, price: '1.00' }] })).toBe(
    'invalid',
  )
  await backOffice.send({ products: [{ id: 'milk', isMarked: true }] })
  expect(await refusalOf({ lines: [{ productId: 'milk', qty: 1.5, price: '1.00' }] })).toBe(
    'invalid',
  )
  expect(await backOffice.waiting()).toEqual([])
  await backOffice.send({ deleted: { products: ['milk'] } })
  expect(await refusalOf({})).toBeUndefined()
})

test('a refund above the expected price is flagged, and a cancellation restores the debt', async () => {
  const { agent, backOffice } = await startCompany()
  const fair = await posted(agent, 'return', await returnOf(agent, '95.00'))
  await posted(agent, 'return', await returnOf(agent, '95.01'))
  expect(await backOffice.waiting()).toMatchObject([
    { flags: [] },
    { flags: ['price_below_rule'], lines: [{ price: '95.01', expectedPrice: '95.00' }] },
  ])
  await backOffice.accept(fair)
  expect(await agent.row('customers', 'shop')).toMatchObject({ debt: '-95.00' })
  await backOffice.reject(fair)
  expect(await agent.row('customers', 'shop')).toMatchObject({ debt: '0.00' })
})

test("a forwarder learns no price but their own order's", async () => {
  const company = await startCompany()
  const { forwarder } = company
  const order = await dispatchOrder(company)
  const lines = [
    { productId: 'milk', qty: 1, price: '95.00' },
    { productId: 'curd', qty: 1, price: '0.00' },
  ]
  const { id } = await posted(
    forwarder,
    'return',
    await returnOf(forwarder, '', { orderId: order.id, lines }),
  )
  expect(await forwarder.row('returns', id)).toMatchObject({
    flags: [],
    lines: [{ expectedPrice: '95.00' }, { expectedPrice: null }],
  })
})

test('a report must fit its template, which may since have been withdrawn', async () => {
  const { admin, agent, supervisor, orgId } = await startCompany()
  const questions = [{ id: 'n', text: 'Facings', kind: 'number', required: true }]
  const { id: templateId } = ok(
    await admin.post('/admin/survey-templates', { orgId, name: 'Shelf', questions }),
  )
  ok(await admin.post(`/admin/survey-templates/${templateId}/delete`, { orgId }))
  const report = (answers) => agent.document({ customerId: 'shop', templateId, answers })
  const zero = { questionId: 'n', value: 0 }
  expect((await agent.upload('outlet-report', report([]))).code).toBe('answers_required')
  for (const answers of [
    [{ ...zero, value: 'many' }],
    [zero, zero],
    [zero, { questionId: 'x', value: 1 }],
  ]) {
    expect((await agent.upload('outlet-report', report(answers))).code).toBe('invalid')
  }
  const { id } = await posted(agent, 'outlet-report', report([zero]))
  const first = ok(await supervisor.post(`/outlet-reports/${id}/review`, { orgId }))
  expect(ok(await admin.post(`/outlet-reports/${id}/review`, { orgId }))).toEqual(first)
  expect(await agent.row('outletReports', id)).toMatchObject({
    questions,
    reviewerName: 'supervisor',
  })
})
