import type { Money } from '@sales/domain/rules/money'
import { stableId } from '../plan'
import { readDay } from '../sheets/dates'
import { loadDirectory } from '../sheets/directory'
import { customerFinder } from '../sheets/references'
import type { Sheet } from '../sheets/sheet'
import { foldName } from '../sheets/words'

/** Invoice numbers start again each year, so the date is part of what names one. */
const keyOf = (invoice: {
  customerId?: string | null
  number?: string | null
  date?: string | null
}) => stableId('debts', invoice.customerId, foldName(invoice.number ?? ''), invoice.date)

export async function planDebts(sheet: Sheet<'debts'>) {
  const { plan } = sheet
  const { db, orgId } = plan.org
  plan.counted = ['debts']
  const required = ['number', 'date', 'dueDate', 'amount'] as const
  if (!sheet.has('id')) {
    sheet.needs('customer', 'taxId', 'customerId')
    for (const field of required) sheet.needs(field)
  }
  const { customers, inRow } = await customerFinder(plan.org)
  const stored = await loadDirectory(plan.org, 'debts', ['customerId', 'number', 'date'])
  const invoices = [...stored.byId.values()]
  const idByKey = new Map(invoices.map((invoice) => [keyOf(invoice), invoice.id]))
  const settled = await db
    .selectFrom('invoiceLedger')
    .select(['id', 'amount'])
    .where('orgId', '=', orgId)
    .whereRef('openAmount', '!=', 'amount')
    .execute()
  const settledFrom = new Map(settled.map(({ id, amount }) => [id, amount]))

  await sheet.eachRow((row) => {
    const givenId = row.code('id')
    if (!givenId) {
      row.needs('customer', 'taxId', 'customerId')
      for (const field of required) row.needs(field)
    }
    const invoice = {
      customerId: inRow(row),
      number: row.code('number'),
      date: row.read('date', readDay),
      dueDate: row.read('dueDate', readDay),
      amount: row.money('amount', { signed: true }),
    }
    if (!row.isSound) return
    const id = givenId ?? idByKey.get(keyOf(invoice)) ?? keyOf(invoice)
    // The same file again must not reopen what has been paid here since.
    if (settledFrom.has(id) && settledFrom.get(id) === invoice.amount) plan.tally.unchanged++
    else plan.add('debts', row.number, { id, ...invoice }, givenId ? 'id' : 'number')
  })

  const sums = new Map<string, { number: number; sum: Money }>()
  for (const { number, row } of plan.rowsOf('debts').values()) {
    const owed = sums.get(String(row.customerId)) ?? { number, sum: 0 }
    sums.set(String(row.customerId), { ...owed, sum: owed.sum + Number(row.amount ?? 0) })
  }
  const moved = await db
    .selectFrom('debtMoves')
    .select('customerId')
    .distinct()
    .where('orgId', '=', orgId)
    .execute()
  const withHistory = new Set([...invoices, ...moved].map(({ customerId }) => customerId))
  // Invoices only explain a debt. Without a figure to explain, they would all count as paid.
  for (const [id, { number, sum }] of sums) {
    const customer = customers.byId.get(id)
    if (!customer || sum <= customer.debt) continue
    if (customer.debt === 0 && !withHistory.has(id)) {
      plan.add('customers', number, { id, debt: sum })
      plan.warnings.addOnce('debt_from_invoices', '')
    } else {
      plan.warnings.addOnce('invoices_exceed_debt', customer.name, { row: number })
    }
  }
}
