import { toFileName } from './fileName'
import type * as Native from './shareFile'

/** Safari reads the blob only after the click has returned. */
const RELEASE_AFTER_MS = 60_000

export const shareFile: typeof Native.shareFile = async ({ name, mimeType, content }) => {
  const part = typeof content === 'string' ? content : new Uint8Array(content)
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([part], { type: mimeType }))
  link.download = toFileName(name)
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), RELEASE_AFTER_MS)
}
