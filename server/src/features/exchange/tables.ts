import * as f from '@sales/domain/tables/fields'
import { defineTable } from '@sales/domain/tables/table'

export const exchangeTables = {
  exchangeKeys: defineTable({
    fields: { orgId: f.id, keyHash: f.text(), createdAt: f.instant },
    key: ['orgId'],
    unique: [['keyHash']],
  }),
}
