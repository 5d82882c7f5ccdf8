import { randomUUID } from 'node:crypto'
import { ONE_C_DEFAULTS } from '@sales/domain/protocol/oneC'
import { dayIn } from '@sales/domain/rules/calendar'
import sharp from 'sharp'
import { ok, PASSWORD } from '../../setup/people'
import { threadOf } from '../../setup/sockets'
import {
  deliveryOf,
  dispatchOrder,
  handInOf,
  onHand,
  paymentOf,
  posted,
  writeOffOf,
} from '../../setup/workday'

const now = () => new Date().toISOString()
const today = () => dayIn('Asia/Tashkent', now())
const noteOf = ({ orgId }) => ({
  id: randomUUID(),
  orgId,
  customerId: 'shop',
  text: 'Ring first',
  createdAt: now(),
})

async function rejected({ agent, backOffice }, type, body) {
  await backOffice.reject(await posted(agent, type, body))
  return body
}

const ofOrganisation =
  (body?) =>
  ({ orgId }) => ({ id: orgId, body })
const ofSpareUser =
  (body?) =>
  ({ spareId }) => ({ id: spareId, body })

const inOrganisation = ({ id, orgId }) => ({ id, body: { orgId } })

const returnOf = (agent, photoId) =>
  agent.document({
    customerId: 'shop',
    lines: [{ productId: 'milk', qty: 1, price: '95.00' }],
    reason: 'Sour',
    photoIds: [photoId],
  })

async function photoForm({ orgId }, id) {
  const create = { width: 8, height: 8, channels: 3, background: 'white' } as const
  const form = new FormData()
  form.append('id', id)
  form.append('orgId', orgId)
  form.append('file', new Blob([await sharp({ create }).jpeg().toBuffer()]), 'photo.jpg')
  return form
}

async function photoOfReturn({ agent }) {
  const id = randomUUID()
  ok(await agent.post('/photos', await photoForm(agent, id)))
  await posted(agent, 'return', returnOf(agent, id))
  return { id }
}

const templateOf = ({ orgId }) => ({
  id: randomUUID(),
  orgId,
  name: 'Shelf',
  questions: [{ id: 'note', text: 'Note', kind: 'text', required: false }],
})

async function savedTemplate(company) {
  const template = templateOf(company)
  ok(await company.admin.post('/admin/survey-templates', template))
  return template
}

async function reportOf(company) {
  const templateId = (await savedTemplate(company)).id
  return company.agent.document({ customerId: 'shop', templateId, answers: [] })
}

const inAgentsThread = async ({ orgId, agent }) => ({
  body: { orgId, id: randomUUID(), threadId: await threadOf(agent), text: 'Hello', upToSeq: 1 },
})

function creditRequestOf({ agent }) {
  const { id: orderId, orgId, customerId, contractId, total } = agent.order()
  return { id: randomUUID(), orgId, orderId, customerId, contractId, total }
}

const APP_ROWS = {
  customers: { name: 'Stall' },
  contracts: { customerId: 'kiosk', number: 'K-1' },
  'special-prices': { customerId: 'kiosk', productId: 'milk', price: '90.00' },
}
const appRowRequests = Object.entries(APP_ROWS).flatMap(([list, fields]) => {
  const rowOf = ({ orgId }) => ({ id: randomUUID(), orgId, ...fields })
  return [
    [`POST /admin/${list}`, (company) => ({ body: rowOf(company) })],
    [
      `DELETE /admin/${list}/{id}`,
      async (company) => {
        const row = rowOf(company)
        ok(await company.admin.post(`/admin/${list}`, row))
        return { id: row.id }
      },
    ],
  ]
})

/** Having no password, it is refused before anything is sent anywhere. */
const ONE_C_SETUP = {
  address: 'http://127.0.0.1:1/trade',
  user: 'robot',
  timeZone: 'UTC',
  ...Object.fromEntries(ONE_C_DEFAULTS.map((field) => [field, randomUUID()])),
}

