import * as f from '@sales/domain/tables/fields'
import { defineTable } from '@sales/domain/tables/table'
import { z } from 'zod'

export const chatTables = {
  /** The last day whose dated notifications were made, and the subjects that were due on it. */
  datedRounds: defineTable({
    fields: { orgId: f.id, day: f.day, toldSubjects: f.list(z.string()) },
    key: ['orgId'],
  }),

  /** A nudge covers whatever was unread when it went. */
  nudges: defineTable({
    fields: { userId: f.id, coveredUntil: f.optional(f.instant), nextAt: f.instant },
    key: ['userId'],
  }),
}
