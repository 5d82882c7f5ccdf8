import * as React from 'react'
import { View } from 'react-native'

import { AppText } from '../../components/ui/AppText'
import { Icon, type IconName } from '../../components/ui/Icon'
import { TintedIcon } from '../../components/ui/TintedIcon'
import { Touchable, type TouchProps } from '../../components/ui/Touchable'
import type { Hue } from '../../theme/palette'

type Props = TouchProps & {
  title: string
  subtitle?: string | null
  amount?: string | null
  icon?: IconName
  hue?: Hue
  /** Tags, under the text. */
  children?: React.ReactNode
}

/** A row with a sum. The sum sits under the title, so that a large one never squeezes a name. */
export function AmountRow({ title, subtitle, amount, icon, hue, children, ...touch }: Props) {
  return (
    <Touchable {...touch} className="min-h-11 flex-row items-center gap-3">
      {icon && <TintedIcon name={icon} hue={hue} />}
      <View className="flex-1 gap-0.5">
        <AppText variant="strong" numberOfLines={4}>
          {title}
        </AppText>
        <View className="flex-row flex-wrap items-baseline gap-x-3">
          {!!subtitle && (
            <AppText variant="label" className="shrink">
              {subtitle}
            </AppText>
          )}
          {!!amount && (
            <AppText variant="strong" className="ml-auto">
              {amount}
            </AppText>
          )}
        </View>
        {children}
      </View>
      {touch.onPress && <Icon name="chevron-forward" size={18} hue="idle" />}
    </Touchable>
  )
}
