import { View } from 'react-native'

import { palette, tones, type Tone } from '../../theme/palette'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

type Props = { label: string; tone?: Tone; icon?: IconName }

export function Tag({ label, tone = 'progress', icon }: Props) {
  const backgroundColor = tone === 'neutral' ? palette.line.soft : tones[tone].wash
  return (
    <View className="max-w-full flex-row items-center">
      <View
        className="shrink flex-row items-center gap-1 rounded-lg px-2 py-1"
        style={{ backgroundColor }}
      >
        {icon && <Icon name={icon} size={13} hue={tone} />}
        <AppText variant="label" weight="semibold" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </AppText>
      </View>
    </View>
  )
}
