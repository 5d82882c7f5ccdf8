import { ORDER_TYPES } from '@sales/domain/entities/orders'
import type { Row } from '@sales/domain/entities/registry'
import { isValidOn } from '@sales/domain/rules/calendar'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '../../../components/ui/Card'
import { DayField } from '../../../components/ui/DayField'
import { ListRow } from '../../../components/ui/ListRow'
import { SegmentedTabs } from '../../../components/ui/SegmentedTabs'
import { SelectField } from '../../../components/ui/SelectField'
import { showFailure } from '../../../hooks/useAction'
import { useWorkspace } from '../../../state/session'
import { changeBuyer } from '../../../storage/commands/orderDrafts'
import { updateDraft, type DraftChanges } from '../../../storage/documents'
import type { Buyer } from '../../../storage/queries/orders'
import { todayIn } from '../../../storage/workspace'
import { CustomerPicker } from '../../common/customers/CustomerPicker'

type Props = { order: Row<'orders'>; buyer: Buyer | null | undefined }

const LONGEST_BESIDE_DATE = 6

export function OrderHeading({ order, buyer }: Props) {
  const { t } = useTranslation(['orders', 'common'])
  const workspace = useWorkspace()
  const [picking, setPicking] = React.useState(false)
  const { id, customerId, contractId, deliveryDate } = order
  const today = todayIn(workspace)
  const save = (changes: DraftChanges<'order'>) =>
    updateDraft(workspace, 'order', id, changes).catch(showFailure)

  const contracts = (buyer?.contracts ?? []).map((contract) => {
    const disabled = !isValidOn(contract, today)
    const lapse = (contract.validFrom ?? today) > today ? 'notYetValid' : 'expired'
    const label = disabled ? t(lapse, { number: contract.number }) : contract.number
    return { value: contract.id, label, disabled }
  })
  const isUsable = contracts.some(({ value, disabled }) => value === contractId && !disabled)

  const isNumberLong = contracts.some(
    ({ value, label }) => value === contractId && label.length > LONGEST_BESIDE_DATE,
  )

  function handlePick(pickedId: string) {
    setPicking(false)
    if (pickedId !== customerId) changeBuyer(workspace, id, pickedId).catch(showFailure)
  }

  return (
    <Card padded={false} className="gap-3 p-3">
      <ListRow
        icon="storefront-outline"
        title={buyer?.name ?? order.customerName}
        subtitle={buyer?.address}
        accessibilityLabel={t('changeCustomer', { name: buyer?.name ?? order.customerName })}
        onPress={() => setPicking(true)}
      />
      <SegmentedTabs
        options={ORDER_TYPES.map((value) => ({ value, label: t(`common:documentType.${value}`) }))}
        value={order.type}
        onChange={(type) => save({ type })}
      />
      <View className="flex-row flex-wrap gap-2">
        <View className={isNumberLong ? 'basis-full' : 'grow basis-28'}>
          <SelectField
            label={t('contract')}
            value={contractId}
            options={contracts}
            placeholder={buyer === undefined ? t('common:loading') : undefined}
            error={buyer && !isUsable ? t('chooseValidContract') : undefined}
            onChange={(chosen) => changeBuyer(workspace, id, customerId, chosen).catch(showFailure)}
          />
        </View>
        <View className="grow basis-44">
          <DayField
            label={t('deliveryDate')}
            value={deliveryDate}
            min={today}
            error={deliveryDate < today ? t('refusal.delivery_date_past') : undefined}
            onChange={(day) => save({ deliveryDate: day })}
          />
        </View>
      </View>
      <CustomerPicker visible={picking} onPick={handlePick} onClose={() => setPicking(false)} />
    </Card>
  )
}
