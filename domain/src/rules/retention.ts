import type { DocumentRow } from '../entities/entity'
import { addDays, type Day } from './calendar'

export const DAYS_ON_PHONES = 90

/** Phones hold the documents posted from this day on, and older ones while they are open. */
export const firstDayOnPhones = (today: Day): Day => addDays(today, -DAYS_ON_PHONES)

type AnyDocument = Pick<DocumentRow, 'status' | 'deletedAt'> & {
  invoiced?: boolean
  forwarderId?: string | null
}

/** Someone still has to answer, mend, invoice or deliver it. */
export function isOpen({ status, deletedAt, invoiced, forwarderId }: AnyDocument): boolean {
  if (status === 'rejected') return deletedAt === null
  if (status !== 'accepted' && status !== 'delivered') return true
  return invoiced === false || (status === 'accepted' && Boolean(forwarderId))
}
