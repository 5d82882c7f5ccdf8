import type { Row } from '@sales/domain/entities/registry'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { Band } from '../../../components/ui/Band'
import { Page } from '../../../components/ui/Page'
import { RecordList } from '../../../components/ui/RecordList'
import { SegmentedTabs } from '../../../components/ui/SegmentedTabs'
import { toast } from '../../../components/ui/toast'
import { useAction } from '../../../hooks/useAction'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { goBack } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { useWorkspace } from '../../../state/session'
import { fillOrder, type LeftOut, type OrderPattern } from '../../../storage/commands/orderDrafts'
import { findBuyer } from '../../../storage/queries/orders'
import { useDeleteDocument } from '../../common/documents/useDeleteDocument'
import { OrderableOffers } from '../../common/orders/OrderableOffers'
import type { OrderTarget } from '../../common/orders/orderTarget'
import { ProductScanner, type ScanRequest } from '../../common/orders/ProductScanner'
import { DraftLine } from './DraftLine'
import { DraftNotices } from './DraftNotices'
import { OrderComment } from './OrderComment'
import { OrderHeading } from './OrderHeading'
import { PostBar } from './PostBar'

type Props = {
  order: Row<'orders'>
  exposure: number
  approved: boolean
  /** What filling it from earlier orders left out; null if there were none. */
  leftOut?: LeftOut | null
}

export function OrderEditor({ order, exposure, approved, leftOut: leftOutAtFirst }: Props) {
  const { t } = useTranslation(['orders', 'common', 'catalogue'])
  const workspace = useWorkspace()
  const { id, type, lines, contractId } = order
  const { data: buyer } = useLiveQuery(findBuyer, order.customerId)
  const [tab, setTab] = React.useState<'lines' | 'catalogue'>('lines')
  const [scan, setScan] = React.useState<ScanRequest>(null)
  const [leftOut, setLeftOut] = React.useState(leftOutAtFirst)
  const fill = useAction(async (pattern: OrderPattern) =>
    setLeftOut(await fillOrder(workspace, id, pattern)),
  )
  const remove = useDeleteDocument('order', order)

  const target: OrderTarget = { type, lines, change: (command) => command(workspace, id) }
  const handleScan = (productId?: string) => setScan({ productId })
  const limit = buyer?.contracts.find((each) => each.id === contractId)?.creditLimit ?? null

  /** Every change is stored already, so this only says so and leaves. */
  function handleSave() {
    toast(t('draftSaved'))
    goBack()
  }

  const bar = (
    <ScreenBar
      title={t(`common:documentType.${type}`)}
      actions={[
        ...(tab === 'lines'
          ? [
              {
                icon: 'barcode-outline',
                label: t('catalogue:scan'),
                onPress: () => handleScan(),
              } as const,
            ]
          : []),
        { icon: 'trash-outline', label: t('deleteDraft'), onPress: remove.run },
      ]}
    />
  )
  const tabs = (
    <Band>
      <SegmentedTabs
        options={[
          {
            value: 'lines',
            label: t('common:withCount', { label: t('lines'), number: lines.length }),
          },
          { value: 'catalogue', label: t('catalogue:title') },
        ]}
        value={tab}
        onChange={setTab}
      />
    </Band>
  )
  const header = (
    <>
      <DraftNotices order={order} buyer={buyer} leftOut={leftOut} />
      <OrderHeading order={order} buyer={buyer} />
      {lines.length === 0 && buyer?.hasOrdered && (
        <View className="flex-row gap-2">
          {(['usual', 'last'] as const).map((pattern) => (
            <AppButton
              key={pattern}
              small
              kind="secondary"
              className="shrink grow"
              icon={pattern === 'usual' ? 'sparkles-outline' : 'repeat'}
              label={t(`fill.${pattern}`)}
              onPress={() => fill.run(pattern)}
            />
          ))}
        </View>
      )}
    </>
  )
  const openCatalogue = () => setTab('catalogue')

  return (
    <Page
      scroll={false}
      bar={bar}
      band={tabs}
      footer={
        <PostBar
          order={order}
          limit={limit}
          exposure={exposure}
          approved={approved}
          onRefused={() => setTab('lines')}
          onAddProducts={tab === 'lines' ? openCatalogue : undefined}
        />
      }
    >
      {tab === 'catalogue' ? (
        <OrderableOffers contractId={contractId} target={target} onScan={handleScan} />
      ) : (
        <RecordList
          items={lines}
          keyOf={({ productId }) => productId}
          renderItem={(line) => (
            <DraftLine line={line} contractId={contractId} target={target} onScan={handleScan} />
          )}
          gap={8}
          header={header}
          empty={{ icon: 'cart-outline', title: t('noLines') }}
          footer={
            <>
              {lines.length > 0 && (
                <AppButton
                  kind="secondary"
                  icon="add"
                  label={t('addProducts')}
                  onPress={openCatalogue}
                />
              )}
              <OrderComment order={order} />
              {lines.length > 0 && (
                <AppButton
                  kind="secondary"
                  icon="save-outline"
                  label={t('saveDraft')}
                  onPress={handleSave}
                />
              )}
            </>
          }
        />
      )}
      <ProductScanner
        request={scan}
        target={target}
        contractId={contractId}
        onClose={() => setScan(null)}
      />
    </Page>
  )
}
