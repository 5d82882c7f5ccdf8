import { z } from 'zod'
import { MAX_LINES } from '../entities/orders'
import { DELIVERY_OUTCOMES, PAYMENT_METHODS, quantityLine } from '../entities/workday'
import { documentBody } from './documentBody'
import { geoValue, idValue, instantValue, positiveMoneyValue, textValue } from './values'

export const paymentBody = documentBody.extend({
  customerId: idValue,
  orderId: idValue.nullish(),
  method: z.enum(PAYMENT_METHODS),
  amount: positiveMoneyValue,
})

export const deliveryBody = documentBody.extend({
  orderId: idValue,
  outcome: z.enum(DELIVERY_OUTCOMES),
  lines: z.array(quantityLine).max(MAX_LINES).nullish(),
  reason: textValue(2000).nullish(),
})

export const visitBody = documentBody.extend({
  customerId: idValue,
  startedAt: instantValue,
  endedAt: instantValue,
  geo: geoValue.nullish(),
  noOrderReason: textValue(2000).nullish(),
})
