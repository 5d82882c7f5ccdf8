import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { Notice } from '../../../components/ui/Notice'
import { canOpenAppSettings, openAppSettings } from '../../../services/device/outsideApps'

const ICONS = { camera: 'camera-outline', bluetooth: 'bluetooth-outline' } as const

export function AccessDeniedNotice({ to }: { to: keyof typeof ICONS }) {
  const { t } = useTranslation('fieldwork')
  return (
    <Notice
      tone="waiting"
      icon={ICONS[to]}
      title={t(`denied.${to}`)}
      text={t(canOpenAppSettings ? 'denied.onPhone' : 'denied.inBrowser')}
    >
      {canOpenAppSettings && (
        <AppButton small kind="secondary" label={t('denied.open')} onPress={openAppSettings} />
      )}
    </Notice>
  )
}
