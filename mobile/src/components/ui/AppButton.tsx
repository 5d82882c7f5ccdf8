import { ActivityIndicator, Pressable, View } from 'react-native'

import { hues } from '../../theme/palette'
import { AppText } from './AppText'
import { BrandGradient } from './BrandGradient'
import { Icon, type IconName } from './Icon'

const kinds = {
  main: { box: 'border-0 bg-brand-deep', tone: 'white', hue: 'white' },
  secondary: { box: 'border border-line bg-white', tone: 'main', hue: 'deep' },
  destructive: { box: 'border border-error-line bg-error-wash', tone: 'error', hue: 'error' },
  success: { box: 'border border-success-line bg-success-wash', tone: 'success', hue: 'success' },
  link: { box: 'border-0 bg-transparent', tone: 'brand', hue: 'deep' },
} as const

type Props = {
  label: string
  onPress: () => void
  kind?: keyof typeof kinds
  small?: boolean
  icon?: IconName
  busy?: boolean
  disabled?: boolean
  accessibilityLabel?: string
  className?: string
  testID?: string
}

export function AppButton({
  label,
  onPress,
  kind = 'main',
  small = false,
  icon,
  busy = false,
  disabled = false,
  accessibilityLabel,
  className = '',
  testID,
}: Props) {
  const { box, tone, hue } = kinds[kind]
  const size = small ? 'min-h-11 rounded-xl px-3.5' : 'min-h-[52px] rounded-2xl px-4'
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      testID={testID}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 overflow-hidden py-2 active:opacity-80 ${size} ${box} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {kind === 'main' && !small && <BrandGradient />}
      {busy ? (
        <ActivityIndicator aria-hidden color={hues[hue]} />
      ) : (
        icon && (
          <View>
            <Icon name={icon} hue={hue} size={small ? 18 : 20} />
          </View>
        )
      )}
      <AppText variant={small ? 'strong' : 'subheading'} tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  )
}
