import { priceId } from '@sales/domain/entities/catalogue'
import { MAX_PHOTOS } from '@sales/domain/entities/fieldwork'
import { invalidAt, Refusal } from '@sales/domain/protocol/refusal'
import { can } from '@sales/domain/rules/access'
import { isValidOn } from '@sales/domain/rules/calendar'
import { ACCEPTED_STATUSES } from '@sales/domain/rules/lifecycle'
import { splitsMarkedUnit } from '@sales/domain/rules/marking'
import { MAX_MONEY, moneyToWire, totalOf } from '@sales/domain/rules/money'
import {
  findReturnGaps,
  lastSoldLines,
  ORDERS_SEARCHED,
  presentPrice,
  refundsTooMuch,
  type PresentTerms,
} from '@sales/domain/rules/returning'
import type { OrgWriter } from '../../storage/orgWriter'
import { requireCustomerOrOrder, type DocumentKind, type Upload } from '../documents/kind'
import { pricesOnPhone } from '../orders/pricesOnPhone'
import { requireKnownProducts } from './knownProducts'
import { claimPhotos } from './photos'

function loadSales(org: OrgWriter, { body, judgedAt }: Upload<'return'>) {
  return org.db
    .selectFrom('orders')
    .select(['id', 'status', 'postedAt', 'lines', 'forwarderId'])
    .where('orgId', '=', org.orgId)
    .where('customerId', '=', body.customerId)
    .where('status', 'in', ACCEPTED_STATUSES)
    .where((eb) => eb('postedAt', '<=', judgedAt).or('id', '=', body.orderId ?? ''))
    .orderBy('postedAt', 'desc')
    .limit(ORDERS_SEARCHED)
    .execute()
}

async function loadTerms(org: OrgWriter, { body, day }: Upload<'return'>): Promise<PresentTerms> {
  const contracts = await org.findBy('contracts', 'customerId', [body.customerId])
  const priceIds = contracts.flatMap(({ priceTypeId }) =>
    priceTypeId ? body.lines.map(({ productId }) => priceId({ productId, priceTypeId })) : [],
  )
  return {
    contracts,
    prices: await org.findBy('prices', 'id', priceIds),
    specialPrices: await org.findBy('specialPrices', 'customerId', [body.customerId]),
    day,
  }
}

/** For each line, the most that the rule can have given on the phone as it was last synced. */
async function highestOnPhone(org: OrgWriter, upload: Upload<'return'>, terms: PresentTerms) {
  const { lines } = upload.body
  const byContract: number[][][] = []
  for (const contract of terms.contracts.filter((each) => isValidOn(each, terms.day))) {
    byContract.push(await pricesOnPhone(org, upload, contract, lines))
  }
  return lines.map((_, index) => {
    const priced = byContract.map((prices) => prices[index] ?? []).filter(({ length }) => length)
    return priced.length > 0 ? Math.min(...priced.map((prices) => Math.max(...prices))) : 0
  })
}

/** The author's prices stand. The server only sets its own figure beside each. */
async function examineLines(org: OrgWriter, upload: Upload<'return'>) {
  const { author, body } = upload
  const products = await requireKnownProducts(org, body.lines, ['lines'])
  const split = body.lines.findIndex((line) =>
    splitsMarkedUnit(products.get(line.productId), line.qty),
  )
  if (split >= 0) throw invalidAt(['lines', split, 'qty'], 'Marked goods come back in whole units')
  const sales = await loadSales(org, upload)
  const sold = lastSoldLines(sales, body.orderId)
  const carried = lastSoldLines(
    sales.filter(({ forwarderId }) => forwarderId === author.id),
    body.orderId,
  )
  const terms = await loadTerms(org, upload)
  const onPhone = await highestOnPhone(org, upload, terms)
  return body.lines.map((line, index) => {
    const product = products.get(line.productId)
    const sale = carried.get(line.productId) ?? sold.get(line.productId)
    const { name = line.productId, unit = null } = product ?? sale ?? {}
    const expectedPrice = sale?.price ?? (product ? presentPrice(product, line.qty, terms) : null)
    // The row syncs back to its author, and a forwarder may see only their own orders' prices.
    const isShown = can(author.role, 'seePrices') || carried.has(line.productId)
    const wasRight = !sale && line.price <= (onPhone[index] ?? 0)
    const isTooHigh = !wasRight && refundsTooMuch({ ...line, expectedPrice })
    return { line, name, unit, expectedPrice, isShown, isTooHigh }
  })
}

export const returnKind: DocumentKind<'return'> = {
  cancellable: true,

  async examine(org, upload) {
    const { author, body } = upload
    await requireCustomerOrOrder(org, author, body)
    if (findReturnGaps(body).includes('photos')) {
      throw new Refusal('photos_required', `A return needs 1 to ${MAX_PHOTOS} photos`)
    }
    await claimPhotos(org, author.id, body.photoIds, { entity: 'returns', id: body.id })
    const total = totalOf(body.lines)
    if (total > MAX_MONEY) throw invalidAt(['lines'], 'The total is too large')

    const examined = await examineLines(org, upload)
    const isFlagged = examined.some(({ isTooHigh }) => isTooHigh)
    return {
      fields: {
        customerId: body.customerId,
        total,
        flags: isFlagged ? ['price_below_rule'] : [],
        lines: examined.map(({ line, name, unit, expectedPrice, isShown }) => ({
          ...line,
          name,
          unit,
          expectedPrice: isShown ? expectedPrice : null,
        })),
      },
      forBackOffice: {
        total: moneyToWire(total),
        lines: examined.map(({ line, expectedPrice }) => ({
          ...line,
          price: moneyToWire(line.price),
          expectedPrice: expectedPrice === null ? null : moneyToWire(expectedPrice),
        })),
      },
    }
  },

  debtEffect: ({ total }) => -total,
}
