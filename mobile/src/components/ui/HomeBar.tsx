import { View } from 'react-native'

import { AppText } from './AppText'
import { Avatar } from './Avatar'
import { BrandBar } from './BrandBar'
import type { IconAction } from './IconButton'

type Props = {
  name: string
  greeting: string
  organisation: string
  roleName: string
  actions?: readonly IconAction[]
}

export function HomeBar({ name, greeting, organisation, roleName, actions }: Props) {
  return (
    <BrandBar actions={actions}>
      <Avatar name={name} size={48} hue="white" />
      <View className="flex-1 items-start gap-1 pb-1 pl-1">
        <AppText
          role="heading"
          variant="title"
          tone="white"
          numberOfLines={1}
          className="max-w-full"
        >
          {greeting}
        </AppText>
        <View className="max-w-full rounded-full bg-gold px-2 py-0.5">
          <AppText variant="caption" weight="bold" tone="onGold" numberOfLines={1}>
            {roleName} · {organisation}
          </AppText>
        </View>
      </View>
    </BrandBar>
  )
}
