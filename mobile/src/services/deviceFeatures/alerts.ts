import { linkTo } from '@sales/domain/notifications/links'
import { z } from 'zod'

import { describeNotification, previewOf } from '../../i18n/describeNews'
import { formatFor } from '../../i18n/format'
import { i18n, toLanguage } from '../../i18n/i18n'
import { takeAlerts } from '../../storage/commands/inbox'
import { lastSyncTime } from '../../storage/queries/syncState'
import { countAllUnread } from '../../storage/queries/unread'
import type { Workspace } from '../../storage/workspace'
import { isInForeground } from '../device/connectivity'
import {
  dismissNotification,
  getNotificationAccess,
  prepareNotifications,
  requestNotificationAccess,
  setAppBadge,
  showNotification,
  type LocalNotice,
} from '../device/localNotifications'
import type { PhoneFeature } from '../sync/phoneFeature'

const MOST_BANNERS = 4

let showInApp: ((notice: LocalNotice) => void) | null = null
let openThreadId: string | null = null
/** What the first sync brings is a backlog, not news: the badges show it. */
let awaitsFirstSync = false

/** While the app is on screen, alerts go here instead of to the system's banners. */
export function presentAlertsWith(present: (notice: LocalNotice) => void) {
  showInApp = present
  return () => void (showInApp = null)
}

export function noteThreadOpen(threadId: string) {
  openThreadId = threadId
  return () => void (openThreadId === threadId && (openThreadId = null))
}

/** Call it when the user has just done something that will get an answer. */
export async function offerBanners() {
  if ((await getNotificationAccess()) === 'undetermined') await requestNotificationAccess()
}

/** Brings toasts, banners and the icon's badge in line with the local database. */
export async function raiseAlerts(workspace: Workspace) {
  const { spentIds, notifications, messages } = await takeAlerts(workspace)
  const inApp = isInForeground() ? showInApp : null
  const format = formatFor(toLanguage(i18n.language), workspace.organisation)
  const latestByThread = new Map(messages.map((message) => [message.threadId, message]))
  if (inApp && openThreadId) latestByThread.delete(openThreadId)

  const notices: LocalNotice[] = [
    ...notifications.map((row) => ({
      id: row.id,
      link: linkTo({ kind: 'notification', id: row.id }),
      ...describeNotification(row, format),
    })),
    ...[...latestByThread.values()].map((message) => ({
      id: message.id,
      link: linkTo({ kind: 'thread', id: message.threadId }),
      title: message.senderId === message.userId ? message.userName : message.managerName,
      body: previewOf(message),
    })),
  ]
  const summary: LocalNotice = {
    id: 'summary',
    link: linkTo({ kind: 'list', id: notifications.length > 0 ? 'Inbox' : 'Chat' }),
    title: i18n.t('inbox:several', { number: notices.length }),
    body: [...new Set(notices.map(({ title }) => title))].slice(0, MOST_BANNERS).join(' · '),
  }
  const shown = notices.length > (inApp ? 1 : MOST_BANNERS) ? [summary] : notices
  for (const notice of awaitsFirstSync ? [] : shown) {
    if (inApp) inApp(notice)
    else await showNotification(notice)
  }
  const unread = await countAllUnread(workspace)
  for (const id of unread === 0 ? [...spentIds, summary.id] : spentIds)
    await dismissNotification(id)
  await setAppBadge(unread)
}

/** Banners are a courtesy: the system's refusal of one must not fail a sync or a screen. */
export const quietly = (work: Promise<unknown>): Promise<void> =>
  work.then(
    () => {},
    () => {},
  )

export const alertsDeviceFeature: PhoneFeature = {
  async afterPull(connected) {
    await quietly(raiseAlerts(connected))
    awaitsFirstSync = false
  },
  start(connected) {
    void quietly(lastSyncTime(connected).then((at) => (awaitsFirstSync = at === null)))
    void quietly(prepareNotifications(i18n.t('inbox:channel')))
    // No pull follows a message, and the app may be running with no screens to notice it.
    const stop = connected.socket.on(
      'message:new',
      z.unknown(),
      () => void quietly(raiseAlerts(connected)),
    )
    return () => {
      stop()
      void quietly(setAppBadge(0))
    }
  },
}
