import { z } from 'zod'
import { answer, MAX_QUESTIONS, question } from '../entities/fieldwork'
import { MAX_LINES, pricedLine } from '../entities/orders'
import { documentBody } from './documentBody'
import { clientIdValue, idValue, nameValue } from './values'

export const returnBody = documentBody.extend({
  customerId: idValue,
  orderId: idValue.nullish(),
  lines: z.array(pricedLine).min(1).max(MAX_LINES),
  reason: nameValue(2000),
  photoIds: z.array(clientIdValue).max(100),
})

export const outletReportBody = documentBody.extend({
  customerId: idValue,
  templateId: idValue,
  templateEdition: z.int32().min(1).nullish(),
  answers: z.array(answer).max(MAX_QUESTIONS),
})

export const templateForm = z.object({
  name: nameValue(),
  questions: z
    .array(question)
    .min(1)
    .max(MAX_QUESTIONS)
    .refine(
      (questions) => new Set(questions.map(({ id }) => id)).size === questions.length,
      'Two questions have the same id',
    ),
})
export type TemplateForm = z.output<typeof templateForm>

export const photoReply = z.object({ id: z.string(), stored: z.boolean() })
