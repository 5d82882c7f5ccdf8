import { AGEING_BANDS, type Ageing } from '@sales/domain/rules/ageing'
import { lineAmount, sumMoney } from '@sales/domain/rules/money'
import { findCreditBlock } from '@sales/domain/rules/ordering'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Divider } from '../../../components/ui/Divider'
import { LabelValue } from '../../../components/ui/LabelValue'
import { useFormat } from '../../../hooks/useFormat'
import type { CreditCase } from '../../../storage/queries/creditRequests'
import { AmountRow } from '../AmountRow'

function DebtByAge({ ageing: { bands, overdue } }: { ageing: Ageing }) {
  const { t } = useTranslation(['chat', 'customers'])
  const { money } = useFormat()
  if (overdue === 0) {
    return (
      bands.notDue > 0 && (
        <AppText variant="label" tone="success" className="pl-3">
          {t('credit.nothingOverdue')}
        </AppText>
      )
    )
  }
  return AGEING_BANDS.filter((band) => bands[band] > 0).map((band) => (
    <LabelValue
      key={band}
      inline
      className="pl-3"
      tone={band === 'notDue' ? undefined : 'error'}
      label={t(`customers:band.${band}`)}
      value={money(bands[band])}
    />
  ))
}

export function CreditFigures({ request, ageing }: CreditCase) {
  const { t } = useTranslation('chat')
  const { money, quantity } = useFormat()
  const [showsLines, setShowsLines] = React.useState(false)
  const { total, debt, exposure, creditLimit, lines } = request
  const excess = findCreditBlock(creditLimit, exposure, total)?.excess
  // The request keeps the debt as it was, while the ageing is always today's.
  const debtNow = ageing ? sumMoney(Object.values(ageing.bands)) - ageing.prepaid : debt
  const hasMoved = debtNow !== debt
  return (
    <>
      <LabelValue inline label={t('credit.order')} value={money(total)} />
      <LabelValue
        inline
        label={t(hasMoved ? 'credit.debtThen' : 'credit.debt')}
        value={money(debt)}
      />
      {ageing && !hasMoved && <DebtByAge ageing={ageing} />}
      {exposure !== debt && (
        <LabelValue inline label={t('credit.exposure')} value={money(exposure)} />
      )}
      {creditLimit !== null && (
        <LabelValue inline label={t('credit.limit')} value={money(creditLimit)} />
      )}
      {!!excess && (
        <LabelValue inline tone="error" label={t('credit.excess')} value={money(excess)} />
      )}
      {ageing && hasMoved && request.status === 'pending' && (
        <>
          <Divider />
          <LabelValue inline label={t('credit.debtNow')} value={money(debtNow)} />
          <DebtByAge ageing={ageing} />
        </>
      )}
      {lines.length > 0 && (
        <AppButton
          small
          kind="link"
          icon={showsLines ? 'chevron-up' : 'chevron-down'}
          label={t('credit.lines', { number: lines.length })}
          onPress={() => setShowsLines(!showsLines)}
        />
      )}
      {showsLines &&
        lines.map((line, index) => (
          <AmountRow
            key={index}
            title={line.name}
            subtitle={`${quantity(line.qty, line.unit)} × ${money(line.price)}`}
            amount={money(lineAmount(line))}
          />
        ))}
    </>
  )
}
