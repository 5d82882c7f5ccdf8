import { Pressable } from 'react-native'

import { shadows } from '../../theme/shadows'
import { Icon, type IconName } from './Icon'

type Props = { label: string; onPress: () => void; icon?: IconName }

/** Goes in a Page's `floating` slot. */
export function AddButton({ label, onPress, icon = 'add' }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={shadows.glow}
      className="h-14 w-14 items-center justify-center rounded-full bg-brand active:bg-brand-deep"
    >
      <Icon name={icon} size={28} hue="white" />
    </Pressable>
  )
}
