import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { shadows } from '../../theme/shadows'
import { AppText } from './AppText'
import { CountBubble } from './CountBubble'
import { Icon, type IconName } from './Icon'
import type { MenuItem } from './MenuItem'

type Props = { items: readonly MenuItem[]; activeKey: string }

/** Outline icons fill when their tab is open. */
function filled(icon: IconName): IconName {
  return icon.replace(/-outline$/, '') as IconName
}

/** It takes its own room under the page, so no content hides behind it. */
export function TabBar({ items, activeKey }: Props) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  return (
    <View className="bg-page">
      <View
        role="tablist"
        className="flex-row justify-center rounded-t-3xl bg-white px-1 pt-2.5"
        style={[shadows.bar, { paddingBottom: Math.max(insets.bottom, 10) }]}
      >
        {items.map(({ key, label, icon, count = 0, onPress }) => {
          const active = key === activeKey
          return (
            <Pressable
              key={key}
              role="tab"
              aria-selected={active}
              aria-label={count > 0 ? t('withCount', { label, number: count }) : label}
              onPress={() => onPress()}
              className="max-w-36 flex-1 items-center gap-0.5 active:opacity-60"
            >
              <View
                className={`rounded-2xl px-4 py-1 ${active ? 'bg-brand/10' : 'bg-transparent'}`}
              >
                <Icon
                  name={active ? filled(icon) : icon}
                  size={24}
                  hue={active ? 'brand' : 'neutral'}
                />
                <View className="absolute -top-1 left-8">
                  <CountBubble count={count} />
                </View>
              </View>
              <AppText
                variant="caption"
                tone={active ? 'brand' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </AppText>
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}
