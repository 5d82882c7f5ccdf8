import type { Row } from '../entities/registry'
import { daysBetween, type Day } from './calendar'
import { sumMoney, type Money } from './money'

/** Each band with the most days overdue that it holds. */
const BAND_ENDS = { notDue: 0, upTo30: 30, upTo60: 60, upTo90: 90, over90: Infinity } as const
export type AgeingBand = keyof typeof BAND_ENDS
export const AGEING_BANDS = Object.keys(BAND_ENDS) as AgeingBand[]

type Invoice = Pick<Row<'debts'>, 'id' | 'date' | 'dueDate' | 'amount'>

export interface Ageing<Given = Invoice> {
  /** Less `prepaid`, they always add up to the debt. */
  bands: Record<AgeingBand, Money>
  overdue: Money
  prepaid: Money
  /** The part of the debt that no invoice accounts for. It is in `notDue`. */
  beyondInvoices: Money
  /** Oldest first, with what is left of each. `daysOverdue` is 0 or less until it is late. */
  open: (Given & { unpaid: Money; daysOverdue: number })[]
}

const ageKey = ({ date, dueDate, id }: Invoice) => date + dueDate + id

/** The debt is newer than the invoices, so where it is less, the oldest count as settled. */
export function ageingOf<Given extends Invoice>(
  debt: Money,
  invoices: readonly Given[],
  today: Day,
): Ageing<Given> {
  const bands = { notDue: 0, upTo30: 0, upTo60: 0, upTo90: 0, over90: 0 }
  const open: Ageing<Given>['open'] = []
  let left = Math.max(debt, 0)
  for (const invoice of [...invoices].sort((a, b) => (ageKey(a) < ageKey(b) ? 1 : -1))) {
    const unpaid = Math.min(invoice.amount, left)
    // A credit note is already netted in the debt.
    if (unpaid <= 0) continue
    const daysOverdue = daysBetween(invoice.dueDate, today)
    bands[AGEING_BANDS.find((band) => daysOverdue <= BAND_ENDS[band]) ?? 'over90'] += unpaid
    open.push({ ...invoice, unpaid, daysOverdue })
    left -= unpaid
  }
  bands.notDue += left
  return {
    bands,
    overdue: sumMoney(Object.values(bands)) - bands.notDue,
    prepaid: Math.max(0, -debt),
    beyondInvoices: left,
    open: open.reverse(),
  }
}
