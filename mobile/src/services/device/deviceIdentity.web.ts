import * as Device from 'expo-device'
import { getStoredDeviceId } from './storedDeviceId'

export const isBrowser: boolean = true

export function getDeviceId(): Promise<string> {
  return getStoredDeviceId()
}

export function getDeviceName(): string {
  return ['Web', Device.osName].filter(Boolean).join(', ')
}
