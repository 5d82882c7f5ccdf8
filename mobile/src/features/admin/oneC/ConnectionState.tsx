import type { OneCState } from '@sales/domain/protocol/oneC'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { confirm } from '../../../components/ui/confirm'
import { ListRow } from '../../../components/ui/ListRow'
import { toast } from '../../../components/ui/toast'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { disconnectOneC, exchangeWithOneC } from '../../../services/api/oneC'
import { useWorkspace } from '../../../state/session'

const HUES = { working: 'success', failing: 'error', starting: 'waiting' } as const

type Props = { state: OneCState; onChanged: () => void }

export function ConnectionState({ state: { pulledAt, problem }, onChanged }: Props) {
  const { t } = useTranslation('oneC')
  const format = useFormat()
  const workspace = useWorkspace()
  const phase = problem ? 'failing' : pulledAt ? 'working' : 'starting'
  const exchange = useAction(async () => {
    await exchangeWithOneC(workspace)
    toast(t('exchangeAsked'))
  })
  const disconnect = useAction(async () => {
    const question = { title: t('disconnectTitle'), text: t('disconnectText') }
    if (!(await confirm({ ...question, confirmLabel: t('disconnect'), destructive: true }))) return
    await disconnectOneC(workspace)
    onChanged()
  })
  return (
    <Card className="gap-3" stripe={HUES[phase]}>
      <ListRow
        icon="git-network-outline"
        hue={HUES[phase]}
        title={t(`state.${phase}`)}
        subtitle={pulledAt ? t('pulledAt', { when: format.ago(pulledAt) }) : undefined}
      />
      {!!problem && (
        <AppText selectable tone="error">
          {problem}
        </AppText>
      )}
      <AppButton
        kind="secondary"
        label={t('exchange')}
        busy={exchange.busy}
        onPress={() => void exchange.run()}
      />
      <AppButton
        kind="destructive"
        label={t('disconnect')}
        busy={disconnect.busy}
        onPress={() => void disconnect.run()}
      />
    </Card>
  )
}
