import type { DocumentRow } from '@sales/domain/entities/entity'
import {
  DOCUMENTS,
  EARLIER_REVISION_WAITS,
  NOT_BACK_YET,
  uploadReply,
} from '@sales/domain/protocol/documents'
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
 * By their reasons, the refusals of a restored server that lacks what came before. Shown as rejected,
 * the document would be posted once more, though the back office may have accepted it already.
 */
const WAITS = new Map<unknown, string>([
  [EARLIER_REVISION_WAITS, 'The earlier version of this document still waits for its answer'],
  [NOT_BACK_YET, 'It waits for its customer or order to be assigned to you again'],
])

function waitIfAhead(error: unknown): never {
  const wait = error instanceof Refusal && WAITS.get(error.details?.reason)
  throw wait ? new Error(wait) : error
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
