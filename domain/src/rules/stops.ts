import type { Row } from '../entities/registry'
import type { Day } from './calendar'
import { stands } from './cash'
import { dueTotalOf, ownDelivery } from './delivery'
import { isAccepted, isEditable } from './lifecycle'
import { sumMoney, type Money } from './money'

export type StopState = 'waiting' | 'failed' | 'delivered' | 'partial' | 'cancelled' | 'byColleague'

type Order = Pick<Row<'orders'>, 'status' | 'lines' | 'deliveryDate' | 'paidBy'>
type Payment = Pick<Row<'payments'>, 'id' | 'status' | 'amount'>
type Return = Pick<Row<'returns'>, 'status' | 'total'>

/** This phone's word on a payment is newer than the order's list of them. */
function paidOn(order: Pick<Order, 'paidBy'>, payments: readonly Payment[]): Money {
  const amounts = new Map(order.paidBy.map(({ id, amount }) => [id, amount]))
  for (const payment of payments) amounts.set(payment.id, stands(payment) ? payment.amount : 0)
  return sumMoney([...amounts.values()])
}

/**
 * Nobody pays for goods that have just gone back into the van, so a return counts here from its
 * posting until it is rejected, although the debt moves only once it is accepted.
 */
export const returnedValue = (returns: readonly Return[]): Money =>
  sumMoney(returns.filter(stands).map(({ total }) => total))

type Settling = { payments: readonly Payment[]; returns: readonly Return[] }

/** What is left to collect of `value`, after the payments and returns that name the order. */
export function balanceOfOrder(order: Pick<Order, 'paidBy'>, value: Money, linked: Settling) {
  const paid = paidOn(order, linked.payments)
  const returned = returnedValue(linked.returns)
  return { paid, returned, unpaid: Math.max(0, value - paid - returned) }
}

/** How an order stands for its forwarder, given their own deliveries, newest first, sent or not. */
export function standingOfStop(
  order: Order,
  { deliveries, ...linked }: Settling & { deliveries: readonly Row<'deliveries'>[] },
  today: Day,
) {
  const delivery = ownDelivery(order, deliveries)
  const failedAttempt = deliveries.find((each) => stands(each) && each.outcome === 'failed')

  function stateOf(): StopState {
    if (delivery) return delivery.lines.some((l) => l.qty < l.dueQty) ? 'partial' : 'delivered'
    if (order.status === 'delivered') return 'byColleague'
    if (!isAccepted(order.status)) return 'cancelled'
    return failedAttempt?.postedDay === today ? 'failed' : 'waiting'
  }
  const state = stateOf()
  const isOpen = state === 'waiting' || state === 'failed'
  const isLate = isOpen && order.deliveryDate < today
  const value = delivery?.total ?? dueTotalOf(order.lines)
  const { paid, returned, unpaid } = balanceOfOrder(order, value, linked)
  return {
    state,
    isOpen,
    isLate,
    /** What is still undelivered moves on to today's round. */
    day: delivery?.postedDay ?? (isLate || state === 'failed' ? today : order.deliveryDate),
    delivery,
    failedAttempt,
    /** A draft or a rejected delivery, which the next one recorded takes the place of. */
    unfinished: deliveries.find(({ status }) => isEditable(status)),
    value,
    paid,
    returned,
    due: isOpen || delivery ? unpaid : 0,
  }
}

export function summariseStops(stops: readonly { state: StopState; due: Money }[]) {
  const count = (...states: StopState[]) =>
    stops.filter(({ state }) => states.includes(state)).length
  return {
    left: count('waiting'),
    delivered: count('delivered', 'partial'),
    failed: count('failed'),
    total: count('waiting', 'delivered', 'partial', 'failed'),
    toCollect: sumMoney(stops.filter(({ state }) => state !== 'failed').map(({ due }) => due)),
  }
}
