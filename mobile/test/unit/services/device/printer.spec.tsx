// The library's own JavaScript runs here; only its native module is a fake.
import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native'
import { BleErrorCode, fullUUID } from 'react-native-ble-plx'
import {
  getPrinterAccess,
  printBytes,
  requestPrinterAccess,
  scanForPrinters,
} from '../../../../src/services/device/printer'

let mockPeripheral
const mockVault = new Map()

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockVault.get(key) ?? null,
  setItemAsync: async (key, value) => mockVault.set(key, value),
}))

jest.mock('react-native-ble-plx/src/BleModule', () => ({
  EventEmitter: jest.requireActual('react-native').NativeEventEmitter,
  BleModule: new Proxy({}, { get: (_target, name) => mockPeripheral.native[name] }),
}))

/** The native side rejects with its error as JSON in the message. */
const nativeError = (errorCode) => new Error(JSON.stringify({ errorCode }))

function createPeripheral({
  mtu = 23,
  confirms = true,
  service = '18f0',
  dropsAfter = Infinity,
  state = 'PoweredOn',
  isInRange = true,
  refusesMtu = false,
} = {}) {
  const peripheral = { writes: [], received: [], isConnected: false, isScanning: false, state }
  const device = { id: 'P1', name: 'MPT-II', mtu: 23 }
  const channel = {
    id: 2,
    uuid: fullUUID('2af1'),
    isWritableWithResponse: confirms,
    isWritableWithoutResponse: true,
  }
  peripheral.native = {
    ScanEvent: 'ScanEvent',
    StateChangeEvent: 'StateChangeEvent',
    addListener() {},
    removeListeners() {},
    createClient() {},
    state: jest.fn(async () => peripheral.state),
    startDeviceScan: async () => void (peripheral.isScanning = true),
    stopDeviceScan: async () => void (peripheral.isScanning = false),
    isDeviceConnected: async () => peripheral.isConnected,
    async connectToDevice() {
      if (!isInRange) throw nativeError(BleErrorCode.OperationCancelled)
      if (peripheral.isConnected) throw nativeError(BleErrorCode.DeviceAlreadyConnected)
      peripheral.isConnected = true
      return device
    },
    async cancelDeviceConnection() {
      if (!peripheral.isConnected) throw nativeError(BleErrorCode.DeviceNotConnected)
      peripheral.isConnected = false
      return device
    },
    async requestMTUForDevice() {
      if (refusesMtu) throw nativeError(BleErrorCode.DeviceMTUChangeFailed)
      return { ...device, mtu }
    },
    discoverAllServicesAndCharacteristicsForDevice: async () => device,
    servicesForDevice: async () => [{ id: 1, uuid: fullUUID(service) }],
    characteristicsForService: async () => [{ id: 3, uuid: fullUUID('2af0') }, channel],
    async writeCharacteristic(id, base64, withResponse) {
      const chunk = Buffer.from(base64, 'base64')
      if (id !== channel.id || chunk.length > mtu - 3 || (withResponse && !confirms)) {
        throw nativeError(BleErrorCode.CharacteristicWriteFailed)
      }
      if (peripheral.received.length >= dropsAfter) peripheral.isConnected = false
      if (!peripheral.isConnected) {
        if (withResponse) throw nativeError(BleErrorCode.DeviceDisconnected)
        return channel
      }
      peripheral.writes.push(chunk.length)
      peripheral.received.push(...chunk)
      return channel
    },
  }
  mockPeripheral = peripheral
  return peripheral
}

const receipt = Uint8Array.from({ length: 256 }, (_, at) => at)

async function finish(work) {
  await jest.runAllTimersAsync()
  return work
}

beforeEach(() => {
  jest.useFakeTimers()
  mockVault.clear()
})
afterEach(() => jest.restoreAllMocks())

