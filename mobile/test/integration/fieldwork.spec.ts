import { randomUUID } from 'node:crypto'

import { ok, startCompany } from '@sales/server/test/company'
import sharp from 'sharp'
import { expect, test } from 'vitest'

import { photoUploads } from '../../src/services/features/photoUploads'
import { postReport, postReturn, setReturnedQty } from '../../src/storage/commands/fieldDrafts'
import { notePhotoKept } from '../../src/storage/commands/photos'
import { markReceiptPrinted } from '../../src/storage/commands/receipts'
import { createDraft, postDocument } from '../../src/storage/documents'
import { startPhone } from '../setup/phone'

const jpeg = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer()

async function start() {
  const company = await startCompany()
  const removed = []
  const files = {
    getPhotoPart: async () => ({ ok: true, part: new File([jpeg], 'a.jpg') }),
    removePhoto: async (id) => void removed.push(id),
  }
  const signIn = async () =>
    (await startPhone(company.installation, { features: [photoUploads(files)] })).signIn('agent')
  return { ...company, removed, signIn }
}

test('sold at 20.00 less 25%, then returned: 15.00, with its photo sent once and kept in scope', async () => {
  const { installation, agent, supervisor, forwarder, backOffice, removed, signIn } = await start()
  const priced = (price) => [{ productId: 'milk', priceTypeId: 'wholesale', price }]
  await backOffice.send({
    prices: priced('20.00'),
    contracts: [{ id: 'shop-contract', discountPct: 25 }],
  })
  const order = agent.order({ lines: [{ productId: 'milk', qty: 2, price: '15.00' }] })
  ok(await agent.upload('order', order))
  await backOffice.accept(order, {}, { prices: priced('40.00') })

  const phone = await signIn()
  const photoId = randomUUID()
  const draft = {
    id: randomUUID(),
    customerId: 'shop',
    orderId: null,
    reason: 'Sour',
    lines: [],
    photoIds: [],
  }
  draft.lines = await setReturnedQty(phone.workspace, draft, 'milk', 1)
  await expect(postReturn(phone.workspace, draft)).rejects.toMatchObject({
    code: 'photos_required',
  })
  await notePhotoKept(phone.workspace, photoId)
  await postReturn(phone.workspace, { ...draft, photoIds: [photoId] })
  let uploads = 0
  phone.network.fateOf = ({ path }) => (path === '/photos' && ++uploads ? 'lose_reply' : 'pass')
  await phone.sync()
  await phone.sync()
  expect(uploads).toBe(1)
  expect(await backOffice.waiting()).toMatchObject([
    { flags: [], lines: [{ price: '15.00', expectedPrice: '15.00' }] },
  ])
  await backOffice.accept({ id: draft.id, revision: 1 })
  expect(await supervisor.row('customers', 'shop')).toMatchObject({ debt: '15.00' })
  expect((await supervisor.get(`/photos/${photoId}`)).body).toEqual(jpeg)
  expect((await backOffice.exchange('GET', `photos/${photoId}`)).status).toBe(200)
  expect((await forwarder.get(`/photos/${photoId}`)).status).toBe(404)

  expect(removed).toEqual([])
  installation.advanceClock(31 * 86_400_000)
  await phone.sync()
  expect(removed).toEqual([photoId])
})

test("the server takes only whole pictures, and never overwrites another's", async () => {
  const { agent, forwarder, orgId } = await startCompany()
  const id = randomUUID()
  const upload = async (user, bytes) => {
    const form = new FormData()
    for (const [name, value] of Object.entries({ id, orgId, file: new File([bytes], 'a.jpg') }))
      form.append(name, value)
    return (await user.post('/photos', form)).status
  }
  for (const bad of ['', 'text', jpeg.subarray(0, 100)]) expect(await upload(agent, bad)).toBe(422)
  expect(await upload(agent, Buffer.alloc(11 * 2 ** 20))).toBe(413)
  expect([
    await upload(agent, jpeg),
    await upload(agent, jpeg),
    await upload(forwarder, jpeg),
  ]).toEqual([200, 200, 409])
})

test('a report on an older edition is taken and reviewed, and a printed mark syncs', async () => {
  const { admin, supervisor, orgId, signIn } = await start()
  const save = async (id) =>
    ok(
      await admin.post('/admin/survey-templates', {
        orgId,
        id: 'shelf',
        name: 'Shelf',
        questions: [{ id, text: id, kind: 'bool', required: true }],
      }),
    )
  const { questions } = await save('tidy')
  const phone = await signIn()
  await save('lit')
  const report = {
    id: randomUUID(),
    customerId: 'shop',
    templateId: 'shelf',
    templateEdition: 1,
    templateName: 'Shelf',
    questions,
    answers: [],
  }
  await expect(postReport(phone.workspace, report)).rejects.toMatchObject({
    code: 'answers_required',
  })
  await postReport(phone.workspace, { ...report, answers: [{ questionId: 'tidy', value: false }] })
  const id = await createDraft(phone.workspace, 'payment', { customerId: 'shop', amount: 5000 })
  await postDocument(phone.workspace, 'payment', id)
  await markReceiptPrinted(phone.workspace, { id, revision: 1 })
  await phone.sync()
  const { reviewedAt } = ok(await supervisor.post(`/outlet-reports/${report.id}/review`, { orgId }))
  expect(await supervisor.row('outletReports', report.id)).toMatchObject({ questions, reviewedAt })
  expect(await supervisor.row('payments', id)).toMatchObject({ receiptPrinted: true })
})
