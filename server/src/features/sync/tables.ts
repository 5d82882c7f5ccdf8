import * as f from '@sales/domain/tables/fields'
import { defineTable } from '@sales/domain/tables/table'

export const syncTables = {
  /** What the server last heard from a user's phone, to within a minute. */
  phoneContacts: defineTable({
    fields: {
      orgId: f.id,
      userId: f.id,
      lastContactAt: f.instant,
      /** When the phone was last sent everything that there was to pull. */
      lastSyncedAt: f.optional(f.instant),
      /** The last such moment whose reply is known to have reached it. */
      confirmedSyncAt: f.optional(f.instant),
      /** The `head` that the phone last showed. A new one means that a reply has reached it. */
      shownHead: f.optional(f.text()),
      unsent: f.optional(f.integer),
      /** When the phone first reported what is still unsent. */
      unsentSince: f.optional(f.instant),
      outboxEmptyAt: f.optional(f.instant),
    },
    key: ['orgId', 'userId'],
  }),
}
