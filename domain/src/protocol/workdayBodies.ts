import { z } from 'zod'
import { MAX_LINES } from '../entities/orders'
import { DELIVERY_OUTCOMES, PAYMENT_METHODS, quantityLine } from '../entities/workday'
import { documentBody } from './documentBody'
import {
  clientIdValue,
  geoValue,
  idValue,
  instantValue,
  moneyValue,
  nameValue,
  positiveMoneyValue,
  signedMoneyValue,
  textValue,
} from './values'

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
  dueTotal: moneyValue.nullish(),
})

export const visitBody = documentBody.extend({
  customerId: idValue,
  startedAt: instantValue,
  endedAt: instantValue,
  geo: geoValue.nullish(),
  noOrderReason: textValue(2000).nullish(),
})

/** Cash that came with a payment which the server refused, and so never stored. */
export const refusedCashBody = z.object({
  orgId: idValue,
  paymentId: clientIdValue,
  customerName: textValue(300),
  amount: positiveMoneyValue,
})

export const handInBody = z.object({
  id: clientIdValue,
  orgId: idValue,
  userId: idValue,
  /** The cash on hand that the manager was shown. */
  expected: signedMoneyValue,
  received: moneyValue,
  writeOffDifference: z.boolean().nullish(),
  note: textValue(2000).nullish(),
})
export type HandIn = z.output<typeof handInBody>

export const writeOffBody = z.object({
  id: clientIdValue,
  orgId: idValue,
  paymentId: idValue,
  note: nameValue(2000),
})
export type WriteOff = z.output<typeof writeOffBody>
