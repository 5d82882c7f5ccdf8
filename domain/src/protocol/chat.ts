import { z } from 'zod'
import { DOCUMENT_TYPES } from './documents'
import { clientIdValue, idValue, textValue } from './values'

export const MAX_MESSAGE_LENGTH = 4000

/** A card carries only an id, so each reader sees of its subject what their own scope holds. */
const subject = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['customer', 'product']), id: idValue }),
  z.object({ kind: z.literal('document'), type: z.enum(DOCUMENT_TYPES), id: idValue }),
])
export type Subject = z.output<typeof subject>

const attachment = z.discriminatedUnion('kind', [
  ...subject.options,
  z.object({ kind: z.literal('photo'), id: clientIdValue }),
])

export const messageBody = z
  .object({
    id: idValue,
    threadId: idValue,
    // An emoji is one character but two of a string's units.
    text: textValue(2 * MAX_MESSAGE_LENGTH).refine(
      (text) => [...text].length <= MAX_MESSAGE_LENGTH,
      `A message holds at most ${MAX_MESSAGE_LENGTH} characters`,
    ),
    attachment: attachment.nullish(),
    replyToId: idValue.nullish(),
    announcementId: idValue.nullish(),
  })
  .refine(({ text, attachment }) => !!attachment || text.trim() !== '', {
    path: ['text'],
    message: 'Cannot be empty',
  })
export type MessageBody = z.output<typeof messageBody>

export const readBody = z.object({ threadId: idValue, upToSeq: z.int().min(0) })
export type ReadBody = z.output<typeof readBody>

export const readEvent = readBody.extend({ userId: idValue })
export const typingBody = z.object({ threadId: idValue })
export const presenceReply = z.object({ online: z.array(z.string()) })
