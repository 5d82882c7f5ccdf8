import { DOCUMENT_TYPES, DOCUMENTS } from '@sales/domain/protocol/documents'
import { ageingOf } from '@sales/domain/rules/ageing'
import type { Day } from '@sales/domain/rules/calendar'
import { stands } from '@sales/domain/rules/cash'
import { orderValue } from '@sales/domain/rules/credit'
import { sumMoney } from '@sales/domain/rules/money'
import { sql } from 'kysely'

import type { Workspace } from '../workspace'
import { endingContracts, withLateInvoices } from './customers'

/** The user's own documents that have not reached the server. A visit under way is no draft to them. */
export async function countOwnUnsent({ db, me }: Workspace) {
  const statuses = DOCUMENT_TYPES.map(
    (type) => sql`select status from ${sql.table(DOCUMENTS[type].entity)}
      where status in ('queued', ${type === 'visit' ? 'queued' : 'draft'})
        and authorId = ${me.id} and deletedAt is null`,
  )
  const { rows } = await sql<{ status: string }>`${sql.join(statuses, sql` union all `)}`.execute(
    db,
  )
  const drafts = rows.filter(({ status }) => status === 'draft').length
  return { drafts, queued: rows.length - drafts }
}

export async function ordersOfDay({ db, me }: Workspace, day: Day) {
  const posted = await db
    .selectFrom('orders')
    .select(['status', 'total', 'confirmedTotal', 'shortfall'])
    .where('postedDay', '=', day)
    .where('authorId', '=', me.id)
    .execute()
  const orders = posted.filter(stands)
  return { count: orders.length, total: sumMoney(orders.map(orderValue)) }
}

/** The largest overdue sum first. */
export async function overdueCustomers(workspace: Workspace, today: Day) {
  const { db } = workspace
  const lateIds = withLateInvoices(workspace, today)
  const [customers, invoices] = await Promise.all([
    db
      .selectFrom('customers')
      .select(['id', 'name', 'debt'])
      .where('id', 'in', lateIds)
      .where('debt', '>', 0)
      .execute(),
    db.selectFrom('debts').selectAll().where('customerId', 'in', lateIds).execute(),
  ])
  const byCustomer = new Map(customers.map(({ id }) => [id, [] as typeof invoices]))
  for (const invoice of invoices) byCustomer.get(invoice.customerId)?.push(invoice)
  return customers
    .map(({ id, name, debt }) => {
      const { overdue, open } = ageingOf(debt, byCustomer.get(id) ?? [], today)
      return { id, name, overdue, days: Math.max(0, ...open.map((each) => each.daysOverdue)) }
    })
    .filter(({ overdue }) => overdue > 0)
    .sort((a, b) => b.overdue - a.overdue)
}

export function expiringContracts(workspace: Workspace, today: Day) {
  return endingContracts(workspace, today)
    .innerJoin('customers', 'customers.id', 'contracts.customerId')
    .select(['contracts.id', 'customerId', 'name', 'number', 'validTo'])
    .$narrowType<{ validTo: Day }>()
    .orderBy('validTo')
    .execute()
}
