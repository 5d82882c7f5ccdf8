import * as Application from 'expo-application'
import { addNetworkStateListener } from 'expo-network'
import * as SecureStore from 'expo-secure-store'
import { Linking, Platform } from 'react-native'
import { readScannedText } from '../../../../src/services/device/barcodeReader'
import { onDisconnect, onReconnect } from '../../../../src/services/device/connectivity'
import { getDeviceId } from '../../../../src/services/device/deviceIdentity'
import { dialPhone, openInMaps } from '../../../../src/services/device/outsideApps'
import { secureVault } from '../../../../src/services/device/secureVault'

const mockKeychain = new Map()

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => void mockKeychain.set(key, value)),
}))
jest.mock('expo-application', () => ({
  getAndroidId: () => 'dd96dec43fb81c97',
  getIosIdForVendorAsync: jest.fn(),
}))
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }))

let system
const onAndroid = () => (system = jest.replaceProperty(Platform, 'OS', 'android'))

afterEach(() => {
  system?.restore()
  mockKeychain.clear()
})

it('stores secrets so that a locked iPhone can read them and another cannot', async () => {
  await secureVault.write('token', 'abc')
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('token', 'abc', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  })
})

describe('getDeviceId', () => {
  it("is the system's own on Android", async () => {
    onAndroid()
    expect(await getDeviceId()).toBe('dd96dec43fb81c97')
  })

  it('outlives a reinstall and a failed keychain read on iOS', async () => {
    Application.getIosIdForVendorAsync.mockResolvedValue('FIRST')
    expect(await getDeviceId()).toBe('FIRST')
    Application.getIosIdForVendorAsync.mockResolvedValue('SECOND')
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed.'))
    await expect(getDeviceId()).rejects.toThrow('not allowed')
    expect(await getDeviceId()).toBe('FIRST')
  })

  it('makes one id for callers that race while iOS has none', async () => {
    Application.getIosIdForVendorAsync.mockResolvedValue(null)
    const [first, second] = await Promise.all([getDeviceId(), getDeviceId()])
    expect(first).toHaveLength(36)
    expect(second).toBe(first)
  })
})

it('reports a new link but not a repeat of the same one', () => {
  const events = []
  onReconnect(() => events.push('up'))
  onDisconnect(() => events.push('down'))
  for (const type of ['WIFI', 'WIFI', 'NONE', 'WIFI', 'CELLULAR']) {
    for (const [emit] of addNetworkStateListener.mock.calls)
      emit({ type, isConnected: type !== 'NONE', isInternetReachable: false })
  }
  expect(events).toEqual(['up', 'down', 'up', 'up'])
})

it('prefers the raw text of a scan', () => {
  expect(readScannedText({ raw: '21a\u001d93b', data: '21a93b' })).toBe('21a\u001d93b')
  expect(readScannedText({ data: '46209849' })).toBe('46209849')
})

describe('outsideApps', () => {
  beforeEach(() => Linking.openURL.mockReset().mockResolvedValue(true))

  it.each([
    ['+998 (90) 123-45-67', 'tel:+998901234567'],
    ['(+998) 90 123–45–67', 'tel:+998901234567'],
    ['склад 2: 8 495 123-45-67 доб. 12, 8 495 000-00-00', 'tel:84951234567'],
    ['*100#', 'tel:100'],
  ])('dials %s', async (phone, link) => {
    expect(await dialPhone(phone)).toBe(true)
    expect(Linking.openURL).toHaveBeenCalledWith(link)
  })

  it.each([
    ['ios', { address: 'Main St 5 & #2' }, 'maps://?q=Main%20St%205%20%26%20%232'],
    ['ios', { name: 'A&B', geo: { lat: 41.3, lon: -69.2 } }, 'maps://?ll=41.3,-69.2&q=A%26B'],
    ['android', { address: 'Ош?' }, 'geo:0,0?q=%D0%9E%D1%88%3F'],
    [
      'android',
      { name: '(A)\ud83d', geo: { lat: 41.3, lon: 69.2 } },
      'geo:41.3,69.2?q=41.3,69.2(A)',
    ],
  ])('opens the maps of %s at %j', async (name, place, link) => {
    if (name === 'android') onAndroid()
    await openInMaps(place)
    expect(Linking.openURL).toHaveBeenCalledWith(link)
  })

  it('says when there is nothing to open, or no app for it', async () => {
    expect(await dialPhone('none')).toBe(false)
    expect(await openInMaps({ name: 'Shop', address: ' ' })).toBe(false)
    Linking.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'))
    expect(await dialPhone('112')).toBe(false)
  })
})
