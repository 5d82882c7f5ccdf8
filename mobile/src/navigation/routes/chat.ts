import type { Subject } from '@sales/domain/protocol/chat'

import { AnnouncementsScreen } from '../../features/common/chat/AnnouncementsScreen'
import { ChatScreen } from '../../features/common/chat/ChatScreen'
import { ThreadScreen } from '../../features/common/chat/ThreadScreen'
import { CreditRequestScreen } from '../../features/common/credit/CreditRequestScreen'
import { InboxScreen } from '../../features/common/inbox/InboxScreen'
import { NotificationSettings } from '../../features/common/inbox/NotificationSettings'
import { countUnreadMessages, countUnreadNotifications } from '../../storage/queries/unread'
import type { Routes } from '../types'

declare global {
  interface AppRoutes {
    Chat: undefined
    Thread: { id: string; about?: Subject; atSeq?: number }
    Announcements: undefined
    CreditRequest: { id: string }
    Inbox: undefined
    NotificationSettings: undefined
  }
}

export const chatRoutes: Routes = {
  Chat: { screen: ChatScreen, list: true, count: countUnreadMessages },
  Thread: { screen: ThreadScreen },
  Announcements: { screen: AnnouncementsScreen, ability: 'manageTeam' },
  CreditRequest: { screen: CreditRequestScreen },
  Inbox: { screen: InboxScreen, list: true, count: countUnreadNotifications },
  NotificationSettings: { screen: NotificationSettings },
}
