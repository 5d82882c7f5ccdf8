import * as React from 'react'

import type { Hue } from '../../theme/palette'
import { AppText } from './AppText'
import { Avatar } from './Avatar'
import { Icon, type IconName } from './Icon'
import { RowText } from './RowText'
import { TintedIcon } from './TintedIcon'
import { Touchable, type TouchProps } from './Touchable'

type Props = TouchProps & {
  title: string
  subtitle?: string | null
  icon?: IconName
  /** A person's name, shown as initials. */
  avatar?: string
  hue?: Hue
  leading?: React.ReactNode
  trailing?: React.ReactNode
  chevron?: boolean
}

/** Has no box of its own: put one or several in a Card. */
export function ListRow({
  title,
  subtitle,
  icon,
  avatar,
  hue,
  leading,
  trailing,
  chevron,
  ...touch
}: Props) {
  return (
    <Touchable {...touch} className="min-h-11 flex-row items-center gap-3">
      {leading}
      {icon && <TintedIcon name={icon} hue={hue} />}
      {!!avatar && <Avatar name={avatar} hue={hue} />}
      <RowText title={title} note={subtitle} lines={4} />
      {typeof trailing === 'string' ? <AppText variant="strong">{trailing}</AppText> : trailing}
      {(chevron ?? Boolean(touch.onPress)) && <Icon name="chevron-forward" size={18} hue="idle" />}
    </Touchable>
  )
}
