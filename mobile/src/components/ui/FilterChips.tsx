import * as React from 'react'
import { Pressable, ScrollView, View } from 'react-native'

import { useWideLayout } from '../../hooks/useWideLayout'
import { AppText } from './AppText'
import type { Choice } from './Choice'
import { GUTTER } from './pageLayout'

type Props<Value extends string> = {
  options: readonly (Choice<Value> & { count?: number })[]
  /** One chosen value, or several. */
  value: Value | readonly Value[] | null
  onChange: (pressed: Value) => void
}

const CHIPS_AT_FIRST = 8

/** Scrolls from edge to edge, through its parent's gutter. At a desk it wraps: a mouse cannot swipe. */
export function FilterChips<Value extends string>({ options, value, onChange }: Props<Value>) {
  const chosen: readonly string[] = typeof value === 'string' ? [value] : (value ?? [])
  const several = Array.isArray(value)
  const wraps = useWideLayout()
  // Those out of sight are drawn after the list that they filter.
  const drawn = React.useDeferredValue(Infinity, wraps ? Infinity : CHIPS_AT_FIRST)
  return (
    <ScrollView
      horizontal={!wraps}
      role={several ? 'group' : 'radiogroup'}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER }}
      contentContainerStyle={{
        flexDirection: 'row',
        flexWrap: wraps ? 'wrap' : 'nowrap',
        columnGap: 8,
        paddingHorizontal: GUTTER,
      }}
    >
      {options.slice(0, drawn).map((option) => {
        const active = chosen.includes(option.value)
        return (
          <Pressable
            key={option.value}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={active}
            onPress={() => onChange(option.value)}
            className="min-h-11 justify-center active:opacity-70"
          >
            <View
              className={`flex-row items-center gap-1.5 rounded-full border px-4 py-2 ${active ? 'border-brand-deep bg-brand-deep' : 'border-line bg-white'}`}
            >
              <AppText variant="strong" tone={active ? 'white' : 'body'}>
                {option.label}
              </AppText>
              {option.count !== undefined && (
                <AppText tone={active ? 'white' : 'muted'}>{option.count}</AppText>
              )}
            </View>
          </Pressable>
        )
      })}
    </ScrollView>
  )
}
