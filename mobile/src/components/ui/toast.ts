import { create } from 'zustand'

import type { Tone } from '../../theme/palette'
import type { IconName } from './Icon'

type ToastOptions = { tone?: Tone; text?: string; icon?: IconName; onPress?: () => void }

export const useToast = create<{ shown: (ToastOptions & { title: string }) | null }>(() => ({
  shown: null,
}))

/** Shows a passing message in place of the one before it. */
export function toast(title: string, options: ToastOptions = {}) {
  useToast.setState({ shown: { title, ...options } })
}

export function dismissToast() {
  useToast.setState({ shown: null })
}
