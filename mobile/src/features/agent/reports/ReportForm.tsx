import { answerTo, findAnswerProblems, withAnswer } from '@sales/domain/rules/survey'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { FieldError } from '../../../components/ui/FieldError'
import { Page } from '../../../components/ui/Page'
import { Tag } from '../../../components/ui/Tag'
import { toast } from '../../../components/ui/toast'
import { useAction } from '../../../hooks/useAction'
import { useSavedDraft } from '../../../hooks/useSavedDraft'
import { replaceWith } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { useWorkspace } from '../../../state/session'
import { postReport, saveReport, type ReportDraft } from '../../../storage/commands/fieldDrafts'
import { CustomerHeading } from '../../common/customers/CustomerHeading'
import { EarlierRejection } from '../../common/documents/EarlierRejection'
import { AnswerInput } from './AnswerInput'

export function ReportForm({ start }: { start: () => ReportDraft }) {
  const { t } = useTranslation(['reports', 'common'])
  const workspace = useWorkspace()
  const { draft, change } = useSavedDraft(start, saveReport)
  const [tried, setTried] = React.useState(false)
  const problems = tried ? findAnswerProblems(draft.questions, draft.answers) : []
  const post = useAction(async () => {
    setTried(true)
    await postReport(workspace, draft)
    toast(t('posted'))
    replaceWith('Document', { type: 'outlet-report', id: draft.id })
  })

  return (
    <Page
      bar={<ScreenBar title={t('common:documentType.outlet-report')} />}
      footer={<AppButton label={t('common:post')} busy={post.busy} onPress={post.run} />}
    >
      <EarlierRejection draft={draft} />
      <CustomerHeading draft={draft} note={draft.templateName} />
      {draft.questions.map((question) => {
        const fault = problems.find(({ questionId }) => questionId === question.id)?.fault
        return (
          <Card key={question.id} stripe={fault && 'error'} className="gap-3">
            <AppText variant="subheading">{question.text}</AppText>
            {question.required && <Tag label={t('required')} tone="waiting" />}
            <AnswerInput
              question={question}
              value={answerTo(draft.answers, question.id)}
              onChange={(value) =>
                change(({ answers }) => ({
                  answers: withAnswer(answers, { questionId: question.id, value }),
                }))
              }
            />
            <FieldError text={fault && t(fault === 'missing' ? 'fault.missing' : 'fault.wrong')} />
          </Card>
        )
      })}
    </Page>
  )
}
