import { LocalFile } from '../../storage/localFile'
import { Preferences } from '../../storage/preferences'
import { presetServerUrl } from '../../config/environment'
import { onDisconnect, onForeground, onReconnect } from '../device/connectivity'
import { getDeviceId, getDeviceName } from '../device/deviceIdentity'
import { newId } from '../device/newId'
import { secureVault } from '../device/secureVault'
import { openSqlite } from '../device/sqlite'
import { alertsDeviceFeature } from '../deviceFeatures/alerts'
import { locationDeviceFeature } from '../deviceFeatures/location'
import { photosDeviceFeature } from '../deviceFeatures/photos'
import { PHONE_FEATURES } from './features'
import { Session } from './session'

async function openSession(): Promise<Session> {
  const file = new LocalFile(await openSqlite())
  const session = await Session.open(
    {
      file,
      preferences: await Preferences.open(file),
      vault: secureVault,
      identity: async () => ({ deviceId: await getDeviceId(), deviceName: getDeviceName() }),
      now: () => new Date(),
      newId,
    },
    {
      presetServerUrl,
      features: [
        ...PHONE_FEATURES,
        photosDeviceFeature,
        locationDeviceFeature,
        alertsDeviceFeature,
      ],
    },
  )
  onReconnect(() => session.wake())
  onForeground(() => session.wake())
  onDisconnect(() => session.state.getState().engine?.noteOffline())
  return session
}

let opening: Promise<Session> | null = null

/** The one session of this device, shared by the screens and by background tasks. */
export function deviceSession(): Promise<Session> {
  opening ??= openSession().catch((error: unknown) => {
    opening = null
    throw error
  })
  return opening
}
