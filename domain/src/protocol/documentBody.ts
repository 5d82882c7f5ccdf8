import { z } from 'zod'
import { clientIdValue, idValue, instantValue } from './values'

export const MAX_DOCUMENT_BYTES = 5 * 1024 * 1024

/** What every uploaded document has. Each type's body extends it. */
export const documentBody = z.object({
  id: clientIdValue,
  revision: z.int().min(1).max(1_000_000),
  orgId: idValue,
  createdAt: instantValue,
  postedAt: instantValue,
})
