import type { Row } from '@sales/domain/entities/registry'
import { MAX_ASSIGNED } from '@sales/domain/protocol/team'
import { can, manages, type Ability } from '@sales/domain/rules/access'
import { weekdayOf } from '@sales/domain/rules/calendar'
import { sql } from 'kysely'

import { todayIn, type Workspace } from '../workspace'
import { holds, listed, matchesSearch } from './matching'

export type TeamMember = Row<'users'>

/** Those with an ability for whom the user decides, deactivated ones included, by name. */
export async function listTeam({ db, me }: Workspace, ability: Ability, typed = '') {
  const people: TeamMember[] = await db
    .selectFrom('users')
    .selectAll()
    .where(matchesSearch(typed))
    .orderBy('search')
    .execute()
  return people.filter((person) => manages(me, person) && can(person.role, ability))
}

/** A subquery. An admin's team is everyone, so it narrows only a supervisor's queries. */
export const supervisedIds = ({ db, me }: Workspace) =>
  db.selectFrom('users').select('id').where('supervisorId', '=', me.id)

/** How many customers each agent has: of all, or of the given ones. */
export async function countCustomersByAgent({ db }: Workspace, customerIds?: readonly string[]) {
  const among = sql`where id in ${listed(customerIds ?? [])}`
  const { rows } = await sql<{ agentId: string; count: number }>`
    select value as agentId, count(*) as count
    from (select agentIds from ${sql.table('customers')} ${customerIds ? among : sql``}),
      json_each(agentIds)
    group by value
  `.execute(db)
  return new Map(rows.map(({ agentId, count }) => [agentId, count]))
}

/** The agents to whom customers can be given. Those who have them all already come first. */
export async function listAssignableAgents(workspace: Workspace, customerIds: readonly string[]) {
  const load = await countCustomersByAgent(workspace)
  const held = await countCustomersByAgent(workspace, customerIds)
  return (await listTeam(workspace, 'takeOrders'))
    .filter(({ active }) => active)
    .map(({ id, name }) => ({
      id,
      name,
      customerCount: load.get(id) ?? 0,
      hasAll: held.get(id) === customerIds.length,
    }))
    .sort((a, b) => Number(b.hasAll) - Number(a.hasAll))
}

export interface HandOverFilter {
  /** Null is the customers who have no agent; left out, it is everyone's. */
  agentId?: string | null
  search?: string
  onlyToday?: boolean
}

function customersToHandOver(workspace: Workspace, filter: HandOverFilter) {
  return workspace.db
    .selectFrom('customers')
    .where(matchesSearch(filter.search ?? ''))
    .$if(filter.agentId === null, (query) => query.where(sql<boolean>`agentIds = '[]'`))
    .$if(Boolean(filter.agentId), (query) => query.where(holds('agentIds', filter.agentId ?? '')))
    .$if(Boolean(filter.onlyToday), (query) =>
      query.where(holds('visitDays', weekdayOf(todayIn(workspace)))),
    )
    .orderBy('search')
    .limit(MAX_ASSIGNED)
}

/** As one row, since each row that leaves SQLite costs more than finding it. */
export async function listIdsToHandOver(workspace: Workspace, filter: HandOverFilter) {
  const { ids } = await workspace.db
    .selectFrom(customersToHandOver(workspace, filter).select('id').as('found'))
    .select(sql<string>`json_group_array(id)`.as('ids'))
    .executeTakeFirstOrThrow()
  return JSON.parse(ids) as string[]
}

/** The first rows, with the ids of all that match, so that all can be ticked at once. */
export async function readHandOverPage(
  workspace: Workspace,
  filter: HandOverFilter,
  limit: number,
) {
  const [ids, rows] = await Promise.all([
    listIdsToHandOver(workspace, filter),
    customersToHandOver(workspace, filter)
      .select(['id', 'name', 'address', 'agentIds'])
      .limit(Math.min(limit, MAX_ASSIGNED))
      .execute(),
  ])
  return { ids, rows }
}
