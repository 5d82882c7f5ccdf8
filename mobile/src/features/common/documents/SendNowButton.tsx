import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { toast } from '../../../components/ui/toast'
import { useAction } from '../../../hooks/useAction'
import { useEngine } from '../../../state/session'

/** Tries the whole outbox at once, whatever wait was running. */
export function SendNowButton() {
  const { t } = useTranslation(['common', 'documents'])
  const engine = useEngine()
  const { run, busy } = useAction(async () => {
    await engine.syncNow()
    if (!engine.status.getState().online) toast(t('documents:stillOffline'), { tone: 'waiting' })
  })
  return (
    <AppButton small kind="secondary" icon="refresh" label={t('retry')} busy={busy} onPress={run} />
  )
}
