import { z } from 'zod'
import * as f from '../tables/fields'
import { defineEntity } from './entity'

export const TARGET_KINDS = ['total', 'product', 'customer'] as const
export type TargetKind = (typeof TARGET_KINDS)[number]

export const monthValue = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM')

export const teamEntities = {
  shifts: defineEntity({
    visibility: 'personal',
    people: ['userId'],
    indexes: [['userId', 'startedAt'], ['endedAt']],
    fields: { id: f.id, userId: f.id, startedAt: f.instant, endedAt: f.optional(f.instant) },
  }),

  planTargets: defineEntity({
    visibility: 'personal',
    people: ['agentId'],
    indexes: [['month', 'kind']],
    fields: {
      id: f.id,
      agentId: f.id,
      month: f.field('text', monthValue),
      kind: f.oneOf(TARGET_KINDS),
      refId: f.optional(f.id),
      targetAmount: f.money,
    },
  }),
}
