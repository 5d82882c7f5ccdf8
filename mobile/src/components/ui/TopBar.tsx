import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from './AppText'
import { BrandBar } from './BrandBar'
import { IconButton, type IconAction } from './IconButton'

type Props = { title: string; onBack?: () => void; actions?: readonly IconAction[] }

export function TopBar({ title, onBack, actions }: Props) {
  const { t } = useTranslation()
  return (
    <BrandBar actions={actions}>
      {onBack && (
        <View className="-ml-2">
          <IconButton icon="arrow-back" hue="white" label={t('back')} onPress={onBack} />
        </View>
      )}
      <View className="min-h-11 flex-1 justify-center">
        <AppText
          role="heading"
          variant="title"
          tone="white"
          numberOfLines={2}
          className={onBack ? '' : 'pl-1'}
          // Two lines then take no more height than the buttons beside them.
          style={{ lineHeight: 22 }}
        >
          {title}
        </AppText>
      </View>
    </BrandBar>
  )
}
