import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { request as httpRequest } from 'node:http'
import { get } from 'node:https'
import { join } from 'node:path'
import {
  OLDEST_PROTOCOL_VERSION,
  PROTOCOL_HEADER,
  PROTOCOL_VERSION,
} from '@sales/domain/protocol/version'
import { expect, onTestFinished, test } from 'vitest'
import { readSettings } from '../../../src/config/settings'
import { startServer } from '../../../src/server'
import { ok, PASSWORD, startCompany } from '../../setup/company'
import { newStorage, startInstallation } from '../../setup/installation'
import { startServeProcess } from '../../setup/processes'
import { requestsTo } from '../../setup/requests'
import { beginSignIn, openSocket } from '../../setup/signingIn'

test('the fullest log holds no secret or message, and SIGTERM lets a request finish', async () => {
  const { installation, agent, admin, backOffice, addUser } = await startCompany()
  const serve = await startServeProcess({ ...installation.env, LOG_LEVEL: 'debug' })
  const request = requestsTo(serve.url)
  await request('POST', '/auth/login', { login: 'agent', password: 'a wrong password' })
  const { code, enter } = await beginSignIn({ ...installation, request }, 'agent')
  const { accessToken, refreshToken } = ok(await enter(code, { request }))
  ok(await request('POST', '/auth/refresh', { refreshToken }))
  ok(await request('GET', '/exchange/documents', undefined, backOffice.key))
  const { link } = ok(await admin.post(`/admin/users/${await addUser('new', 'agent')}/invite`))
  const invite = link.split('/').at(-1)
  for (const path of ['/invite/', '/auth/invites/', '/mistyped/'])
    await request('GET', path + invite)
  const socket = await openSocket(serve.url, { accessToken, orgId: agent.orgId })
  const [{ id: threadId }] = await agent.rows('threads')
  const message = { id: crypto.randomUUID(), threadId, text: 'Between us' }
  expect(await socket.emitWithAck('message:send', message)).toMatchObject({ ok: true })

  const slow = httpRequest(`${serve.url}/documents/order`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  })
  await once(slow, 'continue')
  const exitCode = serve.end('SIGTERM')
  await expect.poll(serve.log, { timeout: 10_000 }).toContain('finishing the requests')
  const [reply] = await once(slow.end(JSON.stringify(agent.order())), 'response')
  expect(reply.resume().statusCode).toBe(200)
  expect(await exitCode).toBe(0)

  const { TELEGRAM_BOT_TOKEN } = installation.env
  const secrets = [PASSWORD, 'a wrong password', accessToken, refreshToken, backOffice.key, invite]
  for (const secret of [...secrets, TELEGRAM_BOT_TOKEN, message.text]) {
    expect(serve.log()).not.toContain(secret)
  }
  expect(serve.log()).not.toMatch(new RegExp(`(?<!"pid":)\\b${code}\\b`))
  const lines = serve
    .log()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
  const aboveDebug = lines.filter(({ req, level }) => req && level > 20)
  expect(aboveDebug.map(({ code }) => code)).toEqual(['invalid_credentials', 'not_found'])
}, 90_000)

test('with certificate files it serves HTTPS with HSTS', async () => {
  const storage = await newStorage()
  const [TLS_CERT_FILE, TLS_KEY_FILE] = ['cert', 'key'].map((name) => join(storage.DATA_DIR, name))
  const selfSigned =
    'req -x509 -newkey ed25519 -nodes -subj /CN=t -addext subjectAltName=IP:127.0.0.1'
  execFileSync(
    'openssl',
    [...selfSigned.split(' '), '-out', TLS_CERT_FILE, '-keyout', TLS_KEY_FILE],
    { stdio: 'ignore' },
  )
  const start = (env) =>
    startServer(readSettings({ ...storage, PORT: '0', LOG_LEVEL: 'error', ...env }))
  await expect(start({ HOST: '0.0.0.0' })).rejects.toThrow('unencrypted')
  await expect(start({ TRUST_PROXY: 'true' })).rejects.toThrow('Bad setting TRUST_PROXY')
  await expect(start({ TLS_CERT_FILE, TLS_KEY_FILE: TLS_CERT_FILE })).rejects.toThrow('PEM pair')

  const server = await start({ TLS_CERT_FILE, TLS_KEY_FILE })
  onTestFinished(server.stop)
  const [reply] = await once(
    get(`${server.url}/health`, { ca: readFileSync(TLS_CERT_FILE) }),
    'response',
  )
  expect(reply.resume().statusCode).toBe(200)
  expect(reply.headers['strict-transport-security']).toContain('max-age=31536000')
  expect(reply.headers['content-security-policy']).toContain("default-src 'self'")
})

test.each([
  { proxy: 'loopback', protocol: 'https', statuses: [200, 200, 200] },
  { proxy: 'loopback', protocol: 'http', statuses: [200, 426, 403] },
  { proxy: '127.0.0.2, 127.1.0.0/16', protocol: 'https', statuses: [200, 426, 403] },
])(
  'behind $proxy, a request over $protocol gets $statuses',
  async ({ proxy, protocol, statuses }) => {
    const { url } = await startInstallation({ environment: { TRUST_PROXY: proxy } })
    const paths = ['/health', '/openapi.json', '/socket.io/?EIO=4&transport=polling']
    const headers = { 'x-forwarded-proto': protocol }
    const replies = await Promise.all(paths.map((path) => fetch(url + path, { headers })))
    await Promise.all(replies.map((reply) => reply.text()))
    expect(replies.map(({ status }) => status)).toEqual(statuses)
    expect(replies[1].headers.get('strict-transport-security')).toContain('max-age')
  },
)

test('an app that is too old is told so, and one of this version is served', async () => {
  const { url } = await startInstallation()
  const askAs = (version) =>
    fetch(`${url}/health`, { headers: { [PROTOCOL_HEADER]: String(version) } })
  const refused = await askAs(OLDEST_PROTOCOL_VERSION - 1)
  expect([refused.status, (await refused.json()).error.code]).toEqual([426, 'app_too_old'])
  expect((await askAs(PROTOCOL_VERSION)).status).toBe(200)
})
