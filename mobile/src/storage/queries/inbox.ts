import type { AlertSettings } from '@sales/domain/entities/chat'
import { DEFAULT_ALERT_SETTINGS } from '@sales/domain/notifications/settings'

import type { Workspace } from '../workspace'

export function listNotifications(
  { db }: Workspace,
  { unreadOnly, limit }: { unreadOnly: boolean; limit: number },
) {
  return db
    .selectFrom('notifications')
    .selectAll()
    .$if(unreadOnly, (query) => query.where('readAt', 'is', null))
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute()
}

export function findNotification({ db }: Workspace, id: string) {
  return db.selectFrom('notifications').selectAll().where('id', '=', id).executeTakeFirst()
}

export async function findAlertSettings({ db, me }: Workspace): Promise<AlertSettings> {
  const own = await db
    .selectFrom('alertSettings')
    .selectAll()
    .where('id', '=', me.id)
    .executeTakeFirst()
  return own ?? DEFAULT_ALERT_SETTINGS
}
