import { priceId } from '@sales/domain/entities/catalogue'
import type { Row } from '@sales/domain/entities/registry'
import { exposureOf, isApproved } from '@sales/domain/rules/credit'
import type { Money } from '@sales/domain/rules/money'
import type { OrderedProduct, OrderFacts } from '@sales/domain/rules/ordering'
import type { OrgWriter } from '../../storage/orgWriter'
import { precompiled } from '../../storage/statements'
import type { Upload } from '../documents/kind'

const uninvoicedOrdersOf = precompiled((db, orgId: string, customerId: string) =>
  db
    .selectFrom('orders')
    .select(['status', 'invoiced', 'total', 'confirmedTotal', 'shortfall'])
    .where('orgId', '=', orgId)
    .where('customerId', '=', customerId)
    .where('invoiced', '=', false),
)

export async function loadExposure(org: OrgWriter, customer: Row<'customers'>): Promise<Money> {
  const { cashFreesCredit } = org.organisation
  const orders = await uninvoicedOrdersOf(org.db, org.orgId, customer.id)
  const payments = cashFreesCredit ? await org.findBy('payments', 'customerId', [customer.id]) : []
  return exposureOf({ debt: customer.debt, orders, payments, cashFreesCredit })
}

const ORDERED_PRODUCT = [
  'id',
  'groupId',
  'basePrice',
  'name',
  'unit',
  'isMarked',
  'barcodes',
] as const

export async function loadProducts(
  org: OrgWriter,
  productIds: readonly string[],
  priceTypeId: string | null | undefined,
): Promise<Map<string, OrderedProduct>> {
  const products = await org.pickBy('products', 'id', productIds, ORDERED_PRODUCT)
  const priceIds = priceTypeId
    ? productIds.map((productId) => priceId({ productId, priceTypeId }))
    : []
  const prices = await org.pickBy('prices', 'id', priceIds, ['productId', 'price'])
  const typePrices = new Map(prices.map(({ productId, price }) => [productId, price]))
  return new Map(
    products.map((product) => [
      product.id,
      Object.assign(product, { typePrice: typePrices.get(product.id) ?? null }),
    ]),
  )
}

export async function loadOrderFacts(
  org: OrgWriter,
  { author, body, day, judgedAt }: Upload<'order'>,
): Promise<OrderFacts & { customer: Row<'customers'> | undefined }> {
  const customer = await org.find('customers', body.customerId)
  const contract = await org.find('contracts', body.contractId)
  const productIds = body.lines.map(({ productId }) => productId)
  const requests = await org.findBy('creditRequests', 'orderId', [body.id])
  return {
    customer,
    contract,
    products: await loadProducts(org, productIds, contract?.priceTypeId),
    specialPrices: await org.findBy('specialPrices', 'customerId', [body.customerId]),
    exposure: customer ? await loadExposure(org, customer) : 0,
    approved: isApproved({ ...body, authorId: author.id }, requests, judgedAt),
    day,
  }
}
