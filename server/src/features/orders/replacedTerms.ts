import { addMs, DAY_MS, type Instant } from '@sales/domain/rules/calendar'
import type { Selectable } from 'kysely'
import type { Change, OrgWriter } from '../../storage/orgWriter'
import type { Schema } from '../../storage/schema'
import { inSlices } from '../../storage/slices'
import { insertOf } from '../../storage/statements'
import type { Reactions } from '../../storage/store'
import type { Job } from '../feature'

export type ReplacedTerm = Omit<Selectable<Schema['replacedTerms']>, 'orgId'>

export const oldestKept = (now: Date | Instant): Instant => addMs(now, -30 * DAY_MS)

const KEY = ['subjectId', 'entity', 'id', 'replacedAt']
const addTerms = insertOf({
  table: 'replacedTerms',
  columns: [...KEY, 'replacedRow'],
  key: KEY,
})

function keep(org: OrgWriter, rows: Omit<ReplacedTerm, 'replacedAt'>[]) {
  return addTerms(
    org.db,
    org.orgId,
    rows.map((row) => [row.subjectId, row.entity, row.id, org.now, row.replacedRow]),
  )
}

/** Keeps only the columns that price a line, and only if one changed: stock and new rows cost nothing. */
function keepColumns<R>(entity: ReplacedTerm['entity'], subject: keyof R, columns: (keyof R)[]) {
  return (org: OrgWriter, changes: Change<R>[]) =>
    keep(
      org,
      changes.flatMap(({ id, before, after }) => {
        if (!before || columns.every((column) => before[column] === after?.[column])) return []
        const replacedRow = Object.fromEntries(columns.map((column) => [column, before[column]]))
        return [{ entity, id, subjectId: String(before[subject]), replacedRow }]
      }),
    )
}

export const keepReplacedTerms: Reactions = {
  products: keepColumns('products', 'id', ['basePrice', 'groupId']),
  prices: keepColumns('prices', 'productId', ['price']),
  contracts: keepColumns('contracts', 'customerId', ['priceTypeId', 'discountPct']),

  // A new special price is kept too, as it can outrank a better price that the phone still has.
  specialPrices: (org, changes) =>
    keep(
      org,
      changes.flatMap(({ id, before, after }) =>
        [...new Set([before, after].flatMap((row) => row?.customerId ?? []))].map((subjectId) => ({
          entity: 'specialPrices' as const,
          id,
          subjectId,
          replacedRow: before,
        })),
      ),
    ),
}

export const forgetOldTerms: Job = {
  name: 'forget-old-terms',
  everyMs: DAY_MS,
  async run({ db, now }) {
    await db.deleteFrom('replacedTerms').where('replacedAt', '<', oldestKept(now())).execute()
  },
}

/** What has been replaced since a moment, oldest first. */
export async function loadReplacedTerms(org: OrgWriter, subjectIds: string[], since: Instant) {
  const rows: ReplacedTerm[] = await inSlices(new Set(subjectIds), (slice) =>
    org.db
      .selectFrom('replacedTerms')
      .selectAll()
      .where('orgId', '=', org.orgId)
      .where('subjectId', 'in', slice)
      .where('replacedAt', '>', since)
      .execute(),
  )
  return rows.sort((a, b) => Date.parse(a.replacedAt) - Date.parse(b.replacedAt))
}
