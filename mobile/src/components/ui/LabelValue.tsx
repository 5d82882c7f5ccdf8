import { View } from 'react-native'

import { AppText, type TextTone } from './AppText'

type Props = {
  label: string
  value: string
  tone?: TextTone
  /** Label at the left and value at the right, in place of one above the other. */
  inline?: boolean
  align?: 'left' | 'right'
  large?: boolean
  className?: string
}

export function LabelValue({
  label,
  value,
  tone,
  inline = false,
  align = 'left',
  large = false,
  className = '',
}: Props) {
  const textAlign = inline ? 'right' : align
  return (
    <View
      className={`shrink ${inline ? 'flex-row flex-wrap items-baseline justify-between gap-x-4' : 'gap-0.5'} ${className}`}
    >
      <AppText variant={inline ? 'body' : 'label'} tone="muted" style={{ textAlign: align }}>
        {label}
      </AppText>
      <AppText
        variant={large ? 'heading' : 'strong'}
        tone={tone}
        className={inline ? 'shrink grow' : ''}
        style={{ textAlign }}
      >
        {value}
      </AppText>
    </View>
  )
}
