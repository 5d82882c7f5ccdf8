import { DOCUMENT_TYPES } from '@sales/domain/protocol/documents'
import { refusalReply } from '@sales/domain/protocol/refusal'
import { idValue } from '@sales/domain/protocol/values'
import type { FastifyRequest } from 'fastify'
import { z } from 'zod'
import type { ServerContext } from '../../context'
import type { Api } from '../../http/api'
import { logSync, noteBackOfficeContact, type SyncEvent } from './syncLog'
import { orgIdsOf } from './users'

const UPLOADS = new Map([
  ...DOCUMENT_TYPES.map((type): [string, string] => [`/documents/${type}`, type]),
  ['/tracks', 'tracks'],
])
const COUNTED = ['created', 'updated', 'deleted', 'applied', 'unknown', 'warnings']

const naming = z.object({ orgId: idValue, dryRun: z.unknown().optional() })
const importParams = z.object({ kind: z.string().regex(/^[a-z-]{1,30}$/) })

function outcomeOf(payload: unknown): Pick<SyncEvent, 'counts' | 'error'> {
  const error = refusalReply.safeParse(payload).data?.error
  if (error) return { error }
  const figures: Record<string, unknown> = { ...Object(payload).changes, ...Object(payload) }
  const counts = COUNTED.map((name): [string, number] => {
    const figure = figures[name]
    return [name, Array.isArray(figure) ? figure.length : Number(figure ?? 0)]
  }).filter(([, count]) => count > 0)
  return counts.length > 0 ? { counts: Object.fromEntries(counts) } : {}
}

async function record(
  server: ServerContext,
  request: FastifyRequest,
  payload: unknown,
  failed: boolean,
) {
  const route = request.routeOptions.url ?? ''
  const { exchangeOrgId, caller } = request
  if (exchangeOrgId) {
    const outcome = outcomeOf(payload)
    if (!failed) await noteBackOfficeContact(server, exchangeOrgId)
    if (!outcome.error && !outcome.counts) return
    const action = route.slice(route.lastIndexOf('/') + 1)
    return logSync(server, exchangeOrgId, { source: 'backOffice', action, ...outcome })
  }

  if (!caller || request.method !== 'POST') return
  const isImport = route === '/admin/imports/:kind'
  const action = isImport
    ? importParams.safeParse(request.params).data?.kind
    : failed && UPLOADS.get(route)
  if (!action) return
  const named = naming.safeParse(isImport ? request.query : request.body).data
  if (!named || named.dryRun === true) return
  // Naming another company's organisation must not write to its log.
  if (!(await orgIdsOf(server.db, caller.id)).includes(named.orgId)) return
  const source = isImport ? 'import' : 'phone'
  await logSync(server, named.orgId, { source, action, userId: caller.id, ...outcomeOf(payload) })
}

/** Logs what back offices and imports change, and whatever they or phones have refused. */
export function logTraffic(api: Api, server: ServerContext) {
  api.addHook('preSerialization', async (request, reply, payload) => {
    // The work is done by now, so a log that cannot be written must not turn it into a failure.
    await record(server, request, payload, reply.statusCode >= 400).catch((error: unknown) =>
      request.log.error({ err: error }, 'the sync log could not be written'),
    )
    return payload
  })
}
