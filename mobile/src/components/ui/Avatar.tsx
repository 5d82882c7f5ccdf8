import { View } from 'react-native'

import { hues, palette, translucent, type Hue } from '../../theme/palette'
import { AppText } from './AppText'

type Props = {
  name: string
  size?: number
  hue?: Hue
  shape?: 'circle' | 'square'
  online?: boolean
}

function initialsOf(name: string): string {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? []
  return words
    .slice(0, 2)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase()
}

export function Avatar({
  name,
  size = 44,
  hue = 'brand',
  shape = 'circle',
  online = false,
}: Props) {
  const onBrand = hue === 'white'
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: shape === 'circle' ? size / 2 : size * 0.28,
        backgroundColor: onBrand
          ? translucent(palette.brand.darkest, 0.4)
          : translucent(hues[hue], 0.12),
      }}
    >
      <AppText
        weight="bold"
        tone={onBrand ? 'white' : hue === 'brand' ? 'onGold' : 'main'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </AppText>
      {online && (
        <View className="absolute bottom-0 right-0 h-3.5 w-3.5 rounded-full border-2 border-white bg-success-solid" />
      )}
    </View>
  )
}
