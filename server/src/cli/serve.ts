import type { Command } from 'commander'
import { readSettings } from '../config/settings'
import { startServer } from '../server'

export function untilStopped(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => resolve())
  })
}

export function addServeCommand(program: Command) {
  program
    .command('serve')
    .description('migrate the database, then serve the API, the sockets and the browser app')
    .action(async () => {
      const stopped = untilStopped()
      const server = await startServer(readSettings(process.env))
      await stopped
      server.context.log.info('finishing the requests under way')
      await server.stop()
      // The socket adapter would go on retrying a PostgreSQL that is down.
      process.exit()
    })
}
