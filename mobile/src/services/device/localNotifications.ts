import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import type { Access } from './access'

export type LocalNotice = {
  /** Showing the same id again replaces the earlier notice. */
  id: string
  title: string
  body: string
  link: string
}

const CHANNEL = 'work'

/** Call at start, before asking for access. Android lists the name in its own settings. */
export async function prepareNotifications(channelName: string): Promise<void> {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  })
}

export async function getNotificationAccess(): Promise<Access> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync()
  if (status === 'granted') return 'granted'
  // Android 13 reports "denied" before it has ever asked, and `granted` while switched off.
  return canAskAgain && !granted ? 'undetermined' : 'denied'
}

export async function requestNotificationAccess(): Promise<Access> {
  return (await Notifications.requestPermissionsAsync()).status === 'granted' ? 'granted' : 'denied'
}

/** False when it may not be shown. */
export async function showNotification({ id, title, body, link }: LocalNotice): Promise<boolean> {
  if ((await getNotificationAccess()) !== 'granted') return false
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { link }, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  })
  return true
}

export function dismissNotification(id: string): Promise<void> {
  return Notifications.dismissNotificationAsync(id)
}

/** Subscribe once navigation is ready: the tap that started the app is delivered at once. */
export function onNotificationTap(listener: (link: string) => void): () => void {
  let lastTap: string | undefined
  const handle = ({ notification: { request, date } }: Notifications.NotificationResponse) => {
    // The launching tap can come both as the stored response and as an event.
    const tap = `${request.identifier}@${date}`
    if (tap === lastTap) return
    lastTap = tap
    Notifications.clearLastNotificationResponse()
    const link = request.content.data?.link
    if (typeof link === 'string') listener(link)
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handle)
  const launching = Notifications.getLastNotificationResponse()
  if (launching) handle(launching)
  return () => subscription.remove()
}

export async function setAppBadge(count: number): Promise<void> {
  await Notifications.setBadgeCountAsync(count)
}
