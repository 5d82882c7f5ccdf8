import { chatEntities } from '@sales/domain/entities/chat'
import type { NewRow, Row } from '@sales/domain/entities/registry'
import type { MessageBody, ReadBody } from '@sales/domain/protocol/chat'
import { Refusal } from '@sales/domain/protocol/refusal'
import { markerOf, otherMember, takesMessages } from '@sales/domain/rules/threads'
import { completeRow } from '@sales/domain/tables/fields'
import type { ServerContext } from '../../context'
import type { OrgWriter } from '../../storage/orgWriter'
import type { Member } from '../access/callers'
import { claimPhotos } from '../fieldwork/photos'
import { findOwnThread } from './threads'

type Thread = Row<'threads'>
type Written = Omit<NewRow<'messages'>, 'threadId' | 'seq' | 'recipientId' | 'sentAt'>

function tellMembers(
  server: ServerContext,
  org: OrgWriter,
  thread: Thread,
  event: string,
  payload: object,
) {
  org.afterCommit(() => {
    for (const userId of [thread.userId, thread.managerId]) {
      server.realtime.emit(org.orgId, userId, event, payload)
    }
  })
}

async function lastSeqOf(org: OrgWriter, threadId: string): Promise<number> {
  const last = await org.db
    .selectFrom('messages')
    .select('seq')
    .where('orgId', '=', org.orgId)
    .where('threadId', '=', threadId)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst()
  return last?.seq ?? 0
}

/** Adds a message that is known to be new. The chat lock keeps a thread's numbers gapless. */
export async function appendMessage(
  server: ServerContext,
  org: OrgWriter,
  thread: Thread,
  written: Written,
) {
  await org.counters.lock('chat')
  const message = completeRow(chatEntities.messages.fields, written, {
    threadId: thread.id,
    seq: (await lastSeqOf(org, thread.id)) + 1,
    recipientId: otherMember(thread, written.senderId).id,
    sentAt: org.now,
  })
  await org.patch('messages', [message], new Map())
  tellMembers(server, org, thread, 'message:new', message)
  return message
}

/** Stores a message exactly once, however often and by whichever way it arrives. */
export function sendMessage(server: ServerContext, sender: Member, body: MessageBody) {
  return server.store.writeChat(sender.orgId, async (org) => {
    const thread = await findOwnThread(org.db, sender, body.threadId)
    const stored = await org.find('messages', body.id)
    if (stored?.senderId === sender.id && stored.threadId === thread.id) return { message: stored }
    if (stored) throw new Refusal('conflict', 'Another message has this id')
    if (!takesMessages(thread, org.now)) {
      throw new Refusal('thread_closed', 'This conversation was closed over 30 days ago')
    }
    if (body.announcementId && thread.managerId !== sender.id) {
      throw new Refusal('forbidden', 'Only a manager makes announcements')
    }
    if (body.attachment?.kind === 'photo') {
      await claimPhotos(org, sender.id, [body.attachment.id], { entity: 'messages', id: body.id })
    }
    return { message: await appendMessage(server, org, thread, { ...body, senderId: sender.id }) }
  })
}

/** The marker only moves forward, and never past the last message. Returns where it stands. */
export function markThreadRead(server: ServerContext, reader: Member, body: ReadBody) {
  return server.store.writeChat(reader.orgId, async (org) => {
    const thread = await findOwnThread(org.db, reader, body.threadId)
    const marker = markerOf(thread, reader.id)
    const upToSeq = Math.min(body.upToSeq, await lastSeqOf(org, thread.id))
    if (upToSeq <= thread[marker]) return { upToSeq: thread[marker] }

    const covered = await org.db
      .selectFrom('messages')
      .select('id')
      .where('orgId', '=', org.orgId)
      .where('threadId', '=', thread.id)
      .where('seq', '>', thread[marker])
      .where('seq', '<=', upToSeq)
      .where('senderId', '!=', reader.id)
      .execute()
    await org.patch(
      'messages',
      covered.map(({ id }) => ({ id, readAt: org.now })),
    )
    await org.patch('threads', [{ id: thread.id, [marker]: upToSeq }])
    tellMembers(server, org, thread, 'message:read', {
      threadId: thread.id,
      upToSeq,
      userId: reader.id,
    })
    return { upToSeq }
  })
}
