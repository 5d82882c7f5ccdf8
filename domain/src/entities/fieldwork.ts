import { z } from 'zod'
import {
  clientIdValue,
  idValue,
  moneyValue,
  nameValue,
  quantityOrZeroValue,
  textValue,
} from '../protocol/values'
import * as f from '../tables/fields'
import { defineDocument, defineEntity } from './entity'
import { lineLabel, MAX_LINES, pricedLine } from './orders'

export const QUESTION_KINDS = ['text', 'number', 'bool', 'photo', 'stockCount'] as const
export const MAX_QUESTIONS = 200
export const MAX_QUESTION_LENGTH = 500
export const MAX_ANSWER_LENGTH = 2000
/** For a return, and for each photo question of a report. */
export const MAX_PHOTOS = 10

export const question = z.object({
  id: idValue,
  text: nameValue(MAX_QUESTION_LENGTH),
  kind: z.enum(QUESTION_KINDS),
  required: z.boolean(),
})
export type Question = z.output<typeof question>

const countedLine = z.object({
  productId: idValue,
  qty: quantityOrZeroValue,
  name: textValue(300).nullish(),
  unit: textValue(100).nullish(),
  /** The marked units that were scanned, so that none is counted twice. */
  markCodes: z.array(textValue(300)).max(20_000).nullish(),
})
export type CountedLine = z.output<typeof countedLine>

/** What answers each kind of question. */
export const ANSWER_VALUES = {
  text: textValue(MAX_ANSWER_LENGTH),
  number: z.number(),
  bool: z.boolean(),
  photo: z.array(clientIdValue).max(MAX_PHOTOS),
  stockCount: z.array(countedLine).max(MAX_LINES),
} as const satisfies Record<Question['kind'], z.ZodType>

export const answer = z.object({
  questionId: idValue,
  value: z.union(Object.values(ANSWER_VALUES)).nullable(),
})
export type Answer = z.output<typeof answer>

const returnLine = pricedLine.extend({ ...lineLabel, expectedPrice: moneyValue.nullish() })
export type ReturnLine = z.output<typeof returnLine>

export const fieldworkEntities = {
  returns: defineDocument({
    visibility: 'sharedDocuments',
    fields: {
      /** The order whose prices it takes, where it was made from one. */
      orderId: f.optional(f.id),
      lines: f.list(returnLine, MAX_LINES),
      total: f.orElse(f.money, 0),
      reason: f.optional(f.text(2000)),
      photoIds: f.list(clientIdValue),
    },
  }),

  outletReports: defineDocument({
    visibility: 'authorsDocuments',
    fields: {
      templateId: f.id,
      /** The template is copied as it was answered, so that editing it changes no report. */
      templateEdition: f.optional(f.integer),
      templateName: f.orElse(f.text(), ''),
      questions: f.list(question, MAX_QUESTIONS),
      answers: f.list(answer),
      /** Those of all its answers. */
      photoIds: f.list(clientIdValue, MAX_QUESTIONS * MAX_PHOTOS),
      reviewedAt: f.optional(f.instant),
      reviewerName: f.optional(f.text()),
    },
  }),

  surveyTemplates: defineEntity({
    visibility: 'everyone',
    fields: {
      id: f.id,
      name: f.name,
      edition: f.orElse(f.integer, 1),
      questions: f.list(question, MAX_QUESTIONS),
    },
  }),
}
