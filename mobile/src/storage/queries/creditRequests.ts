import { creditMessageId } from '@sales/domain/protocol/creditRequest'
import { ageingOf } from '@sales/domain/rules/ageing'
import { isApproved } from '@sales/domain/rules/credit'

import { findDocument } from '../documents'
import { todayIn, type Workspace } from '../workspace'

/** A request with the customer's ageing as it is now and, on its author's phone, the order. */
export async function findCreditCase(workspace: Workspace, id: string) {
  const { db, now } = workspace
  const request = await db
    .selectFrom('creditRequests')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst()
  if (!request) return null
  const customer = await db
    .selectFrom('customers')
    .select('debt')
    .where('id', '=', request.customerId)
    .executeTakeFirst()
  const invoices = await db
    .selectFrom('debts')
    .selectAll()
    .where('customerId', '=', request.customerId)
    .execute()
  const order = await findDocument(workspace, 'order', request.orderId)
  const unsent = await db
    .selectFrom('unsentMessages')
    .selectAll()
    .where('id', '=', creditMessageId(id))
    .executeTakeFirst()
  return {
    request,
    ageing: customer && ageingOf(customer.debt, invoices, todayIn(workspace)),
    order,
    isQueued: request.origin === 'phone' && !unsent?.errorCode,
    refusal: unsent?.errorCode ? unsent : null,
    coversOrder: !!order && isApproved(order, [request], now().toISOString()),
  }
}
export type CreditCase = NonNullable<Awaited<ReturnType<typeof findCreditCase>>>

/** The order's latest request, and whether there is any point in making another. */
export async function findOrderCredit(workspace: Workspace, orderId: string) {
  const latest = await workspace.db
    .selectFrom('creditRequests')
    .select('id')
    .where('orderId', '=', orderId)
    .orderBy((eb) => eb('origin', '=', 'phone'), 'desc')
    .orderBy('createdAt', 'desc')
    .executeTakeFirst()
  const found = latest && (await findCreditCase(workspace, latest.id))
  if (!found?.order) return { requestId: null, mayAsk: true }
  const { request, order, refusal, coversOrder } = found
  const awaitsAnswer =
    request.status === 'pending' &&
    !refusal &&
    order.total <= request.total &&
    order.contractId === request.contractId
  return { requestId: request.id, mayAsk: !awaitsAnswer && !coversOrder }
}
