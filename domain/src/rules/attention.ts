import { addMs, MINUTE_MS, monthOf, type Day, type Instant } from './calendar'
import { expectedPercent } from './plan'

/** Why a manager should look at someone, the most pressing first. */
export const CONCERNS = [
  'orphaned',
  'silent',
  'waiting',
  'notStarted',
  'leftOpen',
  'behindPlan',
] as const
export type Concern = (typeof CONCERNS)[number]

/** Three missed syncs. */
const SILENCE_MS = 45 * MINUTE_MS
const LATE_START_MS = 10 * 60 * MINUTE_MS
const PLAN_SLACK_POINTS = 20

export interface WorkingDay {
  active: boolean
  /** The open shift, or else today's last. */
  shift: { startedAt: Instant; endedAt: Instant | null } | null
  contact: { lastContactAt: Instant; checkedAt: Instant } | null
  /** Visits or deliveries. */
  calls: { planned: number; done: number }
  planPercent: number | null
  /** Documents and credit requests that wait for the manager's decision. */
  waitingCount: number
  /** Whether customers, undelivered orders or cash are still theirs. */
  holdsWork: boolean
}

export function concernsOf(
  { active, shift, contact, calls, planPercent, waitingCount, holdsWork }: WorkingDay,
  { today, dayStart, now }: { today: Day; dayStart: Instant; now: Instant },
): Concern[] {
  const openSince = active && shift && !shift.endedAt ? shift.startedAt : null
  const isLate = now >= addMs(dayStart, LATE_START_MS)
  const pace = expectedPercent(monthOf(today), today)
  const found: Record<Concern, boolean> = {
    orphaned: !active && holdsWork,
    // Judged as of the server's answer, so that a manager's own lost signal accuses nobody.
    silent:
      !!openSince && !!contact && contact.checkedAt >= addMs(contact.lastContactAt, SILENCE_MS),
    waiting: waitingCount > 0,
    notStarted: active && isLate && !shift && calls.planned > 0 && calls.done === 0,
    leftOpen: !!openSince && openSince < dayStart,
    behindPlan: active && planPercent !== null && planPercent <= pace - PLAN_SLACK_POINTS,
  }
  return CONCERNS.filter((concern) => found[concern])
}

/** Higher is more urgent. One concern outweighs all the lesser ones together. */
export function urgencyOf(concerns: readonly Concern[]): number {
  return concerns.reduce((sum, concern) => sum + 2 ** -CONCERNS.indexOf(concern), 0)
}
