import type { Account } from '@sales/domain/protocol/admin'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { confirm } from '../../../components/ui/confirm'
import { LabelValue } from '../../../components/ui/LabelValue'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { toast } from '../../../components/ui/toast'
import { useAction } from '../../../hooks/useAction'
import { useFormat } from '../../../hooks/useFormat'
import { resetDevice } from '../../../services/api/admin'
import { useWorkspace } from '../../../state/session'

export function DeviceCard({ user, onChanged }: { user: Account; onChanged: () => void }) {
  const { t } = useTranslation('admin')
  const format = useFormat()
  const workspace = useWorkspace()
  const name = user.deviceName ?? t('device.unnamed')
  const lastContact = user.lastContactAt ? format.ago(user.lastContactAt) : t('never')

  const reset = useAction(async () => {
    const sentences = [
      t('device.resetText', { device: name, contact: lastContact }),
      user.unsent ? t('device.unsentWarning', { count: user.unsent }) : '',
      user.id === workspace.me.id ? t('device.ownWarning') : '',
    ]
    const agreed = await confirm({
      title: t('device.resetQuestion'),
      text: sentences.filter(Boolean).join(' '),
      confirmLabel: t('device.resetConfirm'),
      destructive: true,
    })
    if (!agreed) return
    await resetDevice(workspace, user.id)
    toast(t('device.wasReset'))
    onChanged()
  })

  return (
    <Card className="gap-3">
      <SectionTitle icon="phone-portrait-outline" title={t('device.title')} />
      {user.deviceId ? (
        <>
          <LabelValue label={name} value={user.deviceId} />
          <LabelValue inline label={t('lastContact')} value={lastContact} />
          <LabelValue
            inline
            label={t('device.unsent')}
            value={String(user.unsent ?? '—')}
            tone={user.unsent ? 'error' : undefined}
          />
          {!user.shared && (
            <AppButton
              kind="secondary"
              small
              icon="refresh"
              label={t('device.reset')}
              busy={reset.busy}
              onPress={() => void reset.run()}
            />
          )}
        </>
      ) : (
        <AppText tone="muted">{t('device.none')}</AppText>
      )}
    </Card>
  )
}
