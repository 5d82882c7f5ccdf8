import { entityOf, type Row } from '@sales/domain/entities/registry'
import { readEvent, type ReadBody } from '@sales/domain/protocol/chat'
import { Refusal } from '@sales/domain/protocol/refusal'
import { z } from 'zod'

import { storeNotification } from '../../storage/commands/inbox'
import { dropConfirmed, resendLostMessages } from '../../storage/commands/messageRecovery'
import {
  noteMarkTaken,
  noteReadBy,
  noteRefused,
  storeMessage,
} from '../../storage/commands/messages'
import { followsGap } from '../../storage/queries/messages'
import { anyReply } from '../api/serverClient'
import { Unreachable } from '../api/unreachable'
import type { Connected, OutboxHandler, PhoneFeature } from '../sync/phoneFeature'

function rowShape<Name extends 'messages' | 'notifications'>(name: Name) {
  const columns = Object.entries(entityOf(name).fields).map(([column, { schema }]) => [
    column,
    schema,
  ])
  return z.object(Object.fromEntries(columns)) as unknown as z.ZodType<Row<Name>>
}

const message = rowShape('messages')
const sendReply = z.object({ message })
const readReply = z.object({ upToSeq: z.number() })

/** By the socket where it works. Both ways share one handler on the server, so a repeat is harmless. */
async function deliver<Reply>(
  { socket, api, organisation }: Connected,
  way: { event: string; path: string },
  payload: object,
  reply: z.ZodType<Reply>,
): Promise<Reply> {
  try {
    return await socket.request(way.event, payload, reply)
  } catch (error) {
    const hasExpired = error instanceof Refusal && error.code === 'unauthorized'
    if (!hasExpired && !(error instanceof Unreachable)) throw error
    // A socket that looks connected but does not answer would delay every later message too.
    if (socket.connected) {
      socket.close()
      socket.open()
    }
    return api.post(way.path, { ...payload, orgId: organisation.id }, reply)
  }
}

const refused: OutboxHandler['refused'] = (workspace, { refId }, refusal) =>
  noteRefused(workspace, refId, refusal)

export const chatFeature: PhoneFeature = {
  outbox: {
    message: {
      isReportedBySocket: true,
      async send(connected, { payload }) {
        const way = { event: 'message:send', path: '/chat/messages' }
        await storeMessage(connected, (await deliver(connected, way, payload, sendReply)).message)
      },
      refused,
    },

    readMark: {
      isReportedBySocket: true,
      async send(connected, { payload }) {
        const way = { event: 'message:read', path: '/chat/read' }
        const { upToSeq } = await deliver(connected, way, payload, readReply)
        await noteMarkTaken(connected, payload as ReadBody, upToSeq)
      },
    },

    creditRequest: {
      send: async ({ api }, { payload }) =>
        void (await api.post('/credit-requests', payload, anyReply)),
      refused,
    },
  },

  async afterPull(workspace) {
    await dropConfirmed(workspace)
    await resendLostMessages(workspace)
  },

  // A thread changes along with its messages only when its read marker moves.
  hearsOf: (entities) =>
    entities.includes('messages') &&
    entities.every((name) => ['messages', 'threads'].includes(name)),

  start(connected, pull) {
    const { socket } = connected
    // What cannot be stored now comes again with a pull, which reports its failures.
    const attempt = (storing: Promise<void>) => void storing.catch(pull)
    async function receive(row: Row<'messages'>) {
      await storeMessage(connected, row)
      if (await followsGap(connected, row)) pull()
    }
    const stops = [
      socket.on('message:new', message, (row) => attempt(receive(row))),
      socket.on('message:read', readEvent, (mark) =>
        attempt(noteReadBy(connected, mark.userId, mark)),
      ),
      socket.on('notification:new', rowShape('notifications'), (row) =>
        attempt(storeNotification(connected, row)),
      ),
    ]
    return () => stops.forEach((stop) => stop())
  },
}
