import { entityOf, type Row } from '@sales/domain/entities/registry'
import type { ChangeLog, EditedList } from '@sales/domain/protocol/customerBody'
import { rowToWire } from '@sales/domain/protocol/wire'
import { toStored } from '@sales/domain/tables/storedValues'
import type { Change, OrgWriter } from '../../storage/orgWriter'
import type { Database } from '../../storage/schema'
import { inSlices } from '../../storage/slices'

type Kept = Row<'customers'> | Row<'contracts'> | Row<'specialPrices'>

/** The debt moves with every document, and those are its history. */
const UNLOGGED = ['id', 'customerId', 'debt', 'source']

function subjectOf(row: Kept): string {
  if ('name' in row) return row.name
  return 'number' in row ? row.number : (row.productId ?? row.groupId ?? '')
}

function fieldChangesOf(list: EditedList, { before, after }: Change<Kept>) {
  const [was = {}, is = {}] = [before, after].map((row) => (row ? rowToWire(list, row) : undefined))
  return Object.entries(entityOf(list).fields)
    .filter(
      ([field, { fallback = null }]) =>
        !UNLOGGED.includes(field) &&
        toStored(was[field] ?? fallback) !== toStored(is[field] ?? fallback),
    )
    .map(([field]) => ({ field, before: was[field] ?? null, after: is[field] ?? null }))
}

/** Whoever made the change. A back office's new rows are left out: a first load is no news. */
export async function logChanges(org: OrgWriter, list: EditedList, changes: Change<Kept>[]) {
  const entries = changes.flatMap((change) => {
    const { before, after } = change
    const row = after ?? before
    if (!row || (!before && row.source === 'backOffice')) return []
    const fieldChanges = fieldChangesOf(list, change)
    if (fieldChanges.length === 0) return []
    const action = !before ? 'created' : after ? 'changed' : 'deleted'
    const customerId = 'customerId' in row ? row.customerId : row.id
    return { customerId, action, subject: subjectOf(row), fieldChanges } as const
  })
  if (entries.length === 0) return
  const actor = org.actorId ? await org.find('users', org.actorId) : undefined
  const common = { orgId: org.orgId, at: org.now, actorName: actor?.name, list }
  const counter = await org.counters.lock()
  await inSlices(entries, (slice) =>
    org.db
      .insertInto('customerChanges')
      .values(slice.map((entry) => ({ ...entry, ...common, position: counter.next() })))
      .execute(),
  )
}

/** Newest first. */
export async function readChangeLog(
  db: Database,
  customerId: string,
  { orgId, limit, before }: { orgId: string; limit: number; before?: number },
): Promise<ChangeLog> {
  const rows = await db
    .selectFrom('customerChanges')
    .select(['position', 'at', 'actorName', 'list', 'action', 'subject', 'fieldChanges'])
    .where('orgId', '=', orgId)
    .where('customerId', '=', customerId)
    .$if(before !== undefined, (query) => query.where('position', '<', before ?? 0))
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute()
  const items = rows.slice(0, limit)
  return { items, next: rows.length > limit ? (items.at(-1)?.position ?? null) : null }
}
