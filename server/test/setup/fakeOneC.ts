import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'
import { NO_KEY, usedSets } from '../../src/features/oneC/sets'

export const ONE_C_USER = { user: 'Обмен', password: 'пароль-of-1C' }
const PAGE = 2

function emptyValue(field, tables) {
  if (field in tables) return []
  if (field.endsWith('_Key')) return NO_KEY
  return field.startsWith('Дата') ? '0001-01-01T00:00:00' : null
}

function describe(schema) {
  const type = (tag, name, properties) =>
    `<${tag} Name="${name}">${properties.map(([field, of = 'Edm.String']) => `<Property Name="${field}" Type="${of}"/>`).join('')}</${tag}>`
  const parts = [...schema].flatMap(([name, { fields, tables }]) => [
    type(
      name.startsWith('Accumulation') ? 'ComplexType' : 'EntityType',
      name.startsWith('Accumulation') ? `${name}_Balance` : name,
      [...fields].map((field) => [
        field,
        tables[field] && `Collection(S.${name}_${field}_RowType)`,
      ]),
    ),
    ...Object.entries(tables).map(([table, columns]) =>
      type(
        'ComplexType',
        `${name}_${table}_RowType`,
        columns.map((column) => [column]),
      ),
    ),
    `<EntitySet Name="${name}" EntityType="S.${name}"/>`,
  ])
  return `<edmx:Edmx xmlns:edmx="urn:edmx"><Schema>${parts.join('')}</Schema></edmx:Edmx>`
}

const failure = (status, code, value) => [status, { 'odata.error': { code, message: { value } } }]

/**
 * 1C's OData protocol as documented, on loopback: short pages, unknown fields dropped in silence,
 * a failed posting as HTTP 500. Its names are the connector's own, so it cannot confirm them.
 */
export async function startFakeOneC() {
  const schema = new Map(
    usedSets({ priceRegister: 'ЦеныНоменклатуры25' }).map(({ name, row, written, tables }) => [
      name,
      { fields: new Set([...Object.keys(row.shape), ...written]), tables: { ...tables } },
    ]),
  )
  const data = new Map([...schema.keys()].map((name) => [name, []]))
  let stamps = 0

  function store(name, row, given) {
    const { fields, tables } = schema.get(name)
    const known = (object, names) => Object.entries(object).filter(([field]) => names.has(field))
    for (const [field, value] of known(given, fields)) {
      row[field] = tables[field]
        ? value.map((line) => ({
            ...(name === 'Document_ЗаказКлиента' && { Отменено: false }),
            ...Object.fromEntries(known(line, new Set(tables[field]))),
          }))
        : value
    }
    row.DataVersion = String(++stamps)
    return row
  }

  const fake = {
    url: '',
    schema,
    requests: [] as { method: string; path: string; select?: string }[],
    /** May answer in 1C's place with `[status, body, headers]`, or `'drop'` the reply once done. */
    interfere: (_method, _path) => undefined,
    /** Returns the text of a failed posting. */
    onPost: (_name, _document) => undefined,
    rows: (name) => data.get(name),
    add(name, given) {
      const { fields, tables } = schema.get(name)
      const row = Object.fromEntries([...fields].map((field) => [field, emptyValue(field, tables)]))
      data.get(name).push(row)
      const number = `ТД-${String(data.get(name).length).padStart(6, '0')}`
      return store(name, row, { Ref_Key: randomUUID(), Number: number, ...given })
    },
    change: (name, key, changes) =>
      store(
        name,
        data.get(name).find((row) => row.Ref_Key === key),
        changes,
      ),
    stop() {
      http.closeAllConnections()
      http.close()
    },
  }

  function list(name, query) {
    const select = query.get('$select').split(',')
    const conditions = (query.get('$filter')?.split(' or ') ?? []).map((condition) =>
      /^(\S+) eq (?:cast\()?guid'([\da-f-]{36})'/.exec(condition).slice(1),
    )
    const order = query.get('$orderby').split(',')
    const unknown = [...select, ...order, ...conditions.map(([field]) => field)].find(
      (field) => !schema.get(name).fields.has(field),
    )
    if (unknown) return failure(400, '6', `Сегмент пути ${unknown} не найден`)
    const rank = (row) => order.map((field) => row[field]).join()
    const skip = Number(query.get('$skip'))
    const value = data
      .get(name)
      .filter((row) => !conditions[0] || conditions.some(([field, key]) => row[field] === key))
      .sort((a, b) => rank(a).localeCompare(rank(b)))
      .slice(skip, skip + Math.min(PAGE, Number(query.get('$top'))))
      .map((row) => Object.fromEntries(select.map((field) => [field, row[field]])))
    return [200, { value }]
  }

  function handle({ method, headers }, path, url, body) {
    const credentials = Buffer.from(headers.authorization?.slice(6) ?? '', 'base64').toString()
    if (credentials !== `${ONE_C_USER.user}:${ONE_C_USER.password}`) return [401, 'Unauthorized']
    if (url.search.includes('+') || url.search.length > 2048) return [400, 'Bad request']
    if (path === '$metadata') return [200, describe(schema)]
    const [, name, key, action] = /^([^(/]+)(?:\(guid'(.+?)'\))?(?:\/(\w+))?/.exec(path)
    if (!schema.has(name)) return failure(404, '8', 'Тип сущности не найден')
    if (method === 'GET') return list(name, url.searchParams)
    const given = body ? JSON.parse(body) : {}
    const row = data.get(name).find(({ Ref_Key }) => Ref_Key === (key ?? given.Ref_Key))
    if (!key) return row ? failure(400, '15', 'Ключ уже существует') : [201, fake.add(name, given)]
    if (!row) return failure(404, '9', 'Экземпляр сущности не найден')
    if (action === 'Post') {
      const refusal = fake.onPost(name, row)
      if (refusal) return failure(500, '-1', refusal)
      store(name, row, { Posted: true })
      return [200, '']
    }
    return headers['if-match'] === row.DataVersion ? [200, store(name, row, given)] : [412, '']
  }

  const http = createServer(async (request, response) => {
    const url = new URL(request.url, fake.url)
    const path = decodeURIComponent(url.pathname).replace('/trade/odata/standard.odata/', '')
    const body = await text(request)
    fake.requests.push({ method: request.method, path, select: url.searchParams.get('$select') })
    const instead = fake.interfere(request.method, path)
    const [status, reply, headers] = Array.isArray(instead)
      ? instead
      : handle(request, path, url, body)
    if (instead === 'drop') return request.socket.destroy()
    response
      .writeHead(status, headers)
      .end(typeof reply === 'string' ? reply : JSON.stringify(reply))
  })
  http.keepAliveTimeout = 0
  await once(http.listen(0, '127.0.0.1'), 'listening')
  fake.url = `http://127.0.0.1:${http.address().port}/trade`
  return fake
}
