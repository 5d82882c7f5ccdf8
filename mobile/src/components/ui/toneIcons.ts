import type { Tone } from '../../theme/palette'
import type { IconName } from './Icon'

export const toneIcons = {
  neutral: 'information-circle',
  waiting: 'warning',
  progress: 'information-circle',
  success: 'checkmark-circle',
  error: 'alert-circle',
} as const satisfies Record<Tone, IconName>
