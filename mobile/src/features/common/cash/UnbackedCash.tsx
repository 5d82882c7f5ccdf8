import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { toast } from '../../../components/ui/toast'
import { useFormat } from '../../../hooks/useFormat'
import { writeOffCash } from '../../../services/api/cash'
import { useEngine } from '../../../state/session'
import type { CashAccount } from '../../../storage/queries/cash'
import { AmountRow } from '../AmountRow'
import { ReasonSheet } from '../visits/ReasonSheet'

const USUAL_REASONS = ['mistake', 'refunded'] as const

type Props = { takings: CashAccount['unbacked']; canWriteOff: boolean }

export function UnbackedCash({ takings, canWriteOff }: Props) {
  const { t } = useTranslation('payments')
  const format = useFormat()
  const engine = useEngine()
  const [chosen, choose] = React.useState<{ id: string; paymentId: string; amount: number }>()

  async function handleWriteOff(note: string) {
    if (!chosen) return
    await writeOffCash(engine.connected, { id: chosen.id, paymentId: chosen.paymentId, note })
    void engine.pull()
    toast(t('writtenOff'))
  }

  if (takings.length === 0) return null
  return (
    <Card stripe="waiting" className="gap-2">
      <SectionTitle title={t('unbacked')} />
      <AppText variant="label">{t('cashStaysText')}</AppText>
      {takings.map(({ id: paymentId, customerName, countedAt, backed, amount }) => (
        <View key={paymentId} className="gap-2">
          <AmountRow
            title={customerName}
            subtitle={`${format.dateTime(countedAt)} · ${t(backed > 0 ? 'lowered' : 'notStanding')}`}
            amount={format.money(amount)}
          />
          {canWriteOff && (
            <AppButton
              small
              kind="destructive"
              label={t('writeOff')}
              onPress={() => choose({ id: engine.connected.newId(), paymentId, amount })}
            />
          )}
        </View>
      ))}
      <ReasonSheet
        visible={!!chosen}
        title={t('writeOffAmount', { amount: format.money(chosen?.amount ?? 0) })}
        usual={USUAL_REASONS.map((key) => t(`writeOffReason.${key}`))}
        confirmLabel={t('confirmWriteOff')}
        onConfirm={handleWriteOff}
        onClose={() => choose(undefined)}
      />
    </Card>
  )
}
