import type { Row } from '../entities/registry'
import { addMs, DAY_MS, type Instant } from './calendar'
import { isAccepted, isPending } from './lifecycle'
import { sumMoney, type Money } from './money'

export type ValuedOrder = Pick<Row<'orders'>, 'total' | 'confirmedTotal' | 'shortfall'>
export type ExposedOrder = ValuedOrder & Pick<Row<'orders'>, 'status' | 'invoiced'>

/** What an order is worth now: as the back office confirmed it, less what was not delivered. */
export function orderValue(order: ValuedOrder): Money {
  return (order.confirmedTotal ?? order.total) - order.shortfall
}

/** Whether an order counts against the limit while it is not part of the customer's debt. */
function isOutsideDebt(order: Pick<ExposedOrder, 'status' | 'invoiced'>): boolean {
  return isPending(order.status) || (isAccepted(order.status) && !order.invoiced)
}

export interface Account {
  debt: Money
  orders: readonly ExposedOrder[]
  payments: readonly Pick<Row<'payments'>, 'status' | 'method' | 'amount'>[]
  cashFreesCredit: boolean
}

export function exposureOf({ debt, orders, payments, cashFreesCredit }: Account): Money {
  const pendingCash = payments.filter(
    ({ status, method }) => cashFreesCredit && method === 'cashRegister' && isPending(status),
  )
  return (
    debt +
    sumMoney(orders.filter(isOutsideDebt).map(orderValue)) -
    sumMoney(pendingCash.map(({ amount }) => amount))
  )
}

/** Null where there is no limit; negative where the customer is already over it. */
export function availableCredit(creditLimit: Money | null, exposure: Money): Money | null {
  return creditLimit === null ? null : creditLimit - exposure
}

const APPROVAL_LIFE_MS = 3 * DAY_MS

/** A manager's approval covers one order, up to the total asked for, for three days. */
export function isApproved(
  order: Pick<Row<'orders'>, 'id' | 'authorId' | 'customerId' | 'contractId' | 'total'>,
  requests: readonly Row<'creditRequests'>[],
  at: Instant,
): boolean {
  return requests.some(
    (request) =>
      request.status === 'approved' &&
      request.orderId === order.id &&
      request.agentId === order.authorId &&
      request.customerId === order.customerId &&
      request.contractId === order.contractId &&
      order.total <= request.total &&
      request.decidedAt !== null &&
      at <= addMs(request.decidedAt, APPROVAL_LIFE_MS),
  )
}
