import { dueQtyOf } from '@sales/domain/rules/delivery'
import { sumQuantities, totalOf } from '@sales/domain/rules/money'
import { spreadOverLines } from '@sales/domain/rules/ordering'
import type { Database } from '../../storage/schema'
import { logSync } from '../admin/syncLog'
import { returnRequestBody } from './bodies'
import type { Catalogues } from './catalogues'
import { keyFor, type Link } from './link'
import { guid } from './odata'
import { deliver } from './posting'
import { DOCUMENT_SETS } from './sets'
import { quantitiesOf, readShipped } from './shipments'

const requestKey = (link: Link, orderId: string) => keyFor(link, orderId, 'shortfall')

/** Until 1C has shipped an order, it has nothing to take back. */
export const unexaminedShortfalls = (db: Database, orgId: string) =>
  db
    .selectFrom('orders')
    .where('orgId', '=', orgId)
    .where('status', '=', 'delivered')
    .where('shortfall', '>', 0)
    .where('invoiced', '=', true)
    .where(
      'id',
      'not in',
      db.selectFrom('oneCShortfalls').select('orderId').where('orgId', '=', orgId),
    )

/** Asks 1C to take back what it shipped and the customer did not get. */
export async function sendShortfalls(link: Link, all: Catalogues) {
  const { server, orgId } = link
  const orders = await unexaminedShortfalls(server.db, orgId).selectAll().execute()
  const shippedOf = await readShipped(link, orders)
  for (const order of orders) {
    const due = order.lines.map((line) => ({ ...line, qty: dueQtyOf(line) }))
    const shipped = [...quantitiesOf(due)].map(([productId, qty]) => ({
      productId,
      qty: Math.min(qty, shippedOf(order).get(productId) ?? 0),
    }))
    const perLine = spreadOverLines(due, shipped) ?? []
    const lines = due
      .map((line, index) => ({
        ...line,
        qty: sumQuantities([perLine[index] ?? 0, -(line.deliveredQty ?? line.qty)]),
      }))
      .filter(({ qty }) => qty > 0)

    if (lines.length > 0) {
      const outcome = await deliver(
        link,
        DOCUMENT_SETS.returnRequest,
        requestKey(link, order.id),
        () => returnRequestBody(link, all, order, lines),
      )
      // The delivery stands whatever 1C says, so it is for the office to mend the request.
      if ('error' in outcome) {
        const message = `Shortfall of order ${order.backOfficeNumber}: ${outcome.error}`
        const error = { code: 'one_c_declined', message }
        await logSync(server, orgId, { source: 'oneC', action: 'return', error })
      }
    }
    await server.db
      .insertInto('oneCShortfalls')
      .values({ orgId, orderId: order.id, customerId: order.customerId, amount: totalOf(lines) })
      .onConflict((conflict) => conflict.doNothing())
      .execute()
  }
}

/** Once the office has dealt with a request, 1C's figure says all there is to say. */
export async function closeShortfalls(link: Link) {
  const { server, orgId, base } = link
  const open = await server.db
    .selectFrom('oneCShortfalls')
    .select('orderId')
    .where('orgId', '=', orgId)
    .where('amount', '>', 0)
    .execute()
  const keys = open.map(({ orderId }) => requestKey(link, orderId))
  const requests = await base.readByKeys(DOCUMENT_SETS.returnRequest, keys)
  const returns = await base.readAny(
    DOCUMENT_SETS.return,
    keys.map((key) => `ЗаявкаНаВозвратТоваровОтКлиента_Key eq ${guid(key)}`),
  )
  const takenBack = new Set(
    returns.filter((row) => row.Posted).map((row) => row.ЗаявкаНаВозвратТоваровОтКлиента_Key),
  )
  for (const { orderId } of open) {
    const request = requests.get(requestKey(link, orderId))
    const isOpen =
      request &&
      !request.DeletionMark &&
      !['Выполнена', 'Отклонена'].includes(request.Статус) &&
      !takenBack.has(request.Ref_Key)
    if (isOpen) continue
    await server.db
      .updateTable('oneCShortfalls')
      .set({ amount: 0 })
      .where('orgId', '=', orgId)
      .where('orderId', '=', orderId)
      .execute()
  }
}
