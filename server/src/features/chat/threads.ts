import type { NewRow, Row } from '@sales/domain/entities/registry'
import { Refusal } from '@sales/domain/protocol/refusal'
import { isMemberOf } from '@sales/domain/rules/threads'
import type { Change, OrgWriter } from '../../storage/orgWriter'
import type { Database } from '../../storage/schema'
import { sha256 } from '../../storage/secrets'
import type { Member } from '../access/callers'

/** A pair always has the same id, so a manager who returns gets the old thread back. */
export const threadIdOf = (orgId: string, userId: string, managerId: string) =>
  sha256([orgId, userId, managerId].join(' '))

/** Someone else's thread does not exist for the caller, whatever their role. */
export async function findOwnThread(db: Database, member: Member, id: string) {
  const thread = await db
    .selectFrom('threads')
    .selectAll()
    .where('orgId', '=', member.orgId)
    .where('id', '=', id)
    .executeTakeFirst()
  if (!thread || !isMemberOf(thread, member.id)) throw new Refusal('not_found', 'No such thread')
  return thread
}

/** Opens a thread for each new pair, closes those whose pair has parted, and keeps names fresh. */
export async function keepThreads(org: OrgWriter, changes: Change<Row<'users'>>[]) {
  const changedIds = changes.map(({ id }) => id)
  const existing = [
    ...(await org.findBy('threads', 'userId', changedIds)),
    ...(await org.findBy('threads', 'managerId', changedIds)),
  ]
  const pairs = [
    ...existing,
    ...changes.flatMap(({ id, after }) =>
      after?.active && after.managerId ? [{ userId: id, managerId: after.managerId }] : [],
    ),
  ]
  const people = await org.findMany(
    'users',
    pairs.flatMap((pair) => [pair.userId, pair.managerId]),
  )
  const closedAt = new Map(existing.map((thread) => [thread.id, thread.closedAt]))

  const threads = pairs.map(({ userId, managerId }): NewRow<'threads'> => {
    const id = threadIdOf(org.orgId, userId, managerId)
    const user = people.get(userId)
    const closed = !user?.active || user.managerId !== managerId
    return {
      ...{ id, userId, managerId, closed },
      userName: user?.name,
      managerName: people.get(managerId)?.name,
      closedAt: closed ? (closedAt.get(id) ?? org.now) : null,
    }
  })
  await org.put('threads', threads)
}
