import type { Row } from '../entities/registry'
import { addMs, DAY_MS, type Instant } from './calendar'

type Thread = Row<'threads'>

const CLOSED_GRACE_MS = 30 * DAY_MS

export const isMemberOf = (thread: Thread, userId: string) =>
  thread.userId === userId || thread.managerId === userId

export function otherMember(thread: Thread, userId: string) {
  return thread.userId === userId
    ? { id: thread.managerId, name: thread.managerName }
    : { id: thread.userId, name: thread.userName }
}

/** The column that holds how far a member has read. */
export const markerOf = (thread: Thread, userId: string) =>
  thread.userId === userId ? 'userReadSeq' : 'managerReadSeq'

/** A closed thread has no composer, but still takes what was queued for it. */
export function takesMessages({ closedAt }: Thread, now: Instant): boolean {
  return closedAt === null || now <= addMs(closedAt, CLOSED_GRACE_MS)
}
