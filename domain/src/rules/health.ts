import type { Health } from '../protocol/admin'
import { addMs, DAY_MS, MINUTE_MS, type Instant } from './calendar'

const SILENCE_MS = 30 * MINUTE_MS
const STUCK_MS = 60 * MINUTE_MS
const ABSENCE_MS = 3 * DAY_MS

/** A back office that calls in may take hours to answer; a silent one gets half an hour. */
export function isExchangeStalled(
  exchange: { oldestWaitingAt: Instant | null; lastContactAt: Instant | null },
  now: Date,
): boolean {
  const isSilent = (exchange.lastContactAt ?? '') < addMs(now, -SILENCE_MS)
  const patience = isSilent ? SILENCE_MS : DAY_MS
  return exchange.oldestWaitingAt !== null && exchange.oldestWaitingAt < addMs(now, -patience)
}

/** Most pressing first. */
export const CONCERNS = ['locked', 'stuck', 'errors', 'notLinked', 'absent', 'noDevice'] as const
export type Concern = (typeof CONCERNS)[number]

type Device = Health['devices'][number]

function concernOf(device: Device, now: Date): Concern | null {
  const olderThan = (at: Instant | null, ms: number) => at !== null && at < addMs(now, -ms)
  const applies: Record<Concern, boolean> = {
    locked: device.lockedUntil !== null,
    stuck: olderThan(device.unsentSince, STUCK_MS),
    errors: device.errors > 0,
    notLinked: !device.messengerLinked,
    absent: device.deviceId !== null && olderThan(device.lastContactAt, ABSENCE_MS),
    noDevice: device.deviceId === null,
  }
  return CONCERNS.find((concern) => applies[concern]) ?? null
}

export function byConcern(devices: readonly Device[], now: Date) {
  const rank = (concern: Concern | null) => (concern ? CONCERNS.indexOf(concern) : CONCERNS.length)
  return devices
    .map((device) => ({ ...device, concern: concernOf(device, now) }))
    .sort((a, b) => rank(a.concern) - rank(b.concern))
}
