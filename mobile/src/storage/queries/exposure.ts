import { exposureOf, type Account } from '@sales/domain/rules/credit'
import { PENDING_STATUSES } from '@sales/domain/rules/lifecycle'
import type { Money } from '@sales/domain/rules/money'

import type { Workspace } from '../workspace'

/** Only the documents that can count towards exposure, for one customer or for all. */
async function openDocuments({ db, organisation }: Workspace, customerId?: string) {
  const orders = await db
    .selectFrom('orders')
    .select(['id', 'customerId', 'type', 'backOfficeNumber', 'postedAt', 'status', 'invoiced'])
    .select(['total', 'confirmedTotal', 'shortfall'])
    .$if(customerId !== undefined, (query) => query.where('customerId', '=', customerId ?? ''))
    .where('status', 'not in', ['draft', 'rejected'])
    .where('invoiced', '=', false)
    .execute()
  const payments = organisation.cashFreesCredit
    ? await db
        .selectFrom('payments')
        .select(['id', 'customerId', 'postedAt', 'status', 'method', 'amount'])
        .$if(customerId !== undefined, (query) => query.where('customerId', '=', customerId ?? ''))
        .where('status', 'in', PENDING_STATUSES)
        .where('method', '=', 'cashRegister')
        .execute()
    : []
  return { orders, payments }
}

/** A customer's debt and exposure, with the orders and cash payments that lie between the two. */
export async function findAccount(workspace: Workspace, customerId: string) {
  const { db, organisation } = workspace
  const customer = await db
    .selectFrom('customers')
    .select('debt')
    .where('id', '=', customerId)
    .executeTakeFirst()
  const account = {
    debt: customer?.debt ?? 0,
    ...(await openDocuments(workspace, customerId)),
    cashFreesCredit: organisation.cashFreesCredit,
  } satisfies Account
  return { ...account, exposure: exposureOf(account) }
}

/** The exposure of each of these customers, in two queries however many they are. */
export async function exposuresOf(
  workspace: Workspace,
  customers: readonly { id: string; debt: Money }[],
): Promise<Map<string, Money>> {
  const { cashFreesCredit } = workspace.organisation
  const open = await openDocuments(workspace)
  const accounts = new Map<string, typeof open & Account>(
    customers.map(({ id, debt }) => [id, { debt, orders: [], payments: [], cashFreesCredit }]),
  )
  for (const order of open.orders) accounts.get(order.customerId)?.orders.push(order)
  for (const payment of open.payments) accounts.get(payment.customerId)?.payments.push(payment)
  return new Map([...accounts].map(([id, account]) => [id, exposureOf(account)]))
}
