import * as React from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton, type IconAction } from './IconButton'

type Props = { actions?: readonly IconAction[]; children: React.ReactNode }

/** The red band that TopBar and HomeBar share. */
export function BrandBar({ actions = [], children }: Props) {
  const insets = useSafeAreaInsets()
  return (
    <View
      className="flex-row items-center gap-2 bg-brand px-4 pb-3"
      style={{ paddingTop: insets.top + 12 }}
    >
      {children}
      {actions.map((action) => (
        <IconButton key={action.label} kind="onBrand" {...action} />
      ))}
    </View>
  )
}
