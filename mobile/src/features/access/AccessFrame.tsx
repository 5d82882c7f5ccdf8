import { LinearGradient } from 'expo-linear-gradient'
import * as React from 'react'
import { Image, KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import logo from '../../../assets/logo.png'
import { AppText } from '../../components/ui/AppText'
import { palette } from '../../theme/palette'
import { LanguageSwitch } from '../common/profile/LanguageSwitch'

const LOGO_SIZE = 96

type Props = { title: string; subtitle: string; children: React.ReactNode }

export function AccessFrame({ title, subtitle, children }: Props) {
  const insets = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: palette.white }}>
      <View className="absolute inset-0 overflow-hidden">
        <LinearGradient colors={[palette.brand.wash, palette.white]} style={{ height: '45%' }} />
        <View className="absolute -right-20 -top-20 h-64 w-64 rounded-full bg-brand/5" />
        <View className="absolute -left-12 top-36 h-40 w-40 rounded-full bg-gold/10" />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          paddingTop: insets.top + 24,
          paddingBottom: insets.bottom + 16,
        }}
      >
        <View className="w-full max-w-md grow justify-center gap-5 self-center px-7">
          <View className="items-center gap-2 pb-2">
            <Image aria-hidden source={logo} style={{ width: LOGO_SIZE, height: LOGO_SIZE }} />
            <AppText role="heading" variant="display" className="pt-2 text-center">
              {title}
            </AppText>
            <AppText tone="muted" className="text-center">
              {subtitle}
            </AppText>
          </View>
          {children}
        </View>
        <View className="w-56 self-center pt-6">
          <LanguageSwitch />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  )
}
