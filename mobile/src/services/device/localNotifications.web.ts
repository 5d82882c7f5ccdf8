import type * as Native from './localNotifications'

const tapListeners = new Set<(link: string) => void>()
const shown = new Map<string, Notification>()

export const prepareNotifications: typeof Native.prepareNotifications = async () => {}

export const getNotificationAccess: typeof Native.getNotificationAccess = async () => {
  if (typeof Notification === 'undefined') return 'denied'
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission
}

export const requestNotificationAccess: typeof Native.requestNotificationAccess = async () => {
  if (typeof Notification === 'undefined') return 'denied'
  return (await Notification.requestPermission()) === 'granted' ? 'granted' : 'denied'
}

export const showNotification: typeof Native.showNotification = async ({
  id,
  title,
  body,
  link,
}) => {
  if ((await getNotificationAccess()) !== 'granted') return false
  try {
    const notification = new Notification(title, { body, tag: id })
    notification.onclick = () => {
      window.focus()
      void dismissNotification(id)
      for (const listener of tapListeners) listener(link)
    }
    shown.set(id, notification)
    return true
  } catch {
    // Chrome on Android lets only a service worker show notifications.
    return false
  }
}

export const dismissNotification: typeof Native.dismissNotification = async (id) => {
  shown.get(id)?.close()
  shown.delete(id)
}

export const onNotificationTap: typeof Native.onNotificationTap = (listener) => {
  tapListeners.add(listener)
  return () => void tapListeners.delete(listener)
}

export const setAppBadge: typeof Native.setAppBadge = async (count) => {
  // Only an installed app has an icon to badge; elsewhere the call is missing or refused.
  if ('setAppBadge' in navigator) await navigator.setAppBadge(count).catch(() => undefined)
}
