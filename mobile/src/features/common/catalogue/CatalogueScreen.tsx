import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { Card } from '../../../components/ui/Card'
import { IconButton } from '../../../components/ui/IconButton'
import { ListRow } from '../../../components/ui/ListRow'
import { Page } from '../../../components/ui/Page'
import { TotalBar } from '../../../components/ui/TotalBar'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { goTo } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { useCan, useWorkspace } from '../../../state/session'
import { inOpenDraft } from '../../../storage/commands/orderDrafts'
import { findBuyer, findOpenDraft } from '../../../storage/queries/orders'
import { CustomerPicker } from '../customers/CustomerPicker'
import { OrderableOffers } from '../orders/OrderableOffers'
import type { OrderTarget } from '../orders/orderTarget'
import { ProductScanner, type ScanRequest } from '../orders/ProductScanner'

export function CatalogueScreen() {
  const { t } = useTranslation(['catalogue', 'orders'])
  const format = useFormat()
  const workspace = useWorkspace()
  const takesOrders = useCan('takeOrders')
  const [customerId, setCustomerId] = React.useState<string | null>(null)
  const [picking, setPicking] = React.useState(false)
  const [scan, setScan] = React.useState<ScanRequest>(null)
  const { data: buyer } = useLiveQuery(findBuyer, customerId)
  const { data: draft } = useLiveQuery(findOpenDraft, customerId)

  const contract =
    buyer?.contracts.find(({ id }) => id === draft?.contractId) ?? buyer?.usualContract
  const contractId = contract?.id ?? null
  const target: OrderTarget | null =
    takesOrders && buyer && contract
      ? {
          type: draft?.type ?? 'order',
          lines: draft?.lines ?? [],
          change: (command) => inOpenDraft(workspace, buyer.id, command),
        }
      : null
  const terms = contract ? t('underContract', { number: contract.number }) : t('noContract')

  const header = (
    <Card padded={false} className="flex-row items-center gap-1 px-3 py-2">
      <View className="flex-1">
        <ListRow
          icon="storefront-outline"
          title={buyer ? t('pricesFor', { name: buyer.name }) : t('chooseCustomer')}
          subtitle={buyer ? terms : t('chooseCustomerNote')}
          chevron={!buyer}
          onPress={() => setPicking(true)}
        />
      </View>
      {buyer && (
        <IconButton icon="close" label={t('forgetCustomer')} onPress={() => setCustomerId(null)} />
      )}
    </Card>
  )
  const footer = draft && draft.lines.length > 0 && (
    <TotalBar
      label={t('orders:lineCount', { count: draft.lines.length })}
      total={format.money(draft.total)}
    >
      <AppButton label={t('openOrder')} onPress={() => goTo('OrderEditor', { id: draft.id })} />
    </TotalBar>
  )

  return (
    <Page scroll={false} bar={<ScreenBar title={t('title')} />} footer={footer}>
      <OrderableOffers
        contractId={contractId}
        target={target}
        header={header}
        onScan={(productId) => setScan({ productId })}
      />
      <ProductScanner
        request={scan}
        target={target}
        contractId={contractId}
        onClose={() => setScan(null)}
      />
      <CustomerPicker
        visible={picking}
        onClose={() => setPicking(false)}
        onPick={(id) => {
          setCustomerId(id)
          setPicking(false)
        }}
      />
    </Page>
  )
}
