import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet } from 'react-native'

import { palette } from '../../theme/palette'

type Props = { diagonal?: boolean }

/** Fills its parent, which must clip it. The bright red stays at the edge, clear of small white text. */
export function BrandGradient({ diagonal = false }: Props) {
  const { DEFAULT: bright, deep, dark } = palette.brand
  return (
    <LinearGradient
      colors={[bright, deep, diagonal ? dark : deep]}
      locations={[0, diagonal ? 0.35 : 0.55, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: diagonal ? 1 : 0 }}
      style={StyleSheet.absoluteFill}
    />
  )
}
