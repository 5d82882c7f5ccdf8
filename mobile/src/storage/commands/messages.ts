import type { Row } from '@sales/domain/entities/registry'
import { messageBody, type MessageBody, type ReadBody } from '@sales/domain/protocol/chat'
import { parseOrRefuse, type Refusal } from '@sales/domain/protocol/refusal'
import { searchTextOf } from '@sales/domain/rules/search'

import { enqueue } from '../outbox'
import { unreadMessages } from '../queries/unread'
import { inTransaction, type Workspace } from '../workspace'
import { queuePhotos } from './photos'

export type MessageDraft = Pick<Row<'messages'>, 'threadId' | 'text' | 'attachment' | 'replyToId'>
type Written = Pick<MessageDraft, 'threadId' | 'text'> &
  Partial<MessageDraft> & { announcementId?: string | null }

export const laneOfThread = (threadId: string) => `thread ${threadId}`

export async function keepUnsent({ db, now }: Workspace, message: Written & { id: string }) {
  const position = db
    .selectFrom('unsentMessages')
    .select((eb) => eb(eb.fn.coalesce(eb.fn.max('position'), eb.lit(0)), '+', 1).as('next'))
    .where('position', '>', 0)
  await db
    .replaceInto('unsentMessages')
    .values({ ...message, position, createdAt: now().toISOString() })
    .execute()
}

export async function queueBody(workspace: Workspace, body: MessageBody) {
  const after = body.attachment?.kind === 'photo' ? [body.attachment.id] : []
  await queuePhotos(workspace, after)
  await keepUnsent(workspace, body)
  await enqueue(workspace, {
    kind: 'message',
    refId: body.id,
    payload: body,
    lane: laneOfThread(body.threadId),
    after,
  })
}

const bodyOf = ({ newId }: Workspace, written: Written) =>
  parseOrRefuse(messageBody, { ...written, id: newId(), text: written.text.trim() })

/** Sends what was written in a thread, and with that clears the thread's draft. */
export function queueMessage(workspace: Workspace, written: Written): Promise<string> {
  return inTransaction(workspace, async (inner) => {
    const body = bodyOf(inner, written)
    await queueBody(inner, body)
    await inner.db.deleteFrom('messageDrafts').where('threadId', '=', body.threadId).execute()
    return body.id
  })
}

/** An announcement is one message in each chosen thread, so a reply to it stays private. */
export function queueAnnouncement(
  workspace: Workspace,
  text: string,
  threadIds: readonly string[],
) {
  return inTransaction(workspace, async (inner) => {
    const announcementId = inner.newId()
    for (const threadId of threadIds)
      await queueBody(inner, bodyOf(inner, { threadId, text, announcementId }))
  })
}

export async function saveMessageDraft({ db }: Workspace, draft: MessageDraft) {
  await db.replaceInto('messageDrafts').values(draft).execute()
}

export async function noteRefused({ db }: Workspace, id: string, { code, message }: Refusal) {
  await db
    .updateTable('unsentMessages')
    .set({ errorCode: code, error: message })
    .where('id', '=', id)
    .execute()
}

export function retryRefused(workspace: Workspace, id: string) {
  return inTransaction(workspace, async (inner) => {
    const row = await inner.db
      .selectFrom('unsentMessages')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst()
    if (row?.errorCode) await queueBody(inner, parseOrRefuse(messageBody, row))
  })
}

export function discardRefused(workspace: Workspace, id: string) {
  return inTransaction(workspace, async ({ db }) => {
    const row = await db
      .deleteFrom('unsentMessages')
      .where('id', '=', id)
      .where('errorCode', 'is not', null)
      .returningAll()
      .executeTakeFirst()
    if (row?.attachment?.kind !== 'credit') return
    await db
      .deleteFrom('creditRequests')
      .where('id', '=', row.attachment.id)
      .where('origin', '=', 'phone')
      .execute()
  })
}

/** For a message from the socket or an acknowledgement. A pull may already have later news of it. */
export function storeMessage(workspace: Workspace, message: Row<'messages'>) {
  return inTransaction(workspace, async ({ db }) => {
    await db
      .insertInto('messages')
      .values({ ...message, search: searchTextOf([message.text]) })
      .onConflict((conflict) => conflict.doNothing())
      .execute()
    await db.deleteFrom('unsentMessages').where('id', '=', message.id).execute()
  })
}

export function markThreadRead(workspace: Workspace, mark: ReadBody) {
  return inTransaction(workspace, async (inner) => {
    const { threadId, upToSeq } = mark
    const covered = unreadMessages(inner)
      .select('id')
      .where('messages.threadId', '=', threadId)
      .where('seq', '<=', upToSeq)
    if (!(await covered.limit(1).executeTakeFirst())) return
    await inner.db.replaceInto('readMarks').values(mark).execute()
    await enqueue(inner, { kind: 'readMark', refId: threadId, payload: mark })
  })
}

export async function noteReadBy(
  { db, now }: Workspace,
  readerId: string,
  { threadId, upToSeq }: ReadBody,
) {
  await db
    .updateTable('messages')
    .set({ readAt: now().toISOString() })
    .where('readAt', 'is', null)
    .where('recipientId', '=', readerId)
    .where('threadId', '=', threadId)
    .where('seq', '<=', upToSeq)
    .execute()
}

/** The server's marker stops at its last message, which after a restore may be short of this mark. */
export async function noteMarkTaken({ db }: Workspace, sent: ReadBody, upToSeq: number) {
  await db
    .updateTable('readMarks')
    .set({ upToSeq })
    .where('threadId', '=', sent.threadId)
    .where('upToSeq', '=', sent.upToSeq)
    .execute()
}
