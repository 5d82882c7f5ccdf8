import type { Invitation } from '@sales/domain/protocol/session'
import { appLink, inviteLink } from '@sales/domain/rules/invite'

const TEXTS = {
  en: {
    welcome: 'Welcome',
    login: 'Your login',
    link: '1. Link Telegram',
    linkText: 'Press Start in the bot, then come back. Your sign-in codes will arrive there.',
    noBot:
      'The Telegram bot cannot be reached. Try later, or ask your administrator for a one-time code.',
    spent:
      'This invite has been used or has expired. If your Telegram is linked, just sign in; if not, ask your administrator for a new invite.',
    open: 'Open the app',
    openText: 'Sign in with the password from your administrator. The server’s address is',
    browser: 'Use this browser as my one device',
  },
  ru: {
    welcome: 'Добро пожаловать',
    login: 'Ваш логин',
    link: '1. Привязать Telegram',
    linkText: 'Запустите бота и вернитесь сюда. Коды для входа будут приходить в Telegram.',
    noBot: 'Telegram-бот недоступен. Повторите позже или попросите у администратора разовый код.',
    spent:
      'Приглашение уже использовано или устарело. Если Telegram привязан, просто войдите; если нет, попросите у администратора новое.',
    open: 'Открыть приложение',
    openText: 'Войдите с паролем, который дал администратор. Адрес сервера:',
    browser: 'Работать в этом браузере как на единственном устройстве',
  },
}

const STYLE = `body{font:16px/1.5 system-ui,sans-serif;color:#171717;max-width:26rem;margin:3rem auto;padding:0 1.5rem;overflow-wrap:anywhere}
h1{line-height:1.2}a{color:#C52C1B;display:block;padding:.9rem;text-align:center;font-weight:600}
.step{background:#C52C1B;color:#fff;border-radius:1rem;text-decoration:none;margin-top:2rem}`

const escape = (text: string) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`)

/** A spent invite still opens the app: its holder comes back here from Telegram. */
export function invitePage(
  language: keyof typeof TEXTS,
  serverUrl: string,
  token: string,
  invitation: Invitation | null,
): string {
  const t = TEXTS[language]
  const step = (url: string, label: string) => `<a class="step" href="${escape(url)}">${label}</a>`
  const telegram = invitation?.telegramUrl
  const greeting = invitation
    ? `<p>${t.welcome}, ${escape(invitation.name)}. ${t.login}: <b>${escape(invitation.login)}</b></p>
${telegram ? `${step(telegram, t.link)}<p>${t.linkText}</p>` : `<p>${t.noBot}</p>`}`
    : `<p>${t.spent}</p>`
  return `<!doctype html><html lang="${language}"><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1"><meta name="robots" content="noindex">
<title>Sales Agent</title><style>${STYLE}</style><h1>Sales Agent</h1>${greeting}
${step(appLink(inviteLink(serverUrl, token)), telegram ? `2. ${t.open}` : t.open)}
<p>${t.openText} <b>${escape(serverUrl)}</b></p><a href="${escape(serverUrl)}/">${t.browser}</a></html>`
}
