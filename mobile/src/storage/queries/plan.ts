import type { TargetKind } from '@sales/domain/entities/team'
import { monthOf } from '@sales/domain/rules/calendar'
import { sumMoney } from '@sales/domain/rules/money'
import { daysOfMonth, type Month } from '@sales/domain/rules/periods'
import { progressOf, type Progress } from '@sales/domain/rules/plan'
import { sql } from 'kysely'

import { todayIn, type Workspace } from '../workspace'
import { salesBy, salesByProduct } from './sales'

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
  const rows = await workspace.db
    .selectFrom('planTargets')
    .select([`${key} as key`, sql<number>`sum(targetAmount)`.as('amount')])
    .where('month', '=', month)
    .where('kind', '=', kind)
    .where('agentId', 'in', agentIds)
    .groupBy(key)
    .execute()
  const targets = new Map(rows.map((row) => [row.key ?? '', row.amount]))
  const sold =
    kind === 'product'
      ? await salesByProduct(workspace, scope)
      : await salesBy(workspace, kind === 'total' ? 'authorId' : 'customerId', scope)
  const progress = (id: string) => progressOf(targets.get(id) ?? null, sold.get(id)?.sales ?? [])
  return { targets, sold, progress }
}

/** The agents' month together, and each one's own. */
export async function teamPlan(
  workspace: Workspace,
  agentIds: readonly string[],
  month: Month = monthOf(todayIn(workspace)),
) {
  const { targets, sold, progress } = await readPlan(workspace, 'total', agentIds, month)
  const target = targets.size > 0 ? sumMoney([...targets.values()]) : null
  const sales = [...sold.values()].flatMap((entry) => entry.sales)
  return {
    total: progressOf(target, sales),
    byAgent: new Map(agentIds.map((id) => [id, progress(id)])),
  }
}

/** A user's month: by default, one's own and the present one. */
export async function monthPlan(workspace: Workspace, userId?: string, month?: Month) {
  return (await teamPlan(workspace, [userId ?? workspace.me.id], month)).total
}

/** Whatever has a target comes first, the furthest behind at the top; then the rest, by sales. */
export async function planLines(
  workspace: Workspace,
  kind: TargetKind,
  agentIds: readonly string[],
  month: Month,
): Promise<PlanLine[]> {
  const { targets, sold, progress } = await readPlan(workspace, kind, agentIds, month)
  const ids = kind === 'total' ? agentIds : [...new Set([...targets.keys(), ...sold.keys()])]
  const named = await workspace.db
    .selectFrom(SUBJECTS[kind])
    .select(['id', 'name'])
    .where('id', 'in', sql<string>`(select value from json_each(${JSON.stringify(ids)}))`)
    .execute()
  const names = new Map(named.map(({ id, name }) => [id, name]))
  const rank = ({ percent }: Progress) => percent ?? Number.MAX_SAFE_INTEGER
  return ids
    .map((id) => ({ id, name: names.get(id) ?? sold.get(id)?.name ?? '', ...progress(id) }))
    .filter((line) => kind === 'total' || line.target !== null || line.actual || line.pending)
    .sort((a, b) => rank(a) - rank(b) || b.actual - a.actual)
}
