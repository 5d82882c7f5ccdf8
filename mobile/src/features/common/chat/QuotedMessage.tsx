import { AppText } from '../../../components/ui/AppText'
import { Touchable } from '../../../components/ui/Touchable'
import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { previewOf } from '../../../i18n/describeNews'
import { findQuoted } from '../../../storage/queries/messages'

type Props = { threadId: string; id: string; onSeek?: (seq: number) => void }

export function QuotedMessage({ threadId, id, onSeek }: Props) {
  const { data: quoted } = useLiveQuery(findQuoted, threadId, id)
  if (quoted === null) return null
  return (
    <Touchable
      className="min-h-11 justify-center rounded-lg border-l-4 border-brand bg-black/5 px-2 py-1"
      onPress={quoted && onSeek && (() => onSeek(quoted.seq))}
    >
      <AppText variant="label" tone="body" numberOfLines={2}>
        {quoted && previewOf(quoted)}
      </AppText>
    </Touchable>
  )
}
