import { z } from 'zod'
import { inputShape } from '../protocol/inputShape'
import { idValue, nameValue, quantityOrZeroValue, textValue } from '../protocol/values'
import * as f from '../tables/fields'
import { defineDocument, defineEntity } from './entity'

/** Rows that come from a back office are read-only in the app. */
const source = f.orElse(f.oneOf(['backOffice', 'app']), 'backOffice')

export const MAX_CONTACTS = 50

export const customerDetailFields = {
  name: f.name,
  taxId: f.optional(f.text(50)),
  address: f.optional(f.text(500)),
  geo: f.optional(f.geo),
  contacts: f.list(z.object({ name: textValue(200), phone: textValue(50) }), MAX_CONTACTS),
  category: f.optional(f.text(100)),
  /** 1 is Monday. */
  visitDays: f.list(z.int().min(1).max(7), 7),
}

export type CustomerDetails = f.RowOf<typeof customerDetailFields>

/** What a contract sets, and what an organisation gives a new customer by default. */
export const termFields = {
  priceTypeId: f.optional(f.id),
  discountPct: f.orElse(f.percent, 0),
  /** Null is no limit; 0 is no credit. */
  creditLimit: f.optional(f.money),
  paymentTermDays: f.optional(f.field('integer', z.int().min(0).max(3650))),
}
export type Terms = f.RowOf<typeof termFields>

export const correctionFields = {
  /** The customer that a proposal corrects; null where it proposes a new one. */
  correctionOf: f.optional(f.id),
  /** That customer as the author saw it, which tells their changes from anyone else's. */
  detailsBefore: f.optional(f.json(z.object(inputShape(customerDetailFields)))),
}

export const MAX_NOTE_LENGTH = 2000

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
      ...termFields,
      validFrom: f.optional(f.day),
      validTo: f.optional(f.day),
      source,
    },
  }),

  specialPrices: defineEntity({
    visibility: 'customerTerms',
    customer: 'customerId',
    indexes: [['contractId']],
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

  /** Read by everyone who holds the customer. */
  customerNotes: defineEntity({
    visibility: 'customerFile',
    customer: 'customerId',
    fields: {
      id: f.id,
      customerId: f.id,
      authorId: f.id,
      authorName: f.orElse(f.text(), ''),
      text: f.field('text', nameValue(MAX_NOTE_LENGTH)),
      createdAt: f.instant,
    },
  }),

  /** A correction, or an agent's new customer, whose `customerId` is its own id until accepted. */
  customerProposals: defineDocument({
    visibility: 'authorsDocuments',
    fields: { ...customerDetailFields, ...correctionFields },
  }),
}
