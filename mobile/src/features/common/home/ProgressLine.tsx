import * as React from 'react'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { ProgressBar } from '../../../components/ui/ProgressBar'
import { Touchable, type TouchProps } from '../../../components/ui/Touchable'

type Props = TouchProps &
  React.ComponentProps<typeof ProgressBar> & { figure: string; note: string }

/** The day card's headline: how far the plan or the round has come. */
export function ProgressLine({ figure, note, onPress, testID, ...bar }: Props) {
  return (
    <Touchable onPress={onPress} testID={testID} className="gap-1.5">
      <View className="flex-row items-end justify-between gap-3">
        <AppText variant="strong" className="shrink">
          {bar.label}
        </AppText>
        <AppText variant="title" tone="brand">
          {figure}
        </AppText>
      </View>
      <ProgressBar {...bar} />
      <AppText variant="label">{note}</AppText>
    </Touchable>
  )
}
