import { newUserBody, organisationSettings, userChangesBody } from '@sales/domain/protocol/session'
import { idValue } from '@sales/domain/protocol/values'
import { z } from 'zod'
import { replaceExchangeKey } from '../exchange/keys'
import type { Feature } from '../feature'
import { changeOrganisation, createOrganisation } from './organisations'
import { changeUser, createUser, resetDevice } from './users'

const config = { access: 'administer' } as const
const params = z.object({ id: idValue })

export const adminFeature: Feature = {
  routes(api, server) {
    api.post(
      '/admin/organisations',
      {
        config,
        schema: {
          summary: 'Create an organisation, which the caller joins',
          body: organisationSettings.partial({ backOffice: true, cashFreesCredit: true }),
        },
      },
      async ({ body, caller }) => ({ id: (await createOrganisation(server, body, caller)).id }),
    )

    api.patch(
      '/admin/organisations/:id',
      {
        config,
        schema: { summary: 'Change an organisation', params, body: organisationSettings.partial() },
      },
      async (request) => {
        const admin = await request.memberOf(request.params.id)
        return changeOrganisation(server, admin.orgId, request.body, admin.id)
      },
    )

    api.post(
      '/admin/organisations/:id/exchange-key',
      { config, schema: { summary: "Replace the back office's key; it is shown once", params } },
      async (request) => {
        const admin = await request.memberOf(request.params.id)
        return { key: await server.store.write(admin.orgId, replaceExchangeKey, admin.id) }
      },
    )

    api.post(
      '/admin/users',
      { config, schema: { summary: 'Create a user', body: newUserBody } },
      ({ caller, body }) => createUser(server, caller, body),
    )

    api.patch(
      '/admin/users/:id',
      { config, schema: { summary: 'Change a user', params, body: userChangesBody } },
      (request) => changeUser(server, request.caller, request.params.id, request.body),
    )

    api.post(
      '/admin/users/:id/reset-device',
      { config, schema: { summary: "Unbind a user's device and end their sessions", params } },
      async (request) => {
        await resetDevice(server, request.caller, request.params.id)
        return {}
      },
    )
  },
}
