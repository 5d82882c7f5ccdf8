import { invalidAt } from '@sales/domain/protocol/refusal'
import { requireEverHeld, type DocumentKind } from '../documents/kind'

export const visitKind: DocumentKind<'visit'> = {
  async examine(org, { author, body: { customerId, startedAt, endedAt } }) {
    await requireEverHeld(org, author, 'customers', customerId)
    if (endedAt < startedAt) throw invalidAt(['endedAt'], 'A visit cannot end before it starts')
    return { fields: { customerId } }
  },
}
