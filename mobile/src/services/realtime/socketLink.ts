import { Refusal, refusalReply } from '@sales/domain/protocol/refusal'
import { io, type Socket } from 'socket.io-client'
import { z } from 'zod'

import type { ServerClient } from '../api/serverClient'
import { Unreachable } from '../api/unreachable'

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000
const RECONNECT_MS = { soonest: 200, latest: 30_000 }

const acknowledged = z.object({ ok: z.literal(true) })

interface LinkEvents {
  onConnect(): void
  onLost(): void
  /** The server closed or refused the socket: the user's access may have changed. */
  onTurnedAway(): void
}

function refusalIn(reply: unknown): Refusal | null {
  const error = refusalReply.safeParse(reply).data?.error
  return error ? new Refusal(error.code, error.message, error.details) : null
}

/** The socket of one organisation, which comes back by itself for as long as it is open. */
export class SocketLink {
  private readonly socket: Socket
  private timer: ReturnType<typeof setTimeout> | undefined
  private refusals = 0
  private isOpen = false

  constructor(
    private readonly api: ServerClient,
    orgId: string,
    events: LinkEvents,
  ) {
    const [, origin = api.url, path = ''] = /^(\w+:\/\/[^/]+)(.*)$/.exec(api.url) ?? []
    this.socket = io(origin, {
      path: `${path}/socket.io`,
      autoConnect: false,
      forceNew: true,
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
      reconnectionDelayMax: RECONNECT_MS.latest,
      auth: (send) =>
        void api.accessToken().then(
          (token) => send({ token, orgId }),
          () => send({ token: '', orgId }),
        ),
    })
    this.socket.on('connect', () => {
      this.refusals = 0
      events.onConnect()
    })
    // Socket.IO retries a lost connection, but not one that the server closed or refused.
    const turnedAway = (refusal: Refusal | null) => {
      if (!this.isOpen) return
      if (this.socket.active) return events.onLost()
      events.onTurnedAway()
      this.reconnectLater(refusal?.code === 'unauthorized')
    }
    this.socket.on('disconnect', () => turnedAway(null))
    this.socket.on('connect_error', (error) => turnedAway(refusalIn(Object(error).data)))
  }

  get connected(): boolean {
    return this.socket.connected
  }

  /** Connects now, cutting short any wait. */
  open() {
    if (this.socket.connected) return
    this.close()
    this.isOpen = true
    this.socket.connect()
  }

  close() {
    this.isOpen = false
    clearTimeout(this.timer)
    this.socket.disconnect()
  }

  /** An event of another shape is passed over: sync brings the same facts. */
  on<Payload>(event: string, shape: z.ZodType<Payload>, listener: (payload: Payload) => void) {
    const checked = (payload: unknown) => {
      const result = shape.safeParse(payload)
      if (result.success) listener(result.data)
    }
    this.socket.on(event, checked)
    return () => void this.socket.off(event, checked)
  }

  /** Ends in the checked acknowledgement, a `Refusal` or `Unreachable`, as a request does. */
  async request<Reply>(event: string, payload: object, reply: z.ZodType<Reply>): Promise<Reply> {
    if (!this.socket.connected) throw new Unreachable()
    const answer: unknown = await this.socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck(event, payload)
      .catch(() => null)
    if (acknowledged.safeParse(answer).success) return reply.parse(answer)
    throw refusalIn(answer) ?? new Unreachable()
  }

  /** For what is worthless later, such as "typing": dropped when there is no connection. */
  signal(event: string, payload: object) {
    if (this.socket.connected) this.socket.emit(event, payload)
  }

  private reconnectLater(needsToken: boolean) {
    const wait = Math.min(RECONNECT_MS.soonest * 2 ** this.refusals++, RECONNECT_MS.latest)
    clearTimeout(this.timer)
    this.timer = setTimeout(async () => {
      if (needsToken) await this.api.renewTokens().catch(() => {})
      if (this.isOpen) this.socket.connect()
    }, wait)
  }
}
