import { Platform, RefreshControl } from 'react-native'

import { hues } from '../../theme/palette'

export function pullToRefresh(refreshing: boolean, onRefresh: (() => void) | undefined) {
  // A browser has no pull gesture, and its stand-in control applies the list's style twice.
  if (!onRefresh || Platform.OS === 'web') return undefined
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      colors={[hues.brand]}
      tintColor={hues.brand}
    />
  )
}
