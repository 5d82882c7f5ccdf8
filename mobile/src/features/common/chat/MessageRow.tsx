import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { Icon } from '../../../components/ui/Icon'
import { Tag } from '../../../components/ui/Tag'
import { Touchable } from '../../../components/ui/Touchable'
import { useFormat } from '../../../hooks/useFormat'
import { describeCode } from '../../../i18n/describeError'
import type { ChatMessage } from '../../../storage/queries/messages'
import { AttachmentView } from './AttachmentView'
import { DayHeading } from './DayHeading'
import { QuotedMessage } from './QuotedMessage'

const TICKS = {
  queued: { name: 'time-outline', hue: 'neutral' },
  sent: { name: 'checkmark', hue: 'neutral' },
  read: { name: 'checkmark-done', hue: 'deep' },
  refused: { name: 'alert-circle', hue: 'error' },
} as const

type Props = {
  threadId: string
  message: ChatMessage
  earlierAt: string | undefined
  startsUnread: boolean
  isSought: boolean
  onChoose: (message: ChatMessage) => void
  onSeek: (seq: number) => void
}

export function MessageRow({
  threadId,
  message,
  earlierAt,
  startsUnread,
  isSought,
  onChoose,
  onSeek,
}: Props) {
  const { t } = useTranslation('chat')
  const format = useFormat()
  const { text, attachment, replyToId, isMine, state, errorCode } = message
  const side = isMine ? 'self-end rounded-br-md bg-brand-wash' : 'self-start rounded-bl-md bg-white'
  const edge = isSought
    ? 'border-2 border-gold'
    : isMine
      ? 'border border-brand-line'
      : 'border border-line'
  const width = attachment && attachment.kind !== 'photo' ? 'w-[92%] max-w-sm' : 'max-w-[85%]'
  return (
    <View className="pb-1.5">
      <DayHeading at={message.at} neighbourAt={earlierAt} />
      {startsUnread && (
        <View className="mb-2 rounded-full bg-cream py-1">
          <AppText variant="label" weight="semibold" tone="onGold" className="text-center">
            {t('unreadDivider')}
          </AppText>
        </View>
      )}
      <View className={`gap-1.5 rounded-2xl p-2 ${side} ${edge} ${width}`} testID="message">
        {message.isAnnouncement && (
          <View className="flex-row">
            <Tag icon="megaphone-outline" label={t('announce.one')} />
          </View>
        )}
        {replyToId && <QuotedMessage threadId={threadId} id={replyToId} onSeek={onSeek} />}
        {attachment && <AttachmentView attachment={attachment} />}
        <Touchable
          className="min-h-11 justify-end px-1"
          onPress={() => onChoose(message)}
          onLongPress={() => onChoose(message)}
        >
          {!!text && <AppText variant="large">{text}</AppText>}
          {errorCode && (
            <AppText variant="label" tone="error">
              {t('refusedBecause', { reason: describeCode(errorCode) ?? message.error ?? '' })}
            </AppText>
          )}
          <View className="flex-row items-center justify-end gap-1">
            <AppText variant="caption" tone="body">
              {format.time(message.at)}
            </AppText>
            {isMine && (
              <View role="img" aria-label={t(`state.${state}`)}>
                <Icon size={16} {...TICKS[state]} />
              </View>
            )}
          </View>
        </Touchable>
      </View>
    </View>
  )
}
