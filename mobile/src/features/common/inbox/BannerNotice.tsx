import { useTranslation } from 'react-i18next'

import { Notice } from '../../../components/ui/Notice'
import { useDeviceAccess } from '../../../hooks/useDeviceAccess'
import { getNotificationAccess } from '../../../services/device/localNotifications'
import { canOpenAppSettings, openAppSettings } from '../../../services/device/outsideApps'
import { offerBanners, quietly } from '../../../services/deviceFeatures/alerts'

/** Offers the system's banners where they are off. Refusing them costs nothing else. */
export function BannerNotice({ whenDenied = false }: { whenDenied?: boolean }) {
  const { t } = useTranslation('inbox')
  const { access, recheck } = useDeviceAccess(getNotificationAccess)
  if (access === 'undetermined') {
    return (
      <Notice
        icon="notifications-outline"
        title={t('banners.offer')}
        text={t('banners.offerText')}
        onPress={() => quietly(offerBanners().then(recheck))}
      />
    )
  }
  if (access !== 'denied' || !whenDenied) return null
  return (
    <Notice
      tone="waiting"
      icon="notifications-off-outline"
      title={t('banners.off')}
      text={t('banners.offText')}
      onPress={canOpenAppSettings ? openAppSettings : undefined}
    />
  )
}
