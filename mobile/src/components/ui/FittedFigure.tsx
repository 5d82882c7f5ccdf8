import * as React from 'react'
import { View } from 'react-native'

import { AppText } from './AppText'

type Props = { value: string; centred?: boolean; testID?: string }

// Inter's bold digits are about two thirds as wide as they are high, and its separators a third.
const [DIGIT_WIDTH, SEPARATOR_WIDTH] = [0.68, 0.3]
const LARGEST_FIGURE = 24

const widthInEms = (text: string) =>
  [...text].reduce((sum, sign) => sum + (/[\s.,]/.test(sign) ? SEPARATOR_WIDTH : DIGIT_WIDTH), 0)

/** A large figure that shrinks to stay on one line. */
export function FittedFigure({ value, centred = false, testID }: Props) {
  const [width, setWidth] = React.useState(Infinity)
  const fontSize = Math.min(LARGEST_FIGURE, Math.floor(width / widthInEms(value)))
  return (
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
        className={centred ? 'text-center' : ''}
        style={{ fontSize }}
        testID={testID}
      >
        {value}
      </AppText>
    </View>
  )
}
