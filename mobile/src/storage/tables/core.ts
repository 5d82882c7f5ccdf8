import * as f from '@sales/domain/tables/fields'
import { defineTable } from '@sales/domain/tables/table'
import { z } from 'zod'

export const coreTables = {
  cursors: defineTable({ fields: { stream: f.text(), cursor: f.text() }, key: ['stream'] }),

  /** In place of the entity's own table, and a tenth of its size. `ordinal` is the product's. */
  prices: defineTable({
    fields: { priceTypeId: f.id, ordinal: f.integer, price: f.money },
    key: ['priceTypeId', 'ordinal'],
    narrow: true,
  }),

  /** At most one row, there once a pull has run to its end. */
  lastSync: defineTable({
    fields: { id: f.integer, at: f.instant, head: f.optional(f.text()) },
    key: ['id'],
  }),

  /** All that waits to reach the server, oldest first. */
  outbox: defineTable({
    fields: {
      position: f.integer,
      kind: f.text(),
      /** The document, photo or message that the entry carries. */
      refId: f.id,
      payload: f.json(z.custom<object>()),
      /** It waits while an earlier entry has one of these as its `refId`. */
      after: f.list(z.string()),
      /** Entries of one lane go strictly in order. */
      lane: f.text(),
      createdAt: f.instant,
      failures: f.orElse(f.integer, 0),
      retryAt: f.optional(f.instant),
      lastError: f.optional(f.text()),
    },
    key: ['position'],
  }),
}
