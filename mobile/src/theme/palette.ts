/** Tailwind reads this file too: `palette.brand.deep` is `bg-brand-deep`. */
export const palette = {
  // Small white text needs `deep` behind it; on `DEFAULT` only large text is legible.
  brand: {
    DEFAULT: '#F0412D',
    deep: '#C52C1B',
    dark: '#991B1B',
    darkest: '#7F1D1D',
    wash: '#FEF2F2',
    tint: '#FEE2E2',
    line: '#FECACA',
  },
  gold: '#F4D46A',
  cream: '#FFF5D9',
  white: '#FFFFFF',
  black: '#000000',
  page: '#FAFAFA',
  line: { DEFAULT: '#E5E5E5', soft: '#F5F5F5' },
  ink: { DEFAULT: '#171717', body: '#404040', label: '#6B6B6B', idle: '#9CA3AF' },
} as const

/** `fill` and `text` make a pill; `wash` and `line` a notice; `solid` an icon, bar or button. */
export const tones = {
  neutral: { fill: '#E5E7EB', text: '#4B5563', wash: '#F9FAFB', line: '#E5E7EB', solid: '#6B7280' },
  waiting: { fill: '#FEF3C7', text: '#92400E', wash: '#FFFBEB', line: '#FDE68A', solid: '#D97706' },
  progress: {
    fill: '#DBEAFE',
    text: '#1D4ED8',
    wash: '#EFF6FF',
    line: '#BFDBFE',
    solid: '#2563EB',
  },
  success: { fill: '#DCFCE7', text: '#166534', wash: '#F0FDF4', line: '#BBF7D0', solid: '#16A34A' },
  error: { fill: '#FEE2E2', text: '#991B1B', wash: '#FEF2F2', line: '#FECACA', solid: '#DC2626' },
} as const

export type Tone = keyof typeof tones

const accents = {
  brand: palette.brand.DEFAULT,
  indigo: '#6366F1',
  emerald: '#10B981',
  amber: '#F59E0B',
  blue: '#3B82F6',
  violet: '#8B5CF6',
  cyan: '#06B6D4',
  red: '#EF4444',
} as const

/** What an icon, stripe or bar may be painted with. */
export const hues = {
  ...accents,
  neutral: tones.neutral.solid,
  waiting: tones.waiting.solid,
  progress: tones.progress.solid,
  success: tones.success.solid,
  error: tones.error.solid,
  deep: palette.brand.deep,
  gold: palette.gold,
  ink: palette.ink.DEFAULT,
  idle: palette.ink.idle,
  white: palette.white,
} as const

export type Hue = keyof typeof hues

export function translucent(colour: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16)
  return colour + alpha.padStart(2, '0')
}
