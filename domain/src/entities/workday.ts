import { z } from 'zod'
import { idValue, quantityOrZeroValue } from '../protocol/values'
import * as f from '../tables/fields'
import { defineDocument } from './entity'
import { MAX_LINES } from './orders'

export const PAYMENT_METHODS = ['cashRegister', 'nonCash', 'bankTransfer'] as const
export const DELIVERY_OUTCOMES = ['delivered', 'failed'] as const

export const quantityLine = z.object({ productId: idValue, qty: quantityOrZeroValue })

export const workdayEntities = {
  payments: defineDocument({
    visibility: 'sharedDocuments',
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
      lines: f.list(quantityLine, MAX_LINES),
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
}
