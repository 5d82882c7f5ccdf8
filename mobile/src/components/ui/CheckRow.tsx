import * as React from 'react'
import { View } from 'react-native'

import { Icon } from './Icon'
import { ToggleRow, type ToggleProps } from './ToggleRow'

type Props = ToggleProps & { trailing?: React.ReactNode }

export function CheckRow(props: Props) {
  const box = (
    <View
      className={`h-6 w-6 items-center justify-center rounded-lg border-2 ${props.value ? 'border-brand bg-brand' : 'border-ink-idle bg-white'}`}
    >
      {props.value && <Icon name="checkmark" size={16} hue="white" />}
    </View>
  )
  return <ToggleRow {...props} role="checkbox" leading={box} />
}
