import { readSettings } from '../config/settings'
import { openContext, type ServerContext } from '../context'
import { FEATURES } from '../features/features'

/** Opens the installation for one command. It may be serving meanwhile. */
export async function withContext(work: (server: ServerContext) => Promise<void>) {
  const server = await openContext(readSettings(process.env), FEATURES)
  try {
    await work(server)
  } finally {
    await server.db.destroy()
  }
}
