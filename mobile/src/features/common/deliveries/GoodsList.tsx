import type { DeliveredLine } from '@sales/domain/entities/workday'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { useFormat } from '../../../hooks/useFormat'

export function GoodsList({ lines }: { lines: readonly DeliveredLine[] }) {
  const { t } = useTranslation('deliveries')
  const format = useFormat()
  return lines.map(({ productId, name, unit, qty, dueQty }) => (
    <View
      key={productId}
      className="flex-row items-baseline gap-3 border-t border-line-soft pt-2.5"
    >
      <AppText tone="main" className="flex-1">
        {name}
      </AppText>
      <AppText variant="strong" tone={qty === dueQty ? 'main' : 'waiting'}>
        {qty === dueQty
          ? format.quantity(qty, unit)
          : t('partOf', { part: format.quantity(qty), whole: format.quantity(dueQty, unit) })}
      </AppText>
    </View>
  ))
}
