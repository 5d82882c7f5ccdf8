import type * as Native from './outsideApps'
import { toDialLink, toMapsLink } from './outsideLinks'

const isApple = /iPhone|iPad|Macintosh/.test(navigator.userAgent)

async function open(link: string | null): Promise<boolean> {
  if (link) window.open(link, '_self')
  return link !== null
}

export const dialPhone: typeof Native.dialPhone = (phone) => open(toDialLink(phone))

/** Other systems have no maps app, and a customer's address is not for a map website. */
export const canOpenMaps: boolean = isApple || navigator.userAgent.includes('Android')

export const openInMaps: typeof Native.openInMaps = (place) =>
  open(canOpenMaps ? toMapsLink(place, isApple ? 'apple' : 'android') : null)

/** A page cannot open the browser's site settings. */
export const canOpenAppSettings: boolean = false
export const openAppSettings: typeof Native.openAppSettings = async () => {}
