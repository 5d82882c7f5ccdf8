import { readFileSync } from 'node:fs'
import { constants as zlib } from 'node:zlib'
import compress from '@fastify/compress'
import cors from '@fastify/cors'
import helmet from '@fastify/helmet'
import multipart from '@fastify/multipart'
import rateLimit from '@fastify/rate-limit'
import swagger from '@fastify/swagger'
import { Refusal } from '@sales/domain/protocol/refusal'
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@sales/domain/protocol/version'
import Fastify, { type FastifyBaseLogger, type FastifyReply } from 'fastify'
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
import { toRefusal } from './refusals'

const REQUESTS_PER_MINUTE = 12_000

function refuse(reply: FastifyReply, error: unknown) {
  const refusal = toRefusal(error, reply.log)
  return reply
    .header(PROTOCOL_HEADER, PROTOCOL_VERSION)
    .code(refusal.status)
    .send(refusal.toReply())
}

export async function buildApp(server: ServerContext): Promise<Api> {
  const { TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY, DEV_ORIGIN } = server.settings
  const loggerInstance: FastifyBaseLogger = server.log
  const app: Api = Fastify({
    loggerInstance,
    trustProxy: TRUST_PROXY ?? false,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: (error, _request, reply) => void refuse(reply, error),
    ...(TLS_CERT_FILE && TLS_KEY_FILE
      ? { https: { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) } }
      : {}),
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
