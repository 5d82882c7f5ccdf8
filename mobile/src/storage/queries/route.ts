import { weekdayOf, type Day } from '@sales/domain/rules/calendar'
import { planRoute } from '@sales/domain/rules/route'

import { todayIn, type Workspace } from '../workspace'
import { holds } from './matching'

const isVisitedOn = (day: Day) => holds('visitDays', weekdayOf(day))

export interface VisitCounts {
  planned: number
  /** Planned customers who were visited. */
  done: number
  /** Customers visited off the route. */
  extra: number
}

export async function visitCountsByUser(workspace: Workspace, day: Day = todayIn(workspace)) {
  const { db } = workspace
  const planned = await db
    .selectFrom('customers')
    .select(['id', 'agentIds'])
    .where(isVisitedOn(day))
    .execute()
  const visited = await db
    .selectFrom('visits')
    .select(['authorId', 'customerId'])
    .distinct()
    .where('postedDay', '=', day)
    .where('deletedAt', 'is', null)
    .execute()
  const counts = new Map<string, VisitCounts>()
  function add(userId: string, figure: keyof VisitCounts) {
    const own = counts.get(userId) ?? { planned: 0, done: 0, extra: 0 }
    counts.set(userId, { ...own, [figure]: own[figure] + 1 })
  }
  const agentsOf = new Map(planned.map(({ id, agentIds }) => [id, agentIds]))
  for (const userId of planned.flatMap(({ agentIds }) => agentIds)) add(userId, 'planned')
  for (const { authorId, customerId } of visited) {
    add(authorId, agentsOf.get(customerId)?.includes(authorId) ? 'done' : 'extra')
  }
  return counts
}

/** The visit under way, which is a draft until it ends. There is at most one. */
export function openVisit({ db, me }: Workspace) {
  return db
    .selectFrom('visits')
    .selectAll()
    .where('status', '=', 'draft')
    .where('authorId', '=', me.id)
    .where('endedAt', 'is', null)
    .executeTakeFirst()
}

export async function visitUnderWay(workspace: Workspace) {
  const visit = await openVisit(workspace)
  if (!visit) return null
  const order = await workspace.db
    .selectFrom('orders')
    .select('id')
    .where('customerId', '=', visit.customerId)
    .where('authorId', '=', visit.authorId)
    .where('postedAt', '>=', visit.startedAt)
    .where('deletedAt', 'is', null)
    .executeTakeFirst()
  return { ...visit, hasOrder: order !== undefined }
}

export async function routeOfDay(workspace: Workspace, day: Day) {
  const { db, me } = workspace
  const ended = await db
    .selectFrom('visits')
    .selectAll()
    .where('postedDay', '=', day)
    .where('authorId', '=', me.id)
    .where('deletedAt', 'is', null)
    .execute()
  const open = await openVisit(workspace)
  const visits = open ? [...ended, open] : ended
  const customers = await db
    .selectFrom('customers')
    .select(['id', 'name', 'address', 'geo', 'contacts', 'debt', 'blocked', 'visitDays'])
    .where((eb) =>
      eb.or([
        isVisitedOn(day),
        eb(
          'id',
          'in',
          visits.map(({ customerId }) => customerId),
        ),
      ]),
    )
    .execute()
  return planRoute(
    customers.map((customer) => ({
      ...customer,
      isPlanned: customer.visitDays.includes(weekdayOf(day)),
    })),
    visits,
  )
}
export type RouteEntry = Awaited<ReturnType<typeof routeOfDay>>[number]
