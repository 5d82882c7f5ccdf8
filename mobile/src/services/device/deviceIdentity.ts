import { getAndroidId, getIosIdForVendorAsync } from 'expo-application'
import * as Device from 'expo-device'
import { Platform } from 'react-native'
import { getStoredDeviceId } from './storedDeviceId'

export const isBrowser: boolean = false

export async function getDeviceId(): Promise<string> {
  if (Platform.OS === 'android') return getAndroidId()
  // The vendor id changes on reinstall, while the keychain usually outlives one.
  return getStoredDeviceId(getIosIdForVendorAsync)
}

/** The model and system, never the name that the owner gave the phone. */
export function getDeviceName(): string {
  // Some Android builds put their whole fingerprint in Device.osName.
  const system = Platform.OS === 'android' ? 'Android' : 'iOS'
  const model = [Device.manufacturer, Device.modelName].filter(Boolean).join(' ')
  return [model, `${system} ${Device.osVersion ?? ''}`.trim()].filter(Boolean).join(', ')
}
