import { Refusal } from '@sales/domain/protocol/refusal'
import {
  OLDEST_PROTOCOL_VERSION,
  PROTOCOL_HEADER,
  PROTOCOL_VERSION,
} from '@sales/domain/protocol/version'
import { can, type Ability } from '@sales/domain/rules/access'
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify'
import type { ZodTypeProvider } from 'fastify-type-provider-zod'
import type { ServerContext } from '../context'
import { findCaller, findMember, type Caller, type Member } from '../features/access/callers'
import { findExchangeOrganisation } from '../features/exchange/keys'

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>

/** Who may call a route: anyone, a back office, any signed-in user, or one with an ability. */
export type Access = 'public' | 'exchange' | 'user' | Ability

declare module 'fastify' {
  interface FastifyContextConfig {
    /** `user` where left out, so that no route is open by mistake. */
    access?: Access
  }
  interface FastifyRequest {
    /** Set unless the route is public or for a back office. */
    caller: Caller
    /** Set on a back office's routes. */
    exchangeOrgId: string
    /** The caller within an organisation; refuses one that is not theirs or has lapsed. */
    memberOf(orgId: string): Promise<Member>
  }
}

/** Checks access before a body is read, against the user's current record and not the token. */
export function guardRoutes(api: Api, server: ServerContext) {
  api.decorateRequest('caller')
  api.decorateRequest('exchangeOrgId', '')
  api.decorateRequest('memberOf', function (this: FastifyRequest, orgId: string) {
    return findMember(server.db, this.caller, orgId)
  })

  api.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store').header(PROTOCOL_HEADER, PROTOCOL_VERSION)
    if (Number(request.headers[PROTOCOL_HEADER]) < OLDEST_PROTOCOL_VERSION) {
      throw new Refusal('app_too_old', 'This app is too old for the server. Update it')
    }
    const { access = 'user' } = request.routeOptions.config
    if (access === 'public') return
    const bearer = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
    if (access === 'exchange') {
      request.exchangeOrgId = await findExchangeOrganisation(server.db, bearer)
      return
    }
    request.caller = await findCaller(server, bearer)
    if (access !== 'user' && !can(request.caller.role, access)) {
      throw new Refusal('forbidden', 'Your role does not allow this')
    }
  })
}
