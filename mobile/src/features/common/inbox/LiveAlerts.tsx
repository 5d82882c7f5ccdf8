import * as React from 'react'

import { toast } from '../../../components/ui/toast'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useLanguage } from '../../../i18n/language'
import { onNotificationTap } from '../../../services/device/localNotifications'
import { presentAlertsWith, quietly, raiseAlerts } from '../../../services/deviceFeatures/alerts'
import { useWorkspace } from '../../../state/session'
import { changeAlertSettings } from '../../../storage/commands/inbox'
import { findAlertSettings } from '../../../storage/queries/inbox'
import { lastSyncTime } from '../../../storage/queries/syncState'
import { countAllUnread } from '../../../storage/queries/unread'
import type { Workspace } from '../../../storage/workspace'
import { openLink } from './openLink'

async function findReportedLanguage(workspace: Workspace) {
  return (await lastSyncTime(workspace)) && (await findAlertSettings(workspace)).language
}

/** Mounted once navigation is ready, so that a tap which started the app can open its subject. */
export function LiveAlerts() {
  const workspace = useWorkspace()
  const language = useLanguage()
  const { data: unread } = useLiveQuery(countAllUnread)
  const { data: reported } = useLiveQuery(findReportedLanguage)

  React.useEffect(() => {
    const open = (link: string) => void quietly(openLink(workspace, link))
    const stops = [
      onNotificationTap(open),
      presentAlertsWith(({ title, body, link }) =>
        toast(title, {
          text: body,
          tone: 'progress',
          icon: 'notifications',
          onPress: () => open(link),
        }),
      ),
    ]
    return () => stops.forEach((stop) => stop())
  }, [workspace])

  React.useEffect(() => {
    if (unread !== undefined) void quietly(raiseAlerts(workspace))
  }, [workspace, unread])

  // The server words nudges, and the plain API's titles, in this language.
  React.useEffect(() => {
    if (reported && reported !== language)
      void quietly(changeAlertSettings(workspace, { language }))
  }, [workspace, reported, language])

  return null
}
