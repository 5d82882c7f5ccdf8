import type { Row } from '@sales/domain/entities/registry'
import type { DocumentResult } from '@sales/domain/protocol/exchange'
import { dueQtyOf } from '@sales/domain/rules/delivery'
import { groupBy } from '@sales/domain/rules/grouping'
import { ACCEPTED_STATUSES } from '@sales/domain/rules/lifecycle'
import { sumQuantities } from '@sales/domain/rules/money'
import type { z } from 'zod'
import { answerDocument } from '../documents/answer'
import { keyFor, type Link } from './link'
import { guid } from './odata'
import { DOCUMENT_SETS } from './sets'

type Order = Pick<Row<'orders'>, 'id' | 'revision' | 'status' | 'lines'>
export type Quantities = ReadonlyMap<string, number>

export const quantitiesOf = (lines: readonly { productId: string; qty: number }[]): Quantities =>
  lines.reduce(
    (sums, { productId, qty }) =>
      sums.set(productId, sumQuantities([sums.get(productId) ?? 0, qty])),
    new Map<string, number>(),
  )

const goodsIn = (lines: readonly { Номенклатура_Key: string | null; Количество: number }[]) =>
  quantitiesOf(
    lines.map((line) => ({ productId: line.Номенклатура_Key ?? '', qty: line.Количество })),
  )

/** Returns what 1C's posted sales have shipped of any of these orders. */
export async function readShipped(link: Link, orders: readonly Order[]) {
  const keyOf = ({ id, revision }: Order) => keyFor(link, id, revision)
  const { order: orderSet, shipment, shipmentLine } = DOCUMENT_SETS
  const lines = await link.base.readAny(
    shipmentLine,
    orders.map((order) => `ЗаказКлиента eq cast(${guid(keyOf(order))}, '${orderSet.name}')`),
    'Ref_Key,LineNumber',
  )
  const sales = await link.base.readByKeys(
    shipment,
    lines.map((line) => line.Ref_Key),
  )
  const posted = groupBy(lines, (line) => sales.get(line.Ref_Key)?.Posted && line.ЗаказКлиента)
  return (order: Order) => goodsIn(posted.get(keyOf(order)) ?? [])
}

function newsOf(
  order: Order,
  inOneC: z.output<typeof DOCUMENT_SETS.order.row>,
  shipped: Quantities,
): Omit<DocumentResult, 'id' | 'revision'> | null {
  const kept = goodsIn(inOneC.Товары.filter((line) => !line.Отменено))
  const isClosed = inOneC.Статус === 'Закрыт' || inOneC.DeletionMark
  const lines = [...quantitiesOf(order.lines)].map(([productId, qty]) => ({
    productId,
    qty: Math.min(qty, (isClosed ? shipped : kept).get(productId) ?? 0),
  }))
  const isDelivered = order.status === 'delivered'
  if (!isDelivered && lines.every(({ qty }) => qty === 0)) {
    return { status: 'rejected', error: 'The order was cancelled in 1C' }
  }

  // Where the sale is entered after the delivery, it holds only what was handed over.
  const due = quantitiesOf(
    order.lines.map((line) => ({ ...line, qty: line.deliveredQty ?? dueQtyOf(line) })),
  )
  const invoiced =
    shipped.size > 0 &&
    lines.every(({ productId, qty }) => {
      const expected = isDelivered ? Math.min(qty, due.get(productId) ?? 0) : qty
      return (shipped.get(productId) ?? 0) >= expected
    })
  const isChanged = !isDelivered && lines.some(({ productId, qty }) => qty !== due.get(productId))
  if (!invoiced && !isChanged) return null
  return { status: 'accepted', invoiced, lines: isChanged ? lines : null }
}

/** Watches accepted orders until 1C has shipped them, for smaller quantities and cancellations. */
export async function followOrders(link: Link) {
  const { server, orgId, base } = link
  const orders = await server.db
    .selectFrom('orders')
    .select(['id', 'revision', 'status', 'lines'])
    .where('orgId', '=', orgId)
    .where('status', 'in', ACCEPTED_STATUSES)
    .where('invoiced', '=', false)
    .execute()
  const found = await base.readByKeys(
    DOCUMENT_SETS.order,
    orders.map(({ id, revision }) => keyFor(link, id, revision)),
  )
  const shippedOf = await readShipped(link, orders)
  for (const order of orders) {
    const { id, revision } = order
    const inOneC = found.get(keyFor(link, id, revision))
    const news = inOneC && newsOf(order, inOneC, shippedOf(order))
    if (!news) continue
    await server.store.write(orgId, (org) => answerDocument(server, org, { id, revision, ...news }))
  }
}
