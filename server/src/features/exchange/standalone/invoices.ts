import type { Row } from '@sales/domain/entities/registry'
import { addDays, dayIn } from '@sales/domain/rules/calendar'
import { orderValue } from '@sales/domain/rules/credit'
import { isAccepted } from '@sales/domain/rules/lifecycle'
import { sumMoney } from '@sales/domain/rules/money'
import type { OrgWriter } from '../../../storage/orgWriter'
import { inSlices } from '../../../storage/slices'

export const billedFor = (order: Row<'orders'> | null) =>
  order && isAccepted(order.status) && order.invoiced ? orderValue(order) : 0

/**
 * Works out a customer's open invoices afresh from the ledger, so that a cancelled payment reopens
 * what it settled. A payment settles its own order first, and all else settles the oldest.
 */
export async function settleInvoices(
  org: OrgWriter,
  customerId: string,
  orders: readonly Row<'orders'>[],
) {
  const { db, orgId } = org
  const customer = await org.find('customers', customerId)
  if (!customer) return
  const stored = await db
    .selectFrom('invoiceLedger')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('customerId', '=', customerId)
    .execute()
  const shown = new Map(
    (await org.findBy('debts', 'customerId', [customerId])).map((row) => [row.id, row]),
  )
  const earlier = new Map(stored.map((entry) => [entry.id, entry]))
  // An invoice that an import has added, changed or deleted since is taken as it now stands.
  const ledger = new Map(
    stored.map((entry) => [
      entry.id,
      { ...entry, amount: entry.openAmount !== 0 && !shown.has(entry.id) ? 0 : entry.amount },
    ]),
  )
  for (const row of shown.values()) {
    const entry = earlier.get(row.id)
    ledger.set(row.id, {
      ...row,
      orgId,
      amount: entry?.openAmount === row.amount ? entry.amount : row.amount,
      openAmount: 0,
    })
  }
  const today = dayIn(org.organisation.timeZone, org.now)
  for (const order of orders) {
    const contract = await org.find('contracts', order.contractId ?? '')
    const dueDate = addDays(today, contract?.paymentTermDays ?? 0)
    const fresh = {
      orgId,
      id: order.id,
      customerId,
      number: order.backOfficeNumber ?? order.id,
      date: today,
      dueDate,
      openAmount: 0,
    }
    ledger.set(order.id, { ...fresh, ...ledger.get(order.id), amount: billedFor(order) })
  }

  const payments = await db
    .selectFrom('payments')
    .select(['orderId', 'amount'])
    .where('orgId', '=', orgId)
    .where('customerId', '=', customerId)
    .where('status', '=', 'accepted')
    .where('orderId', 'is not', null)
    .execute()
  const paid = new Map<string | null, number>()
  for (const { orderId, amount } of payments) paid.set(orderId, (paid.get(orderId) ?? 0) + amount)
  const entries = [...ledger.values()].sort(
    (a, b) => a.date.localeCompare(b.date) || a.number.localeCompare(b.number),
  )
  for (const entry of entries) {
    entry.openAmount =
      entry.amount < 0 ? entry.amount : Math.max(0, entry.amount - (paid.get(entry.id) ?? 0))
  }
  let surplus = sumMoney(entries.map(({ openAmount }) => openAmount)) - customer.debt
  for (const entry of entries) {
    const settled = Math.max(0, Math.min(surplus, entry.openAmount))
    entry.openAmount -= settled
    surplus -= settled
  }

  const changed = entries.filter((entry) =>
    Object.entries(entry).some(([key, value]) => Object(earlier.get(entry.id))[key] !== value),
  )
  await inSlices(changed, async (slice) => {
    await db
      .deleteFrom('invoiceLedger')
      .where('orgId', '=', orgId)
      .where(
        'id',
        'in',
        slice.map(({ id }) => id),
      )
      .execute()
    return db.insertInto('invoiceLedger').values(slice).execute()
  })
  await org.put(
    'debts',
    entries
      .filter(({ openAmount }) => openAmount !== 0)
      .map((entry) => ({ ...entry, amount: entry.openAmount })),
  )
  await org.remove(
    'debts',
    entries.filter(({ id, openAmount }) => openAmount === 0 && shown.has(id)).map(({ id }) => id),
  )
}
