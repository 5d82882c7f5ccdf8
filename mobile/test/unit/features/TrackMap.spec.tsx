import { render, screen } from '@testing-library/react-native'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import type { MapMarkerProps, MapPolylineProps, MapViewProps } from 'react-native-maps'

import { TrackMap } from '../../../src/features/common/map/TrackMap'

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}))
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }))

const point = (minute, lat, shiftId) => ({
  ts: `2026-03-02T04:0${minute}:00.000Z`,
  lat,
  lon: 69,
  accuracyM: 5,
  shiftId,
})
const visit = {
  customerId: 'c',
  startedAt: '2026-03-02T04:00:00.000Z',
  endedAt: null,
  noOrderReason: null,
}
const track = {
  ...{ userId: 'u', name: 'Aziz', hue: 'brand' },
  points: [point(0, 41, 'morning'), point(1, 41.1, 'morning'), point(5, 41.2, 'evening')],
  visits: [
    { ...visit, id: '1', customerName: 'Cellar', geo: null },
    { ...visit, id: '2', customerName: 'Kiosk', geo: { lat: 41.05, lon: 69 } },
  ],
}

function renderOn(system, hasAndroidMapsKey) {
  jest.replaceProperty(Platform, 'OS', system)
  Constants.expoConfig.extra = { hasAndroidMapsKey }
  render(<TrackMap tracks={[track]} label="Tracks" />)
}

it('never mounts the map on Android without a key', () => {
  renderOn('android', false)
  expect(screen.toJSON()).toBeNull()
})

it.each([
  ['android', true],
  ['ios', false],
])('draws a line per shift and the placed visits on %s', (system, hasKey) => {
  renderOn(system, hasKey)
  const propsOf = (type) => screen.UNSAFE_getAllByType(type).map(({ props }) => props)
  const [map]: MapViewProps[] = propsOf('MapView')
  const lines: MapPolylineProps[] = propsOf('Polyline')
  const markers: MapMarkerProps[] = propsOf('Marker')
  expect(map.initialRegion.latitude).toBeCloseTo(41.1)
  expect(map.initialRegion.latitudeDelta).toBeGreaterThan(0.2)
  expect(lines.map(({ coordinates }) => coordinates.length)).toEqual([2, 1])
  expect(markers).toMatchObject([
    { title: '2. Kiosk', coordinate: { latitude: 41.05, longitude: 69 } },
    { title: 'Aziz', coordinate: { latitude: 41.2, longitude: 69 } },
  ])
})
