import { useIsFocused } from '@react-navigation/native'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { EmptyView } from '../../../components/ui/EmptyView'
import { FailureView } from '../../../components/ui/FailureView'
import { IconButton, type IconAction } from '../../../components/ui/IconButton'
import { LoadingView } from '../../../components/ui/LoadingView'
import { Page } from '../../../components/ui/Page'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { ScreenBar } from '../../../navigation/ScreenBar'
import type { ScreenProps } from '../../../navigation/types'
import { useSyncStatus } from '../../../state/session'
import { listMessages, type ChatMessage } from '../../../storage/queries/messages'
import { findThreadOpening, type ThreadOpening } from '../../../storage/queries/threads'
import { PendingPage } from '../PendingPage'
import { Composer } from './Composer'
import { MessageMenu } from './MessageMenu'
import { MessageRow } from './MessageRow'
import { MessageSearch } from './MessageSearch'
import { useOnlineUsers, usePartnerTyping, useReading } from './useLiveSigns'
import { useMessageDraft } from './useMessageDraft'
import { useThreadScroll } from './useThreadScroll'

const PAGE = 50
/** How many later messages show under one that was searched for. */
const CONTEXT = 2

type Props = Omit<ScreenProps<'Thread'>, 'id'> & { thread: ThreadOpening }

function Conversation({ thread, about, atSeq }: Props) {
  const { t } = useTranslation('chat')
  const { id: threadId, partner, closed } = thread
  const [limit, setLimit] = React.useState(PAGE)
  const [soughtSeq, setSoughtSeq] = React.useState(atSeq ?? null)
  const [searching, setSearching] = React.useState(false)
  const [chosen, setChosen] = React.useState<ChatMessage | null>(null)
  const draft = useMessageDraft(thread, about)
  const upToSeq = soughtSeq === null ? null : soughtSeq + CONTEXT
  const { data: messages, error } = useLiveQuery(listMessages, threadId, { limit, upToSeq })
  const hasSignal = useSyncStatus((status) => status.online)
  const isTyping = usePartnerTyping(threadId)
  const isOnline = useOnlineUsers().includes(partner.id)
  useReading(threadId, messages?.find(({ isMine }) => !isMine)?.seq)

  // The divider stays where the unread began when the thread came into view.
  const isFocused = useIsFocused()
  const { firstUnreadSeq } = thread
  const [visit, setVisit] = React.useState({ isFocused, dividerSeq: firstUnreadSeq, listKey: 0 })
  if (visit.isFocused !== isFocused) {
    // A browser's list does not know where rows that came while it was hidden lie, so it starts anew.
    const listKey = (isFocused && firstUnreadSeq) || visit.listKey
    setVisit({ isFocused, dividerSeq: firstUnreadSeq, listKey })
  }

  const { dividerSeq } = visit
  const unloaded = (messages?.at(-1)?.seq ?? 0) - (dividerSeq ?? Infinity)
  if (soughtSeq === null && unloaded > 0 && messages && messages.length >= limit) {
    setLimit(limit + unloaded + PAGE)
  }

  const { list, listProps, isFar, toEnd } = useThreadScroll(
    messages,
    atSeq === undefined ? dividerSeq : null,
  )
  function seek(seq: number | null) {
    setSoughtSeq(seq)
    setLimit(PAGE)
    toEnd()
  }

  const search: IconAction = {
    icon: 'search',
    label: t('search'),
    onPress: () => setSearching(true),
  }
  return (
    <Page
      scroll={false}
      bar={<ScreenBar title={partner.name} actions={[search]} />}
      band={
        !closed &&
        hasSignal && (
          <View className="border-b border-line-soft bg-white px-5 py-1.5">
            <AppText
              variant="label"
              tone={isTyping || isOnline ? 'success' : 'muted'}
              testID="presence"
            >
              {t(isTyping ? 'typing' : isOnline ? 'online' : 'away')}
            </AppText>
          </View>
        )
      }
      footer={
        closed ? (
          <AppText tone="muted" className="text-center">
            {t('closedText')}
          </AppText>
        ) : (
          <Composer {...draft} onSent={() => seek(null)} />
        )
      }
    >
      {messages?.length ? (
        // Upside down, so that it opens at the end and earlier pages are added out of sight.
        <FlatList
          key={visit.listKey}
          {...listProps}
          ref={list}
          inverted
          data={messages}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ padding: 12 }}
          onEndReached={() => messages.length >= limit && setLimit(limit + PAGE)}
          renderItem={({ item, index }) => (
            <MessageRow
              threadId={threadId}
              message={item}
              earlierAt={messages[index + 1]?.at}
              startsUnread={item.seq !== null && item.seq === dividerSeq}
              isSought={item.seq !== null && item.seq === soughtSeq}
              onChoose={setChosen}
              onSeek={seek}
            />
          )}
        />
      ) : error ? (
        <FailureView />
      ) : messages ? (
        <EmptyView icon="chatbubbles-outline" title={t('noMessages')} text={t('firstMessage')} />
      ) : (
        <LoadingView />
      )}
      {(isFar || soughtSeq !== null) && (
        <View className="absolute bottom-3 right-3">
          <IconButton
            kind="outlined"
            icon="arrow-down"
            label={t('toLatest')}
            onPress={() => seek(null)}
          />
        </View>
      )}
      {chosen && (
        <MessageMenu
          message={chosen}
          onReply={closed ? undefined : () => draft.change({ replyToId: chosen.id })}
          onClose={() => setChosen(null)}
        />
      )}
      {searching && (
        <MessageSearch
          threadId={threadId}
          onPick={(_, seq) => seek(seq)}
          onClose={() => setSearching(false)}
        />
      )}
    </Page>
  )
}

export function ThreadScreen({ id, ...start }: ScreenProps<'Thread'>) {
  const { t } = useTranslation(['chat', 'shell'])
  const { data: thread, error } = useLiveQuery(findThreadOpening, id)
  if (thread) return <Conversation thread={thread} {...start} />
  const gone = { icon: 'chatbubbles-outline', title: t('unavailable') } as const
  return <PendingPage title={t('shell:screen.Chat')} data={thread} error={error} gone={gone} />
}
