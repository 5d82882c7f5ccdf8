import { ENTITY_NAMES } from '@sales/domain/entities/registry'
import { Refusal } from '@sales/domain/protocol/refusal'
import { pullBody } from '@sales/domain/protocol/sync'
import { idValue, textValue } from '@sales/domain/protocol/values'
import { z } from 'zod'
import type { Feature } from '../feature'
import { pullAll, pullEntity } from './pull'

export const syncFeature: Feature = {
  routes(api, server) {
    api.get(
      '/sync/:entity',
      {
        schema: {
          summary: "One entity's changes since a cursor, within the caller's scope",
          params: z.object({ entity: z.string().describe(ENTITY_NAMES.join(', ')) }),
          querystring: z.object({
            orgId: idValue,
            cursor: textValue(200).optional(),
            limit: z.coerce.number().min(1).transform(Math.floor).optional(),
          }),
        },
      },
      async (request) => {
        const member = await request.memberOf(request.query.orgId)
        const entity = ENTITY_NAMES.find((name) => name === request.params.entity)
        if (!entity) throw new Refusal('not_found', 'No such entity')
        return pullEntity(server, member, entity, request.query)
      },
    )

    api.post(
      '/sync',
      { schema: { summary: "Every entity's changes in the app's compact form", body: pullBody } },
      async (request) => pullAll(server, await request.memberOf(request.body.orgId), request.body),
    )
  },
}
