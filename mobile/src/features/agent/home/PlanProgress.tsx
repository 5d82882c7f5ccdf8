import { monthOf, type Day } from '@sales/domain/rules/calendar'
import { useTranslation } from 'react-i18next'

import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { goTo } from '../../../navigation/navigator'
import { useWorkspace } from '../../../state/session'
import { monthPlan } from '../../../storage/queries/plan'
import { ProgressLine } from '../../common/home/ProgressLine'

export function PlanProgress({ today }: { today: Day }) {
  const { t } = useTranslation('day')
  const format = useFormat()
  const { data: plan } = useLiveQuery(monthPlan, useWorkspace().me.id, monthOf(today))
  const { target = null, actual = 0, pending = 0, percent = null } = plan ?? {}
  const sold = target
    ? t('planOf', { actual: format.amount(actual), target: format.money(target) })
    : plan
      ? t('noPlan', { actual: format.money(actual) })
      : ''
  return (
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
  )
}
