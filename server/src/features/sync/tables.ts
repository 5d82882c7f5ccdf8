import * as f from '@sales/domain/tables/fields'
import { defineTable } from '@sales/domain/tables/table'

export const syncTables = {
  /** What the server last heard from a user's phone, to within a minute. */
  phoneContacts: defineTable({
    fields: {
      orgId: f.id,
      userId: f.id,
      lastContactAt: f.instant,
      /** When the phone last had everything that there was to pull. */
      lastSyncedAt: f.optional(f.instant),
      unsent: f.optional(f.integer),
      /** When the phone first reported what is still unsent. */
      unsentSince: f.optional(f.instant),
      outboxEmptyAt: f.optional(f.instant),
    },
    key: ['orgId', 'userId'],
  }),
}
