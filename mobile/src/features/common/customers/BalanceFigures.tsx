import type { Money } from '@sales/domain/rules/money'
import type { CreditStanding } from '@sales/domain/rules/standing'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LabelValue } from '../../../components/ui/LabelValue'
import { useFormat } from '../../../hooks/useFormat'
import { useCan } from '../../../state/session'

export const CREDIT_TONES = {
  noContract: 'muted',
  unlimited: 'success',
  free: 'success',
  near: 'waiting',
  over: 'error',
} as const

type CreditProps = { credit: CreditStanding; blocked?: boolean; inline?: boolean; large?: boolean }

export function CreditFigure({
  credit: { state, available },
  blocked,
  bare,
  ...look
}: CreditProps & { bare?: boolean }) {
  const { t } = useTranslation('customers')
  const format = useFormat()
  const money = bare ? format.amount : format.money
  if (blocked) return <LabelValue {...look} label={t('orders')} value={t('blocked')} tone="error" />
  const label = t(state === 'over' ? 'overLimit' : 'available')
  const value =
    available === null
      ? t(state === 'unlimited' ? 'noLimit' : 'noContract')
      : money(Math.abs(available))
  return <LabelValue {...look} label={label} value={value} tone={CREDIT_TONES[state]} />
}

type Props = CreditProps & { debt: Money; overdue: Money }

/** A forwarder holds only some of a customer's orders, so cannot tell the credit left. */
export function BalanceFigures({ debt, overdue, credit, blocked, inline, large }: Props) {
  const { t } = useTranslation('customers')
  const format = useFormat()
  // Three sums side by side fit a small phone only without their currency.
  const money = inline ? format.money : format.amount
  const seesCredit = useCan('seePrices')
  return (
    <View className={inline ? 'gap-1.5' : 'flex-row flex-wrap justify-between gap-x-4 gap-y-2'}>
      <LabelValue
        inline={inline}
        label={t(debt < 0 ? 'prepaid' : 'debt')}
        value={money(Math.abs(debt))}
        tone={debt < 0 ? 'success' : 'main'}
      />
      {(overdue > 0 || inline) && (
        <LabelValue
          inline={inline}
          label={t('overdue')}
          value={money(overdue)}
          tone={overdue > 0 ? 'error' : 'muted'}
        />
      )}
      {seesCredit && <CreditFigure {...{ credit, blocked, inline, large }} bare={!inline} />}
    </View>
  )
}
