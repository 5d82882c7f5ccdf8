import { readSettings } from '../config/settings'
import { openContext, type ServerContext } from '../context'
import { FEATURES } from '../features/features'
import { requireEmbeddedDatabase } from '../features/maintenance/backup'

type Work = (server: ServerContext) => Promise<void>

/** Opens the database for one command, making it if need be. It may be serving meanwhile. */
export async function withContext(work: Work) {
  const server = await openContext(readSettings(process.env), FEATURES)
  try {
    await work(server)
  } finally {
    await server.db.destroy()
  }
}

/** With a setting forgotten, a command must not report success on a new, empty database. */
export function withInstallation(work: Work) {
  const { DATA_DIR, DATABASE_URL } = readSettings(process.env)
  if (!DATABASE_URL) requireEmbeddedDatabase(DATA_DIR)
  return withContext(async (server) => {
    if (!(await server.db.selectFrom('organisations').select('id').executeTakeFirst())) {
      const place = DATABASE_URL ? 'DATABASE_URL' : `DATA_DIR (${DATA_DIR})`
      throw new Error(`There is no organisation in ${place}`)
    }
    await work(server)
  })
}
