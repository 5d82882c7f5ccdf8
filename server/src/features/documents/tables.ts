import { DOCUMENT_TYPES } from '@sales/domain/protocol/documents'
import * as f from '@sales/domain/tables/fields'
import { defineTable } from '@sales/domain/tables/table'
import { z } from 'zod'

export const documentTables = {
  /** Every revision of every document, as uploaded. The entity's own row is the latest one. */
  revisions: defineTable({
    fields: {
      orgId: f.id,
      id: f.id,
      revision: f.integer,
      type: f.oneOf(DOCUMENT_TYPES),
      authorId: f.id,
      /** Tells a repeat from another body under the same id. */
      fingerprint: f.text(),
      /** What a back office is given. */
      item: f.json(z.record(z.string(), z.unknown())),
      position: f.integer,
      receivedAt: f.instant,
      status: f.oneOf(['sent', 'accepted', 'rejected']),
      waitsFor: f.optional(f.oneOf(['backOffice', 'person'])),
      answerFingerprint: f.optional(f.text()),
      error: f.optional(f.text()),
    },
    key: ['orgId', 'id', 'revision'],
    indexes: [['orgId', 'waitsFor', 'position']],
  }),

  /** How far each document has moved its customer's debt. */
  debtMoves: defineTable({
    fields: {
      orgId: f.id,
      documentId: f.id,
      customerId: f.id,
      amount: f.signedMoney,
      /** The part that no figure from the back office has overwritten since. */
      sinceFigure: f.signedMoney,
    },
    key: ['orgId', 'documentId'],
    indexes: [['orgId', 'customerId']],
  }),

  documentNumbers: defineTable({
    fields: { orgId: f.id, type: f.oneOf(DOCUMENT_TYPES), last: f.integer },
    key: ['orgId', 'type'],
  }),
}
