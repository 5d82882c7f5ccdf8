import { Pressable, View } from 'react-native'

import type { Hue } from '../../theme/palette'
import { Icon, type IconName } from './Icon'

const kinds = {
  plain: { box: 'h-11 w-11 rounded-full', hue: 'neutral' },
  soft: { box: 'h-11 w-11 rounded-full bg-line-soft', hue: 'ink' },
  onBrand: { box: 'h-11 w-11 rounded-full bg-white/15', hue: 'white' },
  destructive: { box: 'h-11 w-11 rounded-full bg-error-wash', hue: 'error' },
  solid: { box: 'h-[52px] w-[52px] rounded-xl bg-brand', hue: 'white' },
  outlined: { box: 'h-[52px] w-[52px] rounded-xl border border-line bg-white', hue: 'deep' },
} as const

export type IconAction = {
  icon: IconName
  label: string
  onPress: () => void
  dot?: boolean
  disabled?: boolean
  testID?: string
}

type Props = IconAction & { kind?: keyof typeof kinds; hue?: Hue }

export function IconButton({
  icon,
  label,
  onPress,
  dot = false,
  disabled = false,
  kind = 'plain',
  hue,
  testID,
}: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      testID={testID}
      disabled={disabled}
      onPress={() => onPress()}
      className={`items-center justify-center active:opacity-60 ${kinds[kind].box} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={22} hue={hue ?? kinds[kind].hue} />
      {dot && (
        <View className="absolute right-2 top-2 h-3 w-3 rounded-full border border-brand bg-gold" />
      )}
    </Pressable>
  )
}
