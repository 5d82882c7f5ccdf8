import type { AlertSettings } from '@sales/domain/entities/chat'
import type { Row } from '@sales/domain/entities/registry'
import { clockTimeIn, mayDisturb } from '@sales/domain/notifications/settings'
import { MAX_READ_IDS } from '@sales/domain/protocol/notifications'

import { enqueueRequest } from '../outbox'
import { findAlertSettings } from '../queries/inbox'
import { unreadMessages, unreadNotifications } from '../queries/unread'
import { inTransaction, type Workspace } from '../workspace'

export async function storeNotification({ db }: Workspace, notification: Row<'notifications'>) {
  await db
    .insertInto('notifications')
    .values(notification)
    .onConflict((conflict) => conflict.doNothing())
    .execute()
}

/** With no id, all that this phone has: one that it has yet to receive stays unread. */
export function markNotificationsRead(workspace: Workspace, id?: string) {
  return inTransaction(workspace, async (inner) => {
    const marked = await inner.db
      .updateTable('notifications')
      .set({ readAt: inner.now().toISOString() })
      .where('readAt', 'is', null)
      .$if(id !== undefined, (query) => query.where('id', '=', id ?? ''))
      .returning('id')
      .execute()
    while (marked.length > 0) {
      const ids = marked.splice(0, MAX_READ_IDS).map((row) => row.id)
      await enqueueRequest(inner, 'notifications', { path: '/notifications/read', body: { ids } })
    }
  })
}

export function changeAlertSettings(workspace: Workspace, changes: Partial<AlertSettings>) {
  return inTransaction(workspace, async (inner) => {
    const settings = { ...(await findAlertSettings(inner)), ...changes, id: inner.me.id }
    await inner.db.replaceInto('alertSettings').values(settings).execute()
    await enqueueRequest(inner, 'alertSettings', { path: '/notifications/settings', body: changes })
  })
}

/** What has newly become unread and may disturb, each only once; and what has since been read. */
export function takeAlerts(workspace: Workspace) {
  return inTransaction(workspace, async (inner) => {
    const { db, organisation, now } = inner
    const raised = db.selectFrom('raisedAlerts').select('id')
    const unreadIds = unreadNotifications(inner)
      .select('id')
      .unionAll(unreadMessages(inner).select('id'))
    const spent = await db
      .deleteFrom('raisedAlerts')
      .where('id', 'not in', unreadIds)
      .returning('id')
      .execute()
    const notifications = await unreadNotifications(inner)
      .selectAll()
      .where('id', 'not in', raised)
      .execute()
    const messages = await unreadMessages(inner)
      .innerJoin('threads', 'threads.id', 'messages.threadId')
      .select([
        'messages.id',
        'messages.threadId',
        'text',
        'attachment',
        'senderId',
        'userId',
        'userName',
        'managerName',
      ])
      .where('messages.id', 'not in', raised)
      .orderBy('seq')
      .execute()
    for (const { id } of [...notifications, ...messages])
      await db.insertInto('raisedAlerts').values({ id }).execute()

    const settings = await findAlertSettings(inner)
    const clockTime = clockTimeIn(organisation.timeZone, now())
    return {
      spentIds: spent.map(({ id }) => id),
      notifications: notifications.filter(({ kind }) => mayDisturb(settings, kind, clockTime)),
      // A credit request has a notification of its own.
      messages: messages.filter(
        ({ attachment }) =>
          attachment?.kind !== 'credit' && mayDisturb(settings, 'message', clockTime),
      ),
    }
  })
}
