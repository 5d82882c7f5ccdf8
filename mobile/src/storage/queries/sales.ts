import { addDays, type Day } from '@sales/domain/rules/calendar'
import { orderValue } from '@sales/domain/rules/credit'
import { lineValue, type Sale } from '@sales/domain/rules/plan'
import { sql } from 'kysely'

import type { Workspace } from '../workspace'
import { listed } from './matching'

export interface SalesScope {
  agentIds: readonly string[]
  first: Day
  last: Day
}

/** Sales under the id or day that they were summed by, with the name that documents give it. */
export type SalesByKey = Map<string, { name: string; sales: Sale[] }>

const TABLES = [
  ['order', 'orders'],
  ['return', 'returns'],
] as const

/** A return made from an order is taken off that order's agent, whoever collected the goods. */
const SELLERS = {
  orders: sql<string>`authorId`,
  returns: sql<string>`coalesce(
    (select sold.authorId from ${sql.table('orders')} as sold where sold.id = orderId), authorId
  )`,
}

function postedIn({ db }: Workspace, table: 'orders' | 'returns', scope: SalesScope) {
  return db
    .selectFrom(table as 'orders')
    .where('postedDay', '>=', scope.first)
    .where('postedDay', '<=', scope.last)
    .where(SELLERS[table], 'in', listed(scope.agentIds))
}

function add(found: SalesByKey, { key, name }: { key: string | null; name: string }, sale: Sale) {
  const entry = found.get(key ?? '') ?? { name, sales: [] }
  const alike = entry.sales.find(({ kind, status }) => kind === sale.kind && status === sale.status)
  if (alike) alike.amount += sale.amount
  else entry.sales.push(sale)
  found.set(key ?? '', entry)
}

/** The database adds up the columns, so a large team's month comes back as a few rows. */
export async function salesBy(
  workspace: Workspace,
  key: 'agentId' | 'customerId' | 'postedDay',
  scope: SalesScope,
): Promise<SalesByKey> {
  const found: SalesByKey = new Map()
  for (const [kind, table] of TABLES) {
    const ofOrders = (column: string) =>
      kind === 'order' ? sql<number | null>`sum(${sql.ref(column)})` : sql<null>`null`
    const keyValue = key === 'agentId' ? SELLERS[table] : sql.ref<string>(key)
    const rows = await postedIn(workspace, table, scope)
      .select([keyValue.as('key'), 'customerName as name', 'status'])
      .select([
        sql<number>`sum(total)`.as('total'),
        ofOrders('confirmedTotal').as('confirmedTotal'),
        ofOrders('shortfall').as('shortfall'),
      ])
      .groupBy(['key', 'status'])
      .$if(kind === 'order', (query) => query.groupBy(sql`confirmedTotal is null`))
      .execute()
    for (const row of rows) {
      const amount = orderValue({ ...row, shortfall: row.shortfall ?? 0 })
      add(found, row, { kind, status: row.status, amount })
    }
  }
  return found
}

/** A large team's lines are read this many days at a time, to bound the memory that they take. */
const DAYS_AT_ONCE = 4

/** Adding up the lines here is several times quicker than the database's own reading of JSON. */
export async function salesByProduct(workspace: Workspace, scope: SalesScope) {
  const found: SalesByKey = new Map()
  for (let first = scope.first; first <= scope.last; first = addDays(first, DAYS_AT_ONCE)) {
    for (const [kind, table] of TABLES) {
      // A shortfall counts from its delivery's acceptance, in the lines as in the order's total.
      const fellShort = (kind === 'order' ? sql`shortfall > 0` : sql`0`).as('fellShort')
      const [last = first] = [addDays(first, DAYS_AT_ONCE - 1), scope.last].sort()
      const documents = await postedIn(workspace, table, { ...scope, first, last })
        .select(['status', 'lines', fellShort])
        .execute()
      for (const { status, lines, fellShort } of documents) {
        for (const line of lines) {
          const amount = lineValue(fellShort ? line : { ...line, deliveredQty: null })
          add(found, { key: line.productId, name: line.name }, { kind, status, amount })
        }
      }
    }
  }
  return found
}
