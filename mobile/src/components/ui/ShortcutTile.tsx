import { View } from 'react-native'

import type { Hue } from '../../theme/palette'
import { AppText } from './AppText'
import { Card } from './Card'
import { CountBubble } from './CountBubble'
import type { IconName } from './Icon'
import { TintedIcon } from './TintedIcon'

type Props = { label: string; icon: IconName; hue?: Hue; count?: number; onPress: () => void }

export function ShortcutTile({ label, icon, hue, count = 0, onPress }: Props) {
  return (
    <Card padded={false} onPress={onPress} className="grow items-center gap-2 px-1.5 py-4">
      <View>
        <TintedIcon name={icon} hue={hue} size={48} />
        <View className="absolute -top-2 left-9">
          <CountBubble count={count} />
        </View>
      </View>
      <AppText variant="label" weight="semibold" tone="main" className="text-center">
        {label}
      </AppText>
    </Card>
  )
}
