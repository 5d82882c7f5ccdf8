import { detailsOf, findLikelyDuplicates, type Identity } from '@sales/domain/rules/proposals'
import { mayDuplicate } from '@sales/domain/tables/mayDuplicate'

import type { ProposalDraft } from '../commands/proposals'
import { findDocument } from '../documents'
import type { Workspace } from '../workspace'
import { findCustomer } from './customers'

const MOST_DUPLICATES = 3

/** Among the customers on this device. The server compares a proposal with all the others. */
export async function listLikelyDuplicates(
  { db }: Workspace,
  identity: Identity,
  exceptId: string,
) {
  const customers = await db
    .selectFrom('customers')
    .select(['id', 'name', 'taxId', 'contacts'])
    .where('id', '!=', exceptId)
    .where(mayDuplicate(identity))
    .execute()
  return findLikelyDuplicates(identity, customers).slice(0, MOST_DUPLICATES)
}

/** What a proposal's form starts from: its draft, the customer to correct, or nothing. */
export async function findProposalDraft(
  workspace: Workspace,
  id: string,
  customerId: string | null,
): Promise<ProposalDraft | null> {
  const draft = await findDocument(workspace, 'customer', id)
  if (draft) {
    const { correctionOf, detailsBefore: before } = draft
    return {
      id,
      correctionOf,
      detailsBefore: before && detailsOf(before),
      details: detailsOf(draft),
    }
  }
  const customer = customerId ? await findCustomer(workspace, customerId) : null
  if (customerId && !customer) return null
  const details = detailsOf(customer ?? { name: '' })
  return { id, correctionOf: customerId, detailsBefore: customer && details, details }
}
