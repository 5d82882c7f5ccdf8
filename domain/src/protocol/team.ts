import { z } from 'zod'
import { monthValue, TARGET_KINDS } from '../entities/team'
import { idValue, moneyValue, textValue } from './values'

export const MAX_ASSIGNED = 5000
const MAX_TARGETS = 5000

const ids = z.array(idValue).min(1).max(MAX_ASSIGNED)

export const customerAssignment = z.object({
  orgId: idValue,
  customerIds: ids,
  agentIds: z.array(idValue).max(100),
  /** Where given, only this agent is replaced, and the customers' other agents stay. */
  insteadOf: idValue.nullish(),
})
export type CustomerAssignment = z.output<typeof customerAssignment>

export const orderAssignment = z.object({
  orgId: idValue,
  orderIds: ids,
  /** Null takes the orders off their forwarders. */
  forwarderId: idValue.nullable(),
})
export type OrderAssignment = z.output<typeof orderAssignment>

export const changedReply = z.object({ changed: z.number() })

export const documentDecision = z.object({
  orgId: idValue,
  decision: z.enum(['approved', 'declined', 'accepted', 'rejected']),
  note: textValue(2000).nullish(),
  /** The revision that the manager saw, so that a later one is not decided unread. */
  revision: z.int().min(1).nullish(),
})
export type DocumentDecision = z.output<typeof documentDecision>

const planTarget = z.object({
  agentId: idValue,
  month: monthValue,
  kind: z.enum(TARGET_KINDS),
  refId: idValue.nullish(),
  /** Null removes the target. */
  targetAmount: moneyValue.nullable(),
})
export type PlanTarget = z.output<typeof planTarget>

export const planTargetsBody = z.object({
  orgId: idValue,
  targets: z.array(planTarget).min(1).max(MAX_TARGETS),
})

export const teamContactsReply = z.object({
  items: z.array(
    z.object({ userId: z.string(), lastContactAt: z.string(), unsent: z.number().nullable() }),
  ),
  checkedAt: z.string(),
})
