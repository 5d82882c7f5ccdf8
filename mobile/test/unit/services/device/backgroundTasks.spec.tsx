import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import * as Location from 'expo-location'
import {
  defineBackgroundSync,
  scheduleBackgroundSync,
} from '../../../../src/services/device/backgroundSync'
import {
  defineLocationHandler,
  getCurrentFix,
  requestLocationAccess,
  startLocationSampling,
  stopLocationSampling,
} from '../../../../src/services/device/location'

const mockTasks = new Map()

jest.mock('expo-task-manager', () => ({ defineTask: (name, run) => mockTasks.set(name, run) }))
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/src/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
}))
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location/src/Location.types').LocationAccuracy,
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}))

const coords = { latitude: 41.3, longitude: 69.24, accuracy: 8 }
const fix = { ts: '2026-03-02T04:00:00.000Z', lat: 41.3, lon: 69.24, accuracyM: 8 }

beforeEach(() => jest.useFakeTimers({ now: Date.parse(fix.ts) }))

it('schedules the sync that it defined, and tells the system how it went', async () => {
  defineBackgroundSync(
    jest.fn().mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('offline')),
  )
  await scheduleBackgroundSync()
  const [name, options] = registerTaskAsync.mock.lastCall
  expect(options).toEqual({ minimumInterval: 15 })
  expect(await mockTasks.get(name)({})).toBe(BackgroundTaskResult.Success)
  expect(await mockTasks.get(name)({})).toBe(BackgroundTaskResult.Failed)
})

describe('location', () => {
  it.each([
    [{ granted: true, status: 'granted', android: { accuracy: 'fine' } }, true, 'granted'],
    [{ granted: true, status: 'granted' }, false, 'switched_off'],
    [{ granted: true, status: 'granted', android: { accuracy: 'coarse' } }, true, 'approximate'],
    [{ granted: true, status: 'granted', ios: { accuracy: 'reduced' } }, true, 'approximate'],
    [{ granted: false, status: 'denied' }, true, 'denied'],
  ])('reads %j with services %s as %s', async (permission, isOn, access) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(permission)
    Location.hasServicesEnabledAsync.mockResolvedValue(isOn)
    expect(await requestLocationAccess()).toBe(access)
  })

  it('stamps one fix with the present, and gives up when none comes', async () => {
    Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords, timestamp: Date.now() - 4000 })
    expect(await getCurrentFix()).toEqual(fix)
    Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}))
    const waiting = getCurrentFix()
    await jest.runAllTimersAsync()
    expect(await waiting).toBeNull()
  })

  it('samples while standing still and delivers one batch at a time', async () => {
    const handle = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 50)))
    defineLocationHandler(handle)
    await startLocationSampling({ title: 'Shift', body: 'Recording' })
    const [name, options] = Location.startLocationUpdatesAsync.mock.lastCall
    expect(options).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Shift' },
    })

    const task = mockTasks.get(name)
    const batch = { data: { locations: [{ coords, timestamp: Date.now() }] }, error: null }
    const runs = [
      task({ data: null, error: { code: 0, message: 'Unknown' } }),
      task(batch),
      task(batch),
    ]
    await jest.advanceTimersByTimeAsync(10)
    expect(handle.mock.calls).toEqual([[[fix]]])
    await jest.runAllTimersAsync()
    await Promise.all(runs)
    expect(handle).toHaveBeenCalledTimes(2)
  })

  it('stops only what was started, since the library throws otherwise', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(false).mockResolvedValueOnce(true)
    await stopLocationSampling()
    await stopLocationSampling()
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1)
  })
})
