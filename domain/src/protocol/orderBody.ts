import { z } from 'zod'
import { MAX_LINES, ORDER_TYPES, postedOrderLine } from '../entities/orders'
import { documentBody } from './documentBody'
import { dayValue, idValue, moneyValue, textValue } from './values'

export const orderBody = documentBody.extend({
  type: z.enum(ORDER_TYPES),
  customerId: idValue,
  contractId: idValue,
  deliveryDate: dayValue,
  lines: z.array(postedOrderLine).min(1).max(MAX_LINES),
  total: moneyValue,
  comment: textValue(2000).nullish(),
})
