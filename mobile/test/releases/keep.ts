// Run by scripts/keepDatabases.ts. What it makes, releases.spec.ts expects of every kept version.
import { randomUUID } from 'node:crypto'
import { rmSync } from 'node:fs'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'

import { ENTITY_NAMES } from '@sales/domain/entities/registry'
import { MINUTE_MS } from '@sales/domain/rules/calendar'
import { runRound } from '@sales/server/features/oneC/rounds'
import { foundCompany, foundSampleCompany, ok } from '@sales/server/test/company'
import { startInstallation } from '@sales/server/test/installation'
import { startSampleBase } from '@sales/server/test/oneCBase'
import { threadOf } from '@sales/server/test/sockets'
import { deliveryOf, dispatchOrder, handInOf, paymentOf, posted } from '@sales/server/test/workday'
import { expect, onTestFinished, test } from 'vitest'

import { version } from '../../../package.json'
import { addNote } from '../../src/storage/commands/customerNotes'
import { recordDelivery } from '../../src/storage/commands/deliveries'
import { queueMessage, saveMessageDraft } from '../../src/storage/commands/messages'
import { postPayment } from '../../src/storage/commands/payments'
import { endShift, recordFixes, startShift } from '../../src/storage/commands/shift'
import { draftOrder, queueOrder } from '../setup/orders'
import { startPhone } from '../setup/phone'
import { JPEG, queueReturn, uploadsOf } from '../setup/returns'
import { KEPT, packFolder, write } from './keptFiles'

const MADE_AT = '2026-06-15T05:00:00.000Z'
const DEVICE_ID = 'kept-phone'

async function trade(company) {
  const { installation, orgId, admin, supervisor, agent, forwarder, backOffice } = company
  const now = installation.now().toISOString()
  const post = async (user, path, body) =>
    ok(await user.post(path, { id: randomUUID(), orgId, ...body }))
  await backOffice.send({
    customers: [{ id: 'shop', debt: '100.00' }],
    contracts: [{ id: 'shop-contract', creditLimit: '9000.00' }],
    specialPrices: [{ id: 'curd-deal', customerId: 'shop', productId: 'curd', price: '9.00' }],
    debts: [
      {
        id: 'invoice',
        customerId: 'shop',
        number: 'I-1',
        date: '2026-06-01',
        dueDate: '2026-06-30',
        amount: '100.00',
      },
    ],
  })
  const form = new FormData()
  form.append('file', new Blob(['name;sku;base price\nЧай;CH-1;12,50']), 'products.csv')
  ok(await admin.post(`/admin/imports/products?orgId=${orgId}`, form))
  const targets = [{ agentId: agent.id, month: '2026-06', kind: 'total', targetAmount: '5000.00' }]
  await post(admin, '/admin/plan-targets', { targets })
  const questions = [{ id: 'tidy', text: 'Tidy?', kind: 'bool', required: true }]
  await post(admin, '/admin/survey-templates', { id: 'shelf', name: 'Shelf', questions })

  const delivered = await dispatchOrder(company)
  await backOffice.accept(await posted(forwarder, 'delivery', deliveryOf(forwarder, delivered, 10)))
  await backOffice.accept(await posted(agent, 'payment', paymentOf(agent, '50.00')))
  await post(supervisor, '/cash/hand-ins', handInOf(agent, '50.00', '30.00'))
  await backOffice.reject(await posted(agent, 'order', agent.order()), 'Out of stock')
  const answers = [{ questionId: 'tidy', value: true }]
  for (const [type, fields] of [
    ['visit', { customerId: 'shop', startedAt: now, endedAt: now }],
    ['outlet-report', { customerId: 'shop', templateId: 'shelf', answers }],
    ['customer', { name: 'New Stall' }],
  ]) {
    await posted(agent, type, agent.document(fields))
  }
  const request = { orderId: randomUUID(), customerId: 'shop', contractId: 'shop-contract' }
  await post(agent, '/credit-requests', { ...request, total: '9500.00' })
  await post(agent, '/notifications/settings', { mutedKinds: [] })
  const threadId = await threadOf(agent)
  await post(supervisor, '/chat/messages', { threadId, text: 'Доброе утро' })
  return {
    threadId,
    toDeliver: (await dispatchOrder(company)).id,
    waiting: await posted(agent, 'order', agent.order()),
  }
}

