import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, type TextInputProps } from 'react-native'

import { palette } from '../../theme/palette'
import { AppText } from './AppText'
import { FieldFrame, fieldText, type FieldProps } from './FieldFrame'
import { IconButton } from './IconButton'

export type InputProps = FieldProps &
  Omit<TextInputProps, 'secureTextEntry' | 'style'> & {
    secure?: boolean
    /** A unit or currency, shown after the text. */
    suffix?: string
    ref?: React.Ref<TextInput>
  }

export function Input({
  label,
  error,
  hint,
  icon,
  secure = false,
  suffix,
  multiline,
  onFocus,
  onBlur,
  ...rest
}: InputProps) {
  const { t } = useTranslation()
  const [focused, setFocused] = React.useState(false)
  const [revealed, setRevealed] = React.useState(false)

  const revealButton = secure && (
    <IconButton
      icon={revealed ? 'eye-off-outline' : 'eye-outline'}
      label={t(revealed ? 'hidePassword' : 'showPassword')}
      onPress={() => setRevealed(!revealed)}
    />
  )

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      icon={icon}
      focused={focused}
      trailing={revealButton}
    >
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={palette.ink.label}
        secureTextEntry={secure && !revealed}
        {...(secure && { autoCapitalize: 'none', autoCorrect: false })}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          onBlur?.(event)
        }}
        {...rest}
        className={`min-w-0 flex-1 py-3 web:outline-none ${multiline ? 'min-h-24' : 'min-h-[50px]'}`}
        style={fieldText}
      />
      {!!suffix && <AppText tone="muted">{suffix}</AppText>}
    </FieldFrame>
  )
}
