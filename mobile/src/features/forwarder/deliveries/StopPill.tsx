import { useTranslation } from 'react-i18next'

import { StatusPill } from '../../../components/ui/StatusPill'
import type { Stop } from '../../../storage/queries/stops'

export const STOP_TONES = {
  waiting: 'progress',
  failed: 'error',
  delivered: 'success',
  partial: 'waiting',
  cancelled: 'neutral',
  byColleague: 'neutral',
} as const

export function StopPill({ state }: Pick<Stop, 'state'>) {
  const { t } = useTranslation('deliveries')
  return <StatusPill label={t(`state.${state}`)} tone={STOP_TONES[state]} />
}
