import { MAX_ANSWER_LENGTH, type Answer, type Question } from '@sales/domain/entities/fieldwork'
import { countedLinesIn, photosIn, readTypedAnswer } from '@sales/domain/rules/survey'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import { FilterChips } from '../../../components/ui/FilterChips'
import { Input } from '../../../components/ui/Input'
import { PhotoInput } from '../../common/photos/PhotoInput'
import { StockCount } from './StockCount'

type Props = {
  question: Question
  value: Answer['value']
  onChange: (value: Answer['value']) => void
}

export function AnswerInput({ question: { kind, text }, value, onChange }: Props) {
  const { t } = useTranslation(['reports', 'common'])
  if (kind === 'photo') return <PhotoInput gallery value={photosIn(value)} onChange={onChange} />
  if (kind === 'stockCount') return <StockCount lines={countedLinesIn(value)} onChange={onChange} />
  if (kind === 'bool') {
    const options = (['yes', 'no'] as const).map((word) => ({
      value: word,
      label: t(`common:${word}`),
    }))
    return (
      <FilterChips
        options={options}
        value={value === null ? null : value ? 'yes' : 'no'}
        onChange={(word) => onChange(word === 'yes')}
      />
    )
  }
  // The decimal keypad of iOS has no minus.
  const numberKeys = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'
  return (
    <Input
      label={t('yourAnswer')}
      aria-label={text}
      multiline={kind === 'text'}
      maxLength={MAX_ANSWER_LENGTH}
      keyboardType={kind === 'number' ? numberKeys : 'default'}
      defaultValue={String(value ?? '')}
      onChangeText={(typed) => onChange(kind === 'number' ? readTypedAnswer(typed) : typed)}
    />
  )
}
