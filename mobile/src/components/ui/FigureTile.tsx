import * as React from 'react'
import { View } from 'react-native'

import type { Hue } from '../../theme/palette'
import { AppText } from './AppText'
import { Card } from './Card'
import type { IconName } from './Icon'
import { TintedIcon } from './TintedIcon'

type Props = {
  label: string
  value: string
  icon: IconName
  hue?: Hue
  onPress?: () => void
  testID?: string
}

// Inter's bold digits are about two thirds as wide as they are high, and its separators a third.
const [DIGIT_WIDTH, SEPARATOR_WIDTH] = [0.68, 0.3]
const LARGEST_FIGURE = 24

const widthInEms = (text: string) =>
  [...text].reduce((sum, sign) => sum + (/[\s.,]/.test(sign) ? SEPARATOR_WIDTH : DIGIT_WIDTH), 0)

export function FigureTile({ label, value, icon, hue, onPress, testID }: Props) {
  const [width, setWidth] = React.useState(120)
  const fontSize = Math.min(LARGEST_FIGURE, Math.floor(width / widthInEms(value)))
  return (
    <Card
      padded={false}
      onPress={onPress}
      testID={testID}
      className="grow items-center gap-1 px-2 py-3"
    >
      <TintedIcon name={icon} hue={hue} size={36} shape="circle" />
      <View
        className="self-stretch"
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
        }
      >
        <AppText
          variant="figure"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="text-center"
          style={{ fontSize }}
        >
          {value}
        </AppText>
      </View>
      <AppText variant="label" className="text-center">
        {label}
      </AppText>
    </Card>
  )
}
