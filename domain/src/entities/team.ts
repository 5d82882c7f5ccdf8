import { z } from 'zod'
import * as f from '../tables/fields'
import { defineEntity } from './entity'

export const teamEntities = {
  shifts: defineEntity({
    visibility: 'personal',
    people: ['userId'],
    fields: { id: f.id, userId: f.id, startedAt: f.instant, endedAt: f.optional(f.instant) },
  }),

  planTargets: defineEntity({
    visibility: 'personal',
    people: ['agentId'],
    fields: {
      id: f.id,
      agentId: f.id,
      month: f.field('text', z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM')),
      kind: f.oneOf(['total', 'product', 'customer']),
      refId: f.optional(f.id),
      targetAmount: f.money,
    },
  }),
}
