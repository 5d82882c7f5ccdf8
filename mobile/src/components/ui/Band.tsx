import * as React from 'react'
import { View } from 'react-native'

import { readableColumn } from './pageLayout'

type Props = { children: React.ReactNode }

/** The white strip under a top bar. */
export function Band({ children }: Props) {
  return (
    <View className="border-b border-line-soft bg-white">
      <View className="gap-2 px-4 py-3" style={readableColumn}>
        {children}
      </View>
    </View>
  )
}
