import { AGEING_BANDS } from '@sales/domain/rules/ageing'
import { lineAmount } from '@sales/domain/rules/money'
import { findCreditBlock } from '@sales/domain/rules/ordering'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { LabelValue } from '../../../components/ui/LabelValue'
import { useFormat } from '../../../hooks/useFormat'
import type { CreditCase } from '../../../storage/queries/creditRequests'
import { AmountRow } from '../AmountRow'

export function CreditFigures({ request, ageing }: CreditCase) {
  const { t } = useTranslation('chat')
  const { money, quantity } = useFormat()
  const [showsLines, setShowsLines] = React.useState(false)
  const { total, debt, exposure, creditLimit, lines } = request
  const excess = findCreditBlock(creditLimit, exposure, total)?.excess
  return (
    <>
      <LabelValue inline label={t('credit.order')} value={money(total)} />
      <LabelValue inline label={t('credit.debt')} value={money(debt)} />
      {ageing &&
        ageing.overdue > 0 &&
        AGEING_BANDS.filter((band) => ageing.bands[band] > 0).map((band) => (
          <LabelValue
            key={band}
            inline
            className="pl-3"
            tone={band === 'notDue' ? undefined : 'error'}
            label={t(`credit.band.${band}`)}
            value={money(ageing.bands[band])}
          />
        ))}
      {ageing?.overdue === 0 && debt > 0 && (
        <AppText variant="label" tone="success" className="pl-3">
          {t('credit.nothingOverdue')}
        </AppText>
      )}
      {exposure !== debt && (
        <LabelValue inline label={t('credit.exposure')} value={money(exposure)} />
      )}
      {creditLimit !== null && (
        <LabelValue inline label={t('credit.limit')} value={money(creditLimit)} />
      )}
      {!!excess && (
        <LabelValue inline tone="error" label={t('credit.excess')} value={money(excess)} />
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
