import { randomUUID } from 'node:crypto'
import { moneyToWire, parseMoney, totalOf } from '@sales/domain/rules/money'
import type { Installation } from './installation'

export const PASSWORD = 'correct horse'

export const chatIdOf = (login: string) => `chat-${login.toLowerCase()}`

/** Returns the body of a reply that must have succeeded. */
export function ok(reply) {
  if (reply.status >= 300) throw new Error(`${reply.status} ${JSON.stringify(reply.body)}`)
  return reply.body
}

export async function attemptSignIn(
  installation: Installation,
  login,
  deviceId = `phone-${login}`,
) {
  const { request, messenger } = installation
  const { pendingToken } = ok(await request('POST', '/auth/login', { login, password: PASSWORD }))
  const code = await messenger.lastCode(chatIdOf(login))
  return request('POST', '/auth/code', { pendingToken, code, deviceId })
}

/** A signed-in user of the plain API, who renews their token when the clock has moved past it. */
export async function signIn(installation: Installation, login: string, orgId: string) {
  const session = ok(await attemptSignIn(installation, login))

  async function call(method, path, body?) {
    const reply = await installation.request(method, path, body, user.accessToken)
    if (reply.status !== 401) return reply
    const { refreshToken } = user
    const renewed = await installation.request('POST', '/auth/refresh', { refreshToken })
    if (renewed.status !== 200) return reply
    Object.assign(user, renewed.body)
    return installation.request(method, path, body, user.accessToken)
  }

  const user = {
    id: session.user.id,
    login,
    orgId,
    accessToken: session.accessToken,
    refreshToken: session.refreshToken,
    call,
    get: (path) => call('GET', path),
    post: (path, body?) => call('POST', path, body),
    patch: (path, body) => call('PATCH', path, body),

    /** Everything of an entity that sync gives this user now. */
    async rows(entity) {
      const rows = new Map()
      for (let page = { nextCursor: '', hasMore: true, items: [], deleted: [] }; page.hasMore;) {
        page = ok(await user.get(`/sync/${entity}?orgId=${orgId}&cursor=${page.nextCursor}`))
        for (const item of page.items) rows.set(item.id, item)
        for (const id of page.deleted) rows.delete(id)
      }
      return [...rows.values()]
    },
    row: async (entity, id) => (await user.rows(entity)).find((row) => row.id === id),
    ids: async (entity) => (await user.rows(entity)).map(({ id }) => id).sort(),

    /** A document's body, with the fields that all types share filled in. */
    document(fields) {
      const now = installation.now().toISOString()
      return { id: randomUUID(), revision: 1, orgId, createdAt: now, postedAt: now, ...fields }
    },

    /** An order under the sample contract; by default, 3 of milk at 95.00. */
    order({ lines = [{ productId: 'milk', qty: 3, price: '95.00' }], ...fields } = {}) {
      const total = totalOf(lines.map(({ qty, price }) => ({ qty, price: parseMoney(price) })))
      return user.document({
        type: 'order',
        customerId: 'shop',
        contractId: 'shop-contract',
        deliveryDate: '2030-01-01',
        lines,
        total: moneyToWire(total),
        ...fields,
      })
    },
    upload: (type, body) => user.post(`/documents/${type}`, body),
  }
  return user
}

/** An organisation with its admin signed in and a back office that has its key. */
export async function foundCompany(
  installation: Installation,
  adminLogin = 'admin',
  settings = {},
) {
  const orgId = await installation.init(
    { name: `Company of ${adminLogin}`, timeZone: 'Asia/Tashkent', currency: 'UZS', ...settings },
    {
      login: adminLogin,
      name: adminLogin,
      password: PASSWORD,
      messengerChatId: chatIdOf(adminLogin),
    },
  )
  const admin = await signIn(installation, adminLogin, orgId)
  const { key } = ok(await admin.post(`/admin/organisations/${orgId}/exchange-key`))
  const exchange = (method, path, body?) =>
    installation.request(method, `/exchange/${path}`, body, key)

  const backOffice = {
    key,
    exchange,
    send: async (changes) => ok(await exchange('POST', 'changes', changes)),
    waiting: async () => ok(await exchange('GET', 'documents?limit=1000')).items,
    answer: async ({ id, revision }, result, changes?) =>
      ok(await exchange('POST', 'results', { results: [{ id, revision, ...result }], changes })),
    accept: (document, result = {}, changes?) =>
      backOffice.answer(
        document,
        { status: 'accepted', backOfficeNumber: 'N-1', ...result },
        changes,
      ),
    reject: (document, error = 'Refused') =>
      backOffice.answer(document, { status: 'rejected', error }),
  }

  /** Creates a user who has not signed in yet, and returns their id. */
  async function addUser(login, role, fields = {}) {
    const user = { login, name: login, password: PASSWORD, role, orgIds: [orgId], ...fields }
    return ok(await admin.post('/admin/users', { messengerChatId: chatIdOf(login), ...user })).id
  }

  async function hire(login, role, fields = {}) {
    await addUser(login, role, fields)
    return signIn(installation, login, orgId)
  }

  return { installation, orgId, admin, backOffice, addUser, hire }
}

/** Milk lists at 100.00 wholesale; the agent's shop has 5% off that and a limit of 1,000. */
export const SAMPLE_DATA = {
  productGroups: [{ id: 'dairy', name: 'Dairy' }],
  priceTypes: [
    { id: 'wholesale', name: 'Wholesale' },
    { id: 'retail', name: 'Retail' },
  ],
  products: [
    {
      id: 'milk',
      name: 'Milk',
      sku: 'M-1',
      unit: 'pcs',
      groupId: 'dairy',
      stockQty: 50,
      basePrice: '120.00',
    },
    { id: 'curd', name: 'Творог', sku: 'T-1', unit: 'kg', groupId: 'dairy', stockQty: 5 },
  ],
  prices: [
    { productId: 'milk', priceTypeId: 'wholesale', price: '100.00' },
    { productId: 'milk', priceTypeId: 'retail', price: '110.00' },
    { productId: 'curd', priceTypeId: 'wholesale', price: '10.10' },
  ],
  customers: [
    { id: 'shop', name: 'Corner Shop', agentLogins: ['agent'] },
    { id: 'kiosk', name: 'Kiosk' },
  ],
  contracts: [
    {
      id: 'shop-contract',
      customerId: 'shop',
      number: 'D-17',
      priceTypeId: 'wholesale',
      discountPct: 5,
      creditLimit: '1000.00',
    },
    { id: 'kiosk-contract', customerId: 'kiosk', number: 'D-18', priceTypeId: 'retail' },
  ],
}

/** One of each role, the supervisor leading the two others, and the sample data. */
export async function foundSampleCompany(installation: Installation, settings = {}) {
  const company = await foundCompany(installation, 'admin', settings)
  const supervisor = await company.hire('supervisor', 'supervisor')
  const agent = await company.hire('agent', 'agent', { supervisorId: supervisor.id })
  const forwarder = await company.hire('forwarder', 'forwarder', { supervisorId: supervisor.id })
  await company.backOffice.send(SAMPLE_DATA)
  return { ...company, supervisor, agent, forwarder }
}
