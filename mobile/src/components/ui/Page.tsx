import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import * as React from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { palette } from '../../theme/palette'
import { shadows } from '../../theme/shadows'
import { BottomClearance, GUTTER, readableColumn, ScrollPageTo } from './pageLayout'
import { pullToRefresh } from './pullToRefresh'

const FLOATING_BUTTON_ROOM = 72

type Props = {
  bar?: React.ReactNode
  /** Pinned under the bar: a search band, tabs or a notice. */
  band?: React.ReactNode
  footer?: React.ReactNode
  floating?: React.ReactNode
  /** Turn off when the child scrolls by itself, as RecordList does. */
  scroll?: boolean
  fullWidth?: boolean
  refreshing?: boolean
  onRefresh?: () => void
  children?: React.ReactNode
  testID?: string
}

export function Page({
  bar,
  band,
  footer,
  floating,
  scroll = true,
  fullWidth = false,
  refreshing = false,
  onRefresh,
  children,
  testID,
}: Props) {
  const insets = useSafeAreaInsets()
  const aboveTabBar = React.useContext(BottomTabBarHeightContext) !== undefined
  const homeBarRoom = aboveTabBar ? 0 : insets.bottom
  const contentInset = footer ? 0 : homeBarRoom
  const clearance = contentInset + (floating ? FLOATING_BUTTON_ROOM : 0)
  const column = fullWidth ? undefined : readableColumn
  const scroller = React.useRef<ScrollView>(null)
  const scrollTo = React.useCallback((y: number) => scroller.current?.scrollTo({ y }), [])

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: palette.page }}
      testID={testID}
    >
      {bar ?? <View style={{ height: insets.top }} />}
      {band}
      <View className="flex-1">
        {scroll ? (
          <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            refreshControl={pullToRefresh(refreshing, onRefresh)}
            contentContainerStyle={[
              column,
              { flexGrow: 1, gap: 12, padding: GUTTER, paddingBottom: clearance + 24 },
            ]}
          >
            <ScrollPageTo value={scrollTo}>{children}</ScrollPageTo>
          </ScrollView>
        ) : (
          <View className="flex-1" style={column}>
            <BottomClearance value={clearance}>{children}</BottomClearance>
          </View>
        )}
        {floating && (
          <View className="absolute right-5" style={{ bottom: contentInset + 20 }}>
            {floating}
          </View>
        )}
      </View>
      {footer && (
        <View
          className="border-t border-line-soft bg-white"
          style={[shadows.bar, { paddingBottom: homeBarRoom }]}
        >
          <View className="gap-2 px-4 py-3" style={column}>
            {footer}
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  )
}
