import { organisationSettings } from '@sales/domain/protocol/session'
import * as f from '@sales/domain/tables/fields'
import { defineTable } from '@sales/domain/tables/table'

export const coreTables = {
  organisations: defineTable({
    fields: {
      id: f.id,
      name: f.name,
      timeZone: f.text(),
      currency: f.text(),
      backOffice: f.orElse(f.oneOf(organisationSettings.shape.backOffice.options), 'external'),
      cashFreesCredit: f.flag,
      subscriptionActive: f.orElse(f.flag, true),
    },
    key: ['id'],
  }),

  /**
   * The last change number given out. A writer locks this row first, so numbers become visible in
   * order and a cursor never passes a change that is yet to commit. A new `epoch` voids all cursors.
   */
  counters: defineTable({
    fields: {
      orgId: f.id,
      lane: f.oneOf(['main', 'chat']),
      head: f.integer,
      epoch: f.text(),
      restoredAt: f.optional(f.instant),
    },
    key: ['orgId', 'lane'],
  }),

  /**
   * What each user holds or once held, and when that last changed. The audience `*` lists only
   * deletions: those who see a whole entity read its live rows from its own table.
   */
  feed: defineTable({
    fields: {
      orgId: f.id,
      entity: f.text(),
      id: f.text(),
      audience: f.id,
      seq: f.integer,
      gone: f.flag,
      priceTypeId: f.optional(f.id),
    },
    key: ['orgId', 'entity', 'id', 'audience'],
    indexes: [['orgId', 'audience', 'entity', 'seq', 'gone']],
    narrow: true,
  }),

  secrets: defineTable({ fields: { name: f.text(), secret: f.text() }, key: ['name'] }),

  jobRuns: defineTable({ fields: { name: f.text(), dueAt: f.instant }, key: ['name'] }),
}
