import { addDays, type Day } from '@sales/domain/rules/calendar'
import { TRACK_RETENTION_DAYS } from '@sales/domain/rules/tracking'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { DayField } from '../../../components/ui/DayField'
import { IconButton } from '../../../components/ui/IconButton'
import { useWorkspace } from '../../../state/session'
import { todayIn } from '../../../storage/workspace'

type Props = { day: Day; onChange: (day: Day) => void }

/** Any day up to today for which tracks are still kept. */
export function DayStepper({ day, onChange }: Props) {
  const { t } = useTranslation(['tracking', 'common'])
  const today = todayIn(useWorkspace())
  const oldest = addDays(today, 1 - TRACK_RETENTION_DAYS)
  return (
    <View className="flex-row items-end gap-2">
      <IconButton
        kind="outlined"
        icon="chevron-back"
        label={t('map.previousDay')}
        disabled={day <= oldest}
        onPress={() => onChange(addDays(day, -1))}
      />
      <View className="flex-1">
        <DayField
          label={t('common:date')}
          value={day}
          min={oldest}
          max={today}
          onChange={onChange}
        />
      </View>
      <IconButton
        kind="outlined"
        icon="chevron-forward"
        label={t('map.nextDay')}
        disabled={day >= today}
        onPress={() => onChange(addDays(day, 1))}
      />
    </View>
  )
}
