import { Camera, type PermissionResponse } from 'expo-camera'

import type { Access } from './access'
import { isBrowser } from './deviceIdentity'

/** Android reports an expired "only this time" as denied, but will ask again. A browser won't. */
function toAccess({ granted, status, canAskAgain }: PermissionResponse): Access {
  if (granted) return 'granted'
  return status === 'denied' && (isBrowser || !canAskAgain) ? 'denied' : 'undetermined'
}

/** Never prompts. */
export const getCameraAccess = (): Promise<Access> =>
  Camera.getCameraPermissionsAsync().then(toAccess, () => 'undetermined')

export async function requestCameraAccess(): Promise<Access> {
  return (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied'
}
