import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { Notice } from '../../../components/ui/Notice'
import { Tag } from '../../../components/ui/Tag'
import { Touchable } from '../../../components/ui/Touchable'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { goTo } from '../../../navigation/navigator'
import { getCurrentFix } from '../../../services/device/location'
import { useWorkspace } from '../../../state/session'
import { startVisit } from '../../../storage/commands/visits'
import { visitUnderWay, type RouteEntry } from '../../../storage/queries/route'
import { ReachButtons } from '../../common/visits/ReachButtons'
import { VisitControls } from '../../common/visits/VisitControls'

/** The one thing to do now: carry on with the visit under way, or go to the next customer. */
export function NextVisit({ route }: { route: readonly RouteEntry[] }) {
  const { t } = useTranslation('day')
  const format = useFormat()
  const workspace = useWorkspace()
  const { data: visit } = useLiveQuery(visitUnderWay)
  const start = useAction(async (id: string) => {
    await startVisit(workspace, id, getCurrentFix)
    goTo('Customer', { id })
  })

  const stop = route.find(({ state }) => state === 'current' || state === 'next')
  // Its customer has left this phone, so there is no card on which to end it.
  if (visit && visit.customerId !== stop?.id) return <VisitControls customerId="" />
  const planned = route.filter(({ isPlanned }) => isPlanned)
  if (!stop) {
    if (planned.length === 0) return null
    return (
      <Notice
        tone="success"
        title={t('routeDone')}
        text={t('routeDoneText')}
        onPress={() => goTo('Cash')}
      />
    )
  }

  const isHere = stop.state === 'current'
  const open = () => goTo('Customer', { id: stop.id })
  return (
    <Card stripe={isHere ? 'progress' : 'brand'} className="gap-3" testID="next-visit">
      <Touchable onPress={open} className="gap-0.5">
        <AppText
          variant="caption"
          weight="bold"
          tone={isHere ? 'progress' : 'brand'}
          className="uppercase"
        >
          {isHere
            ? t('visit.underWay')
            : t('nextStop', { number: planned.indexOf(stop) + 1, total: planned.length })}
        </AppText>
        <AppText variant="heading" numberOfLines={2}>
          {stop.name}
        </AppText>
        {!!stop.address && <AppText variant="label">{stop.address}</AppText>}
        {(stop.debt > 0 || stop.blocked) && (
          <View className="mt-1.5 flex-row flex-wrap gap-2">
            {stop.debt > 0 && (
              <Tag tone="waiting" label={t('owes', { amount: format.money(stop.debt) })} />
            )}
            {stop.blocked && <Tag tone="error" icon="lock-closed-outline" label={t('blocked')} />}
          </View>
        )}
      </Touchable>
      <View className="flex-row items-center gap-2">
        <AppButton
          small
          icon="enter-outline"
          label={t(isHere ? 'visit.resume' : 'visit.start')}
          busy={start.busy}
          onPress={isHere ? open : () => start.run(stop.id)}
          className="flex-1"
        />
        <ReachButtons customer={stop} />
      </View>
    </Card>
  )
}
