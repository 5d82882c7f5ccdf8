import type { Invite } from '@sales/domain/protocol/admin'
import type { Invitation } from '@sales/domain/protocol/session'
import { addMs, DAY_MS } from '@sales/domain/rules/calendar'
import { inviteLink } from '@sales/domain/rules/invite'
import type { FastifyRequest } from 'fastify'
import type { ServerContext } from '../../context'
import { asBotSignal, type Messenger } from '../../services/messenger'
import { randomToken, sha256 } from '../../storage/secrets'
import { audit } from '../admin/audit'
import { grantEntry } from '../admin/grants'
import { withUserOrganisations } from '../admin/users'
import type { Caller } from './callers'

const INVITE_LIFE_MS = 7 * DAY_MS
const BOT_NAME_TIMEOUT_MS = 4_000

/** Where users reach this server: as set, else as the caller reached it, else as it listens. */
export function publicUrl({ settings }: ServerContext, request?: FastifyRequest): string {
  const { PUBLIC_URL, TLS_CERT_FILE, HOST, PORT } = settings
  if (PUBLIC_URL) return PUBLIC_URL.replace(/\/+$/, '')
  if (request) return `${request.protocol}://${request.host}`
  return `${TLS_CERT_FILE ? 'https' : 'http'}://${HOST.includes(':') ? `[${HOST}]` : HOST}:${PORT}`
}

const botNames = new WeakMap<Messenger, string>()

async function telegramUrl(messenger: Messenger, token: string): Promise<string | null> {
  if (!botNames.has(messenger)) {
    const signal = asBotSignal(AbortSignal.timeout(BOT_NAME_TIMEOUT_MS))
    const bot = await messenger.bot?.getMe(signal).catch(() => null)
    if (!bot) return null
    botNames.set(messenger, bot.username)
  }
  return `https://t.me/${botNames.get(messenger)}?start=${token}`
}

/** It replaces the user's last invite. */
export async function createInvite(
  server: ServerContext,
  admin: Caller | null,
  userId: string,
  serverUrl: string,
): Promise<Invite> {
  const token = randomToken(18)
  const stored = { tokenHash: sha256(token), expiresAt: addMs(server.now(), INVITE_LIFE_MS) }
  await grantEntry(server, admin, userId, 'invite_created', (db) =>
    db
      .insertInto('invites')
      .values({ ...stored, userId })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(stored))
      .execute(),
  )
  return {
    link: inviteLink(serverUrl, token),
    telegramUrl: await telegramUrl(server.messenger, token),
    expiresAt: stored.expiresAt,
  }
}

function findInvited({ db, now }: ServerContext, token: string) {
  return db
    .selectFrom('invites')
    .innerJoin('accounts', 'accounts.id', 'invites.userId')
    .select(['id', 'login', 'name'])
    .where('tokenHash', '=', sha256(token))
    .where('expiresAt', '>', now().toISOString())
    .executeTakeFirst()
}

export async function findInvitation(
  server: ServerContext,
  token: string,
): Promise<Invitation | null> {
  const user = await findInvited(server, token)
  if (!user) return null
  return {
    login: user.login,
    name: user.name,
    telegramUrl: await telegramUrl(server.messenger, token),
  }
}

/** Spends the invite on that chat, and returns the login that it was for. */
export async function acceptInvite(
  server: ServerContext,
  token: string,
  chatId: string,
): Promise<string | null> {
  const user = await findInvited(server, token)
  if (!user) return null
  return withUserOrganisations(server, null, { userId: user.id }, async (orgs, db) => {
    const spent = await db
      .deleteFrom('invites')
      .where('tokenHash', '=', sha256(token))
      .returning('userId')
      .executeTakeFirst()
    if (!spent) return null
    await db
      .updateTable('accounts')
      .set({ messengerChatId: chatId })
      .where('id', '=', user.id)
      .execute()
    const after = { messengerChatId: chatId }
    for (const org of orgs) {
      await audit(org, { action: 'messenger_linked', subjectId: user.id, actorId: user.id, after })
    }
    return user.login
  })
}
