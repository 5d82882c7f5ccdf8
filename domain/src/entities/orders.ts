import { z } from 'zod'
import { idValue, moneyValue, quantityValue, textValue } from '../protocol/values'
import * as f from '../tables/fields'
import { defineDocument } from './entity'

export const ORDER_TYPES = ['order', 'presale'] as const
export const MAX_LINES = 2000

export const pricedLine = z.object({ productId: idValue, qty: quantityValue, price: moneyValue })

export const postedOrderLine = pricedLine.extend({
  markCodes: z.array(textValue(300)).max(20_000).nullish(),
})

/** Copied from the product, so that a line stays readable after the product is deleted. */
export const lineLabel = { name: z.string(), unit: z.string().nullable() }

const orderLine = postedOrderLine.extend({
  ...lineLabel,
  /** The server's own figure for the price. */
  expectedPrice: moneyValue.nullish(),
  confirmedQty: z.number().nullish(),
  deliveredQty: z.number().nullish(),
  /** Only in a draft: the price that its author last saw, and what has changed it since. */
  moved: z.object({ from: moneyValue, by: z.enum(['quantity', 'terms']) }).nullish(),
  /** Only in a draft: the customer has no price for it now, so `price` is the last one known. */
  unpriced: z.boolean().nullish(),
})
export type OrderLine = z.output<typeof orderLine>

export const orderEntities = {
  orders: defineDocument({
    visibility: 'sharedDocuments',
    people: ['authorId', 'forwarderId'],
    aliases: { agentId: 'authorId' },
    fields: {
      type: f.orElse(f.oneOf(ORDER_TYPES), 'order'),
      /** Null only in a draft. */
      contractId: f.optional(f.id),
      deliveryDate: f.day,
      lines: f.list(orderLine, MAX_LINES),
      total: f.orElse(f.money, 0),
      comment: f.optional(f.text(2000)),
      forwarderId: f.optional(f.id),
      /** Whether the back office counts the order in the customer's debt. */
      invoiced: f.flag,
      /** Set where the back office confirmed other quantities than were ordered. */
      confirmedTotal: f.optional(f.money),
      /** The value of what was confirmed but not handed over. */
      shortfall: f.orElse(f.money, 0),
      /** Its payments that stand, for a forwarder who sees only their own. */
      paidBy: f.list(z.object({ id: idValue, amount: moneyValue })),
    },
  }),
}
