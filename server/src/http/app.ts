import { constants as zlib } from 'node:zlib'
import compress from '@fastify/compress'
import cors from '@fastify/cors'
import helmet from '@fastify/helmet'
import multipart from '@fastify/multipart'
import rateLimit from '@fastify/rate-limit'
import swagger from '@fastify/swagger'
import { Refusal } from '@sales/domain/protocol/refusal'
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@sales/domain/protocol/version'
import Fastify, { LogController, type FastifyBaseLogger, type FastifyReply } from 'fastify'
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod'
import { sql } from 'kysely'
import packageJson from '../../../package.json'
import type { ServerContext } from '../context'
import { guardRoutes, type Api } from './api'
import { serveBrowserApp } from './browserApp'
import { encryptionCheck, proxiesOf, readCertificate } from './encryption'
import { toRefusal } from './refusals'
import { REQUESTS_PER_MINUTE, sharedRequestCounts } from './requestLimit'

const FILE_FORM = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', format: 'binary' } },
}

function refuse(reply: FastifyReply, error: unknown) {
  const refusal = toRefusal(error, reply.log)
  // An access token runs out every quarter of an hour, and a flood must not fill the disk.
  const level = ['unauthorized', 'rate_limited'].includes(refusal.code) ? 'debug' : 'info'
  reply.log[level]({ req: reply.request, status: refusal.status, code: refusal.code }, 'refused')
  return reply
    .header(PROTOCOL_HEADER, PROTOCOL_VERSION)
    .code(refusal.status)
    .send(refusal.toReply())
}

export async function buildApp(server: ServerContext): Promise<Api> {
  const { TRUST_PROXY, DEV_ORIGIN, DATABASE_URL } = server.settings
  const https = readCertificate(server.settings)
  const loggerInstance: FastifyBaseLogger = server.log
  const app: Api = Fastify({
    loggerInstance,
    // Phones poll all day, so only refusals and failures get a line.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: TRUST_PROXY ? proxiesOf(server.settings) : false,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: (error, _request, reply) => void refuse(reply, error),
    ...(https ? { https } : {}),
  }).withTypeProvider<ZodTypeProvider>()

  app.setValidatorCompiler(validatorCompiler)
  app.setSerializerCompiler(serializerCompiler)
  app.setErrorHandler((error, _request, reply) => refuse(reply, error))
  app.setNotFoundHandler((_request, reply) =>
    refuse(reply, new Refusal('not_found', 'No such route')),
  )
  // Many clients label every request as JSON, even one with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? void parseJson(request, String(body), done) : done(null, undefined),
  )

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        'script-src': ["'self'", "'wasm-unsafe-eval'"],
        'style-src': ["'self'", "'unsafe-inline'"],
        'font-src': ["'self'", 'data:'],
        // A back office may keep product pictures on a host of its own.
        'img-src': ["'self'", 'data:', 'blob:', 'https:'],
        'connect-src': ["'self'", 'blob:', 'data:'],
        // It would break plain HTTP on loopback; anywhere else TLS is required already.
        'upgrade-insecure-requests': null,
      },
    },
  })
  if (TRUST_PROXY) {
    const isEncrypted = encryptionCheck(server.settings)
    app.addHook('onRequest', async ({ raw, routeOptions }) => {
      if (isEncrypted(raw) || routeOptions.url === '/health') return
      // 426 keeps a phone's documents queued while the operator mends the proxy.
      throw new Refusal('https_required', "Use the server's https:// address", undefined, 426)
    })
  }
  if (server.log.isLevelEnabled('debug')) {
    app.addHook('onResponse', async (req, { statusCode: status, elapsedTime }) =>
      req.log.debug({ req, status, ms: Math.round(elapsedTime) }, 'answered'),
    )
  }
  if (DEV_ORIGIN) {
    await app.register(cors, { origin: DEV_ORIGIN, methods: '*', exposedHeaders: PROTOCOL_HEADER })
  }
  await app.register(compress, {
    globalDecompression: false,
    brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 4 } },
  })
  await app.register(multipart)
  await app.register(swagger, {
    openapi: {
      info: { title: 'B2B Sales Agent', version: packageJson.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
    transform(route) {
      const described = jsonSchemaTransform(route)
      // A form is read as a stream, so its route has no body schema to describe it by.
      if (route.schema?.consumes?.includes('multipart/form-data')) described.schema.body = FILE_FORM
      if (route.route.config?.access !== 'public') return described
      return { ...described, schema: { ...described.schema, security: [] } }
    },
  })

  for (const feature of server.features) feature.extend?.(app, server)
  await app.register(async (scope) => {
    const api = scope.withTypeProvider<ZodTypeProvider>()
    guardRoutes(api, server)
    await api.register(rateLimit, {
      hook: 'preParsing',
      max: REQUESTS_PER_MINUTE,
      timeWindow: '1 minute',
      ...(DATABASE_URL ? { store: sharedRequestCounts(server) } : {}),
      keyGenerator: (request) => request.caller?.id ?? (request.exchangeOrgId || request.ip),
    })
    const config = { access: 'public' } as const
    api.get('/health', { config, schema: { summary: '200 when ready' } }, async () => {
      await sql`select 1`.execute(server.db)
      return { status: 'ok' }
    })
    api.get('/openapi.json', { config, schema: { summary: 'This description' } }, async () =>
      app.swagger(),
    )
    for (const feature of server.features) feature.routes?.(api, server)
  })
  await serveBrowserApp(app, server.settings)
  return app
}
