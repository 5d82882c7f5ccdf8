import type { ExchangeChanges, ExchangeRow } from '@sales/domain/protocol/exchange'
import type { UserChanges } from '@sales/domain/protocol/session'
import type { PlanTarget } from '@sales/domain/protocol/team'

export const SLICE_ROWS = 1000

export interface ProductMark {
  id: string
  isDeleted: boolean
  picturePaths: string[]
}

export type StagedUser = Omit<UserChanges, 'password' | 'orgIds' | 'supervisorId'> & {
  login: string
  passwordHash?: string
  supervisorLogin?: string | null
}

/** As much of an import as one short transaction takes. */
export type Slice =
  | { changes: ExchangeChanges }
  | { packedPrices: PackedPrices }
  | { targets: PlanTarget[] }
  | { marks: ProductMark[] }
  | { user: StagedUser }

type Price = ExchangeRow<'prices'>

/** Prices are staged by column, with each id written once: a price list is mostly repeated ids. */
interface PackedPrices {
  ids: string[]
  products: number[]
  priceTypes: number[]
  amounts: number[]
}

export function packPrices(prices: readonly Price[]): PackedPrices {
  const places = new Map<string, number>()
  const placeOf = (id: string) => places.get(id) ?? places.set(id, places.size).size - 1
  const products = prices.map(({ productId }) => placeOf(productId))
  const priceTypes = prices.map(({ priceTypeId }) => placeOf(priceTypeId))
  return {
    ids: [...places.keys()],
    products,
    priceTypes,
    amounts: prices.map(({ price }) => price),
  }
}

function unpackPrices({ ids, products, priceTypes, amounts }: PackedPrices): Price[] {
  const idAt = (place = -1) => ids[place] ?? ''
  return amounts.map((price, row) => ({
    productId: idAt(products[row]),
    priceTypeId: idAt(priceTypes[row]),
    price,
  }))
}

export function sliceFromJson(json: string): Slice {
  const slice = JSON.parse(json) as Slice
  return 'packedPrices' in slice ? { changes: { prices: unpackPrices(slice.packedPrices) } } : slice
}
