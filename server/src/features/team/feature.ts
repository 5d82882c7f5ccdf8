import { uploadReply } from '@sales/domain/protocol/documents'
import {
  changedReply,
  customerAssignment,
  documentDecision,
  orderAssignment,
  planTargetsBody,
  teamContactsReply,
} from '@sales/domain/protocol/team'
import { idValue } from '@sales/domain/protocol/values'
import { DAY_MS } from '@sales/domain/rules/calendar'
import type { FastifyRequest } from 'fastify'
import { z } from 'zod'
import type { OrgWriter } from '../../storage/orgWriter'
import type { Member } from '../access/callers'
import type { Feature } from '../feature'
import { assignCustomers, assignOrders } from './assignments'
import { decideDocument } from './decisions'
import { listContacts } from './members'
import { setTargetsByHand } from './targets'
import { trackRoutes } from './trackRoutes'
import { forgetOldPoints } from './tracks'

const config = { access: 'manageTeam' } as const

export const teamFeature: Feature = {
  jobs: [{ name: 'forget-old-track-points', everyMs: DAY_MS, run: forgetOldPoints }],

  routes(api, server) {
    trackRoutes(api, server)

    async function decide<Body extends { orgId: string }, Result>(
      request: Pick<FastifyRequest, 'memberOf'> & { body: Body },
      work: (org: OrgWriter, manager: Member, body: Body) => Promise<Result>,
    ) {
      const manager = await request.memberOf(request.body.orgId)
      return server.store.write(
        manager.orgId,
        (org) => work(org, manager, request.body),
        manager.id,
      )
    }

    api.post(
      '/customers/assign',
      {
        config,
        schema: {
          summary: "Replace customers' agents, within the caller's team",
          body: customerAssignment,
          response: { 200: changedReply },
        },
      },
      (request) => decide(request, assignCustomers),
    )

    api.post(
      '/orders/assign',
      {
        config,
        schema: {
          summary: 'Give accepted orders to a forwarder',
          body: orderAssignment,
          response: { 200: changedReply },
        },
      },
      (request) => decide(request, assignOrders),
    )

    api.post(
      '/documents/:id/decision',
      {
        config,
        schema: {
          summary: 'Approve or decline a document that waits for a person',
          params: z.object({ id: idValue }),
          body: documentDecision,
          response: { 200: uploadReply },
        },
      },
      (request) =>
        decide(request, (org, manager, body) =>
          decideDocument(server, org, manager, request.params.id, body),
        ),
    )

    api.post(
      '/admin/plan-targets',
      {
        config: { access: 'administer' },
        schema: { summary: 'Set or remove monthly targets', body: planTargetsBody },
      },
      (request) => decide(request, (org, _admin, { targets }) => setTargetsByHand(org, targets)),
    )

    api.get(
      '/team/contacts',
      {
        config,
        schema: {
          summary: "When each team member's phone was last heard from",
          querystring: z.object({ orgId: idValue }),
          response: { 200: teamContactsReply },
        },
      },
      async (request) => ({
        items: await listContacts(server.db, await request.memberOf(request.query.orgId)),
        checkedAt: server.now().toISOString(),
      }),
    )
  },
}
