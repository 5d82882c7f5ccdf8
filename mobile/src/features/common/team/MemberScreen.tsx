import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import { EmptyView } from '../../../components/ui/EmptyView'
import { FailureView } from '../../../components/ui/FailureView'
import { LoadingView } from '../../../components/ui/LoadingView'
import { Page } from '../../../components/ui/Page'
import { RevealedSection } from '../../../components/ui/RevealedSection'
import { SegmentedTabs } from '../../../components/ui/SegmentedTabs'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { usePagedLimit } from '../../../hooks/usePagedLimit'
import { useRefresh } from '../../../hooks/useRefresh'
import { goTo } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import type { ScreenProps } from '../../../navigation/types'
import { listDocuments } from '../../../storage/queries/documents'
import { findThreadWith } from '../../../storage/queries/memberDay'
import { findMemberDay, type MemberDay } from '../../../storage/queries/teamDay'
import { CustomerRows } from '../customers/CustomerRows'
import { DocumentCard } from '../documents/DocumentCard'
import { PendingPage } from '../PendingPage'
import { MemberEvents } from './MemberEvents'
import { MemberSummary } from './MemberSummary'
import { useFreshContacts } from './useFreshContacts'

const TABS = ['day', 'customers', 'documents'] as const

export function MemberScreen({ id }: ScreenProps<'Member'>) {
  const { t } = useTranslation(['team', 'shell'])
  const { data: member, error } = useLiveQuery(findMemberDay, id)
  const { data: threadId } = useLiveQuery(findThreadWith, id)
  const refresh = useRefresh()
  useFreshContacts()
  if (!member) {
    const gone = { icon: 'person-outline', title: t('member.gone') } as const
    return <PendingPage title={t('shell:screen.Team')} data={member} error={error} gone={gone} />
  }

  const chat = threadId && {
    icon: 'chatbubbles-outline' as const,
    label: t('member.chat'),
    onPress: () => goTo('Thread', { id: threadId }),
  }
  return (
    <Page {...refresh} bar={<ScreenBar title={member.name} actions={chat ? [chat] : []} />}>
      <MemberBody member={member} />
    </Page>
  )
}

function MemberBody({ member }: { member: MemberDay }) {
  const { t } = useTranslation('team')
  const [chosenTab, setTab] = React.useState<(typeof TABS)[number]>()
  const tab = chosenTab ?? 'day'
  const tabs = TABS.filter((name) => name !== 'customers' || !member.delivers)
  return (
    <>
      <MemberSummary member={member} />
      <RevealedSection cue={chosenTab}>
        <SegmentedTabs
          value={tab}
          onChange={setTab}
          options={tabs.map((value) => ({ value, label: t(`member.tab.${value}`) }))}
        />
        {tab === 'day' && <MemberEvents userId={member.id} />}
        {tab === 'customers' && (
          <>
            <AppButton
              kind="secondary"
              icon="swap-horizontal"
              label={t('member.reassign')}
              onPress={() => goTo('Reassign', { agentId: member.id })}
            />
            <CustomerRows agentId={member.id} />
          </>
        )}
        {tab === 'documents' && <MemberDocuments authorId={member.id} />}
      </RevealedSection>
    </>
  )
}

function MemberDocuments({ authorId }: { authorId: string }) {
  const { t } = useTranslation(['team', 'common'])
  const { limit, showMore } = usePagedLimit({ authorId })
  const { data: documents, error } = useLiveQuery(listDocuments, { authorId, limit })
  if (!documents) return error ? <FailureView /> : <LoadingView />
  if (documents.length === 0) {
    return <EmptyView icon="receipt-outline" hue="idle" title={t('member.noDocuments')} />
  }
  return (
    <>
      {documents.map((document) => (
        <DocumentCard key={document.id} document={document} />
      ))}
      {documents.length === limit && (
        <AppButton kind="link" label={t('common:showMore')} onPress={() => showMore(documents)} />
      )}
    </>
  )
}
