import { SYNC_SOURCES } from '@sales/domain/protocol/admin'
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
    indexes: [['orgId', 'subjectId', 'position']],
  }),

  syncLog: defineTable({
    fields: {
      orgId: f.id,
      id: f.id,
      at: f.instant,
      source: f.oneOf(SYNC_SOURCES),
      action: f.text(),
      userId: f.optional(f.id),
      syncCounts: f.optional(f.json(z.record(z.string(), z.number()))),
      errorCode: f.optional(f.text()),
      error: f.optional(f.text()),
      times: f.orElse(f.integer, 1),
    },
    key: ['orgId', 'id'],
    indexes: [['orgId', 'at']],
  }),

  backOfficeContacts: defineTable({
    fields: {
      orgId: f.id,
      /** Its last call that succeeded, to within a minute. */
      lastContactAt: f.optional(f.instant),
      /** Set once the admins know of the present stall. */
      stallReportedAt: f.optional(f.instant),
    },
    key: ['orgId'],
  }),
}
