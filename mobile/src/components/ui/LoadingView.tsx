import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import { hues } from '../../theme/palette'

export function LoadingView() {
  const { t } = useTranslation()
  return (
    <View className="grow items-center justify-center py-10">
      <ActivityIndicator size="large" color={hues.brand} aria-label={t('loading')} />
    </View>
  )
}
