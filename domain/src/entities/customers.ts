import { z } from 'zod'
import { idValue, quantityOrZeroValue, textValue } from '../protocol/values'
import * as f from '../tables/fields'
import { defineDocument, defineEntity } from './entity'

/** Rows that come from a back office are read-only in the app. */
const source = f.orElse(f.oneOf(['backOffice', 'app']), 'backOffice')

export const customerDetailFields = {
  name: f.name,
  taxId: f.optional(f.text(50)),
  address: f.optional(f.text(500)),
  geo: f.optional(f.geo),
  contacts: f.list(z.object({ name: textValue(200), phone: textValue(50) }), 50),
  category: f.optional(f.text(100)),
  /** 1 is Monday. */
  visitDays: f.list(z.int().min(1).max(7), 7),
}

export const customerEntities = {
  customers: defineEntity({
    visibility: 'customerFile',
    customer: 'id',
    searched: ['name', 'taxId', 'address', 'contacts'],
    fields: {
      id: f.id,
      ...customerDetailFields,
      debt: f.orElse(f.signedMoney, 0),
      blocked: f.flag,
      blockReason: f.optional(f.text(500)),
      agentIds: f.list(idValue),
      source,
    },
  }),

  contracts: defineEntity({
    visibility: 'customerFile',
    customer: 'customerId',
    searched: ['number'],
    fields: {
      id: f.id,
      customerId: f.id,
      number: f.name,
      priceTypeId: f.optional(f.id),
      discountPct: f.orElse(f.percent, 0),
      /** Null is no limit; 0 is no credit. */
      creditLimit: f.optional(f.money),
      paymentTermDays: f.optional(f.field('integer', z.int().min(0).max(3650))),
      validFrom: f.optional(f.day),
      validTo: f.optional(f.day),
      source,
    },
  }),

  specialPrices: defineEntity({
    visibility: 'customerTerms',
    customer: 'customerId',
    fields: {
      id: f.id,
      customerId: f.id,
      contractId: f.optional(f.id),
      productId: f.optional(f.id),
      groupId: f.optional(f.id),
      price: f.optional(f.money),
      discountPct: f.optional(f.percent),
      minQty: f.optional(f.field('real', quantityOrZeroValue)),
      validFrom: f.optional(f.day),
      validTo: f.optional(f.day),
      source,
    },
  }),

  /** Open invoices. */
  debts: defineEntity({
    visibility: 'customerFile',
    customer: 'customerId',
    fields: {
      id: f.id,
      customerId: f.id,
      number: f.name,
      date: f.day,
      dueDate: f.day,
      amount: f.signedMoney,
    },
  }),

  /** An agent's new customer, whose `customerId` is the document's own id until it is accepted. */
  customerProposals: defineDocument({
    visibility: 'authorsDocuments',
    fields: customerDetailFields,
  }),
}
