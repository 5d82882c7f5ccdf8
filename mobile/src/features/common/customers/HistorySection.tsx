import { QUIET_DAYS } from '@sales/domain/rules/standing'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { BarChart } from '../../../components/ui/BarChart'
import { Card } from '../../../components/ui/Card'
import { EmptyView } from '../../../components/ui/EmptyView'
import { FailureView } from '../../../components/ui/FailureView'
import { ListRow } from '../../../components/ui/ListRow'
import { LoadingView } from '../../../components/ui/LoadingView'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { goTo } from '../../../navigation/navigator'
import { useCan } from '../../../state/session'
import { findBuyingHabits, type CustomerCard } from '../../../storage/queries/customerCard'
import { listDocuments } from '../../../storage/queries/documents'
import { AmountRow } from '../AmountRow'
import { HistoryRow } from './HistoryRow'

const FIRST_PAGE = 10

type Props = { card: CustomerCard }

function BuyingHabits({ card }: Props) {
  const { t } = useTranslation('customers')
  const format = useFormat()
  const { data: habits } = useLiveQuery(findBuyingHabits, card.customer.id)
  const contractId = card.contracts.find(({ isValid }) => isValid)?.id
  if (!habits) return null
  const bars = habits.months.map(({ month, amount }) => ({
    label: format.shortMonth(month),
    value: amount,
    text: format.money(amount),
  }))
  return (
    <>
      <Card className="gap-3">
        <SectionTitle icon="bar-chart-outline" title={t('history.sales')} />
        <BarChart bars={bars} />
        <AppText variant="label">{t('history.reach')}</AppText>
      </Card>
      {habits.top.length > 0 && (
        <Card className="gap-2">
          <SectionTitle icon="star-outline" title={t('history.top')} />
          {habits.top.map(({ productId: id, name, qty, unit, amount }) => (
            <AmountRow
              key={id}
              title={name}
              subtitle={format.quantity(qty, unit)}
              amount={format.money(amount)}
              onPress={() => goTo('Product', { id, contractId })}
            />
          ))}
        </Card>
      )}
      {habits.lapsed.length > 0 && (
        <Card className="gap-2">
          <SectionTitle
            icon="trending-down-outline"
            title={t('history.lapsed', { days: QUIET_DAYS })}
          />
          {habits.lapsed.map(({ productId: id, name, lastDay }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={t('lastOrder', { day: format.shortDay(lastDay) })}
              onPress={() => goTo('Product', { id, contractId })}
            />
          ))}
        </Card>
      )}
    </>
  )
}

export function HistorySection({ card }: Props) {
  const { t } = useTranslation(['customers', 'common'])
  const seesSales = useCan('seePrices')
  const [limit, setLimit] = React.useState(FIRST_PAGE)
  const { data: documents, error } = useLiveQuery(listDocuments, {
    customerId: card.customer.id,
    limit: limit + 1,
  })
  if (!documents) return error ? <FailureView /> : <LoadingView />
  if (documents.length === 0)
    return (
      <EmptyView icon="time-outline" title={t('history.empty')} text={t('history.emptyText')} />
    )
  return (
    <>
      {seesSales && card.hasOrders && <BuyingHabits card={card} />}
      <Card className="gap-3">
        <SectionTitle icon="time-outline" title={t('history.timeline')} />
        {documents.slice(0, limit).map((document) => (
          <HistoryRow key={document.id} document={document} />
        ))}
      </Card>
      {documents.length > limit && (
        <AppButton kind="link" label={t('common:showMore')} onPress={() => setLimit(limit * 2)} />
      )}
    </>
  )
}
