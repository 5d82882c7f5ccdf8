import * as f from '@sales/domain/tables/fields'
import { defineTable } from '@sales/domain/tables/table'
import { z } from 'zod'

export const orderTables = {
  /** What prices and terms were until they were replaced, kept for 30 days. */
  replacedTerms: defineTable({
    fields: {
      orgId: f.id,
      /** The product of a product or a price; the customer of a contract or a special price. */
      subjectId: f.id,
      entity: f.oneOf(['products', 'prices', 'contracts', 'specialPrices']),
      id: f.text(201),
      replacedAt: f.instant,
      /** Null where there was no such row until then. */
      replacedRow: f.optional(f.json(z.custom<object>())),
    },
    key: ['orgId', 'subjectId', 'entity', 'id', 'replacedAt'],
  }),
}
