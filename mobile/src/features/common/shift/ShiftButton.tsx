import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { AppButton } from '../../../components/ui/AppButton'
import { confirm } from '../../../components/ui/confirm'
import { Notice } from '../../../components/ui/Notice'
import { useAction } from '../../../hooks/useAction'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { getCurrentFix } from '../../../services/device/location'
import { followShift, sampling } from '../../../services/deviceFeatures/location'
import { useCan, useWorkspace } from '../../../state/session'
import { endShift, startShift } from '../../../storage/commands/shift'
import { openShift } from '../../../storage/queries/shift'
import { askForLocation } from './askForLocation'

type Props = { small?: boolean; className?: string }

/** Starts or ends the shift, and warns while an open one is not being recorded. */
export function ShiftButton({ small, className = '' }: Props) {
  const { t } = useTranslation('tracking')
  const workspace = useWorkspace()
  const worksShifts = useCan('workShifts')
  const { data: shift } = useLiveQuery(openShift)
  const problem = useStore(sampling, (state) => state.problem)

  const start = useAction(async () => {
    if (!(await askForLocation())) return
    await startShift(workspace)
    await followShift(workspace)
  })
  const end = useAction(async () => {
    const question = { title: t('endQuestion'), text: t('endText'), confirmLabel: t('end') }
    if (!(await confirm({ ...question, icon: 'stop-circle-outline' }))) return
    await endShift(workspace, await getCurrentFix())
    await followShift(workspace)
  })

  if (!worksShifts || shift === undefined) return null
  const action = shift ? end : start
  return (
    <View className={`gap-2 ${className}`}>
      {shift && problem && (
        <Notice
          tone="waiting"
          icon="location-outline"
          title={t('notRecording')}
          text={t(`problem.${problem}`)}
          onPress={start.run}
        />
      )}
      <AppButton
        small={small}
        kind={shift ? 'secondary' : 'main'}
        icon={shift ? 'stop-circle-outline' : 'play-circle-outline'}
        label={t(shift ? 'end' : 'start')}
        busy={action.busy}
        onPress={action.run}
      />
    </View>
  )
}
