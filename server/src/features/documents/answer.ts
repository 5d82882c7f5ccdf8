import { DOCUMENTS, type DocumentType } from '@sales/domain/protocol/documents'
import type { DocumentResult } from '@sales/domain/protocol/exchange'
import { isAccepted, takesAnswer } from '@sales/domain/rules/lifecycle'
import type { ServerContext } from '../../context'
import type { OrgWriter } from '../../storage/orgWriter'
import { setDebtEffect, undoDebtEffect } from './debt'
import { kindOf } from './kind'
import { fingerprintOf, revisionsOf } from './revisions'

const MAX_ERROR_LENGTH = 2000

/** The one place where a document is accepted or rejected, whoever says so. */
export async function answerDocument(
  server: ServerContext,
  org: OrgWriter,
  result: DocumentResult,
): Promise<'applied' | 'unchanged' | 'unknown'> {
  const [latest] = await revisionsOf(org, result.id)
  if (!latest || result.revision > latest.revision) return 'unknown'
  const answerFingerprint = fingerprintOf(result)
  if (result.revision < latest.revision || answerFingerprint === latest.answerFingerprint) {
    return 'unchanged'
  }
  const { entity } = DOCUMENTS[latest.type]
  const kind = kindOf(server, latest.type)
  const row = await org.find(entity, result.id)
  if (!row || !kind) return 'unknown'

  const accepted = result.status === 'accepted'
  const isAmendment = accepted && isAccepted(row.status) && kind.amendable
  const isAnswer =
    takesAnswer(row.status, result.status) && (row.status === 'sent' || kind.cancellable)
  if (!isAmendment && !isAnswer) return 'unchanged'

  const error = accepted ? null : (result.error?.slice(0, MAX_ERROR_LENGTH) ?? null)
  const answered = {
    ...row,
    status: isAmendment ? row.status : result.status,
    backOfficeNumber: result.backOfficeNumber ?? row.backOfficeNumber,
    waitsFor: null,
    error,
  }
  const settled = Object.assign(answered, await kind.onAnswer?.(org, answered, result))
  await org.amend(entity, row, settled)
  await org.db
    .updateTable('revisions')
    .set({ status: result.status, waitsFor: null, answerFingerprint, error })
    .where('orgId', '=', org.orgId)
    .where('id', '=', result.id)
    .where('revision', '=', result.revision)
    .execute()
  if (!accepted) await undoDebtEffect(org, settled)
  else if (kind.debtEffect) await setDebtEffect(org, settled, kind.debtEffect(settled))
  return 'applied'
}

const NUMBER_PREFIXES: Record<DocumentType, string> = {
  order: 'O',
  payment: 'P',
  return: 'R',
  'outlet-report': 'S',
  delivery: 'D',
  visit: 'V',
  customer: 'C',
}

/** For a document that is accepted here, with no back office to number it. */
export async function nextDocumentNumber(org: OrgWriter, type: DocumentType): Promise<string> {
  const { last } = await org.db
    .insertInto('documentNumbers')
    .values({ orgId: org.orgId, type, last: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['orgId', 'type'])
        .doUpdateSet((eb) => ({ last: eb('documentNumbers.last', '+', 1) })),
    )
    .returning('last')
    .executeTakeFirstOrThrow()
  return `${NUMBER_PREFIXES[type]}-${String(last).padStart(6, '0')}`
}
