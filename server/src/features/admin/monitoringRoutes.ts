import {
  auditPage,
  health,
  listOf,
  MAX_LOG_PAGE,
  SYNC_SOURCES,
  syncLogEntry,
} from '@sales/domain/protocol/admin'
import { idValue, instantValue } from '@sales/domain/protocol/values'
import { z } from 'zod'
import type { ServerContext } from '../../context'
import type { Api } from '../../http/api'
import { readAuditLog } from './auditLog'
import { readHealth } from './health'
import { readSyncLog } from './syncLog'

const config = { access: 'administer' } as const
const organisation = z.object({ orgId: idValue })
const page = organisation.extend({
  limit: z.coerce.number().int().min(1).max(MAX_LOG_PAGE).default(50),
})

export function addMonitoringRoutes(api: Api, server: ServerContext) {
  api.get(
    '/admin/health',
    {
      config,
      schema: {
        summary: 'How the back office and each device are syncing',
        querystring: organisation,
        response: { 200: health },
      },
    },
    async (request) => readHealth(server, await request.memberOf(request.query.orgId)),
  )

  api.get(
    '/admin/sync-log',
    {
      config,
      schema: {
        summary: 'Exchanges, imports and refused uploads, newest first',
        querystring: page.extend({
          source: z.enum(SYNC_SOURCES).optional(),
          userId: idValue.optional(),
          errorsOnly: z.stringbool().optional(),
          before: instantValue.optional(),
        }),
        response: { 200: listOf(syncLogEntry) },
      },
    },
    async (request) => {
      const admin = await request.memberOf(request.query.orgId)
      return { items: await readSyncLog(server.db, admin.orgId, request.query) }
    },
  )

  api.get(
    '/admin/audit',
    {
      config,
      schema: {
        summary: "Managers' decisions, newest first; `before` is a position",
        querystring: page.extend({
          subjectId: idValue.optional(),
          before: z.coerce.number().int().min(1).optional(),
        }),
        response: { 200: auditPage },
      },
    },
    async (request) =>
      readAuditLog(server.db, await request.memberOf(request.query.orgId), request.query),
  )
}
