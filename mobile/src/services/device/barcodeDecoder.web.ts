import { prepareZXingModule } from 'barcode-detector'
import { Asset } from 'expo-asset'
import decoderWasm from 'zxing-wasm/reader/zxing_reader.wasm'

/** Points expo-camera's decoder at our own copy. Left alone it loads one from a public CDN. */
export function prepareBarcodeDecoder(): void {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderWasm).uri } })
}
