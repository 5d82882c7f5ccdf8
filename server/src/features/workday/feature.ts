import { handInBody, refusedCashBody, writeOffBody } from '@sales/domain/protocol/workdayBodies'
import type { FastifyRequest } from 'fastify'
import type { OrgWriter } from '../../storage/orgWriter'
import type { Member } from '../access/callers'
import type { Feature } from '../feature'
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
    async function write<Body extends { orgId: string }, Reply>(
      request: Pick<FastifyRequest, 'memberOf'> & { body: Body },
      work: (org: OrgWriter, member: Member, body: Body) => Promise<Reply>,
    ) {
      const member = await request.memberOf(request.body.orgId)
      return server.store.write(member.orgId, (org) => work(org, member, request.body), member.id)
    }

    api.post(
      '/cash/refused',
      {
        // Open to every role, as its taker may have been promoted since.
        schema: {
          summary: 'Report cash taken with a refused payment; a repeat is harmless',
          body: refusedCashBody,
        },
      },
      async (request) => {
        await write(request, (org, { id }, body) => countRefusedCash(org, id, body))
        return {}
      },
    )

    api.post(
      '/cash/hand-ins',
      {
        config: { access: 'manageTeam' },
        schema: { summary: "Confirm a hand-in of a team member's cash", body: handInBody },
      },
      (request) => write(request, confirmHandIn),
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
      (request) => write(request, writeOffCash),
    )
  },
}
