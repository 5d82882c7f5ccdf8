import type { Command } from 'commander'
import { withInstallation } from './withContext'

export function addOrganisationsCommand(program: Command) {
  program
    .command('organisations')
    .description("list each organisation's id, subscription and name")
    .action(() =>
      withInstallation(async ({ db }) => {
        const all = await db.selectFrom('organisations').selectAll().orderBy('name').execute()
        for (const { id, subscriptionActive, name } of all) {
          console.log([id, subscriptionActive ? 'on' : 'off', name].join('\t'))
        }
      }),
    )
}
