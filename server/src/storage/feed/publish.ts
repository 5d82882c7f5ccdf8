import {
  ENTITY_NAMES,
  entityOf,
  type AnyRow,
  type EntityName,
} from '@sales/domain/entities/registry'
import { isPersonallyScoped, reaches, ROLES, type Role } from '@sales/domain/rules/access'
import { sql } from 'kysely'
import type { Changes, OrgWriter } from '../orgWriter'
import { anyEntity } from '../schema'
import { inSlices } from '../slices'
import { insertOf } from '../statements'
import { Audiences, isSeenThroughCustomer } from './audiences'
import { EVERYONE, wasEverDeleted } from './holdings'

/** Who has something new to pull, and of which entities. */
export interface Announcement {
  orgId: string
  byRole: Map<Role, Set<EntityName>>
  byUser: Map<string, Set<EntityName>>
  /** Those that the transaction made, which go to their readers whole. */
  notifications: AnyRow[]
}

type FeedEntry = { id: string; audience: string; gone: boolean; priceTypeId?: string | null }

const SCOPED = ENTITY_NAMES.filter((name) => isPersonallyScoped(entityOf(name).visibility))

const upsertFeed = insertOf({
  table: 'feed',
  columns: ['entity', 'id', 'audience', 'seq', 'gone', 'priceTypeId'],
  key: ['entity', 'id', 'audience'],
  updated: ['seq', 'gone'],
})

function note<Key>(target: Map<Key, Set<EntityName>>, key: Key, entity: EntityName) {
  target.set(key, (target.get(key) ?? new Set<EntityName>()).add(entity))
}

/**
 * Brings the feed in line with a transaction's changes. Scope follows the data: when a customer or
 * a person moves, every row that is seen through them moves too.
 */
