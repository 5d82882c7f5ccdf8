import type { AddressInfo } from 'node:net'
import type { Settings } from './config/settings'
import { openContext, type ServerContext } from './context'
import type { Feature } from './features/feature'
import { FEATURES } from './features/features'
import type { Api } from './http/api'
import { buildApp } from './http/app'
import { serveSockets } from './realtime/sockets'
import { startJobs } from './services/jobs'

export interface RunningServer {
  url: string
  context: ServerContext
  app: Api
  /** Finishes the requests under way, then closes everything. */
  stop(): Promise<void>
}

export interface ServerOptions {
  /** Added to the product's own features, as the demo's page is. */
  extraFeatures?: readonly Feature[]
  now?: () => Date
}

const isLoopback = (host: string) => /^(localhost|::1|127(\.\d{1,3}){3})$/.test(host)

function requireEncryption({ HOST, TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY }: Settings) {
  if (!TLS_CERT_FILE !== !TLS_KEY_FILE) throw new Error('Set both TLS_CERT_FILE and TLS_KEY_FILE')
  if (!isLoopback(HOST) && !TLS_CERT_FILE && !TRUST_PROXY) {
    throw new Error(
      `Refusing to serve ${HOST} unencrypted: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY`,
    )
  }
}

export async function startServer(
  settings: Settings,
  { extraFeatures = [], now }: ServerOptions = {},
): Promise<RunningServer> {
  requireEncryption(settings)
  const context = await openContext(settings, [...FEATURES, ...extraFeatures], now)
  try {
    const app = await buildApp(context)
    await app.listen({ host: settings.HOST, port: settings.PORT })
    const stops = [
      serveSockets(context, app.server),
      startJobs(context),
      ...context.features.flatMap((feature) => feature.start?.(context) ?? []),
    ]
    const { port } = app.server.address() as AddressInfo
    const host = settings.HOST.includes(':') ? `[${settings.HOST}]` : settings.HOST
    return {
      url: `${settings.TLS_CERT_FILE ? 'https' : 'http'}://${host}:${port}`,
      context,
      app,
      async stop() {
        await Promise.all([...stops.map((stop) => stop()), app.close()])
        await context.db.destroy()
      },
    }
  } catch (error) {
    await context.db.destroy()
    throw error
  }
}
