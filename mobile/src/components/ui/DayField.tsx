import DateTimePicker from '@react-native-community/datetimepicker'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, Pressable } from 'react-native'

import { useFormat } from '../../hooks/useFormat'
import { useLanguage } from '../../i18n/language'
import { hues } from '../../theme/palette'
import { AppButton } from './AppButton'
import { AppText } from './AppText'
import type { DayFieldProps } from './DayFieldProps'
import { DayFrame } from './DayFrame'
import { Sheet } from './Sheet'

// The system's picker works in the phone's zone, so days cross over as local noon.
function toDate(day: string): Date {
  return new Date(`${day}T12:00:00`)
}

function toDay(date: Date): string {
  const utc = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())
  return new Date(utc).toISOString().slice(0, 10)
}

export function DayField({ onChange, ...field }: DayFieldProps) {
  const { label, value, min, max } = field
  const { t } = useTranslation()
  const format = useFormat()
  const language = useLanguage()
  const [shown, setShown] = React.useState<Date | null>(null)
  const text = value ? format.day(value) : t('choose')
  const close = () => setShown(null)

  function choose(date: Date) {
    close()
    onChange(toDay(date))
  }

  const limits = {
    minimumDate: min ? toDate(min) : undefined,
    maximumDate: max ? toDate(max) : undefined,
  }

  return (
    <DayFrame {...field}>
      <Pressable
        role="button"
        aria-label={`${label}: ${text}`}
        onPress={() => setShown(toDate(value ?? min ?? toDay(new Date())))}
        className="min-h-[50px] flex-1 justify-center active:opacity-60"
      >
        <AppText variant="large" tone={value ? 'main' : 'muted'}>
          {text}
        </AppText>
      </Pressable>
      {shown && Platform.OS === 'android' && (
        <DateTimePicker
          value={shown}
          {...limits}
          onValueChange={(_, date) => choose(date)}
          onDismiss={close}
        />
      )}
      {shown && Platform.OS === 'ios' && (
        <Sheet
          visible
          title={label}
          onClose={close}
          footer={<AppButton label={t('done')} onPress={() => choose(shown)} />}
        >
          <DateTimePicker
            value={shown}
            {...limits}
            display="inline"
            locale={language}
            accentColor={hues.brand}
            onValueChange={(_, date) => setShown(date)}
          />
        </Sheet>
      )}
    </DayFrame>
  )
}
