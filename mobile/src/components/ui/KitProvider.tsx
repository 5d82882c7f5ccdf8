import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import Ionicons from '@expo/vector-icons/Ionicons'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import * as React from 'react'
import { Platform, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { useLanguage } from '../../i18n/language'
import { fonts } from '../../theme/fonts'
import { ErrorBoundary } from './ErrorBoundary'
import { OverlayHost } from './OverlayHost'

const fontFiles = {
  [fonts.regular]: Inter_400Regular,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
  ...Ionicons.font,
}

type Props = { children: React.ReactNode }

export function KitProvider({ children }: Props) {
  const [fontsLoaded, fontError] = useFonts(fontFiles)
  const language = useLanguage()

  React.useEffect(() => {
    // A browser's screen reader takes its voice from the page's language.
    if (Platform.OS === 'web') document.documentElement.lang = language
  }, [language])

  // Should a font fail, the app still opens, in the system's.
  if (!fontsLoaded && !fontError) return <View className="flex-1 bg-brand" />

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <ErrorBoundary>{children}</ErrorBoundary>
        <OverlayHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
