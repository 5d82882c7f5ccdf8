import { distanceMetres, splitByShift, type Position } from '@sales/domain/rules/tracking'
import * as React from 'react'
import { View } from 'react-native'

import { fonts } from '../../../theme/fonts'
import { hues, palette, translucent } from '../../../theme/palette'
import { markersOf, regionOf, type DrawnTrack, type TrackMapProps } from './mapShapes'
import { useDistanceText } from './useDistanceText'

export const canShowMap = () => true

const SCALE_BAR_PIXELS = 80
const LABEL_LETTERS = 12
const LETTERING = { fontSize: 12, fontFamily: fonts.semibold }

type Project = (position: Position) => readonly [x: number, y: number]

/** A browser draws the tracks to scale, north up, without tiles: those would be a third party's. */
export function TrackMap({ tracks, label }: TrackMapProps) {
  const distanceText = useDistanceText()
  const [{ width, height }, setSize] = React.useState({ width: 0, height: 0 })
  const { latitude, longitude, latitudeDelta, longitudeDelta } = regionOf(tracks)
  const narrowing = Math.cos((latitude * Math.PI) / 180)
  const perDegree = Math.min(height / latitudeDelta, width / (longitudeDelta * narrowing))
  const project: Project = ({ lat, lon }) => [
    width / 2 + (lon - longitude) * narrowing * perDegree,
    height / 2 - (lat - latitude) * perDegree,
  ]
  const barMetres = distanceMetres(
    { lat: 0, lon: 0 },
    { lat: SCALE_BAR_PIXELS / perDegree, lon: 0 },
  )

  return (
    <View
      className="absolute inset-0 bg-line-soft"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      testID="track-map"
    >
      {perDegree > 0 && (
        <svg role="img" aria-label={label} width={width} height={height}>
          {[Lines, LastPosition, Visits].map((Layer, level) => (
            <g key={level}>
              {tracks.map((track) => (
                <Layer key={track.userId} track={track} project={project} width={width} />
              ))}
            </g>
          ))}
          <g transform={`translate(16 ${height - 14})`} fill={palette.ink.label}>
            <path d={`M0 -5V0H${SCALE_BAR_PIXELS}V-5`} fill="none" stroke={palette.ink.label} />
            <text x={SCALE_BAR_PIXELS + 8} {...LETTERING}>
              {distanceText(barMetres)}
            </text>
          </g>
        </svg>
      )}
    </View>
  )
}

type LayerProps = { track: DrawnTrack; project: Project; width: number }

function Lines({ track, project }: LayerProps) {
  return splitByShift(track.points).map((leg) => (
    <polyline
      key={leg[0]?.ts}
      data-testid="track-line"
      points={leg.map(project).join(' ')}
      fill="none"
      stroke={hues[track.hue]}
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ))
}

/** "Nino B.", as whole names run into each other where people work side by side. */
function shortName(name: string): string {
  const [first = '', second] = name.split(' ')
  return first.slice(0, LABEL_LETTERS) + (second ? ` ${second.charAt(0)}.` : '')
}

function LastPosition({ track, project, width }: LayerProps) {
  const last = track.points.at(-1)
  if (!last) return null
  const [x, y] = project(last)
  const isAtRight = x > width / 2
  return (
    <g transform={`translate(${x} ${y})`} stroke={palette.white} strokeWidth={3}>
      <circle r={16} fill={translucent(hues[track.hue], 0.3)} stroke="none" />
      <circle r={7} fill={hues[track.hue]} />
      <text
        x={isAtRight ? -20 : 20}
        y={4}
        textAnchor={isAtRight ? 'end' : 'start'}
        paintOrder="stroke"
        fill={palette.ink.DEFAULT}
        {...LETTERING}
      >
        {shortName(track.name)}
      </text>
    </g>
  )
}

function Visits({ track, project }: LayerProps) {
  return markersOf(track).map(({ id, geo, number, customerName }) => (
    <g key={id} transform={`translate(${project(geo)})`} data-testid="visit-marker">
      <title>{customerName}</title>
      <circle r={11} fill={palette.white} stroke={hues[track.hue]} strokeWidth={2} />
      <text y={4} textAnchor="middle" fill={palette.ink.DEFAULT} {...LETTERING}>
        {number}
      </text>
    </g>
  ))
}
