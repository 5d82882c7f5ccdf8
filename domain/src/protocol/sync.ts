import { z } from 'zod'
import { organisation, sessionUser } from './session'
import { idValue, textValue } from './values'

/** The app's form of sync: every entity in one request, from one snapshot, as rows of columns. */
export const pullBody = z.object({
  orgId: idValue,
  /** By stream. A stream is an entity, or one price type's share of the prices. */
  cursors: z.record(textValue(200), textValue(200)).default({}),
  /** The `head` of the last complete pull. If it still stands, nothing is read. */
  head: textValue(200).nullish(),
  /** How much waits in the phone's outbox. */
  unsent: z.int().min(0).max(1_000_000).nullish(),
  limit: z.int().min(1).nullish(),
})
export type PullBody = z.input<typeof pullBody>

const pulledPage = z.object({
  stream: z.string(),
  entity: z.string(),
  columns: z.array(z.string()),
  /** Stored values. The phone's strict tables check them, which is far quicker than a schema. */
  rows: z.custom<unknown[][]>(Array.isArray),
  deleted: z.array(z.string()),
  cursor: z.string(),
  reset: z.boolean(),
})
export type PulledPage = z.output<typeof pulledPage>

export const pullReply = z.object({
  pages: z.array(pulledPage),
  /** Streams for which the phone has a cursor but that have left its scope. */
  dropped: z.array(z.string()),
  /** Null while there is more to pull. */
  head: z.string().nullable(),
  /** Rows still to come after this reply. */
  remaining: z.number(),
  user: sessionUser,
  organisation,
})
export type PullReply = z.output<typeof pullReply>

export const priceStream = (priceTypeId: string) => `prices/${priceTypeId}`

export const priceTypeOfStream = (stream: string): string | null =>
  stream.startsWith(priceStream('')) ? stream.slice(priceStream('').length) : null
