import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { confirm } from '../../../components/ui/confirm'
import { Notice } from '../../../components/ui/Notice'
import { toast } from '../../../components/ui/toast'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { getCurrentFix } from '../../../services/device/location'
import { useCan, useWorkspace } from '../../../state/session'
import { endVisit, startVisit } from '../../../storage/commands/visits'
import { deleteDocument } from '../../../storage/documents'
import { visitUnderWay } from '../../../storage/queries/route'
import { ReasonSheet } from './ReasonSheet'

const USUAL_REASONS = ['stocked', 'buyerAway', 'closed', 'noMoney', 'price'] as const

/** Starts a visit to this customer, or ends the one under way, here or wherever it was left open. */
export function VisitControls({ customerId }: { customerId: string }) {
  const { t } = useTranslation('day')
  const format = useFormat()
  const workspace = useWorkspace()
  const visitsCustomers = useCan('visitCustomers')
  const { data: visit } = useLiveQuery(visitUnderWay)
  const [isAsking, setAsking] = React.useState(false)

  async function finish(reason?: string) {
    await endVisit(workspace, reason)
    toast(t('visit.ended'))
  }
  const start = useAction(() => startVisit(workspace, customerId, getCurrentFix))
  const end = useAction(async () =>
    (await visitUnderWay(workspace))?.hasOrder ? finish() : setAsking(true),
  )
  const discard = useAction(async (id: string) => {
    const question = { title: t('visit.discardQuestion'), confirmLabel: t('visit.discard') }
    if (await confirm({ ...question, destructive: true }))
      await deleteDocument(workspace, 'visit', id)
  })

  if (!visitsCustomers || visit === undefined) return null
  if (!visit) {
    return (
      <AppButton
        kind="secondary"
        icon="enter-outline"
        label={t('visit.start')}
        busy={start.busy}
        onPress={start.run}
      />
    )
  }
  const isHere = visit.customerId === customerId
  const since = t('visit.since', { time: format.time(visit.startedAt) })
  return (
    <Notice
      tone={isHere ? 'progress' : 'waiting'}
      icon="walk-outline"
      title={isHere ? t('visit.underWay') : t('visit.elsewhere', { name: visit.customerName })}
      text={`${since} · ${t(visit.hasOrder ? 'visit.ordered' : 'visit.noOrderYet')}`}
    >
      <View className="flex-row gap-2">
        {!visit.hasOrder && (
          <AppButton
            small
            kind="secondary"
            label={t('visit.discard')}
            onPress={() => discard.run(visit.id)}
          />
        )}
        <AppButton
          small
          icon="exit-outline"
          label={t('visit.end')}
          busy={end.busy}
          onPress={end.run}
          className="flex-1"
        />
      </View>
      <ReasonSheet
        visible={isAsking}
        title={t('visit.whyNoOrder')}
        usual={USUAL_REASONS.map((key) => t(`visit.reason.${key}`))}
        confirmLabel={t('visit.endWithoutOrder')}
        onConfirm={finish}
        onClose={() => setAsking(false)}
      />
    </Notice>
  )
}
