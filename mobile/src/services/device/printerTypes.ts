export type FoundPrinter = {
  id: string
  name: string
  /** It advertises a printing service. Many printers advertise none, so the rest are listed too. */
  isLikelyPrinter: boolean
}

export type BluetoothFault = 'denied' | 'bluetooth_off' | 'unsupported'
export type ScanFault = BluetoothFault | 'location_off' | 'scan_failed'
export type PrintFault = BluetoothFault | 'not_found' | 'not_a_printer' | 'interrupted'

export type ScanResult = { ok: true } | { ok: false; reason: ScanFault }
export type PrintResult = { ok: true } | { ok: false; reason: PrintFault }
