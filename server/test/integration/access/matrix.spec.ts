import { Refusal } from '@sales/domain/protocol/refusal'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { startCompany } from '../../setup/company'
import { foundCompany, ok } from '../../setup/people'
import { openSocket } from '../../setup/signingIn'
import { requestFor } from './matrixRequests'

/**
 * Every request is about the sample company: its agent, the agent's customer, or the forwarder's
 * order. Rivals are another team of that company, and strangers work for another company.
 */
const CALLERS = [
  'agent',
  'forwarder',
  'supervisor',
  'admin',
  'rivalAgent',
  'rivalForwarder',
  'rivalSupervisor',
  'strangeAgent',
  'strangeForwarder',
  'strangeAdmin',
  'exchangeKey',
  'nobody',
]

// prettier-ignore
const TABLE = {
  //                                                 own team         rivals       strangers
  //                                             agt fwd sup adm  agt fwd sup  agt fwd adm  key none
  'GET /health':                                '200 200 200 200  200 200 200  200 200 200  200 200',
  'GET /openapi.json':                          '200 200 200 200  200 200 200  200 200 200  200 200',
  'GET /pictures/{name}':                       '404 404 404 404  404 404 404  404 404 404  404 404',
  'GET /invite/{token}':                        '200 200 200 200  200 200 200  200 200 200  200 200',
  'GET /auth/invites/{token}':                  '404 404 404 404  404 404 404  404 404 404  404 404',
  'POST /auth/login':                           '401 401 401 401  401 401 401  401 401 401  401 401',
  'POST /auth/code':                            '401 401 401 401  401 401 401  401 401 401  401 401',
  'POST /auth/refresh':                         '401 401 401 401  401 401 401  401 401 401  401 401',
  'GET /auth/me':                               '200 200 200 200  200 200 200  200 200 200  401 401',
  'POST /auth/password':                        '422 422 422 422  422 422 422  422 422 422  401 401',

  'POST /admin/imports/{kind}':                 '403 403 403 200  403 403 403  403 403 404  401 401',
  'GET /admin/imports/{kind}/template':         '403 403 403 200  403 403 403  403 403 200  401 401',
  'GET /admin/imports':                         '403 403 403 200  403 403 403  403 403 404  401 401',
  'GET /admin/export':                          '403 403 403 200  403 403 403  403 403 404  401 401',
  'GET /admin/health':                          '403 403 403 200  403 403 403  403 403 404  401 401',
  'GET /admin/sync-log':                        '403 403 403 200  403 403 403  403 403 404  401 401',
  'GET /admin/audit':                           '403 403 403 200  403 403 403  403 403 404  401 401',
  'GET /admin/organisations':                   '403 403 403 200  403 403 403  403 403 200  401 401',
  'POST /admin/organisations':                  '403 403 403 200  403 403 403  403 403 200  401 401',
  'PATCH /admin/organisations/{id}':            '403 403 403 200  403 403 403  403 403 404  401 401',
  'GET /admin/organisations/{id}/default-terms':   '403 403 403 200  403 403 403  403 403 404  401 401',
  'PATCH /admin/organisations/{id}/default-terms': '403 403 403 200  403 403 403  403 403 404  401 401',
  'GET /admin/users':                           '403 403 403 200  403 403 403  403 403 404  401 401',
  'POST /admin/users':                          '403 403 403 200  403 403 403  403 403 404  401 401',
  'GET /admin/users/{id}':                      '403 403 403 200  403 403 403  403 403 404  401 401',
  'PATCH /admin/users/{id}':                    '403 403 403 200  403 403 403  403 403 404  401 401',
  'POST /admin/users/{id}/invite':              '403 403 403 200  403 403 403  403 403 404  401 401',
  'POST /admin/users/{id}/one-time-code':       '403 403 403 200  403 403 403  403 403 404  401 401',
  'POST /admin/users/{id}/reset-device':        '403 403 403 200  403 403 403  403 403 404  401 401',
  'POST /admin/customers':                      '403 403 403 200  403 403 403  403 403 404  401 401',
  'POST /admin/contracts':                      '403 403 403 200  403 403 403  403 403 404  401 401',
  'POST /admin/special-prices':                 '403 403 403 200  403 403 403  403 403 404  401 401',
  'DELETE /admin/special-prices/{id}':          '403 403 403 200  403 403 403  403 403 404  401 401',
  'DELETE /admin/contracts/{id}':               '403 403 403 200  403 403 403  403 403 404  401 401',
  'DELETE /admin/customers/{id}':               '403 403 403 200  403 403 403  403 403 404  401 401',
  'POST /admin/plan-targets':                   '403 403 403 200  403 403 403  403 403 404  401 401',

  'GET /sync/{entity}':                         '200 200 200 200  200 200 200  404 404 404  401 401',
  'POST /sync':                                 '200 200 200 200  200 200 200  404 404 404  401 401',
  'POST /documents/order':                      '200 403 403 403  403 403 403  404 403 403  401 401',
  'POST /documents/payment':                    '200 200 403 403  403 403 403  404 404 403  401 401',
  'POST /documents/delivery':                   '403 200 403 403  403 403 403  403 404 403  401 401',
  'POST /documents/visit':                      '200 403 403 403  403 403 403  404 403 403  401 401',
  'POST /documents/customer':                   '200 403 403 403  200 403 403  404 403 403  401 401',
  'POST /documents/return':                     '200 200 403 403  403 403 403  404 404 403  401 401',
  'POST /documents/outlet-report':              '200 403 403 403  403 403 403  404 403 403  401 401',
  'POST /documents/{id}/discard':               '200 404 404 404  404 404 404  404 404 404  401 401',
  'POST /documents/{id}/decision':              '403 403 409 409  403 403 404  403 403 404  401 401',
  'POST /customer-notes':                       '200 200 200 200  403 403 403  404 404 404  401 401',
  'POST /customer-notes/{id}/remove':           '200 403 200 200  404 404 404  404 404 404  401 401',
  'GET /customers/{id}/changes':                '403 403 200 200  403 403 404  403 403 404  401 401',
  'POST /customers/assign':                     '403 403 200 200  403 403 404  403 403 404  401 401',
  'POST /orders/assign':                        '403 403 200 200  403 403 404  403 403 404  401 401',
  'POST /tracks':                               '200 200 403 403  200 200 403  404 404 403  401 401',
  'GET /tracks':                                '200 404 200 200  404 404 404  404 404 404  401 401',
  'GET /team/tracks':                           '403 403 200 200  403 403 200  403 403 404  401 401',
  'GET /team/contacts':                         '403 403 200 200  403 403 200  403 403 404  401 401',
  'POST /cash/refused':                         '200 200 200 200  200 200 200  404 404 404  401 401',
  'POST /cash/hand-ins':                        '403 403 200 200  403 403 404  403 403 404  401 401',
  'POST /cash/write-offs':                      '403 403 200 200  403 403 404  403 403 404  401 401',
  'POST /photos':                               '200 200 200 200  200 200 200  404 404 404  401 401',
  'GET /photos/{id}':                           '200 404 200 200  404 404 404  404 404 404  401 401',
  'GET /photos/{id}/status':                    '200 200 200 200  200 200 200  200 200 200  401 401',
  'POST /payments/{id}/printed':                '200 404 403 403  404 404 403  404 404 403  401 401',
  'POST /outlet-reports/{id}/review':           '403 403 200 200  403 403 404  403 403 404  401 401',
  'POST /admin/survey-templates':               '403 403 403 200  403 403 403  403 403 404  401 401',
  'POST /admin/survey-templates/{id}/delete':   '403 403 403 200  403 403 403  403 403 404  401 401',

  'POST /chat/messages':                        '200 404 200 404  404 404 404  404 404 404  401 401',
  'POST /chat/read':                            '200 404 200 404  404 404 404  404 404 404  401 401',
  'EMIT message:send':                          '200 404 200 404  404 404 404  404 404 404  401 401',
  'EMIT message:read':                          '200 404 200 404  404 404 404  404 404 404  401 401',
  'EMIT message:typing':                        '200 404 200 404  404 404 404  404 404 404  401 401',
  'EMIT presence:list':                         '200 200 200 200  200 200 200  404 404 404  401 401',
  'POST /credit-requests':                      '200 403 403 403  403 403 403  404 403 403  401 401',
  'POST /credit-requests/{id}/decision':        '403 403 200 200  403 403 404  403 403 404  401 401',
  'POST /notifications/read':                   '200 200 200 200  200 200 200  404 404 404  401 401',
  'POST /notifications/settings':               '200 200 200 200  200 200 200  404 404 404  401 401',

  'GET /exchange/photos/{id}':                  '401 401 401 401  401 401 401  401 401 401  200 401',
  'POST /exchange/changes':                     '401 401 401 401  401 401 401  401 401 401  200 401',
  'GET /exchange/documents':                    '401 401 401 401  401 401 401  401 401 401  200 401',
  'POST /exchange/results':                     '401 401 401 401  401 401 401  401 401 401  200 401',

  // These two spend the callers' credentials, so they come last.
  'POST /admin/organisations/{id}/exchange-key':   '403 403 403 200  403 403 403  403 403 404  401 401',
  'GET /admin/organisations/{id}/1c':             '403 403 403 200  403 403 403  403 403 404  401 401',
  'POST /admin/organisations/{id}/1c':            '403 403 403 422  403 403 403  403 403 404  401 401',
  'POST /admin/organisations/{id}/1c/test':       '403 403 403 422  403 403 403  403 403 404  401 401',
  'POST /admin/organisations/{id}/1c/exchange':   '403 403 403 200  403 403 403  403 403 404  401 401',
  'DELETE /admin/organisations/{id}/1c':          '403 403 403 200  403 403 403  403 403 404  401 401',
  'POST /auth/logout':                          '200 200 200 200  200 200 200  200 200 200  401 401',
}

