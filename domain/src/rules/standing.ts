import type { Row } from '../entities/registry'
import { daysBetween, isValidOn, type Day } from './calendar'
import { availableCredit } from './credit'
import type { Money } from './money'

export const EXPIRY_WARNING_DAYS = 14
/** A customer, or one of its products, has gone quiet after this long without an order. */
export const QUIET_DAYS = 30
export const NEAR_LIMIT_SHARE = 0.8

type Period = Pick<Row<'contracts'>, 'validFrom' | 'validTo'>
type Limited = Period & Pick<Row<'contracts'>, 'creditLimit'>

export type Validity = 'upcoming' | 'active' | 'expiring' | 'expired'

export function validityOf(period: Period, today: Day): Validity {
  const { validFrom, validTo } = period
  if (!isValidOn(period, today)) return validFrom && today < validFrom ? 'upcoming' : 'expired'
  return validTo && daysBetween(today, validTo) <= EXPIRY_WARNING_DAYS ? 'expiring' : 'active'
}

export type CreditState = 'noContract' | 'unlimited' | 'free' | 'near' | 'over'

export interface CreditStanding {
  state: CreditState
  /** Null where there is no limit, or no contract to order under. */
  available: Money | null
}

export function creditUnder(creditLimit: Money | null, exposure: Money): CreditStanding {
  const available = availableCredit(creditLimit, exposure)
  if (creditLimit === null || available === null) return { state: 'unlimited', available }
  if (available < 0) return { state: 'over', available }
  return { state: exposure >= creditLimit * NEAR_LIMIT_SHARE ? 'near' : 'free', available }
}

/** The most that may still be ordered today, under whichever valid contract allows most. */
export function creditStandingOf(
  contracts: readonly Limited[],
  exposure: Money,
  today: Day,
): CreditStanding {
  const limits = contracts
    .filter((contract) => isValidOn(contract, today))
    .map(({ creditLimit }) => creditLimit ?? Infinity)
  if (limits.length === 0) return { state: 'noContract', available: null }
  const highest = Math.max(...limits)
  return creditUnder(highest === Infinity ? null : highest, exposure)
}
