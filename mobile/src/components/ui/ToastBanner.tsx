import * as React from 'react'
import { AccessibilityInfo, Animated, Platform, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { tones } from '../../theme/palette'
import { shadows } from '../../theme/shadows'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { dismissToast, useToast } from './toast'
import { toneIcons } from './toneIcons'
import { Touchable } from './Touchable'

export function ToastBanner({ overSheet }: { overSheet: boolean }) {
  const shown = useToast((state) => state.shown)
  const insets = useSafeAreaInsets()
  const [entrance] = React.useState(() => new Animated.Value(0))

  React.useEffect(() => {
    if (!shown) return
    entrance.setValue(0)
    Animated.timing(entrance, {
      toValue: 1,
      duration: 250,
      useNativeDriver: Platform.OS !== 'web',
    }).start()
    AccessibilityInfo.announceForAccessibility(shown.title)
    const timer = setTimeout(dismissToast, shown.endsAt - Date.now())
    return () => clearTimeout(timer)
  }, [shown, entrance])

  if (!shown) return null
  const { title, text, tone = 'success', icon, onPress } = shown
  const translateY = entrance.interpolate({ inputRange: [0, 1], outputRange: [-24, 0] })

  function handlePress() {
    dismissToast()
    onPress?.()
  }

  // It drops in below the top bar or above a sheet, so that Back and Close stay within reach.
  return (
    <Animated.View
      role="status"
      pointerEvents={onPress ? 'auto' : 'none'}
      style={{
        position: 'absolute',
        top: insets.top + (overSheet ? 4 : 72),
        alignSelf: 'center',
        width: '92%',
        maxWidth: 480,
        opacity: entrance,
        transform: [{ translateY }],
      }}
    >
      <Touchable
        onPress={onPress && handlePress}
        className="flex-row items-center gap-3 rounded-xl border px-4 py-3"
        style={[
          shadows.menu,
          { backgroundColor: tones[tone].wash, borderColor: tones[tone].solid },
        ]}
      >
        <Icon name={icon ?? toneIcons[tone]} size={24} hue={tone} />
        <View className="flex-1">
          <AppText variant="strong" tone={tone}>
            {title}
          </AppText>
          {!!text && (
            <AppText variant="label" tone={tone} numberOfLines={3}>
              {text}
            </AppText>
          )}
        </View>
        {onPress && <Icon name="chevron-forward" size={18} hue={tone} />}
      </Touchable>
    </Animated.View>
  )
}