let company, callers

beforeAll(async () => {
  company = await startCompany({ shared: true })
  const { installation, hire, backOffice, agent, forwarder, supervisor, admin } = company
  const other = await foundCompany(installation, 'stranger')
  const rivalSupervisor = await hire('rival-supervisor', 'supervisor')
  const rivals = { supervisorId: rivalSupervisor.id }
  callers = {
    ...{ agent, forwarder, supervisor, admin, rivalSupervisor },
    rivalAgent: await hire('rival-agent', 'agent', rivals),
    rivalForwarder: await hire('rival-forwarder', 'forwarder', rivals),
    strangeAgent: await other.hire('strange-agent', 'agent'),
    strangeForwarder: await other.hire('strange-forwarder', 'forwarder'),
    strangeAdmin: other.admin,
    exchangeKey: { accessToken: backOffice.key },
    nobody: {},
  }
  await backOffice.send({ contracts: [{ id: 'shop-contract', creditLimit: null }] })
  company.spareId = await company.addUser('spare', 'agent')
}, 120_000)

afterAll(() => company.installation.stop())

test('every route and socket event has a row', async () => {
  const { request, context } = company.installation
  const { paths } = ok(await request('GET', '/openapi.json'))
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  )
  const events = context.features.flatMap(({ events = {} }) =>
    Object.keys(events).map((name) => `EMIT ${name}`),
  )
  expect(Object.keys(TABLE).sort()).toEqual([...routes, ...events].sort())
})

