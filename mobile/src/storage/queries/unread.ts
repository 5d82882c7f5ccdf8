import type { Workspace } from '../workspace'

export const unreadNotifications = ({ db }: Workspace) =>
  db.selectFrom('notifications').where('readAt', 'is', null)

/** Past the server's read marker, and past the one that this phone has yet to send. */
export const unreadMessages = ({ db, me }: Workspace) =>
  db
    .selectFrom('messages')
    .leftJoin('readMarks', 'readMarks.threadId', 'messages.threadId')
    .where('readAt', 'is', null)
    .where('recipientId', '=', me.id)
    .where((eb) => eb('seq', '>', eb.fn.coalesce('upToSeq', eb.lit(0))))

export async function countUnreadNotifications(workspace: Workspace): Promise<number> {
  const counted = unreadNotifications(workspace).select((eb) =>
    eb.fn.countAll<number>().as('count'),
  )
  return (await counted.executeTakeFirstOrThrow()).count
}

export async function countUnreadMessages(workspace: Workspace): Promise<number> {
  const counted = unreadMessages(workspace).select((eb) => eb.fn.countAll<number>().as('count'))
  return (await counted.executeTakeFirstOrThrow()).count
}

export async function countAllUnread(workspace: Workspace): Promise<number> {
  return (await countUnreadNotifications(workspace)) + (await countUnreadMessages(workspace))
}
