import { otherMember } from '@sales/domain/rules/threads'

import type { Workspace } from '../workspace'
import { unsentMessages } from './messages'
import { unreadMessages } from './unread'

/** The latest conversation first; silent ones by name. A closed one shows only if it holds something. */
export async function listThreads(workspace: Workspace) {
  const { db, me } = workspace
  const threads = await db
    .selectFrom('threads')
    .leftJoin('messages as last', (join) =>
      join.on('last.id', '=', (eb) =>
        eb
          .selectFrom('messages')
          .select('messages.id')
          .whereRef('messages.threadId', '=', 'threads.id')
          .orderBy('messages.seq', 'desc')
          .limit(1),
      ),
    )
    .selectAll('threads')
    .select(['last.text', 'last.attachment', 'last.sentAt', 'last.senderId'])
    .execute()
  const counts = await unreadMessages(workspace)
    .select((eb) => ['messages.threadId', eb.fn.countAll<number>().as('count')])
    .groupBy('messages.threadId')
    .execute()
  const unread = new Map(counts.map(({ threadId, count }) => [threadId, count]))
  const unsent = new Map(
    (await unsentMessages(workspace).execute()).map((row) => [row.threadId, row]),
  )

  return threads
    .map((thread) => {
      const waiting = unsent.get(thread.id)
      const { text, attachment } = waiting ?? thread
      const at = waiting?.createdAt ?? thread.sentAt
      return {
        id: thread.id,
        closed: thread.closed,
        isWithManager: thread.userId === me.id,
        partner: otherMember(thread, me.id),
        unread: unread.get(thread.id) ?? 0,
        last: at
          ? {
              text: text ?? '',
              attachment,
              at,
              isMine: !!waiting || thread.senderId === me.id,
              isRefused: !!waiting?.errorCode,
            }
          : null,
      }
    })
    .filter(({ closed, last }) => !closed || last)
    .sort(
      (a, b) =>
        (b.last?.at ?? '').localeCompare(a.last?.at ?? '') ||
        a.partner.name.localeCompare(b.partner.name),
    )
}
export type ThreadSummary = Awaited<ReturnType<typeof listThreads>>[number]

export async function findManagerThreadId({ db, me }: Workspace): Promise<string | null> {
  const open = db
    .selectFrom('threads')
    .select('id')
    .where('userId', '=', me.id)
    .where('closed', '=', false)
  return (await open.executeTakeFirst())?.id ?? null
}

/** What a conversation starts from: its thread, the half-written message and where the unread begin. */
export async function findThreadOpening(workspace: Workspace, threadId: string) {
  const { db, me } = workspace
  const thread = await db
    .selectFrom('threads')
    .selectAll()
    .where('id', '=', threadId)
    .executeTakeFirst()
  if (!thread) return null
  const draft = await db
    .selectFrom('messageDrafts')
    .selectAll()
    .where('threadId', '=', threadId)
    .executeTakeFirst()
  const { seq } = await unreadMessages(workspace)
    .select((eb) => eb.fn.min<number | null>('seq').as('seq'))
    .where('messages.threadId', '=', threadId)
    .executeTakeFirstOrThrow()
  return {
    id: thread.id,
    closed: thread.closed,
    partner: otherMember(thread, me.id),
    draft,
    firstUnreadSeq: seq,
  }
}
export type ThreadOpening = NonNullable<Awaited<ReturnType<typeof findThreadOpening>>>

const ANNOUNCEMENTS_SHOWN = 30

/** The user's latest announcements, each with who has read it. */
export async function listAnnouncements(workspace: Workspace) {
  const { db, me } = workspace
  const own = db
    .selectFrom('messages')
    .where('announcementId', '>', '')
    .where('senderId', '=', me.id)
  const latest = own
    .select('announcementId')
    .groupBy('announcementId')
    .orderBy((eb) => eb.fn.max('sentAt'), 'desc')
    .limit(ANNOUNCEMENTS_SHOWN)
  const sent = await own
    .selectAll()
    .where('announcementId', 'in', latest)
    .orderBy('sentAt', 'desc')
    .execute()
  const unsent = await unsentMessages(workspace).where('announcementId', 'is not', null).execute()
  const threads = await db.selectFrom('threads').select(['id', 'userName']).execute()
  const names = new Map(threads.map(({ id, userName }) => [id, userName]))

  type Reader = { threadId: string; name: string; readAt: string | null }
  const announcements = new Map<
    string,
    { id: string; text: string; sentAt: string | null; readers: Reader[] }
  >()
  for (const copy of [...unsent.map((row) => ({ ...row, sentAt: null, readAt: null })), ...sent]) {
    const { threadId, text, sentAt, readAt } = copy
    const id = copy.announcementId ?? ''
    const announcement = announcements.get(id) ?? { id, text, sentAt, readers: [] }
    announcement.readers.push({ threadId, name: names.get(threadId) ?? '', readAt })
    announcements.set(id, announcement)
  }
  return [...announcements.values()]
}
export type AnnouncementSummary = Awaited<ReturnType<typeof listAnnouncements>>[number]
