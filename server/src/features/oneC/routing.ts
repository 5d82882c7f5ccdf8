import { DOCUMENTS, type DocumentType } from '@sales/domain/protocol/documents'
import type { OrgWriter } from '../../storage/orgWriter'
import { precompiled } from '../../storage/statements'

const connectionsOf = precompiled((db, orgId: string) =>
  db.selectFrom('oneCConnections').select('orgId').where('orgId', '=', orgId),
)

/** What `whoAnswers` goes by: the organisation's back office, which may be a connected 1C. */
export async function routingOf({ db, orgId, organisation: { backOffice } }: OrgWriter) {
  const [connection] = await connectionsOf(db, orgId)
  return { backOffice: connection && backOffice === 'external' ? 'oneC' : backOffice } as const
}

export async function handOver(
  org: OrgWriter,
  { id, revision, type }: { id: string; revision: number; type: DocumentType },
  waitsFor: 'backOffice' | 'person',
) {
  await org.patch(DOCUMENTS[type].entity, [{ id, waitsFor }])
  await org.db
    .updateTable('revisions')
    .set({ waitsFor })
    .where('orgId', '=', org.orgId)
    .where('id', '=', id)
    .where('revision', '=', revision)
    .execute()
}
