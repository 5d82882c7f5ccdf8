import { noteBody } from '@sales/domain/protocol/customerBody'
import { parseOrRefuse } from '@sales/domain/protocol/refusal'

import { enqueue, enqueueRequest } from '../outbox'
import { inTransaction, type Workspace } from '../workspace'

export async function addNote(workspace: Workspace, customerId: string, text: string) {
  const { me, organisation, newId, now } = workspace
  const note = { id: newId(), customerId, text: text.trim(), createdAt: now().toISOString() }
  const payload = parseOrRefuse(noteBody, { ...note, orgId: organisation.id })
  await inTransaction(workspace, async (inner) => {
    await inner.db
      .insertInto('customerNotes')
      .values({ ...note, authorId: me.id, authorName: me.name, origin: 'phone' })
      .execute()
    await enqueue(inner, { kind: 'customerNote', refId: note.id, payload })
  })
  return note.id
}

/** The note may have arrived although its reply did not, so the server is always told. */
export function removeNote(workspace: Workspace, id: string): Promise<void> {
  return inTransaction(workspace, async (inner) => {
    await inner.db.deleteFrom('customerNotes').where('id', '=', id).execute()
    await inner.db
      .deleteFrom('outbox')
      .where('kind', '=', 'customerNote')
      .where('refId', '=', id)
      .execute()
    await enqueueRequest(inner, id, { path: `/customer-notes/${id}/remove`, body: {} })
  })
}
