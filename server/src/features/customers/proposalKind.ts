import type { CustomerDetails } from '@sales/domain/entities/customers'
import type { Row } from '@sales/domain/entities/registry'
import { Refusal } from '@sales/domain/protocol/refusal'
import {
  applyCorrection,
  changedDetails,
  detailsOf,
  findLikelyDuplicates,
} from '@sales/domain/rules/proposals'
import { mayDuplicate } from '@sales/domain/tables/mayDuplicate'
import type { OrgWriter } from '../../storage/orgWriter'
import { requireEverHeld, type DocumentKind, type Examined, type Upload } from '../documents/kind'

type Proposal = Row<'customerProposals'>

const MOST_DUPLICATES = 10

/** An agent sees only their own customers, so the whole database is compared here. */
async function examineNew(
  org: OrgWriter,
  { body }: Upload<'customer'>,
): Promise<Examined<'customer'>> {
  // Accepting it would otherwise hand that customer to the author.
  if (await org.find('customers', body.id)) throw new Refusal('conflict', 'A customer has this id')
  const proposed = detailsOf(body)
  const customers = await org.db
    .selectFrom('customers')
    .select(['id', 'name', 'taxId', 'contacts'])
    .where('orgId', '=', org.orgId)
    .where(mayDuplicate(proposed))
    .orderBy('id')
    .execute()
  const likelyDuplicates = findLikelyDuplicates(proposed, customers)
    .slice(0, MOST_DUPLICATES)
    .map(({ id, name, sameAs }) => ({ id, name, sameAs }))
  return {
    fields: {
      customerId: body.id,
      customerName: body.name,
      detailsBefore: null,
      flags: likelyDuplicates.length > 0 ? ['likely_duplicate'] : [],
    },
    forBackOffice: { likelyDuplicates },
  }
}

async function examineCorrection(
  org: OrgWriter,
  { author, body }: Upload<'customer'>,
  customerId: string,
): Promise<Examined<'customer'>> {
  await requireEverHeld(org, author, 'customers', customerId)
  const customer = await org.find('customers', customerId)
  if (!customer) throw new Refusal('not_found', 'That customer no longer exists')
  // One who no longer holds the customer must not learn its present details from their document.
  const seen = detailsOf(
    body.detailsBefore ?? (customer.agentIds.includes(author.id) ? customer : body),
  )
  const proposed = detailsOf(body, seen)
  const corrected = applyCorrection(customer, seen, proposed)
  return {
    fields: { ...proposed, customerId, detailsBefore: seen },
    forBackOffice: { ...corrected, customerId, corrected: changedDetails(customer, corrected) },
  }
}

async function correct(org: OrgWriter, proposal: Proposal, seen: CustomerDetails) {
  const customer = await org.find('customers', proposal.customerId)
  if (!customer) return
  await org.patch('customers', [{ id: customer.id, ...applyCorrection(customer, seen, proposal) }])
}

/** A result that names a known customer says "this is that one": it only gains the agent. */
async function admit(org: OrgWriter, proposal: Proposal, id: string) {
  const known = await org.find('customers', id)
  const agentIds = [...new Set([...(known?.agentIds ?? []), proposal.authorId])].sort()
  const source = org.organisation.backOffice === 'none' ? 'app' : 'backOffice'
  await org.put('customers', [{ id, ...detailsOf(proposal), source, ...known, agentIds }])
}

export const proposalKind: DocumentKind<'customer'> = {
  examine(org, upload) {
    const { correctionOf } = upload.body
    return correctionOf ? examineCorrection(org, upload, correctionOf) : examineNew(org, upload)
  },

  async onAnswer(org, proposal, result) {
    if (result.status === 'rejected') return
    if (proposal.detailsBefore) return correct(org, proposal, detailsOf(proposal.detailsBefore))
    const customerId = result.customerId ?? proposal.id
    await admit(org, proposal, customerId)
    return { customerId }
  },
}
