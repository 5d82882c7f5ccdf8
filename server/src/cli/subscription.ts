import { Argument, type Command } from 'commander'
import { changeOrganisation } from '../features/admin/organisations'
import { withInstallation } from './withContext'

export function addSubscriptionCommand(program: Command) {
  program
    .command('subscription')
    .description("switch an organisation's subscription, also while serving")
    .argument('<ORG_ID>')
    .addArgument(new Argument('<state>').choices(['on', 'off']))
    .action((orgId: string, state: 'on' | 'off') =>
      withInstallation(async (server) => {
        const { name } = await changeOrganisation(server, orgId, {
          subscriptionActive: state === 'on',
        })
        console.log(`The subscription of ${name} is ${state}.`)
      }),
    )
}
