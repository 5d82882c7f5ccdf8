import type { byConcern } from '@sales/domain/rules/health'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '../../../components/ui/Card'
import { ListRow } from '../../../components/ui/ListRow'
import { Tag } from '../../../components/ui/Tag'
import { useFormat } from '../../../hooks/useFormat'
import { goTo } from '../../../navigation/navigator'

export function DeviceRow({ device }: { device: ReturnType<typeof byConcern>[number] }) {
  const { t } = useTranslation('admin')
  const format = useFormat()
  const { id, name, deviceName, lastContactAt, concern, unsent, unsentSince, errors } = device
  const contact = `${t('lastContact')}: ${lastContactAt ? format.ago(lastContactAt) : t('never')}`
  const tags = [
    concern && concern !== 'errors' && t(`concern.${concern}`),
    unsent &&
      unsentSince &&
      t('health.unsent', { number: unsent, time: format.dateTime(unsentSince) }),
    errors > 0 && `${t('health.errors')}: ${errors}`,
  ].filter((tag) => typeof tag === 'string')

  return (
    <Card className="gap-2" onPress={() => goTo('User', { id })}>
      <ListRow
        avatar={name}
        hue={concern ? 'waiting' : 'success'}
        title={name}
        subtitle={[deviceName, contact].filter(Boolean).join(' · ')}
        chevron
      />
      {tags.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {tags.map((label) => (
            <Tag key={label} tone="waiting" label={label} />
          ))}
        </View>
      )}
    </Card>
  )
}
