import { View } from 'react-native'

import { AppText } from './AppText'

type Props = { count: number }

export function CountBubble({ count }: Props) {
  if (count <= 0) return null
  return (
    <View className="h-[22px] min-w-[22px] items-center justify-center rounded-full border-2 border-white bg-error-solid px-1">
      <AppText variant="caption" weight="bold" tone="white" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  )
}
