import { confirm } from '../../../components/ui/confirm'
import { i18n } from '../../../i18n/i18n'
import { requestLocationAccess } from '../../../services/device/location'
import { canOpenAppSettings, openAppSettings } from '../../../services/device/outsideApps'

/** Whether positions can be taken. Where not, it says why and offers the phone's settings. */
export async function askForLocation(): Promise<boolean> {
  const access = await requestLocationAccess()
  if (access === 'granted') return true
  const offersSettings = canOpenAppSettings && access !== 'switched_off'
  const agreed = await confirm({
    icon: 'location-outline',
    title: i18n.t('tracking:needsLocation'),
    text: i18n.t(`tracking:problem.${access}`),
    confirmLabel: i18n.t(offersSettings ? 'tracking:openSettings' : 'close'),
    cancelLabel: offersSettings ? undefined : null,
  })
  if (agreed && offersSettings) await openAppSettings()
  return false
}
