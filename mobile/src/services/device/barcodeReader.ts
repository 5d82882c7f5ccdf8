import type { BarcodeScanningResult, BarcodeSettings } from 'expo-camera'
import { prepareBarcodeDecoder } from './barcodeDecoder'

prepareBarcodeDecoder()

/** For CameraView's `barcodeScannerSettings`. QR is left out: on goods it is an advertisement. */
export const PRODUCT_SCANNER: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'datamatrix'],
}

export const INVITE_SCANNER: BarcodeSettings = { barcodeTypes: ['qr'] }

/** On Android `data` is text for display, which has lost a mark code's separators. */
export function readScannedText({
  raw,
  data,
}: Pick<BarcodeScanningResult, 'raw' | 'data'>): string {
  return raw ?? data
}
