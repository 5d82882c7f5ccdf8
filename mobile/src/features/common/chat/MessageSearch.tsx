import * as React from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '../../../components/ui/ListRow'
import { RecordList } from '../../../components/ui/RecordList'
import { SearchBand } from '../../../components/ui/SearchBand'
import { Sheet } from '../../../components/ui/Sheet'
import { useFormat } from '../../../hooks/useFormat'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { usePagedLimit } from '../../../hooks/usePagedLimit'
import { searchMessages } from '../../../storage/queries/messages'

type Props = {
  /** Null searches all of the user's threads. */
  threadId: string | null
  onPick: (threadId: string, seq: number) => void
  onClose: () => void
}

export function MessageSearch({ threadId, onPick, onClose }: Props) {
  const { t } = useTranslation('chat')
  const format = useFormat()
  const [typed, setTyped] = React.useState('')
  const search = React.useDeferredValue(typed)
  const { limit, pageKey, showMore } = usePagedLimit({ search })
  const { data, error } = useLiveQuery(searchMessages, search, threadId, limit)
  return (
    <Sheet visible scroll={false} title={t('search')} onClose={onClose}>
      <SearchBand autoFocus value={typed} onChangeText={setTyped} placeholder={t('searchHint')} />
      <RecordList
        items={data}
        error={error}
        pageKey={pageKey}
        onEndReached={() => showMore(data)}
        searching={typed.trim() !== ''}
        keyOf={({ id }) => id}
        empty={{ icon: 'search', hue: 'neutral', title: t('searchHint') }}
        renderItem={(match) => (
          <ListRow
            title={match.text}
            subtitle={`${match.senderId === match.userId ? match.userName : match.managerName} · ${format.dateTime(match.sentAt)}`}
            onPress={() => {
              onClose()
              onPick(match.threadId, match.seq)
            }}
          />
        )}
      />
    </Sheet>
  )
}
