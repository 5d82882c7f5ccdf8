import { daysBetween, monthOf, type Day } from './calendar'
import { isAccepted, isPending, type Status } from './lifecycle'
import { lineAmount, sumMoney, type Money } from './money'
import { soldQtyOf, type CountedQuantities } from './ordering'
import { daysOfMonth, type Month } from './periods'

/** Orders, at what they are worth now, or returns. */
export interface Sale {
  kind: 'order' | 'return'
  status: Status
  amount: Money
}

export interface Progress {
  /** Null where none is set. */
  target: Money | null
  actual: Money
  /** Orders that are queued or sent, which count only once accepted. */
  pending: Money
  /** Whole, and rounded down so that 100 means reached. Null with no target above 0. */
  percent: number | null
}

export function progressOf(target: Money | null, sales: readonly Sale[]): Progress {
  const sum = (kind: Sale['kind'], counts: (status: Status) => boolean) =>
    sumMoney(
      sales.flatMap((sale) => (sale.kind === kind && counts(sale.status) ? sale.amount : [])),
    )
  const actual = sum('order', isAccepted) - sum('return', isAccepted)
  const percent = target ? Number((BigInt(Math.max(0, actual)) * 100n) / BigInt(target)) : null
  return { target, actual, pending: sum('order', isPending), percent }
}

export function lineValue(line: CountedQuantities & { price: Money }): Money {
  return lineAmount({ price: line.price, qty: soldQtyOf(line) })
}

/** The percentage that even selling would have reached by this morning. */
export function expectedPercent(month: Month, today: Day): number {
  const { first, last } = daysOfMonth(month)
  const share = daysBetween(first, today) / (daysBetween(first, last) + 1)
  return Math.floor(100 * Math.min(1, Math.max(0, share)))
}

/** What today must bring: what was still to sell this morning, shared among the month's days left. */
export function targetOfDay(
  { target, actual, pending }: Progress,
  soldToday: Money,
  today: Day,
): Money {
  if (!target) return 0
  const left = target - (actual + pending - soldToday)
  const days = daysBetween(today, daysOfMonth(monthOf(today)).last) + 1
  return Math.max(0, Math.ceil(left / days))
}
