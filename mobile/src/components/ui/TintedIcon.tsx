import { View } from 'react-native'

import { hues, translucent, type Hue } from '../../theme/palette'
import { Icon, type IconName } from './Icon'

type Props = { name: IconName; hue?: Hue; size?: number; shape?: 'circle' | 'square' }

export function TintedIcon({ name, hue = 'brand', size = 40, shape = 'square' }: Props) {
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: shape === 'circle' ? size / 2 : size * 0.28,
        backgroundColor: translucent(hues[hue], hue === 'white' ? 0.18 : 0.1),
      }}
    >
      <Icon name={name} hue={hue} size={Math.round(size * 0.52)} />
    </View>
  )
}
