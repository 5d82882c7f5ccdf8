import { messageBody, readBody, typingBody } from '@sales/domain/protocol/chat'
import { parseOrRefuse } from '@sales/domain/protocol/refusal'
import { idValue } from '@sales/domain/protocol/values'
import { otherMember } from '@sales/domain/rules/threads'
import type { Feature } from '../feature'
import { markThreadRead, sendMessage } from './messages'
import { findOwnThread, keepThreads } from './threads'

export const chatFeature: Feature = {
  reactions: { users: keepThreads },

  events: {
    'message:send': (server, member, payload) =>
      sendMessage(server, member, parseOrRefuse(messageBody, payload)),

    'message:read': (server, member, payload) =>
      markThreadRead(server, member, parseOrRefuse(readBody, payload)),

    async 'message:typing'({ db, realtime }, member, payload) {
      const { threadId } = parseOrRefuse(typingBody, payload)
      const { id } = otherMember(await findOwnThread(db, member, threadId), member.id)
      realtime.emit(member.orgId, id, 'message:typing', { threadId })
    },

    async 'presence:list'({ db, realtime }, { id, orgId, managerId }) {
      const team = await db
        .selectFrom('users')
        .select('id')
        .where('orgId', '=', orgId)
        .where('managerId', '=', id)
        .execute()
      const partnerIds = [...team.map((user) => user.id), ...(managerId ? [managerId] : [])]
      return { online: [...(await realtime.connectedAmong(orgId, partnerIds))] }
    },
  },

  routes(api, server) {
    api.post(
      '/chat/messages',
      {
        schema: {
          summary: 'Send a message without a socket; a repeat is harmless',
          body: messageBody.safeExtend({ orgId: idValue }),
        },
      },
      async (request) =>
        sendMessage(server, await request.memberOf(request.body.orgId), request.body),
    )

    api.post(
      '/chat/read',
      {
        schema: {
          summary: "Move one's read marker without a socket",
          body: readBody.extend({ orgId: idValue }),
        },
      },
      async (request) =>
        markThreadRead(server, await request.memberOf(request.body.orgId), request.body),
    )
  },
}
