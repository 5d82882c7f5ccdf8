import { MAX_QUESTIONS, question } from '@sales/domain/entities/fieldwork'
import * as f from '@sales/domain/tables/fields'
import { defineTable } from '@sales/domain/tables/table'

export const fieldworkTables = {
  photos: defineTable({
    fields: {
      id: f.id,
      orgId: f.id,
      uploaderId: f.id,
      /** A digest of the id and the bytes: the file's name, and what tells a repeat. */
      digest: f.text(),
      format: f.oneOf(['jpeg', 'png']),
      uploadedAt: f.instant,
    },
    key: ['id'],
  }),

  /** Whoever sees the claiming row sees the photo. */
  photoClaims: defineTable({
    fields: {
      photoId: f.id,
      entity: f.oneOf(['returns', 'outletReports', 'messages']),
      rowId: f.id,
    },
    key: ['photoId', 'entity', 'rowId'],
  }),

  /** Every wording that a template has had, for reports that were filled in offline. */
  templateEditions: defineTable({
    fields: {
      orgId: f.id,
      templateId: f.id,
      edition: f.integer,
      name: f.name,
      questions: f.list(question, MAX_QUESTIONS),
      savedAt: f.instant,
    },
    key: ['orgId', 'templateId', 'edition'],
  }),
}
