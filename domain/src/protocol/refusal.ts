import { z } from 'zod'

/** Codes with a status of their own. `invalid` and every business rule's code is a 422. */
const STATUS_BY_CODE: Record<string, number> = {
  unauthorized: 401,
  invalid_credentials: 401,
  wrong_code: 401,
  forbidden: 403,
  device_not_registered: 403,
  subscription_inactive: 403,
  not_found: 404,
  conflict: 409,
  messenger_not_linked: 409,
  too_large: 413,
  app_too_old: 426,
  locked: 429,
  rate_limited: 429,
  internal: 500,
  messenger_unavailable: 503,
}

export const refusalReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  }),
})
export type RefusalReply = z.output<typeof refusalReply>

/** The server's considered "no": thrown by its features, and again by the app's client. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** Facts for a client that words the refusal itself, such as the `field` at fault. */
    readonly details?: Record<string, unknown>,
    /** A client gives the one that it got, as a newer server may have codes unknown to it. */
    readonly status = STATUS_BY_CODE[code] ?? 422,
  ) {
    super(message)
  }

  toReply(): RefusalReply {
    return { error: { code: this.code, message: this.message, details: this.details } }
  }

  /** Whether the same request may succeed later, so that queued work must stay queued. */
  get isTemporary(): boolean {
    return (
      this.status >= 500 || [401, 408, 426, 429].includes(this.status) || this.concernsOrganisation
    )
  }

  /** The organisation has lapsed or is no longer the caller's: no fault of the request's own. */
  get concernsOrganisation(): boolean {
    return this.code === 'subscription_inactive' || this.details?.subject === 'organisation'
  }
}

/** `reason` tells the app which of its texts explains it. */
export const conflict = (reason: string, message: string) =>
  new Refusal('conflict', message, { reason })

/** Names the place of a fault as a program would write it: `lines[2].qty`. */
export function invalidAt(path: readonly PropertyKey[], problem: string): Refusal {
  const field = path
    .map((step) => (typeof step === 'number' ? `[${step}]` : `.${String(step)}`))
    .join('')
    .replace(/^\./, '')
  return new Refusal('invalid', field ? `${field}: ${problem}` : problem, { field, path, problem })
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const [issue] = result.error.issues
  throw invalidAt(issue?.path ?? [], issue?.message ?? 'Invalid input')
}