/** A return with its photo, a message, a note and a stretch of track. */
async function workInField({ workspace }, installation, threadId, text) {
  const { id, photoId } = await queueReturn({ workspace })
  await queueMessage(workspace, { threadId, text })
  await addNote(workspace, 'shop', text)
  await startShift(workspace)
  for (const lat of [41.3, 41.31]) {
    installation.advanceClock(5 * MINUTE_MS)
    await recordFixes(workspace, [
      { ts: workspace.now().toISOString(), lat, lon: 69.2, accuracyM: 5 },
    ])
  }
  await endShift(workspace)
  installation.advanceClock(MINUTE_MS)
  return { id, photoId }
}

async function connectOneC(installation) {
  const base = await startSampleBase()
  onTestFinished(base.stop)
  const { admin, orgId } = await foundCompany(installation, 'accountant')
  const setup = { ...base.access, ...base.defaults, timeZone: 'Asia/Tashkent' }
  ok(await admin.post(`/admin/organisations/${orgId}/1c`, setup))
  await runRound(installation.context, orgId)
  return orgId
}

test(`keep the databases of ${version}`, async () => {
  const installation = await startInstallation({ startsAt: MADE_AT })
  const company = await foundSampleCompany(installation)
  const { threadId, toDeliver, waiting } = await trade(company)
  const oneCOrgId = await connectOneC(installation)

  const secrets = new Map()
  const features = [uploadsOf()]
  const phone = await startPhone(installation, { deviceId: DEVICE_ID, secrets, features })
  // The forwarder borrows the phone first, and leaves a delivery in it.
  await phone.signIn('forwarder')
  const lines = [{ productId: 'milk', qty: 10 }]
  const delivery = await recordDelivery(phone.workspace, toDeliver, { outcome: 'delivered', lines })
  await phone.session.signOut()

  await phone.signIn('agent')
  const sent = await workInField(phone, installation, threadId, 'Sent')
  await phone.sync()
  expect(await phone.rows('outbox')).toEqual([])
  const queued = await workInField(phone, installation, threadId, 'Queued')
  const order = await queueOrder(phone)
  const payment = randomUUID()
  const cash = { customerId: 'shop', orderId: order, method: 'cashRegister' } as const
  await postPayment(phone.workspace, { ...cash, id: payment, amount: 28500 })
  const draft = await draftOrder(phone, { qty: 2, comment: 'Half typed' })
  await saveMessageDraft(phone.workspace, {
    threadId,
    text: 'Half typed',
    attachment: null,
    replyToId: null,
  })

  for (const entity of ENTITY_NAMES) {
    const rows = await installation.context.db.selectFrom(entity).select('id').execute()
    expect(rows, `Give ${entity} a row here`).not.toEqual([])
  }
  const folder = join(KEPT, version)
  rmSync(folder, { recursive: true, force: true })
  phone.sqlite.pragma('journal_mode = DELETE')
  write(join(folder, 'phone.db.gz'), gzipSync(phone.sqlite.serialize()))
  write(join(folder, 'photo.jpg'), JPEG)
  const facts = {
    madeAt: installation.now().toISOString(),
    orgId: company.orgId,
    oneCOrgId,
    exchangeKey: company.backOffice.key,
    deviceId: DEVICE_ID,
    vault: Object.fromEntries(secrets),
    waiting,
    sentPhoto: sent.photoId,
    draft,
    queued: { order, payment, return: queued.id, photo: queued.photoId, delivery },
  }
  write(join(folder, 'facts.json'), `${JSON.stringify(facts, null, 2)}\n`)
  await installation.restart(async () =>
    packFolder(installation.env.DATA_DIR, join(folder, 'server')),
  )
})
