import { entityOf, type AnyRow } from '@sales/domain/entities/registry'
import { EXCHANGE_LISTS, type ExchangeList } from '@sales/domain/protocol/exchange'
import { completeRow } from '@sales/domain/tables/fields'
import { isSameRow } from '@sales/domain/tables/storedValues'
import { storedRowsOf } from '../exchange/applyChanges'
import { findRowProblems } from '../exchange/checkRows'
import { inTurns } from './pacing'
import type { ImportPlan, PlannedRow } from './plan'
import { reviewPrices } from './reviewPrices'
import { SLICE_ROWS } from './slices'

function checkValues(plan: ImportPlan, list: ExchangeList, { number, row }: PlannedRow) {
  for (const [field, { kind, schema }] of Object.entries(entityOf(list).fields)) {
    if (kind === 'money' || (row[field] ?? null) === null) continue
    const [issue] = schema.safeParse(row[field]).error?.issues ?? []
    const place = issue && { row: number, column: plan.columnOf(field) }
    if (issue) plan.errors.add('bad_value', place, { detail: issue.message })
  }
}

/** Checks the planned rows as `applyChanges` will, and slices up those that change something. */
export async function reviewPlan(plan: ImportPlan, { pricesCountAsProducts = false } = {}) {
  const unchangedProducts = new Set<string>()
  for (const list of EXCHANGE_LISTS) {
    if (list === 'prices') {
      await reviewPrices(plan, unchangedProducts)
      continue
    }
    const { fields } = entityOf(list)
    const columns = Object.keys(fields)
    const isCounted = plan.counted.includes(list)
    for await (const planned of inTurns([...plan.rowsOf(list).values()], SLICE_ROWS)) {
      for (const entry of planned) checkValues(plan, list, entry)
      if (plan.errors.isFull) return
      const given = planned.map(({ row }) => row)
      const rows = await storedRowsOf(plan.org, { [list]: given }, list)
      const isStorable = ({ id }: AnyRow) => !id.includes('\0')
      if (!rows.every(isStorable)) continue
      const known = await plan.org.findMany(
        list,
        rows.map(({ id }) => id),
      )
      // Every reference was looked up when its cell was read.
      const problems = await findRowProblems(plan.org, list, rows, known, {
        checkReferences: false,
      })
      for (const { index, field, problem, code } of problems) {
        const place = { row: planned[index]?.number, column: plan.columnOf(field) }
        const note = code === 'required' && plan.lacks(place.column) ? 'column_for_new_row' : code
        plan.errors.add(note ?? 'bad_value', place, { detail: problem })
      }
      const changed = given.filter((_, index) => {
        const row = rows[index] as AnyRow
        const before = known.get(row.id) as AnyRow | undefined
        const after = before && completeRow(fields, row, before)
        const isSame = after && isSameRow(columns, before, after)
        if (isCounted) plan.tally[isSame ? 'unchanged' : before ? 'updated' : 'created']++
        if (pricesCountAsProducts && isSame && list === 'products') unchangedProducts.add(row.id)
        return !isSame
      })
      if (changed.length > 0) plan.slices.push({ changes: { [list]: changed } })
    }
  }
}
