import { z } from 'zod'
import { idValue, quantityOrZeroValue } from '../protocol/values'
import * as f from '../tables/fields'
import { defineDocument, defineEntity } from './entity'
import { lineLabel, MAX_LINES } from './orders'

export const PAYMENT_METHODS = ['cashRegister', 'nonCash', 'bankTransfer'] as const
export const DELIVERY_OUTCOMES = ['delivered', 'failed'] as const

export const quantityLine = z.object({ productId: idValue, qty: quantityOrZeroValue })

const deliveredLine = quantityLine.extend({ ...lineLabel, dueQty: z.number() })
export type DeliveredLine = z.output<typeof deliveredLine>

export const workdayEntities = {
  payments: defineDocument({
    visibility: 'sharedDocuments',
    indexes: [['orderId']],
    fields: {
      orderId: f.optional(f.id),
      method: f.orElse(f.oneOf(PAYMENT_METHODS), 'cashRegister'),
      amount: f.orElse(f.money, 0),
      receiptPrinted: f.flag,
    },
  }),

  deliveries: defineDocument({
    visibility: 'authorsDocuments',
    indexes: [['orderId']],
    fields: {
      orderId: f.id,
      outcome: f.oneOf(DELIVERY_OUTCOMES),
      lines: f.list(deliveredLine, MAX_LINES),
      /** The value of what was handed over. */
      total: f.orElse(f.money, 0),
      /** The order's value as the forwarder saw it, which tells whether it has changed since. */
      dueTotal: f.optional(f.money),
      reason: f.optional(f.text(2000)),
    },
  }),

  visits: defineDocument({
    visibility: 'sharedDocuments',
    fields: {
      startedAt: f.instant,
      endedAt: f.optional(f.instant),
      geo: f.optional(f.geo),
      noOrderReason: f.optional(f.text(2000)),
    },
  }),

  /** The cash that came with one payment, through all of its revisions. It has the payment's id. */
  cashTakings: defineEntity({
    visibility: 'personal',
    people: ['userId'],
    indexes: [['userId', 'countedAt']],
    fields: {
      id: f.id,
      userId: f.id,
      customerName: f.orElse(f.text(), ''),
      /** When `held` last rose. */
      countedAt: f.instant,
      /** The most that any revision named. */
      taken: f.money,
      /** What is counted in its author's balance: `taken`, until a write-off. */
      held: f.money,
      /** The part that the payment still accounts for: none once it is rejected. */
      backed: f.money,
    },
  }),

  /** A running total under its user's id, so that it needs none of the documents behind it. */
  cashBalances: defineEntity({
    visibility: 'personal',
    people: ['id'],
    fields: {
      id: f.id,
      onHand: f.orElse(f.signedMoney, 0),
      /** The last settlement that left nothing owing. */
      clearedAt: f.optional(f.instant),
    },
  }),

  /** A manager's hand-in or, where it names a payment, write-off. */
  cashSettlements: defineEntity({
    visibility: 'personal',
    people: ['userId'],
    indexes: [['userId', 'at']],
    fields: {
      id: f.id,
      userId: f.id,
      managerName: f.text(),
      at: f.instant,
      paymentId: f.optional(f.id),
      expected: f.signedMoney,
      received: f.money,
      /** Negative where a surplus was closed. */
      writtenOff: f.signedMoney,
      note: f.optional(f.text(2000)),
    },
  }),
}
