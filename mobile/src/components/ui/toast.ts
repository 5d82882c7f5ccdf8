import { create } from 'zustand'

import type { Tone } from '../../theme/palette'
import type { IconName } from './Icon'

type ToastOptions = { tone?: Tone; text?: string; icon?: IconName; onPress?: () => void }

/** It carries its own end, as it moves to another layer whenever a sheet opens or closes. */
type Shown = ToastOptions & { title: string; endsAt: number }

const BRIEF_MS = 3000
const LONG_MS = 6000

export const useToast = create<{ shown: Shown | null }>(() => ({ shown: null }))

/** Shows a passing message in place of the one before it. */
export function toast(title: string, options: ToastOptions = {}) {
  const needsTime = options.tone === 'error' || options.text || options.onPress
  const endsAt = Date.now() + (needsTime ? LONG_MS : BRIEF_MS)
  useToast.setState({ shown: { title, endsAt, ...options } })
}

export function dismissToast() {
  useToast.setState({ shown: null })
}

/** An error is about the screen that raised it, and would mislead on the next. */
export function dismissErrorToast() {
  if (useToast.getState().shown?.tone === 'error') dismissToast()
}
