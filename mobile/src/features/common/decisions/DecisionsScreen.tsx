import type { Row } from '@sales/domain/entities/registry'
import { useTranslation } from 'react-i18next'

import { Page } from '../../../components/ui/Page'
import { RecordList } from '../../../components/ui/RecordList'
import { SectionTitle } from '../../../components/ui/SectionTitle'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useRefresh } from '../../../hooks/useRefresh'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { listDecisions, type CalledDocument } from '../../../storage/queries/decisions'
import { CreditRequestCard } from '../credit/CreditRequestCard'
import { CalledDocumentCard } from './CalledDocumentCard'
import { DECISION_GROUPS } from './decisionGroups'

type Entry = { id: string; title: string } | Row<'creditRequests'> | CalledDocument

const kindOf = (entry: Entry) => ('title' in entry ? 'title' : 'call' in entry ? 'call' : 'credit')

function renderEntry(entry: Entry) {
  if ('title' in entry) return <SectionTitle title={entry.title} />
  // Keyed, as a recycled row would keep the reason that was typed for another.
  if ('call' in entry) return <CalledDocumentCard key={entry.id} document={entry} />
  return <CreditRequestCard key={entry.id} request={entry} />
}

export function DecisionsScreen() {
  const { t } = useTranslation(['team', 'shell'])
  const { data: decisions, error } = useLiveQuery(listDecisions)
  const entries =
    decisions &&
    DECISION_GROUPS.flatMap(({ name }): Entry[] =>
      decisions[name].length > 0
        ? [{ id: name, title: t(`decisions.${name}`) }, ...decisions[name]]
        : [],
    )
  return (
    <Page scroll={false} bar={<ScreenBar title={t('shell:screen.Decisions')} />}>
      <RecordList
        {...useRefresh()}
        items={entries}
        error={error}
        keyOf={({ id }) => id}
        getItemType={kindOf}
        renderItem={renderEntry}
        empty={{
          icon: 'checkmark-done-outline',
          hue: 'success',
          title: t('home.allClear'),
          text: t('decisions.emptyText'),
        }}
      />
    </Page>
  )
}
