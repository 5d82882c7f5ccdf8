import { Refusal } from '@sales/domain/protocol/refusal'
import { MINUTE_MS } from '@sales/domain/rules/calendar'

const MAX_EVENTS_A_MINUTE = 3000
const MAX_WAITING_EVENTS = 1000
const MAX_EVENT_LENGTH = 100_000

function isOversized(payload: unknown): boolean {
  try {
    return (JSON.stringify(payload) ?? '').length > MAX_EVENT_LENGTH
  } catch {
    // Nested too deeply even to measure.
    return true
  }
}

/** Counts by user, so that reconnecting gives no fresh allowance. */
export class EventLimits {
  private readonly counts = new Map<string, number>()
  private windowEnd = 0

  constructor(private readonly now: () => Date) {}

  /** `waiting` is how many of the socket's events are still unanswered. */
  check(userId: string, payload: unknown, waiting: number): Refusal | null {
    const now = this.now().getTime()
    if (now >= this.windowEnd) {
      this.counts.clear()
      this.windowEnd = now + MINUTE_MS
    }
    const count = (this.counts.get(userId) ?? 0) + 1
    this.counts.set(userId, count)
    if (count > MAX_EVENTS_A_MINUTE || waiting >= MAX_WAITING_EVENTS) {
      return new Refusal('rate_limited', 'Too many events')
    }
    return isOversized(payload) ? new Refusal('too_large', 'This event is too large') : null
  }
}
