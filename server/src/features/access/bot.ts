import { GrammyError, HttpError, type Api } from 'grammy'
import type { Message } from 'grammy/types'
import type { ServerContext } from '../../context'
import { asBotSignal } from '../../services/messenger'
import { acceptInvite } from './invites'
import { pause, runInOneProcess } from './lease'

const POLL_SECONDS = 25
const POLL_TIMEOUT_MS = (POLL_SECONDS + 10) * 1000
const IDLE_PAUSE_MS = 250
const LONGEST_WAIT_MS = 30_000

const REPLIES = {
  linked: (login: string) =>
    `Linked. Sign in to the app as ${login}, and your codes will arrive here.\nГотово. Войдите в приложение с логином ${login}: коды будут приходить сюда.`,
  spent:
    'This invite has been used or has expired. Ask your administrator for a new one.\nПриглашение уже использовано или устарело. Попросите у администратора новое.',
  help: 'This bot sends Sales Agent sign-in codes. To link it, open the invite from your administrator.\nЭтот бот присылает коды для входа в Sales Agent. Чтобы привязать его, откройте приглашение администратора.',
}

/** Only a private chat can be linked: a group's members would all read the codes. */
async function replyTo(server: ServerContext, { chat, text }: Message): Promise<string | null> {
  const [command, token] = /^\/start(?:@\w+)?(?:\s+(\S+))?\s*$/.exec(text ?? '') ?? []
  if (chat.type !== 'private' || !command) return null
  if (!token) return REPLIES.help
  const login = await acceptInvite(server, token, String(chat.id))
  return login ? REPLIES.linked(login) : REPLIES.spent
}

// A failed request's own error holds the URL, and so the token.
function loggable(error: unknown) {
  if (error instanceof GrammyError) return { cause: error.description }
  return error instanceof HttpError ? { cause: 'no answer' } : { err: error }
}

async function poll(server: ServerContext, bot: Api, stopped: AbortSignal) {
  const signal = () => asBotSignal(AbortSignal.any([stopped, AbortSignal.timeout(POLL_TIMEOUT_MS)]))
  let offset: number | undefined
  let failures = 0
  let mayHaveWebhook = true
  while (!stopped.aborted) {
    try {
      if (mayHaveWebhook) await bot.deleteWebhook({}, signal())
      mayHaveWebhook = false
      const asked = { offset, timeout: POLL_SECONDS, allowed_updates: ['message' as const] }
      const updates = await bot.getUpdates(asked, signal())
      failures = 0
      for (const { update_id, message } of updates) {
        const reply = message && (await replyTo(server, message))
        // The link is stored by now, so a reply that fails loses nothing.
        if (reply) await bot.sendMessage(message.chat.id, reply, {}, signal()).catch(() => {})
        offset = update_id + 1
      }
      if (updates.length === 0) await pause(IDLE_PAUSE_MS, stopped)
    } catch (error) {
      if (stopped.aborted) return
      if (failures === 0) server.log.warn(loggable(error), 'Telegram cannot be polled; retrying')
      const refusal = error instanceof GrammyError ? error : null
      mayHaveWebhook ||= refusal?.error_code === 409
      const backOffMs = Math.min(1000 * 2 ** failures++, LONGEST_WAIT_MS)
      await pause(Math.max(backOffMs, (refusal?.parameters.retry_after ?? 0) * 1000), stopped)
    }
  }
}

/** Links the chats of those who open an invite. Telegram allows one poller a bot. */
export function startBot(server: ServerContext): () => Promise<void> {
  const { bot } = server.messenger
  if (!bot) return async () => {}
  return runInOneProcess(server, 'telegram', (stopped) => poll(server, bot, stopped))
}
