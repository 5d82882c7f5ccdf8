import type { Change, OrgWriter } from '../../storage/orgWriter'
import type { Reactions } from '../../storage/store'
import { changeIdOf, notify, type Notice } from './notify'

/** Each organisation's latest bulk change, with the price lists that it has already told of. */
const toldLists = new Map<string, { changeId: string; priceTypeIds: Set<string | null> }>()

function tellOfPrices(org: OrgWriter, customers: readonly { agentIds: string[] }[]) {
  const agentIds = new Set(customers.flatMap((customer) => customer.agentIds))
  return notify(
    org,
    [...agentIds].map((userId): Notice => ({ userId, kind: 'prices_changed', params: {} })),
  )
}

/** Null stands for base prices. An import's later slices cost no query for a list already told of. */
async function tellOfPriceLists(org: OrgWriter, priceTypeIds: readonly (string | null)[]) {
  const changeId = changeIdOf(org)
  const latest = toldLists.get(org.orgId)
  const told = latest?.changeId === changeId ? latest.priceTypeIds : new Set<string | null>()
  const fresh = new Set(priceTypeIds.filter((id) => !told.has(id)))
  if (fresh.size === 0) return
  const users = await org.db
    .selectFrom('contracts')
    .innerJoin('customers', (join) =>
      join
        .onRef('customers.orgId', '=', 'contracts.orgId')
        .onRef('customers.id', '=', 'contracts.customerId'),
    )
    .select('customers.agentIds')
    .distinct()
    .where('contracts.orgId', '=', org.orgId)
    .where((eb) =>
      eb(
        eb.fn.coalesce('priceTypeId', eb.val('')),
        'in',
        [...fresh].map((id) => id ?? ''),
      ),
    )
    .execute()
  await tellOfPrices(org, users)
  org.afterCommit(() =>
    toldLists.set(org.orgId, { changeId, priceTypeIds: new Set([...told, ...fresh]) }),
  )
}

async function tellOfTerms(org: OrgWriter, terms: readonly { customerId: string }[]) {
  await tellOfPrices(
    org,
    await org.findBy(
      'customers',
      'id',
      terms.map(({ customerId }) => customerId),
    ),
  )
}

/** The rows that stood before and now differ in one of these columns. */
function altered<R>(changes: Change<R>[], ...columns: (keyof R)[]): R[] {
  return changes.flatMap(({ before, after }) =>
    before && after && columns.some((column) => before[column] !== after[column]) ? [after] : [],
  )
}

export const recordReactions: Reactions = {
  customers: (org, changes) =>
    notify(
      org,
      changes.flatMap(({ id, before, after }) =>
        (after?.agentIds ?? [])
          .filter((userId) => !before?.agentIds.includes(userId))
          .map((userId): Notice => ({
            userId,
            kind: 'customers_assigned',
            params: { count: 1, customer: after?.name ?? '' },
            link: { kind: 'customer', id },
          })),
      ),
    ),

  prices: (org, changes) =>
    tellOfPriceLists(
      org,
      altered(changes, 'price').map(({ priceTypeId }) => priceTypeId),
    ),

  products: (org, changes) =>
    tellOfPriceLists(org, altered(changes, 'basePrice').length > 0 ? [null] : []),

  contracts: (org, changes) => tellOfTerms(org, altered(changes, 'priceTypeId', 'discountPct')),

  specialPrices: (org, changes) =>
    tellOfTerms(
      org,
      changes.flatMap(({ before, after }) => after ?? before ?? []),
    ),

  planTargets: (org, changes) =>
    notify(
      org,
      changes
        .flatMap(({ after }) => after ?? [])
        .map(({ agentId, month }): Notice => ({
          userId: agentId,
          kind: 'plan_published',
          params: { month },
        })),
    ),
}
