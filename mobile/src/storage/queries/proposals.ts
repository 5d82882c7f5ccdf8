import type { CustomerDetails } from '@sales/domain/entities/customers'
import { findLikelyDuplicates } from '@sales/domain/rules/proposals'

import type { Workspace } from '../workspace'

const MOST_DUPLICATES = 3

/** Among the customers on this device. The server compares a proposal with all the others. */
export async function listLikelyDuplicates(
  { db }: Workspace,
  identity: Pick<CustomerDetails, 'taxId' | 'contacts'>,
  exceptId: string,
) {
  const customers = await db
    .selectFrom('customers')
    .select(['id', 'name', 'taxId', 'contacts'])
    .where('id', '!=', exceptId)
    .execute()
  return findLikelyDuplicates(identity, customers).slice(0, MOST_DUPLICATES)
}
