import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { CheckRow } from '../../../components/ui/CheckRow'
import { toast } from '../../../components/ui/toast'
import { useAction } from '../../../hooks/useAction'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useSelection } from '../../../hooks/useSelection'
import { assignCustomers } from '../../../services/api/team'
import { useCan, useEngine } from '../../../state/session'
import { listAssignableAgents } from '../../../storage/queries/team'
import { PeopleSheet } from './PeopleSheet'

type Props = {
  customerIds: readonly string[]
  /** The agent who hands the customers over. Their other agents then stay. */
  insteadOf?: string
  visible: boolean
  onClose: () => void
  onAssigned?: () => void
}

export function AssignAgentsSheet(props: Props) {
  return props.visible ? <OpenSheet {...props} /> : null
}

function OpenSheet(props: Props) {
  const { data: agents } = useLiveQuery(listAssignableAgents, props.customerIds)
  return agents ? <AgentChoice {...props} agents={agents} /> : null
}

type ChoiceProps = Props & { agents: Awaited<ReturnType<typeof listAssignableAgents>> }

function AgentChoice({ customerIds, insteadOf, agents, onClose, onAssigned }: ChoiceProps) {
  const { t } = useTranslation('team')
  const engine = useEngine()
  // A supervisor could not get back a customer who is nobody's.
  const mayLeaveNobody = useCan('administer')
  const chosen = useSelection(
    agents.map(({ id }) => id),
    agents.filter(({ hasAll }) => hasAll && !insteadOf).map(({ id }) => id),
  )
  const count = customerIds.length

  const assign = useAction(async () => {
    const body = { customerIds: [...customerIds], agentIds: chosen.ids, insteadOf }
    await assignCustomers(engine.connected, body)
    await engine.pull()
    toast(t('assign.done', { count }))
    onAssigned?.()
    onClose()
  })

  return (
    <PeopleSheet
      title={t('assign.title', { count })}
      onClose={onClose}
      footer={
        <AppButton
          label={t('assign.action')}
          disabled={chosen.ids.length === 0 && (!mayLeaveNobody || Boolean(insteadOf))}
          busy={assign.busy}
          onPress={assign.run}
        />
      }
      header={
        <AppText tone="muted">
          {t(
            agents.length === 0 ? 'assign.noAgents' : insteadOf ? 'assign.handOver' : 'assign.hint',
          )}
        </AppText>
      }
      people={agents}
      renderPerson={({ id, name, customerCount }) => (
        <CheckRow
          label={name}
          note={t('customerCount', { count: customerCount })}
          value={chosen.ticked.has(id)}
          onChange={(isOn) => chosen.set([id], isOn)}
        />
      )}
    />
  )
}
