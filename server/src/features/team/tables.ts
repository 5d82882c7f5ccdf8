import * as f from '@sales/domain/tables/fields'
import { defineTable } from '@sales/domain/tables/table'

export const teamTables = {
  /** Not a synced entity: points come every minute from every phone, and no phone pulls them. */
  trackPoints: defineTable({
    fields: {
      orgId: f.id,
      userId: f.id,
      ts: f.instant,
      shiftId: f.id,
      lat: f.real,
      lon: f.real,
      accuracyM: f.real,
    },
    key: ['orgId', 'userId', 'ts'],
    indexes: [['ts']],
  }),
}
