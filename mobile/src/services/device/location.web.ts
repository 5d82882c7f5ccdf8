import type * as Native from './location'
import {
  FIX_TIMEOUT_MS,
  SAMPLE_INTERVAL_MS,
  toFix,
  type Coordinates,
  type FixHandler,
} from './locationFix'
import { oneAtATime } from './pacing'

let deliver: FixHandler | undefined
let stopWatching: (() => void) | undefined
/** A watch reports only changes, so its last position stays true until the next report or error. */
let watched: Coordinates | undefined
let lastLocated: { coords: Coordinates; at: number } | undefined

async function locate(): Promise<GeolocationPosition | GeolocationPositionError> {
  const options = { enableHighAccuracy: true, timeout: FIX_TIMEOUT_MS }
  const answer = await new Promise<GeolocationPosition | GeolocationPositionError>((resolve) =>
    navigator.geolocation.getCurrentPosition(resolve, resolve, options),
  )
  if ('coords' in answer) lastLocated = { coords: answer.coords, at: Date.now() }
  return answer
}

export const getLocationAccess: typeof Native.getLocationAccess = async () => {
  const { state } = await navigator.permissions.query({ name: 'geolocation' })
  return state === 'prompt' ? 'undetermined' : state
}

export const requestLocationAccess: typeof Native.requestLocationAccess = async () => {
  const access = await getLocationAccess()
  if (access !== 'undetermined') return access
  const answer = await locate()
  return 'code' in answer && answer.code === answer.PERMISSION_DENIED ? 'denied' : 'granted'
}

export const getCurrentFix: typeof Native.getCurrentFix = async () => {
  if (watched) return toFix(watched)
  // Locating would raise the browser's prompt, whose wait no timeout covers.
  if ((await getLocationAccess()) !== 'granted') return null
  const answer = await locate()
  return 'coords' in answer ? toFix(answer.coords) : null
}

export const defineLocationHandler: typeof Native.defineLocationHandler = (handle) => {
  deliver = oneAtATime(handle)
}

/** Samples only while the tab is open. */
export const startLocationSampling: typeof Native.startLocationSampling = async () => {
  if (stopWatching) return
  // In Chromium, a watch that starts right after a single fix stays silent until the device moves.
  if (lastLocated && Date.now() - lastLocated.at < SAMPLE_INTERVAL_MS) watched = lastLocated.coords
  const sample = () => {
    if (watched) void deliver?.([toFix(watched)])
  }
  const watch = navigator.geolocation.watchPosition(
    ({ coords }) => {
      watched = coords
      sample()
    },
    () => (watched = undefined),
    { enableHighAccuracy: true },
  )
  const timer = setInterval(sample, SAMPLE_INTERVAL_MS)
  stopWatching = () => {
    navigator.geolocation.clearWatch(watch)
    clearInterval(timer)
  }
}

export const stopLocationSampling: typeof Native.stopLocationSampling = async () => {
  stopWatching?.()
  stopWatching = undefined
  watched = undefined
}
