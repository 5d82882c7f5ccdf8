import { can, reaches } from '@sales/domain/rules/access'
import type { Database } from '../../storage/schema'
import { precompiled } from '../../storage/statements'
import type { Member } from '../access/callers'

const USERS_REMEMBERED = 50_000

const priceTypesOf = precompiled((db, orgId: string) =>
  db.selectFrom('priceTypes').select('id').where('orgId', '=', orgId),
)

const contractsFeed = (db: Database, orgId: string, userId: string) =>
  db
    .selectFrom('feed')
    .where('feed.orgId', '=', orgId)
    .where('audience', '=', userId)
    .where('entity', '=', 'contracts')

const lastContractChange = precompiled((db, orgId: string, userId: string) =>
  contractsFeed(db, orgId, userId).select('seq').orderBy('seq', 'desc').limit(1),
)

const typesInContracts = precompiled((db, orgId: string, userId: string) =>
  contractsFeed(db, orgId, userId)
    .innerJoin('contracts', (join) =>
      join.onRef('contracts.orgId', '=', 'feed.orgId').onRef('contracts.id', '=', 'feed.id'),
    )
    .select('contracts.priceTypeId')
    .distinct()
    .where('gone', '=', false),
)

const remembered = new Map<string, { asOf: string; typeIds: Set<string | null> }>()

/** Any change to the contracts that a user holds moves their feed, so until then this stands. */
async function typesUsedBy(db: Database, { orgId, id }: Member, epoch: string) {
  const [last] = await lastContractChange(db, orgId, id)
  const [key, asOf] = [`${orgId} ${id}`, `${epoch} ${last?.seq}`]
  const known = remembered.get(key)
  if (known?.asOf === asOf) return known.typeIds
  const contracts = await typesInContracts(db, orgId, id)
  const typeIds = new Set(contracts.map(({ priceTypeId }) => priceTypeId))
  if (remembered.size >= USERS_REMEMBERED) remembered.clear()
  remembered.set(key, { asOf, typeIds })
  return typeIds
}

/** The price types that the contracts on this user's phone use. `db` must be one snapshot. */
export async function priceTypesHeldBy(db: Database, member: Member, epoch: string) {
  if (!can(member.role, 'seePrices')) return []
  const all = (await priceTypesOf(db, member.orgId)).map(({ id }) => id).sort()
  if (reaches(member.role, 'prices', 'all')) return all
  const used = await typesUsedBy(db, member, epoch)
  return all.filter((id) => used.has(id))
}
