import fc from 'fast-check'
import { expect, test } from 'vitest'
import { ok, startCompany } from '../../setup/company'

const SEED = Number(process.env.TEST_SEED ?? 1)
const TRIES_PER_ROUTE = Number(process.env.TEST_TRIES ?? 12)

const ADDRESSES = ['address', 'url']
const ODD_TEXT = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  "o'z%_\\",
  '__proto__',
  'x'.repeat(3000),
  '1e400',
  '-1',
]
const ODD_DATES = [
  '0000-00-00',
  '0000-01-01',
  '9999-12-31',
  '2030-02-30',
  '9999-12-31T23:59:59-23:59',
  '0000-01-01T00:00:00Z',
]
const ODD_VALUES = [
  ...ODD_TEXT,
  ...ODD_DATES,
  null,
  undefined,
  true,
  -1,
  0.5,
  2 ** 53,
  1e308,
  [],
  [null],
  {},
]

/** Values that fit a schema, with names that the company knows, so that they get past the guards. */
function fitting(schema, known, name = '') {
  const options = schema.anyOf ?? schema.oneOf
  if (options) return fc.oneof(...options.map((option) => fitting(option, known, name)))
  if (schema.enum) return fc.constantFrom(...schema.enum)
  const type = [schema.type].flat()[0]
  if (type === 'array') {
    return fc.array(fitting(schema.items ?? {}, known, name.replace(/s$/, '')), {
      minLength: 1,
      maxLength: 2,
    })
  }
  if (type === 'object') {
    const fields = Object.entries(schema.properties ?? {})
    return fc.record(
      Object.fromEntries(fields.map(([key, field]) => [key, fitting(field, known, key)])),
      { requiredKeys: schema.required ?? [] },
    )
  }
  if (type === 'boolean') return fc.boolean()
  if (type === 'null') return fc.constant(null)
  if (type === 'integer' || type === 'number') return fc.constantFrom(1, 1, 2)
  if (known[name]) return fc.constantFrom(...known[name])
  const pattern = new RegExp(schema.pattern ?? '')
  const sample = ['1', '2030-01-01', '2030-01', new Date().toISOString(), crypto.randomUUID()]
  if (/At$|^ts$/.test(name)) return fc.constant(sample[3])
  if (/(date|day|From|To)$/i.test(name)) return fc.constant(sample[1])
  return fc.constant(sample.find((text) => pattern.test(text)) ?? 'text')
}

function placesIn(value) {
  if (typeof value !== 'object' || value === null) return []
  return Object.keys(value).flatMap((key) => [[value, key], ...placesIn(value[key])])
}

/** Requests that are right but for one value. */
function spoiled({ parameters = [], requestBody }, known, seed) {
  const part = (place) => {
    const own = parameters.filter((parameter) => parameter.in === place)
    const properties = Object.fromEntries(own.map(({ name, schema }) => [name, schema]))
    const required = own.filter((parameter) => parameter.required).map(({ name }) => name)
    return fitting({ type: 'object', properties, required }, known)
  }
  const body = fitting(
    requestBody?.content['application/json']?.schema ?? { type: 'object' },
    known,
  )
  const cases = fc.tuple(
    fc.record({ path: part('path'), query: part('query'), body }),
    fc.noBias(fc.nat()),
    fc.constantFrom(...ODD_VALUES),
  )
  return fc.sample(cases, { seed, numRuns: TRIES_PER_ROUTE }).map(([request, index, odd]) => {
    const places = [[request, 'body'], ...Object.values(request).flatMap(placesIn)]
      // The server may connect to an address, so the only one given is its own.
      .filter(([, key]) => !ADDRESSES.includes(key))
    const [holder, key] = places[index % places.length]
    holder[key] = odd
    return request
  })
}

test('no route answers a malformed body, query or path with a 5xx', async () => {
  const company = await startCompany()
  const { installation, orgId, admin, agent, forwarder, backOffice } = company
  const order = agent.order()
  ok(await agent.upload('order', order))
  await backOffice.accept(order, { forwarderLogin: 'forwarder' })
  const spare = await company.addUser('spare', 'agent')
  const known = {
    orgId: [orgId],
    id: [order.id, spare, 'shop', crypto.randomUUID()],
    orderId: [order.id],
    userId: [agent.id],
    agentId: [agent.id],
    forwarderId: [forwarder.id],
    customerId: ['shop'],
    contractId: ['shop-contract'],
    productId: ['milk'],
    priceTypeId: ['wholesale'],
    entity: ['orders', 'prices', 'messages'],
    login: ['nobody'],
    ...Object.fromEntries(ADDRESSES.map((name) => [name, [installation.url]])),
  }
  const { paths } = ok(await installation.request('GET', '/openapi.json'))
  const routes = Object.entries(paths)
    .flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => ({
        path,
        method: method.toUpperCase(),
        operation,
      })),
    )
    // It takes no input, and would sign the callers out.
    .filter(({ path }) => path !== '/auth/logout')

  const faults = []
  let accepted = 0
  for (const [index, { path, method, operation }] of routes.entries()) {
    const tokens = path.startsWith('/exchange/')
      ? [backOffice.key]
      : [admin, agent, forwarder].map((user) => user.accessToken)
    for (const request of spoiled(operation, known, SEED * 1000 + index)) {
      const filled = path.replace(/\{(\w+)\}/g, (_, name) =>
        encodeURIComponent(String(request.path[name]).toWellFormed()),
      )
      const url = `${filled}?${new URLSearchParams(request.query)}`
      const body = method === 'GET' ? undefined : request.body
      for (const token of tokens) {
        const { status } = await installation.request(method, url, body, token)
        if (status >= 500) faults.push(`${method} ${url} ${JSON.stringify(body)}`.slice(0, 500))
        if (status < 300 && method !== 'GET') accepted++
        if (status !== 403) break
      }
    }
  }
  expect(faults).toEqual([])
  // Or the requests would be testing only the first guard.
  expect(accepted).toBeGreaterThan(10)
  expect((await admin.get('/auth/me')).status).toBe(200)
}, 180_000)
