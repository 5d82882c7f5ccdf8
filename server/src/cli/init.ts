import { createInterface } from 'node:readline/promises'
import { Writable } from 'node:stream'
import { parseOrRefuse } from '@sales/domain/protocol/refusal'
import { newUserBody, organisationSettings } from '@sales/domain/protocol/session'
import type { Command } from 'commander'
import { createInvite, publicUrl } from '../features/access/invites'
import { createOrganisation } from '../features/admin/organisations'
import type { ServerContext } from '../context'
import { withContext } from './withContext'

interface Options {
  org: string
  login: string
  chatId?: string
  timeZone: string
  currency: string
}

async function askPassword(): Promise<string> {
  if (!process.stdin.isTTY) throw new Error('Set ADMIN_PASSWORD, or run this in a terminal')
  const unechoed = new Writable({ write: (_chunk, _encoding, done) => done() })
  const prompt = createInterface({ input: process.stdin, output: unechoed, terminal: true })
  process.stdout.write("The admin's password: ")
  try {
    return await prompt.question('')
  } finally {
    prompt.close()
    process.stdout.write('\n')
  }
}

async function printInvite(server: ServerContext, adminId: string, login: string) {
  const { link, telegramUrl } = await createInvite(server, null, adminId, publicUrl(server))
  if (telegramUrl) {
    console.log(`With the server running, open this in Telegram and press Start: ${telegramUrl}`)
  } else {
    const cause = server.messenger.bot
      ? 'The Telegram bot does not answer'
      : 'TELEGRAM_BOT_TOKEN is not set'
    console.log(
      `${cause}, so no code can be sent yet. To sign in without one: sales-agent recover ${login}`,
    )
  }
  console.log(`The invite's page, which also gives the app this server's address: ${link}`)
}

export function addInitCommand(program: Command) {
  program
    .command('init')
    .description('create an organisation and its first admin')
    .requiredOption('--org <NAME>', "the organisation's name")
    .requiredOption(
      '--login <LOGIN>',
      "the admin's login; the password comes from ADMIN_PASSWORD or a prompt",
    )
    .option('--chat-id <ID>', "the admin's Telegram chat; without it, an invite is printed")
    .option('--time-zone <ZONE>', 'the zone in which days are judged', 'UTC')
    .option('--currency <CODE>', 'the currency of all amounts', 'USD')
    .action(async ({ org, login, chatId, timeZone, currency }: Options) => {
      const settings = parseOrRefuse(
        organisationSettings.pick({ name: true, timeZone: true, currency: true }),
        { name: org, timeZone, currency },
      )
      const admin = parseOrRefuse(newUserBody.omit({ role: true, orgIds: true }), {
        login,
        name: login,
        password: process.env.ADMIN_PASSWORD || (await askPassword()),
        messengerChatId: chatId,
      })
      await withContext(async (server) => {
        const { id, adminId } = await createOrganisation(server, settings, admin)
        console.log(`Created ${settings.name} with the id ${id}, and its admin ${admin.login}.`)
        if (!chatId) await printInvite(server, adminId, admin.login)
      })
    })
}
