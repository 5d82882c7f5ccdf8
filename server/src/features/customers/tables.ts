import { termFields } from '@sales/domain/entities/customers'
import { EDIT_ACTIONS, EDITED_LIST_NAMES, fieldChange } from '@sales/domain/protocol/customerBody'
import * as f from '@sales/domain/tables/fields'
import { defineTable } from '@sales/domain/tables/table'

export const customersTables = {
  defaultTerms: defineTable({ fields: { orgId: f.id, ...termFields }, key: ['orgId'] }),

  /** Who changed what in a customer, its contracts and its special prices. */
  customerChanges: defineTable({
    fields: {
      orgId: f.id,
      customerId: f.id,
      position: f.integer,
      at: f.instant,
      actorName: f.optional(f.text()),
      list: f.oneOf(EDITED_LIST_NAMES),
      action: f.oneOf(EDIT_ACTIONS),
      subject: f.text(),
      fieldChanges: f.list(fieldChange),
    },
    key: ['orgId', 'customerId', 'position'],
  }),
}
