import { dayIn } from '@sales/domain/rules/calendar'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppButton } from '../../../components/ui/AppButton'
import { AppText } from '../../../components/ui/AppText'
import { Avatar } from '../../../components/ui/Avatar'
import { CountBubble } from '../../../components/ui/CountBubble'
import type { IconAction } from '../../../components/ui/IconButton'
import { Page } from '../../../components/ui/Page'
import { RecordList } from '../../../components/ui/RecordList'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { useRefresh } from '../../../hooks/useRefresh'
import { previewOf } from '../../../i18n/describeNews'
import { goTo } from '../../../navigation/navigator'
import { ScreenBar } from '../../../navigation/ScreenBar'
import { useCan, useWorkspace } from '../../../state/session'
import { listThreads, type ThreadSummary } from '../../../storage/queries/threads'
import { todayIn } from '../../../storage/workspace'
import { ListedCard } from '../ListedCard'
import { MessageSearch } from './MessageSearch'
import { ThreadScreen } from './ThreadScreen'
import { useOnlineUsers } from './useLiveSigns'

function ThreadRow({ thread, online }: { thread: ThreadSummary; online: boolean }) {
  const { t } = useTranslation('chat')
  const format = useFormat()
  const workspace = useWorkspace()
  const { id, partner, last, unread, closed, isWithManager } = thread
  const isToday = last && dayIn(workspace.organisation.timeZone, last.at) === todayIn(workspace)
  const preview = last && (last.isMine ? t('youSaid', { text: previewOf(last) }) : previewOf(last))
  return (
    <ListedCard
      id={id}
      className="flex-row items-center gap-3"
      onPress={() => goTo('Thread', { id })}
      testID="thread"
    >
      <Avatar name={partner.name} online={online} hue={closed ? 'idle' : undefined} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <AppText variant="subheading" numberOfLines={1} className="flex-1">
            {partner.name}
          </AppText>
          {last && (
            <AppText variant="label" tone="muted">
              {isToday ? format.time(last.at) : format.date(last.at)}
            </AppText>
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <AppText
            tone={last?.isRefused ? 'error' : unread > 0 ? 'main' : 'muted'}
            numberOfLines={1}
            className="flex-1"
          >
            {last?.isRefused ? t('state.refused') : (preview ?? t('noMessages'))}
          </AppText>
          {unread > 0 && <CountBubble count={unread} />}
        </View>
        {(closed || isWithManager) && (
          <AppText variant="label" tone="muted">
            {t(closed ? 'closed' : 'yourManager')}
          </AppText>
        )}
      </View>
    </ListedCard>
  )
}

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
