import { LinearGradient } from 'expo-linear-gradient'
import * as React from 'react'
import { StyleSheet, View } from 'react-native'

import { palette } from '../../theme/palette'
import { shadows } from '../../theme/shadows'
import { AppText } from './AppText'
import { Avatar } from './Avatar'
import { BrandGradient } from './BrandGradient'
import type { IconName } from './Icon'
import { TintedIcon } from './TintedIcon'

type Props = {
  title: string
  subtitle?: string
  icon?: IconName
  /** A name, shown as initials in place of the icon. */
  avatar?: string
  kind?: 'pale' | 'red'
  trailing?: React.ReactNode
  /** Shown on a white inset, so ordinary text and controls fit either kind. */
  children?: React.ReactNode
}

export function HeroCard({
  title,
  subtitle,
  icon,
  avatar,
  kind = 'pale',
  trailing,
  children,
}: Props) {
  const red = kind === 'red'
  const hue = red ? 'white' : 'brand'
  return (
    <View
      className={`gap-3.5 overflow-hidden rounded-[20px] p-4 ${red ? 'bg-brand-deep' : 'border border-brand-tint bg-white'}`}
      style={shadows.card}
    >
      {red ? (
        <BrandGradient diagonal />
      ) : (
        <LinearGradient
          colors={[palette.brand.wash, palette.white]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View className="flex-row items-center gap-3.5">
        {icon && <TintedIcon name={icon} hue={hue} size={56} />}
        {!!avatar && <Avatar name={avatar} hue={hue} size={56} shape="square" />}
        <View className="flex-1">
          <AppText
            role="heading"
            aria-level={2}
            variant="heading"
            tone={red ? 'white' : 'main'}
            className="leading-6"
          >
            {title}
          </AppText>
          {!!subtitle && <AppText tone={red ? 'white' : 'muted'}>{subtitle}</AppText>}
        </View>
        {trailing}
      </View>
      {children && (
        <View className="gap-3 rounded-xl border border-brand-tint bg-white p-3">{children}</View>
      )}
    </View>
  )
}
