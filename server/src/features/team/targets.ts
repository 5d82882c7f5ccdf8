import { invalidAt } from '@sales/domain/protocol/refusal'
import type { PlanTarget } from '@sales/domain/protocol/team'
import { rowToWire } from '@sales/domain/protocol/wire'
import { can } from '@sales/domain/rules/access'
import type { OrgWriter } from '../../storage/orgWriter'
import { sha256 } from '../../storage/secrets'
import { audit } from '../admin/audit'

/** An agent has one target per month and subject, so storing one again replaces it. */
export function targetIdOf({ agentId, month, kind, refId }: Omit<PlanTarget, 'targetAmount'>) {
  return sha256(JSON.stringify([agentId, month, kind, refId ?? null])).slice(0, 32)
}

async function requireKnownSubjects(org: OrgWriter, targets: readonly PlanTarget[]) {
  const refIds = targets.flatMap(({ refId }) => refId ?? [])
  const agents = await org.findMany(
    'users',
    targets.map(({ agentId }) => agentId),
  )
  const subjects = {
    product: await org.findMany('products', refIds),
    customer: await org.findMany('customers', refIds),
  }
  for (const [index, { agentId, kind, refId, targetAmount }] of targets.entries()) {
    const fault = (field: string, problem: string) => invalidAt(['targets', index, field], problem)
    if (kind === 'total' && refId) throw fault('refId', 'A total names no product or customer')
    // A target can be removed after its agent or its subject has gone.
    if (targetAmount === null) continue
    const agent = agents.get(agentId)
    if (!agent || !can(agent.role, 'takeOrders')) throw fault('agentId', 'No such agent')
    if (kind !== 'total' && !subjects[kind].has(refId ?? '')) {
      throw fault('refId', `No such ${kind}`)
    }
  }
}

/** Sets the given targets and leaves all others. A refusal names `targets[index].field`. */
export async function storeTargets(org: OrgWriter, targets: readonly PlanTarget[]) {
  await requireKnownSubjects(org, targets)
  const byId = [...new Map(targets.map((target) => [targetIdOf(target), target]))]
  const kept = byId.flatMap(([id, { targetAmount, ...subject }]) =>
    targetAmount === null ? [] : { ...subject, id, targetAmount },
  )
  const put = await org.put('planTargets', kept)
  const removed = await org.remove(
    'planTargets',
    byId.flatMap(([id, { targetAmount }]) => (targetAmount === null ? id : [])),
  )
  const created = put.filter(({ before }) => !before).length
  return {
    counts: {
      created,
      updated: put.length - created,
      unchanged: kept.length - put.length,
      removed: removed.length,
    },
    changes: [...put, ...removed.map((before) => ({ id: before.id, before, after: null }))],
  }
}

export async function setTargetsByHand(org: OrgWriter, targets: readonly PlanTarget[]) {
  const { counts, changes } = await storeTargets(org, targets)
  for (const { id, before, after } of changes) {
    await audit(org, {
      action: 'plan.set',
      subjectId: (after ?? before)?.agentId ?? id,
      before: before && rowToWire('planTargets', before),
      after: after && rowToWire('planTargets', after),
    })
  }
  return counts
}
