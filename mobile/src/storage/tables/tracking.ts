import type { Fix } from '@sales/domain/rules/tracking'
import * as f from '@sales/domain/tables/fields'
import { defineTable } from '@sales/domain/tables/table'
import { z } from 'zod'

export const trackingTables = {
  /** Shifts as this phone knows them. They outrank the pulled rows, which may be older. */
  ownShifts: defineTable({
    fields: {
      id: f.id,
      startedAt: f.instant,
      endedAt: f.optional(f.instant),
      /** The last point kept, which the next is measured from even after it has been uploaded. */
      lastFix: f.optional(f.json(z.custom<Fix>())),
    },
    key: ['id'],
  }),

  /** Points that the server has not confirmed yet. */
  trackPoints: defineTable({
    fields: { shiftId: f.id, ts: f.instant, lat: f.real, lon: f.real, accuracyM: f.real },
    key: ['shiftId', 'ts'],
  }),

  /** A manager's last answer from the server about the team's phones. */
  teamContacts: defineTable({
    fields: {
      userId: f.id,
      lastContactAt: f.instant,
      unsent: f.optional(f.integer),
      checkedAt: f.instant,
    },
    key: ['userId'],
  }),

  /** Flagged documents that this manager has looked at. */
  seenFlags: defineTable({ fields: { id: f.id, revision: f.integer }, key: ['id', 'revision'] }),
}
