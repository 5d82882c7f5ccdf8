import { loginBody } from '@sales/domain/protocol/session'
import type { Command } from 'commander'
import { issueOneTimeCode, ONE_TIME_CODE_MINUTES } from '../features/access/oneTimeCodes'
import { resetDevice } from '../features/admin/users'
import { withInstallation } from './withContext'

export function addRecoverCommand(program: Command) {
  program
    .command('recover')
    .description("reset a user's device and print a one-time sign-in code")
    .argument('<LOGIN>')
    .action((login: string) =>
      withInstallation(async (server) => {
        const account = await server.db
          .selectFrom('accounts')
          .select('id')
          .where('login', '=', loginBody.shape.login.safeParse(login).data ?? '')
          .executeTakeFirst()
        if (!account) throw new Error(`No user has the login ${login}`)
        const { code } = await issueOneTimeCode(server, null, account.id)
        await resetDevice(server, null, account.id)
        console.log(`The device is reset. Sign in with the password, then this code: ${code}`)
        console.log(`It works once, for ${ONE_TIME_CODE_MINUTES} minutes.`)
      }),
    )
}
