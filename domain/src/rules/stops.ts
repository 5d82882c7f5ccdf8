import type { Row } from '../entities/registry'
import type { Day } from './calendar'
import { stands } from './cash'
import { dueTotalOf, ownDelivery } from './delivery'
import { isAccepted } from './lifecycle'
import { sumMoney, type Money } from './money'

export type StopState = 'waiting' | 'failed' | 'delivered' | 'partial' | 'cancelled' | 'byColleague'

type Order = Pick<Row<'orders'>, 'status' | 'lines' | 'deliveryDate' | 'paidBy'>
type Payment = Pick<Row<'payments'>, 'id' | 'status' | 'amount'>

/** This phone's word on a payment is newer than the order's list of them. */
export function paidOn(order: Pick<Order, 'paidBy'>, payments: readonly Payment[]): Money {
  const amounts = new Map(order.paidBy.map(({ id, amount }) => [id, amount]))
  for (const payment of payments) amounts.set(payment.id, stands(payment) ? payment.amount : 0)
  return sumMoney([...amounts.values()])
}

/** How an order stands for its forwarder, given their own deliveries, newest first, sent or not. */
export function standingOfStop(
  order: Order,
  deliveries: readonly Row<'deliveries'>[],
  payments: readonly Payment[],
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
  const paid = paidOn(order, payments)
  return {
    state,
    isOpen,
    isLate,
    /** What is still undelivered moves on to today's round. */
    day: delivery?.postedDay ?? (isLate || state === 'failed' ? today : order.deliveryDate),
    delivery,
    failedAttempt,
    value,
    paid,
    due: isOpen || delivery ? Math.max(0, value - paid) : 0,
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
