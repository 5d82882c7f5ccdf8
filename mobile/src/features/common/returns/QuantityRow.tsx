import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '../../../components/ui/IconButton'
import { QuantityStepper } from '../../../components/ui/QuantityStepper'
import { RowText } from '../../../components/ui/RowText'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { findOffer } from '../../../storage/queries/catalogue'

type Props = {
  productId: string
  name: string
  note?: string | null
  qty: number
  min: number
  onChange: (qty: number) => void
  onRemove: () => void
}

export function QuantityRow({ productId, name, note, qty, min, onChange, onRemove }: Props) {
  const { t } = useTranslation('fieldwork')
  const { data: product } = useLiveQuery(findOffer, productId, null)
  return (
    <View className="gap-1">
      <View className="flex-row">
        <RowText title={name} note={note} />
      </View>
      <View className="flex-row items-center justify-between">
        <QuantityStepper
          label={name}
          value={qty}
          whole={product?.isMarked}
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
