import type { ReturnLine } from '@sales/domain/entities/fieldwork'
import type { Row } from '@sales/domain/entities/registry'
import { ACCEPTED_STATUSES } from '@sales/domain/rules/lifecycle'
import { lastSoldLines, ORDERS_SEARCHED, presentPrice } from '@sales/domain/rules/returning'

import { todayIn, type Workspace } from '../workspace'

/** One of each product that the customer has bought, at the price last paid. */
export async function listBoughtGoods(
  { db }: Workspace,
  customerId: string,
  orderId: string | null,
): Promise<ReturnLine[]> {
  const orders = await db
    .selectFrom('orders')
    .select(['id', 'status', 'postedAt', 'lines'])
    .where('customerId', '=', customerId)
    .where('status', 'in', ACCEPTED_STATUSES)
    .orderBy('postedAt', 'desc')
    .limit(ORDERS_SEARCHED)
    .execute()
  return [...lastSoldLines(orders, orderId).values()]
    .map(({ productId, name, unit, price }) => ({ productId, name, unit, price, qty: 1 }))
    .sort((a, b) => a.name.localeCompare(b.name))
}

export async function findPresentPrice(
  workspace: Workspace,
  customerId: string,
  product: Pick<Row<'products'>, 'id' | 'groupId' | 'basePrice'>,
  qty: number,
) {
  const { db } = workspace
  return presentPrice(product, qty, {
    contracts: await db
      .selectFrom('contracts')
      .selectAll()
      .where('customerId', '=', customerId)
      .execute(),
    prices: await db
      .selectFrom('prices')
      .innerJoin('products', 'products.ordinal', 'prices.ordinal')
      .select(['products.id as productId', 'priceTypeId', 'price'])
      .where('products.id', '=', product.id)
      .execute(),
    specialPrices: await db
      .selectFrom('specialPrices')
      .selectAll()
      .where('customerId', '=', customerId)
      .execute(),
    day: todayIn(workspace),
  })
}
