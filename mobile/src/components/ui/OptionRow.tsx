import { Pressable, View } from 'react-native'

import { Icon, type IconName } from './Icon'
import { RowText } from './RowText'

type Props = {
  label: string
  note?: string
  icon?: IconName
  selected: boolean
  onPress: () => void
  disabled?: boolean
}

export function OptionRow({ label, note, icon, selected, onPress, disabled = false }: Props) {
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center gap-3 rounded-2xl border-2 px-3 py-2.5 active:opacity-70 ${selected ? 'border-brand bg-brand-wash' : 'border-line bg-white'} ${disabled ? 'opacity-50' : ''}`}
    >
      {icon && (
        <View
          className={`h-10 w-10 items-center justify-center rounded-full ${selected ? 'bg-brand' : 'bg-line-soft'}`}
        >
          <Icon name={icon} hue={selected ? 'white' : 'neutral'} />
        </View>
      )}
      <RowText title={label} note={note} />
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        hue={selected ? 'brand' : 'idle'}
      />
    </Pressable>
  )
}
