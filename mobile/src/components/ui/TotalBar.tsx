import * as React from 'react'
import { View } from 'react-native'

import { AppText, type TextTone } from './AppText'

type Props = {
  label: string
  total: string
  note?: string
  noteTone?: TextTone
  children?: React.ReactNode
}

/** Goes in a Page's `footer`, with its action as the child. A very large total pushes the action below it. */
export function TotalBar({ label, total, note, noteTone, children }: Props) {
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        <View className="grow-[3]">
          <AppText variant="label">{label}</AppText>
          <AppText variant="title" tone="brand" testID="total">
            {total}
          </AppText>
        </View>
        <View className="min-w-32 grow">{children}</View>
      </View>
      {!!note && (
        <AppText variant="label" tone={noteTone}>
          {note}
        </AppText>
      )}
    </View>
  )
}
