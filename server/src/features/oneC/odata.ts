import { serviceUrlOf } from '@sales/domain/protocol/oneC'
import { Refusal } from '@sales/domain/protocol/refusal'
import { z } from 'zod'

const TIMEOUT_MS = 120_000
const PAGE_ROWS = 2000
const MAX_REPLY_MB = 64
const MAX_SET_ROWS = 1_000_000
// IIS refuses a query of over 2,048 characters, and a Cyrillic letter takes six.
const MAX_FILTER_LENGTH = 900

export type FaultKind =
  'unreachable' | 'redirected' | 'denied' | 'unexpected' | 'incomplete' | 'declined'

/** Only `declined` is 1C's verdict on what it was sent. After any other, trying again may work. */
export class OneCFault extends Refusal {
  constructor(
    readonly kind: FaultKind,
    message: string,
  ) {
    super(`one_c_${kind}`, message, { cause: message })
  }
}

const errorReply = z.object({
  'odata.error': z.object({ code: z.coerce.string(), message: z.object({ value: z.string() }) }),
})
const NO_RIGHTS = '20'
const KEY_EXISTS = '15'
const LOCK_CONFLICT = /конфликт блокировок|взаимоблокировк|lock conflict|deadlock/i

/** Counts bytes as they come, since a reply need not declare its length and may be compressed. */
async function textOf({ body }: Response): Promise<string> {
  const chunks: Uint8Array[] = []
  let size = 0
  for await (const chunk of body ?? []) {
    size += chunk.length
    if (size > MAX_REPLY_MB * 2 ** 20) {
      throw new OneCFault('unexpected', `1C's reply is over ${MAX_REPLY_MB} MB`)
    }
    chunks.push(chunk)
  }
  return new TextDecoder().decode(Buffer.concat(chunks))
}

async function faultOf(response: Response): Promise<OneCFault> {
  const { status } = response
  const reply = parseJson(await textOf(response).catch(() => ''))
  const error = errorReply.safeParse(reply).data?.['odata.error']
  const text = error?.message.value.replaceAll('\0', '').slice(0, 2000)
  if (status < 400) return new OneCFault('redirected', `1C's address redirects (HTTP ${status})`)
  if (status === 401 || status === 403 || error?.code === NO_RIGHTS) {
    return new OneCFault('denied', text ?? '1C refused the user name or password')
  }
  // A failed posting is an HTTP 500 too, but one that 1C has worded itself.
  const isVerdict = (status === 400 || status === 500) && error?.code !== KEY_EXISTS
  if (text && isVerdict && !LOCK_CONFLICT.test(text)) return new OneCFault('declined', text)
  return new OneCFault(status > 500 ? 'unreachable' : 'unexpected', text ?? `HTTP ${status}`)
}

function unreachable(error: unknown): never {
  if (error instanceof OneCFault) throw error
  const { name, cause } = error as Error & { cause?: { code?: string } }
  const reason = name === 'AbortError' ? 'timed out' : (cause?.code ?? name)
  throw new OneCFault('unreachable', `1C did not answer (${reason})`)
}

export interface Source<Row> {
  name: string
  row: z.ZodType<Row> & { shape: object }
}

export interface Reading {
  filter?: string
  /** A register's virtual table, such as `Balance()`. */
  view?: string
  /** Must tell all rows apart, or pages overlap. */
  order?: string
}

export const guid = (key: string) => `guid'${key}'`

export class OData {
  private readonly root: string
  private readonly authorization: string

  constructor(
    { address, user }: { address: string; user: string },
    password: string,
    private readonly stopping?: AbortSignal,
  ) {
    this.root = serviceUrlOf(address) ?? ''
    this.authorization = `Basic ${Buffer.from(`${user}:${password}`).toString('base64')}`
  }

  private async request(method: string, path: string, body?: object, headers?: object) {
    // `AbortSignal.any` would leave a link on the long-lived `stopping` for every request.
    const giveUp = new AbortController()
    const abort = () => giveUp.abort()
    const timer = setTimeout(abort, TIMEOUT_MS)
    if (this.stopping?.aborted) abort()
    this.stopping?.addEventListener('abort', abort)
    try {
      const response = await fetch(`${this.root}/${path}`, {
        method,
        // The credentials go to the address that the admin gave, and nowhere else.
        redirect: 'manual',
        signal: giveUp.signal,
        headers: {
          ...headers,
          ...(body && { 'content-type': 'application/json' }),
          authorization: this.authorization,
        },
        body: body && JSON.stringify(body),
      }).catch(unreachable)
      if (!response.ok) throw await faultOf(response)
      return await textOf(response).catch(unreachable)
    } finally {
      clearTimeout(timer)
      this.stopping?.removeEventListener('abort', abort)
    }
  }

  metadata() {
    return this.request('GET', '$metadata')
  }

  /** Reads on until a page is empty, since a server may give fewer rows than were asked for. */
  async read<Row>({ name, row }: Source<Row>, { filter, view, order = 'Ref_Key' }: Reading = {}) {
    const pageOf = z.object({ value: z.array(row) })
    const rows: Row[] = []
    for (let previous = ''; ;) {
      const options = {
        format: 'json',
        select: Object.keys(row.shape).join(','),
        filter,
        orderby: order,
        top: PAGE_ROWS,
        skip: rows.length,
      }
      // 1C takes a space only as %20, which rules out URLSearchParams.
      const query = Object.entries(options).flatMap(([option, value]) =>
        value === undefined ? [] : `$${option}=${encodeURIComponent(value)}`,
      )
      const text = await this.request('GET', `${name}${view ? `/${view}` : ''}?${query.join('&')}`)
      const page = pageOf.safeParse(parseJson(text)).data?.value
      if (!page || text === previous) {
        throw new OneCFault('unexpected', `The reply for ${name} is not what 1C would give`)
      }
      if (page.length === 0) return rows
      for (const each of page) rows.push(each)
      if (rows.length > MAX_SET_ROWS) {
        throw new OneCFault('unexpected', `${name} has over ${MAX_SET_ROWS} rows`)
      }
      previous = text
    }
  }

  /** The rows that meet any of the conditions, in as few requests as their length allows. */
  async readAny<Row>(source: Source<Row>, conditions: readonly string[], order?: string) {
    const length = encodeURIComponent(`${conditions[0]} or `).length
    const size = Math.max(1, Math.floor(MAX_FILTER_LENGTH / length))
    const parts: Row[][] = []
    for (let start = 0; start < conditions.length; start += size) {
      const filter = conditions.slice(start, start + size).join(' or ')
      parts.push(await this.read(source, { filter, order }))
    }
    return parts.flat()
  }

  async readByKeys<Row extends { Ref_Key: string }>(source: Source<Row>, keys: Iterable<string>) {
    const conditions = [...new Set(keys)].map((key) => `Ref_Key eq ${guid(key)}`)
    return new Map((await this.readAny(source, conditions)).map((row) => [row.Ref_Key, row]))
  }

  async find<Row extends { Ref_Key: string }>(source: Source<Row>, key: string) {
    return (await this.readByKeys(source, [key])).get(key)
  }

  async create(set: string, object: object) {
    await this.request('POST', `${set}?$format=json`, object)
  }

  async change(set: string, seen: { Ref_Key: string; DataVersion: string }, changes: object) {
    const path = `${set}(${guid(seen.Ref_Key)})?$format=json`
    await this.request('PATCH', path, changes, { 'if-match': seen.DataVersion })
  }

  async post(set: string, key: string) {
    await this.request(
      'POST',
      `${set}(${guid(key)})/Post?PostingModeOperational=false&$format=json`,
    )
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}
