import * as React from 'react'
import { View } from 'react-native'

import { tones, type Tone } from '../../theme/palette'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { TintedIcon } from './TintedIcon'
import { toneIcons } from './toneIcons'
import { Touchable, type TouchProps } from './Touchable'

type Props = TouchProps & {
  title: string
  text?: string | null
  tone?: Tone
  icon?: IconName
  children?: React.ReactNode
}

export function Notice({ title, text, tone = 'progress', icon, children, ...touch }: Props) {
  // A button takes no name from an alert inside it.
  const isAlert = tone === 'error' && !touch.onPress
  return (
    <Touchable
      {...touch}
      className="gap-3 rounded-2xl border p-3"
      style={{ backgroundColor: tones[tone].wash, borderColor: tones[tone].line }}
    >
      <View className="flex-row items-center gap-3">
        <TintedIcon name={icon ?? toneIcons[tone]} hue={tone} />
        <View role={isAlert ? 'alert' : undefined} className="flex-1 gap-0.5">
          <AppText variant="strong" tone={tone}>
            {title}
          </AppText>
          {!!text && (
            <AppText variant="label" tone={tone}>
              {text}
            </AppText>
          )}
        </View>
        {touch.onPress && <Icon name="chevron-forward" size={18} hue={tone} />}
      </View>
      {children}
    </Touchable>
  )
}
