import { Api, GrammyError } from 'grammy'
import type { Settings } from '../config/settings'

export type Delivery =
  | { outcome: 'sent' }
  /** The user never started the bot or has blocked it: only linking again helps. */
  | { outcome: 'unlinked' }
  | { outcome: 'unavailable'; retryAfterSeconds?: number }

const SEND_TIMEOUT_MS = 10_000

/** The company's Telegram bot. Its errors are never logged whole, as its URLs hold the token. */
export class Messenger {
  readonly bot: Api | null

  constructor({ TELEGRAM_BOT_TOKEN, TELEGRAM_API_URL }: Settings) {
    const apiRoot = TELEGRAM_API_URL.replace(/\/+$/, '')
    this.bot = TELEGRAM_BOT_TOKEN ? new Api(TELEGRAM_BOT_TOKEN, { apiRoot }) : null
  }

  /** Plain text only, so that nothing in it is read as markup. */
  async send(chatId: string, text: string): Promise<Delivery> {
    if (!this.bot) return { outcome: 'unavailable' }
    try {
      await this.bot.sendMessage(
        chatId,
        text,
        {},
        asBotSignal(AbortSignal.timeout(SEND_TIMEOUT_MS)),
      )
      return { outcome: 'sent' }
    } catch (error) {
      if (!(error instanceof GrammyError)) return { outcome: 'unavailable' }
      if (error.error_code === 403 || /chat not found/i.test(error.description)) {
        return { outcome: 'unlinked' }
      }
      return { outcome: 'unavailable', retryAfterSeconds: error.parameters.retry_after }
    }
  }
}

/** grammY types its signals after a polyfill, though it takes Node's own. */
export const asBotSignal = (signal: AbortSignal) => signal as unknown as Parameters<Api['getMe']>[0]
