import { invalidAt, Refusal } from '@sales/domain/protocol/refusal'
import type { FastifyBaseLogger } from 'fastify'
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod'

/** Whatever went wrong, as the one shape of refusal that clients know. */
export function toRefusal(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) return error
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation
    const steps = issue?.instancePath.split('/').filter(Boolean) ?? []
    const path = steps.map((step) => (/^\d+$/.test(step) ? Number(step) : step))
    return invalidAt(path, issue?.message ?? error.message)
  }
  if (error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500) {
    const code = { 404: 'not_found', 413: 'too_large', 429: 'rate_limited' }[
      Number(error.statusCode)
    ]
    return new Refusal(code ?? 'invalid', error.message)
  }
  log.error({ err: error }, 'request failed')
  return new Refusal('internal', 'The server could not do this. Try again later')
}
