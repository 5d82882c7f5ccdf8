import { uploadReply } from '@sales/domain/protocol/documents'
import {
  changedReply,
  customerAssignment,
  documentDecision,
  orderAssignment,
  planTargetsBody,
  teamContactsReply,
} from '@sales/domain/protocol/team'
import { DAY_MS } from '@sales/domain/rules/calendar'
import type { Feature } from '../feature'
import { idParams, inOrganisation, writeBody } from '../requests'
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
      (request) => writeBody(server, request, assignCustomers),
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
      (request) => writeBody(server, request, assignOrders),
    )

    api.post(
      '/documents/:id/decision',
      {
        config,
        schema: {
          summary: 'Approve or decline a document that waits for a person',
          params: idParams,
          body: documentDecision,
          response: { 200: uploadReply },
        },
      },
      (request) =>
        writeBody(server, request, (org, manager, body) =>
          decideDocument(server, org, manager, request.params.id, body),
        ),
    )

    api.post(
      '/admin/plan-targets',
      {
        config: { access: 'administer' },
        schema: { summary: 'Set or remove monthly targets', body: planTargetsBody },
      },
      (request) =>
        writeBody(server, request, (org, _admin, { targets }) => setTargetsByHand(org, targets)),
    )

    api.get(
      '/team/contacts',
      {
        config,
        schema: {
          summary: "When each team member's phone was last heard from",
          querystring: inOrganisation,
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
