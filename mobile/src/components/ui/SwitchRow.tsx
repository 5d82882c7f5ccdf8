import { View } from 'react-native'

import { ToggleRow, type ToggleProps } from './ToggleRow'

export function SwitchRow(props: ToggleProps) {
  const track = (
    <View
      className={`h-7 w-12 rounded-full p-0.5 ${props.value ? 'items-end bg-brand' : 'items-start bg-ink-idle'}`}
    >
      <View className="h-6 w-6 rounded-full bg-white" />
    </View>
  )
  return <ToggleRow {...props} role="switch" trailing={track} />
}
