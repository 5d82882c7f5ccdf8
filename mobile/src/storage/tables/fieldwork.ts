import * as f from '@sales/domain/tables/fields'
import { defineTable } from '@sales/domain/tables/table'

export const fieldworkTables = {
  /** The photos whose files this phone holds. */
  keptPhotos: defineTable({
    fields: {
      id: f.id,
      takenAt: f.instant,
      /** After this, the file goes unless unsent work still names it. */
      keepUntil: f.instant,
      /** Whether an upload has ever begun, so that the server may have it already. */
      offered: f.flag,
    },
    key: ['id'],
  }),

  /** What this phone has printed, apart from the payment's row, which a pull overwrites. */
  printedReceipts: defineTable({ fields: { id: f.id, revision: f.integer }, key: ['id'] }),
}
