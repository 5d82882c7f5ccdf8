import { handInBody, refusedCashBody, writeOffBody } from '@sales/domain/protocol/workdayBodies'
import type { Feature } from '../feature'
import { writeBody } from '../requests'
import { deliveryKind } from './deliveryKind'
import { listPaymentsOn } from './orderPayments'
import { paymentKind } from './paymentKind'
import { confirmHandIn, writeOffCash } from './settlements'
import { countPayments, countRefusedCash } from './takings'
import { visitKind } from './visitKind'

export const workdayFeature: Feature = {
  documents: { payment: paymentKind, delivery: deliveryKind, visit: visitKind },
  reactions: {
    async payments(org, changes) {
      await countPayments(org, changes)
      await listPaymentsOn(
        org,
        changes.flatMap(({ before, after }) => [before?.orderId, after?.orderId]),
      )
    },
    // A payment can arrive before its order does, and each revision of an order starts afresh.
    orders: (org, changes) =>
      listPaymentsOn(
        org,
        changes
          .filter(({ before, after }) => before?.revision !== after?.revision)
          .map(({ id }) => id),
      ),
  },

  routes(api, server) {
    api.post(
      '/cash/refused',
      {
        // Open to every role, as its taker may have been promoted since.
        schema: {
          summary: 'Report cash taken with a refused payment; a repeat is harmless',
          body: refusedCashBody,
        },
      },
      (request) =>
        writeBody(server, request, (org, { id }, body) => countRefusedCash(org, id, body)),
    )

    api.post(
      '/cash/hand-ins',
      {
        config: { access: 'manageTeam' },
        schema: { summary: "Confirm a hand-in of a team member's cash", body: handInBody },
      },
      (request) => writeBody(server, request, confirmHandIn),
    )

    api.post(
      '/cash/write-offs',
      {
        config: { access: 'manageTeam' },
        schema: {
          summary: 'Write off the cash of a rejected, edited or deleted payment',
          body: writeOffBody,
        },
      },
      (request) => writeBody(server, request, writeOffCash),
    )
  },
}
