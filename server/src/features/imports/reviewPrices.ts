import { priceId, priceRow } from '@sales/domain/entities/catalogue'
import { findSharedPriceIds } from '../exchange/checkRows'
import { inTurns } from './pacing'
import type { ImportPlan } from './plan'
import type { PlannedPrices } from './plannedPrices'
import { packPrices } from './slices'

/** A price is a narrow row that nobody holds personally, so a slice takes more of them. */
const PRICE_SLICE_ROWS = 8000

/** Its first three characters, as a small number that sorts as they do if they are ASCII. */
const startOf = (id: string) =>
  (id.charCodeAt(0) << 14) | (id.charCodeAt(1) << 7) | id.charCodeAt(2)

/**
 * Grouped by how their ids start, so that a slice rewrites a few pages of the table and not all of
 * them. A full sort would hold up the server.
 */
async function placesInKeyOrder(prices: PlannedPrices): Promise<number[]> {
  const groups = new Map<number, number[]>()
  for await (const places of inTurns(prices.allPlaces(), 100_000)) {
    for (const place of places) {
      const start = startOf(prices.productIdAt(place))
      if (!groups.get(start)?.push(place)) groups.set(start, [place])
    }
  }
  const ordered: number[] = []
  for (const start of [...groups.keys()].sort((a, b) => a - b)) {
    for (const place of groups.get(start) ?? []) ordered.push(place)
  }
  return ordered
}

async function checkSharedIds({ prices, org, errors, columnOf }: ImportPlan) {
  const places = prices.allPlaces().sort((a, b) => a - b)
  const rows = places.map(prices.priceAt).map(priceRow)
  const known = await org.findMany('prices', rows.map(priceId))
  for (const { index, field, problem } of findSharedPriceIds(rows, known)) {
    const row = prices.rowNumberAt(places[index] ?? 0)
    errors.add('bad_value', { row, column: columnOf(field) }, { detail: problem })
  }
}

/** Slices up the prices that change something. Such a price takes its product out of `unchanged`. */
export async function reviewPrices(plan: ImportPlan, unchangedProducts: Set<string>) {
  const { org, tally, prices } = plan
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
  // Two prices can share an id only where a price type's own holds a colon.
  const typeIds = [...pricedTypeIds, ...prices.typeIds()]
  if (typeIds.some((id) => id.includes(':'))) await checkSharedIds(plan)

  for await (const places of inTurns(await placesInKeyOrder(prices), PRICE_SLICE_ROWS)) {
    const ids = places
      .filter((place) => pricedTypeIds.has(prices.priceTypeIdAt(place)))
      .map((place) => priceId(prices.priceAt(place)))
    const stored = await org.pickBy('prices', 'id', ids, ['productId', 'priceTypeId', 'price'])
    const same = new Set<number>()
    for (const { productId, priceTypeId, price } of stored) {
      const place = prices.placeOf(productId, priceTypeId)
      if (place !== undefined && prices.amountAt(place) === price) same.add(place)
    }
    const changed = places.filter((place) => !same.has(place)).map(prices.priceAt)
    if (plan.counted.includes('prices')) {
      tally.unchanged += same.size
      tally.updated += stored.length - same.size
      tally.created += places.length - stored.length
    }
    for (const { productId } of unchangedProducts.size > 0 ? changed : []) {
      if (!unchangedProducts.delete(productId)) continue
      tally.unchanged--
      tally.updated++
    }
    // Replacing a price takes twice as long as adding one, since the old one is kept.
    const sliceRows = stored.length > same.size ? PRICE_SLICE_ROWS / 2 : PRICE_SLICE_ROWS
    for (let start = 0; start < changed.length; start += sliceRows) {
      plan.slices.push({ packedPrices: packPrices(changed.slice(start, start + sliceRows)) })
    }
  }
}
