import type { Attachment } from '@sales/domain/entities/chat'
import type { Subject } from '@sales/domain/protocol/chat'
import type { Instant } from '@sales/domain/rules/calendar'

import { findDocument } from '../documents'
import type { Workspace } from '../workspace'
import { matchesSearch } from './matching'

export interface ChatMessage {
  id: string
  /** Null until the server has numbered it. */
  seq: number | null
  text: string
  attachment: Attachment | null
  replyToId: string | null
  isMine: boolean
  isAnnouncement: boolean
  at: Instant
  state: 'queued' | 'refused' | 'sent' | 'read'
  error?: string | null
  errorCode?: string | null
}

/** Oldest first. One whose acknowledgement was lost may have come back by sync already. */
export const unsentMessages = ({ db }: Workspace) =>
  db
    .selectFrom('unsentMessages')
    .selectAll()
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('messages')
            .select('messages.id')
            .whereRef('messages.id', '=', 'unsentMessages.id'),
        ),
      ),
    )
    .orderBy('position')

/** Newest first: the thread's last page, or the page that ends at `upToSeq`. */
export async function listMessages(
  workspace: Workspace,
  threadId: string,
  { limit, upToSeq = null }: { limit: number; upToSeq?: number | null },
): Promise<ChatMessage[]> {
  const { db, me } = workspace
  // Unsent ones are read first, so that one acknowledged in between is found twice, not missed.
  const unsent =
    upToSeq === null
      ? await unsentMessages(workspace).where('threadId', '=', threadId).execute()
      : []
  const numbered = await db
    .selectFrom('messages')
    .selectAll()
    .where('threadId', '=', threadId)
    .where('seq', '<=', upToSeq ?? Number.MAX_SAFE_INTEGER)
    .orderBy('seq', 'desc')
    .limit(limit)
    .execute()
  const arrived = new Set(numbered.map(({ id }) => id))
  return [
    ...unsent
      .filter(({ id }) => !arrived.has(id))
      .reverse()
      .map((row): ChatMessage => ({
        ...row,
        seq: null,
        isMine: true,
        isAnnouncement: !!row.announcementId,
        at: row.createdAt,
        state: row.errorCode ? 'refused' : 'queued',
      })),
    ...numbered.map((row): ChatMessage => ({
      ...row,
      isMine: row.senderId === me.id,
      isAnnouncement: !!row.announcementId,
      at: row.sentAt,
      state: row.readAt ? 'read' : 'sent',
    })),
  ]
}

/** Whether the message numbered just before this one has not reached the phone. */
export async function followsGap(
  { db }: Workspace,
  { threadId, seq }: { threadId: string; seq: number },
): Promise<boolean> {
  const previous = db
    .selectFrom('messages')
    .select('id')
    .where('threadId', '=', threadId)
    .where('seq', '=', seq - 1)
  return seq > 1 && !(await previous.executeTakeFirst())
}

export async function findQuoted({ db }: Workspace, threadId: string, id: string) {
  const quoted = db
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', id)
    .where('threadId', '=', threadId)
  return (await quoted.executeTakeFirst()) ?? null
}

export async function searchMessages(
  { db }: Workspace,
  typed: string,
  threadId: string | null,
  limit: number,
) {
  if (typed.trim() === '') return []
  return db
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .select([
      'messages.id',
      'threadId',
      'seq',
      'text',
      'sentAt',
      'senderId',
      'userId',
      'userName',
      'managerName',
    ])
    .where(matchesSearch(typed))
    .$if(threadId !== null, (query) => query.where('threadId', '=', threadId))
    .orderBy(threadId === null ? 'sentAt' : 'seq', 'desc')
    .limit(limit)
    .execute()
}

/** Null where the subject lies outside this user's scope, or is gone. */
export async function findSubject(workspace: Workspace, subject: Subject) {
  const { db } = workspace
  if (subject.kind === 'document') {
    const document = await findDocument(workspace, subject.type, subject.id)
    return document && !document.deletedAt ? { document } : null
  }
  if (subject.kind === 'customer') {
    const customer = await db
      .selectFrom('customers')
      .selectAll()
      .where('id', '=', subject.id)
      .executeTakeFirst()
    return customer ? { customer } : null
  }
  const product = await db
    .selectFrom('products')
    .selectAll()
    .where('id', '=', subject.id)
    .executeTakeFirst()
  return product ? { product } : null
}
