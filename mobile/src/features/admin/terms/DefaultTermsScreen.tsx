import { zodResolver } from '@hookform/resolvers/zod'
import type { Terms } from '@sales/domain/entities/customers'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { AppText } from '../../../components/ui/AppText'
import { Card } from '../../../components/ui/Card'
import { useFormat } from '../../../hooks/useFormat'
import { useServerQuery } from '../../../hooks/useServerQuery'
import { fetchDefaultTerms, saveDefaultTerms } from '../../../services/api/customers'
import { useWorkspace } from '../../../state/session'
import { PendingPage } from '../../common/PendingPage'
import { EditorPage } from './EditorPage'
import { TermFields } from './TermFields'
import { termsForm, termValues } from './termForms'

function DefaultTermsForm({ terms }: { terms: Terms }) {
  const { t } = useTranslation('customers')
  const workspace = useWorkspace()
  const format = useFormat()
  const form = useForm({
    resolver: zodResolver(termsForm),
    defaultValues: termValues(terms, format),
  })
  return (
    <EditorPage
      title={t('defaults.title')}
      form={form}
      onSave={(changed) => saveDefaultTerms(workspace, changed)}
    >
      <AppText tone="muted">{t('defaults.text')}</AppText>
      <Card className="gap-3">
        <TermFields />
      </Card>
    </EditorPage>
  )
}

export function DefaultTermsScreen() {
  const { t } = useTranslation('customers')
  const loaded = useServerQuery(fetchDefaultTerms)
  return loaded.data ? (
    <DefaultTermsForm terms={loaded.data} />
  ) : (
    <PendingPage title={t('defaults.title')} {...loaded} />
  )
}
