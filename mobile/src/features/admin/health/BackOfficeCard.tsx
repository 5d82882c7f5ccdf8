import type { Health } from '@sales/domain/protocol/admin'
import { useTranslation } from 'react-i18next'

import { Card } from '../../../components/ui/Card'
import { Divider } from '../../../components/ui/Divider'
import { LabelValue } from '../../../components/ui/LabelValue'
import { ListRow } from '../../../components/ui/ListRow'
import { useFormat } from '../../../hooks/useFormat'
import { goTo } from '../../../navigation/navigator'
import { useWorkspace } from '../../../state/session'

const STATE_HUES = {
  stalled: 'error',
  failing: 'waiting',
  unheard: 'waiting',
  working: 'success',
  none: 'neutral',
} as const

function stateOf({ stalled, errors, lastContactAt }: Health['backOffice'], isUsed: boolean) {
  if (stalled) return 'stalled'
  if (!isUsed) return 'none'
  if (errors > 0) return 'failing'
  return lastContactAt ? 'working' : 'unheard'
}

type Props = { backOffice: Health['backOffice']; onPress: () => void }

export function BackOfficeCard({ backOffice, onPress }: Props) {
  const { t } = useTranslation('admin')
  const format = useFormat()
  const { organisation } = useWorkspace()
  const state = stateOf(backOffice, organisation.backOffice === 'external')
  // The exchange key that it still needs is made in the organisation's settings.
  const open =
    state === 'unheard' ? () => goTo('OrganisationEditor', { id: organisation.id }) : onPress
  const { lastContactAt, waiting, oldestWaitingAt, errors } = backOffice
  return (
    <Card className="gap-2" stripe={STATE_HUES[state]} onPress={open} testID="back-office">
      <ListRow
        icon="server-outline"
        hue={STATE_HUES[state]}
        title={t('log.source.backOffice')}
        subtitle={t(`health.state.${state}`)}
        chevron
      />
      {state !== 'none' && (
        <>
          <Divider />
          <LabelValue
            inline
            label={t('lastContact')}
            value={lastContactAt ? format.ago(lastContactAt) : t('never')}
          />
          <LabelValue inline label={t('health.waiting')} value={String(waiting)} />
          {!!oldestWaitingAt && (
            <LabelValue inline label={t('health.oldest')} value={format.ago(oldestWaitingAt)} />
          )}
          <LabelValue
            inline
            label={t('health.errors')}
            value={String(errors)}
            tone={errors > 0 ? 'error' : undefined}
          />
        </>
      )}
    </Card>
  )
}
