import { addMs, DAY_MS, MINUTE_MS, type Instant } from './calendar'

export const STATUSES = ['draft', 'queued', 'sent', 'accepted', 'rejected', 'delivered'] as const
export type Status = (typeof STATUSES)[number]

/** Posted, with no answer yet. */
export const PENDING_STATUSES: readonly Status[] = ['queued', 'sent']
export const ACCEPTED_STATUSES: readonly Status[] = ['accepted', 'delivered']

export const isPending = (status: Status) => PENDING_STATUSES.includes(status)
export const isAccepted = (status: Status) => ACCEPTED_STATUSES.includes(status)
export const isEditable = (status: Status) => status === 'draft' || status === 'rejected'

/** A rejection of an accepted document cancels it. Nothing revives a rejected revision. */
export function takesAnswer(status: Status, answer: 'accepted' | 'rejected'): boolean {
  return status === 'sent' || (status === 'accepted' && answer === 'rejected')
}

/** How long to wait after the given number of failed tries: 30 s, 2 min, then 10 min. */
export function retryWaitMs(failures: number): number {
  return [MINUTE_MS / 2, 2 * MINUTE_MS][failures - 1] ?? 10 * MINUTE_MS
}

/** After a restore, how long a document waits for its customer or order to be given back. */
export const RESTORE_WAIT_MS = 7 * DAY_MS

export const SYNC_INTERVAL_MS = 15 * MINUTE_MS
const BELIEVABLE_DELAY_MS = 30 * DAY_MS

/**
 * The moment at which a document's validity dates are judged: when it was posted, unless the
 * phone's word for that cannot be true.
 */
export function judgedAt(postedAt: Instant, now: Instant, outboxEmptyAt: Instant | null): Instant {
  const believable =
    postedAt <= now &&
    postedAt >= addMs(now, -BELIEVABLE_DELAY_MS) &&
    postedAt >= (outboxEmptyAt ?? postedAt)
  return believable ? postedAt : now
}
