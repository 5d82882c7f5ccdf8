import { View } from 'react-native'

import type { Hue } from '../../theme/palette'
import { AppButton } from './AppButton'
import { AppText } from './AppText'
import type { IconName } from './Icon'
import { TintedIcon } from './TintedIcon'

export type EmptyProps = {
  icon: IconName
  title: string
  text?: string
  hue?: Hue
  action?: { label: string; onPress: () => void }
}

export function EmptyView({ icon, title, text, hue, action }: EmptyProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <TintedIcon name={icon} hue={hue} size={76} shape="circle" />
      <AppText variant="heading" className="mt-2 text-center">
        {title}
      </AppText>
      {!!text && (
        <AppText tone="muted" className="max-w-[280px] text-center">
          {text}
        </AppText>
      )}
      {action && <AppButton {...action} className="mt-3 min-w-44" />}
    </View>
  )
}
