import type { Concern } from '@sales/domain/rules/attention'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Tag } from '../../../components/ui/Tag'
import { CONCERN_TONES } from './memberWording'

export function ConcernTags({ concerns }: { concerns: readonly Concern[] }) {
  const { t } = useTranslation('team')
  if (concerns.length === 0) return null
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {concerns.map((concern) => (
        <Tag key={concern} tone={CONCERN_TONES[concern]} label={t(`concern.${concern}`)} />
      ))}
    </View>
  )
}
