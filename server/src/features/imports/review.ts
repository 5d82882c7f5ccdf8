import { entityOf, type AnyRow } from '@sales/domain/entities/registry'
import { EXCHANGE_LISTS, type ExchangeList } from '@sales/domain/protocol/exchange'
import { completeRow } from '@sales/domain/tables/fields'
import { toStored } from '@sales/domain/tables/storedValues'
import { storedRowsOf } from '../exchange/applyChanges'
import { findRowProblems } from '../exchange/checkRows'
import { inTurns } from './pacing'
import type { ImportPlan, PlannedRow } from './plan'
import { SLICE_ROWS } from './slices'

function checkValues(plan: ImportPlan, list: ExchangeList, { number, row }: PlannedRow) {
  for (const [field, { kind, schema }] of Object.entries(entityOf(list).fields)) {
    if (kind === 'money' || (row[field] ?? null) === null) continue
    const [issue] = schema.safeParse(row[field]).error?.issues ?? []
    const place = issue && { row: number, column: plan.columnOf(field) }
    if (issue) plan.errors.add('bad_value', place, { detail: issue.message })
  }
}

const withoutId = ({ productId, priceTypeId, price }: AnyRow) => ({ productId, priceTypeId, price })

/** A price is a narrow row that nobody holds personally, so a slice takes more of them. */
const PRICE_SLICE_ROWS = 4000

/**
 * Prices are grouped by how their ids start, so that a slice rewrites a few pages of the table and
 * not all of them. A full sort would hold up the server. Other lists keep the file's order.
 */
async function inKeyOrder(plan: ImportPlan, list: ExchangeList) {
  const planned = [...plan.rowsOf(list).values()]
  if (list !== 'prices') return planned
  const groups = new Map<string, PlannedRow[]>()
  for await (const entries of inTurns(planned, 20_000)) {
    for (const entry of entries) {
      const start = entry.row.id.slice(0, 3)
      if (!groups.get(start)?.push(entry)) groups.set(start, [entry])
    }
  }
  let place = 0
  for (const start of [...groups.keys()].sort()) {
    for (const entry of groups.get(start) ?? []) planned[place++] = entry
  }
  return planned
}

/** Checks the planned rows as `applyChanges` will, and slices up those that change something. */
export async function reviewPlan(plan: ImportPlan, { pricesCountAsProducts = false } = {}) {
  const unchangedProducts = new Set<unknown>()
  for (const list of EXCHANGE_LISTS) {
    const { fields } = entityOf(list)
    const columns = Object.keys(fields)
    const sliceRows = list === 'prices' ? PRICE_SLICE_ROWS : SLICE_ROWS
    for await (const planned of inTurns(await inKeyOrder(plan, list), sliceRows)) {
      if (list !== 'prices') for (const entry of planned) checkValues(plan, list, entry)
      if (plan.errors.isFull) return
      const given = planned.map(({ row }) => row)
      const rows =
        list === 'customers' ? await storedRowsOf(plan.org, { customers: given }, list) : given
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
        plan.errors.add(code ?? 'bad_value', place, { detail: problem })
      }
      const changed = given.filter((_, index) => {
        const row = rows[index] as AnyRow
        const before = known.get(row.id) as AnyRow | undefined
        const after = before && completeRow(fields, row, before)
        const isSame =
          after && columns.every((key) => toStored(before[key]) === toStored(after[key]))
        if (plan.counted.includes(list))
          plan.tally[isSame ? 'unchanged' : before ? 'updated' : 'created']++
        if (pricesCountAsProducts && isSame && list === 'products') unchangedProducts.add(row.id)
        if (!isSame && list === 'prices' && unchangedProducts.delete(row.productId)) {
          plan.tally.unchanged--
          plan.tally.updated++
        }
        return !isSame
      })
      if (changed.length > 0)
        plan.slices.push({
          changes: { [list]: list === 'prices' ? changed.map(withoutId) : changed },
        })
    }
  }
}
