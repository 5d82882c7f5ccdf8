import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '../../../components/ui/Page'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { ScreenBar } from '../../../navigation/ScreenBar'
import type { ScreenProps } from '../../../navigation/types'
import { useWorkspace } from '../../../state/session'
import { type ReportDraft } from '../../../storage/commands/fieldDrafts'
import { findDocument } from '../../../storage/documents'
import type { Workspace } from '../../../storage/workspace'
import { PendingPage } from '../../common/customers/PendingPage'
import { TemplateList } from '../../common/reports/TemplateList'
import { ReportForm } from './ReportForm'

const findReport = async (workspace: Workspace, id: string) =>
  (await findDocument(workspace, 'outlet-report', id)) ?? null

function StoredReportEditor({ id }: { id: string }) {
  const { t } = useTranslation()
  const loaded = useLiveQuery(findReport, id)
  const stored = loaded.data
  if (!stored) return <PendingPage title={t('documentType.outlet-report')} {...loaded} />
  return <ReportForm start={() => stored} />
}

export function ReportEditorScreen(params: ScreenProps<'ReportEditor'>) {
  const { t } = useTranslation('reports')
  const { newId } = useWorkspace()
  const [begun, setBegun] = React.useState<ReportDraft>()

  if ('id' in params) return <StoredReportEditor id={params.id} />
  if (begun) return <ReportForm start={() => begun} />
  return (
    <Page scroll={false} bar={<ScreenBar title={t('chooseTemplate')} />}>
      <TemplateList
        emptyText={t('noTemplatesText')}
        onPick={({ id, edition, name, questions }) =>
          setBegun({
            id: newId(),
            customerId: params.customerId,
            templateId: id,
            templateEdition: edition,
            templateName: name,
            questions,
            answers: [],
          })
        }
      />
    </Page>
  )
}
