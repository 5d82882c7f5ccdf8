import { MAX_QUESTIONS, type Question } from '@sales/domain/entities/fieldwork'
import { templateForm, type TemplateForm } from '@sales/domain/protocol/fieldworkBodies'
import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { confirm } from '../../../components/ui/confirm'
import { Input } from '../../../components/ui/Input'
import { Page } from '../../../components/ui/Page'
import { toast } from '../../../components/ui/toast'
import { useAction } from '../../../hooks/useAction'
import { useLeaveGuard } from '../../../hooks/useLeaveGuard'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { goBack } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import type { ScreenProps } from '../../../navigation/types'
import { deleteTemplate, saveTemplate } from '../../../services/api/reports'
import { useEngine } from '../../../state/session'
import { findTemplate } from '../../../storage/queries/reports'
import { pointToMarkedFields } from '../../common/fieldProblems'
import { PendingPage } from '../../common/PendingPage'
import { QuestionCard } from './QuestionCard'

export function TemplateEditorScreen({ id }: ScreenProps<'TemplateEditor'>) {
  const { t } = useTranslation('shell')
  const { data, error } = useLiveQuery(findTemplate, id)
  if (data !== undefined) return <TemplateFields id={id} stored={data} />
  return <PendingPage title={t('screen.Templates')} data={data} error={error} />
}

function TemplateFields({ id, stored }: { id: string; stored: TemplateForm | null }) {
  const { t } = useTranslation(['reports', 'common', 'errors'])
  const engine = useEngine()
  const blank = (): Question => ({
    id: engine.connected.newId(),
    text: '',
    kind: 'text',
    required: false,
  })
  const [saved, setSaved] = React.useState(() => stored ?? { name: '', questions: [blank()] })
  const [form, setForm] = React.useState(saved)
  const [tried, setTried] = React.useState(false)
  const allowLeaving = useLeaveGuard(form !== saved)

  const { questions } = form
  const setQuestions = (next: Question[]) => setForm({ ...form, questions: next })
  const errorFor = (text: string) => (tried && !text.trim() ? t('errors:required') : undefined)

  const save = useAction(async () => {
    setTried(true)
    const checked = templateForm.safeParse(form)
    if (!checked.success) return pointToMarkedFields()
    await saveTemplate(engine.connected, id, checked.data)
    setSaved(form)
    await engine.pull()
    toast(t('common:saved'))
  })
  const remove = useAction(async () => {
    const question = { title: t('template.deleteTitle'), text: t('template.keepsReports') }
    if (!(await confirm({ ...question, confirmLabel: t('common:delete'), destructive: true })))
      return
    await deleteTemplate(engine.connected, id)
    await engine.pull()
    allowLeaving()
    goBack()
  })

  return (
    <Page
      bar={<ScreenBar title={t(stored ? 'template.edit' : 'template.new')} />}
      footer={<AppButton label={t('common:save')} busy={save.busy} onPress={save.run} />}
    >
      <Input
        label={t('template.name')}
        hint={stored ? t('template.keepsReports') : undefined}
        maxLength={300}
        error={errorFor(form.name)}
        value={form.name}
        onChangeText={(name) => setForm({ ...form, name })}
      />
      {questions.map((question, index) => {
        const others = questions.filter((each) => each !== question)
        const moveTo = (at: number) =>
          setQuestions([...others.slice(0, at), question, ...others.slice(at)])
        const edit = (changes: Partial<Question>) =>
          setQuestions(
            questions.map((each) => (each === question ? { ...each, ...changes } : each)),
          )
        return (
          <QuestionCard
            key={question.id}
            question={question}
            index={index}
            count={questions.length}
            error={errorFor(question.text)}
            onEdit={edit}
            onMove={moveTo}
            onRemove={() => setQuestions(others)}
          />
        )
      })}
      <AppButton
        kind="secondary"
        icon="add"
        label={t('template.addQuestion')}
        disabled={questions.length >= MAX_QUESTIONS}
        onPress={() => setQuestions([...questions, blank()])}
      />
      {stored && (
        <AppButton
          kind="destructive"
          label={t('template.delete')}
          busy={remove.busy}
          onPress={remove.run}
        />
      )}
    </Page>
  )
}
