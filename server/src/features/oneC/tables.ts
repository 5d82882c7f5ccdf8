import { oneCSettings } from '@sales/domain/protocol/oneC'
import * as f from '@sales/domain/tables/fields'
import { defineTable } from '@sales/domain/tables/table'

export const oneCTables = {
  oneCConnections: defineTable({
    fields: {
      orgId: f.id,
      oneCSettings: f.json(oneCSettings),
      sealedPassword: f.text(),
      /** When the base's `$metadata` last held every field that we use. */
      checkedAt: f.instant,
      sendDueAt: f.instant,
      pullDueAt: f.instant,
      pulledAt: f.optional(f.instant),
      sendProblem: f.optional(f.text()),
      pullProblem: f.optional(f.text()),
    },
    key: ['orgId'],
  }),

  /**
   * As JSON text: under a catalogue's name in 1C, its objects as last read; under the name of one
   * of our lists, the rows last made of them.
   */
  oneCCopies: defineTable({
    fields: { orgId: f.id, shelf: f.text(), id: f.text(), copyText: f.text() },
    key: ['orgId', 'shelf', 'id'],
  }),

  /** Orders delivered short, once examined. */
  oneCShortfalls: defineTable({
    fields: {
      orgId: f.id,
      orderId: f.id,
      customerId: f.id,
      /** What 1C still counts in the debt: 0 once it has taken the goods back, or refused to. */
      amount: f.money,
    },
    key: ['orgId', 'orderId'],
  }),
}
