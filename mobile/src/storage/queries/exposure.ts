import { exposureOf, type Account } from '@sales/domain/rules/credit'
import { PENDING_STATUSES } from '@sales/domain/rules/lifecycle'
import type { Money } from '@sales/domain/rules/money'

import type { Workspace } from '../workspace'
import { listed } from './matching'

/** Only the documents that can count towards these customers' exposure. */
async function openDocuments({ db, organisation }: Workspace, customerIds: readonly string[]) {
  const [orders, payments] = await Promise.all([
    db
      .selectFrom('orders')
      .select(['id', 'customerId', 'type', 'backOfficeNumber', 'postedAt', 'status', 'invoiced'])
      .select(['total', 'confirmedTotal', 'shortfall'])
      .where('customerId', 'in', listed(customerIds))
      .where('status', 'not in', ['draft', 'rejected'])
      .where('invoiced', '=', false)
      .orderBy('postedAt')
      .execute(),
    organisation.cashFreesCredit
      ? db
          .selectFrom('payments')
          .select(['id', 'customerId', 'postedAt', 'status', 'method', 'amount'])
          .where('customerId', 'in', listed(customerIds))
          .where('status', 'in', PENDING_STATUSES)
          .where('method', '=', 'cashRegister')
          .execute()
      : undefined,
  ])
  return { orders, payments: payments ?? [] }
}

/** A customer's debt and exposure, with the orders and cash payments that lie between the two. */
export async function findAccount(workspace: Workspace, customerId: string) {
  const { db, organisation } = workspace
  const [customer, open] = await Promise.all([
    db.selectFrom('customers').select('debt').where('id', '=', customerId).executeTakeFirst(),
    openDocuments(workspace, [customerId]),
  ])
  const account = {
    debt: customer?.debt ?? 0,
    ...open,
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
  const open = await openDocuments(
    workspace,
    customers.map(({ id }) => id),
  )
  const accounts = new Map<string, typeof open & Account>(
    customers.map(({ id, debt }) => [id, { debt, orders: [], payments: [], cashFreesCredit }]),
  )
  for (const order of open.orders) accounts.get(order.customerId)?.orders.push(order)
  for (const payment of open.payments) accounts.get(payment.customerId)?.payments.push(payment)
  return new Map([...accounts].map(([id, account]) => [id, exposureOf(account)]))
}
