import { addDays, dayIn } from '@sales/domain/rules/calendar'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../../components/ui/AppText'
import { useFormat } from '../../../hooks/useFormat'
import { useWorkspace } from '../../../state/session'
import { todayIn } from '../../../storage/workspace'

type Props = { at: string; neighbourAt: string | undefined }

/** Names the day of `at`, unless the row shown before it is of the same day. */
export function DayHeading({ at, neighbourAt }: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  const workspace = useWorkspace()
  const { timeZone } = workspace.organisation
  const day = dayIn(timeZone, at)
  if (neighbourAt && dayIn(timeZone, neighbourAt) === day) return null
  const today = todayIn(workspace)
  return (
    <AppText
      role="heading"
      variant="label"
      weight="semibold"
      tone="muted"
      className="py-2 text-center"
    >
      {day === today ? t('today') : day === addDays(today, -1) ? t('yesterday') : format.day(day)}
    </AppText>
  )
}
