import { DOCUMENTS } from '@sales/domain/protocol/documents'
import { whoAnswers } from '@sales/domain/rules/routing'
import type { ServerContext } from '../../../context'
import { answerDocument, nextDocumentNumber } from '../../documents/answer'
import { handOver, routingOf } from '../../oneC/routing'

/** After a switch of `backOffice`, hands each waiting document to whoever answers it now. */
export async function rerouteWaitingDocuments(server: ServerContext, orgId: string) {
  const waiting = await server.db
    .selectFrom('revisions')
    .select(['id', 'revision', 'type'])
    .where('orgId', '=', orgId)
    .where('waitsFor', 'is not', null)
    .orderBy('position')
    .execute()
  for (const { id, revision, type } of waiting) {
    await server.store.write(orgId, async (org) => {
      const { entity } = DOCUMENTS[type]
      const row = await org.find(entity, id)
      if (!row?.waitsFor || row.revision !== revision) return
      const waitsFor = whoAnswers({ ...row, type }, await routingOf(org))
      if (waitsFor === 'server') {
        const backOfficeNumber = await nextDocumentNumber(org, type)
        await answerDocument(server, org, { id, revision, status: 'accepted', backOfficeNumber })
        return
      }
      await handOver(org, { id, revision, type }, waitsFor)
    })
  }
}

/** Finishes a switch to no back office that was interrupted. */
export async function rerouteStrandedDocuments(server: ServerContext) {
  const stranded = await server.db
    .selectFrom('organisations')
    .select('id')
    .where('backOffice', '=', 'none')
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('revisions')
          .select('revision')
          .whereRef('orgId', '=', 'organisations.id')
          .where('waitsFor', '=', 'backOffice'),
      ),
    )
    .execute()
  for (const { id } of stranded) await rerouteWaitingDocuments(server, id)
}
