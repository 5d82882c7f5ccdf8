import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import {
  defineLocationHandler,
  getCurrentFix,
  startLocationSampling,
  stopLocationSampling,
} from '../../../../src/services/device/location.web'

const positionAt = (latitude) => ({ coords: { latitude, longitude: 69.24, accuracy: 5 } })
const notice = { title: 'Shift', body: 'Recording' }
let geolocation
let latitudes

beforeEach(() => {
  vi.useFakeTimers()
  geolocation = {
    getCurrentPosition: (found) => found(positionAt(41)),
    watchPosition: vi.fn(() => 7),
    clearWatch: vi.fn(),
  }
  vi.stubGlobal('navigator', {
    geolocation,
    permissions: { query: async () => ({ state: 'granted' }) },
  })
  latitudes = []
  defineLocationHandler(async (fixes) => latitudes.push(...fixes.map(({ lat }) => lat)))
})

afterEach(async () => {
  await stopLocationSampling()
  vi.unstubAllGlobals()
  vi.useRealTimers()
})

it('samples a device that stands still, though its watch never reports', async () => {
  await getCurrentFix()
  await startLocationSampling(notice)
  await vi.advanceTimersByTimeAsync(20_000)
  expect(latitudes).toEqual([41, 41])
})

it('repeats no position once it is lost, or once sampling has stopped', async () => {
  await startLocationSampling(notice)
  const [report, fail] = geolocation.watchPosition.mock.lastCall
  report(positionAt(42))
  fail({ code: 2 })
  await vi.advanceTimersByTimeAsync(20_000)
  report(positionAt(43))
  await stopLocationSampling()
  await vi.advanceTimersByTimeAsync(20_000)
  expect(latitudes).toEqual([42, 43])
  expect(geolocation.clearWatch).toHaveBeenCalledWith(7)
})
