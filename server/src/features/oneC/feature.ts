import { oneCAccess, oneCReport, oneCSetup, oneCState } from '@sales/domain/protocol/oneC'
import { idValue } from '@sales/domain/protocol/values'
import { z } from 'zod'
import { runInOneProcess } from '../access/lease'
import type { Feature } from '../feature'
import { connect, disconnect, readState, testConnection } from './connection'
import { keepExchanging, noteOnConnection } from './rounds'

const PATH = '/admin/organisations/:id/1c'
const config = { access: 'administer' } as const
const params = z.object({ id: idValue })
const response = { 200: oneCState }

export const oneCFeature: Feature = {
  // A lease and not a job: a pull can outlast its period, and must not start on a second server.
  start: (server) => runInOneProcess(server, '1C', (signal) => keepExchanging(server, signal)),

  routes(api, server) {
    api.get(
      PATH,
      { config, schema: { summary: 'The 1C connection, without its password', params, response } },
      async (request) => readState(server.db, (await request.memberOf(request.params.id)).orgId),
    )

    api.post(
      `${PATH}/test`,
      {
        config,
        schema: {
          summary: 'Check a 1C base for every field that is used, and list its defaults',
          params,
          body: oneCAccess,
          response: { 200: oneCReport },
        },
      },
      async (request) => {
        const { orgId } = await request.memberOf(request.params.id)
        return testConnection(server, orgId, request.body)
      },
    )

    api.post(
      PATH,
      {
        config,
        schema: {
          summary: 'Connect a 1C base that passes the test',
          params,
          body: oneCSetup,
          response,
        },
      },
      async (request) => {
        const admin = await request.memberOf(request.params.id)
        await connect(server, admin, request.body)
        return readState(server.db, admin.orgId)
      },
    )

    api.post(
      `${PATH}/exchange`,
      {
        config,
        schema: { summary: 'Exchange with 1C within seconds, whatever wait was running', params },
      },
      async (request) => {
        const { orgId } = await request.memberOf(request.params.id)
        const now = server.now().toISOString()
        await noteOnConnection(server, orgId, { sendDueAt: now, pullDueAt: now })
        return {}
      },
    )

    api.delete(
      PATH,
      { config, schema: { summary: 'Disconnect 1C and forget its password', params } },
      async (request) => {
        await disconnect(server, await request.memberOf(request.params.id))
        return {}
      },
    )
  },
}
