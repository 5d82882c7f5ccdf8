import {
  MAX_QUESTION_LENGTH,
  QUESTION_KINDS,
  type Question,
} from '@sales/domain/entities/fieldwork'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '../../../components/ui/Card'
import { IconButton } from '../../../components/ui/IconButton'
import { Input } from '../../../components/ui/Input'
import { SelectField } from '../../../components/ui/SelectField'
import { SwitchRow } from '../../../components/ui/SwitchRow'

type Props = {
  question: Question
  index: number
  /** How many questions the template has. */
  count: number
  error: string | undefined
  onEdit: (changes: Partial<Question>) => void
  onMove: (index: number) => void
  onRemove: () => void
}

export function QuestionCard({ question, index, count, error, onEdit, onMove, onRemove }: Props) {
  const { t } = useTranslation('reports')
  const number = index + 1
  return (
    <Card className="gap-3">
      <Input
        label={t('template.question', { number })}
        maxLength={MAX_QUESTION_LENGTH}
        error={error}
        value={question.text}
        onChangeText={(text) => onEdit({ text })}
      />
      <SelectField
        label={t('template.kind')}
        value={question.kind}
        onChange={(kind) => onEdit({ kind })}
        options={QUESTION_KINDS.map((kind) => ({ value: kind, label: t(`kind.${kind}`) }))}
      />
      <SwitchRow
        label={t('required')}
        value={question.required}
        onChange={(required) => onEdit({ required })}
      />
      <View className="flex-row justify-end gap-2">
        <IconButton
          kind="soft"
          icon="arrow-up"
          label={t('template.moveUp', { number })}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          kind="soft"
          icon="arrow-down"
          label={t('template.moveDown', { number })}
          disabled={number === count}
          onPress={() => onMove(index + 1)}
        />
        <IconButton
          kind="destructive"
          icon="trash-outline"
          label={t('template.remove', { number })}
          disabled={count === 1}
          onPress={onRemove}
        />
      </View>
    </Card>
  )
}
