import type { OrgWriter } from '../../storage/orgWriter'

/** A deleted customer's name lives on in its documents. */
export async function lastKnownName(org: OrgWriter, customerId: string) {
  const [customer] = await org.pickBy('customers', 'id', [customerId], ['name'])
  if (customer) return customer.name
  for (const entity of ['orders', 'payments', 'visits'] as const) {
    const document = await org.db
      .selectFrom(entity)
      .select('customerName')
      .where('orgId', '=', org.orgId)
      .where('customerId', '=', customerId)
      .where('customerName', '!=', '')
      .limit(1)
      .executeTakeFirst()
    if (document) return document.customerName
  }
  return customerId
}
