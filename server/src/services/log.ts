import type { FastifyRequest } from 'fastify'
import { pino, type Logger } from 'pino'
import type { Settings } from '../config/settings'

/** Names what may be logged, as URLs hold invites and a database's errors carry whole rows. */
export function openLog({ LOG_LEVEL }: Settings): Logger {
  return pino({
    level: LOG_LEVEL,
    serializers: {
      err: (error: NodeJS.ErrnoException) => {
        const { name, code, message, stack } = Object(error) as typeof error
        return { type: name, code, message, stack }
      },
      req: ({ method, routeOptions, ip, caller }: FastifyRequest) => ({
        method,
        route: routeOptions?.url,
        ip,
        userId: caller?.id,
      }),
    },
  })
}
