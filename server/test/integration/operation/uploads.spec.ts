import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { request as open } from 'node:http'
import { json } from 'node:stream/consumers'
import { IMPORT_KINDS, IMPORT_LIMITS, MEGABYTE } from '@sales/domain/protocol/imports'
import fc from 'fast-check'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { ok, startCompany } from '../../setup/company'

const SEED = Number(process.env.TEST_SEED ?? 1)
const TRIES_PER_FILE = Number(process.env.TEST_TRIES ?? 12)

const FORM = 'multipart/form-data; boundary=edge'
const END = '--edge--\r\n'
const headOf = (disposition, type?) =>
  `--edge\r\nContent-Disposition: form-data; ${disposition}\r\n${type ? `Content-Type: ${type}\r\n` : ''}\r\n`
const FILE_HEAD = headOf('name="file"; filename="a"')
const bytesOf = (...pieces) => Buffer.concat(pieces.map((piece) => Buffer.from(piece)))
const field = (name, value, type?) => bytesOf(headOf(`name="${name}"`, type), value, '\r\n')
const attached = (bytes, head = FILE_HEAD) => bytesOf(head, bytes, '\r\n')

/** Cut short, or with one byte changed. */
function damaged(whole, seed) {
  const cases = fc.tuple(fc.noBias(fc.nat(whole.length - 1)), fc.option(fc.nat(255), { freq: 3 }))
  return fc
    .sample(cases, { seed, numRuns: TRIES_PER_FILE })
    .map(([at, byte]) =>
      byte === null ? whole.subarray(0, at) : Buffer.from(whole).fill(byte, at, at + 1),
    )
}

/** Forms that would be right with `fields()` and `file`, but for one thing. */
function spoiledForms(fields, file, seed) {
  const form = (...parts) => bytesOf(...fields(), ...parts, END)
  const bodies = [
    bytesOf(''),
    bytesOf(END),
    form(),
    form(attached('')),
    form(attached(file), attached(file)),
    form(field('file', 'text')),
    form(field('__proto__', 'x'), attached(file)),
    form(field('id', '{', 'application/json'), attached(file)),
    form(field('orgId', 'a\0b'), attached(file)),
    form(...Array(1100).fill(field('x', '1')), attached(file)),
    ...[
      'filename="a"',
      'name="file"; filename="a\0b"',
      `name="file"; filename="${'x'.repeat(9000)}"`,
      'name="file"; filename*=none\'\'%ff',
    ].map((disposition) => form(attached(file, headOf(disposition)))),
    ...damaged(file, seed).map((bytes) => form(attached(bytes))),
    ...damaged(form(attached(file)), seed + 1),
  ]
  const types = ['multipart/form-data', 'multipart/form-data; boundary=other', 'text/csv']
  return [
    ...bodies.map((body) => ({ type: FORM, body })),
    ...types.map((type) => ({ type, body: form(attached(file)) })),
    { type: FORM, body: form(attached(file)), isWhole: true },
  ]
}

test('no route that takes a file answers a malformed form with a 5xx', async () => {
  const { installation, admin, orgId } = await startCompany()
  const { paths } = ok(await installation.request('GET', '/openapi.json'))
  const described = Object.entries(paths).filter(
    ([, { post }]) => post?.requestBody?.content['multipart/form-data'],
  )
  expect(described.map(([path]) => path).sort()).toEqual(['/admin/imports/{kind}', '/photos'])

  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer()
  const workbook = ok(await admin.get('/admin/imports/products/template'))
  const importOf = (kind) => `/admin/imports/${kind}?orgId=${orgId}`
  const uploads = [
    {
      path: '/photos',
      file: jpeg,
      fields: () => [field('id', randomUUID()), field('orgId', orgId)],
    },
    { path: importOf('products'), file: bytesOf('name,sku,basePrice\n"Kefir, 1%",K-1,12.50\n') },
    ...IMPORT_KINDS.map((kind) => ({ path: importOf(kind), file: workbook })),
  ]

  const faults = []
  const wholeStatuses = []
  for (const [index, { path, file, fields = () => [] }] of uploads.entries()) {
    const forms = spoiledForms(fields, file, SEED * 1000 + index * 2)
    for (const [number, { type, body, isWhole }] of forms.entries()) {
      const headers = { authorization: `Bearer ${admin.accessToken}`, 'content-type': type }
      const signal = AbortSignal.timeout(30_000)
      const reply = await fetch(installation.url + path, { method: 'POST', headers, body, signal })
      const text = await reply.text()
      if (reply.status >= 500) faults.push(`${path}, form ${number}: ${text}`)
      if (isWhole) wholeStatuses.push(reply.status)
    }
  }
  expect(faults).toEqual([])
  // Or the forms would be testing only the first guard.
  expect(wholeStatuses.slice(0, 2)).toEqual([200, 200])
}, 180_000)

/** Sends up to that many megabytes, and stops once the server answers. */
async function sendUntilRefused(url, headers, start, megabytes) {
  const request = open(url, { method: 'POST', headers, agent: false })
  let isAnswered = false
  const answered = once(request, 'response').finally(() => (isAnswered = true))
  request.on('error', () => {}).write(start)
  const chunk = Buffer.alloc(MEGABYTE, ' ')
  let sent = 0
  for (; sent < megabytes && !isAnswered; sent++) {
    await Promise.race([
      answered,
      new Promise((resolve) => request.write(chunk, () => setImmediate(resolve))),
    ])
  }
  if (sent > 0 && !isAnswered) request.end(`\r\n${END}`)
  const [reply] = await answered
  const { error } = await json(reply)
  request.destroy()
  return { status: reply.statusCode, code: error.code }
}

test('a body past its limit is a 413, before it is sent if its length is declared', async () => {
  const { installation, admin, agent, backOffice, orgId } = await startCompany()
  const limit = IMPORT_LIMITS.bytes / MEGABYTE
  const refusal = { status: 413, code: 'too_large' }
  for (const [path, token, type, megabytes] of [
    [`/admin/imports/products?orgId=${orgId}`, admin.accessToken, FORM, limit + 2],
    ['/photos', agent.accessToken, FORM, 12],
    ['/documents/order', agent.accessToken, 'application/json', 6],
    ['/exchange/changes', backOffice.key, 'application/json', 65],
    ['/sync', agent.accessToken, 'application/json', 2],
  ]) {
    const url = installation.url + path
    const headers = { authorization: `Bearer ${token}`, 'content-type': type }
    const declared = { ...headers, 'content-length': megabytes * MEGABYTE }
    expect(await sendUntilRefused(url, declared, FILE_HEAD, 0), path).toEqual(refusal)
    if (type !== FORM) continue
    expect(await sendUntilRefused(url, headers, FILE_HEAD, megabytes), path).toEqual(refusal)
  }
  expect(await admin.ids('products')).toEqual(['curd', 'milk'])
})
