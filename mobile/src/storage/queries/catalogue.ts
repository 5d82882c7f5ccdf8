import { ENTITIES, type Row } from '@sales/domain/entities/registry'
import {
  quotePrice,
  specialsByTarget,
  type PricedProduct,
  type PriceTerms,
  type Quote,
} from '@sales/domain/rules/pricing'
import { sql } from 'kysely'

import { todayIn, type Workspace } from '../workspace'
import { listed } from './matching'
import { findProductOrdinals } from './productIndex'

export interface OfferTerms extends PriceTerms {
  contract: Row<'contracts'> & { priceTypeName: string | null }
}

/** A product as one contract sees it today. With its `terms`, it can be priced at any quantity. */
export interface Offer extends Row<'products'>, PricedProduct {
  /** Null where no contract is chosen. */
  terms: OfferTerms | null
  /** For one unit. */
  quote: Quote | null
}

export interface CatalogueFilter {
  contractId?: string | null
  search?: string
  groupId?: string | null
  ids?: readonly string[]
  /** All of them where left out. */
  limit?: number
}

const SPECIAL_AS_JSON = Object.keys(ENTITIES.specialPrices.fields)
  .map((column) => `'${column}', s.${column}`)
  .join()

/** The contract with those of its customer's special prices that can touch these products. */
async function findTerms({ db }: Workspace, contractId: string, productIds: readonly string[]) {
  // One statement, as it runs on every keystroke of a search.
  const { rows } = await sql<OfferTerms['contract'] & { specials: string }>`
    select c.*,
      (select name from ${sql.table('priceTypes')} where id = c.priceTypeId) as priceTypeName,
      (select json_group_array(json_object(${sql.raw(SPECIAL_AS_JSON)}))
       from ${sql.table('specialPrices')} s where s.customerId = c.customerId
         and (s.productId is null or s.productId in ${listed(productIds)})) as specials
    from ${sql.table('contracts')} c where c.id = ${contractId}
  `.execute(db)
  if (!rows[0]) return null
  const { specials, ...contract } = rows[0]
  return { contract, specialPrices: JSON.parse(specials) as Row<'specialPrices'>[] }
}

/** Products by name, each with its price under the contract. */
export async function listOffers(
  workspace: Workspace,
  { contractId, search = '', groupId, ids, limit }: CatalogueFilter,
): Promise<Offer[]> {
  const { db } = workspace
  const ordinals = search.trim()
    ? await findProductOrdinals(workspace, search, groupId || ids ? undefined : limit)
    : null
  if (ordinals?.length === 0) return []
  const priceTypeId = sql<string>`(select priceTypeId from ${sql.table('contracts')} where id = ${contractId ?? null})`
  const products = await db
    .selectFrom('products')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('prices')
        .select('price')
        .where('priceTypeId', '=', priceTypeId)
        .whereRef('prices.ordinal', '=', 'products.ordinal')
        .as('typePrice'),
    )
    .$if(ordinals !== null, (query) => query.where('ordinal', 'in', listed(ordinals ?? [])))
    .$if(Boolean(groupId), (query) => query.where('groupId', '=', groupId ?? ''))
    .$if(ids !== undefined, (query) => query.where('id', 'in', listed(ids ?? [])))
    .orderBy('search')
    .limit(limit ?? -1)
    .execute()
  const found =
    contractId &&
    (await findTerms(
      workspace,
      contractId,
      products.map(({ id }) => id),
    ))
  if (!found) return products.map((product) => ({ ...product, terms: null, quote: null }))

  const { contract } = found
  const specialsOf = specialsByTarget(found.specialPrices)
  const day = todayIn(workspace)
  return products.map((product) => {
    const terms = { contract, specialPrices: specialsOf(product), day }
    return Object.assign(product, { terms, quote: quotePrice(product, 1, terms) })
  })
}

export async function offersById(
  workspace: Workspace,
  ids: readonly string[],
  contractId?: string | null,
): Promise<Map<string, Offer>> {
  const offers = await listOffers(workspace, { ids, contractId })
  return new Map(offers.map((offer) => [offer.id, offer]))
}

export async function findOffer(workspace: Workspace, id: string, contractId?: string | null) {
  return (await offersById(workspace, [id], contractId)).get(id) ?? null
}

export const quoteAt = (offer: Offer | null | undefined, qty: number): Quote | null =>
  offer?.terms ? quotePrice(offer, qty, offer.terms) : null

export function listProductGroups({ db }: Workspace) {
  return db.selectFrom('productGroups').select(['id', 'name']).orderBy('name').execute()
}
