import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { Page } from '../../../components/ui/Page'
import { ScreenBar } from '../../../navigation/ScreenBar'
import type { ScreenProps } from '../../../navigation/types'
import { useWorkspace } from '../../../state/session'
import { type ReportDraft } from '../../../storage/commands/fieldDrafts'
import { StoredEditor } from '../../common/documents/StoredEditor'
import { TemplateList } from '../../common/reports/TemplateList'
import { ReportForm } from './ReportForm'

export function ReportEditorScreen(params: ScreenProps<'ReportEditor'>) {
  const { t } = useTranslation('reports')
  const { newId } = useWorkspace()
  const [begun, setBegun] = React.useState<ReportDraft>()

  if ('id' in params)
    return (
      <StoredEditor type="outlet-report" id={params.id}>
        {(stored) => <ReportForm start={() => stored} />}
      </StoredEditor>
    )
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
