import { View } from 'react-native'

import { AppText } from './AppText'

type Props = { title: string; note?: string | null; lines?: number }

/** The bold line and the small line in the middle of a row. */
export function RowText({ title, note, lines }: Props) {
  return (
    <View className="flex-1 gap-0.5">
      <AppText variant="strong" numberOfLines={lines}>
        {title}
      </AppText>
      {!!note && (
        <AppText variant="label" numberOfLines={lines}>
          {note}
        </AppText>
      )}
    </View>
  )
}
