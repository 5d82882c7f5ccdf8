import { ACCEPTED_STATUSES } from '@sales/domain/rules/lifecycle'
import type { ServerContext } from '../../../context'
import { answerDocument } from '../../documents/answer'

/** An order that the back office never invoiced would otherwise use up credit for ever. */
export async function invoiceOpenOrders(server: ServerContext, orgId: string) {
  const orders = await server.db
    .selectFrom('orders')
    .select(['id', 'revision'])
    .where('orgId', '=', orgId)
    .where('status', 'in', ACCEPTED_STATUSES)
    .where('invoiced', '=', false)
    .execute()
  for (const order of orders) {
    await server.store.write(orgId, (org) =>
      answerDocument(server, org, { ...order, status: 'accepted', invoiced: true }),
    )
  }
}
