import * as React from 'react'
import { View } from 'react-native'

import { fonts } from '../../theme/fonts'
import { palette } from '../../theme/palette'
import { AppText } from './AppText'
import { FieldError } from './FieldError'
import { FieldLabel } from './FieldLabel'
import { Icon, type IconName } from './Icon'

export type FieldProps = { label: string; error?: string; hint?: string; icon?: IconName }

type Props = FieldProps & {
  focused?: boolean
  trailing?: React.ReactNode
  children: React.ReactNode
}

/** The look of typed text, for controls that cannot take a class. */
export const fieldText = {
  fontFamily: fonts.regular,
  fontSize: 16,
  color: palette.ink.DEFAULT,
} as const

/** The label, box and message around any input. */
export function FieldFrame({
  label,
  error,
  hint,
  icon,
  focused = false,
  trailing,
  children,
}: Props) {
  const border = error ? 'border-error-solid' : focused ? 'border-ink-body' : 'border-line'
  return (
    <View className="gap-1.5">
      <FieldLabel text={label} />
      <View
        className={`min-h-[52px] flex-row items-center gap-2.5 rounded-2xl border bg-white pl-4 ${trailing ? 'pr-1' : 'pr-4'} ${border}`}
      >
        {icon && <Icon name={icon} hue="brand" />}
        {children}
        {trailing}
      </View>
      <FieldError text={error} />
      {!error && !!hint && <AppText variant="label">{hint}</AppText>}
    </View>
  )
}