/** A socket's refusal is given the status that its code has on a route. */
async function emit(event, payload, caller) {
  const { installation, orgId } = company
  const reply = await openSocket(installation.url, {
    ...caller,
    accessToken: caller.accessToken ?? '',
    orgId,
  }).then(
    (socket) => socket.emitWithAck(event, payload),
    (error) => error.data,
  )
  return { status: reply.ok ? 200 : new Refusal(reply.error.code, '').status, body: reply }
}

test.each(Object.entries(TABLE))('%s', async (route, row) => {
  const [method, pattern] = route.split(' ')
  const expected = row.split(/ +/).map((status, index) => `${CALLERS[index]} ${status}`)
  const got = []
  for (const name of CALLERS) {
    const { id, query, body } = await requestFor(route, company, callers[name])
    const search = new URLSearchParams({ orgId: company.orgId, ...query })
    const path = `${pattern.replace(/{\w+}/, id ?? 'unknown')}?${search}`
    const reply = await (method === 'EMIT'
      ? emit(pattern, body, callers[name])
      : company.installation.request(method, path, body, callers[name].accessToken))
    got.push(`${name} ${reply.status}`)
    if (!/^(rival|strange|nobody)/.test(name)) continue
    const told = Buffer.isBuffer(reply.body) ? String(reply.body) : JSON.stringify(reply.body)
    const secrets = [
      'Corner Shop',
      company.agent.id,
      ...(method === 'GET' ? ['"stored":true'] : []),
    ]
    for (const secret of secrets) {
      if (!JSON.stringify([body, query]).includes(secret)) expect(told, name).not.toContain(secret)
    }
  }
  expect(got).toEqual(expected)
})
