import type { Tone } from './palette'

export const statusTones = {
  draft: 'neutral',
  queued: 'waiting',
  sent: 'progress',
  accepted: 'success',
  delivered: 'success',
  rejected: 'error',
} as const satisfies Record<string, Tone>
