import type { TargetKind } from '@sales/domain/entities/team'
import type { PlanTarget } from '@sales/domain/protocol/team'
import { monthOf } from '@sales/domain/rules/calendar'
import { sumMoney } from '@sales/domain/rules/money'
import { daysOfMonth, type Month } from '@sales/domain/rules/periods'
import { progressOf, type Progress } from '@sales/domain/rules/plan'
import { sql } from 'kysely'

import { todayIn, type Workspace } from '../workspace'
import { listed } from './matching'
import { salesBy, salesByProduct } from './sales'
import { listTeam } from './team'

/** An agent, a product or a customer, with its progress. */
export interface PlanLine extends Progress {
  id: string
  name: string
}

const SUBJECTS = { total: 'users', product: 'products', customer: 'customers' } as const

async function readPlan(
  workspace: Workspace,
  kind: TargetKind,
  agentIds: readonly string[],
  month: Month,
) {
  const scope = { agentIds, ...daysOfMonth(month) }
  const key = kind === 'total' ? 'agentId' : 'refId'
  const [rows, sold] = await Promise.all([
    workspace.db
      .selectFrom('planTargets')
      .select([`${key} as key`, sql<number>`sum(targetAmount)`.as('amount')])
      .where('month', '=', month)
      .where('kind', '=', kind)
      .where('agentId', 'in', listed(agentIds))
      .groupBy(key)
      .execute(),
    kind === 'product'
      ? salesByProduct(workspace, scope)
      : salesBy(workspace, kind === 'total' ? 'agentId' : 'customerId', scope),
  ])
  const targets = new Map(rows.map((row) => [row.key ?? '', row.amount]))
  const progress = (id: string) => progressOf(targets.get(id) ?? null, sold.get(id)?.sales ?? [])
  return { targets, sold, progress }
}

type Plan = Awaited<ReturnType<typeof readPlan>>

function progressInAll({ targets, sold }: Plan): Progress {
  const target = targets.size > 0 ? sumMoney([...targets.values()]) : null
  const sales = [...sold.values()].flatMap((entry) => entry.sales)
  return progressOf(target, sales)
}

/** The agents' month together, and each one's own. */
export async function teamPlan(
  workspace: Workspace,
  agentIds: readonly string[],
  month: Month = monthOf(todayIn(workspace)),
) {
  const plan = await readPlan(workspace, 'total', agentIds, month)
  return {
    total: progressInAll(plan),
    byAgent: new Map(agentIds.map((id) => [id, plan.progress(id)])),
  }
}

/** A user's month: by default, one's own and the present one. */
export async function monthPlan(workspace: Workspace, userId?: string, month?: Month) {
  return (await teamPlan(workspace, [userId ?? workspace.me.id], month)).total
}

/** Whatever has a target comes first, the furthest behind at the top; then the rest, by sales. */
async function planLines(
  workspace: Workspace,
  kind: TargetKind,
  agentIds: readonly string[],
  { targets, sold, progress }: Plan,
): Promise<PlanLine[]> {
  const ids = kind === 'total' ? agentIds : [...new Set([...targets.keys(), ...sold.keys()])]
  // A team sells thousands of products, which keep the names that their lines give.
  const named = await workspace.db
    .selectFrom(SUBJECTS[kind])
    .select(['id', 'name'])
    .where('id', 'in', listed(kind === 'product' ? [...targets.keys()] : ids))
    .execute()
  const names = new Map(named.map(({ id, name }) => [id, name]))
  const rank = ({ percent }: Progress) => percent ?? Number.MAX_SAFE_INTEGER
  return ids
    .map((id) => ({ id, name: names.get(id) ?? sold.get(id)?.name ?? '', ...progress(id) }))
    .sort((a, b) => rank(a) - rank(b) || b.actual - a.actual)
}

/** One agent's plan or, with no agent, the whole team's. */
export async function readPlanPage(
  workspace: Workspace,
  { agentId, month, kind }: { agentId: string | null; month: Month; kind: TargetKind },
) {
  const agents = await listTeam(workspace, 'takeOrders')
  const agentIds = agentId ? [agentId] : agents.map(({ id }) => id)
  const left = new Set(agents.filter(({ active }) => !active).map(({ id }) => id))
  const [totals, detailed] = await Promise.all([
    readPlan(workspace, 'total', agentIds, month),
    kind === 'total' ? null : readPlan(workspace, kind, agentIds, month),
  ])
  const lines = await planLines(workspace, kind, agentIds, detailed ?? totals)
  return {
    kind,
    agents,
    total: progressInAll(totals),
    lines: lines.filter(
      ({ id, target, actual, pending }) =>
        target !== null || actual || pending || (kind === 'total' && !left.has(id)),
    ),
  }
}

export async function findTarget({ db }: Workspace, subject: Omit<PlanTarget, 'targetAmount'>) {
  const { agentId, month, kind, refId = null } = subject
  const target = await db
    .selectFrom('planTargets')
    .select('targetAmount')
    .where((eb) => eb.and({ agentId, month, kind, refId }))
    .executeTakeFirst()
  const named = await db
    .selectFrom(SUBJECTS[kind])
    .select('name')
    .where('id', '=', refId ?? agentId)
    .executeTakeFirst()
  return { name: named?.name, targetAmount: target?.targetAmount ?? null }
}
