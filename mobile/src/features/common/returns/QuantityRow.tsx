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
  /** A count keeps a line of zero, and a return drops it. */
  keepsZero?: boolean
  onChange: (qty: number) => void
  onRemove: () => void
}

export function QuantityRow({ productId, name, note, qty, keepsZero, onChange, onRemove }: Props) {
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
          keepsZero={keepsZero}
          onChange={(next) => (next > 0 || keepsZero ? onChange(next) : onRemove())}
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
