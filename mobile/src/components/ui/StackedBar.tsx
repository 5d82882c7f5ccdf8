import { View } from 'react-native'

import { hues, type Hue } from '../../theme/palette'
import { LabelValue } from './LabelValue'

type Props = { parts: readonly { label: string; value: number; text: string; hue: Hue }[] }

export function StackedBar({ parts }: Props) {
  const drawn = parts.filter((part) => part.value > 0)
  const total = drawn.reduce((sum, part) => sum + part.value, 0)
  return (
    <View className="gap-2">
      <View
        className={`mb-1 h-3 flex-row gap-0.5 overflow-hidden rounded-full ${total > 0 ? '' : 'bg-line'}`}
      >
        {drawn.map(({ label, value, hue }) => (
          <View
            key={label}
            className="min-w-1"
            style={{ flexGrow: (value / total) * 100, backgroundColor: hues[hue] }}
          />
        ))}
      </View>
      {parts.map(({ label, text, hue }) => (
        <View key={label} className="flex-row items-center gap-2">
          <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: hues[hue] }} />
          <LabelValue inline label={label} value={text} className="flex-1" />
        </View>
      ))}
    </View>
  )
}
