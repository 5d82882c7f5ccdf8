import { Text, type TextProps } from 'react-native'

import { fonts, type FontWeight } from '../../theme/fonts'
import { palette, tones } from '../../theme/palette'

const variants = {
  display: { size: 'text-3xl', weight: 'bold', tone: 'main' },
  figure: { size: 'text-2xl', weight: 'bold', tone: 'main' },
  title: { size: 'text-xl', weight: 'bold', tone: 'main' },
  heading: { size: 'text-lg', weight: 'bold', tone: 'main' },
  subheading: { size: 'text-base', weight: 'bold', tone: 'main' },
  large: { size: 'text-base', weight: 'regular', tone: 'body' },
  strong: { size: 'text-sm', weight: 'semibold', tone: 'main' },
  body: { size: 'text-sm', weight: 'regular', tone: 'body' },
  label: { size: 'text-xs', weight: 'regular', tone: 'muted' },
  caption: { size: 'text-[11px] leading-4', weight: 'semibold', tone: 'muted' },
} as const

const textColours = {
  main: palette.ink.DEFAULT,
  body: palette.ink.body,
  muted: palette.ink.label,
  brand: palette.brand.deep,
  white: palette.white,
  onGold: palette.brand.darkest,
  neutral: tones.neutral.text,
  waiting: tones.waiting.text,
  progress: tones.progress.text,
  success: tones.success.text,
  error: tones.error.text,
} as const

// A browser cannot tell from the font's name that it is bold, and must not thicken it again.
const declaredBold = 'web:[font-synthesis:none] web:[font-weight:700]'

export type TextTone = keyof typeof textColours

type Props = TextProps & {
  variant?: keyof typeof variants
  tone?: TextTone
  weight?: FontWeight
}

export function AppText({ variant = 'body', tone, weight, className = '', style, ...rest }: Props) {
  const look = variants[variant]
  const face = weight ?? look.weight
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      className={`${look.size} ${face === 'bold' ? declaredBold : ''} ${className}`}
      style={[{ color: textColours[tone ?? look.tone], fontFamily: fonts[face] }, style]}
      {...rest}
    />
  )
}
