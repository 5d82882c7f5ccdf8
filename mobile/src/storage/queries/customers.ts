import type { Row } from '@sales/domain/entities/registry'
import { ageingOf } from '@sales/domain/rules/ageing'
import { addDays, weekdayOf, type Day } from '@sales/domain/rules/calendar'
import { groupBy } from '@sales/domain/rules/grouping'
import { ACCEPTED_STATUSES, PENDING_STATUSES } from '@sales/domain/rules/lifecycle'
import type { Money } from '@sales/domain/rules/money'
import { searchWords, ungroupedDigits } from '@sales/domain/rules/search'
import {
  creditStandingOf,
  EXPIRY_WARNING_DAYS,
  NEAR_LIMIT_SHARE,
  QUIET_DAYS,
  validityOf,
  type CreditStanding,
} from '@sales/domain/rules/standing'
import { sql } from 'kysely'

import { todayIn, type Workspace } from '../workspace'
import { exposuresOf } from './exposure'
import { holds, listed, matchesSearch } from './matching'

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

/** These follow from the rules, so they are judged here, and SQL at most narrows the field. */
const JUDGED: Partial<Record<CustomerFilter, (customer: CustomerSummary) => boolean>> = {
  overdue: ({ overdue }) => overdue > 0,
  nearLimit: ({ credit }) => credit.state === 'near' || credit.state === 'over',
  expiring: ({ isExpiring }) => isExpiring,
}
const JUDGED_AT_ONCE = 500

/** A condition: each word is in the customer's own text, or in a number of one of its contracts. */
function isFoundBy(typed: string) {
  const conditions = searchWords(typed).map(
    (word) => sql`(${matchesSearch(word)}
      or id in (select customerId from ${sql.table('contracts')} where ${matchesSearch(word)}))`,
  )
  return sql<boolean>`(${sql.join([sql`1`, ...conditions], sql` and `)})`
}

/** A subquery of the customers who may be overdue: the debt may have been paid since. */
export const withLateInvoices = ({ db }: Workspace, today: Day) =>
  db.selectFrom('debts').select('customerId').where('dueDate', '<', today)

export const endingContracts = ({ db }: Workspace, today: Day) =>
  db
    .selectFrom('contracts')
    .where('validTo', '>=', today)
    .where('validTo', '<=', addDays(today, EXPIRY_WARNING_DAYS))

/** A condition. Only an order that is not invoiced can take exposure above the debt. */
const MAY_BE_NEAR_LIMIT = sql<boolean>`(
  exists (select 1 from ${sql.table('contracts')}
    where customerId = ${sql.ref('customers.id')} and creditLimit * ${NEAR_LIMIT_SHARE} <= debt)
  or exists (select 1 from ${sql.table('orders')} where customerId = ${sql.ref('customers.id')} and not invoiced)
)`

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
    ])
    .where((eb) => eb.or([search, ...(digits ? [digits] : [])].map(isFoundBy)))
    .$if(filters.includes('overdue'), (all) =>
      all.where('id', 'in', withLateInvoices(workspace, today)),
    )
    .$if(filters.includes('nearLimit'), (all) => all.where(MAY_BE_NEAR_LIMIT))
    .$if(filters.includes('expiring'), (all) =>
      all.where('id', 'in', endingContracts(workspace, today).select('customerId')),
    )
    .$if(filters.includes('route'), (all) => all.where(holds('visitDays', weekdayOf(today))))
    .$if(Boolean(category), (all) => all.where('category', '=', category ?? ''))
    .$if(Boolean(agentId), (all) => all.where(holds('agentIds', agentId ?? '')))

  return workspace.db
    .selectFrom(customers.as('found'))
    .select(['id', 'name', 'address', 'category', 'blocked', 'debt', 'lastOrderDay'])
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
  const ids = listed(customers.map(({ id }) => id))
  const [contractsOf, invoicesOf, exposures] = await Promise.all([
    db
      .selectFrom('contracts')
      .select(['customerId', 'creditLimit', 'validFrom', 'validTo'])
      .where('customerId', 'in', ids)
      .execute()
      .then(byCustomer),
    db.selectFrom('debts').selectAll().where('customerId', 'in', ids).execute().then(byCustomer),
    exposuresOf(workspace, customers),
  ])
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
