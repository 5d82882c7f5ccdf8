import * as f from '@sales/domain/tables/fields'
import { defineTable } from '@sales/domain/tables/table'
import { z } from 'zod'

const snapshot = f.optional(f.json(z.custom<object>()))

export const adminTables = {
  auditLog: defineTable({
    fields: {
      orgId: f.id,
      position: f.integer,
      at: f.instant,
      /** Null for the operator's commands. */
      actorId: f.optional(f.id),
      action: f.text(),
      subjectId: f.id,
      before: snapshot,
      after: snapshot,
    },
    key: ['orgId', 'position'],
  }),
}
