import { Picker } from '@react-native-picker/picker'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, Pressable } from 'react-native'

import { palette } from '../../theme/palette'
import { AppButton } from './AppButton'
import { AppText } from './AppText'
import type { Choice } from './Choice'
import { FieldFrame, fieldText, type FieldProps } from './FieldFrame'
import { Icon } from './Icon'
import { Sheet } from './Sheet'

type Props<Value extends string> = FieldProps & {
  value: Value | null
  options: readonly (Choice<Value> & { disabled?: boolean })[]
  onChange: (value: Value) => void
  placeholder?: string
}

const NOTHING_CHOSEN = '\u2205'
const ELLIPSIS = Platform.select<object>({ web: { textOverflow: 'ellipsis' } })

export function SelectField<Value extends string>({
  value,
  options,
  onChange,
  placeholder,
  ...field
}: Props<Value>) {
  const { t } = useTranslation()
  const [open, setOpen] = React.useState(false)
  const chosen = options.find((option) => option.value === value)
  const prompt = placeholder ?? t('choose')
  // On iOS the picker is a tall wheel, so it opens in a sheet.
  const inSheet = Platform.OS === 'ios'

  function handlePick(picked: string) {
    const option = options.find((each) => each.value === picked)
    if (option && !option.disabled) onChange(option.value)
  }

  const picker = (
    <Picker
      aria-label={field.label}
      prompt={field.label}
      selectedValue={chosen?.value ?? NOTHING_CHOSEN}
      onValueChange={handlePick}
      style={
        inSheet
          ? undefined
          : [
              fieldText,
              ELLIPSIS,
              { flex: 1, minWidth: 0, minHeight: 50, backgroundColor: palette.white },
            ]
      }
    >
      {!chosen && <Picker.Item value={NOTHING_CHOSEN} label={prompt} />}
      {options.map((option) => (
        <Picker.Item
          key={option.value}
          value={option.value}
          label={option.label}
          enabled={!option.disabled}
        />
      ))}
    </Picker>
  )

  if (!inSheet) return <FieldFrame {...field}>{picker}</FieldFrame>

  const close = () => setOpen(false)
  return (
    <FieldFrame {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}: ${chosen?.label ?? prompt}`}
        onPress={() => setOpen(true)}
        className="min-h-[50px] flex-1 flex-row items-center active:opacity-60"
      >
        <AppText variant="large" tone={chosen ? 'main' : 'muted'} className="flex-1">
          {chosen?.label ?? prompt}
        </AppText>
        <Icon name="chevron-down" />
      </Pressable>
      <Sheet
        visible={open}
        title={field.label}
        onClose={close}
        footer={<AppButton label={t('done')} onPress={close} />}
      >
        {picker}
      </Sheet>
    </FieldFrame>
  )
}
