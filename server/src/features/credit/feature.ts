import { creditDecisionBody, creditRequestBody } from '@sales/domain/protocol/creditRequest'
import { idValue } from '@sales/domain/protocol/values'
import { z } from 'zod'
import type { Feature } from '../feature'
import { decideCredit, noSuchRequest, requestCredit } from './requests'

export const creditFeature: Feature = {
  routes(api, server) {
    api.post(
      '/credit-requests',
      {
        config: { access: 'takeOrders' },
        schema: {
          summary: 'Ask the manager to let one order pass the credit limit; a repeat is harmless',
          body: creditRequestBody,
        },
      },
      async (request) => {
        const { body } = request
        const agent = await request.memberOf(body.orgId)
        const status = await server.store.write(
          agent.orgId,
          (org) => requestCredit(server, org, agent, body),
          agent.id,
        )
        return { id: body.id, status }
      },
    )

    api.post(
      '/credit-requests/:id/decision',
      {
        config: { access: 'manageTeam' },
        schema: {
          summary: 'Approve or decline a credit request; the first decision stands',
          params: z.object({ id: idValue }),
          body: creditDecisionBody,
        },
      },
      async (request) => {
        const { id } = request.params
        const found = await server.db
          .selectFrom('users')
          .innerJoin('creditRequests', 'creditRequests.orgId', 'users.orgId')
          .select('users.orgId')
          .where('users.id', '=', request.caller.id)
          .where('creditRequests.id', '=', id)
          .executeTakeFirst()
        if (!found) throw noSuchRequest()
        const manager = await request.memberOf(found.orgId)
        const status = await server.store.write(
          manager.orgId,
          (org) => decideCredit(org, manager, id, request.body),
          manager.id,
        )
        return { id, status }
      },
    )
  },
}
