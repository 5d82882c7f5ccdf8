import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton } from '../../../components/ui/AppButton'
import type { IconAction } from '../../../components/ui/IconButton'
import { Page } from '../../../components/ui/Page'
import { RecordList } from '../../../components/ui/RecordList'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useRefresh } from '../../../hooks/useRefresh'
import { goTo } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { useCan } from '../../../state/session'
import { listThreads, type ThreadSummary } from '../../../storage/queries/threads'
import { MessageSearch } from './MessageSearch'
import { ThreadRow } from './ThreadRow'
import { ThreadScreen } from './ThreadScreen'
import { useOnlineUsers } from './useLiveSigns'

function ThreadList({ threads, error }: { threads: ThreadSummary[] | undefined; error: unknown }) {
  const { t } = useTranslation(['chat', 'shell'])
  const online = useOnlineUsers()
  const refresh = useRefresh()
  const isManager = useCan('manageTeam')
  const [searching, setSearching] = React.useState(false)
  const search: IconAction = {
    icon: 'search',
    label: t('search'),
    onPress: () => setSearching(true),
  }
  return (
    <Page bar={<ScreenBar title={t('shell:screen.Chat')} actions={[search]} />} scroll={false}>
      <RecordList
        items={threads}
        error={error}
        keyOf={({ id }) => id}
        extraData={online}
        renderItem={(thread) => (
          <ThreadRow thread={thread} online={online.includes(thread.partner.id)} />
        )}
        header={
          isManager &&
          threads?.some(({ isWithManager, closed }) => !isWithManager && !closed) && (
            <AppButton
              kind="secondary"
              icon="megaphone-outline"
              label={t('announce.title')}
              onPress={() => goTo('Announcements')}
            />
          )
        }
        empty={{
          icon: 'chatbubbles-outline',
          title: t('noThreads.title'),
          text: t('noThreads.text'),
        }}
        gap={8}
        {...refresh}
      />
      {searching && (
        <MessageSearch
          threadId={null}
          onPick={(id, atSeq) => goTo('Thread', { id, atSeq })}
          onClose={() => setSearching(false)}
        />
      )}
    </Page>
  )
}

/** Someone who only ever writes to their manager goes straight into that conversation. */
export function ChatScreen() {
  const { data: threads, error } = useLiveQuery(listThreads)
  const isManager = useCan('manageTeam')
  const only = !isManager && threads?.length === 1 ? threads[0] : undefined
  return only ? (
    <ThreadScreen key={only.id} id={only.id} />
  ) : (
    <ThreadList threads={threads} error={error} />
  )
}
