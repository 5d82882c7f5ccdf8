import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import {
  getNotificationAccess,
  onNotificationTap,
  prepareNotifications,
  showNotification,
} from '../../../../src/services/device/localNotifications'

jest.mock('expo-notifications', () => ({
  AndroidImportance: jest.requireActual('expo-notifications/src/NotificationChannelManager.types')
    .AndroidImportance,
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}))

const notice = { id: 'n1', title: 'Order accepted', body: 'No. 17', link: '/orders/17' }
const tapOn = (date, data) => ({
  notification: { date, request: { identifier: 'n1', content: { data } } },
})

it.each([
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads %j as %s and shows nothing', async (permission, access) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission)
  expect(await getNotificationAccess()).toBe(access)
  expect(await showNotification(notice)).toBe(false)
})

it('shows a notice on the Android channel that it made', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true })
  await prepareNotifications('Work')
  expect(await showNotification(notice)).toBe(true)
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'n1',
    content: { title: notice.title, body: notice.body, data: { link: notice.link } },
    trigger: { channelId },
  })
})

it('delivers the tap that launched the app once, and later taps too', () => {
  const launching = tapOn(1, { link: '/orders/17' })
  Notifications.getLastNotificationResponse.mockReturnValue(launching)
  const links = []
  onNotificationTap((link) => links.push(link))
  expect(links).toEqual(['/orders/17'])
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled()

  const [emit] = Notifications.addNotificationResponseReceivedListener.mock.lastCall
  for (const tap of [launching, tapOn(2, {}), tapOn(3, { link: '/chat/5' })]) emit(tap)
  expect(links).toEqual(['/orders/17', '/chat/5'])
})
