import type { Attachment } from '@sales/domain/entities/chat'
import { MAX_MESSAGE_LENGTH } from '@sales/domain/protocol/chat'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { AppText } from '../../../components/ui/AppText'
import { fieldText } from '../../../components/ui/FieldFrame'
import { IconButton } from '../../../components/ui/IconButton'
import { useAction } from '../../../hooks/useAction'
import { useDeskLayout } from '../../../navigation/navigator'
import { isBrowser } from '../../../services/device/deviceIdentity'
import { useWorkspace } from '../../../state/session'
import { palette } from '../../../theme/palette'
import { AttachmentView } from './AttachmentView'
import { AttachSheet } from './AttachSheet'
import { QuotedMessage } from './QuotedMessage'
import { useTypingSignal } from './useLiveSigns'
import { useMessageDraft } from './useMessageDraft'

type Props = ReturnType<typeof useMessageDraft> & { onSent: () => void }

function Pinned({
  label,
  onRemove,
  children,
}: {
  label: string
  onRemove: () => void
  children: React.ReactNode
}) {
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">{children}</View>
      <IconButton icon="close" label={label} onPress={onRemove} />
    </View>
  )
}

const FIELD_HEIGHT = { least: 44, most: 132 }

export function Composer({ draft, change, send, onSent }: Props) {
  const { t } = useTranslation(['chat', 'common'])
  const { threadId, text, attachment, replyToId } = draft
  const signalTyping = useTypingSignal(threadId)
  const atDesk = useDeskLayout(useWorkspace().me.role)
  const [attaching, setAttaching] = React.useState(false)
  const [height, setHeight] = React.useState(FIELD_HEIGHT.least)
  const submit = useAction(async (photo?: Attachment) => {
    await send(photo)
    onSent()
  })
  const excess = [...text].length - MAX_MESSAGE_LENGTH
  const canSend = excess <= 0 && (text.trim() !== '' || attachment !== null)

  return (
    <>
      {replyToId && (
        <Pinned label={t('cancelReply')} onRemove={() => change({ replyToId: null })}>
          <QuotedMessage threadId={threadId} id={replyToId} />
        </Pinned>
      )}
      {attachment && (
        <Pinned label={t('removeAttachment')} onRemove={() => change({ attachment: null })}>
          <AttachmentView attachment={attachment} />
        </Pinned>
      )}
      {excess > 0 && (
        <AppText variant="label" tone="error">
          {t('tooLong', { number: excess })}
        </AppText>
      )}
      <View className="flex-row items-end gap-2">
        <IconButton
          kind="soft"
          icon="attach"
          label={t('attach')}
          onPress={() => setAttaching(true)}
        />
        <TextInput
          multiline
          aria-label={t('message')}
          placeholder={t('message')}
          placeholderTextColor={palette.ink.label}
          value={text}
          onChangeText={(typed) => {
            change({ text: typed })
            signalTyping()
          }}
          onContentSizeChange={({ nativeEvent }) => setHeight(nativeEvent.contentSize.height)}
          onKeyPress={(event) => {
            const { key, shiftKey } = event.nativeEvent as { key: string; shiftKey?: boolean }
            if (!isBrowser || !atDesk || key !== 'Enter' || shiftKey) return
            event.preventDefault()
            if (canSend) void submit.run()
          }}
          className="min-w-0 flex-1 rounded-2xl bg-line-soft px-4 py-2.5 web:outline-none"
          // A phone's field grows by itself; a browser's has to be told.
          style={[
            fieldText,
            { minHeight: FIELD_HEIGHT.least, maxHeight: FIELD_HEIGHT.most },
            isBrowser && { height: text ? height : FIELD_HEIGHT.least },
          ]}
        />
        <View className={`rounded-full ${canSend ? 'bg-brand-deep' : 'bg-line-soft'}`}>
          <IconButton
            hue={canSend ? 'white' : 'ink'}
            icon="send"
            label={t('common:send')}
            disabled={!canSend}
            onPress={submit.run}
          />
        </View>
      </View>
      {attaching && (
        <AttachSheet
          onSubject={(subject) => change({ attachment: subject })}
          onPhoto={(id) => submit.run({ kind: 'photo', id })}
          onClose={() => setAttaching(false)}
        />
      )}
    </>
  )
}
