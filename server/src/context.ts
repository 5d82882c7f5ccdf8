import type { Logger } from 'pino'
import type { Settings } from './config/settings'
import { Tokens } from './features/access/tokens'
import type { Feature } from './features/feature'
import { Realtime } from './realtime/realtime'
import { openLog } from './services/log'
import { Messenger } from './services/messenger'
import { openDatabase } from './storage/database'
import { migrate } from './storage/migrate'
import type { Database } from './storage/schema'
import { loadSecret } from './storage/secrets'
import { Store } from './storage/store'

/** What features work with. Commands open one too, without listening. */
export interface ServerContext {
  settings: Settings
  features: readonly Feature[]
  db: Database
  store: Store
  tokens: Tokens
  messenger: Messenger
  realtime: Realtime
  log: Logger
  now: () => Date
}

export async function openContext(
  settings: Settings,
  features: readonly Feature[],
  now = () => new Date(),
): Promise<ServerContext> {
  const db = openDatabase(settings)
  try {
    await migrate(db)
    const reactions = features.map((feature) => feature.reactions ?? {})
    const store = new Store(db, now, reactions)
    const realtime = new Realtime()
    store.onAnnouncement((announcement) => realtime.announce(announcement))
    return {
      settings,
      features,
      db,
      store,
      realtime,
      now,
      tokens: new Tokens(await loadSecret(db, 'tokens'), now),
      messenger: new Messenger(settings),
      log: openLog(settings),
    }
  } catch (error) {
    await db.destroy()
    throw error
  }
}
