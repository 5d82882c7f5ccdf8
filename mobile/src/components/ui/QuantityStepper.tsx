import { parseTypedNumber, sumQuantities } from '@sales/domain/rules/money'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { useFormat } from '../../hooks/useFormat'
import { fonts } from '../../theme/fonts'
import { fieldText } from './FieldFrame'
import { IconButton } from './IconButton'

type Props = {
  /** What is being counted, for screen readers. */
  label: string
  value: number
  onChange: (value: number) => void
  min?: number
  max?: number
  whole?: boolean
  /** Zero is a quantity like any other and removes nothing, so it counts as soon as it is typed. */
  keepsZero?: boolean
  disabled?: boolean
}

const upToThreeDecimals = /^\d{0,7}([.,]\d{0,3})?$/

const typingEnds = new Set<() => void>()

/** Call it before posting: on a phone, a tap on a button leaves the field focused and its zero unsaid. */
export const finishTyping = () => typingEnds.forEach((end) => end())

export function QuantityStepper(props: Props) {
  // A recycled list row must not carry typing over to another product.
  return <Stepper key={props.label} {...props} />
}

function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = 9_999_999,
  whole = false,
  keepsZero = false,
  disabled = false,
}: Props) {
  const { t } = useTranslation()
  const format = useFormat()
  // While typing, "1," must stay on screen although its value is 1.
  const [typed, setTyped] = React.useState<string | null>(null)

  function change(next: number) {
    const allowed = Math.min(max, Math.max(min, next))
    if (allowed !== value) onChange(allowed)
  }

  function handleStep(step: number) {
    setTyped(null)
    change(sumQuantities([value, step]))
  }

  function handleType(text: string) {
    if (!upToThreeDecimals.test(text)) return
    // A whole count still takes the mark, or typing "1,5" would come out as 15.
    const exact = parseTypedNumber(text) ?? 0
    const next = whole ? Math.trunc(exact) : exact
    setTyped(next > max ? null : text)
    // Zero waits for the end of typing: it may begin "0,5", and it can remove the line.
    if (next > 0 || keepsZero) change(next)
  }

  function handleBlur() {
    if (typed !== null && !/[1-9]/.test(typed)) change(0)
    setTyped(null)
  }

  React.useEffect(() => {
    if (typed === null) return
    typingEnds.add(handleBlur)
    return () => void typingEnds.delete(handleBlur)
  })

  return (
    <View className="flex-row items-center">
      <View className="flex-row items-center rounded-xl border border-line bg-white">
        <IconButton
          icon="remove"
          hue="deep"
          label={t('decrease', { label })}
          disabled={disabled || value <= min}
          onPress={() => handleStep(-1)}
        />
        <TextInput
          aria-label={label}
          inputMode={whole ? 'numeric' : 'decimal'}
          selectTextOnFocus
          readOnly={disabled}
          value={typed ?? format.editable(value)}
          onChangeText={handleType}
          onBlur={handleBlur}
          className="h-11 p-0"
          style={[
            fieldText,
            {
              fontFamily: fonts.bold,
              textAlign: 'center',
              width: Math.max(44, (typed ?? String(value)).length * 11 + 8),
            },
          ]}
        />
        <IconButton
          icon="add"
          hue="deep"
          label={t('increase', { label })}
          disabled={disabled || value >= max}
          onPress={() => handleStep(1)}
        />
      </View>
    </View>
  )
}
