import { DOCUMENTS, type UploadReply } from '@sales/domain/protocol/documents'
import { conflict } from '@sales/domain/protocol/refusal'
import type { DocumentDecision } from '@sales/domain/protocol/team'
import { staysOutOfOneC, whoAnswers } from '@sales/domain/rules/routing'
import type { ServerContext } from '../../context'
import type { OrgWriter } from '../../storage/orgWriter'
import type { Member } from '../access/callers'
import { audit } from '../admin/audit'
import { answerDocument, nextDocumentNumber } from '../documents/answer'
import { revisionsOf } from '../documents/revisions'
import { handOver, routingOf } from '../oneC/routing'
import { answersFor, notFound } from './members'

/** The first decision stands: the same one again changes nothing, and the other is a conflict. */
export async function decideDocument(
  server: ServerContext,
  org: OrgWriter,
  manager: Member,
  id: string,
  { decision, note, revision: seen }: DocumentDecision,
): Promise<UploadReply> {
  const [latest] = await revisionsOf(org, id)
  if (!latest || !(await answersFor(org, manager, latest.authorId))) throw notFound('document')

  const { type, revision, waitsFor } = latest
  const status = decision === 'approved' || decision === 'accepted' ? 'accepted' : 'rejected'
  if (seen && seen !== revision) {
    throw conflict('document_revised', 'The document has been changed since you saw it')
  }
  const routing = await routingOf(org)
  const goesToOneC = status === 'accepted' && routing.backOffice === 'oneC' && !staysOutOfOneC(type)
  if (waitsFor === 'backOffice') {
    const waiting = await org.find(DOCUMENTS[type].entity, id)
    const wasApproved = waiting && whoAnswers({ ...waiting, type }, routing) === 'person'
    if (goesToOneC && wasApproved) return { status: 'sent' }
    throw conflict('waits_for_back_office', 'The back office answers this document')
  }
  if (!waitsFor && latest.status !== status) {
    throw conflict('document_decided', `The document is already ${latest.status}`)
  }

  if (waitsFor && goesToOneC) await handOver(org, { id, revision, type }, 'backOffice')
  else if (waitsFor) {
    const answer =
      status === 'accepted'
        ? { backOfficeNumber: await nextDocumentNumber(org, type) }
        : { error: note?.trim() || `Declined by ${manager.name}` }
    await answerDocument(server, org, { id, revision, status, ...answer })
  }
  const row = await org.find(DOCUMENTS[type].entity, id)
  if (!row) throw notFound('document')
  const { backOfficeNumber, error, customerName: name } = row
  if (waitsFor) {
    await audit(org, {
      action: 'document.decide',
      subjectId: id,
      before: { name, type, status: latest.status },
      after: { name, type, status, backOfficeNumber, note },
    })
  }
  return { status: row.status, backOfficeNumber, error }
}
