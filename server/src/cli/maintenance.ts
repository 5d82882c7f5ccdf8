import type { Command } from 'commander'
import { readSettings } from '../config/settings'
import { restoreBackup, writeBackup } from '../features/maintenance/backup'
import { moveToPostgres } from '../features/maintenance/moveToPostgres'
import { voidAllCursors } from '../storage/feed/counters'
import { withInstallation } from './withContext'

function embeddedDataDir(postgresTool: string): string {
  const { DATA_DIR, DATABASE_URL } = readSettings(process.env)
  if (!DATABASE_URL) return DATA_DIR
  throw new Error(
    `This is for the embedded database. With DATABASE_URL, use ${postgresTool} and a copy of DATA_DIR, and run "sales-agent resync" after a restore`,
  )
}

export function addMaintenanceCommands(program: Command) {
  program
    .command('backup')
    .description('save the embedded database, photos, pictures and keys, also while serving')
    .argument('<FILE>')
    .action((file: string) => {
      const count = writeBackup(embeddedDataDir('pg_dump'), file)
      console.log(`Saved the database and ${count} photo, picture and key files to ${file}.`)
    })

  program
    .command('restore')
    .description('unpack a backup into an empty DATA_DIR')
    .argument('<FILE>')
    .action(async (file: string) => {
      const dataDir = embeddedDataDir('pg_restore')
      await restoreBackup(file, dataDir)
      console.log(`Restored into ${dataDir}. Phones will sync afresh and resend what is missing.`)
    })

  program
    .command('resync')
    .description('make every phone sync afresh and resend what is missing, as after pg_restore')
    .action(() =>
      withInstallation(async ({ db }) => {
        await voidAllCursors(db)
        console.log('Phones will sync afresh and resend what is missing.')
      }),
    )

  program
    .command('move-to-postgres')
    .description('copy the embedded database into the empty one at DATABASE_URL')
    .action(async () => {
      const { DATA_DIR, DATABASE_URL } = readSettings(process.env)
      if (!DATABASE_URL) throw new Error('Set DATABASE_URL to an empty PostgreSQL database')
      const rows = await moveToPostgres(DATA_DIR, DATABASE_URL)
      console.log(`Copied ${rows} rows. Serve with this DATABASE_URL and the same DATA_DIR.`)
    })
}
