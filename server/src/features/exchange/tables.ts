import { ENTITIES } from '@sales/domain/entities/registry'
import * as f from '@sales/domain/tables/fields'
import { defineTable } from '@sales/domain/tables/table'

export const exchangeTables = {
  /** With no back office: every invoice at its full amount, paid or not. `debts` shows the open ones. */
  invoiceLedger: defineTable({
    fields: { orgId: f.id, ...ENTITIES.debts.fields, openAmount: f.signedMoney },
    key: ['orgId', 'id'],
    indexes: [['orgId', 'customerId']],
  }),

  exchangeKeys: defineTable({
    fields: { orgId: f.id, keyHash: f.text(), createdAt: f.instant },
    key: ['orgId'],
    unique: [['keyHash']],
  }),
}
