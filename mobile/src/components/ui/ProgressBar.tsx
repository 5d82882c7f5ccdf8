import { View } from 'react-native'

import { hues, translucent, type Hue } from '../../theme/palette'

type Props = {
  label: string
  /** From 0 to 1; more shows as full. */
  value: number
  /** A further share, drawn paler after the value. */
  pending?: number
  hue?: Hue
}

function percentOf(share: number): number {
  return Math.min(100, Math.max(0, share * 100 || 0))
}

export function ProgressBar({ label, value, pending = 0, hue = 'brand' }: Props) {
  const layers = [
    { percent: percentOf(value + pending), colour: translucent(hues[hue], 0.3) },
    { percent: percentOf(value), colour: hues[hue] },
  ]
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentOf(value))}
      className="h-2 overflow-hidden rounded-full bg-line"
    >
      {layers.map(({ percent, colour }) => (
        <View
          key={colour}
          className="absolute h-2 rounded-full"
          style={{ width: `${percent}%`, backgroundColor: colour }}
        />
      ))}
    </View>
  )
}
