import type { DocumentRow } from '@sales/domain/entities/entity'
import {
  DOCUMENTS,
  EARLIER_REVISION_WAITS,
  NEVER_HELD,
  uploadReply,
} from '@sales/domain/protocol/documents'
import { Refusal } from '@sales/domain/protocol/refusal'
import { addMs } from '@sales/domain/rules/calendar'
import { RESTORE_WAIT_MS } from '@sales/domain/rules/lifecycle'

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

/** What a restored server lacks, and may soon have again. Null if the refusal is final. */
function reasonToWait({ now }: Workspace, { createdAt }: OutboxEntry, error: unknown) {
  const reason = error instanceof Refusal ? error.details?.reason : undefined
  // Shown as rejected, it would be posted once more, though the back office may have accepted it.
  if (reason === EARLIER_REVISION_WAITS) {
    return 'The earlier version of this document still waits for its answer'
  }
  if (reason === NEVER_HELD && createdAt > addMs(now(), -RESTORE_WAIT_MS)) {
    return 'It waits for its customer or order to be assigned to you again'
  }
  return null
}

export const documentUploads: PhoneFeature = {
  outbox: {
    document: {
      async send(connected, entry) {
        const { type, body } = entry.payload as QueuedDocument
        const { status, error } = await connected.api
          .post(`/documents/${type}`, body, uploadReply)
          .catch((refusal: unknown) => {
            const reason = reasonToWait(connected, entry, refusal)
            throw reason ? new Error(reason) : refusal
          })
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
