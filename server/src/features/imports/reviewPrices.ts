import { priceId, priceRow } from '@sales/domain/entities/catalogue'
import { findSharedPriceIds } from '../exchange/checkRows'
import { inTurns } from './pacing'
import type { ImportPlan, PlannedPrice } from './plan'

/** A price is a narrow row that nobody holds personally, so a slice takes more of them. */
const PRICE_SLICE_ROWS = 8000

/** Its first three characters, as a small number that sorts as they do if they are ASCII. */
const startOf = (id: string) =>
  (id.charCodeAt(0) << 14) | (id.charCodeAt(1) << 7) | id.charCodeAt(2)

/**
 * Grouped by how their ids start, so that a slice rewrites a few pages of the table and not all of
 * them. A full sort would hold up the server.
 */
async function inKeyOrder(plan: ImportPlan): Promise<PlannedPrice[]> {
  const groups = new Map<number, PlannedPrice[]>()
  for await (const products of inTurns([...plan.prices], 20_000)) {
    for (const [productId, ofProduct] of products) {
      const group = groups.get(startOf(productId)) ?? []
      if (group.length === 0) groups.set(startOf(productId), group)
      for (const price of ofProduct.values()) group.push(price)
    }
  }
  const ordered: PlannedPrice[] = []
  for (const start of [...groups.keys()].sort((a, b) => a - b)) {
    for (const price of groups.get(start) ?? []) ordered.push(price)
  }
  return ordered
}

async function checkSharedIds(plan: ImportPlan, prices: readonly PlannedPrice[]) {
  const planned = prices.toSorted((a, b) => a.number - b.number)
  const rows = planned.map(priceRow)
  const known = await plan.org.findMany('prices', rows.map(priceId))
  for (const { index, field, problem } of findSharedPriceIds(rows, known)) {
    const place = { row: planned[index]?.number, column: plan.columnOf(field) }
    plan.errors.add('bad_value', place, { detail: problem })
  }
}

/** Slices up the prices that change something. Such a price takes its product out of `unchanged`. */
export async function reviewPrices(plan: ImportPlan, unchangedProducts: Set<string>) {
  const { org, tally } = plan
  const pricedTypes = await org.db
    .selectFrom('priceTypes')
    .select('id')
    .where('orgId', '=', org.orgId)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('prices')
          .select('version')
          .where('prices.orgId', '=', org.orgId)
          .whereRef('priceTypeId', '=', 'priceTypes.id'),
      ),
    )
    .execute()
  const pricedTypeIds = new Set(pricedTypes.map(({ id }) => id))
  const mayBeStored = ({ priceTypeId }: PlannedPrice) => pricedTypeIds.has(priceTypeId)
  const ordered = await inKeyOrder(plan)
  // Two prices can share an id only where a price type's own holds a colon.
  const typeIds = new Set(pricedTypeIds)
  for (const { priceTypeId } of ordered) typeIds.add(priceTypeId)
  if ([...typeIds].some((id) => id.includes(':'))) await checkSharedIds(plan, ordered)

  for await (const planned of inTurns(ordered, PRICE_SLICE_ROWS)) {
    const stored = await org.pickBy('prices', 'id', planned.filter(mayBeStored).map(priceId), [
      'productId',
      'priceTypeId',
      'price',
    ])
    const same = new Set<PlannedPrice>()
    for (const { productId, priceTypeId, price } of stored) {
      const given = plan.prices.get(productId)?.get(priceTypeId)
      if (given?.price === price) same.add(given)
    }
    const prices = same.size > 0 ? planned.filter((price) => !same.has(price)) : planned
    if (plan.counted.includes('prices')) {
      tally.unchanged += same.size
      tally.updated += stored.length - same.size
      tally.created += planned.length - stored.length
    }
    for (const { productId } of unchangedProducts.size > 0 ? prices : []) {
      if (!unchangedProducts.delete(productId)) continue
      tally.unchanged--
      tally.updated++
    }
    // Replacing a price takes twice as long as adding one, since the old one is kept.
    const sliceRows = stored.length > same.size ? PRICE_SLICE_ROWS / 2 : PRICE_SLICE_ROWS
    for (let start = 0; start < prices.length; start += sliceRows) {
      plan.slices.push({ changes: { prices: prices.slice(start, start + sliceRows) } })
    }
  }
}
