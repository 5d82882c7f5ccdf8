import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { palette } from '../../theme/palette'
import { fieldText } from './FieldFrame'
import { Icon } from './Icon'
import { IconButton } from './IconButton'

export type SearchProps = {
  value: string
  onChangeText: (text: string) => void
  placeholder: string
  autoFocus?: boolean
}

export function SearchBox({ value, onChangeText, placeholder, autoFocus }: SearchProps) {
  const { t } = useTranslation()
  return (
    <View className="min-h-[52px] flex-row items-center gap-2.5 rounded-xl border border-line bg-white pl-3.5 pr-1 web:focus-within:border-ink-body">
      <Icon name="search" hue="idle" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={palette.ink.label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-[50px] min-w-0 flex-1 web:outline-none"
        style={fieldText}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          hue="idle"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  )
}
