import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import * as React from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'

import { AwaitsFirstSync } from './AwaitsFirstSync'
import { EmptyView, type EmptyProps } from './EmptyView'
import { FailureView } from './FailureView'
import { LoadingView } from './LoadingView'
import { Notice } from './Notice'
import { BottomClearance, GUTTER } from './pageLayout'
import { pullToRefresh } from './pullToRefresh'

type Props<Item> = Pick<
  FlashListProps<Item>,
  'onEndReached' | 'getItemType' | 'extraData' | 'testID'
> & {
  /** `undefined` while loading. */
  items: readonly Item[] | undefined
  keyOf: (item: Item) => string
  renderItem: (item: Item, index: number) => React.ReactElement | null
  empty: EmptyProps
  /** While true, an empty list reads "Nothing found". */
  searching?: boolean
  /** Any truthy value is a failure, and a string is its wording. */
  error?: unknown
  onRetry?: () => void
  refreshing?: boolean
  onRefresh?: () => void
  header?: React.ReactNode
  footer?: React.ReactNode
  gap?: number
  /** A new one scrolls back to the top. Unlike a new `key`, it keeps the rows that are built. */
  pageKey?: string
}

export function RecordList<Item>({
  items,
  keyOf,
  renderItem,
  empty,
  searching = false,
  error,
  onRetry,
  refreshing = false,
  onRefresh,
  header,
  footer,
  gap = 12,
  pageKey,
  ...list
}: Props<Item>) {
  const { t } = useTranslation()
  const clearance = React.useContext(BottomClearance)
  const awaitsFirstSync = React.useContext(AwaitsFirstSync)
  const errorText = typeof error === 'string' ? error : undefined
  const retry = onRetry ?? onRefresh
  const showsStaleRows = Boolean(error) && Boolean(items?.length)
  const view = React.useRef<FlashListRef<Item>>(null)
  const shownKey = React.useRef(pageKey)

  React.useEffect(() => {
    if (shownKey.current !== pageKey) view.current?.scrollToTop()
    shownKey.current = pageKey
  }, [pageKey])

  function placeholder() {
    if (error) return <FailureView text={errorText} onRetry={retry} />
    if (!items) return <LoadingView />
    if (awaitsFirstSync)
      return (
        <EmptyView
          icon="cloud-download-outline"
          hue="progress"
          title={t('notLoaded.title')}
          text={t('notLoaded.text')}
        />
      )
    if (!searching) return <EmptyView {...empty} />
    return (
      <EmptyView
        icon="search"
        hue="neutral"
        title={t('nothingFound.title')}
        text={t('nothingFound.text')}
      />
    )
  }

  return (
    <FlashList
      ref={view}
      // A keyboard can then scroll a list whose rows are not buttons.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      // A phone's default. A browser's is double, and each row drawn ahead delays the list.
      drawDistance={250}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={
        <View className={header || showsStaleRows ? 'gap-3 pb-3' : ''}>
          {showsStaleRows && (
            <Notice tone="error" title={t('loadFailed.title')} text={errorText} onPress={retry} />
          )}
          {header}
        </View>
      }
      ListFooterComponent={<View className="gap-3">{footer}</View>}
      ListEmptyComponent={placeholder()}
      refreshControl={pullToRefresh(refreshing, onRefresh)}
      keyboardShouldPersistTaps="handled"
      // Left on, a row added at the top would arrive scrolled out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: GUTTER, paddingBottom: clearance + GUTTER }}
      {...list}
    />
  )
}
