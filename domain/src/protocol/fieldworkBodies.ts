import { z } from 'zod'
import { answer } from '../entities/fieldwork'
import { MAX_LINES, pricedLine } from '../entities/orders'
import { documentBody } from './documentBody'
import { clientIdValue, idValue, nameValue } from './values'

export const returnBody = documentBody.extend({
  customerId: idValue,
  lines: z.array(pricedLine).min(1).max(MAX_LINES),
  reason: nameValue(2000),
  photoIds: z.array(clientIdValue).max(100),
})

export const outletReportBody = documentBody.extend({
  customerId: idValue,
  templateId: idValue,
  answers: z.array(answer).max(200),
})
