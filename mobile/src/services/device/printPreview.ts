import { create } from 'zustand'

/** The bytes that the browser's preview printer last took. Always null on a phone. */
export const usePrintPreview = create<{ bytes: Uint8Array | null }>(() => ({ bytes: null }))
