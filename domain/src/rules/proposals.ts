import { customerDetailFields, type CustomerDetails } from '../entities/customers'
import { completeRow } from '../tables/fields'
import { digitsOf } from './search'

export type DetailField = keyof CustomerDetails
export const DETAIL_FIELDS = Object.keys(customerDetailFields) as DetailField[]

/** Takes each detail from the first source that has it. */
export const detailsOf = (...sources: readonly (object | undefined)[]): CustomerDetails =>
  completeRow(customerDetailFields, ...sources)

export function changedDetails(before: CustomerDetails, after: CustomerDetails): DetailField[] {
  return DETAIL_FIELDS.filter(
    (field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]),
  )
}

/** Details as typed, without stray spaces and blank contacts. */
export function tidyDetails(typed: CustomerDetails): CustomerDetails {
  return {
    name: typed.name.trim(),
    taxId: typed.taxId?.trim() || null,
    address: typed.address?.trim() || null,
    geo: typed.geo,
    contacts: typed.contacts
      .map(({ name, phone }) => ({ name: name.trim(), phone: phone.trim() }))
      .filter(({ name, phone }) => name || phone),
    category: typed.category?.trim() || null,
    visitDays: [...typed.visitDays].sort(),
  }
}

/** `base`, with the named details taken from `source`. */
export function withDetails(
  base: CustomerDetails,
  source: CustomerDetails,
  fields: readonly DetailField[],
) {
  return detailsOf(Object.fromEntries(fields.map((field) => [field, source[field]])), base)
}

/** Only what its author changed, and of that only what nobody else has changed since. */
export function applyCorrection(
  current: CustomerDetails,
  seen: CustomerDetails,
  proposed: CustomerDetails,
): CustomerDetails {
  const overtaken = changedDetails(seen, current)
  const standing = changedDetails(seen, proposed).filter((field) => !overtaken.includes(field))
  return withDetails(current, proposed, standing)
}

export type Identity = Pick<CustomerDetails, 'taxId' | 'contacts'>
export type DuplicateSign = 'taxId' | 'phone'

const SHORTEST_PHONE = 7
// The last nine digits, so that +998 90…, 8 90… and 90… are one number.
export const phoneKeys = ({ contacts }: Identity) =>
  contacts
    .map(({ phone }) => digitsOf(phone).slice(-9))
    .filter((key) => key.length >= SHORTEST_PHONE)

export const taxKey = ({ taxId }: Identity) => (taxId ?? '').toUpperCase().replace(/[\s./-]/g, '')

export function findLikelyDuplicates<Known extends Identity>(
  proposed: Identity,
  customers: readonly Known[],
): (Known & { sameAs: DuplicateSign })[] {
  const tax = taxKey(proposed)
  const phones = new Set(phoneKeys(proposed))
  return customers.flatMap((customer) => {
    const sameTaxId = tax !== '' && taxKey(customer) === tax
    if (!sameTaxId && !phoneKeys(customer).some((key) => phones.has(key))) return []
    return { ...customer, sameAs: sameTaxId ? 'taxId' : 'phone' }
  })
}
