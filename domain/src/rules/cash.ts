import type { Row } from '../entities/registry'
import { PAYMENT_METHODS } from '../entities/workday'
import { sumMoney, type Money } from './money'

type Payment = Pick<Row<'payments'>, 'status' | 'method' | 'amount'>
export type Taking = Pick<Row<'cashTakings'>, 'taken' | 'held' | 'backed'>

export const NO_TAKING: Taking = { taken: 0, held: 0, backed: 0 }

/** Posted and not rejected. */
export const stands = ({ status }: Pick<Payment, 'status'>) =>
  status !== 'draft' && status !== 'rejected'

export const cashIn = ({ method, amount }: Omit<Payment, 'status'>): Money =>
  method === 'cashRegister' ? amount : 0

/** Revisions describe the same banknotes, so the largest counts, and never their sum. */
export function withCashTaken(taking: Taking, amount: Money): Taking {
  const { taken, held, backed } = taking
  return amount > taken ? { taken: amount, held: amount, backed } : { taken, held, backed }
}

/** No rejection or edit lowers what is held. Cash that was written off returns if it is posted again. */
export function withPayment(taking: Taking, payment: Payment): Taking {
  const { taken, held } = withCashTaken(taking, cashIn(payment))
  const backed = stands(payment) ? cashIn(payment) : 0
  return { taken, held: Math.max(held, backed), backed }
}

/** Cash still with its author that no payment accounts for: all that a manager can write off. */
export function unbackedCash(
  taking: Taking & Pick<Row<'cashTakings'>, 'countedAt'>,
  balance: Row<'cashBalances'> | undefined,
): Money {
  const isHandedIn = taking.countedAt <= (balance?.clearedAt ?? '')
  return isHandedIn ? 0 : Math.min(taking.held - taking.backed, Math.max(0, balance?.onHand ?? 0))
}

/** A difference stays in the cash on hand, unless the manager writes it off. */
export function settleHandIn(expected: Money, received: Money, writeOffDifference: boolean) {
  const writtenOff = writeOffDifference ? expected - received : 0
  return { difference: received - expected, writtenOff, onHand: expected - received - writtenOff }
}

export function summariseByMethod(payments: readonly Payment[]) {
  return PAYMENT_METHODS.map((method) => {
    const own = payments.filter((payment) => payment.method === method && stands(payment))
    return { method, count: own.length, total: sumMoney(own.map(({ amount }) => amount)) }
  })
}
