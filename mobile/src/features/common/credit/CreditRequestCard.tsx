import { MAX_NOTE_LENGTH, type CreditDecision } from '@sales/domain/protocol/creditRequest'
import { isEditable } from '@sales/domain/rules/lifecycle'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { Input } from '../../../components/ui/Input'
import { LabelValue } from '../../../components/ui/LabelValue'
import { ListRow } from '../../../components/ui/ListRow'
import { StatusPill } from '../../../components/ui/StatusPill'
import { useAction } from '../../../hooks/useAction'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { describeCode } from '../../../i18n/describeError'
import { goTo } from '../../../navigation/navigator'
import { decideCredit } from '../../../services/api/chat'
import { useCan, useEngine, useWorkspace } from '../../../state/session'
import { postOrder } from '../../../storage/commands/postOrder'
import { findCreditCase, type CreditCase } from '../../../storage/queries/creditRequests'
import { CreditFigures } from './CreditFigures'

const STATUS_TONES = { pending: 'waiting', approved: 'success', declined: 'error' } as const

function Decision({ id }: { id: string }) {
  const { t } = useTranslation('chat')
  const engine = useEngine()
  const [note, setNote] = React.useState('')
  const { run, busy } = useAction((decision: CreditDecision['decision']) =>
    // The pull also shows whose decision came first.
    decideCredit(engine.connected, id, { decision, note }).finally(() => engine.pull()),
  )
  return (
    <>
      <Input
        label={t('credit.answerNote')}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
      <View className="flex-row gap-2">
        <AppButton
          small
          kind="destructive"
          className="flex-1"
          label={t('credit.decline')}
          disabled={busy}
          onPress={() => run('declined')}
        />
        <AppButton
          small
          kind="success"
          className="flex-1"
          label={t('credit.approve')}
          disabled={busy}
          onPress={() => run('approved')}
        />
      </View>
    </>
  )
}

function NextStep({ request, order, coversOrder }: CreditCase) {
  const { t } = useTranslation('chat')
  const workspace = useWorkspace()
  const post = useAction(() => postOrder(workspace, request.orderId))
  if (!order) return null
  if (!isEditable(order.status)) {
    return (
      <ListRow
        title={t('credit.order')}
        subtitle={order.backOfficeNumber}
        trailing={<StatusPill status={order.status} />}
        onPress={() => goTo('Document', { type: 'order', id: order.id })}
      />
    )
  }
  if (order.authorId !== workspace.me.id || order.deletedAt) return null
  return (
    <>
      {request.status === 'approved' && !coversOrder && (
        <AppText variant="label" tone="error">
          {t('credit.lapsed')}
        </AppText>
      )}
      {coversOrder && (
        <AppButton icon="send" label={t('credit.post')} busy={post.busy} onPress={post.run} />
      )}
    </>
  )
}

type Props = {
  request: { id: string }
  /** The message around it already shows the agent's note and any refusal. */
  inThread?: boolean
  /** The screen around it already shows the figures. */
  brief?: boolean
}

export function CreditRequestCard({ request: { id }, inThread = false, brief = false }: Props) {
  const { t } = useTranslation('chat')
  const isManager = useCan('manageTeam')
  const { data: found } = useLiveQuery(findCreditCase, id)
  if (!found) {
    return (
      <Card>
        <ListRow
          icon="card-outline"
          hue="idle"
          title={t('attachment.credit')}
          subtitle={found === null ? t('unavailable') : null}
        />
      </Card>
    )
  }
  const { request, isQueued, refusal } = found
  const { status, note, deciderName, decisionNote } = request
  return (
    <Card className="gap-2" testID="credit-request">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="label" tone="muted">
          {t('attachment.credit')}
        </AppText>
        <StatusPill
          tone={refusal ? 'error' : STATUS_TONES[status]}
          label={
            refusal
              ? t('state.refused')
              : isQueued
                ? t('state.queued')
                : t(`credit.status.${status}`)
          }
        />
      </View>
      {!brief && (
        <>
          <ListRow
            title={request.customerName}
            subtitle={isManager ? request.agentName : null}
            onPress={found.ageing && (() => goTo('Customer', { id: request.customerId }))}
          />
          <CreditFigures {...found} />
        </>
      )}
      {!inThread && !!note && <LabelValue label={request.agentName} value={note} />}
      {!inThread && refusal && (
        <AppText tone="error">{describeCode(refusal.errorCode ?? '') ?? refusal.error}</AppText>
      )}
      {brief && !refusal && status === 'pending' && <AppText>{t('credit.awaited')}</AppText>}
      {deciderName && (
        <LabelValue label={deciderName} value={decisionNote ?? t(`credit.status.${status}`)} />
      )}
      {isManager && status === 'pending' && <Decision key={id} id={id} />}
      <NextStep {...found} />
    </Card>
  )
}
