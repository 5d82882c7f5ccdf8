import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from './AppText'
import { Avatar } from './Avatar'
import { CountBubble } from './CountBubble'
import { Icon } from './Icon'
import type { MenuItem } from './MenuItem'

type Props = {
  title: string
  subtitle?: string
  /** Groups of rows, with a hairline between groups. */
  sections: readonly (readonly MenuItem[])[]
  activeKey?: string
}

export function DrawerPanel({ title, subtitle, sections, activeKey }: Props) {
  const insets = useSafeAreaInsets()
  return (
    <View role="navigation" className="flex-1 bg-white" style={{ paddingBottom: insets.bottom }}>
      <View
        className="flex-row items-center gap-3 bg-cream px-4 pb-3"
        style={{ paddingTop: insets.top + 12 }}
      >
        <Avatar name={title} />
        <View className="flex-1">
          <AppText variant="subheading" numberOfLines={2}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="label" tone="onGold" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      <ScrollView>
        {sections
          .filter((items) => items.length > 0)
          .map((items, index) => (
            <View key={index} className={`p-2 ${index > 0 ? 'border-t border-line-soft' : ''}`}>
              {items.map((item) => (
                <DrawerRow key={item.key} item={item} active={item.key === activeKey} />
              ))}
            </View>
          ))}
      </ScrollView>
    </View>
  )
}

function DrawerRow({ item, active }: { item: MenuItem; active: boolean }) {
  const { t } = useTranslation()
  const { label, icon, count = 0, onPress } = item
  return (
    <Pressable
      role="button"
      aria-label={count > 0 ? t('withCount', { label, number: count }) : label}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center gap-3 rounded-xl px-2 active:bg-line-soft ${active ? 'bg-brand-wash' : ''}`}
    >
      <View
        className={`h-8 w-8 items-center justify-center rounded-full ${active ? 'bg-brand' : 'bg-line-soft'}`}
      >
        <Icon name={icon} size={17} hue={active ? 'white' : 'deep'} />
      </View>
      <AppText variant="strong" tone={active ? 'brand' : 'main'} className="flex-1">
        {label}
      </AppText>
      <CountBubble count={count} />
    </Pressable>
  )
}