/** What makes each request a good one, set up afresh for each caller. The rest need only `orgId`. */
const REQUESTS = {
  ...Object.fromEntries(appRowRequests),
  'POST /auth/login': () => ({ body: { login: 'agent', password: 'not the password' } }),
  'POST /auth/code': () => ({
    body: { pendingToken: 'unknown', code: '000000', deviceId: 'phone' },
  }),
  'POST /auth/refresh': ({ agent }) => ({ body: { refreshToken: agent.accessToken } }),
  'POST /auth/password': () => ({
    body: { currentPassword: 'not the password', password: PASSWORD },
  }),

  'POST /admin/imports/{kind}': () => {
    const body = new FormData()
    body.append('file', new Blob(['name\nTea']), 'products.csv')
    return { id: 'products', body }
  },
  'GET /admin/imports/{kind}/template': () => ({ id: 'products' }),
  'GET /admin/export': () => ({ query: { from: today(), to: today() } }),
  'POST /admin/organisations': () => ({ body: { name: 'New', timeZone: 'UTC', currency: 'USD' } }),
  'PATCH /admin/organisations/{id}': ofOrganisation({ currency: 'UZS' }),
  'POST /admin/organisations/{id}/exchange-key': ofOrganisation(),
  'GET /admin/organisations/{id}/default-terms': ofOrganisation(),
  'PATCH /admin/organisations/{id}/default-terms': ofOrganisation({ discountPct: 1 }),
  'GET /admin/organisations/{id}/1c': ofOrganisation(),
  'POST /admin/organisations/{id}/1c': ofOrganisation(ONE_C_SETUP),
  'POST /admin/organisations/{id}/1c/test': ofOrganisation(ONE_C_SETUP),
  'POST /admin/organisations/{id}/1c/exchange': ofOrganisation(),
  'DELETE /admin/organisations/{id}/1c': ofOrganisation(),
  'POST /admin/users': ({ orgId }) => ({
    body: { login: randomUUID(), name: 'New', password: PASSWORD, role: 'agent', orgIds: [orgId] },
  }),
  'GET /admin/users/{id}': ofSpareUser(),
  'PATCH /admin/users/{id}': ofSpareUser({ name: 'Spare' }),
  'POST /admin/users/{id}/invite': ofSpareUser(),
  'POST /admin/users/{id}/one-time-code': ofSpareUser(),
  'POST /admin/users/{id}/reset-device': ofSpareUser(),
  'POST /admin/plan-targets': ({ orgId, agent }) => ({
    body: {
      orgId,
      targets: [{ agentId: agent.id, month: '2030-01', kind: 'total', targetAmount: '1.00' }],
    },
  }),

  'GET /sync/{entity}': () => ({ id: 'customers' }),
  'POST /sync': async (company) => ({ body: { orgId: (await dispatchOrder(company)).orgId } }),
  'POST /documents/order': ({ agent }) => ({ body: agent.order() }),
  'POST /documents/payment': ({ agent }) => ({ body: paymentOf(agent, '5.00') }),
  'POST /documents/delivery': async (company) => ({
    body: deliveryOf(company.forwarder, await dispatchOrder(company), 10),
  }),
  'POST /documents/visit': ({ agent }) => ({
    body: agent.document({ customerId: 'shop', startedAt: now(), endedAt: now() }),
  }),
  'POST /documents/customer': ({ agent }) => ({ body: agent.document({ name: randomUUID() }) }),
  'POST /documents/return': async (company, caller) => {
    const id = randomUUID()
    await company.installation.request(
      'POST',
      '/photos',
      await photoForm(company, id),
      caller.accessToken,
    )
    return { body: returnOf(company.agent, id) }
  },
  'POST /documents/outlet-report': async (company) => ({ body: await reportOf(company) }),
  'POST /outlet-reports/{id}/review': async (company) =>
    inOrganisation(await posted(company.agent, 'outlet-report', await reportOf(company))),
  'POST /payments/{id}/printed': async ({ agent }) =>
    inOrganisation(await posted(agent, 'payment', paymentOf(agent, '5.00'))),
  'POST /admin/survey-templates': (company) => ({ body: templateOf(company) }),
  'POST /admin/survey-templates/{id}/delete': async (company) =>
    inOrganisation(await savedTemplate(company)),
  'POST /photos': async (company) => ({ body: await photoForm(company, randomUUID()) }),
  'GET /photos/{id}': photoOfReturn,
  'GET /photos/{id}/status': photoOfReturn,
  'GET /exchange/photos/{id}': photoOfReturn,
  'POST /documents/{id}/discard': async (company) => {
    const { id, orgId } = await rejected(company, 'order', company.agent.order())
    return { id, body: { orgId } }
  },
  // This order waits for the back office, so even those who may decide get a conflict.
  'POST /documents/{id}/decision': async ({ agent, orgId }) => ({
    id: (await posted(agent, 'order', agent.order())).id,
    body: { orgId, decision: 'approved' },
  }),
  'POST /customer-notes': (company) => ({ body: noteOf(company) }),
  'POST /customer-notes/{id}/remove': async (company) => {
    const note = noteOf(company)
    ok(await company.agent.post('/customer-notes', note))
    return { id: note.id, body: { orgId: note.orgId } }
  },
  'GET /customers/{id}/changes': () => ({ id: 'shop' }),
  'POST /customers/assign': ({ orgId, agent }) => ({
    body: { orgId, customerIds: ['shop'], agentIds: [agent.id] },
  }),
  'POST /orders/assign': async (company) => {
    const { id, orgId } = await dispatchOrder(company, { forwarderLogin: undefined })
    return { body: { orgId, orderIds: [id], forwarderId: company.forwarder.id } }
  },
  'POST /tracks': ({ orgId }) => ({
    body: {
      orgId,
      shift: { id: randomUUID(), startedAt: now() },
      points: [{ ts: now(), lat: 41, lon: 69, accuracyM: 5 }],
    },
  }),
  'GET /tracks': ({ agent }) => ({ query: { userId: agent.id, date: today() } }),
  'GET /team/tracks': () => ({ query: { date: today() } }),
  'POST /cash/refused': ({ orgId }) => ({
    body: { orgId, paymentId: randomUUID(), customerName: 'Stall', amount: '5.00' },
  }),
  'POST /cash/hand-ins': async ({ agent }) => {
    await posted(agent, 'payment', paymentOf(agent, '5.00'))
    return { body: handInOf(agent, await onHand(agent), '5.00') }
  },
  'POST /cash/write-offs': async (company) => ({
    body: writeOffOf(await rejected(company, 'payment', paymentOf(company.agent, '5.00'))),
  }),
  'POST /chat/messages': inAgentsThread,
  'POST /chat/read': inAgentsThread,
  'EMIT message:send': inAgentsThread,
  'EMIT message:read': inAgentsThread,
  'EMIT message:typing': inAgentsThread,
  'POST /credit-requests': (company) => ({ body: creditRequestOf(company) }),
  'POST /credit-requests/{id}/decision': async (company) => ({
    id: ok(await company.agent.post('/credit-requests', creditRequestOf(company))).id,
    body: { decision: 'approved' },
  }),
  'POST /notifications/read': ({ orgId }) => ({ body: { orgId, ids: [] } }),
  'POST /notifications/settings': ({ orgId }) => ({ body: { orgId, mutedKinds: [] } }),
  'POST /exchange/changes': () => ({ body: {} }),
  'POST /exchange/results': () => ({ body: { results: [] } }),
}

export const requestFor = async (route, company, caller) =>
  (await REQUESTS[route]?.(company, caller)) ?? {}
