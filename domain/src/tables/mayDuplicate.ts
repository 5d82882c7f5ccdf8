import { sql } from 'kysely'
import { phoneKeys, taxKey, type Identity } from '../rules/proposals'
import { digitsOf } from '../rules/search'

const holdsDigitsOf = (column: keyof Identity, key: string) =>
  sql`${sql.ref(column)} like ${['', ...digitsOf(key), ''].join('%')}`

/** A loose condition on customers, which spares reading them all for `findLikelyDuplicates`. */
export function mayDuplicate(proposed: Identity) {
  const tax = taxKey(proposed)
  const conditions = [
    tax ? holdsDigitsOf('taxId', tax) : sql`false`,
    ...phoneKeys(proposed).map((key) => holdsDigitsOf('contacts', key)),
  ]
  return sql<boolean>`(${sql.join(conditions, sql` or `)})`
}
