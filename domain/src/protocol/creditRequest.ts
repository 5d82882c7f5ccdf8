import { z } from 'zod'
import { requestedLine } from '../entities/chat'
import { MAX_LINES } from '../entities/orders'
import { clientIdValue, idValue, moneyValue, textValue } from './values'

export const MAX_NOTE_LENGTH = 2000

const note = textValue(MAX_NOTE_LENGTH).nullish()

export const creditRequestBody = z.object({
  id: clientIdValue,
  orgId: idValue,
  orderId: clientIdValue,
  customerId: idValue,
  contractId: idValue,
  total: moneyValue,
  note,
  /** The order is still a draft on its author's phone, so the manager sees only this copy. */
  lines: z.array(requestedLine).max(MAX_LINES).optional(),
})
export type CreditRequestBody = z.output<typeof creditRequestBody>

export const creditDecisionBody = z.object({ decision: z.enum(['approved', 'declined']), note })
export type CreditDecision = z.output<typeof creditDecisionBody>

/** The id of the message that carries a request's card, the same on the phone and the server. */
export const creditMessageId = (requestId: string) => `credit:${requestId}`
