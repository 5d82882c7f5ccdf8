import * as React from 'react'
import type { FlatList, FlatListProps } from 'react-native'

/** Cards and photos reach their height a moment after their rows are first drawn. */
const SETTLING_MS = 700

/** Props that bring a row of an inverted list to the top of the window, once for each `key`. */
export function useOpeningAt<Item>(
  list: React.RefObject<FlatList<Item> | null>,
  key: number | null,
  index: number,
) {
  const isLoaded = index >= 0
  const [settledKey, setSettledKey] = React.useState<number | null>(null)
  const isOpening = isLoaded && settledKey !== key
  const [layouts, noteLayout] = React.useReducer((count: number) => count + 1, 0)

  React.useEffect(() => {
    if (!isOpening) return
    list.current?.scrollToIndex({ index, viewPosition: 1, animated: false })
    const timer = setTimeout(() => setSettledKey(key), SETTLING_MS)
    return () => clearTimeout(timer)
  }, [list, isOpening, index, key, layouts])

  const props: Partial<FlatListProps<Item>> = {
    onLayout: () => isOpening && noteLayout(),
    onContentSizeChange: () => isOpening && noteLayout(),
    // A row that is not drawn yet has no place; going near it draws it.
    onScrollToIndexFailed({ averageItemLength }) {
      list.current?.scrollToOffset({ offset: averageItemLength * index, animated: false })
      setTimeout(noteLayout, 50)
    },
  }
  return { ...props, stop: () => setSettledKey(key) }
}
