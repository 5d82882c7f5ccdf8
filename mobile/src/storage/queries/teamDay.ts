import { can } from '@sales/domain/rules/access'
import { concernsOf, urgencyOf } from '@sales/domain/rules/attention'
import { addDays, type Day } from '@sales/domain/rules/calendar'
import { spanOfDay } from '@sales/domain/rules/periods'
import { progressOf, type Sale } from '@sales/domain/rules/plan'

import { todayIn, type Workspace } from '../workspace'
import { cashOnHandByUser } from './cash'
import { listDecisions } from './decisions'
import { forwarderLoads } from './dispatch'
import { teamPlan } from './plan'
import { visitCountsByUser } from './route'
import { salesBy } from './sales'
import { countCustomersByAgent, listTeam, type TeamMember } from './team'

const CHART_DAYS = 14

/** A day's sales include what the back office has yet to answer, or the day would look empty. */
function soldIn(sales: readonly Sale[] = []) {
  const { actual, pending } = progressOf(null, sales)
  return actual + pending
}

/** Shifts that touch the day, oldest first. */
export function shiftsOn({ db, organisation }: Workspace, day: Day) {
  const { from, until } = spanOfDay(organisation.timeZone, day)
  return db
    .selectFrom('shifts')
    .select(['id', 'userId', 'startedAt', 'endedAt'])
    .where('startedAt', '<', until)
    .where((eb) => eb('endedAt', 'is', null).or('endedAt', '>=', from))
    .orderBy('startedAt')
    .execute()
}

async function deliveredByUser({ db }: Workspace, day: Day) {
  const rows = await db
    .selectFrom('deliveries')
    .select((eb) => ['authorId', eb.fn.count<number>('orderId').distinct().as('count')])
    .where('postedDay', '=', day)
    .where('outcome', '=', 'delivered')
    .where('status', '!=', 'rejected')
    .groupBy('authorId')
    .execute()
  return new Map(rows.map(({ authorId, count }) => [authorId, count]))
}

/** Takes the same number of queries for any number of people. */
async function daysOf(workspace: Workspace, people: readonly TeamMember[]) {
  const { db, organisation, now } = workspace
  const today = todayIn(workspace)
  const agentIds = people.map(({ id }) => id)
  const anyoneLeft = people.some(({ active }) => !active)
  const [worked, known, visits, loads, delivered, cash, sales, plan, customers, decisions] =
    await Promise.all([
      shiftsOn(workspace, today),
      db.selectFrom('teamContacts').selectAll().execute(),
      visitCountsByUser(workspace, today),
      forwarderLoads(workspace),
      deliveredByUser(workspace, today),
      cashOnHandByUser(workspace),
      salesBy(workspace, 'agentId', { agentIds, first: today, last: today }),
      teamPlan(workspace, agentIds),
      anyoneLeft ? countCustomersByAgent(workspace) : undefined,
      listDecisions(workspace, { withFlagged: false }),
    ])
  const shifts = new Map(worked.map((shift) => [shift.userId, shift]))
  const contacts = new Map(known.map((contact) => [contact.userId, contact]))
  const { waiting, creditRequests } = decisions
  const askers = [
    ...waiting.map((one) => one.authorId),
    ...creditRequests.map((one) => one.agentId),
  ]
  const moment = {
    today,
    dayStart: spanOfDay(organisation.timeZone, today).from,
    now: now().toISOString(),
  }

  const members = people.map(({ id, name, role, active }) => {
    const delivers = can(role, 'deliver')
    const done = (delivers ? delivered.get(id) : visits.get(id)?.done) ?? 0
    const planned = delivers ? done + (loads.get(id)?.due ?? 0) : (visits.get(id)?.planned ?? 0)
    const day = {
      ...{ id, name, role, active, delivers },
      shift: shifts.get(id) ?? null,
      contact: contacts.get(id) ?? null,
      calls: { done, planned },
      sales: soldIn(sales.get(id)?.sales),
      cash: cash.get(id) ?? 0,
      planPercent: plan.byAgent.get(id)?.percent ?? null,
      waitingCount: askers.filter((askerId) => askerId === id).length,
      holdsWork: Boolean(customers?.get(id) || loads.get(id) || cash.get(id)),
    }
    return { ...day, concerns: concernsOf(day, moment) }
  })
  return { plan: plan.total, members }
}

/** The team's agents and forwarders, the most urgent first. */
export async function teamDay(workspace: Workspace, typed = '') {
  const { plan, members } = await daysOf(workspace, await listTeam(workspace, 'workShifts', typed))
  return {
    plan,
    members: members
      .filter(({ active, concerns }) => active || concerns.length > 0)
      .sort((a, b) => urgencyOf(b.concerns) - urgencyOf(a.concerns)),
  }
}
export type TeamDay = Awaited<ReturnType<typeof teamDay>>
export type MemberDay = TeamDay['members'][number]

export async function findMemberDay(workspace: Workspace, id: string) {
  const people = (await listTeam(workspace, 'workShifts')).filter((person) => person.id === id)
  return (await daysOf(workspace, people)).members[0] ?? null
}

export async function teamSalesByDay(workspace: Workspace) {
  const agentIds = (await listTeam(workspace, 'workShifts')).map(({ id }) => id)
  const last = todayIn(workspace)
  const first = addDays(last, 1 - CHART_DAYS)
  const sales = await salesBy(workspace, 'postedDay', { agentIds, first, last })
  return Array.from({ length: CHART_DAYS }, (_, index) => {
    const day = addDays(first, index)
    return { day, amount: soldIn(sales.get(day)?.sales) }
  })
}
