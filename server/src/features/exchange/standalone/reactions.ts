import type { DocumentRow } from '@sales/domain/entities/entity'
import { isAccepted } from '@sales/domain/rules/lifecycle'
import type { Change, OrgWriter } from '../../../storage/orgWriter'
import type { Reactions } from '../../../storage/store'
import { billedFor, settleInvoices } from './invoices'
import { moveStock, orderMoves, returnMoves } from './stock'

const keepsOwnBooks = (org: OrgWriter) => org.organisation.backOffice === 'none'

async function settleAfter(org: OrgWriter, changes: Change<DocumentRow>[]) {
  const counts = (row: DocumentRow | null) => Boolean(row && isAccepted(row.status))
  const customerIds = changes.flatMap(({ before, after }) =>
    after && counts(before) !== counts(after) ? after.customerId : [],
  )
  for (const customerId of new Set(customerIds)) await settleInvoices(org, customerId, [])
}

/** With no back office, the server keeps stock and open invoices itself. */
export const standaloneReactions: Reactions = {
  async orders(org, changes) {
    if (!keepsOwnBooks(org)) return
    await moveStock(org, changes, orderMoves)
    const rebilled = changes.flatMap(({ before, after }) =>
      after && billedFor(before) !== billedFor(after) ? after : [],
    )
    for (const customerId of new Set(rebilled.map((order) => order.customerId))) {
      await settleInvoices(
        org,
        customerId,
        rebilled.filter((order) => order.customerId === customerId),
      )
    }
  },
  async payments(org, changes) {
    if (keepsOwnBooks(org)) await settleAfter(org, changes)
  },
  async returns(org, changes) {
    if (!keepsOwnBooks(org)) return
    await moveStock(org, changes, returnMoves)
    await settleAfter(org, changes)
  },
}
