import { Pressable, View } from 'react-native'

import { shadows } from '../../theme/shadows'
import { AppText } from './AppText'
import type { Choice } from './Choice'

type Props<Value extends string> = {
  options: readonly Choice<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedTabs<Value extends string>({ options, value, onChange }: Props<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-xl border border-line bg-line-soft">
      {options.map((option) => {
        const active = option.value === value
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={active}
            onPress={() => onChange(option.value)}
            className="min-h-11 shrink grow p-[3px] active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-[9px] px-1.5 ${active ? 'bg-white' : 'bg-transparent'}`}
              style={active ? shadows.card : undefined}
            >
              <AppText variant="strong" tone={active ? 'brand' : 'muted'} numberOfLines={1}>
                {option.label}
              </AppText>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
