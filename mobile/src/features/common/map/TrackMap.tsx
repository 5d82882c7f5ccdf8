import { splitByShift, type Position } from '@sales/domain/rules/tracking'
import Constants from 'expo-constants'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet } from 'react-native'
import MapView, { Marker, Polyline } from 'react-native-maps'

import { useFormat } from '../../../hooks/useFormat'
import { hues, palette } from '../../../theme/palette'
import { markersOf, regionOf, type DrawnTrack, type TrackMapProps } from './mapShapes'

/** Android's map crashes the app when it is mounted without a key. */
export const canShowMap = () =>
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true

const coordinateOf = ({ lat, lon }: Position) => ({ latitude: lat, longitude: lon })

export function TrackMap({ tracks, label }: TrackMapProps) {
  if (!canShowMap()) return null
  return (
    <MapView
      aria-label={label}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(tracks)}
      toolbarEnabled={false}
      testID="track-map"
    >
      {tracks.map((track) => (
        <TrackLayer key={track.userId} track={track} />
      ))}
    </MapView>
  )
}

function TrackLayer({ track }: { track: DrawnTrack }) {
  const { t } = useTranslation('tracking')
  const format = useFormat()
  const last = track.points.at(-1)
  return (
    <>
      {splitByShift(track.points).map((leg) => (
        <Polyline
          key={leg[0]?.ts}
          coordinates={leg.map(coordinateOf)}
          strokeColor={hues[track.hue]}
          strokeWidth={4}
        />
      ))}
      {markersOf(track).map(({ id, geo, number, customerName, startedAt }) => (
        <Marker
          key={id}
          coordinate={coordinateOf(geo)}
          title={`${number}. ${customerName}`}
          description={`${track.name} · ${format.time(startedAt)}`}
          pinColor={palette.gold}
        />
      ))}
      {last && (
        <Marker
          coordinate={coordinateOf(last)}
          title={track.name}
          description={t('map.lastSeen', { time: format.time(last.ts) })}
          pinColor={hues[track.hue]}
        />
      )}
    </>
  )
}
