import type { Fix } from '@sales/domain/rules/tracking'
import * as Location from 'expo-location'
import { defineTask } from 'expo-task-manager'
import type { LocationAccess } from './access'
import { FIX_TIMEOUT_MS, SAMPLE_INTERVAL_MS, toFix, type FixHandler } from './locationFix'
import { oneAtATime, withDeadline } from './pacing'

const TASK = 'shift-location'

async function toAccess(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!permission.granted) return permission.status === 'denied' ? 'denied' : 'undetermined'
  if (permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced')
    return 'approximate'
  return (await Location.hasServicesEnabledAsync()) ? 'granted' : 'switched_off'
}

export async function getLocationAccess(): Promise<LocationAccess> {
  return toAccess(await Location.getForegroundPermissionsAsync())
}

/** "While using the app" is enough: sampling that starts on screen goes on in the background. */
export async function requestLocationAccess(): Promise<LocationAccess> {
  return toAccess(await Location.requestForegroundPermissionsAsync())
}

/** Null when no position comes in time, so that nothing waits on a weak signal. */
export async function getCurrentFix(): Promise<Fix | null> {
  try {
    const request = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
    // Stamped now: the receiver's own time can fall just before the shift that asked for it.
    return toFix((await withDeadline(request, FIX_TIMEOUT_MS)).coords)
  } catch {
    return null
  }
}

/** Call at module load: the system delivers fixes without mounting any screen. */
export function defineLocationHandler(handle: FixHandler): void {
  const deliver = oneAtATime(handle)
  defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
    if (error) return
    await deliver(data.locations.map(({ coords, timestamp }) => toFix(coords, timestamp)))
  })
}

/** Call with the app on screen, and again after each restart. Android shows the notice meanwhile. */
export function startLocationSampling(notice: { title: string; body: string }): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.High,
    timeInterval: SAMPLE_INTERVAL_MS,
    // Android wants both the time and the distance to pass, so standing still would give nothing.
    distanceInterval: 0,
    // iOS ignores timeInterval and would wake the app every second.
    deferredUpdatesInterval: SAMPLE_INTERVAL_MS,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: notice.title, notificationBody: notice.body },
  })
}

export async function stopLocationSampling(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK))
    await Location.stopLocationUpdatesAsync(TASK)
}