export async function publishChanges(org: OrgWriter, changes: Changes): Promise<Announcement> {
  const { orgId } = org
  const audiences = new Audiences(org)
  const changesOf = (entity: EntityName) => [...(changes.get(entity)?.values() ?? [])]
  const notifications = changesOf('notifications').flatMap(({ before, after }) =>
    !before && after ? [after] : [],
  )
  const announcement: Announcement = { orgId, byRole: new Map(), byUser: new Map(), notifications }
  const changedIn = (entity: EntityName, ...columns: string[]) =>
    changesOf(entity).filter(({ before, after }) =>
      columns.some((column) => (before?.[column] ?? null) !== (after?.[column] ?? null)),
    )

  async function write(entity: EntityName, entries: FeedEntry[]) {
    if (entries.length === 0) return
    const counter = await org.counters.lock(entityOf(entity).lane)
    await upsertFeed(
      org.db,
      orgId,
      entries.map(({ id, audience, gone, priceTypeId = null }) => [
        entity,
        id,
        audience,
        counter.next(),
        gone,
        priceTypeId,
      ]),
    )
  }

  function scopeRows(entity: EntityName) {
    const { people = [], customer = 'id' } = entityOf(entity)
    const query = () =>
      anyEntity(org.db)
        .selectFrom(entity)
        .select([...new Set(['id', customer, ...people])])
        .where('orgId', '=', orgId)
        .where('retired', '=', false)
    return {
      all: () => query().execute() as Promise<AnyRow[]>,
      by: (column: string, values: Iterable<string>) =>
        inSlices(values, (slice) =>
          query().where(sql.ref(column), 'in', slice).execute(),
        ) as Promise<AnyRow[]>,
    }
  }

  /** Publishes an entity's changed rows and re-examines `others`. Returns each row's viewers. */
  async function share(entity: EntityName, others: AnyRow[]) {
    const changed = changes.get(entity)
    const rows = new Map<string, AnyRow | null>(others.map((row) => [row.id, row]))
    for (const { id, after } of changesOf(entity)) rows.set(id, after)
    if (rows.size === 0) return []

    const viewers = await audiences.of(
      entity,
      [...rows.values()].filter((row) => row !== null),
    )
    const earlierViewers = new Map([...rows.keys()].map((id) => [id, new Set<string>()]))
    const published = [...rows.keys()].filter((id) => changed?.get(id)?.before !== null)
    const held = await inSlices(published, (slice) =>
      org.db
        .selectFrom('feed')
        .select(['id', 'audience'])
        .where('orgId', '=', orgId)
        .where('entity', '=', entity)
        .where('id', 'in', slice)
        .where('gone', '=', false)
        .execute(),
    )
    for (const { id, audience } of held) earlierViewers.get(id)?.add(audience)

    const entries: FeedEntry[] = []
    const outcome = [...earlierViewers].map(([id, before]) => {
      const now = viewers.get(id) ?? new Set<string>()
      const lost = [...before].filter((userId) => !now.has(userId))
      const gained = [...now].filter((userId) => !before.has(userId))
      for (const audience of lost) entries.push({ id, audience, gone: true })
      for (const audience of changed?.has(id) ? now : gained) {
        entries.push({ id, audience, gone: false })
      }
      return { id, viewers: now, moved: lost.length + gained.length > 0 }
    })
    await write(entity, entries)
    for (const { audience } of entries) note(announcement.byUser, audience, entity)
    return outcome
  }

  for (const entity of changes.keys()) {
    const { visibility, priceType } = entityOf(entity)
    const roles = ROLES.filter(
      (role) => reaches(role, visibility, 'all') || reaches(role, visibility, 'priceType'),
    )
    if (roles.length === 0) continue
    for (const role of roles) note(announcement.byRole, role, entity)
    const deletions = changesOf(entity).filter(({ before, after }) => before && !after)
    await write(
      entity,
      deletions.map(({ id, before }) => {
        const priceTypeId = priceType ? String(before?.[priceType]) : null
        return { id, audience: EVERYONE, gone: true, priceTypeId }
      }),
    )
  }

  /** Earlier rows can name a newcomer only as a former member, or as a manager from elsewhere. */
  const isAlreadyNamed = async (id: string) =>
    (await wasEverDeleted(org, 'users', id)) ||
    (await scopeRows('users').by('supervisorId', [id])).length > 0

  const movedUserIds: string[] = []
  for (const { id, before } of changedIn('users', 'role', 'supervisorId')) {
    if (before || (await isAlreadyNamed(id))) movedUserIds.push(id)
  }
  const theirTeams = await scopeRows('users').by('supervisorId', movedUserIds)
  const movedPeople = new Set([...movedUserIds, ...theirTeams.map(({ id }) => id)])

  const customersOfReassignedOrders = changedIn('orders', 'forwarderId', 'customerId')
    .flatMap(({ before, after }) => [before, after])
    .flatMap((order) => (order?.forwarderId ? [String(order.customerId)] : []))
  const customers = await share(
    'customers',
    movedPeople.size > 0
      ? await scopeRows('customers').all()
      : await scopeRows('customers').by('id', new Set(customersOfReassignedOrders)),
  )
  // A holder who keeps a customer in a new role sees a different share of its rows.
  const movedCustomerIds = customers
    .filter(({ moved, viewers }) => moved || movedUserIds.some((id) => viewers.has(id)))
    .map(({ id }) => id)
  const hasScopeMoved = movedCustomerIds.length > 0 || movedPeople.size > 0

  for (const entity of SCOPED) {
    if (entity === 'customers' || !(hasScopeMoved || changes.has(entity))) continue
    const { people = [], customer } = entityOf(entity)
    const others: AnyRow[][] = []
    if (entity === 'users') {
      const managerIds = changesOf(entity).flatMap(({ before, after }) =>
        [before, after].flatMap((user) => (user?.managerId ? String(user.managerId) : [])),
      )
      others.push(await scopeRows(entity).by('id', new Set(managerIds)))
    }
    if (customer && movedCustomerIds.length > 0 && isSeenThroughCustomer(entity)) {
      others.push(await scopeRows(entity).by(customer, movedCustomerIds))
    }
    for (const column of movedPeople.size > 0 ? people : []) {
      others.push(await scopeRows(entity).by(column, movedPeople))
    }
    await share(entity, others.flat())
  }
  return announcement
}
