import { addDays, monthOf } from '@sales/domain/rules/calendar'
import { addMonths, type Month } from '@sales/domain/rules/periods'
import { DAYS_ON_PHONES } from '@sales/domain/rules/retention'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { IconButton } from '../../../components/ui/IconButton'
import { useFormat } from '../../../hooks/useFormat'
import { useWorkspace } from '../../../state/session'
import { todayIn } from '../../../storage/workspace'

const MONTHS_AHEAD = 12

type Props = { month: Month; onChange: (month: Month) => void }

export function MonthStepper({ month, onChange }: Props) {
  const { t } = useTranslation('plan')
  const format = useFormat()
  const today = todayIn(useWorkspace())
  const previous = addMonths(month, -1)
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        kind="soft"
        icon="chevron-back"
        label={t('previousMonth')}
        // An earlier month's documents have left the phone, so its figures would fall short.
        disabled={previous <= monthOf(addDays(today, -DAYS_ON_PHONES))}
        onPress={() => onChange(previous)}
      />
      <AppText variant="subheading" aria-live="polite" className="flex-1 text-center">
        {format.month(month)}
      </AppText>
      <IconButton
        kind="soft"
        icon="chevron-forward"
        label={t('nextMonth')}
        disabled={month >= addMonths(monthOf(today), MONTHS_AHEAD)}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  )
}
