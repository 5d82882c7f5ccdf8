import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { Notice } from '../../../components/ui/Notice'
import { OptionRow } from '../../../components/ui/OptionRow'
import { toast } from '../../../components/ui/toast'
import { useAction } from '../../../hooks/useAction'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { assignOrders } from '../../../services/api/team'
import { useEngine } from '../../../state/session'
import { listForwarders } from '../../../storage/queries/dispatch'
import { PeopleSheet } from '../team/PeopleSheet'

type Props = {
  orderIds: string[]
  offersNobody: boolean
  onAssigned: () => void
  onClose: () => void
}

export function ForwarderSheet({ orderIds, offersNobody, onAssigned, onClose }: Props) {
  const { t } = useTranslation('team')
  const engine = useEngine()
  const { data: forwarders } = useLiveQuery(listForwarders)
  const [chosen, setChosen] = React.useState<string | null>()
  const count = orderIds.length

  const assign = useAction(async () => {
    await assignOrders(engine.connected, { orderIds, forwarderId: chosen ?? null })
    toast(chosen ? t('dispatch.done', { count }) : t('dispatch.released'))
    onAssigned()
    onClose()
    await engine.pull()
  })

  return (
    <PeopleSheet
      title={t('dispatch.title', { count })}
      onClose={onClose}
      footer={
        <AppButton
          label={t('assign.action')}
          disabled={chosen === undefined || count === 0}
          busy={assign.busy}
          onPress={assign.run}
        />
      }
      header={
        <>
          {forwarders?.length === 0 && <Notice tone="waiting" title={t('dispatch.noForwarders')} />}
          {offersNobody && (
            <OptionRow
              icon="arrow-undo-outline"
              label={t('dispatch.nobody')}
              note={t('dispatch.nobodyNote')}
              selected={chosen === null}
              onPress={() => setChosen(null)}
            />
          )}
        </>
      }
      people={forwarders ?? []}
      renderPerson={({ id, name, load }) => (
        <OptionRow
          icon="car-outline"
          label={name}
          note={t('dispatch.load', { count: load })}
          selected={chosen === id}
          onPress={() => setChosen(id)}
        />
      )}
    />
  )
}
