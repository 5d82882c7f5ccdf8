import type * as Native from './printer'
import { usePrintPreview } from './printPreview'

const PREVIEW_PRINTER = { id: 'preview', name: 'ESC/POS 58 mm', isLikelyPrinter: true }

export const getPrinterAccess: typeof Native.getPrinterAccess = async () => 'granted'
export const requestPrinterAccess = getPrinterAccess

export const scanForPrinters: typeof Native.scanForPrinters = async (onFound) => {
  onFound(PREVIEW_PRINTER)
  return { ok: true }
}

export const printBytes: typeof Native.printBytes = async (printerId, bytes) => {
  if (printerId !== PREVIEW_PRINTER.id) return { ok: false, reason: 'not_found' }
  usePrintPreview.setState({ bytes })
  return { ok: true }
}
