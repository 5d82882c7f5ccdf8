import type { ExchangeRow } from '@sales/domain/protocol/exchange'
import type { Money } from '@sales/domain/rules/money'

type Price = ExchangeRow<'prices'>

/** A file's prices, each known by its place. They are too many to keep an object for each. */
export class PlannedPrices {
  private readonly productNumbers = new Map<string, number>()
  /** By price type, then by the product's number, which is quicker to look up than its id. */
  private readonly places = new Map<string, Map<number, number>>()
  private readonly productIds: string[] = []
  private readonly priceTypeIds: string[] = []
  private readonly amounts: Money[] = []
  private readonly rowNumbers: number[] = []

  placeOf(productId: string, priceTypeId: string): number | undefined {
    return this.places.get(priceTypeId)?.get(this.productNumbers.get(productId) ?? -1)
  }

  /** Replaces an earlier price of that product and type. */
  set(rowNumber: number, { productId, priceTypeId, price }: Price) {
    const { productNumbers: numbers, places } = this
    let ofType = places.get(priceTypeId)
    if (!ofType) places.set(priceTypeId, (ofType = new Map<number, number>()))
    const number = numbers.get(productId) ?? numbers.set(productId, numbers.size).size - 1
    ofType.set(number, this.amounts.length)
    this.productIds.push(productId)
    this.priceTypeIds.push(priceTypeId)
    this.amounts.push(price)
    this.rowNumbers.push(rowNumber)
  }

  dropProducts(isGone: (productId: string) => boolean) {
    for (const ofType of this.places.values()) {
      for (const [number, place] of ofType) {
        if (isGone(this.productIdAt(place))) ofType.delete(number)
      }
    }
  }

  typeIds(): string[] {
    return [...this.places.keys()].sort()
  }

  allPlaces(): number[] {
    const all: number[] = []
    for (const typeId of this.typeIds())
      this.places.get(typeId)?.forEach((place) => all.push(place))
    return all
  }

  productIdAt = (place: number) => this.productIds[place] ?? ''
  priceTypeIdAt = (place: number) => this.priceTypeIds[place] ?? ''
  amountAt = (place: number) => this.amounts[place] ?? 0
  rowNumberAt = (place: number) => this.rowNumbers[place] ?? 0

  priceAt = (place: number): Price => ({
    productId: this.productIdAt(place),
    priceTypeId: this.priceTypeIdAt(place),
    price: this.amountAt(place),
  })
}
