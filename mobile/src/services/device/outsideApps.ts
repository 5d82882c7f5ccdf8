import { Linking, Platform } from 'react-native'
import { toDialLink, toMapsLink, type Place } from './outsideLinks'

/** False when there is nothing to open or no app to open it. */
async function open(link: string | null): Promise<boolean> {
  if (!link) return false
  return Linking.openURL(link).then(
    () => true,
    () => false,
  )
}

export function dialPhone(phone: string): Promise<boolean> {
  return open(toDialLink(phone))
}

export const canOpenMaps: boolean = true

export function openInMaps(place: Place): Promise<boolean> {
  return open(toMapsLink(place, Platform.OS === 'ios' ? 'apple' : 'android'))
}

export const canOpenAppSettings: boolean = true

export function openAppSettings(): Promise<void> {
  return Linking.openSettings()
}
