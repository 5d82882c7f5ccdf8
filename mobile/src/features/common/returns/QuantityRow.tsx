import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '../../../components/ui/IconButton'
import { ListRow } from '../../../components/ui/ListRow'
import { QuantityStepper } from '../../../components/ui/QuantityStepper'

type Props = {
  name: string
  note?: string | null
  qty: number
  min: number
  onChange: (qty: number) => void
  onRemove: () => void
}

export function QuantityRow({ name, note, qty, min, onChange, onRemove }: Props) {
  const { t } = useTranslation('fieldwork')
  return (
    <View className="gap-1">
      <ListRow title={name} subtitle={note} />
      <View className="flex-row items-center justify-between">
        <QuantityStepper
          label={name}
          value={qty}
          onChange={(next) => (next < min ? onRemove() : onChange(next))}
        />
        <IconButton
          kind="destructive"
          icon="trash-outline"
          label={t('removeLine', { name })}
          onPress={onRemove}
        />
      </View>
    </View>
  )
}
