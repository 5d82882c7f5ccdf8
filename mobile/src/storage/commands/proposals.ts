import type { CustomerDetails } from '@sales/domain/entities/customers'
import { Refusal } from '@sales/domain/protocol/refusal'
import { changedDetails, tidyDetails, withDetails } from '@sales/domain/rules/proposals'

import { createDraft, findDocument, postDocument, updateDraft } from '../documents'
import { inTransaction, type Workspace } from '../workspace'

export interface ProposalDraft {
  id: string
  correctionOf: string | null
  detailsBefore: CustomerDetails | null
  details: CustomerDetails
}

/** The draft comes to be with its first change, so a form that was only opened leaves nothing. */
export function saveProposal(workspace: Workspace, { id, details, ...correction }: ProposalDraft) {
  return inTransaction(workspace, async (inner) => {
    const fields = { ...details, customerName: details.name }
    if (await findDocument(inner, 'customer', id)) return updateDraft(inner, 'customer', id, fields)
    const customerId = correction.correctionOf ?? id
    await createDraft(inner, 'customer', { id, customerId, ...correction, ...fields })
  })
}

export function postProposal(workspace: Workspace, draft: ProposalDraft) {
  const { detailsBefore: before, id } = draft
  const tidy = tidyDetails(draft.details)
  // What was not touched stays as the back office wrote it, however untidy.
  const touched = before ? changedDetails(tidyDetails(before), tidy) : []
  const details = before ? withDetails(before, tidy, touched) : tidy
  return inTransaction(workspace, async (inner) => {
    if (before && touched.length === 0) throw new Refusal('nothing_corrected', 'Nothing is changed')
    await saveProposal(inner, { ...draft, details })
    await postDocument(inner, 'customer', id)
  })
}
