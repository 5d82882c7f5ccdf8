import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View, type TextInput } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { Input } from '../../../components/ui/Input'
import { Touchable } from '../../../components/ui/Touchable'

type Props = {
  usual: readonly string[]
  value: string
  onChange: (reason: string) => void
  error?: string
  ref?: React.Ref<TextInput>
}

/** One tap for a usual reason, and a field for any other. The back office gets the words. */
export function ReasonField({ usual, value, onChange, error, ref }: Props) {
  const { t } = useTranslation()
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {usual.map((reason) => (
          <Touchable
            key={reason}
            onPress={() => onChange(reason)}
            className={`min-h-11 justify-center rounded-full border px-4 ${reason === value ? 'border-brand-deep bg-brand-deep' : 'border-line bg-white'}`}
          >
            <AppText variant="strong" tone={reason === value ? 'white' : 'body'}>
              {reason}
            </AppText>
          </Touchable>
        ))}
      </View>
      <Input
        ref={ref}
        label={t('reason')}
        value={value}
        onChangeText={onChange}
        maxLength={2000}
        error={error}
      />
    </>
  )
}
