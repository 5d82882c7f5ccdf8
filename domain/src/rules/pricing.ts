import type { Row } from '../entities/registry'
import { isValidOn, type Day } from './calendar'
import { groupBy } from './grouping'
import { lessDiscount, type Money } from './money'

type SpecialPrice = Row<'specialPrices'>

export interface PricedProduct extends Pick<Row<'products'>, 'id' | 'groupId' | 'basePrice'> {
  /** The product's price in the contract's price type, if it has one. */
  typePrice: Money | null
}

export interface PriceTerms {
  contract: Pick<Row<'contracts'>, 'id' | 'customerId' | 'priceTypeId' | 'discountPct'>
  specialPrices: readonly SpecialPrice[]
  day: Day
}

/** A price with all that is needed to say why it is what it is. */
export interface Quote {
  price: Money
  /** Null only beside a fixed special price. */
  listPrice: Money | null
  discountPct: number
  special: SpecialPrice | null
}

function applies(special: SpecialPrice, product: PricedProduct, qty: number, terms: PriceTerms) {
  const targeted = special.productId
    ? special.productId === product.id
    : special.groupId === product.groupId
  return (
    targeted &&
    special.customerId === terms.contract.customerId &&
    (special.contractId ?? terms.contract.id) === terms.contract.id &&
    qty >= (special.minQty ?? 0) &&
    isValidOn(special, terms.day)
  )
}

const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0)

function byPrecedence(a: SpecialPrice, b: SpecialPrice): number {
  return (
    Number(!!b.productId) - Number(!!a.productId) ||
    Number(!!b.contractId) - Number(!!a.contractId) ||
    (b.minQty ?? 0) - (a.minQty ?? 0) ||
    compareText(b.validFrom ?? '', a.validFrom ?? '') ||
    compareText(a.id, b.id)
  )
}

/** Null means that this customer cannot order the product: no other price stands in. */
export function quotePrice(product: PricedProduct, qty: number, terms: PriceTerms): Quote | null {
  const listPrice = terms.contract.priceTypeId ? product.typePrice : product.basePrice
  const [special = null] = terms.specialPrices
    .filter((candidate) => applies(candidate, product, qty, terms))
    .sort(byPrecedence)
  if (special && special.price !== null) {
    return { price: special.price, listPrice, discountPct: 0, special }
  }
  if (listPrice === null) return null
  const discountPct = special?.discountPct ?? terms.contract.discountPct
  return { price: lessDiscount(listPrice, discountPct), listPrice, discountPct, special }
}

/** Indexes special prices once, so that pricing a long list does not scan them for every row. */
export function specialsByTarget(specialPrices: readonly SpecialPrice[]) {
  const ofProduct = groupBy(specialPrices, ({ productId }) => productId)
  const ofGroup = groupBy(ofProduct.get(null) ?? [], ({ groupId }) => groupId)
  return (product: Pick<PricedProduct, 'id' | 'groupId'>): SpecialPrice[] => [
    ...(ofProduct.get(product.id) ?? []),
    ...(ofGroup.get(product.groupId) ?? []),
  ]
}

export interface Tier {
  minQty: number
  quote: Quote
}

/** The quantities from which another price holds, smallest first. An outranked one is no tier. */
export function tiersOf(product: PricedProduct, terms: PriceTerms): Tier[] {
  return terms.specialPrices
    .flatMap((special) => {
      const { minQty } = special
      const quote = minQty ? quotePrice(product, minQty, terms) : null
      return minQty && quote?.special === special ? [{ minQty, quote }] : []
    })
    .sort((a, b) => a.minQty - b.minQty)
}

/** The nearest larger quantity at which the product is cheaper, or has a price at all. */
export function nextTier(product: PricedProduct, qty: number, terms: PriceTerms): Tier | null {
  const price = quotePrice(product, qty, terms)?.price ?? Infinity
  return (
    tiersOf(product, terms).find((tier) => tier.minQty > qty && tier.quote.price < price) ?? null
  )
}
