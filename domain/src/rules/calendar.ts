/** A calendar day, `YYYY-MM-DD`. Days compare correctly as text. */
export type Day = string
/** A moment as ISO 8601 in UTC with milliseconds, so that moments compare correctly as text. */
export type Instant = string

export const MINUTE_MS = 60_000
export const DAY_MS = 86_400_000

const dayFormats = new Map<string, Intl.DateTimeFormat>()
let lastAsked = { timeZone: '', minute: NaN, day: '' }

/** The day that a moment falls on in the organisation's zone, whatever the device's own. */
export function dayIn(timeZone: string, moment: Date | Instant): Day {
  // Formatting is slow, and callers mostly ask about the present.
  const minute = Math.floor(new Date(moment).getTime() / MINUTE_MS)
  if (minute === lastAsked.minute && timeZone === lastAsked.timeZone) return lastAsked.day
  let format = dayFormats.get(timeZone)
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    })
    dayFormats.set(timeZone, format)
  }
  const [month, day, year] = format.format(new Date(moment)).split('/')
  lastAsked = { timeZone, minute, day: `${year}-${month}-${day}` }
  return lastAsked.day
}

export function isTimeZone(name: string): boolean {
  try {
    dayIn(name, new Date(0))
    return true
  } catch {
    return false
  }
}

export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10)
}

export function addMs(moment: Date | Instant, ms: number): Instant {
  return new Date(new Date(moment).getTime() + ms).toISOString()
}

export const daysBetween = (from: Day, to: Day) => (Date.parse(to) - Date.parse(from)) / DAY_MS

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (day: Day) => new Date(day).getUTCDay() || 7

export const monthOf = (day: Day) => day.slice(0, 7)

/** Both ends are inclusive, and a missing end is open. */
export function isValidOn(period: { validFrom: Day | null; validTo: Day | null }, day: Day) {
  return (period.validFrom ?? day) <= day && day <= (period.validTo ?? day)
}
