import type { Row } from '@sales/domain/entities/registry'
import { useTranslation } from 'react-i18next'

import { ListRow } from '../../../components/ui/ListRow'
import { RecordList } from '../../../components/ui/RecordList'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { listTemplates } from '../../../storage/queries/reports'
import { ListedCard } from '../ListedCard'

type Props = { emptyText: string; onPick: (template: Row<'surveyTemplates'>) => void }

export function TemplateList({ emptyText, onPick }: Props) {
  const { t } = useTranslation('reports')
  const { data, error } = useLiveQuery(listTemplates)
  return (
    <RecordList
      items={data}
      error={error}
      keyOf={({ id }) => id}
      empty={{ icon: 'clipboard-outline', title: t('noTemplates'), text: emptyText }}
      renderItem={(template) => (
        <ListedCard id={template.id} onPress={() => onPick(template)}>
          <ListRow
            chevron
            icon="clipboard-outline"
            title={template.name}
            subtitle={t('questions', { count: template.questions.length })}
          />
        </ListedCard>
      )}
    />
  )
}
