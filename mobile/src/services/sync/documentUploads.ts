import type { DocumentRow } from '@sales/domain/entities/entity'
import { DOCUMENTS, EARLIER_REVISION_WAITS, uploadReply } from '@sales/domain/protocol/documents'
import { Refusal } from '@sales/domain/protocol/refusal'

import type { QueuedDocument } from '../../storage/documents'
import type { OutboxEntry, QueuedRequest } from '../../storage/outbox'
import { anyDocument } from '../../storage/schema'
import type { Workspace } from '../../storage/workspace'
import { anyReply } from '../api/serverClient'
import type { PhoneFeature } from './phoneFeature'

/** Leaves the row alone if a pull has brought later news, or its author has edited it since. */
async function settle(
  { db }: Workspace,
  { payload }: OutboxEntry,
  outcome: Partial<DocumentRow> & { origin?: 'server' },
) {
  const { type, body } = payload as QueuedDocument
  await anyDocument(db)
    .updateTable(DOCUMENTS[type].entity)
    .set(outcome)
    .where('id', '=', body.id)
    .where('revision', '=', body.revision)
    .where('status', '=', 'queued')
    .execute()
}

/**
 * A restored server may hold the revision before this one, unanswered. Showing this one as rejected
 * would have its author post, once more, what the back office may have accepted already.
 */
function waitIfAhead(error: unknown): never {
  const isAhead = error instanceof Refusal && error.details?.reason === EARLIER_REVISION_WAITS
  throw isAhead
    ? new Error('The earlier version of this document still waits for its answer')
    : error
}

export const documentUploads: PhoneFeature = {
  outbox: {
    document: {
      async send(connected, entry) {
        const { type, body } = entry.payload as QueuedDocument
        const { status, error } = await connected.api
          .post(`/documents/${type}`, body, uploadReply)
          .catch(waitIfAhead)
        // An acceptance is left to the pull, which brings the customer's new debt along with it.
        const outcome = status === 'rejected' ? { status, error } : ({ status: 'sent' } as const)
        await settle(connected, entry, { ...outcome, origin: 'server' })
      },
      refused: (workspace, entry, { code, message }) =>
        settle(workspace, entry, { status: 'rejected', error: message, errorCode: code }),
    },

    request: {
      async send({ api, organisation }, { payload }) {
        const { path, body } = payload as QueuedRequest
        await api.post(path, { ...body, orgId: organisation.id }, anyReply)
      },
    },
  },
}
