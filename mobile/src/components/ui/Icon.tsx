import Ionicons from '@expo/vector-icons/Ionicons'

import { hues, type Hue } from '../../theme/palette'

export type IconName = keyof typeof Ionicons.glyphMap

type Props = { name: IconName; size?: number; hue?: Hue }

/** Decoration only: the control around an icon carries its label. */
export function Icon({ name, size = 20, hue = 'neutral' }: Props) {
  return <Ionicons name={name} size={size} color={hues[hue]} aria-hidden />
}
