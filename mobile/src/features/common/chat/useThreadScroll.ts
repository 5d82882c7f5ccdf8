import * as React from 'react'
import type { FlatList, FlatListProps } from 'react-native'

import type { ChatMessage } from '../../../storage/queries/messages'

/** A scroll this soon after our own is taken for its echo, and a later one for the reader's. */
const ECHO_MS = 400
const RETRY_MS = 50
/** Further than this from the last message, the way back to it is offered. */
const FAR_POINTS = 400

/**
 * Holds the first unread message at the top of an inverted list while cards and photos take their
 * height, until the reader scrolls or the conversation moves on.
 */
export function useThreadScroll(messages: ChatMessage[] | undefined, dividerSeq: number | null) {
  const list = React.useRef<FlatList<ChatMessage>>(null)
  const anchor = React.useRef({ dividerSeq, index: -1, isHeld: true, movedAt: 0 })
  const [isFar, setFar] = React.useState(false)
  const index = messages?.findIndex(({ seq }) => seq !== null && seq === dividerSeq) ?? -1
  const release = () => void (anchor.current.isHeld = false)

  const hold = React.useCallback(() => {
    const { isHeld, index } = anchor.current
    if (!isHeld || index < 0) return
    anchor.current.movedAt = Date.now()
    list.current?.scrollToIndex({ index, viewPosition: 1, animated: false })
  }, [])

  React.useEffect(() => {
    const last = anchor.current
    const isHeld = last.dividerSeq !== dividerSeq || (last.isHeld && last.index < 0)
    anchor.current = { ...last, dividerSeq, index, isHeld }
    hold()
  }, [dividerSeq, index, hold])

  const listProps: Partial<FlatListProps<ChatMessage>> = {
    onLayout: hold,
    onContentSizeChange: hold,
    onScrollBeginDrag: release,
    scrollEventThrottle: 50,
    onScroll({ nativeEvent }) {
      setFar(nativeEvent.contentOffset.y > FAR_POINTS)
      if (Date.now() - anchor.current.movedAt > ECHO_MS) release()
    },
    // A row that is not drawn yet has no place; going near it draws it.
    onScrollToIndexFailed({ averageItemLength, index }) {
      list.current?.scrollToOffset({ offset: averageItemLength * index, animated: false })
      setTimeout(hold, RETRY_MS)
    },
  }

  function toEnd() {
    release()
    list.current?.scrollToOffset({ offset: 0, animated: false })
  }
  return { list, listProps, isFar, toEnd }
}
