import type { Row } from '../entities/registry'
import { addDays, type Day } from './calendar'

export type TermsProblem = {
  field: 'validTo' | 'productId' | 'price' | 'contractId'
  code: keyof typeof TERMS_PROBLEMS
}

export const TERMS_PROBLEMS = {
  dates_reversed: 'The end date is before the start date',
  one_target: 'Name either a product or a product group',
  price_or_discount: 'Give either a price or a discount',
  price_for_group: 'A product group takes a discount, not a fixed price',
  foreign_contract: 'That contract belongs to another customer',
} as const

type Period = Pick<Row<'contracts'>, 'validFrom' | 'validTo'>

export function findPeriodProblem({ validFrom, validTo }: Period): TermsProblem | null {
  return validFrom && validTo && validTo < validFrom
    ? { field: 'validTo', code: 'dates_reversed' }
    : null
}

export function findSpecialPriceProblem(
  special: Row<'specialPrices'>,
  contract: Pick<Row<'contracts'>, 'customerId'> | undefined,
): TermsProblem | null {
  if (!special.productId === !special.groupId) return { field: 'productId', code: 'one_target' }
  if ((special.price === null) === (special.discountPct === null)) {
    return { field: 'price', code: 'price_or_discount' }
  }
  if (special.groupId && special.price !== null) return { field: 'price', code: 'price_for_group' }
  if (contract && contract.customerId !== special.customerId) {
    return { field: 'contractId', code: 'foreign_contract' }
  }
  return findPeriodProblem(special)
}

/** It lasts until a successor starts, and at least through today, for orders already queued. */
export function lastDayOfStopgap(
  stopgap: Period,
  successors: readonly Period[],
  today: Day,
): Day | null {
  const ends = successors
    .filter(({ validTo }) => (validTo ?? today) >= today)
    .map(({ validFrom }) => (validFrom && validFrom > today ? addDays(validFrom, -1) : today))
  return [...ends, stopgap.validTo].filter((day) => day !== null).sort()[0] ?? null
}
