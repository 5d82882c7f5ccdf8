import { priceId } from '@sales/domain/entities/catalogue'
import type { Row } from '@sales/domain/entities/registry'
import type { DocumentType } from '@sales/domain/protocol/documents'
import type { Instant } from '@sales/domain/rules/calendar'
import type { Money } from '@sales/domain/rules/money'
import { quotePrice, specialsByTarget } from '@sales/domain/rules/pricing'
import type { OrgWriter } from '../../storage/orgWriter'
import type { Upload } from '../documents/kind'
import { findContact } from '../sync/contacts'
import { loadReplacedTerms, oldestKept, type ReplacedTerm } from './replacedTerms'

type Posting = Pick<Upload<DocumentType>, 'author' | 'judgedAt' | 'day'>

/**
 * When the phone can have got its prices, by the server's own record of it: from the last sync
 * that is known to have reached it or, if it has synced since posting, from when its outbox was
 * last empty.
 */
async function syncMoments(org: OrgWriter, { author, judgedAt }: Posting) {
  const contact = await findContact(org.db, author)
  const last = contact?.lastSyncedAt
  if (!last) return null
  const [from = last] = [last, contact.confirmedSyncAt, judgedAt < last && contact.outboxEmptyAt]
    .filter((moment) => typeof moment === 'string')
    .sort()
  const kept = (moment: Instant) => (moment < oldestKept(org.now) ? oldestKept(org.now) : moment)
  return { from: kept(from), last: kept(last) }
}

/** Each replaced row as it stood at the moment, by entity and id; null if it was not there yet. */
function asOf(history: readonly ReplacedTerm[], moment: Instant) {
  return <R>(entity: ReplacedTerm['entity']) => {
    const rows = history.filter((row) => row.entity === entity && row.replacedAt > moment)
    return new Map(rows.reverse().map(({ id, replacedRow }) => [id, replacedRow as R | null]))
  }
}

/**
 * For each line, the prices that the rules can have given on its author's phone, as it was synced
 * when the document was posted. Empty for a line, or a phone, that nothing vouches for.
 */
export async function pricesOnPhone(
  org: OrgWriter,
  posting: Posting,
  contract: Row<'contracts'>,
  lines: readonly { productId: string; qty: number }[],
): Promise<Money[][]> {
  const synced = lines.length > 0 && (await syncMoments(org, posting))
  if (!synced) return lines.map(() => [])
  const productIds = lines.map(({ productId }) => productId)
  const history = await loadReplacedTerms(org, [contract.customerId, ...productIds], synced.from)
  const moments = new Set([
    synced.from,
    synced.last,
    ...history
      .map((row) => row.replacedAt)
      .filter((at) => at <= posting.judgedAt && at <= synced.last),
  ])

  const pasts = [...moments].map((moment) => {
    const past = asOf(history, moment)
    return { past, terms: { ...contract, ...past<object>('contracts').get(contract.id) } }
  })
  const priceTypeIds = new Set(pasts.flatMap(({ terms }) => terms.priceTypeId ?? []))
  const products = await org.findMany('products', productIds)
  const prices = await org.findMany(
    'prices',
    [...priceTypeIds].flatMap((priceTypeId) =>
      productIds.map((productId) => priceId({ productId, priceTypeId })),
    ),
  )
  const specials = await org.findBy('specialPrices', 'customerId', [contract.customerId])

  const byMoment = pasts.map(({ past, terms }) => {
    const pastProducts = past<object>('products')
    const pastPrices = past<{ price: Money }>('prices')
    const pastSpecials = past<Row<'specialPrices'>>('specialPrices')
    const specialsOf = specialsByTarget([
      ...specials.filter(({ id }) => !pastSpecials.has(id)),
      ...[...pastSpecials.values()].filter((special) => special !== null),
    ])
    return lines.map(({ productId, qty }) => {
      const present = products.get(productId)
      if (!present) return undefined
      const id = priceId({ productId, priceTypeId: terms.priceTypeId ?? '' })
      const typePrice = (pastPrices.get(id) ?? prices.get(id))?.price ?? null
      const product = { ...present, ...pastProducts.get(productId), typePrice }
      const specialPrices = specialsOf(product)
      return quotePrice(product, qty, { contract: terms, specialPrices, day: posting.day })?.price
    })
  })
  return lines.map((_, line) => byMoment.flatMap((quoted) => quoted[line] ?? []))
}
