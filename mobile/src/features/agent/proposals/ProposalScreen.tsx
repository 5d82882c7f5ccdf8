import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Page } from '../../../components/ui/Page'
import { showFailure, useAction } from '../../../hooks/useAction'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { replaceWith } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import type { ScreenProps } from '../../../navigation/types'
import { useWorkspace } from '../../../state/session'
import { postProposal, saveProposal, type ProposalDraft } from '../../../storage/commands/proposals'
import { findProposalDraft } from '../../../storage/queries/proposals'
import { DetailFields, type CustomerValues } from '../../common/customers/DetailFields'
import { DuplicateNotices } from '../../common/customers/DuplicateNotices'
import { useDetailsForm } from '../../common/customers/useDetailsForm'
import { pointToMarkedFields } from '../../common/fieldProblems'
import { PendingPage } from '../../common/PendingPage'

function ProposalForm({ opened }: { opened: ProposalDraft }) {
  const { t } = useTranslation('customers')
  const workspace = useWorkspace()
  // Kept from the first render: a sync meanwhile must not pass for the author's own change.
  const [draft] = React.useState(opened)
  const isNew = !draft.correctionOf
  const { form, duplicates, confirmDistinct } = useDetailsForm(draft.id, draft.details, isNew)
  const lastSaved = React.useRef(JSON.stringify(draft.details))

  const save = React.useEffectEvent((details: CustomerValues) => {
    const typed = JSON.stringify(details)
    if (typed === lastSaved.current) return
    lastSaved.current = typed
    saveProposal(workspace, { ...draft, details }).catch(showFailure)
  })
  React.useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => save(values) }),
    [form],
  )

  const post = useAction(() =>
    form.handleSubmit(async (details) => {
      if (!(await confirmDistinct())) return
      await postProposal(workspace, { ...draft, details })
      replaceWith('Document', { type: 'customer', id: draft.id })
    }, pointToMarkedFields)(),
  )

  return (
    <Page
      bar={<ScreenBar title={t(isNew ? 'newCustomer' : 'proposal.correction')} />}
      footer={
        <>
          <DuplicateNotices duplicates={duplicates.slice(0, 1)} />
          <AppButton label={t('proposal.send')} busy={post.busy} onPress={post.run} />
        </>
      }
    >
      <AppText tone="muted">{t(isNew ? 'proposal.hint' : 'proposal.correctionHint')}</AppText>
      <DetailFields control={form.control} />
    </Page>
  )
}

export function ProposalScreen({ id: givenId, customerId }: ScreenProps<'CustomerProposal'>) {
  const { t } = useTranslation('customers')
  const { newId } = useWorkspace()
  const [id] = React.useState(() => givenId ?? newId())
  const loaded = useLiveQuery(findProposalDraft, id, customerId ?? null)
  if (!loaded.data) return <PendingPage title={t('list.customers')} {...loaded} />
  return <ProposalForm opened={loaded.data} />
}
