import * as React from 'react'

import { useLiveQuery } from '../../../hooks/useLiveQuery'
import { usePagedLimit } from '../../../hooks/usePagedLimit'
import { listCustomers, type CustomerSearch } from '../../../storage/queries/customers'

export function useCustomerList(query: CustomerSearch) {
  const filter = { ...query, search: React.useDeferredValue(query.search) }
  const { limit, pageKey, showMore } = usePagedLimit(filter)
  const { data, error } = useLiveQuery(listCustomers, { ...filter, limit })
  return {
    items: data,
    error,
    pageKey,
    hasMore: data?.length === limit,
    showMore: () => showMore(data),
  }
}
