import * as React from 'react'

const PAGE_SIZE = 40

/** How many rows of a local list to read: more as it is scrolled, and one page for a new filter. */
export function usePagedLimit(filter: object) {
  const pageKey = JSON.stringify(filter)
  const [grown, setGrown] = React.useState({ pageKey, limit: PAGE_SIZE })
  const limit = grown.pageKey === pageKey ? grown.limit : PAGE_SIZE
  return {
    limit,
    /** Given to a list, it puts each new filter's rows at the top. */
    pageKey,
    showMore(shown: readonly unknown[] | undefined) {
      if (shown?.length === limit) setGrown({ pageKey, limit: limit * 2 })
    },
  }
}
