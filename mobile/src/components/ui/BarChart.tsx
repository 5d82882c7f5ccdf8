import * as React from 'react'
import { Pressable, View } from 'react-native'

import { hues, translucent, type Hue } from '../../theme/palette'
import { AppText } from './AppText'
import { LabelValue } from './LabelValue'

type Bar = { label: string; value: number; text: string }

type Props = { bars: readonly Bar[]; hue?: Hue; height?: number }

const MOST_LABELS = 6

/** Spells out one bar's figure: the last, until another is tapped. */
export function BarChart({ bars, hue = 'brand', height = 112 }: Props) {
  const [tapped, setTapped] = React.useState<number | null>(null)
  const last = bars.length - 1
  const current = Math.min(tapped ?? last, last)
  const shown = bars[current]
  const highest = Math.max(1, ...bars.map((bar) => bar.value))
  const labelEvery = Math.ceil(bars.length / MOST_LABELS)

  return (
    <View className="gap-2">
      {shown && <LabelValue large label={shown.label} value={shown.text} />}
      <View className="flex-row" testID="bars">
        {bars.map(({ label, value, text }, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={`${label}: ${text}`}
            onPress={() => setTapped(index)}
            className="flex-1 items-center gap-1 active:opacity-70"
          >
            <View
              className="w-full items-center justify-end border-b border-line"
              style={{ height }}
            >
              <View
                className="w-2/3 max-w-10 rounded-t-md"
                style={{
                  height: Math.max(2, (value / highest) * (height - 1)),
                  backgroundColor: translucent(hues[hue], index === current ? 1 : 0.3),
                }}
              />
            </View>
            {(last - index) % labelEvery === 0 && (
              <View className="w-14">
                <AppText
                  variant="caption"
                  weight="regular"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}
                  className="text-center"
                >
                  {label}
                </AppText>
              </View>
            )}
          </Pressable>
        ))}
      </View>
    </View>
  )
}
