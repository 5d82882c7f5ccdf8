import { randomUUID } from 'node:crypto'

import { decodeReceipt } from '@sales/domain/receipt/escpos'
import { ok, startCompany } from '@sales/server/test/company'
import sharp from 'sharp'
import { expect, test } from 'vitest'

import { dispatchOrder } from '../../../server/test/setup/workday'
import { photoUploads } from '../../src/services/features/photoUploads'
import { formatFor } from '../../src/i18n/format'
import { printPaymentReceipt } from '../../src/services/printing/receipts'
import { recordDelivery } from '../../src/storage/commands/deliveries'
import { postPayment } from '../../src/storage/commands/payments'
import { findProductByScan } from '../../src/storage/queries/barcodes'
import { postReport, postReturn, setReturnedQty } from '../../src/storage/commands/fieldDrafts'
import { notePhotoKept } from '../../src/storage/commands/photos'
import { markReceiptPrinted } from '../../src/storage/commands/receipts'
import { createDraft, findDocument, postDocument } from '../../src/storage/documents'
import { findPayer } from '../../src/storage/queries/payments'
import { findStop } from '../../src/storage/queries/stops'
import { startPhone } from '../setup/phone'
import { queueReturn } from '../setup/returns'

const jpeg = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer()

async function start() {
  const company = await startCompany()
  const removed = []
  const lost = new Set()
  const files = {
    getPhotoPart: async (id) => ({ ok: !lost.has(id), part: new File([jpeg], 'a.jpg') }),
    removePhoto: async (id) => void removed.push(id),
  }
  const signIn = async (login = 'agent') =>
    (await startPhone(company.installation, { features: [photoUploads(files)] })).signIn(login)
  return { ...company, removed, lost, signIn }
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

test('a return whose photo file is gone is rejected, and goes up with another', async () => {
  const { lost, signIn } = await start()
  const phone = await signIn()
  const { id, photoId } = await queueReturn(phone)
  lost.add(photoId)
  await phone.sync()
  expect(await phone.rows('returns')).toMatchObject([
    { status: 'rejected', errorCode: 'photos_required' },
  ])
  await queueReturn(phone, id)
  await phone.sync()
  expect(await phone.rows('returns')).toMatchObject([{ status: 'sent', revision: 2 }])
})

test('a price that fell while the phone was offline does not flag its return', async () => {
  const { backOffice, signIn } = await start()
  const phone = await signIn()
  await queueReturn(phone)
  await backOffice.send({
    prices: [{ productId: 'milk', priceTypeId: 'wholesale', price: '80.00' }],
  })
  await phone.sync()
  expect(await backOffice.waiting()).toMatchObject([
    { flags: [], lines: [{ price: '95.00', expectedPrice: '76.00' }] },
  ])
})

test('a receipt counts as printed only when whole, and a pull does not undo that', async () => {
  const { agent, backOffice, signIn } = await start()
  const phone = await signIn()
  const id = await createDraft(phone.workspace, 'payment', { customerId: 'shop', amount: 5000 })
  await postDocument(phone.workspace, 'payment', id)
  await phone.sync()
  const payment = () => findDocument(phone.workspace, 'payment', id)
  const print = async (result) => {
    const printer = { id: 'p', name: 'P', codePage: 'cp866-17' }
    const format = formatFor('en', phone.workspace.organisation)
    await printPaymentReceipt(
      phone.workspace,
      { printer, format, printBytes: async () => result },
      await payment(),
    )
  }
  await expect(print({ ok: false, reason: 'interrupted' })).rejects.toMatchObject({
    code: 'printer_interrupted',
  })
  expect(await payment()).toMatchObject({ receiptPrinted: false })
  await print({ ok: true })
  await backOffice.accept({ id, revision: 1 })
  await phone.engine.pull()
  expect(await payment()).toMatchObject({ status: 'accepted', receiptPrinted: true })
  await phone.sync()
  expect(await agent.row('payments', id)).toMatchObject({ receiptPrinted: true })
})

test('offline, 8 of 10 delivered and 1 returned: 665.00 is asked for, and the receipt adds up', async () => {
  const { signIn, ...company } = await start()
  const { id: orderId } = await dispatchOrder(company)
  const phone = await signIn('forwarder')
  const { workspace } = phone
  phone.network.setOffline(true)
  const lines = [{ productId: 'milk', qty: 8 }]
  await recordDelivery(workspace, orderId, { outcome: 'delivered', lines, reason: 'Not loaded' })
  const subject = { customerId: 'shop', orderId }
  const draft = {
    ...subject,
    id: randomUUID(),
    reason: 'Sour',
    lines: [],
    photoIds: [randomUUID()],
  }
  await postReturn(workspace, {
    ...draft,
    lines: await setReturnedQty(workspace, draft, 'milk', 1),
  })
  expect(await findStop(workspace, orderId)).toMatchObject({ returned: 9500, due: 66500 })
  expect((await findPayer(workspace, 'shop', orderId)).orders).toMatchObject([{ unpaid: 66500 }])

  const id = randomUUID()
  await postPayment(workspace, { ...subject, id, method: 'cashRegister', amount: 66500 })
  let paper = ''
  const job = {
    printer: { id: 'p', name: 'P', codePage: 'cp866-17' },
    format: formatFor('en', workspace.organisation),
    printBytes: async (_, bytes) => {
      paper = decodeReceipt(bytes)
        .map(({ text }) => text)
        .join('\n')
      return { ok: true }
    },
  }
  await printPaymentReceipt(workspace, job, await findDocument(workspace, 'payment', id))
  expect(paper).toMatch(
    /8 pcs x 95.00 +760.00\nOrder total +760.00\nReturned +-95.00\n-+\nPAID +665.00/,
  )

  phone.network.setOffline(false)
  await phone.sync()
  await company.backOffice.reject({ id: draft.id, revision: 1 })
  await phone.sync()
  expect(await findStop(workspace, orderId)).toMatchObject({ returned: 0, due: 9500 })
})

test('a product is found by any form of its code, and not by a part of one', async () => {
  const { backOffice, signIn } = await start()
  await backOffice.send({
    products: [{ id: 'milk', barcodes: ['4870216760007', '0036000291452', 'OWN-7'] }],
  })
  const { workspace } = await signIn()
  for (const code of [
    '4870216760007',
    '036000291452',
    'OWN-7',
    '010487021676000721qKkdi+S93U3g5',
  ]) {
    expect((await findProductByScan(workspace, code))?.id).toBe('milk')
  }
  for (const code of ['487021676', '0000', ''])
    expect(await findProductByScan(workspace, code)).toBeUndefined()
})
