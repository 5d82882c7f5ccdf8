import { Refusal, refusalReply } from '@sales/domain/protocol/refusal'
import { tokenPair, type TokenPair } from '@sales/domain/protocol/session'
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@sales/domain/protocol/version'
import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios'
import { jwtDecode } from 'jwt-decode'
import { z } from 'zod'

import { Unreachable } from './unreachable'

const TIMEOUT_MS = 60_000
const PROBE_TIMEOUT_MS = 10_000

export const anyReply = z.looseObject({})

export interface TokenKeeper {
  current(): TokenPair | null
  replace(tokens: TokenPair): Promise<void>
  /** The server has refused to renew the session. */
  refused(refusal: Refusal): void
}

/** Every call ends in a checked reply, a `Refusal` by our server, or `Unreachable`. */
export class ServerClient {
  private readonly http: AxiosInstance
  private readonly closing = new AbortController()
  private renewal: Promise<void> | null = null

  constructor(
    readonly url: string,
    private readonly tokens?: TokenKeeper,
    private readonly trunk?: ServerClient,
  ) {
    this.http = axios.create({
      baseURL: url,
      timeout: TIMEOUT_MS,
      signal: this.closing.signal,
      headers: { [PROTOCOL_HEADER]: PROTOCOL_VERSION },
      validateStatus: () => true,
    })
    this.http.interceptors.request.use((request) => {
      const accessToken = tokens?.current()?.accessToken
      if (accessToken) request.headers.setAuthorization(`Bearer ${accessToken}`)
      return request
    })
    this.http.interceptors.response.use(requireOurServer, () => Promise.reject(new Unreachable()))
  }

  get<Reply>(url: string, params: object, reply: z.ZodType<Reply>) {
    return this.call({ url, params }, reply)
  }

  post<Reply>(url: string, data: object, reply: z.ZodType<Reply>) {
    return this.call({ method: 'POST', url, data }, reply)
  }

  patch<Reply>(url: string, data: object, reply: z.ZodType<Reply>) {
    return this.call({ method: 'PATCH', url, data }, reply)
  }

  /** For what the short forms lack: uploads, downloads, other methods, a longer wait. */
  async call<Reply>(request: AxiosRequestConfig, reply: z.ZodType<Reply>): Promise<Reply> {
    const usedToken = this.tokens?.current()?.accessToken
    const response = await this.http.request(request).catch(async (error: unknown) => {
      if (!usedToken || !(error instanceof Refusal) || error.code !== 'unauthorized') throw error
      if (this.tokens?.current()?.accessToken === usedToken) await this.renewTokens()
      return this.http.request(request)
    })
    return parseReply(response, reply)
  }

  /** For what carries the token by itself, as a socket or a picture does. */
  async accessToken(): Promise<string> {
    const token = () => this.tokens?.current()?.accessToken ?? ''
    if (token() && (jwtDecode(token()).exp ?? 0) * 1000 <= Date.now()) await this.renewTokens()
    return token()
  }

  /** However many requests need it, one renewal is in flight. Only a refusal ends the session. */
  renewTokens(): Promise<void> {
    if (this.trunk) return this.untilClosed(this.trunk.renewTokens())
    const refreshToken = this.tokens?.current()?.refreshToken
    this.renewal ??= this.http
      .post('/auth/refresh', { refreshToken })
      .then((response) => this.tokens?.replace(parseReply(response, tokenPair)))
      .catch((error: unknown) => {
        if (error instanceof Refusal && [401, 403].includes(error.status))
          this.tokens?.refused(error)
        throw error
      })
      .finally(() => (this.renewal = null))
    return this.renewal
  }

  isReachable(): Promise<boolean> {
    return this.http.get('/health', { timeout: PROBE_TIMEOUT_MS }).then(
      () => true,
      () => false,
    )
  }

  /** A client of the same session whose requests can be ended without ending this one's. */
  branch(): ServerClient {
    return new ServerClient(this.url, this.tokens, this)
  }

  /** Ends the requests under way, and fails any later one. */
  close() {
    this.closing.abort()
  }

  private untilClosed(work: Promise<void>): Promise<void> {
    const { signal } = this.closing
    return new Promise((resolve, reject) => {
      const abandon = () => reject(new Unreachable())
      if (signal.aborted) abandon()
      signal.addEventListener('abort', abandon)
      void work.then(resolve, reject).finally(() => signal.removeEventListener('abort', abandon))
    })
  }
}

function requireOurServer(response: AxiosResponse): AxiosResponse {
  if (!response.headers[PROTOCOL_HEADER]) throw new Unreachable()
  if (response.status < 300) return response
  // A download's refusal comes as bytes too.
  const { data } = response
  const isBytes = response.config.responseType === 'arraybuffer'
  const body: unknown = isBytes ? JSON.parse(new TextDecoder().decode(data)) : data
  const { error, ...rest } = parseReply({ data: body }, refusalReply.loose())
  throw new Refusal(error.code, error.message, { ...rest, ...error.details }, response.status)
}

function parseReply<Reply>({ data }: { data: unknown }, reply: z.ZodType<Reply>): Reply {
  const result = reply.safeParse(data)
  // Our server sends whole replies, so this one was cut short on the way.
  if (!result.success) throw new Unreachable()
  return result.data
}
