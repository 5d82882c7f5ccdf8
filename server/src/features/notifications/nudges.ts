import type { AlertSettings } from '@sales/domain/entities/chat'
import type { MutableKind } from '@sales/domain/notifications/kinds'
import {
  clockTimeIn,
  DEFAULT_ALERT_SETTINGS,
  mayDisturb,
} from '@sales/domain/notifications/settings'
import type { Organisation } from '@sales/domain/protocol/session'
import { addMs, MINUTE_MS, type Instant } from '@sales/domain/rules/calendar'
import type { ServerContext } from '../../context'
import { subscribedOrganisations } from './dated'
import { voiceOf } from './voice'

export const NUDGE_JOB = 'nudges'

const UNREAD_FOR_MS = 5 * MINUTE_MS
const NUDGE_GAP_MS = 15 * MINUTE_MS

type Waiting = { userId: string; kind: MutableKind; latest: Instant }
type Recipient = { userId: string; chatId: string; language: AlertSettings['language'] }

/** For each user and kind, the newest thing that has stayed unread long enough. */
async function longUnread({ db, now }: ServerContext, orgId: string): Promise<Waiting[]> {
  const cutOff = addMs(now(), -UNREAD_FOR_MS)
  const notifications = await db
    .selectFrom('notifications')
    .select((eb) => ['userId', 'kind', eb.fn.max('createdAt').as('latest')])
    .where('orgId', '=', orgId)
    .where('readAt', 'is', null)
    .where('createdAt', '<=', cutOff)
    .groupBy(['userId', 'kind'])
    .execute()
  const messages = await db
    .selectFrom('messages')
    .select((eb) => ['recipientId as userId', eb.fn.max('sentAt').as('latest')])
    .where('orgId', '=', orgId)
    .where('readAt', 'is', null)
    .where('sentAt', '<=', cutOff)
    .groupBy('recipientId')
    .execute()
  return [...notifications, ...messages.map((row) => ({ ...row, kind: 'message' as const }))]
}

async function recipientsIn(server: ServerContext, { id: orgId, timeZone }: Organisation) {
  const { db } = server
  const waiting = await longUnread(server, orgId)
  if (waiting.length === 0) return []
  const members = await db
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.id', 'users.id')
    .leftJoin('nudges', 'nudges.userId', 'users.id')
    .select(['users.id', 'messengerChatId', 'coveredUntil'])
    .where('users.orgId', '=', orgId)
    .where('users.active', '=', true)
    .execute()
  const chosen = await db
    .selectFrom('alertSettings')
    .selectAll()
    .where('orgId', '=', orgId)
    .execute()
  const connected = await server.realtime.connectedAmong(
    orgId,
    members.map(({ id }) => id),
  )
  const clockTime = clockTimeIn(timeZone, server.now())

  return members.flatMap(({ id, messengerChatId: chatId, coveredUntil }): Recipient[] => {
    const settings = chosen.find((row) => row.id === id) ?? DEFAULT_ALERT_SETTINGS
    const hasNews = waiting.some(
      ({ userId, kind, latest }) =>
        userId === id && latest > (coveredUntil ?? '') && mayDisturb(settings, kind, clockTime),
    )
    return hasNews && chatId && !connected.has(id)
      ? [{ userId: id, chatId, language: settings.language }]
      : []
  })
}

/** Whoever moves the user's next time forward is the one server to nudge them. */
async function claim({ db, now }: ServerContext, userId: string): Promise<boolean> {
  const nextAt = addMs(now(), NUDGE_GAP_MS)
  const claimed = await db
    .insertInto('nudges')
    .values({ userId, nextAt })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({ nextAt })
        .where('nudges.nextAt', '<=', now().toISOString()),
    )
    .returning('userId')
    .executeTakeFirst()
  return claimed !== undefined
}

/** Tells those who are away that something waits, and nothing of what it is. */
export async function sendNudges(server: ServerContext) {
  const { db, now, messenger } = server
  if (!messenger.bot) return
  for (const organisation of await subscribedOrganisations(server)) {
    for (const { userId, chatId, language } of await recipientsIn(server, organisation)) {
      if (!(await claim(server, userId))) continue
      const text = voiceOf(language, organisation.currency).translate('nudge')
      const delivery = await messenger.send(chatId, text)
      const own = db.updateTable('nudges').where('userId', '=', userId)
      if (delivery.outcome !== 'unavailable') {
        // A user who has blocked the bot is not tried again for the same things.
        await own.set({ coveredUntil: now().toISOString() }).execute()
      } else if (delivery.retryAfterSeconds) {
        // The limit is the whole bot's, and sign-in codes need it more, so everyone waits.
        const dueAt = addMs(now(), delivery.retryAfterSeconds * 1000)
        await own.set({ nextAt: dueAt }).execute()
        await db.updateTable('jobRuns').set({ dueAt }).where('name', '=', NUDGE_JOB).execute()
        return
      }
    }
  }
}
