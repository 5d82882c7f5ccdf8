import * as f from '@sales/domain/tables/fields'
import { defineTable } from '@sales/domain/tables/table'

export const workdayTables = {
  /** Cash posted on this phone, by payment, until the server's balance is seen to count it. */
  postedCash: defineTable({
    fields: { id: f.id, customerName: f.text(), amount: f.money },
    key: ['id'],
  }),
}
