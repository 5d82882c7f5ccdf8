import { z } from 'zod'
import { textValue } from '../protocol/values'
import { MAX_QUANTITY, type Money } from '../rules/money'
import * as f from '../tables/fields'
import { defineEntity } from './entity'

export const priceId = (price: { productId: string; priceTypeId: string }) =>
  `${price.productId}:${price.priceTypeId}`

export function priceRow(given: { productId: string; priceTypeId: string; price: Money }) {
  const { productId, priceTypeId, price } = given
  return { id: priceId(given), productId, priceTypeId, price }
}

export const catalogueEntities = {
  productGroups: defineEntity({
    visibility: 'everyone',
    fields: { id: f.id, name: f.name },
  }),

  products: defineEntity({
    visibility: 'everyone',
    restricted: { basePrice: 'seePrices' },
    searched: ['name', 'sku', 'barcodes'],
    fields: {
      id: f.id,
      name: f.name,
      sku: f.optional(f.text(100)),
      unit: f.optional(f.text(100)),
      groupId: f.optional(f.id),
      barcodes: f.list(textValue(200), 200),
      photoUrls: f.list(textValue(2000), 100),
      stockQty: f.orElse(f.field('real', z.number().min(-MAX_QUANTITY).max(MAX_QUANTITY)), 0),
      basePrice: f.optional(f.money),
      isMarked: f.flag,
    },
  }),

  priceTypes: defineEntity({
    visibility: 'prices',
    priceType: 'id',
    fields: { id: f.id, name: f.name },
  }),

  prices: defineEntity({
    visibility: 'prices',
    priceType: 'priceTypeId',
    fields: { id: f.text(201), productId: f.id, priceTypeId: f.id, price: f.money },
  }),
}
