import type { ImportNote } from '@sales/domain/protocol/imports'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { i18n } from '../../../i18n/i18n'

type Props = {
  title: string
  tone: 'error' | 'waiting'
  notes: ImportNote[]
  nameColumn: (column: string) => string
}

export function ImportNotes({ title, tone, notes, nameColumn }: Props) {
  const { t } = useTranslation('imports')
  if (notes.length === 0) return null
  return (
    <Card stripe={tone} className="gap-3">
      <AppText variant="subheading" tone={tone}>
        {title}
      </AppText>
      {notes.map(({ row, column, message, code, values }, index) => (
        <View key={index}>
          {row || column ? (
            <AppText variant="strong">
              {[row && t('row', { row }), column && nameColumn(column)].filter(Boolean).join(' · ')}
            </AppText>
          ) : null}
          <AppText>
            {i18n.t(`imports:note.${code}`, { replace: values, defaultValue: message })}
          </AppText>
        </View>
      ))}
    </Card>
  )
}
