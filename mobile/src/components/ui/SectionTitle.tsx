import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from './AppButton'
import { AppText } from './AppText'
import type { IconName } from './Icon'
import { TintedIcon } from './TintedIcon'

type Props = { title: string; icon?: IconName; onSeeAll?: () => void; actionLabel?: string }

export function SectionTitle({ title, icon, onSeeAll, actionLabel }: Props) {
  const { t } = useTranslation()
  const label = actionLabel ?? t('seeAll')
  return (
    <View className="min-h-9 flex-row items-center gap-2.5">
      {icon && <TintedIcon name={icon} size={32} />}
      <AppText role="heading" aria-level={2} variant="subheading" className="flex-1">
        {title}
      </AppText>
      {onSeeAll && (
        <AppButton
          kind="link"
          small
          label={label}
          accessibilityLabel={`${label}: ${title}`}
          onPress={onSeeAll}
          className="-my-1 -mr-3"
        />
      )}
    </View>
  )
}
