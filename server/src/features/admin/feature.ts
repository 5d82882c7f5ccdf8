import {
  account,
  administeredOrganisation,
  invite,
  listOf,
  oneTimeCode,
} from '@sales/domain/protocol/admin'
import { newUserBody, organisationSettings, userChangesBody } from '@sales/domain/protocol/session'
import { MINUTE_MS, DAY_MS } from '@sales/domain/rules/calendar'
import { subscribedOrganisationsOf } from '../access/callers'
import { createInvite, publicUrl } from '../access/invites'
import { issueOneTimeCode } from '../access/oneTimeCodes'
import { replaceExchangeKey } from '../exchange/keys'
import type { Feature } from '../feature'
import { idParams as params, inOrganisation } from '../requests'
import { findAccount, listAccounts } from './accounts'
import { reportStalledExchanges } from './health'
import { addMonitoringRoutes } from './monitoringRoutes'
import { changeOrganisation, createOrganisation, listOrganisations } from './organisations'
import { forgetOldSyncLog } from './syncLog'
import { logTraffic } from './traffic'
import { changeUser, createUser, resetDevice } from './users'

const config = { access: 'administer' } as const

export const adminFeature: Feature = {
  jobs: [
    { name: 'report stalled exchanges', everyMs: 5 * MINUTE_MS, run: reportStalledExchanges },
    { name: 'forget the old sync log', everyMs: DAY_MS, run: forgetOldSyncLog },
  ],

  routes(api, server) {
    logTraffic(api, server)
    addMonitoringRoutes(api, server)

    api.get(
      '/admin/organisations',
      {
        config,
        schema: {
          summary: "The caller's organisations",
          response: { 200: listOf(administeredOrganisation) },
        },
      },
      async ({ caller }) => ({ items: await listOrganisations(server.db, caller.id) }),
    )

    api.post(
      '/admin/organisations',
      {
        config,
        schema: {
          summary: 'Create an organisation, which the caller joins',
          body: organisationSettings.partial({ backOffice: true, cashFreesCredit: true }),
        },
      },
      async ({ body, caller }) => {
        // A new organisation starts active, which must not be a way out of a lapsed subscription.
        await subscribedOrganisationsOf(server.db, caller.id)
        return { id: (await createOrganisation(server, body, caller)).id }
      },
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

    api.get(
      '/admin/users',
      {
        config,
        schema: {
          summary: "An organisation's users, with their devices",
          querystring: inOrganisation,
          response: { 200: listOf(account) },
        },
      },
      async (request) => ({
        items: await listAccounts(server, await request.memberOf(request.query.orgId)),
      }),
    )

    api.get(
      '/admin/users/:id',
      {
        config,
        schema: { summary: 'A user, with their device', params, response: { 200: account } },
      },
      (request) => findAccount(server, request.caller, request.params.id),
    )

    api.post(
      '/admin/users/:id/invite',
      {
        config,
        schema: {
          summary: "Replace a user's invite, which links their Telegram",
          params,
          response: { 200: invite },
        },
      },
      (request) =>
        createInvite(server, request.caller, request.params.id, publicUrl(server, request)),
    )

    api.post(
      '/admin/users/:id/one-time-code',
      {
        config,
        schema: {
          summary: "Issue a sign-in code in place of the messenger's",
          params,
          response: { 200: oneTimeCode },
        },
      },
      (request) => issueOneTimeCode(server, request.caller, request.params.id),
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
