import { addDays, dayIn, MINUTE_MS, monthOf, type Day, type Instant } from './calendar'

/** A calendar month, `YYYY-MM`. */
export type Month = string

const QUARTER_HOUR_MS = 15 * MINUTE_MS
const FURTHEST_ZONE_QUARTERS = 15 * 4

/** Every zone's midnight falls on a quarter of an hour, so it is found by halving. */
function startOfDay(timeZone: string, day: Day): Instant {
  const at = (quarters: number) => new Date(Date.parse(day) + quarters * QUARTER_HOUR_MS)
  let [before, within] = [-FURTHEST_ZONE_QUARTERS, FURTHEST_ZONE_QUARTERS]
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2)
    if (dayIn(timeZone, at(middle)) < day) before = middle
    else within = middle
  }
  return at(within).toISOString()
}

/** The moments of a day in the organisation's zone: `from` is in it, and `until` is not. */
export function spanOfDay(timeZone: string, day: Day): { from: Instant; until: Instant } {
  return { from: startOfDay(timeZone, day), until: startOfDay(timeZone, addDays(day, 1)) }
}

export function addMonths(month: Month, months: number): Month {
  const first = new Date(`${month}-01`)
  first.setUTCMonth(first.getUTCMonth() + months)
  return monthOf(first.toISOString())
}

export function daysOfMonth(month: Month): { first: Day; last: Day } {
  return { first: `${month}-01`, last: addDays(`${addMonths(month, 1)}-01`, -1) }
}
