import { DOCUMENT_TYPES, DOCUMENTS } from '@sales/domain/protocol/documents'

import { countUnsent } from '../../storage/outbox'
import { Shelf } from '../../storage/shelf'
import type { Session } from './session'

/** What signing out would leave on this device, in all of the user's organisations. */
export async function countLeftBehind({ device, state }: Session) {
  const { profile } = state.getState()
  const left = { unsent: 0, drafts: 0 }
  if (!profile) return left
  for (const organisation of profile.organisations) {
    const owner = { userId: profile.user.id, orgId: organisation.id }
    const { db } = await Shelf.open(device.file, device.preferences, owner)
    left.unsent += await countUnsent({ ...device, db, me: profile.user, organisation })
    for (const type of DOCUMENT_TYPES) {
      const drafts = db
        .selectFrom(DOCUMENTS[type].entity)
        .select('id')
        .where('status', '=', 'draft')
      left.drafts += (await drafts.execute()).length
    }
  }
  return left
}
