import { randomUUID } from 'node:crypto'
import { ENTITY_NAMES } from '@sales/domain/entities/registry'
import { refusalReply } from '@sales/domain/protocol/refusal'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { SAMPLE_DATA, startCompany } from '../setup/company'
import { posted } from '../setup/workday'
import { requestFor } from './access/matrixRequests'

const ODD_TEXTS = ['', '\0', '\ud800', '__proto__', '0000-01-01', '9999-12-31T23:59:59-23:59']
const ODD_NUMBERS = [-1, 0.0001, 2 ** 31, 2 ** 53 - 1, 1e300]

const oddValuesFor = (good) => [
  null,
  Array.isArray(good) ? [...good, ...good] : {},
  ...(typeof good === 'string' ? [...ODD_TEXTS, '9999999999999.99'] : []),
  ...(typeof good === 'number' ? ODD_NUMBERS : []),
]

/** Every way to spoil one part of a body, each as a function that spoils a fresh copy. */
function spoilers(good, path = []) {
  return Object.entries(good).flatMap(([key, value]) => [
    ...oddValuesFor(value).map((odd) => ({
      name: `${[...path, key].join('.')} = ${JSON.stringify(odd)}`,
      spoil: (body) => (path.reduce((part, step) => part[step], body)[key] = odd),
    })),
    ...(value && typeof value === 'object' ? spoilers(value, [...path, key]) : []),
  ])
}

const period = { validFrom: '2020-01-01', validTo: '2090-01-01' }

/** Where the access matrix's request leaves out fields that reach the database. */
const FULLER = {
  'POST /exchange/changes': () => ({
    body: {
      products: [{ ...SAMPLE_DATA.products[0], id: 'tea', barcodes: ['1'] }],
      prices: [{ productId: 'tea', priceTypeId: 'retail', price: '1.00' }],
      customers: [{ id: 'cafe', name: 'Cafe', debt: '1.00', geo: { lat: 1, lon: 1 } }],
      contracts: [{ id: 'k', customerId: 'cafe', number: 'K', paymentTermDays: 1, ...period }],
      specialPrices: [{ id: 's', customerId: 'cafe', productId: 'tea', discountPct: 1, minQty: 1 }],
      deleted: { prices: ['tea:wholesale'] },
    },
  }),
  'POST /exchange/results': async ({ agent }) => {
    const { id } = await posted(agent, 'order', agent.order())
    const lines = [{ productId: 'milk', qty: 1 }]
    const result = { id, revision: 1, status: 'accepted', backOfficeNumber: 'N', lines }
    return { body: { results: [{ ...result, forwarderLogin: 'forwarder' }] } }
  },
}

const ROUTES = {
  agent: ['order', 'payment', 'return', 'outlet-report', 'visit', 'customer']
    .map((type) => `POST /documents/${type}`)
    .concat('POST /tracks', 'POST /cash/refused', 'POST /customer-notes', 'POST /auth/code'),
  forwarder: ['POST /documents/delivery'],
  supervisor: ['POST /customers/assign', 'POST /orders/assign', 'POST /cash/hand-ins'],
  admin: ['POST /admin/organisations', 'POST /admin/plan-targets', 'POST /admin/special-prices'],
  backOffice: Object.keys(FULLER),
}

let company

beforeAll(async () => {
  company = await startCompany({ shared: true })
  company.backOffice.accessToken = company.backOffice.key
  await company.backOffice.send({ contracts: [{ id: 'shop-contract', creditLimit: null }] })
})

afterAll(() => company.installation.stop())

const isOrderly = ({ status, body }) =>
  status < 300 || (status < 500 && refusalReply.safeParse(body).success)

test.each(Object.entries(ROUTES).flatMap(([who, routes]) => routes.map((route) => [route, who])))(
  'no odd field of %s gives a 5xx',
  async (route, who) => {
    const [method, path] = route.split(' ')
    const caller = company[who]
    const prepare = async () =>
      (await (FULLER[route]?.(company) ?? requestFor(route, company, caller))).body
    const send = (body) => company.installation.request(method, path, body, caller.accessToken)
    const failures = []
    let good = await prepare()
    for (const { name, spoil } of spoilers(good)) {
      const body = structuredClone(good)
      spoil(body)
      const reply = await send(body)
      if (!isOrderly(reply)) failures.push(`${name}: ${reply.status}`)
      if (reply.status < 300) good = await prepare()
    }
    expect(failures).toEqual([])
  },
  120_000,
)

test('no odd query gives a 5xx, and all that was taken above still syncs', async () => {
  const { admin, backOffice, orgId, agent } = company
  const odd = [...ODD_TEXTS.filter((text) => text.isWellFormed()), ...ODD_NUMBERS, randomUUID()]
  const replies = []
  for (const value of odd.map(encodeURIComponent)) {
    for (const name of ['cursor', 'limit']) {
      replies.push(await admin.get(`/sync/orders?orgId=${orgId}&${name}=${value}`))
    }
    replies.push(
      await admin.get(`/tracks?orgId=${orgId}&userId=${agent.id}&date=${value}`),
      await admin.get(`/admin/audit?orgId=${orgId}&before=${value}`),
      await admin.get(`/photos/${value}`),
      await backOffice.exchange('GET', `documents?after=${value}&limit=1000`),
    )
  }
  expect(replies.filter((reply) => !isOrderly(reply))).toEqual([])
  for (const entity of ENTITY_NAMES) await admin.rows(entity)
})
