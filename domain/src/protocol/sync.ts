import { z } from 'zod'
import { organisation, sessionUser } from './session'
import { idValue, textValue } from './values'

/** The app's form of sync: every entity in one request, from one snapshot, by column. */
export const pullBody = z.object({
  orgId: idValue,
  /** By stream. A stream is an entity, or one price type's share of the prices. */
  cursors: z.record(textValue(200), textValue(200)).default({}),
  /** The `head` of the last complete pull. If it still stands, nothing is read. */
  head: textValue(200).nullish(),
  /** How much waits in the phone's outbox. */
  unsent: z.int().min(0).max(1_000_000).nullish(),
  limit: z.int().min(1).nullish(),
  countRemaining: z.boolean().nullish(),
})
export type PullBody = z.input<typeof pullBody>

const pulledPage = z.object({
  stream: z.string(),
  entity: z.string(),
  /**
   * Stored values by column, since like beside like compresses best. The phone's strict tables
   * check them, which is far quicker than a schema.
   */
  columns: z.record(z.string(), z.custom<unknown[]>(Array.isArray)),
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
  /** Rows still to come after this reply, where the request asked for a count. */
  remaining: z.number(),
  user: sessionUser,
  organisation,
})
export type PullReply = z.output<typeof pullReply>

export const priceStream = (priceTypeId: string) => `prices/${priceTypeId}`

export const priceTypeOfStream = (stream: string): string | null =>
  stream.startsWith(priceStream('')) ? stream.slice(priceStream('').length) : null

/**
 * Products carry an ordinal, and a price is just that ordinal and an amount: a product's id would
 * be nine tenths of it. Ordinals travel as steps from one to the next, which compress to nothing.
 */
export function ordinalsToSteps(ordinals: readonly number[]): number[] {
  return ordinals.map((ordinal, index) => ordinal - (ordinals[index - 1] ?? 0))
}

export function stepsToOrdinals(steps: readonly unknown[]): number[] {
  let ordinal = 0
  return steps.map((step) => (ordinal += Number(step)))
}

export const rowCountOf = ({ columns }: PulledPage) => Object.values(columns)[0]?.length ?? 0
