import type { Row } from '@sales/domain/entities/registry'
import { ageingOf } from '@sales/domain/rules/ageing'
import { addDays, weekdayOf, type Day } from '@sales/domain/rules/calendar'
import { groupBy } from '@sales/domain/rules/grouping'
import { ACCEPTED_STATUSES, PENDING_STATUSES } from '@sales/domain/rules/lifecycle'
import type { Money } from '@sales/domain/rules/money'
import { ungroupedDigits } from '@sales/domain/rules/search'
import {
  creditStandingOf,
  QUIET_DAYS,
  validityOf,
  type CreditStanding,
} from '@sales/domain/rules/standing'
import { sql } from 'kysely'

import { todayIn, type Workspace } from '../workspace'
import { exposuresOf } from './exposure'
import { holds, matchesSearch } from './matching'

export const CUSTOMER_FILTERS = ['route', 'overdue', 'nearLimit', 'expiring', 'quiet'] as const
export const CUSTOMER_SORTS = ['name', 'debt', 'lastOrder'] as const
export type CustomerFilter = (typeof CUSTOMER_FILTERS)[number]

export interface CustomerSearch {
  search?: string
  /** A customer must meet all of them. */
  filters?: readonly CustomerFilter[]
  category?: string | null
  agentId?: string | null
  sort?: (typeof CUSTOMER_SORTS)[number]
  limit?: number
}

type Listed = Pick<
  Row<'customers'>,
  'id' | 'name' | 'address' | 'category' | 'blocked' | 'debt'
> & {
  lastOrderDay: Day | null
}

export interface CustomerSummary extends Listed {
  overdue: Money
  credit: CreditStanding
  isExpiring: boolean
}

/** These follow from the rules, so they are judged here and not in SQL. */
const JUDGED: Partial<Record<CustomerFilter, (customer: CustomerSummary) => boolean>> = {
  overdue: ({ overdue }) => overdue > 0,
  nearLimit: ({ credit }) => credit.state === 'near' || credit.state === 'over',
  expiring: ({ isExpiring }) => isExpiring,
}
const JUDGED_AT_ONCE = 500

function matching(workspace: Workspace, query: CustomerSearch) {
  const { search = '', filters = [], category, agentId, sort = 'name' } = query
  const today = todayIn(workspace)
  const digits = ungroupedDigits(search)
  const customers = workspace.db
    .selectFrom('customers')
    .select(['id', 'name', 'address', 'category', 'blocked', 'debt', 'search'])
    .select((eb) => [
      eb
        .selectFrom('orders')
        .select((orders) => orders.fn.max('postedDay').as('day'))
        .whereRef('orders.customerId', '=', 'customers.id')
        .where('status', 'in', [...PENDING_STATUSES, ...ACCEPTED_STATUSES])
        .as('lastOrderDay'),
      sql<string>`search || ' ' || coalesce(${eb
        .selectFrom('contracts')
        .select(sql`group_concat(search, ' ')`.as('numbers'))
        .whereRef('contracts.customerId', '=', 'customers.id')}, '')`.as('words'),
    ])
    .$if(filters.includes('route'), (all) => all.where(holds('visitDays', weekdayOf(today))))
    .$if(Boolean(category), (all) => all.where('category', '=', category ?? ''))
    .$if(Boolean(agentId), (all) => all.where(holds('agentIds', agentId ?? '')))

  return workspace.db
    .selectFrom(customers.as('found'))
    .select(['id', 'name', 'address', 'category', 'blocked', 'debt', 'lastOrderDay'])
    .where((eb) =>
      eb.or([search, ...(digits ? [digits] : [])].map((typed) => matchesSearch(typed, 'words'))),
    )
    .$if(filters.includes('quiet'), (found) =>
      found.where(sql`coalesce(lastOrderDay, '')`, '<', addDays(today, -QUIET_DAYS)),
    )
    .$if(sort === 'debt', (found) => found.orderBy('debt', 'desc'))
    .$if(sort === 'lastOrder', (found) => found.orderBy('lastOrderDay', 'desc'))
    .orderBy('search')
    .orderBy('id')
}

function byCustomer<Item extends { customerId: string }>(items: readonly Item[]) {
  const groups = groupBy(items, ({ customerId }) => customerId)
  return (id: string) => groups.get(id) ?? []
}

async function summarise(workspace: Workspace, customers: Listed[]): Promise<CustomerSummary[]> {
  const { db } = workspace
  const today = todayIn(workspace)
  const ids = customers.map(({ id }) => id)
  const contractsOf = byCustomer(
    await db.selectFrom('contracts').selectAll().where('customerId', 'in', ids).execute(),
  )
  const invoicesOf = byCustomer(
    await db.selectFrom('debts').selectAll().where('customerId', 'in', ids).execute(),
  )
  const exposures = await exposuresOf(workspace, customers)
  return customers.map((customer) => {
    const { id, debt } = customer
    return {
      ...customer,
      overdue: ageingOf(debt, invoicesOf(id), today).overdue,
      credit: creditStandingOf(contractsOf(id), exposures.get(id) ?? debt, today),
      isExpiring: contractsOf(id).some((contract) => validityOf(contract, today) === 'expiring'),
    }
  })
}

/** Searches names, tax ids, phones, addresses and contract numbers. */
export async function listCustomers(workspace: Workspace, query: CustomerSearch = {}) {
  const { filters = [], limit = 50 } = query
  const tests = filters.flatMap((filter) => JUDGED[filter] ?? [])
  const size = tests.length > 0 ? JUDGED_AT_ONCE : limit
  const found: CustomerSummary[] = []
  for (let offset = 0; found.length < limit; offset += size) {
    const page = await matching(workspace, query).limit(size).offset(offset).execute()
    const summaries = await summarise(workspace, page)
    found.push(...summaries.filter((customer) => tests.every((test) => test(customer))))
    if (page.length < size) break
  }
  return found.slice(0, limit)
}

export async function listCategories({ db }: Workspace): Promise<string[]> {
  const rows = await db
    .selectFrom('customers')
    .select('category')
    .distinct()
    .where('category', '!=', '')
    .orderBy('category')
    .execute()
  return rows.flatMap(({ category }) => category ?? [])
}

export function listAgents({ db }: Workspace) {
  return db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('role', '=', 'agent')
    .where('active', '=', true)
    .orderBy('search')
    .execute()
}

export async function findCustomer({ db }: Workspace, id: string) {
  const customer = await db
    .selectFrom('customers')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst()
  return customer ?? null
}
