import type { Row } from '@sales/domain/entities/registry'
import { Refusal } from '@sales/domain/protocol/refusal'
import type { refusedCashBody } from '@sales/domain/protocol/workdayBodies'
import { NO_TAKING, withCashTaken, withPayment, type Taking } from '@sales/domain/rules/cash'
import type { Money } from '@sales/domain/rules/money'
import type { z } from 'zod'
import type { Change, OrgWriter } from '../../storage/orgWriter'

interface Recount extends Pick<Row<'cashTakings'>, 'id' | 'userId' | 'customerName'> {
  change(taking: Taking): Taking
}

/** Changes takings, and moves their owners' balances by as much. */
async function recount(org: OrgWriter, recounts: readonly Recount[]) {
  const known = await org.findMany(
    'cashTakings',
    recounts.map(({ id }) => id),
  )
  const steps = new Map<string, Money>()
  const takings = recounts.flatMap(({ change, ...subject }) => {
    const before = known.get(subject.id)
    const after = change(before ?? NO_TAKING)
    if (after.taken === 0) return []
    const userId = before?.userId ?? subject.userId
    const step = after.held - (before?.held ?? 0)
    steps.set(userId, (steps.get(userId) ?? 0) + step)
    const countedAt = before && step <= 0 ? before.countedAt : org.now
    return [{ ...subject, ...after, userId, countedAt }]
  })
  await org.patch('cashTakings', takings, known)
  const balances = await org.findMany('cashBalances', steps.keys())
  await org.put(
    'cashBalances',
    [...steps].map(([id, step]) => ({ id, onHand: (balances.get(id)?.onHand ?? 0) + step })),
  )
}

export function countPayments(org: OrgWriter, changes: Change<Row<'payments'>>[]) {
  const payments = changes.flatMap(({ after }) => after ?? [])
  return recount(
    org,
    payments.map((payment) => ({
      id: payment.id,
      userId: payment.authorId,
      customerName: payment.customerName,
      change: (taking) => withPayment(taking, payment),
    })),
  )
}

export async function countRefusedCash(
  org: OrgWriter,
  userId: string,
  { paymentId: id, customerName, amount }: z.output<typeof refusedCashBody>,
) {
  const ownerId =
    (await org.find('cashTakings', id))?.userId ?? (await org.find('payments', id))?.authorId
  if (ownerId && ownerId !== userId) throw new Refusal('conflict', 'Another payment has this id')
  await recount(org, [
    { id, userId, customerName, change: (taking) => withCashTaken(taking, amount) },
  ])
}
