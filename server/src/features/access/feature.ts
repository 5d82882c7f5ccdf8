import {
  codeBody,
  invitation,
  loginBody,
  loginReply,
  passwordChangeBody,
  profile,
  refreshBody,
  tokenPair,
} from '@sales/domain/protocol/session'
import { DAY_MS } from '@sales/domain/rules/calendar'
import { textValue } from '@sales/domain/protocol/values'
import { Refusal } from '@sales/domain/protocol/refusal'
import { z } from 'zod'
import { rooms } from '../../realtime/realtime'
import type { Feature } from '../feature'
import { startBot } from './bot'
import { invitePage } from './invitePage'
import { findInvitation, publicUrl } from './invites'
import { changeOwnPassword } from './ownPassword'
import { forgetExpired, loadProfile, refreshSession } from './sessions'
import { checkCode, sendCode } from './signIn'

const config = { access: 'public' } as const
const inviteParams = z.object({ token: textValue(100) })

export const accessFeature: Feature = {
  jobs: [{ name: 'forget expired sessions', everyMs: DAY_MS, run: forgetExpired }],

  start: startBot,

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

    api.post(
      '/auth/password',
      {
        schema: {
          summary: "Change one's own password, which ends every session",
          body: passwordChangeBody,
        },
      },
      async ({ caller, body }) => {
        await changeOwnPassword(server, caller, body)
        return {}
      },
    )

    api.get(
      '/auth/invites/:token',
      {
        config,
        schema: {
          summary: 'Whom an unused invite is for',
          params: inviteParams,
          response: { 200: invitation },
        },
      },
      async ({ params }) => {
        const found = await findInvitation(server, params.token)
        if (!found) throw new Refusal('not_found', 'This invite has been used or has expired')
        return found
      },
    )

    api.get(
      '/invite/:token',
      { config, schema: { summary: "An invite's page, for a person", params: inviteParams } },
      async (request, reply) => {
        const { token } = request.params
        const language = /^ru\b/i.test(request.headers['accept-language'] ?? '') ? 'ru' : 'en'
        const found = await findInvitation(server, token)
        const page = invitePage(language, publicUrl(server, request), token, found)
        return reply.type('text/html; charset=utf-8').send(page)
      },
    )

    api.post('/auth/logout', { schema: { summary: 'End this session' } }, async ({ caller }) => {
      await server.db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute()
      server.realtime.disconnect(rooms.account(caller.id))
      return {}
    })
  },
}
