import type { Row } from '@sales/domain/entities/registry'
import { changedDetails, detailsOf } from '@sales/domain/rules/proposals'
import { managerFor } from './bodies'
import { reread, type Catalogues } from './catalogues'
import { keyFor, type Link } from './link'
import { counterpartiesByPartner } from './partners'
import { verdictOn } from './posting'
import { CATALOGUES, NO_KEY, type Written } from './sets'

type Proposal = Row<'customerProposals'>
const { partners, counterparties } = CATALOGUES

/** 1C's contact lines need kinds that each base sets for itself, so these go as a comment. */
const noteOf = ({ address, contacts }: Proposal) =>
  [address, ...contacts.map(({ name, phone }) => `${name} ${phone}`.trim())]
    .filter(Boolean)
    .join('; ')

const namesOf = ({ name }: Proposal) => ({ Description: name, НаименованиеПолное: name })

/** Both objects have this key, whichever revision is sent, so a half-made customer is finished. */
export const newCustomerKey = (link: Link, { id }: { id: string }) => keyFor(link, id, 'customer')

/** Returns 1C's reason where it says no. */
export async function createCustomer(link: Link, all: Catalogues, proposal: Proposal) {
  const key = newCustomerKey(link, proposal)
  const partner: Written<typeof partners> = {
    ...namesOf(proposal),
    Клиент: true,
    ОсновнойМенеджер_Key: (await managerFor(link, all, proposal)) ?? NO_KEY,
    Комментарий: noteOf(proposal),
  }
  const counterparty: Written<typeof counterparties> = {
    ...namesOf(proposal),
    ИНН: proposal.taxId ?? '',
    Партнер_Key: key,
  }
  for (const [name, body] of [
    ['partners', partner],
    ['counterparties', counterparty],
  ] as const) {
    await reread(link, all, name, [key])
    const [set, made] = [CATALOGUES[name].name, all[name].get(key)]
    const error = await verdictOn(
      made
        ? link.base.change(set, made, { ...body, DeletionMark: false })
        : link.base.create(set, { ...body, Ref_Key: key }),
    )
    await reread(link, all, name, [key])
    if (!error) continue
    // A partner left without its counterparty must not come back to us as a customer.
    const half = all.partners.get(key)
    if (half) await verdictOn(link.base.change(partners.name, half, { DeletionMark: true }))
    return error
  }
  return null
}

/** Changes only what the agent changed, and never creates anything. */
export async function correctCustomer(link: Link, all: Catalogues, proposal: Proposal) {
  const { base } = link
  const partner = await base.find(partners, proposal.customerId)
  // A customer that 1C never had is ours alone to correct.
  if (!partner) return null
  const changed = changedDetails(detailsOf(proposal.detailsBefore ?? proposal), proposal)

  const key = counterpartiesByPartner(all).get(partner.Ref_Key)?.[0]?.Ref_Key
  const counterparty = key && changed.includes('taxId') && (await base.find(counterparties, key))
  if (counterparty) {
    const changes = { ИНН: proposal.taxId ?? '' }
    const error = await verdictOn(base.change(counterparties.name, counterparty, changes))
    if (error) return error
  }
  const note = noteOf(proposal)
  const isNoted = changed.some((field) => field === 'address' || field === 'contacts')
  const changes = {
    ...(changed.includes('name') && { Description: proposal.name }),
    ...(isNoted &&
      !partner.Комментарий.endsWith(note) && {
        Комментарий: `${partner.Комментарий}\n${note}`.trim(),
      }),
  }
  if (Object.keys(changes).length === 0) return null
  return verdictOn(base.change(partners.name, partner, changes))
}

/** A customer that is half made comes to us with its document's answer, not with a pull. */
export async function hideUnansweredCustomers(link: Link, all: Catalogues) {
  const waiting = await link.server.db
    .selectFrom('customerProposals')
    .select('id')
    .where('orgId', '=', link.orgId)
    .where('status', '=', 'sent')
    .execute()
  for (const proposal of waiting) all.partners.delete(newCustomerKey(link, proposal))
}
