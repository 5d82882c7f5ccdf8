import { priceId } from '@sales/domain/entities/catalogue'
import type { ExchangeList, ExchangeRow } from '@sales/domain/protocol/exchange'
import { applyChanges } from '../exchange/applyChanges'
import { inTurns } from '../imports/pacing'
import { SLICE_ROWS } from '../imports/slices'
import { partOfBulkChange } from '../notifications/notify'
import { dropCopies, keepCopies, readCopies } from './copies'
import type { Link } from './link'

type AnyRow = ExchangeRow<ExchangeList>
export type Counts = Record<'created' | 'updated' | 'deleted', number>

const idOf = (row: AnyRow) => ('id' in row ? row.id : priceId(row))
const differs = (a: unknown, b: unknown) => JSON.stringify(a) !== JSON.stringify(b)

/** A customer is also assigned and corrected here, so 1C overrules only what it has changed. */
function changedFields(row: AnyRow, last: Record<string, unknown> = {}) {
  return Object.fromEntries(
    Object.entries(row).filter(
      ([field, value]) => field === 'id' || field === 'name' || differs(value, last[field]),
    ),
  )
}

/**
 * Makes one of our lists follow 1C, a short transaction at a time. Rows that are as they were last
 * time are not touched, nor are those that never came from 1C.
 */
export async function mirror<List extends ExchangeList>(
  link: Link,
  list: List,
  rows: readonly ExchangeRow<List>[],
  counts: Counts,
) {
  const { server, orgId, changeId } = link
  const shelf = { orgId, shelf: list }
  const last = await readCopies<Record<string, unknown>>(link, list)
  const present = new Map<string, AnyRow>(rows.map((row) => [idOf(row), row]))

  for await (const part of inTurns([...present], SLICE_ROWS)) {
    const changed = part.filter(([id, row]) => differs(row, last.get(id)))
    if (changed.length === 0) continue
    const given = changed.map(([id, row]) =>
      list === 'customers' ? changedFields(row, last.get(id)) : row,
    )
    const { created, updated } = await server.store.write(orgId, async (org) => {
      partOfBulkChange(org, changeId)
      await keepCopies(org.db, shelf, changed)
      return applyChanges(org, { [list]: given })
    })
    counts.created += created
    counts.updated += updated
  }
  const gone = [...last.keys()].filter((id) => !present.has(id))
  for await (const ids of inTurns(gone, SLICE_ROWS)) {
    const { deleted } = await server.store.write(orgId, async (org) => {
      partOfBulkChange(org, changeId)
      await dropCopies(org.db, shelf, ids)
      return applyChanges(org, { deleted: { [list]: ids } })
    })
    counts.deleted += deleted
  }
}
