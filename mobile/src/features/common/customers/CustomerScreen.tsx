import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Page } from '../../../components/ui/Page'
import { RevealedSection } from '../../../components/ui/RevealedSection'
import { SegmentedTabs } from '../../../components/ui/SegmentedTabs'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useRefresh } from '../../../hooks/useRefresh'
import { ScreenBar } from '../../../navigation/ScreenBar'
import type { ScreenProps } from '../../../navigation/types'
import { useCan } from '../../../state/session'
import { findCustomerCard } from '../../../storage/queries/customerCard'
import { PendingPage } from '../PendingPage'
import { VisitControls } from '../visits/VisitControls'
import { useAskManagerAction } from '../chat/useAskManagerAction'
import { ActionTiles, OrderButtons } from './CardActions'
import { CardSummary } from './CardSummary'
import { DebtSection } from './DebtSection'
import { DetailsSection } from './DetailsSection'
import { HistorySection } from './HistorySection'
import { TermsSection } from './TermsSection'

const TABS = ['details', 'terms', 'debt', 'history'] as const

export function CustomerScreen({ id }: ScreenProps<'Customer'>) {
  const { t } = useTranslation(['customers', 'common'])
  const ask = useAskManagerAction({ kind: 'customer', id })
  const loaded = useLiveQuery(findCustomerCard, id)
  const [chosenTab, setTab] = React.useState<(typeof TABS)[number]>()
  const tab = chosenTab ?? 'details'
  const refresh = useRefresh()
  const takesOrders = useCan('takeOrders')
  const card = loaded.data
  if (!card) return <PendingPage title={t('common:customer')} {...loaded} />

  return (
    <Page
      {...refresh}
      bar={<ScreenBar title={t('common:customer')} actions={ask ? [ask] : []} />}
      footer={takesOrders && <OrderButtons card={card} />}
      testID="customer-card"
    >
      <CardSummary card={card} />
      <VisitControls customerId={id} />
      <ActionTiles card={card} />
      <RevealedSection cue={chosenTab}>
        <SegmentedTabs
          options={TABS.map((value) => ({ value, label: t(`tab.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {/* Only hidden, so that a half-typed note outlives a look at another tab. */}
        <View className={tab === 'details' ? 'gap-3' : 'hidden'}>
          <DetailsSection key={id} card={card} />
        </View>
        {tab === 'terms' && <TermsSection card={card} />}
        {tab === 'debt' && <DebtSection card={card} />}
        {tab === 'history' && <HistorySection card={card} />}
      </RevealedSection>
    </Page>
  )
}
