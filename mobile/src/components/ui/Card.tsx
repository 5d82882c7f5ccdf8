import * as React from 'react'
import { View } from 'react-native'

import { hues, palette, tones, type Hue, type Tone } from '../../theme/palette'
import { shadows } from '../../theme/shadows'
import { Touchable, type TouchProps } from './Touchable'

type Props = TouchProps & {
  stripe?: Hue
  /** Washes the card in a tone, as for something unread. */
  tone?: Tone
  /** Its subject is open beside the list. */
  current?: boolean
  padded?: boolean
  className?: string
  children: React.ReactNode
}

export function Card({
  stripe,
  tone,
  current,
  padded = true,
  className = '',
  children,
  ...touch
}: Props) {
  const colours = current
    ? { backgroundColor: palette.white, borderColor: hues.brand }
    : {
        backgroundColor: tone ? tones[tone].wash : palette.white,
        borderColor: tone ? tones[tone].line : palette.line.soft,
      }
  return (
    <Touchable
      {...touch}
      className={`overflow-hidden rounded-2xl border ${padded ? 'p-4' : ''} ${stripe ? 'pl-5' : ''} ${className}`}
      style={[shadows.card, colours]}
    >
      {stripe && (
        <View
          className="absolute bottom-0 left-0 top-0 w-[5px]"
          style={{ backgroundColor: hues[stripe] }}
        />
      )}
      {children}
    </Touchable>
  )
}
