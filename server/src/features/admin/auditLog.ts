import type { AuditPage } from '@sales/domain/protocol/admin'
import type { Database } from '../../storage/schema'
import { inSlices } from '../../storage/slices'
import { organisationsOf, type Member } from '../access/callers'

/** A bulk change may list thousands of ids, of which a reader sees the first few. */
const NAMED_PER_LIST = 5
const NAMED_TABLES = ['priceTypes', 'productGroups', 'products', 'customers', 'users'] as const

function textsIn(value: unknown): string[] {
  if (typeof value === 'string') return [value]
  if (Array.isArray(value)) return value.slice(0, NAMED_PER_LIST).flatMap(textsIn)
  if (typeof value !== 'object' || value === null) return []
  return Object.entries(value).flatMap(([key, part]) => (/ids?$/i.test(key) ? textsIn(part) : []))
}

export async function readAuditLog(
  db: Database,
  admin: Member,
  filter: { subjectId?: string; before?: number; limit: number },
): Promise<AuditPage> {
  let query = db
    .selectFrom('auditLog')
    .leftJoin('accounts', 'accounts.id', 'auditLog.actorId')
    .select(['position', 'at', 'action', 'subjectId', 'before', 'after', 'name as actorName'])
    .where('orgId', '=', admin.orgId)
  if (filter.subjectId) query = query.where('subjectId', '=', filter.subjectId)
  if (filter.before) query = query.where('position', '<', filter.before)
  const rows = await query.orderBy('position', 'desc').limit(filter.limit).execute()

  const ids = new Set(
    rows.flatMap((row) => [row.subjectId, row.before, row.after].flatMap(textsIn)),
  )
  const namesFrom = (table: (typeof NAMED_TABLES)[number]) =>
    inSlices(ids, (slice) =>
      db
        .selectFrom(table)
        .select(['id', 'name'])
        .where('orgId', '=', admin.orgId)
        .where('id', 'in', slice)
        .execute(),
    )
  const contracts = await inSlices(ids, (slice) =>
    db
      .selectFrom('contracts')
      .select(['id', 'number as name'])
      .where('orgId', '=', admin.orgId)
      .where('id', 'in', slice)
      .execute(),
  )
  const named = [
    ...contracts,
    ...(await Promise.all(NAMED_TABLES.map(namesFrom))).flat(),
    ...(await organisationsOf(db, admin.id)),
  ]
  return {
    items: rows.map((row) => ({
      ...row,
      before: row.before && { ...row.before },
      after: row.after && { ...row.after },
    })),
    names: Object.fromEntries(named.map(({ id, name }) => [id, name])),
  }
}
