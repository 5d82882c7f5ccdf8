import { useIsFocused } from '@react-navigation/native'
import type { Subject } from '@sales/domain/protocol/chat'
import * as React from 'react'

import { offerBanners, quietly } from '../../../services/deviceFeatures/alerts'
import { useWorkspace } from '../../../state/session'
import {
  queueMessage,
  saveMessageDraft,
  type MessageDraft,
} from '../../../storage/commands/messages'
import type { ThreadOpening } from '../../../storage/queries/threads'

/** The half-written message, saved as it is typed. */
export function useMessageDraft({ id: threadId, draft: stored }: ThreadOpening, about?: Subject) {
  const workspace = useWorkspace()
  const blank: MessageDraft = { threadId, text: '', attachment: null, replyToId: null }
  const [draft, setDraft] = React.useState<MessageDraft>({
    ...blank,
    ...stored,
    ...(about && { attachment: about }),
  })

  // The same thread may have been written in on a screen above this one.
  const isFocused = useIsFocused()
  const [wasFocused, setWasFocused] = React.useState(isFocused)
  if (wasFocused !== isFocused) {
    setWasFocused(isFocused)
    if (isFocused) setDraft(stored ?? blank)
  }

  function change(changes: Partial<MessageDraft>) {
    const changed = { ...draft, ...changes }
    setDraft(changed)
    void quietly(saveMessageDraft(workspace, changed))
  }

  /** The field empties at once, so that nothing typed meanwhile is lost; a failure puts it back. */
  async function send(attachment = draft.attachment) {
    setDraft(blank)
    await queueMessage(workspace, { ...draft, attachment }).catch((error: unknown) => {
      setDraft(draft)
      throw error
    })
    void quietly(offerBanners())
  }
  return { draft, change, send }
}
