import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useWideLayout } from '../../hooks/useWideLayout'
import { shadows } from '../../theme/shadows'
import { AppText } from './AppText'
import { IconButton } from './IconButton'
import { OverlayHost } from './OverlayHost'
import { BottomClearance, GUTTER } from './pageLayout'
import { Scrim } from './Scrim'

type Props = {
  visible: boolean
  title: string
  onClose: () => void
  footer?: React.ReactNode
  /** Turn off for a child that scrolls by itself; the sheet then takes its full height. */
  scroll?: boolean
  children: React.ReactNode
}

/** Rises from the bottom of a phone, and is a centred dialog in a wide window. */
export function Sheet({ visible, title, onClose, footer, scroll = true, children }: Props) {
  const { t } = useTranslation()
  const wide = useWideLayout()
  const insets = useSafeAreaInsets()
  if (!visible) return null

  return (
    <Scrim label={title} centred={wide} onClose={onClose}>
      <View
        className={`max-h-[90%] w-full max-w-xl overflow-hidden bg-white ${wide ? 'rounded-3xl' : 'rounded-t-3xl'} ${scroll ? '' : 'h-[90%]'}`}
        style={[shadows.dialog, { paddingBottom: wide ? 0 : insets.bottom }]}
      >
        <View className="flex-row items-center gap-3 border-b border-line-soft px-4 py-3">
          <AppText role="heading" variant="title" numberOfLines={2} className="flex-1">
            {title}
          </AppText>
          <IconButton kind="soft" icon="close" label={t('close')} onPress={onClose} />
        </View>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ gap: 12, padding: GUTTER }}
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">
            <BottomClearance value={0}>{children}</BottomClearance>
          </View>
        )}
        {footer && <View className="gap-2 border-t border-line-soft px-4 py-3">{footer}</View>}
      </View>
      <OverlayHost inSheet />
    </Scrim>
  )
}
