import { addDays, type Day } from '@sales/domain/rules/calendar'
import { sumMoney } from '@sales/domain/rules/money'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { Divider } from '../../../components/ui/Divider'
import { IconButton } from '../../../components/ui/IconButton'
import { LabelValue } from '../../../components/ui/LabelValue'
import { useToday } from '../../../hooks/useClock'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { goTo } from '../../../navigation/navigator'
import { paymentsOfDay } from '../../../storage/queries/cash'
import { AmountRow } from '../AmountRow'
import { METHOD_ICONS } from '../payments/methodIcons'

const METHOD_HUES = { cashRegister: 'emerald', nonCash: 'indigo', bankTransfer: 'blue' } as const

export function DaySummary({ userId }: { userId: string }) {
  const { t } = useTranslation()
  const format = useFormat()
  const today = useToday()
  const [earlierDay, setEarlierDay] = React.useState<Day | null>(null)
  const day = earlierDay ?? today
  const { data } = useLiveQuery(paymentsOfDay, userId, day)
  if (!data) return null

  function step(days: number) {
    const next = addDays(day, days)
    setEarlierDay(next < today ? next : null)
  }
  return (
    <>
      <Card className="gap-2.5" testID="day-summary">
        <View className="-m-2 flex-row items-center">
          <IconButton
            icon="chevron-back"
            label={t('payments:dayBefore')}
            onPress={() => step(-1)}
          />
          <AppText role="heading" variant="subheading" className="flex-1 text-center">
            {earlierDay ? format.longDay(day) : t('today')}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label={t('payments:dayAfter')}
            disabled={!earlierDay}
            onPress={() => step(1)}
          />
        </View>
        {data.byMethod.map(({ method, count, total }) => (
          <AmountRow
            key={method}
            icon={METHOD_ICONS[method]}
            hue={METHOD_HUES[method]}
            title={t(`paymentMethod.${method}`)}
            subtitle={t('payments:payments', { count })}
            amount={format.money(total)}
          />
        ))}
        <Divider />
        <LabelValue
          inline
          large
          label={t('total')}
          value={format.money(sumMoney(data.byMethod.map(({ total }) => total)))}
        />
      </Card>
      {data.payments.length > 0 && (
        <Card className="gap-2">
          {data.payments.map(
            ({ id, customerName, postedAt, createdAt, method, status, amount }) => (
              <AmountRow
                key={id}
                title={customerName}
                subtitle={[
                  format.time(postedAt ?? createdAt),
                  t(`paymentMethod.${method}`),
                  t(`status.${status}`),
                ].join(' · ')}
                amount={format.money(amount)}
                onPress={() => goTo('Document', { type: 'payment', id })}
              />
            ),
          )}
        </Card>
      )}
    </>
  )
}
