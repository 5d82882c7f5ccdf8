import { useIsFocused } from '@react-navigation/native'
import { typingBody } from '@sales/domain/protocol/chat'
import * as React from 'react'

import { listOnline } from '../../../services/api/chat'
import { isInForeground, onForeground } from '../../../services/device/connectivity'
import { noteThreadOpen, quietly } from '../../../services/deviceFeatures/alerts'
import { useSyncStatus, useWorkspace } from '../../../state/session'
import { markThreadRead } from '../../../storage/commands/messages'

const PRESENCE_POLL_MS = 15_000
const TYPING_SIGNAL_MS = 3_000
const TYPING_SHOWN_MS = 5_000

/** Which of the user's partners are connected, asked for while the screen is in view. */
export function useOnlineUsers(): readonly string[] {
  const connected = useWorkspace()
  const isFocused = useIsFocused()
  const hasSignal = useSyncStatus((status) => status.online)
  const [online, setOnline] = React.useState<string[]>([])
  React.useEffect(() => {
    if (!isFocused) return
    const ask = () => listOnline(connected).then(setOnline, () => setOnline([]))
    void ask()
    const timer = setInterval(ask, PRESENCE_POLL_MS)
    return () => clearInterval(timer)
  }, [connected, isFocused, hasSignal])
  return online
}

/** Whether the other member is typing. Their message, once it comes, ends the sign. */
export function usePartnerTyping(threadId: string): boolean {
  const { socket } = useWorkspace()
  const [typing, setTyping] = React.useState(false)
  React.useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    const follow = (event: string, isTyping: boolean) =>
      socket.on(event, typingBody, (signal) => {
        if (signal.threadId !== threadId) return
        clearTimeout(timer)
        setTyping(isTyping)
        timer = setTimeout(() => setTyping(false), TYPING_SHOWN_MS)
      })
    const stops = [follow('message:typing', true), follow('message:new', false)]
    return () => {
      clearTimeout(timer)
      stops.forEach((stop) => stop())
    }
  }, [socket, threadId])
  return typing
}

export function useTypingSignal(threadId: string): () => void {
  const { socket } = useWorkspace()
  const lastAt = React.useRef(0)
  return () => {
    if (Date.now() - lastAt.current < TYPING_SIGNAL_MS) return
    lastAt.current = Date.now()
    socket.signal('message:typing', { threadId })
  }
}

/** Messages count as read only while the thread is really before the user's eyes. */
export function useReading(threadId: string, upToSeq: number | null | undefined) {
  const workspace = useWorkspace()
  const isFocused = useIsFocused()
  React.useEffect(() => (isFocused ? noteThreadOpen(threadId) : undefined), [isFocused, threadId])
  React.useEffect(() => {
    if (!isFocused || !upToSeq) return
    const read = () =>
      void (isInForeground() && quietly(markThreadRead(workspace, { threadId, upToSeq })))
    read()
    return onForeground(read)
  }, [workspace, isFocused, threadId, upToSeq])
}
