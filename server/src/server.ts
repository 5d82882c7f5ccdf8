import type { AddressInfo } from 'node:net'
import type { Settings } from './config/settings'
import { openContext, type ServerContext } from './context'
import type { Feature } from './features/feature'
import { FEATURES } from './features/features'
import type { Api } from './http/api'
import { buildApp } from './http/app'
import { requireEncryption } from './http/encryption'
import { joinOtherServers } from './realtime/otherServers'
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

const DRAIN_MS = 20_000

async function drain(app: Api) {
  // A kept-alive connection falls idle only once its request is answered.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50)
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS)
  await app.close()
  clearInterval(sweep)
  clearTimeout(deadline)
}

export async function startServer(
  settings: Settings,
  { extraFeatures = [], now }: ServerOptions = {},
): Promise<RunningServer> {
  requireEncryption(settings)
  const context = await openContext(settings, [...FEATURES, ...extraFeatures], now)
  let leaveOthers = async () => {}
  const close = () => leaveOthers().finally(() => context.db.destroy())
  try {
    const app = await buildApp(context)
    leaveOthers = await joinOtherServers(context)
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
        await Promise.all([...stops.map((stop) => stop()), drain(app)])
        await close()
      },
    }
  } catch (error) {
    await close()
    throw error
  }
}
