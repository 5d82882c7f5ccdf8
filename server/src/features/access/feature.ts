import {
  codeBody,
  loginBody,
  loginReply,
  profile,
  refreshBody,
  tokenPair,
} from '@sales/domain/protocol/session'
import { DAY_MS } from '@sales/domain/rules/calendar'
import { rooms } from '../../realtime/realtime'
import type { Feature } from '../feature'
import { forgetExpired, loadProfile, refreshSession } from './sessions'
import { checkCode, sendCode } from './signIn'

const config = { access: 'public' } as const

export const accessFeature: Feature = {
  jobs: [{ name: 'forget expired sessions', everyMs: DAY_MS, run: forgetExpired }],

  routes(api, server) {
    api.post(
      '/auth/login',
      {
        config,
        schema: {
          summary: 'Check a password and send a code through the messenger',
          body: loginBody,
          response: { 200: loginReply },
        },
      },
      ({ body, ip }) => sendCode(server, body, ip),
    )

    api.post(
      '/auth/code',
      { config, schema: { summary: 'Check the code and the device', body: codeBody } },
      ({ body, ip }) => checkCode(server, body, ip),
    )

    api.post(
      '/auth/refresh',
      {
        config,
        schema: { summary: 'Renew tokens', body: refreshBody, response: { 200: tokenPair } },
      },
      ({ body }) => refreshSession(server, body.refreshToken),
    )

    api.get(
      '/auth/me',
      { schema: { summary: 'The caller and their organisations', response: { 200: profile } } },
      ({ caller }) => loadProfile(server.db, caller.id),
    )

    api.post('/auth/logout', { schema: { summary: 'End this session' } }, async ({ caller }) => {
      await server.db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute()
      server.realtime.disconnect(rooms.account(caller.id))
      return {}
    })
  },
}
