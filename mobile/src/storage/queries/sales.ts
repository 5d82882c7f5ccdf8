import type { Day } from '@sales/domain/rules/calendar'
import { orderValue } from '@sales/domain/rules/credit'
import type { Status } from '@sales/domain/rules/lifecycle'
import { lineValue, type Sale } from '@sales/domain/rules/plan'
import { sql } from 'kysely'

import type { Workspace } from '../workspace'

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
    .where(SELLERS[table], 'in', scope.agentIds)
}

function add(found: SalesByKey, { key, name }: { key: string | null; name: string }, sale: Sale) {
  const entry = found.get(key ?? '') ?? { name, sales: [] }
  entry.sales.push(sale)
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

type LineGroup = Parameters<typeof lineValue>[0] & {
  key: string
  name: string
  status: Status
  count: number
}

/** Each line is rounded by itself, so the database only counts the lines that are alike. */
export async function salesByProduct(workspace: Workspace, scope: SalesScope) {
  const found: SalesByKey = new Map()
  for (const [kind, table] of TABLES) {
    // A shortfall counts from its delivery's acceptance, in the lines as in the order's total.
    const fellShort = (kind === 'order' ? sql`shortfall > 0` : sql`0`).as('fellShort')
    const documents = postedIn(workspace, table, scope).select(['status', 'lines', fellShort])
    const { rows } = await sql<LineGroup>`
      select status, value ->> 'productId' as key, value ->> 'price' as price,
        value ->> 'qty' as qty, value ->> 'confirmedQty' as confirmedQty,
        iif(fellShort, value ->> 'deliveredQty', null) as deliveredQty,
        value ->> 'name' as name, count(*) as count
      from ${documents}, json_each(lines) group by 1, 2, 3, 4, 5, 6
    `.execute(workspace.db)
    for (const row of rows) {
      add(found, row, { kind, status: row.status, amount: lineValue(row) * row.count })
    }
  }
  return found
}
