import * as React from 'react'
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native'

import { useWideLayout } from '../../hooks/useWideLayout'
import { AppText } from './AppText'
import type { Choice } from './Choice'
import { GUTTER } from './pageLayout'

type Props<Value extends string> = {
  options: readonly (Choice<Value> & { count?: number })[]
  /** One chosen value, or several. */
  value: Value | readonly Value[] | null
  onChange: (pressed: Value) => void
  /** For a form, where every choice must be in sight. */
  wrap?: boolean
}

const NARROWEST_CHIP = 44

/** Scrolls from edge to edge, through its parent's gutter. At a desk it wraps: a mouse cannot swipe. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
  wrap = false,
}: Props<Value>) {
  const chosen: readonly string[] = typeof value === 'string' ? [value] : (value ?? [])
  const several = Array.isArray(value)
  const wraps = useWideLayout() || wrap
  // A catalogue has dozens of groups. Until the row is scrolled, enough to overflow it will do.
  const [hasScrolled, setScrolled] = React.useState(false)
  const overflowing = Math.ceil(useWindowDimensions().width / NARROWEST_CHIP) + 1
  const drawn = wraps || hasScrolled ? options : options.slice(0, overflowing)
  return (
    <ScrollView
      horizontal={!wraps}
      onScroll={() => setScrolled(true)}
      scrollEventThrottle={100}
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
      {drawn.map((option) => {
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