describe('printBytes', () => {
  it.each([
    [{ mtu: 23 }, 20],
    [{ mtu: 23, confirms: false }, 20],
    [{ mtu: 517 }, 100],
    [{ refusesMtu: true }, 20],
  ])('delivers every byte to %j in chunks of %i, then hangs up', async (options, size) => {
    const peripheral = createPeripheral(options)
    expect(await finish(printBytes('P1', receipt))).toEqual({ ok: true })
    expect(peripheral.received).toEqual([...receipt])
    expect(Math.max(...peripheral.writes)).toBe(size)
    expect(peripheral.isConnected).toBe(false)
  })

  it.each([
    [{ dropsAfter: 100 }, 'interrupted', 100],
    [{ dropsAfter: 240 }, 'interrupted', 240],
    [{ dropsAfter: 240, confirms: false }, 'interrupted', 240],
    [{ isInRange: false }, 'not_found', 0],
    [{ service: 'ae30' }, 'not_a_printer', 0],
    [{ state: 'PoweredOff' }, 'bluetooth_off', 0],
    [{ state: 'Unsupported' }, 'unsupported', 0],
    [{ state: 'Unauthorized' }, 'denied', 0],
  ])('answers %j with %s', async (options, reason, bytesReceived) => {
    const peripheral = createPeripheral(options)
    expect(await finish(printBytes('P1', receipt))).toEqual({ ok: false, reason })
    expect(peripheral.received).toHaveLength(bytesReceived)
    expect(peripheral.isConnected).toBe(false)
  })

  it('gives up on a write that is never answered, and prints afterwards', async () => {
    createPeripheral().native.writeCharacteristic = () => new Promise(() => {})
    expect(await finish(printBytes('P1', receipt))).toEqual({ ok: false, reason: 'interrupted' })
    createPeripheral()
    expect(await finish(printBytes('P1', receipt))).toEqual({ ok: true })
  })

  it('prints two receipts one after the other', async () => {
    const peripheral = createPeripheral({ confirms: false })
    await finish(Promise.all([printBytes('P1', receipt), printBytes('P1', receipt)]))
    expect(peripheral.received).toEqual([...receipt, ...receipt])
  })
})

describe('scanForPrinters', () => {
  it('reports each named device once and stops when aborted', async () => {
    const peripheral = createPeripheral()
    const found = []
    const abort = new AbortController()
    const scan = scanForPrinters((printer) => found.push(printer), abort.signal)
    await jest.advanceTimersByTimeAsync(1)
    const printer = { id: 'P1', name: null, localName: 'MPT-II', serviceUUIDs: [fullUUID('18f0')] }
    for (const device of [printer, printer, { id: 'X', name: null }, { id: 'W', name: 'Watch' }]) {
      DeviceEventEmitter.emit('ScanEvent', [null, device])
    }
    expect(peripheral.isScanning).toBe(true)
    abort.abort()
    expect(await scan).toEqual({ ok: true })
    expect(peripheral.isScanning).toBe(false)
    expect(found).toEqual([
      { id: 'P1', name: 'MPT-II', isLikelyPrinter: true },
      { id: 'W', name: 'Watch', isLikelyPrinter: false },
    ])
  })

  it('says when an old Android needs location switched on', async () => {
    createPeripheral()
    const scan = scanForPrinters(() => {})
    await jest.advanceTimersByTimeAsync(1)
    DeviceEventEmitter.emit('ScanEvent', [
      nativeError(BleErrorCode.LocationServicesDisabled).message,
      null,
    ])
    expect(await scan).toEqual({ ok: false, reason: 'location_off' })
  })
})

describe('access', () => {
  it('leaves the radio alone on iOS until asked, then waits for the answer', async () => {
    const peripheral = createPeripheral({ state: 'Unknown' })
    expect(await getPrinterAccess()).toBe('undetermined')
    expect(peripheral.native.state).not.toHaveBeenCalled()
    const request = requestPrinterAccess()
    await jest.advanceTimersByTimeAsync(1000)
    DeviceEventEmitter.emit('StateChangeEvent', 'Unauthorized')
    expect(await request).toBe('denied')
  })

  it.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('asks Android API %i for %j and remembers a refusal', async (version, permissions) => {
    jest.replaceProperty(Platform, 'OS', 'android')
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)
    const check = jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false)
    const ask = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({})
    expect(await getPrinterAccess()).toBe('undetermined')
    await requestPrinterAccess()
    expect(ask).toHaveBeenCalledWith(permissions)
    expect(await getPrinterAccess()).toBe('denied')
    check.mockResolvedValue(true)
    expect(await getPrinterAccess()).toBe('granted')
  })
})
