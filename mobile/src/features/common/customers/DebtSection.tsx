import { AGEING_BANDS } from '@sales/domain/rules/ageing'
import { orderValue } from '@sales/domain/rules/credit'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { Divider } from '../../../components/ui/Divider'
import { LabelValue } from '../../../components/ui/LabelValue'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { StackedBar } from '../../../components/ui/StackedBar'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { goTo } from '../../../navigation/navigator'
import { shareFile } from '../../../services/device/shareFile'
import { useCan, useWorkspace } from '../../../state/session'
import type { CustomerCard } from '../../../storage/queries/customerCard'
import { AmountRow } from '../AmountRow'
import { statementFile } from './customerFiles'

const BAND_HUES = {
  notDue: 'emerald',
  upTo30: 'gold',
  upTo60: 'amber',
  upTo90: 'red',
  over90: 'ink',
} as const

type Props = { card: CustomerCard }

function OpenInvoices({ card: { customer, ageing } }: Props) {
  const { t } = useTranslation('customers')
  const format = useFormat()
  const takesPayments = useCan('takePayments')
  return (
    <Card className="gap-3">
      <SectionTitle icon="document-text-outline" title={t('invoices.title')} />
      {ageing.open.map(({ id, number, date, dueDate, amount, unpaid, daysOverdue }) => (
        <View key={id} className="flex-row items-center gap-3" testID="invoice">
          <View className="flex-1">
            <AppText variant="strong">{format.money(unpaid)}</AppText>
            <AppText variant="label">
              {`${number} · ${format.shortDay(date)}`}
              {unpaid < amount && ` · ${t('invoices.leftOf', { amount: format.money(amount) })}`}
            </AppText>
            <AppText variant="label" tone={daysOverdue > 0 ? 'error' : 'muted'}>
              {daysOverdue > 0
                ? t('invoices.late', { count: daysOverdue })
                : t('invoices.due', { day: format.shortDay(dueDate) })}
            </AppText>
          </View>
          {takesPayments && (
            <AppButton
              kind="success"
              small
              label={t('invoices.pay')}
              accessibilityLabel={`${t('invoices.pay')}: ${number}`}
              onPress={() => goTo('PaymentEditor', { customerId: customer.id, amount: unpaid })}
            />
          )}
        </View>
      ))}
      {ageing.beyondInvoices > 0 && (
        <LabelValue
          inline
          label={t('invoices.beyond')}
          value={format.money(ageing.beyondInvoices)}
        />
      )}
    </Card>
  )
}

function ExposureCard({ card: { account } }: Props) {
  const { t } = useTranslation(['customers', 'common'])
  const format = useFormat()
  const pending = [
    ...account.orders.map((order) => ({
      ...order,
      type: 'order' as const,
      kind: order.type,
      move: orderValue(order),
    })),
    ...account.payments.map((payment) => ({
      ...payment,
      type: 'payment' as const,
      kind: 'payment' as const,
      move: -payment.amount,
    })),
  ]
  return (
    <Card className="gap-3" testID="exposure">
      <SectionTitle icon="speedometer-outline" title={t('exposure.title')} />
      <LabelValue inline label={t('debt')} value={format.money(account.debt)} />
      {pending.map(({ id, type, kind, status, postedAt, move }) => (
        <AmountRow
          key={id}
          title={t(`common:documentType.${kind}`)}
          subtitle={[t(`common:status.${status}`), postedAt && format.date(postedAt)]
            .filter(Boolean)
            .join(' · ')}
          amount={format.money(move)}
          onPress={() => goTo('Document', { type, id })}
        />
      ))}
      {pending.length === 0 && <AppText variant="label">{t('exposure.none')}</AppText>}
      <Divider />
      <LabelValue inline large label={t('common:total')} value={format.money(account.exposure)} />
    </Card>
  )
}

export function DebtSection({ card }: Props) {
  const { t } = useTranslation('customers')
  const format = useFormat()
  const seesAccount = useCan('seePrices')
  const workspace = useWorkspace()
  const share = useAction(async () => shareFile(await statementFile(workspace, card, format)))
  const { bands, prepaid, open } = card.ageing
  const parts = AGEING_BANDS.map((band) => ({
    label: t(`band.${band}`),
    value: bands[band],
    text: format.money(bands[band]),
    hue: BAND_HUES[band],
  }))
  return (
    <>
      <Card className="gap-3" testID="ageing">
        <SectionTitle icon="hourglass-outline" title={t('ageing')} />
        {card.customer.debt > 0 ? (
          <StackedBar parts={parts} />
        ) : (
          <AppText tone="success">
            {prepaid > 0 ? t('paidAhead', { amount: format.money(prepaid) }) : t('nothingOwed')}
          </AppText>
        )}
      </Card>
      {open.length > 0 && <OpenInvoices card={card} />}
      {seesAccount && <ExposureCard card={card} />}
      {seesAccount && (
        <AppButton
          kind="secondary"
          icon="share-outline"
          label={t('statement.share')}
          busy={share.busy}
          onPress={share.run}
        />
      )}
    </>
  )
}
