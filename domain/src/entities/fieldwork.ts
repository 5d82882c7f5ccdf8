import { z } from 'zod'
import { clientIdValue, idValue, moneyValue, nameValue } from '../protocol/values'
import * as f from '../tables/fields'
import { defineDocument, defineEntity } from './entity'
import { lineLabel, MAX_LINES, pricedLine } from './orders'

export const QUESTION_KINDS = ['text', 'number', 'bool', 'photo', 'stockCount'] as const

const question = z.object({
  id: idValue,
  text: nameValue(500),
  kind: z.enum(QUESTION_KINDS),
  required: z.boolean(),
})

export const answer = z.object({ questionId: idValue, value: z.json() })

export const fieldworkEntities = {
  returns: defineDocument({
    visibility: 'sharedDocuments',
    fields: {
      lines: f.list(
        pricedLine.extend({ ...lineLabel, expectedPrice: moneyValue.nullish() }),
        MAX_LINES,
      ),
      total: f.orElse(f.money, 0),
      reason: f.optional(f.text(2000)),
      photoIds: f.list(clientIdValue),
    },
  }),

  outletReports: defineDocument({
    visibility: 'authorsDocuments',
    fields: { templateId: f.id, answers: f.list(answer) },
  }),

  surveyTemplates: defineEntity({
    visibility: 'everyone',
    fields: { id: f.id, name: f.name, questions: f.list(question, 200) },
  }),
}
