import type { ExchangeRow } from '@sales/domain/protocol/exchange'
import { groupBy } from '@sales/domain/rules/grouping'
import { sumMoney, type Money } from '@sales/domain/rules/money'
import type { OrgWriter } from '../../storage/orgWriter'
import { applyChanges } from '../exchange/applyChanges'
import { inTurns } from '../imports/pacing'
import { SLICE_ROWS } from '../imports/slices'
import type { Catalogues } from './catalogues'
import { readCopies } from './copies'
import type { Link } from './link'
import type { Counts } from './mirror'
import { guid, type Source } from './odata'
import { clientsIn } from './partners'
import { readBalance } from './registers'
import { BALANCES, DOCUMENT_SETS } from './sets'
import { unexaminedShortfalls } from './shortfalls'

/** What each client owes our company, in our currency. */
async function balancesOf<Row extends { АналитикаУчетаПоПартнерам_Key: string | null }>(
  link: Link,
  all: Catalogues,
  source: Source<Row>,
) {
  const { company, currency } = link.settings
  const byPartner = groupBy(
    await readBalance(link, source, `Валюта_Key eq ${guid(currency)}`),
    (row) => {
      const key = all.debtKeys.get(row.АналитикаУчетаПоПартнерам_Key ?? '')
      return key?.Организация_Key === company && key.Партнер_Key
    },
  )
  return clientsIn(all).map(({ Ref_Key: id }) => ({ id, rows: byPartner.get(id) ?? [] }))
}

export async function readFigures(link: Link, all: Catalogues) {
  return (await balancesOf(link, all, BALANCES.debts)).map(({ id, rows }) => ({
    id,
    debt: sumMoney(rows.map((row) => row.СуммаBalance)),
  }))
}

/** 1C may have posted a document whose reply never came, and it would then count twice. */
async function customersInDoubt({ db, orgId }: OrgWriter) {
  const rows = await unexaminedShortfalls(db, orgId).select('customerId').execute()
  for (const entity of ['orders', 'payments', 'returns'] as const) {
    const waiting = await db
      .selectFrom(entity)
      .select('customerId')
      .where('orgId', '=', orgId)
      .where('status', '=', 'sent')
      .where('waitsFor', '=', 'backOffice')
      .execute()
    rows.push(...waiting)
  }
  return new Set(rows.map(({ customerId }) => customerId))
}

/** A shortfall has already left our debt, and leaves 1C's only when the goods are taken back. */
export async function applyFigures(
  { server, orgId }: Link,
  figures: readonly { id: string; debt: Money }[],
  counts: Counts,
) {
  for await (const part of inTurns(figures, SLICE_ROWS)) {
    const { updated } = await server.store.write(orgId, async (org) => {
      const inDoubt = await customersInDoubt(org)
      const shortfalls = await org.db
        .selectFrom('oneCShortfalls')
        .select(['customerId', 'amount'])
        .where('orgId', '=', orgId)
        .where('amount', '>', 0)
        .execute()
      const open = groupBy(shortfalls, ({ customerId }) => customerId)
      const customers = part
        .filter(({ id }) => !inDoubt.has(id))
        .map(({ id, debt }) => ({
          id,
          debt: debt - sumMoney((open.get(id) ?? []).map(({ amount }) => amount)),
        }))
      return applyChanges(org, { customers })
    })
    counts.updated += updated
  }
}

export async function invoiceRows(link: Link, all: Catalogues): Promise<ExchangeRow<'debts'>[]> {
  const owed = (await balancesOf(link, all, BALANCES.dueDebts)).flatMap(({ id, rows }) =>
    rows.flatMap((row) => {
      const date = row.ДатаВозникновения
      if (!date || row.ДолгBalance <= 0) return []
      const dueDate = row.ДатаПлановогоПогашения ?? date
      const key = row.РасчетныйДокумент
      const invoice = { id: `${key}:${dueDate}:${id}`, customerId: id, date, dueDate }
      return { key, invoice, amount: row.ДолгBalance }
    }),
  )
  const last = await readCopies<{ number: string }>(link, 'debts')
  const shipments = await link.base.readByKeys(
    DOCUMENT_SETS.shipment,
    owed.flatMap(({ key, invoice }) => (key && !last.has(invoice.id) ? key : [])),
  )
  const parts = groupBy(owed, ({ invoice }) => invoice.id)
  return owed.map(({ key, invoice }) => ({
    ...invoice,
    number: last.get(invoice.id)?.number ?? (shipments.get(key)?.Number || '—'),
    amount: sumMoney((parts.get(invoice.id) ?? []).map(({ amount }) => amount)),
  }))
}
