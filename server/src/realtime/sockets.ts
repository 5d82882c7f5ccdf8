import type { Server as HttpServer } from 'node:http'
import type { Duplex } from 'node:stream'
import { parseOrRefuse, Refusal } from '@sales/domain/protocol/refusal'
import { idValue } from '@sales/domain/protocol/values'
import type { Socket } from 'socket.io'
import { z } from 'zod'
import type { ServerContext } from '../context'
import { findCaller, findMember, openSessionsAmong, type Member } from '../features/access/callers'
import { encryptionCheck } from '../http/encryption'
import { toRefusal } from '../http/refusals'
import { EventLimits } from './eventLimits'
import { rooms } from './realtime'

const handshake = z.object({ token: z.string(), orgId: idValue })

const ACCESS_CHECK_MS = 3_000

async function admit(server: ServerContext, socket: Socket): Promise<Member> {
  const { token, orgId } = parseOrRefuse(handshake, socket.handshake.auth)
  return findMember(server.db, await findCaller(server, token), orgId)
}

/** Handles one socket's events strictly in the order emitted, and acknowledges every one. */
function answerEvents(server: ServerContext, socket: Socket, limits: EventLimits) {
  const events = new Map(server.features.flatMap((feature) => Object.entries(feature.events ?? {})))
  let queue = Promise.resolve()
  let waiting = 0

  socket.onAny((name: string, ...args: unknown[]) => {
    const last = args.at(-1)
    const acknowledge = (reply: object) => typeof last === 'function' && last(reply)
    const refuse = (error: unknown) =>
      acknowledge({ ok: false, ...toRefusal(error, server.log).toReply() })
    const handle = events.get(name)
    if (!handle) return refuse(new Refusal('not_found', 'No such event'))
    const excess = limits.check(socket.data.id, args[0], waiting)
    if (excess) return refuse(excess)
    waiting++
    queue = queue.then(async () => {
      try {
        acknowledge({ ok: true, ...(await handle(server, await admit(server, socket), args[0])) })
      } catch (error) {
        refuse(error)
      }
      waiting--
    })
  })
}

export function serveSockets(server: ServerContext, http: HttpServer): () => void {
  const { io } = server.realtime
  const members = new Map<Socket, Member>()
  const limits = new EventLimits(server.now)
  const { DEV_ORIGIN } = server.settings
  const isEncrypted = encryptionCheck(server.settings)
  io.attach(http, {
    allowRequest: (request, decide) => decide(null, isEncrypted(request)),
    ...(DEV_ORIGIN ? { cors: { origin: DEV_ORIGIN } } : {}),
  })

  const tunnels = new Set<Duplex>()
  http.on('upgrade', (_, tunnel) => {
    tunnels.add(tunnel.once('close', () => tunnels.delete(tunnel)))
  })

  io.use((socket, next) => {
    admit(server, socket).then(
      (member) => {
        socket.data = member
        next()
      },
      (error: unknown) => {
        const refusal = toRefusal(error, server.log)
        next(Object.assign(new Error(refusal.code), { data: refusal.toReply() }))
      },
    )
  })

  io.on('connection', (socket) => {
    const member: Member = socket.data
    const { id, orgId, role } = member
    members.set(socket, member)
    socket.on('disconnect', () => members.delete(socket))
    void socket.join([
      rooms.account(id),
      rooms.organisation(orgId),
      rooms.member(orgId, id),
      rooms.role(orgId, role),
    ])
    answerEvents(server, socket, limits)
  })

  // Tokens expire unannounced, and a command may end a session or subscription from outside.
  async function dropThoseWithoutAccess() {
    const connected = [...members]
    const open = await openSessionsAmong(
      server.db,
      connected.map(([, member]) => member),
    )
    for (const [socket, member] of connected) {
      if (member.tokenExpiresAt <= server.now().getTime() || !open(member)) socket.disconnect()
    }
  }
  const timer = setInterval(() => {
    dropThoseWithoutAccess().catch((error: unknown) => server.log.error({ err: error }))
  }, ACCESS_CHECK_MS)

  return () => {
    clearInterval(timer)
    // Closing the transport, unlike a disconnect, makes clients keep trying until we are back.
    io.engine.close()
    // A phone that has lost its signal never answers, and would hold up the stop for 30 seconds.
    for (const tunnel of tunnels) tunnel.destroy()
  }
}
