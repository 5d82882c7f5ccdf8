import { PermissionsAndroid, Platform, type Permission } from 'react-native'
import { BleManager, State, type Subscription } from 'react-native-ble-plx'
import type { Access } from './access'
import { withDeadline } from './pacing'
import type { BluetoothFault } from './printerTypes'
import { secureVault } from './secureVault'

/** Neither system tells "never asked" from "refused" without showing its prompt, so we remember. */
const ASKED_KEY = 'bluetoothAsked'
const ANDROID_12 = 31
const STATE_TIMEOUT_MS = 30_000

/** The library keeps one instance. Made on first use, because on iOS that raises the prompt. */
export const getBleManager = () => new BleManager()

function androidPermissions(): Permission[] {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS
  return Number(Platform.Version) >= ANDROID_12
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION]
}

/** iOS reports Unknown while its radio starts and while its prompt is open. */
async function readSettledState(): Promise<State> {
  let subscription: Subscription | undefined
  const settled = new Promise<State>((resolve) => {
    subscription = getBleManager().onStateChange((state) => {
      if (state !== State.Unknown && state !== State.Resetting) resolve(state)
    }, true)
  })
  const state = await withDeadline(settled, STATE_TIMEOUT_MS).catch(() => State.Unknown)
  subscription?.remove()
  return state
}

export async function getBluetoothAccess(): Promise<Access> {
  const wasAsked = (await secureVault.read(ASKED_KEY)) !== null
  if (Platform.OS === 'android') {
    const grants = await Promise.all(
      androidPermissions().map((name) => PermissionsAndroid.check(name)),
    )
    if (grants.every(Boolean)) return 'granted'
    return wasAsked ? 'denied' : 'undetermined'
  }
  if (!wasAsked) return 'undetermined'
  const state = await readSettledState()
  if (state === State.Unknown) return 'undetermined'
  return state === State.Unauthorized ? 'denied' : 'granted'
}

export async function requestBluetoothAccess(): Promise<Access> {
  if (Platform.OS === 'android') await PermissionsAndroid.requestMultiple(androidPermissions())
  await secureVault.write(ASKED_KEY, 'yes')
  return getBluetoothAccess()
}

/** Asks for permission if need be, and says what stands in the way of using the radio. */
export async function findBluetoothFault(): Promise<BluetoothFault | null> {
  if ((await requestBluetoothAccess()) !== 'granted') return 'denied'
  const state = await readSettledState()
  if (state === State.PoweredOn) return null
  return state === State.Unsupported ? 'unsupported' : 'bluetooth_off'
}
