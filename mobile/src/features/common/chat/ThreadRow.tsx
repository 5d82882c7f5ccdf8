import { dayIn } from '@sales/domain/rules/calendar'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { Avatar } from '../../../components/ui/Avatar'
import { CountBubble } from '../../../components/ui/CountBubble'
import { useFormat } from '../../../hooks/useFormat'
import { previewOf } from '../../../i18n/describeNews'
import { goTo } from '../../../navigation/navigator'
import { useWorkspace } from '../../../state/session'
import { type ThreadSummary } from '../../../storage/queries/threads'
import { todayIn } from '../../../storage/workspace'
import { ListedCard } from '../ListedCard'

export function ThreadRow({ thread, online }: { thread: ThreadSummary; online: boolean }) {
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
