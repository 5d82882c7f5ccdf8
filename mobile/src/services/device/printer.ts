import { BleErrorCode, fullUUID, type Characteristic, type Device } from 'react-native-ble-plx'
import { findBluetoothFault, getBleManager } from './bluetooth'
import { oneAtATime, pause, withDeadline } from './pacing'
import type { FoundPrinter, PrintFault, PrintResult, ScanResult } from './printerTypes'

export {
  getBluetoothAccess as getPrinterAccess,
  requestBluetoothAccess as requestPrinterAccess,
} from './bluetooth'

/** Where ESC/POS printers take data. Any other writable characteristic could be anything at all. */
const PRINT_CHANNELS = (
  [
    ['18f0', '2af1'],
    ['49535343-fe7d-4ae5-8fa9-9fafd205e455', '49535343-8841-43f4-a8d4-ecbe34729bb3'],
    ['e7810a71-73ae-499d-8c15-faa9aef0c3f2', 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f'],
    ['ff00', 'ff02'],
    ['ffe0', 'ffe1'],
  ] as const
).map(([service, characteristic]) => ({
  service: fullUUID(service),
  characteristic: fullUUID(characteristic),
}))

const SCAN_MS = 12_000
const STEP_TIMEOUT_MS = 10_000
const WRITE_HEADER_BYTES = 3
const MIN_CHUNK_BYTES = 20
/** Cheap printers accept a larger MTU than their buffer can take. */
const MAX_CHUNK_BYTES = 100
const UNCONFIRMED_WRITE_GAP_MS = 25
const DRAIN_MS = 400

/** Reports each named device once, until the time is up or the signal aborts. */
export const scanForPrinters = oneAtATime(
  async (onFound: (printer: FoundPrinter) => void, signal?: AbortSignal): Promise<ScanResult> => {
    const reason = await findBluetoothFault()
    if (reason) return { ok: false, reason }
    if (signal?.aborted) return { ok: true }

    const seen = new Set<string>()
    const report = ({ id, name, localName, serviceUUIDs }: Device) => {
      const label = name || localName
      if (!label || seen.has(id)) return
      seen.add(id)
      const isLikelyPrinter = PRINT_CHANNELS.some(({ service }) => serviceUUIDs?.includes(service))
      onFound({ id, name: label, isLikelyPrinter })
    }

    let timer: ReturnType<typeof setTimeout> | undefined
    const result = await new Promise<ScanResult>((resolve) => {
      const finish = () => resolve({ ok: true })
      const fail = ({ errorCode }: { errorCode?: BleErrorCode }) => {
        const needsLocation = errorCode === BleErrorCode.LocationServicesDisabled
        resolve({ ok: false, reason: needsLocation ? 'location_off' : 'scan_failed' })
      }
      timer = setTimeout(finish, SCAN_MS)
      signal?.addEventListener('abort', finish)
      getBleManager()
        .startDeviceScan(null, null, (error, device) => {
          if (error) fail(error)
          else if (device) report(device)
        })
        .catch(fail)
    })
    clearTimeout(timer)
    await getBleManager().stopDeviceScan()
    return result
  },
)

async function findPrintChannel(device: Device): Promise<Characteristic | undefined> {
  await device.discoverAllServicesAndCharacteristics()
  const services = await device.services()
  for (const channel of PRINT_CHANNELS) {
    const offered = await services.find(({ uuid }) => uuid === channel.service)?.characteristics()
    const match = offered?.find(({ uuid }) => uuid === channel.characteristic)
    if (match?.isWritableWithResponse || match?.isWritableWithoutResponse) return match
  }
  return undefined
}

async function negotiateChunkSize(device: Device): Promise<number> {
  const request = device.requestMTU(MAX_CHUNK_BYTES + WRITE_HEADER_BYTES)
  const { mtu } = await withDeadline(request, STEP_TIMEOUT_MS).catch(() => device)
  return Math.max(MIN_CHUNK_BYTES, Math.min(MAX_CHUNK_BYTES, mtu - WRITE_HEADER_BYTES))
}

async function writeAll(device: Device, channel: Characteristic, bytes: Uint8Array): Promise<void> {
  const size = await negotiateChunkSize(device)
  const isConfirmed = channel.isWritableWithResponse
  for (let at = 0; at < bytes.length; at += size) {
    const chunk = btoa(String.fromCharCode(...bytes.subarray(at, at + size)))
    const write = isConfirmed
      ? channel.writeWithResponse(chunk)
      : channel.writeWithoutResponse(chunk)
    await withDeadline(write, STEP_TIMEOUT_MS)
    if (!isConfirmed) await pause(UNCONFIRMED_WRITE_GAP_MS)
  }
  if (isConfirmed) return
  // Such writes are only queued on the phone: hanging up now would cut the receipt short.
  await pause(DRAIN_MS)
  if (!(await device.isConnected()))
    throw new Error('The printer left before the last bytes were sent')
}

/** Succeeds only once the last byte is written. Whether paper came out, the printer doesn't say. */
export const printBytes = oneAtATime(
  async (printerId: string, bytes: Uint8Array): Promise<PrintResult> => {
    const reason = await findBluetoothFault()
    if (reason) return { ok: false, reason }

    const manager = getBleManager()
    let fault: PrintFault = 'not_found'
    try {
      const device = await manager.connectToDevice(printerId, { timeout: STEP_TIMEOUT_MS })
      const channel = await withDeadline(findPrintChannel(device), STEP_TIMEOUT_MS)
      if (!channel) return { ok: false, reason: 'not_a_printer' }
      fault = 'interrupted'
      await writeAll(device, channel, bytes)
      return { ok: true }
    } catch {
      return { ok: false, reason: fault }
    } finally {
      // A printer serves one phone at a time. This rejects when the link is already gone.
      await withDeadline(manager.cancelDeviceConnection(printerId), STEP_TIMEOUT_MS).catch(
        () => undefined,
      )
    }
  },
)
