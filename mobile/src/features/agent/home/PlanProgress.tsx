import { monthOf, type Day } from '@sales/domain/rules/calendar'
import { type Money } from '@sales/domain/rules/money'
import { targetOfDay } from '@sales/domain/rules/plan'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AwaitsFirstSync } from '../../../components/ui/AwaitsFirstSync'
import { LabelValue } from '../../../components/ui/LabelValue'
import { ProgressBar } from '../../../components/ui/ProgressBar'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { goTo } from '../../../navigation/navigator'
import { useWorkspace } from '../../../state/session'
import { monthPlan } from '../../../storage/queries/plan'
import { ProgressLine } from '../../common/home/ProgressLine'

export function PlanProgress({ today, soldToday }: { today: Day; soldToday: Money }) {
  const { t } = useTranslation('day')
  const format = useFormat()
  const awaitsFirstSync = React.useContext(AwaitsFirstSync)
  const { data: plan } = useLiveQuery(monthPlan, useWorkspace().me.id, monthOf(today))
  const { target = null, actual = 0, pending = 0, percent = null } = plan ?? {}
  const sold = target
    ? t('planOf', { actual: format.amount(actual), target: format.money(target) })
    : plan && !awaitsFirstSync
      ? t('noPlan', { actual: format.money(actual) })
      : ''
  const dayTarget = plan ? targetOfDay(plan, soldToday, today) : 0
  return (
    <>
      <ProgressLine
        testID="plan-progress"
        label={t('monthPlan')}
        figure={percent === null ? '' : format.percent(percent)}
        note={pending > 0 ? `${sold} · ${t('pending', { amount: format.amount(pending) })}` : sold}
        value={target ? actual / target : 0}
        pending={target ? pending / target : 0}
        hue={(percent ?? 0) >= 100 ? 'success' : 'brand'}
        onPress={() => goTo('Plan')}
      />
      {dayTarget > 0 && (
        <View className="gap-1.5" testID="day-progress">
          <LabelValue
            inline
            label={t('dayPlan')}
            value={t('planOf', {
              actual: format.amount(soldToday),
              target: format.amount(dayTarget),
            })}
            tone={soldToday >= dayTarget ? 'success' : undefined}
          />
          <ProgressBar
            label={t('dayPlan')}
            value={soldToday / dayTarget}
            hue={soldToday >= dayTarget ? 'success' : 'amber'}
          />
        </View>
      )}
    </>
  )
}
