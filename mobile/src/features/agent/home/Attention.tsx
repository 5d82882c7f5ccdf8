import type { Day } from '@sales/domain/rules/calendar'
import { sumMoney } from '@sales/domain/rules/money'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '../../../components/ui/Notice'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { Sheet } from '../../../components/ui/Sheet'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { goTo } from '../../../navigation/navigator'
import { expiringContracts, overdueCustomers } from '../../../storage/queries/day'
import { AmountRow } from '../../common/AmountRow'
import { RejectedNotice, useRejectedDocuments } from '../../common/home/RejectedNotice'

type Subject = {
  key: string
  customerId: string
  title: string
  subtitle: string
  amount?: string
}
type ConcernProps = Pick<
  React.ComponentProps<typeof Notice>,
  'title' | 'text' | 'tone' | 'icon'
> & {
  subjects: readonly Subject[]
}

/** Opens its one customer, or a list of them. */
function Concern({ subjects, ...notice }: ConcernProps) {
  const [isListing, setListing] = React.useState(false)
  const [first, second] = subjects
  function open(id: string) {
    setListing(false)
    goTo('Customer', { id })
  }
  if (!first) return null
  return (
    <>
      <Notice {...notice} onPress={() => (second ? setListing(true) : open(first.customerId))} />
      <Sheet visible={isListing} title={notice.title} onClose={() => setListing(false)}>
        {subjects.map(({ key, customerId, ...row }) => (
          <AmountRow key={key} {...row} onPress={() => open(customerId)} />
        ))}
      </Sheet>
    </>
  )
}

export function Attention({ today }: { today: Day }) {
  const { t } = useTranslation('day')
  const format = useFormat()
  const rejected = useRejectedDocuments()
  const { data: debtors = [] } = useLiveQuery(overdueCustomers, today)
  const { data: contracts = [] } = useLiveQuery(expiringContracts, today)
  if (!rejected?.length && debtors.length + contracts.length === 0) return null

  const ending = contracts.map(({ id, customerId, name, number, validTo }) => ({
    key: id,
    customerId,
    title: name,
    subtitle: t('contractEnds', { number, day: format.shortDay(validTo) }),
  }))
  return (
    <>
      <SectionTitle title={t('attention')} />
      <RejectedNotice documents={rejected} />
      <Concern
        tone="waiting"
        icon="hourglass-outline"
        title={t('overdue', { count: debtors.length })}
        text={t('overdueTotal', {
          amount: format.money(sumMoney(debtors.map(({ overdue }) => overdue))),
        })}
        subjects={debtors.map(({ id, name, overdue, days }) => ({
          key: id,
          customerId: id,
          title: name,
          subtitle: t('daysLate', { count: days }),
          amount: format.money(overdue),
        }))}
      />
      <Concern
        icon="document-text-outline"
        title={t('expiring', { count: ending.length })}
        text={ending[0] && `${ending[0].title}: ${ending[0].subtitle}`}
        subjects={ending}
      />
    </>
  )
}
