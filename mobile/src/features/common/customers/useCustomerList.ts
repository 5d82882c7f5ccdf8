import * as React from 'react'

import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { listCustomers, type CustomerSearch } from '../../../storage/queries/customers'

const PAGE = 30

/** A first page, which grows as its end is reached. */
export function useCustomerList({ search, ...query }: CustomerSearch) {
  const [limit, setLimit] = React.useState(PAGE)
  const deferred = React.useDeferredValue(search)
  const { data, error } = useLiveQuery(listCustomers, { ...query, search: deferred, limit })
  const hasMore = data?.length === limit
  return { items: data, error, hasMore, showMore: () => hasMore && setLimit(limit + PAGE) }
}
