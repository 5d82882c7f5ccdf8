import { writtenFields } from '@sales/domain/entities/chat'
import * as f from '@sales/domain/tables/fields'
import { defineTable } from '@sales/domain/tables/table'

export const chatTables = {
  /** Written here and not numbered by the server yet. A refused one stays, with its reason. */
  unsentMessages: defineTable({
    fields: {
      id: f.id,
      ...writtenFields,
      announcementId: f.optional(f.id),
      position: f.integer,
      createdAt: f.instant,
      error: f.optional(f.text()),
      errorCode: f.optional(f.text()),
    },
    key: ['id'],
    indexes: [['position']],
  }),

  messageDrafts: defineTable({ fields: writtenFields, key: ['threadId'] }),

  /** How far the user has read, until a pull shows that the server knows. */
  readMarks: defineTable({ fields: { threadId: f.id, upToSeq: f.integer }, key: ['threadId'] }),

  /** The unread messages and notifications that have had their one toast or banner. */
  raisedAlerts: defineTable({ fields: { id: f.text() }, key: ['id'] }),
}
