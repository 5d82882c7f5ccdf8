import {
  IMPORT_KINDS,
  IMPORT_LIMITS,
  importRun,
  MEGABYTE,
  SHEET_KINDS,
  SHEET_LANGUAGES,
  XLSX_TYPE,
} from '@sales/domain/protocol/imports'
import { invalidAt, parseOrRefuse, Refusal } from '@sales/domain/protocol/refusal'
import { idValue, textValue } from '@sales/domain/protocol/values'
import type { FastifyRequest } from 'fastify'
import { z } from 'zod'
import type { ServerContext } from '../../context'
import type { Api } from '../../http/api'
import { exportOf, exportRequest } from './export'
import { fileTooBig, importFile } from './importFile'
import { templateOf } from './template'

const config = { access: 'administer' } as const
const RUNS_LISTED = 20

async function receiveFile(request: FastifyRequest) {
  if (Number(request.headers['content-length']) > IMPORT_LIMITS.bytes + MEGABYTE) throw fileTooBig()
  const part = await request.file({ limits: { fileSize: IMPORT_LIMITS.bytes } }).catch(() => null)
  const bytes = await part?.toBuffer().catch(() => null)
  // `toBuffer` itself misses a cut that falls between two chunks.
  if (part?.file.truncated) throw fileTooBig()
  if (part && bytes) return { name: part.filename ?? '', bytes }
  throw invalidAt(['file'], 'Send the file as the multipart field "file"')
}

function parseMapping(text = '{}') {
  try {
    return parseOrRefuse(z.record(z.string(), z.string()), JSON.parse(text))
  } catch {
    throw invalidAt(['mapping'], 'Expected a JSON object of headers and their fields')
  }
}

export function addImportRoutes(api: Api, server: ServerContext) {
  api.post(
    '/admin/imports/:kind',
    {
      config,
      schema: {
        summary: 'Import a file, all or nothing; a dry run only reports',
        consumes: ['multipart/form-data'],
        params: z.object({ kind: z.enum(IMPORT_KINDS) }),
        querystring: z.object({
          orgId: idValue,
          dryRun: z.stringbool({ falsy: ['false', '0', 'no', ''] }).default(false),
          encoding: textValue(40).optional(),
          mapping: z.string().optional(),
        }),
      },
    },
    async (request, reply) => {
      const { dryRun, encoding, mapping } = request.query
      const { orgId, id: actorId } = await request.memberOf(request.query.orgId)
      const file = {
        mapping: parseMapping(mapping),
        encoding: encoding || undefined,
        ...(await receiveFile(request)),
      }
      const report = await importFile(server, {
        orgId,
        actorId,
        kind: request.params.kind,
        file,
        dryRun,
      })
      const [first] = report.errors
      if (!first) return report
      const refusal = new Refusal(
        'invalid',
        `Nothing was imported. ${first.row ? `Row ${first.row}: ` : ''}${first.message}`,
      )
      return reply.code(refusal.status).send({ ...refusal.toReply(), ...report })
    },
  )

  api.get(
    '/admin/imports/:kind/template',
    {
      config,
      schema: {
        summary: 'An empty XLSX file with the headers of a kind',
        params: z.object({ kind: z.enum(SHEET_KINDS) }),
        querystring: z.object({ language: z.enum(SHEET_LANGUAGES).default('en') }),
      },
    },
    async ({ params, query }, reply) =>
      reply.type(XLSX_TYPE).send(await templateOf(params.kind, query.language)),
  )

  api.get(
    '/admin/export',
    {
      config,
      schema: {
        summary: 'Documents with their lines, customers and debts, as XLSX',
        querystring: exportRequest,
      },
    },
    async (request, reply) => {
      await request.memberOf(request.query.orgId)
      return reply.type(XLSX_TYPE).send(await exportOf(server.db, request.query))
    },
  )

  api.get(
    '/admin/imports',
    {
      config,
      schema: {
        summary: 'The latest imports, with their progress',
        querystring: z.object({ orgId: idValue }),
      },
    },
    async (request) => {
      const { orgId } = await request.memberOf(request.query.orgId)
      const runs = server.db
        .selectFrom('importRuns')
        .select(importRun.keyof().options)
        .where('orgId', '=', orgId)
      return { items: await runs.orderBy('startedAt', 'desc').limit(RUNS_LISTED).execute() }
    },
  )
}
