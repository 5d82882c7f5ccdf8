import { z } from 'zod'
import { MAX_LINES } from '../entities/orders'
import { ENTITIES } from '../entities/registry'
import { quantityLine } from '../entities/workday'
import type { Fields } from '../tables/fields'
import { inputShape } from './inputShape'
import { idValue, textValue } from './values'

export const MAX_EXCHANGE_ROWS = 20_000

// A known row may leave out any field, so what a new row lacks is found when it is stored.
const partialRow = <F extends Fields>(fields: F) => z.object(inputShape(fields)).partial()
const identified = { id: idValue }

const EXCHANGE_ROWS = {
  productGroups: partialRow(ENTITIES.productGroups.fields).extend(identified),
  priceTypes: partialRow(ENTITIES.priceTypes.fields).extend(identified),
  products: partialRow(ENTITIES.products.fields).extend(identified),
  prices: z.object(inputShape(ENTITIES.prices.fields)).omit({ id: true }),
  customers: partialRow(ENTITIES.customers.fields)
    .omit({ agentIds: true, source: true })
    .extend({ ...identified, agentLogins: z.array(textValue(100)).max(1000).nullish() }),
  contracts: partialRow(ENTITIES.contracts.fields).omit({ source: true }).extend(identified),
  specialPrices: partialRow(ENTITIES.specialPrices.fields)
    .omit({ source: true })
    .extend(identified),
  debts: partialRow(ENTITIES.debts.fields).extend(identified),
}

export type ExchangeList = keyof typeof EXCHANGE_ROWS
export type ExchangeRow<List extends ExchangeList> = z.output<(typeof EXCHANGE_ROWS)[List]>

/** Each list comes after those that it refers to. */
export const EXCHANGE_LISTS = Object.keys(EXCHANGE_ROWS) as ExchangeList[]

const lists = Object.fromEntries(
  EXCHANGE_LISTS.map((list) => [list, z.array(EXCHANGE_ROWS[list]).nullish()]),
) as {
  [List in ExchangeList]: z.ZodOptional<z.ZodNullable<z.ZodArray<(typeof EXCHANGE_ROWS)[List]>>>
}

// Strict, so that a misspelt list is refused rather than quietly dropped.
export const exchangeChanges = z.strictObject({
  ...lists,
  deleted: z.partialRecord(z.enum(EXCHANGE_LISTS), z.array(textValue(201)).nullish()).nullish(),
})
export type ExchangeChanges = z.output<typeof exchangeChanges>

const documentResult = z.object({
  id: idValue,
  revision: z.int().min(1),
  status: z.enum(['accepted', 'rejected']),
  backOfficeNumber: textValue(100).nullish(),
  error: textValue(20_000).nullish(),
  forwarderLogin: textValue(100).nullish(),
  invoiced: z.boolean().nullish(),
  lines: z.array(quantityLine).max(MAX_LINES).nullish(),
  customerId: idValue.nullish(),
})
export type DocumentResult = z.output<typeof documentResult>

export const exchangeResults = z.object({
  results: z.array(documentResult).max(MAX_EXCHANGE_ROWS),
  changes: exchangeChanges.nullish(),
})
