import { IMPORT_KINDS, IMPORT_STATES } from '@sales/domain/protocol/imports'
import * as f from '@sales/domain/tables/fields'
import { defineTable } from '@sales/domain/tables/table'

export const importsTables = {
  importRuns: defineTable({
    fields: {
      orgId: f.id,
      id: f.id,
      kind: f.oneOf(IMPORT_KINDS),
      fileName: f.text(),
      actorId: f.optional(f.id),
      state: f.oneOf(IMPORT_STATES),
      startedAt: f.instant,
      /** When a slice was last stored or applied. A run that has gone quiet is taken over. */
      touchedAt: f.instant,
      sliceCount: f.integer,
      slicesApplied: f.integer,
      created: f.integer,
      updated: f.integer,
      unchanged: f.integer,
      deleted: f.integer,
    },
    key: ['orgId', 'id'],
    indexes: [['state'], ['orgId', 'startedAt']],
  }),

  /** What is left to apply of a run, as JSON. */
  importSlices: defineTable({
    fields: { orgId: f.id, runId: f.id, position: f.integer, sliceJson: f.text() },
    key: ['orgId', 'runId', 'position'],
  }),

  /** What CommerceML needs to remember of a product, even of one that was never stored. */
  productMarks: defineTable({
    fields: { orgId: f.id, id: f.id, isDeleted: f.flag, picturePaths: f.list(f.text().schema) },
    key: ['orgId', 'id'],
  }),
}
