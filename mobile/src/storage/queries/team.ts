import type { Row } from '@sales/domain/entities/registry'
import { can, manages, type Ability } from '@sales/domain/rules/access'
import { sql } from 'kysely'

import type { Workspace } from '../workspace'
import { matchesSearch } from './matching'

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

/** How many customers each agent has: of all, or of the given ones. */
export async function countCustomersByAgent({ db }: Workspace, customerIds?: readonly string[]) {
  const among = sql`where id in (select value from json_each(${JSON.stringify(customerIds)}))`
  const { rows } = await sql<{ agentId: string; count: number }>`
    select value as agentId, count(*) as count
    from (select agentIds from ${sql.table('customers')} ${customerIds ? among : sql``}),
      json_each(agentIds)
    group by value
  `.execute(db)
  return new Map(rows.map(({ agentId, count }) => [agentId, count]))
}

/** The agents to whom customers can be given. `hasAll` marks those who have them all already. */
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
}
