import { alertSettingsBody, notificationsReadBody } from '@sales/domain/protocol/notifications'
import { MINUTE_MS } from '@sales/domain/rules/calendar'
import type { Feature } from '../feature'
import { makeDatedNotifications } from './dated'
import { documentReactions } from './documentNotices'
import { NUDGE_JOB, sendNudges } from './nudges'
import { recordReactions } from './recordNotices'

export const notificationsFeature: Feature = {
  reactions: { ...documentReactions, ...recordReactions },

  jobs: [
    { name: 'dated notifications', everyMs: 10 * MINUTE_MS, run: makeDatedNotifications },
    { name: NUDGE_JOB, everyMs: MINUTE_MS / 2, run: sendNudges },
  ],

  routes(api, server) {
    api.post(
      '/notifications/read',
      { schema: { summary: "Mark one's own notifications read", body: notificationsReadBody } },
      async (request) => {
        const reader = await request.memberOf(request.body.orgId)
        await server.store.write(reader.orgId, async (org) => {
          const found = await org.findBy('notifications', 'id', request.body.ids)
          const unread = found.filter(({ userId, readAt }) => userId === reader.id && !readAt)
          await org.patch(
            'notifications',
            unread.map(({ id }) => ({ id, readAt: org.now })),
          )
        })
        return {}
      },
    )

    api.post(
      '/notifications/settings',
      {
        schema: {
          summary: "Set one's muted kinds, quiet hours or language",
          body: alertSettingsBody,
        },
      },
      async (request) => {
        const { orgId, ...settings } = request.body
        const { id } = await request.memberOf(orgId)
        await server.store.write(orgId, (org) => org.put('alertSettings', [{ id, ...settings }]))
        return {}
      },
    )
  },
}
