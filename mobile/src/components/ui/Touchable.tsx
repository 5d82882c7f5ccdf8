import * as React from 'react'
import { Pressable, View } from 'react-native'

export type TouchProps = {
  onPress?: () => void
  onLongPress?: () => void
  accessibilityLabel?: string
  testID?: string
}

type Props = TouchProps &
  Pick<React.ComponentProps<typeof View>, 'className' | 'style' | 'children'>

/** A button when it has `onPress`, and a plain box otherwise. */
export function Touchable({
  onPress,
  onLongPress,
  accessibilityLabel,
  className = '',
  ...box
}: Props) {
  if (!onPress) return <View className={className} {...box} />
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className={`active:opacity-70 ${className}`}
      {...box}
    />
  )
}
